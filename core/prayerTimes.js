// A mosque's prayer times. `settings` is { lat, lng, timezone, calcMethod, asrMethod, offsets,
// highLatitudeRule, timetable, friday }, a date is 'YYYY-MM-DD' in the mosque's zone. The rules are in
// docs/prayer-times.md.
import { CalculationMethod, Coordinates, Madhab, PrayerTimes, Rounding } from 'adhan';
import moment from 'moment-timezone';
import { isRamadan } from './prayerTimesRamadan.js';
import { HORIZON_DEG, midsummerShareBelow, sunCrossingMs } from './prayerTimesSun.js';
import { PRAYERS } from './records.js';
import { Refusal } from './refusal.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const RAMADAN_ISHA_DELAY_MIN = 30;
const ADHAN_TIME_MS = 15 * MINUTE_MS;
const FRIDAY = 5;
/** A timetable made for the middle of a city is this early at its western edge. */
const MAGHRIB_TOLERANCE_MS = 3 * MINUTE_MS;

const METHODS = {
  MWL: CalculationMethod.MuslimWorldLeague(),
  ISNA: CalculationMethod.NorthAmerica(),
  Egypt: CalculationMethod.Egyptian(),
  Makkah: CalculationMethod.UmmAlQura(),
  Karachi: CalculationMethod.Karachi(),
  Turkey: CalculationMethod.Turkey(),
};

const hasLocation = (settings) => settings?.lat != null && settings.lng != null;
const nearestMinute = (atMs) => Math.round(atMs / MINUTE_MS) * MINUTE_MS;
const nextMinute = (atMs) => (Math.floor(atMs / MINUTE_MS) + 1) * MINUTE_MS;
const isAscending = (values) => values.every((value, index) => index === 0 || values[index - 1] < value);
const isoDate = (atMs) => new Date(atMs).toISOString().slice(0, 10);

export function addDays(date, count) {
  return isoDate(Date.parse(date) + count * DAY_MS);
}

export function mosqueDate(timezone, nowMs) {
  // Not moment's format(), whose digits follow the app's language.
  return isoDate(nowMs + moment.tz(nowMs, timezone).utcOffset() * MINUTE_MS);
}

/** Whether summer twilight here is so long that the mosque must rule how to estimate Fajr and Isha. */
export function hasShortNights(settings) {
  if (!hasLocation(settings)) return false;
  const { fajrAngle, ishaAngle } = METHODS[settings.calcMethod];
  const night = midsummerShareBelow(settings.lat, HORIZON_DEG);
  return [fajrAngle, ishaAngle].filter(Boolean).some((angle) => {
    const twilight = (night - midsummerShareBelow(settings.lat, -angle)) / 2;
    return twilight >= (night * angle) / 60;
  });
}

/** The sun's own times, unrounded and without a method's margins. NaN marks one that does not occur. */
function sunTimes(settings, solarDate) {
  const { fajrAngle, ishaAngle } = METHODS[settings.calcMethod];
  const parameters = Object.assign(CalculationMethod.Other(), {
    fajrAngle,
    ishaAngle,
    madhab: settings.asrMethod === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi,
    rounding: Rounding.None,
  });
  // The library reads the date in the process's own zone.
  const [year, month, day] = solarDate.split('-').map(Number);
  const place = new Coordinates(settings.lat, settings.lng);
  const times = new PrayerTimes(place, new Date(year, month - 1, day, 12), parameters);

  const noonMs = times.dhuhr.getTime();
  const [startMs, endMs] = [noonMs - DAY_MS / 2, noonMs + DAY_MS / 2];
  const crossing = (altitudeDeg, midnightMs, guess) =>
    sunCrossingMs(settings, altitudeDeg, { noonMs, midnightMs, guessMs: guess.getTime() });
  return {
    solarDate,
    startMs,
    dawnMs: crossing(-fajrAngle, startMs, times.fajr),
    sunriseMs: crossing(HORIZON_DEG, startMs, times.sunrise),
    noonMs,
    asrMs: times.asr.getTime(),
    sunsetMs: crossing(HORIZON_DEG, endMs, times.sunset),
    duskMs: ishaAngle ? crossing(-ishaAngle, endMs, times.isha) : NaN,
    endMs,
  };
}

