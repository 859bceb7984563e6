// What the screens say of `live`, the sender's snapshot.
import { BITRATE } from '../../../core/audioFormat.js';
import { LIVE_WARNING_MS } from '../../../core/broadcastState.js';

/** The one word for the broadcast: asking, connecting, onAir, muted, reconnecting, stopping or ended. */
export function stateOf({ phase, isAsking, isMuted }) {
  if (phase === 'starting') return isAsking ? 'asking' : 'connecting';
  return phase === 'onAir' && isMuted ? 'muted' : phase;
}

function outageText(t, { outage: { link, isLosing }, isMuted }) {
  const advice = isLosing ? 'live.outage.losing' : 'live.outage.kept';
  return `${t(`live.outage.${link}`)} ${t(isMuted ? 'live.outage.muted' : advice)}`;
}

/** The most urgent thing that is wrong, or null. A speaker has time to read only one. */
export function warningOf({ t, refusalText }, live) {
  const { phase, outage, silentEndsInSec, minutesLeft, isMuted, isVolumeOff, warnings } = live;
  if (outage) return phase === 'stopping' ? t('live.outage.stopping') : outageText(t, live);
  if (phase !== 'onAir') return null;
  if (silentEndsInSec !== null) return t('live.nobodySpeaking', { seconds: silentEndsInSec });
  if (isMuted) return t('live.mutedHelp');
  if (isVolumeOff) return t('live.volumeOff');
  if (minutesLeft !== null && minutesLeft * 60_000 <= LIVE_WARNING_MS) {
    return t('live.timeLimit', { count: minutesLeft });
  }
  return warnings.length > 0 ? refusalText(warnings[0]) : null;
}

/** What is said while nothing is wrong. */
export function hintOf({ t }, live, mosqueName) {
  if (live.phase !== 'onAir') return t(`live.hints.${stateOf(live)}`);
  if (live.minutesLeft !== null) return t('live.timeLimit', { count: live.minutesLeft });
  return t(live.to ? 'live.hints.central' : 'live.hints.onAir', { mosque: mosqueName });
}

/** What the link is costing the sound now. Empty while it costs nothing. */
export function linkCosts({ t }, { behindSec, kbps }) {
  return [
    behindSec > 0 && t('live.behind', { seconds: behindSec }),
    kbps * 1000 < BITRATE && t('live.lowered'),
  ].filter(Boolean);
}

/** Why the broadcast did not start, or ended without the speaker asking. */
export const endingOf = ({ t, refusalText }, { problem, stoppedByName }) =>
  stoppedByName ? t('live.stoppedBy', { name: stoppedByName }) : refusalText(problem);
