// The app's one live broadcast. It lives here and not in a screen, so that leaving Live neither ends nor orphans it.
import { FIRST_SNAPSHOT } from '../../../client/live/snapshot.js';
import { TRANSLATORS } from '../../locales/i18n';
import { liveChanged, liveCleared } from '../../redux/liveSlice';
import { selectLanguage } from '../../redux/selectors';
import { keepScreenAwake } from '../keepAwake';
import { QUERY_KEYS } from '../queryClient';
import { alertOnChange } from './alerts';
import { METERS, resetMeters } from './meters';
import { startBroadcast } from './startBroadcast';

/** The running broadcast's `{ act }`, or null. */
let current = null;
let stopWatchingAccount = () => {};

/** Plays out what was said, then ends. */
export const stopLive = () => current?.act('stop');
export const skipAdhan = (prayer) => current?.act('skip', prayer);
export const muteLive = (isMuted) => current?.act('mute', isMuted);
export const jumpToNow = () => current?.act('jumpToNow');
export const stillHere = () => current?.act('stillHere');
export const renewLive = () => current?.act('renew');

/** Puts away the problem that a broadcast ended with. */
export function dismissLive(store) {
  if (store.getState().live.phase === 'ended') show(store, { phase: 'ended', problem: null });
}

const translatorOf = (store) => TRANSLATORS[selectLanguage(store.getState())];

function show(store, changes) {
  const before = store.getState().live;
  alertOnChange(before, { ...before, ...changes }, translatorOf(store));
  store.dispatch(changes.phase === 'ended' && !changes.problem ? liveCleared() : liveChanged(changes));
}

/** Neither a broadcast nor its error outlives the account or the mosque that it belongs to. */
function watchAccount(store) {
  const { token, mosqueId } = store.getState().session;
  stopWatchingAccount();
  stopWatchingAccount = store.subscribe(() => {
    const { session } = store.getState();
    if (session.token === token && session.mosqueId === mosqueId) return;
    stopWatchingAccount();
    // The user did not choose an expired sign-in, and may still be speaking.
    if (current && session.hasExpired) show(store, { phase: 'ended', problem: { code: 'signed_out' } });
    const broadcast = current;
    current = null;
    broadcast?.act('stop');
    store.dispatch(liveCleared());
  });
}

/** Starts a broadcast, unless one is running. `call` is as the Sender's. Its snapshots show in `state.live`. */
export function goLive({ store, queryClient, api, mosque, ...call }) {
  if (current) return;
  const broadcast = (current = {});
  const { t } = translatorOf(store);
  const letScreenSleep = keepScreenAwake('live');

  function onChange(snapshot) {
    if (snapshot.phase === 'ended') letScreenSleep();
    if (current !== broadcast) return;
    if (snapshot.phase === 'ended') current = null;
    const isNewPhase = snapshot.phase !== store.getState().live.phase;
    show(store, snapshot);
    // Levels come with the microphone's sound, which has ended.
    if (snapshot.phase === 'stopping') resetMeters();
    if (isNewPhase && ['onAir', 'ended'].includes(snapshot.phase))
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.hub(mosque.id) });
    // A browser's worker has its own API client, which cannot reach the store to sign the user out.
    if (snapshot.problem?.code === 'signed_out') api.refusalFrom(snapshot.problem);
  }

  resetMeters();
  show(store, { ...FIRST_SNAPSHOT, to: call.to ?? null });
  broadcast.act = startBroadcast({
    api,
    mosqueId: mosque.id,
    call,
    notificationTexts: {
      title: t('live.title'),
      text: mosque.name,
      stop: t('live.stop'),
      alertNames: { warning: t('live.title'), offAir: t('live.titles.offAir') },
    },
    onChange,
    onLevels({ microphone, hub }) {
      METERS.microphone.show(microphone);
      METERS.hub.show(hub);
    },
  });
  watchAccount(store);
}
