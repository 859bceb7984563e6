// Turns a file's rows into a timetable, or refuses with the row at fault. docs/prayer-times.md has the rules.
import { addDays, timetableRowFault } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { MAX_TIMETABLE_DAYS, parseClockTime, timetableSpan } from '../../core/timetable.js';
import { chooseColumns, requireColumns } from './columns.js';
import { readDates } from './dates.js';
import { holdsTimes, isDay, isTime } from './rows.js';
import { createSunGuide, fitToSun, mean, minuteNear } from './sunGuide.js';

const HEADER_ROWS = 2;
/** Published tables put Dhuhr and Maghrib a few minutes after the sun's, and no further. */
const SAME_PLACE_MIN = 20;

/** Each column's heading. One that is merged over several columns of times is written only in the first. */
function headingsOf(rows) {
  const firstDay = rows.findIndex(({ cells }) => isDay(cells));
  const header = rows.slice(0, firstDay).filter(({ cells }) => cells.filter(Boolean).length > 1);
  const { cells: first } = rows[firstDay];
  const over = (cells, at) => cells[at] || (at > 0 && isTime(first[at - 1]) ? over(cells, at - 1) : '');
  return first.map((_, at) =>
    header
      .slice(-HEADER_ROWS)
      .map(({ cells }) => over(cells, at))
      .join(' ')
      .trim(),
  );
}

/** The rows that hold times, each with its `clocksMin` and the `titles` that stand above its block of rows. */
function timedRows(rows) {
  let [titles, since] = [[], []];
  return rows.flatMap((row) => {
    if (!row.cells.some(isTime)) {
      since.push(row.cells.join(' '));
      return [];
    }
    if (since.length > 0) [titles, since] = [since, []];
    return [{ ...row, titles, clocksMin: row.cells.map(parseClockTime) }];
  });
}

function datedDays(timed, keys, guideFor) {
  const isYearly = keys.some((key) => key?.length === 'MM-DD'.length);
  return timed.flatMap((row, at) => {
    // A note such as "Jumu'ah 13:15" has a time and no date.
    if (!keys[at] && !isDay(row.cells)) return [];
    if (!keys[at]) throw new Refusal('timetable_bad_date', { row: row.number });
    const key = isYearly ? keys[at].slice(-'MM-DD'.length) : keys[at];
    const guide = guideFor(key);
    return [{ ...row, key, guide, shiftMin: fitToSun(row.clocksMin, guide).shiftMin }];
  });
}

/** The day with its five `times`, in minutes of the local day, moved by an hour if its Dhuhr is an hour out. */
function withTimes(day, chosen) {
  const { number, cells, clocksMin, guide } = day;
  const written = PRAYERS.map((prayer) => {
    const minute = minuteNear(clocksMin[chosen[prayer]], guide[prayer]);
    if (Number.isFinite(minute)) return minute;
    throw new Refusal('timetable_bad_time', {
      row: number,
      column: chosen[prayer] + 1,
      text: cells[chosen[prayer]] ?? '',
    });
  });
  const isHourOut =
    Math.abs(written[PRAYERS.indexOf('dhuhr')] + day.shiftMin - guide.dhuhr) <= SAME_PLACE_MIN;
  const shiftMin = isHourOut ? day.shiftMin : 0;
  return { ...day, shiftMin, times: written.map((minute) => minute + shiftMin) };
}

function timetableOf(days, settings) {
  const timetable = {};
  for (const { number, key, guide, times } of days) {
    const row = times.map((minute) => minute - guide.utcOffsetMin);
    const isContradicted = timetable[key] && String(timetable[key]) !== String(row);
    const fault = isContradicted ? 'timetable_date_twice' : timetableRowFault(settings, guide.date, row);
    if (fault) throw new Refusal(fault, { date: guide.date, row: number });
    timetable[key] = row;
  }
  return timetable;
}

function summaryOf(days, settings) {
  const differences = days.flatMap(({ guide, times }) =>
    PRAYERS.map((prayer, at) => ({ prayer, date: guide.date, minutes: times[at] - guide[prayer] })),
  );
  const atMaghrib = differences.filter(({ prayer }) => prayer === 'maghrib');
  if (mean(atMaghrib.map(({ minutes }) => Math.abs(minutes) > SAME_PLACE_MIN)) > 0.5)
    throw new Refusal('timetable_wrong_place');
  const timetable = timetableOf(days, settings);
  const span = timetableSpan(timetable);
  if (!span.isYearly && span.lastDate >= addDays(span.firstDate, MAX_TIMETABLE_DAYS))
    throw new Refusal('timetable_too_large');
  return {
    timetable,
    ...span,
    shiftedDayCount: days.filter(({ shiftMin }) => shiftMin !== 0).length,
    largestDifference: differences.sort((a, b) => Math.abs(b.minutes) - Math.abs(a.minutes))[0],
  };
}

/**
 * @param wanted the user's own choice of a column's index, for any of the prayers
 * @throws {Refusal} whose params, once the dates are read, have `columns` and `chosen` so that others can be picked
 */
export function interpretRows(rows, { settings, today, wanted }) {
  const timed = timedRows(rows);
  if (!timed.some(({ cells }) => isDay(cells))) throw new Refusal('timetable_unreadable');
  if (timed.length > 2 * MAX_TIMETABLE_DAYS) throw new Refusal('timetable_too_large');
  const headings = headingsOf(rows);
  const thisYear = Number(today.slice(0, 4));
  const guideFor = createSunGuide(settings, thisYear);
  const dates = readDates(timed, { headings, thisYear, guideFor });
  const days = datedDays(timed, dates.keys, guideFor);

  const columns = headings
    .map((heading, index) => ({ index, heading, firstTime: days[0].cells[index] ?? '' }))
    .filter(({ index }) => holdsTimes(days, index) && !dates.columns.includes(index));
  const chosen = { ...chooseColumns(columns, days), ...wanted };
  try {
    requireColumns(chosen, columns);
    return {
      columns,
      chosen,
      ...summaryOf(
        days.map((day) => withTimes(day, chosen)),
        settings,
      ),
    };
  } catch (error) {
    if (error instanceof Refusal) Object.assign(error.params, { columns, chosen });
    throw error;
  }
}
