/** All that a display needs to know of a live broadcast, as it is at the tap. It is plain data, to cross from a worker. */
export const FIRST_SNAPSHOT = {
  /** starting (the microphone is opening), connecting, onAir, reconnecting, stopping or ended. */
  phase: 'starting',
  /** The user is being asked for the microphone. */
  isAsking: false,
  broadcastId: null,
  /** The followers that are called too: `'all'`, their ids, or null. */
  to: null,
  mode: null,
  onAirAtMs: null,
  /** `{ link: 'phone' | 'mosque', keptSec, isLosing, givesUpInSec }` while the sound is not getting through. */
  outage: null,
  /** good, fair or poor. */
  link: 'good',
  kbps: 64,
  /** How late the mosque hears the speaker, once that is over a second. */
  behindSec: 0,
  /** Sound that never played. */
  lostSec: 0,
  isMuted: false,
  /** Cause codes, the most urgent first. */
  warnings: [],
  /** Until the time limit, once the broadcast can be renewed. */
  minutesLeft: null,
  /** Until the hub ends a broadcast in which nobody speaks. */
  silentEndsInSec: null,
  waitingAdhan: null,
  /** `{ prayer, isConfirmed }`: the adhan that the speaker calls live, and whether the hub knows. */
  skip: null,
  /** `{ sounding, total }` on a central call. */
  audience: null,
  /** Why it ended, as a refusal's JSON. Null after a Stop whose last words played. */
  problem: null,
  stoppedByName: null,
};