/** The solar day whose noon is on the mosque's date: across the date line that is a neighbouring one. */
function sunTimesOn(settings, date) {
  for (const shift of [0, -1, 1]) {
    const sun = sunTimes(settings, addDays(date, shift));
    if (mosqueDate(settings.timezone, sun.noonMs) === date) return sun;
  }
  throw new Refusal('zone_far_from_location');
}

function nightLengthMs(settings, sun) {
  const nextSunriseMs = sunTimes(settings, addDays(sun.solarDate, 1)).sunriseMs;
  return (nextSunriseMs || sun.sunriseMs + DAY_MS) - sun.sunsetMs;
}

/** How long before sunrise Fajr is, and how long after sunset Isha, each as { lengthMs, isEstimated }. */
function twilights(settings, date, sun) {
  const { fajrAngle, ishaAngle, ishaInterval } = METHODS[settings.calcMethod];
  // The app asks for a ruling only where nights are short, so one left from another place must not count.
  const ruling = hasShortNights(settings) ? (settings.highLatitudeRule ?? 'angle') : 'twilight';
  const nightMs = nightLengthMs(settings, sun);
  const exact = (lengthMs) => ({ lengthMs, isEstimated: false });
  const estimate = (angle) => ({
    lengthMs: nightMs * (ruling === 'seventh' ? 1 / 7 : angle / 60),
    isEstimated: true,
  });
  const byRuling = (trueMs, angle) => {
    const limitMs = ruling === 'twilight' ? Infinity : estimate(angle).lengthMs;
    return trueMs <= limitMs ? exact(trueMs) : estimate(angle);
  };

  const fajr = byRuling(sun.sunriseMs - sun.dawnMs, fajrAngle);
  if (!ishaInterval) return { fajr, isha: byRuling(sun.duskMs - sun.sunsetMs, ishaAngle) };

  // Umm al-Qura's published table goes by the civil date, though Ramadan begins on the evening before.
  const intervalMs = (ishaInterval + (isRamadan(date) ? RAMADAN_ISHA_DELAY_MIN : 0)) * MINUTE_MS;
  // Counted from the rounded Maghrib, as printed timetables do.
  const lengthMs = nextMinute(sun.sunsetMs) + intervalMs - sun.sunsetMs;
  return { fajr, isha: lengthMs < nightMs / 2 ? exact(lengthMs) : estimate(fajrAngle) };
}

/** Adds the method's margins and the mosque's offsets, as far as the times stay in order. */
function adjusted(settings, times, sun) {
  const { methodAdjustments } = METHODS[settings.calcMethod];
  const moved = (name) =>
    times[name] + (methodAdjustments[name] + (settings.offsets?.[name] ?? 0)) * MINUTE_MS;
  const after = (earlierMs, name) => Math.max(moved(name), earlierMs + MINUTE_MS);

  // Solar midnight parts one day's Isha from the next day's Fajr.
  const sunrise = moved('sunrise');
  const fajr = Math.max(Math.min(moved('fajr'), sunrise - MINUTE_MS), nextMinute(sun.startMs) + MINUTE_MS);
  const dhuhr = after(sunrise, 'dhuhr');
  const asr = after(dhuhr, 'asr');
  const maghrib = after(asr, 'maghrib');
  const isha = Math.min(after(maghrib, 'isha'), nextMinute(sun.endMs) - MINUTE_MS);
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}

function calculatedDay(settings, date, sun) {
  const twilight = twilights(settings, date, sun);
  const rounded = {
    fajr: nearestMinute(sun.sunriseMs - twilight.fajr.lengthMs),
    sunrise: nearestMinute(sun.sunriseMs),
    dhuhr: nearestMinute(sun.noonMs),
    asr: nearestMinute(sun.asrMs),
    maghrib: nextMinute(sun.sunsetMs),
    isha: nearestMinute(sun.sunsetMs + twilight.isha.lengthMs),
  };
  const times = adjusted(settings, rounded, sun);
  if (!isAscending(Object.values(times))) throw new Refusal('no_prayer_times', { date });
  const estimated = ['fajr', 'isha'].filter((prayer) => twilight[prayer].isEstimated);
  return { times, estimated, source: 'calculation' };
}

const instantsOf = (row, date) => row.map((minutes) => Date.parse(date) + minutes * MINUTE_MS);

function faultAgainst(sun, row, date) {
  const [fajr, dhuhr, asr, maghrib, isha] = instantsOf(row, date);
  if (!isAscending([fajr, dhuhr, asr, maghrib, isha, fajr + DAY_MS])) return 'timetable_out_of_order';
  if (fajr >= sun.sunriseMs) return 'timetable_late_fajr';
  return maghrib < sun.sunsetMs - MAGHRIB_TOLERANCE_MS ? 'timetable_early_maghrib' : null;
}

