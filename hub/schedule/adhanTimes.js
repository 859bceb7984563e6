import { addDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';

export const DAY_MS = 24 * 60 * 60_000;
/** An adhan that could not start within this is missed, unless it was waiting for a live broadcast. */
export const LATE_LIMIT_MS = 2 * 60_000;

export const keyOf = ({ date, prayer }) => `${date} ${prayer}`;

/** Each day's five `{ date, prayer, atMs, overMs }`. A prayer's time is over at the next one's, and Fajr's at sunrise. */
export function adhansOf(days) {
  return days.flatMap((day, index) => {
    const nextDay = days[index + 1]?.date === addDays(day.date, 1) ? days[index + 1] : null;
    const nextFajrMs = nextDay ? Date.parse(nextDay.fajr) : Date.parse(day.fajr) + DAY_MS;
    const overMs = [...[day.sunrise, day.asr, day.maghrib, day.isha].map(Date.parse), nextFajrMs];
    return PRAYERS.map((prayer, at) => ({
      date: day.date,
      prayer,
      atMs: Date.parse(day[prayer]),
      overMs: overMs[at],
    }));
  });
}
