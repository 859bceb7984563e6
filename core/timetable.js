// A mosque's own times, which take the place of the calculation: its imported timetable and its Friday.
import { mixed, object } from 'yup';
import { flag, text } from './fields.js';
import { PRAYERS } from './records.js';
import { plainText } from './typed.js';

export const MAX_TIMETABLE_BYTES = 1024 * 1024;
export const MAX_TIMETABLE_DAYS = 731;
export const DAY_MIN = 24 * 60;

const HALF_DAY_MIN = DAY_MIN / 2;
const EARLIEST_JUMUAH_MIN = 10 * 60;
const CLOCK_TIME = /^(\d\d?)\s?[:.,h\u066b]\s?([0-5]\d)(?:[:.][0-5]\d)?\s*(?:[ap]\.?\s?m?\.?|[صم])?$/i;

/** Minutes on a clock's face, or NaN. Whether it is morning or evening is for the sun to say, not an "am". */
export function parseClockTime(typed) {
  const [, hours, minutes] = CLOCK_TIME.exec(plainText(typed)) ?? [];
  return hours <= 24 ? hours * 60 + Number(minutes) : NaN;
}

export function formatClockTime(minutes) {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

function cleanJumuahTime(typed) {
  if (plainText(typed) === '') return null;
  const minutes = parseClockTime(typed);
  if (Number.isNaN(minutes)) return typed;
  return formatClockTime(minutes < EARLIEST_JUMUAH_MIN ? minutes + HALF_DAY_MIN : minutes);
}

export const fridaySchema = object({
  dhuhr: text('bad_friday_time', cleanJumuahTime)
    .matches(/^1[0-6]:[0-5]\d$/, 'bad_friday_time')
    .nullable()
    .default(null),
  autoPlay: flag().default(true),
});

const isMinute = (minutes) => Number.isInteger(minutes) && Math.abs(minutes) <= 2 * DAY_MIN;
const isRow = ([date, times]) =>
  /^(\d{4}-)?\d\d-\d\d$/.test(date) &&
  Array.isArray(times) &&
  times.length === PRAYERS.length &&
  times.every(isMinute);

function isTimetable(table) {
  const rows = Object.entries(table);
  return rows.length > 0 && rows.length <= MAX_TIMETABLE_DAYS && rows.every(isRow);
}

/**
 * `{ date: [fajr, dhuhr, asr, maghrib, isha] }`, or null. A date is 'YYYY-MM-DD', or 'MM-DD' in a table for every
 * year. Times are minutes from 00:00 UTC on that date, so they hold in years whose clocks change on other days.
 */
export const timetableSchema = mixed()
  .nullable()
  .default(null)
  .test('rows', 'malformed', (table) => table === null || isTimetable(table));

/** @returns {{ firstDate, lastDate, dayCount, isYearly }} */
export function timetableSpan(table) {
  const dates = Object.keys(table).sort();
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  return { firstDate, lastDate, dayCount: dates.length, isYearly: firstDate.length === 'MM-DD'.length };
}