/** The refusal code for a timetable's row that cannot be right at this place on this date, or null. */
export function timetableRowFault(settings, date, row) {
  return faultAgainst(sunTimesOn(settings, date), row, date);
}

/** Null without a row for the date, or with one that is wrong now that the mosque's location has changed. */
function importedDay({ timetable }, date, sun, sunrise) {
  const dayOfYear = date.slice('YYYY-'.length);
  const row = timetable?.[date] ?? timetable?.[dayOfYear] ?? (dayOfYear === '02-29' && timetable?.['02-28']);
  if (!row || faultAgainst(sun, row, date)) return null;
  const [fajr, dhuhr, asr, maghrib, isha] = instantsOf(row, date);
  return { times: { fajr, sunrise, dhuhr, asr, maghrib, isha }, estimated: [], source: 'timetable' };
}

export function isJumuah({ date, prayer }) {
  return prayer === 'dhuhr' && new Date(date).getUTCDay() === FRIDAY;
}

/** Friday's own time holds as long as it keeps the day in order: in a northern winter Asr can come before it. */
function dhuhrMs({ friday, timezone }, date, { sunrise, dhuhr, asr }) {
  if (!friday?.dhuhr || !isJumuah({ date, prayer: 'dhuhr' })) return dhuhr;
  const jumuah = moment.tz(`${date}T${friday.dhuhr}`, timezone).valueOf();
  return isAscending([sunrise, jumuah, asr]) ? jumuah : dhuhr;
}

/**
 * A day's times: the imported row where there is one, and else the calculation with the mosque's offsets.
 * @returns {{ date, fajr, sunrise, dhuhr, asr, maghrib, isha, estimated: string[], source }} times as ISO instants
 * @throws {Refusal} no_location, no_prayer_times (polar day or night) or zone_far_from_location
 */
export function computeDay(settings, date) {
  if (!hasLocation(settings)) throw new Refusal('no_location');
  const sun = sunTimesOn(settings, date);
  if (!isAscending([sun.sunriseMs, sun.noonMs, sun.asrMs, sun.sunsetMs])) {
    throw new Refusal('no_prayer_times', { date });
  }

  const calculated = calculatedDay(settings, date, sun);
  const { times, ...origin } = importedDay(settings, date, sun, calculated.times.sunrise) ?? calculated;
  const instants = Object.entries({ ...times, dhuhr: dhuhrMs(settings, date, times) });
  return {
    date,
    ...Object.fromEntries(instants.map(([name, atMs]) => [name, new Date(atMs).toISOString()])),
    ...origin,
  };
}

/** `count` days from `fromDate` on, leaving out those that have no times. */
export function computeDays(settings, fromDate, count) {
  const days = [];
  for (let index = 0; index < count; index += 1) {
    try {
      days.push(computeDay(settings, addDays(fromDate, index)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return days;
}

/** From yesterday, whose Isha may fall after midnight, to the day after tomorrow, in order. */
export function prayersAround(settings, nowMs) {
  const yesterday = addDays(mosqueDate(settings.timezone, nowMs), -1);
  return computeDays(settings, yesterday, 4).flatMap((day) =>
    PRAYERS.map((prayer) => ({ prayer, date: day.date, atMs: Date.parse(day[prayer]) })),
  );
}

/** @returns {{ prayer, date, atMs } | null} null without a location, and in polar day or night */
export function nextPrayer(settings, nowMs) {
  if (!hasLocation(settings)) return null;
  return prayersAround(settings, nowMs).find(({ atMs }) => atMs > nowMs) ?? null;
}

/** Whether an adhan played now would be taken as on time. Without a location nothing says otherwise. */
export function isAdhanTime(settings, nowMs) {
  if (!hasLocation(settings)) return true;
  return prayersAround(settings, nowMs).some(({ atMs }) => atMs <= nowMs && nowMs <= atMs + ADHAN_TIME_MS);
}

/** Whether the hub calls this prayer's adhan by itself on this date. */
export function playsAutomatically({ schedule, friday }, { date, prayer }) {
  if (friday?.autoPlay === false && isJumuah({ date, prayer })) return false;
  return schedule.some((row) => row.prayer === prayer && row.autoPlay);
}
