// Which date each row is for. A reading is one way to take the table: { columns, keys }, with a key for each row
// that is 'YYYY-MM-DD', 'MM-DD' where no year is given, or null.
import { Refusal } from '../../core/refusal.js';
import { monthsIn } from './monthNames.js';
import { holdsTimes } from './rows.js';
import { fitToSun, mean } from './sunGuide.js';

const HIJRI_HEADING = /hi[jc]r|islamic|rama[dz]|هجر|رمضان/i;
const YEAR = /\b20\d\d\b/;
const MAX_DATE_PARTS = 6;
const SAMPLED_ROWS = 24;
/** Readings whose five times a day are this close in all cannot be told apart by the sun. */
const SAME_FIT_MIN = 30;

function keyOf(year, month, day) {
  const date = new Date(Date.UTC(year ?? 2000, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  if (!exists || !YEAR.test(date.getUTCFullYear())) return null;
  return date.toISOString().slice(year ? 0 : 'YYYY-'.length, 10);
}

function parseDate(text, isDayFirst, yearElsewhere) {
  const dateText = text.replace(/[T ]\d\d?:\d\d.*/, '');
  const numbers = (dateText.match(/\d+/g) ?? []).map(Number);
  const namedMonth = numbers.length < 3 && monthsIn(dateText).pop();
  const wanted = namedMonth ? 1 : 2;
  if (dateText.includes(':') || ![wanted, wanted + 1].includes(numbers.length)) return null;
  const isYearFirst = numbers[0] > 31;
  const written = numbers.length > wanted ? numbers.splice(isYearFirst ? 0 : -1, 1)[0] : yearElsewhere;
  const year = written < 100 ? 2000 + written : written;
  if (namedMonth) return keyOf(year, namedMonth, numbers[0]);
  const [month, day] = isDayFirst && !isYearFirst ? numbers.reverse() : numbers;
  return keyOf(year, month, day);
}

/** From a cell of its own, or from the title. A past year there is only when a table for every year was printed. */
function yearOf({ cells, titles }, thisYear) {
  const years = titles.map((title) => YEAR.exec(title)?.[0]).filter((year) => year >= thisYear);
  const year = cells.find((cell) => /^20\d\d$/.test(cell)) ?? years.pop();
  return year && Number(year);
}

/** A year from the title does not say where a table passes from December to January. */
function acrossNewYear(keys) {
  const monthOf = (key) => key?.slice(0, 'YYYY-MM'.length);
  const year = Number(keys.find(Boolean).slice(0, 4));
  const turn = keys.findIndex(
    (key, at) => monthOf(keys[at - 1]) === `${year}-12` && monthOf(key) === `${year}-01`,
  );
  return keys.map((key, at) => (turn >= 0 && at >= turn ? key?.replace(year, year + 1) : key));
}

function readingsOf(days, columns, thisYear) {
  let above = [];
  // A merged cell names its month once, on its first day.
  const texts = days.map(({ cells }) => {
    above = columns.map((at, index) => cells[at] || (columns.length > 1 ? above[index] : ''));
    return above.join(' ');
  });
  return [true, false].map((isDayFirst) => ({
    columns,
    keys: days.map((day, at) => parseDate(texts[at], isDayFirst, yearOf(day, thisYear))),
  }));
}

/** For a column of day numbers under a title such as "March 2027", or "February / March". */
function readingUnderTitles(days, column, thisYear) {
  let [titles, months, lastDay] = [null, [], 0];
  const keys = days.map((day) => {
    const numbers = day.cells[column]?.match(/\d+/g) ?? [];
    const dayOfMonth = numbers.length === 1 ? Number(numbers[0]) : NaN;
    const named = day.titles === titles ? [] : [...new Set(day.titles.flatMap(monthsIn))];
    if (named.length > 0) months = named;
    else if (dayOfMonth < lastDay) months = months.slice(1);
    [titles, lastDay] = [day.titles, dayOfMonth];
    return keyOf(yearOf(day, thisYear), months[0], dayOfMonth);
  });
  return { columns: [column], keys };
}

function holdsDaysOrMonths(days, column) {
  const filled = days.map(({ cells }) => cells[column]).filter(Boolean);
  return mean(filled.map((cell) => /^\d\d?$/.test(cell) || monthsIn(cell).length > 0)) > 0.5;
}

/** The readings of the plainest kind that the table has: whole dates, a month beside a day, or day numbers alone. */
function possibleReadings(days, headings, thisYear) {
  const columns = [...headings.keys()].filter(
    (at) => !HIJRI_HEADING.test(headings[at]) && !holdsTimes(days, at),
  );
  const parts = columns.filter((at) => holdsDaysOrMonths(days, at)).slice(0, MAX_DATE_PARTS);
  const pairs = parts.flatMap((first) => parts.filter((at) => at > first).map((second) => [first, second]));
  const kinds = [
    () => columns.flatMap((at) => readingsOf(days, [at], thisYear)),
    () => pairs.flatMap((pair) => readingsOf(days, pair, thisYear)),
    () => columns.map((at) => readingUnderTitles(days, at, thisYear)),
    // Dates such as 13.02 look like times.
    () => readingsOf(days, [0], thisYear),
  ];
  for (const readKind of kinds) {
    const readings = readKind().filter(({ keys }) => new Set(keys.filter(Boolean)).size >= days.length / 2);
    if (readings.length > 0) return readings;
  }
  throw new Refusal('timetable_no_dates');
}

function misfitMin({ keys }, days, guideFor) {
  const dated = days.map((day, at) => ({ ...day, key: keys[at] })).filter(({ key }) => key);
  const sample = dated.filter((_, at) => at % Math.ceil(dated.length / SAMPLED_ROWS) === 0);
  return mean(sample.map(({ clocksMin, key }) => fitToSun(clocksMin, guideFor(key)).misfitMin));
}

function breakCount({ keys }) {
  const dayNumbers = keys.map((key) => Date.parse(`2000-${key}`.slice(-10)) / 86_400_000);
  return dayNumbers.filter((number, at) => Math.abs(number - dayNumbers[at - 1]) !== 1).length;
}

function best(readings, costOf, margin) {
  const costs = readings.map(costOf);
  return readings.filter((_, at) => costs[at] <= Math.min(...costs) + margin);
}

/** The one reading that agrees best with the sun and, of those that agree alike, runs from day to day. */
export function readDates(days, { headings, thisYear, guideFor }) {
  const readings = possibleReadings(days, headings, thisYear);
  const fitting = best(readings, (reading) => misfitMin(reading, days, guideFor), SAME_FIT_MIN);
  const [reading, ...others] = best(fitting, breakCount, 0);
  const unclear = days.find((_, at) =>
    others.some(({ keys }) => keys[at]?.slice(-5) !== reading.keys[at]?.slice(-5)),
  );
  if (unclear) throw new Refusal('timetable_unclear_date', { row: unclear.number });
  return { ...reading, keys: acrossNewYear(reading.keys) };
}
