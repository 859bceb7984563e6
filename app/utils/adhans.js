// What the app may say of the adhans around now.
import { LIVE_LIMIT_MS } from '../../core/broadcastState.js';
import { playsAutomatically, prayersAround } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { troublesOf } from './hubStatus';

const MINUTE_MS = 60_000;
/** A call this soon after a prayer's time may still be its adhan. */
const LATE_CALL_MS = 30 * MINUTE_MS;
const HALF_DAY_MS = 12 * 60 * MINUTE_MS;
const SILENCING_TROUBLES = ['hub_ffmpeg_missing', 'recording_damaged', 'volume_off'];

const isDone = (adhansDone, { date, prayer }) =>
  Boolean(adhansDone?.some((done) => done.date === date && done.prayer === prayer));

/** The first automatic adhan that a broadcast could run into, as `{ prayer, atMs }`, or undefined. */
export function comingAdhan(mosque, adhansDone, nowMs) {
  if (mosque.lat === null) return undefined;
  return prayersAround(mosque, nowMs)
    .filter(({ atMs }) => nowMs < atMs && atMs <= nowMs + LIVE_LIMIT_MS)
    .find((due) => playsAutomatically(mosque, due) && !isDone(adhansDone, due));
}

/** What will happen at the prayer `due`, as a key of `home.adhan`. Only the hub's own word makes it a promise. */
export function adhanOutlook(mosque, hub, due) {
  if (hub?.hasSettings === false) return 'notReceived';
  if (!playsAutomatically(mosque, due)) return 'manual';
  if (!hub) return 'unchecked';
  if (isDone(hub.adhansDone, due)) return 'done';
  const { recordingId, waitMin } = mosque.schedule.find(({ prayer }) => prayer === due.prayer);
  if (hub.missingRecordings.includes(recordingId)) return 'noRecording';
  if (!hub.online) return 'hubOffline';
  if (!hub.clockTrusted || troublesOf(hub).some(({ code }) => SILENCING_TROUBLES.includes(code)))
    return 'atRisk';
  return waitMin > 0 ? 'afterWait' : 'automatic';
}

/** A centre may be a studio with no location, and then goes by a follower's day. */
function prayersOfCall(mosque, followers, nowMs) {
  if (mosque.lat !== null) return prayersAround(mosque, nowMs);
  const { times } = followers.find((follower) => follower.times) ?? {};
  return times ? PRAYERS.map((prayer) => ({ prayer, atMs: Date.parse(times[prayer]) })) : [];
}

/** The prayer whose adhan a central call could be, with `atMs` when the last of its audience reaches it. */
export function callAdhan(mosque, followers, nowMs) {
  const lastReachedMs = ({ prayer, atMs }) =>
    followers
      .map(({ times }) => Date.parse(times?.[prayer]))
      // Around midnight, a follower's times are still those of another day.
      .filter((theirsMs) => Math.abs(theirsMs - atMs) < HALF_DAY_MS)
      .reduce((latestMs, theirsMs) => Math.max(latestMs, theirsMs), atMs);
  return prayersOfCall(mosque, followers, nowMs)
    .filter(({ atMs }) => Math.abs(atMs - nowMs) <= LIVE_LIMIT_MS)
    .map((due) => ({ prayer: due.prayer, atMs: lastReachedMs(due) }))
    .find(({ atMs }) => nowMs <= atMs + LATE_CALL_MS);
}
