import { useMemo } from 'react';
import { computeDay, mosqueDate, nextPrayer } from '../../core/prayerTimes.js';
import { Refusal } from '../../core/refusal.js';
import { useNow } from './useNow';

/** { day }, or { refusal } saying why these settings give no times. */
export function tryDay(settings, date) {
  try {
    return { day: computeDay(settings, date) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** Today's times and the next prayer, renewed each minute. Prayers fall on whole minutes. */
export function usePrayerTimes(settings) {
  const nowMs = useNow(60_000);
  return useMemo(
    () => ({
      nowMs,
      next: nextPrayer(settings, nowMs),
      ...tryDay(settings, mosqueDate(settings.timezone, nowMs)),
    }),
    [settings, nowMs],
  );
}
