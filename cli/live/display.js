import { LIVE_WARNING_MS } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';
import { FIRST_SNAPSHOT } from '../../client/live/snapshot.js';

const OUTAGES = {
  phone: 'The server is not answering. Reconnecting, and keeping the last 10 seconds',
  mosque: "The mosque's hub is not answering. Waiting for it, and keeping the last 10 seconds",
};

const TO_GO_ON = `To go on: kill -USR2 ${process.pid}`;

/** What the Live screen would show now. */
function noticesOf({
  outage,
  warnings,
  kbps,
  behindSec,
  minutesLeft,
  silentEndsInSec,
  waitingAdhan,
  audience,
}) {
  return [
    outage && OUTAGES[outage.link],
    ...warnings.map((code) => new Refusal(code).message),
    silentEndsInSec !== null && TO_GO_ON,
    minutesLeft !== null &&
      minutesLeft <= LIVE_WARNING_MS / 60_000 &&
      `The broadcast stops by itself within 5 minutes. ${TO_GO_ON}`,
    kbps < FIRST_SNAPSHOT.kbps && `The connection is slow, so the sound is sent at ${kbps} kbps`,
    behindSec > 0 && !outage && 'The mosque hears you more than a second late',
    waitingAdhan && `The ${waitingAdhan} adhan is due, and will follow this broadcast`,
    audience && `Sounding in ${audience.sounding} of ${audience.total}`,
  ].filter(Boolean);
}

/** Returns a function that prints what is new in each of the sender's snapshots. */
export function createDisplay() {
  let before = FIRST_SNAPSHOT;
  return (now) => {
    if (now.onAirAtMs !== before.onAirAtMs) console.log(`On air in ${now.mode} mode`);
    if (now.phase === 'onAir' && before.phase === 'reconnecting') console.error('Connected again');
    if (now.isMuted !== before.isMuted) console.error(now.isMuted ? 'Muted' : 'No longer muted');
    if (now.lostSec > before.lostSec) console.error(`${now.lostSec} s of sound did not play`);
    const known = noticesOf(before);
    if (now.phase !== 'ended')
      for (const notice of noticesOf(now)) if (!known.includes(notice)) console.error(notice);
    before = now;
  };
}
