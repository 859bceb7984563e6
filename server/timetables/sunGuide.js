// The calculated times, as the guide to what a table's dates, columns and clock times mean.
import moment from 'moment-timezone';
import { computeDay } from '../../core/prayerTimes.js';
import { ASR_METHODS, PRAYERS } from '../../core/records.js';
import { DAY_MIN } from '../../core/timetable.js';

const HALF_DAY_MIN = DAY_MIN / 2;
const LEAP_YEAR = 2028;
/** A row is taken as it stands unless an hour's move brings its five times this much nearer in all. */
const SHIFT_GAIN_MIN = 45;

export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;

/** The minute of the day, nearest to `nearMin`, that a clock's face can mean. It may be past midnight. */
export function minuteNear(clockMin, nearMin) {
  const turnMin = clockMin >= HALF_DAY_MIN + 60 ? DAY_MIN : HALF_DAY_MIN;
  return clockMin + Math.round((nearMin - clockMin) / turnMin) * turnMin;
}

/**
 * Returns `guideFor(key)`, which for 'YYYY-MM-DD', or 'MM-DD' in `year`, gives its `date`, `utcOffsetMin`, and in
 * minutes of the local day its prayers, `sunrise`, and the `asrs` of both madhhabs.
 */
export function createSunGuide(settings, year) {
  const sunOnly = { ...settings, offsets: null, timetable: null, friday: null };
  return (key) => {
    const date = key.length > 'MM-DD'.length ? key : `${key === '02-29' ? LEAP_YEAR : year}-${key}`;
    const days = ASR_METHODS.map((asrMethod) => computeDay({ ...sunOnly, asrMethod }, date));
    const day = days[ASR_METHODS.indexOf(settings.asrMethod)];
    const utcOffsetMin = moment.tz(day.dhuhr, settings.timezone).utcOffset();
    const minuteOf = (instant) => (Date.parse(instant) - Date.parse(date)) / 60_000 + utcOffsetMin;
    const times = Object.fromEntries([...PRAYERS, 'sunrise'].map((name) => [name, minuteOf(day[name])]));
    return { date, utcOffsetMin, ...times, asrs: days.map(({ asr }) => minuteOf(asr)) };
  };
}

/** The whole hour, if any, that a row's clock times need added, and how far they then are from the five prayers. */
export function fitToSun(clocksMin, guide) {
  const awayMin = (targetMin) =>
    Math.min(
      ...clocksMin.filter(Number.isFinite).map((min) => Math.abs(minuteNear(min, targetMin) - targetMin)),
    );
  const targets = PRAYERS.map((prayer) => (prayer === 'asr' ? guide.asrs : [guide[prayer]]));
  const fits = [0, 60, -60].map((shiftMin) => {
    const eachMin = targets.map((either) => Math.min(...either.map((min) => awayMin(min - shiftMin))));
    return { shiftMin, misfitMin: sum(eachMin) + (shiftMin === 0 ? 0 : SHIFT_GAIN_MIN) };
  });
  return fits.sort((first, second) => first.misfitMin - second.misfitMin)[0];
}
