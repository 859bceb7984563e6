import { addDays, playsAutomatically } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { DAY_MS, MINUTE_MS } from '../time/clock.js';

/** An adhan that could not start within this is missed, unless it was waiting for a live broadcast. */
export const LATE_LIMIT_MS = 2 * MINUTE_MS;

export const keyOf = ({ date, prayer }) => `${date} ${prayer}`;

/**
 * Each day's five `{ date, prayer, atMs, startMs, overMs, row }`. `startMs` comes after any wait for a live call.
 * A prayer's time is over at the next one's, and Fajr's at sunrise. `row` is the schedule's, or null if it is off.
 */
export function adhansOf(days, { schedule, settings: { friday } }) {
  return days.flatMap(({ date, ...day }, index) => {
    const nextDay = days[index + 1]?.date === addDays(date, 1) ? days[index + 1] : null;
    const nextFajrMs = nextDay ? Date.parse(nextDay.fajr) : Date.parse(day.fajr) + DAY_MS;
    const endsMs = [...[day.sunrise, day.asr, day.maghrib, day.isha].map(Date.parse), nextFajrMs];
    return PRAYERS.map((prayer, at) => {
      const [atMs, overMs] = [Date.parse(day[prayer]), endsMs[at]];
      const isOn = playsAutomatically({ schedule, friday }, { date, prayer });
      const row = schedule.find((other) => isOn && other.prayer === prayer && other.recording) ?? null;
      const startMs = Math.min(atMs + (row?.waitMin ?? 0) * MINUTE_MS, Math.max(atMs, overMs - MINUTE_MS));
      return { date, prayer, atMs, startMs, overMs, row };
    });
  });
}
