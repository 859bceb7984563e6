// The speaker is looking at the congregation, or the phone is locked, so what matters must be felt.
import { LIVE_WARNING_MS } from '../../../core/broadcastState.js';
import { clearAlert, raiseAlert } from './deviceAlert';

/** What a snapshot must tell the speaker, by a name that stays the same while it lasts. */
function concernsOf({ phase, problem, onAirAtMs, outage, warnings, minutesLeft }, { t, refusalText }) {
  if (phase === 'ended') {
    const title = t(onAirAtMs === null ? 'live.titles.notStarted' : 'live.titles.offAir');
    return problem ? { offAir: { title, body: refusalText(problem) } } : {};
  }
  const texts = Object.fromEntries(
    warnings.filter((code) => code !== 'too_loud').map((code) => [code, refusalText(code)]),
  );
  // A socket that is replaced at once is not worth a buzz beside the microphone.
  if (phase === 'reconnecting' && outage.keptSec > 0) texts.outage = refusalText('reconnecting');
  if (minutesLeft !== null && minutesLeft <= LIVE_WARNING_MS / 60_000)
    texts[minutesLeft > 1 ? 'timeLimit' : 'lastMinute'] = refusalText('time_limit_near');
  return Object.fromEntries(
    Object.entries(texts).map(([name, body]) => [name, { title: t('live.title'), body }]),
  );
}

/** Alerts once as each concern begins, and takes the alert away when none is left. */
export function alertOnChange(before, now, translator) {
  const [known, concerns] = [before, now].map((snapshot) => concernsOf(snapshot, translator));
  const name = Object.keys(concerns).find((each) => !(each in known));
  if (name) raiseAlert(name === 'offAir' ? 'offAir' : 'warning', concerns[name]);
  else if (Object.keys(known).length > 0 && Object.keys(concerns).length === 0) clearAlert();
}
