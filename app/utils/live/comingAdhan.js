import { LIVE_LIMIT_MS } from '../../../core/broadcastState.js';
import { nextPrayer } from '../../../core/prayerTimes.js';

/** The first scheduled adhan that a broadcast could run into, as `{ prayer, atMs }`, or null. */
export function comingAdhan(mosque, nowMs) {
  const isScheduled = ({ prayer }) => mosque.schedule.some((row) => row.prayer === prayer && row.autoPlay);
  let next = nextPrayer(mosque, nowMs);
  while (next && next.atMs - nowMs <= LIVE_LIMIT_MS) {
    if (isScheduled(next)) return next;
    next = nextPrayer(mosque, next.atMs);
  }
  return null;
}
