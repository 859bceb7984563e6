import { addDays, computeDays, isJumuah } from '../../core/prayerTimes.js';
import { formatClock } from './format';

const YEAR_DAYS = 366;

/**
 * The first Friday of the coming year on which a fixed Jumu'ah time does not fit the day, as `{ kind, date, time }`.
 * `early` is before Dhuhr's `time`, and `late` not before Asr's. Summer time makes either easy to overlook.
 */
export function firstMisfit(settings, today) {
  const chosen = settings.friday.dhuhr;
  if (!chosen) return null;
  const dates = Array.from({ length: YEAR_DAYS }, (_, index) => addDays(today, index));
  for (const date of dates.filter((day) => isJumuah({ date: day, prayer: 'dhuhr' }))) {
    const [day] = computeDays({ ...settings, friday: null }, date, 1);
    if (!day) continue;
    const [dhuhr, asr] = [day.dhuhr, day.asr].map((at) => formatClock(at, settings.timezone));
    if (chosen < dhuhr) return { kind: 'early', date, time: dhuhr };
    if (chosen >= asr) return { kind: 'late', date, time: asr };
  }
  return null;
}
