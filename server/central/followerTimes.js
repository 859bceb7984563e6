import { setImmediate as nextTurn } from 'node:timers/promises';
import { computeDay, mosqueDate } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { toSettings } from '../mosques/store.js';

/** Few enough that live frames wait only a few milliseconds for their turn. */
const MOSQUES_AT_A_TIME = 10;

function timesOn(settings, date) {
  try {
    const day = computeDay(settings, date);
    return Object.fromEntries(PRAYERS.map((prayer) => [prayer, day[prayer]]));
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/**
 * Returns `todaysTimes(followers)`, which resolves to each one's prayer times, or null where it has none.
 * They are worked out once for each day and revision.
 */
export function createFollowerTimes(db, now) {
  const known = new Map();

  return async function todaysTimes(followers) {
    const zones = new Set(followers.map(({ timezone }) => timezone));
    const dates = new Map([...zones].map((zone) => [zone, mosqueDate(zone, now())]));
    const stale = followers.filter(
      ({ id, revision, timezone }) =>
        known.get(id)?.revision !== revision || known.get(id).date !== dates.get(timezone),
    );
    while (stale.length > 0) {
      const ids = stale.splice(0, MOSQUES_AT_A_TIME).map(({ id }) => id);
      for (const row of await db.selectFrom('mosques').selectAll().where('id', 'in', ids).execute()) {
        const date = mosqueDate(row.timezone, now());
        known.set(row.id, { revision: row.revision, date, times: timesOn(toSettings(row), date) });
      }
      await nextTurn();
    }
    return followers.map(({ id }) => known.get(id)?.times ?? null);
  };
}
