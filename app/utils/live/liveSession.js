// The app's one live broadcast. It lives here and not in a screen, so that leaving Live neither ends nor orphans it.
import { TRANSLATORS } from '../../locales/i18n';
import {
  liveCleared,
  liveFailed,
  livePhaseEntered,
  liveStarted,
  liveStatusChanged,
} from '../../redux/liveSlice';
import { selectLanguage } from '../../redux/selectors';
import { keepScreenAwake } from '../keepAwake';
import { QUERY_KEYS } from '../queryClient';
import { alertOffAir, alertOnStatus } from './alerts';
import { METERS } from './meters';
import { startBroadcast } from './startBroadcast';

/** The running broadcast's `{ stop }`, or null. */
let current = null;
let stopWatchingAccount = () => {};

/** Neither a broadcast nor its error outlives the account or the mosque that it belongs to. */
function watchAccount(store) {
  const { token, mosqueId } = store.getState().session;
  stopWatchingAccount();
  stopWatchingAccount = store.subscribe(() => {
    const { session } = store.getState();
    if (session.token === token && session.mosqueId === mosqueId) return;
    stopWatchingAccount();
    // The user did not choose an expired sign-in, and may still be speaking.
    if (current && session.hasExpired) alertOffAir();
    stopLive(store);
    current = null;
    store.dispatch(liveCleared());
  });
}

/** Starts a broadcast, unless one is running. Its progress shows in `state.live`. */
export function goLive({ store, queryClient, api, mosque, acknowledge = false }) {
  if (current) return;
  const { t } = TRANSLATORS[selectLanguage(store.getState())];
  const refreshHub = () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.hub(mosque.id) });

  const reactions = {
    phase({ phase, mode }) {
      store.dispatch(livePhaseEntered({ phase, mode, atMs: Date.now() }));
      if (phase === 'onAir') refreshHub();
    },
    levels({ microphone, hub }) {
      METERS.microphone.show(microphone);
      METERS.hub.show(hub);
    },
    status({ status }) {
      alertOnStatus(store.getState().live.status, status);
      store.dispatch(liveStatusChanged(status));
    },
    stopPressed: () => stopLive(store),
    ended({ problem }) {
      current = null;
      if (problem) alertOffAir();
      store.dispatch(problem ? liveFailed(problem) : liveCleared());
      refreshHub();
      // A browser's worker has its own API client, which cannot reach the store to sign the user out.
      if (problem?.code === 'signed_out') api.refusalFrom(problem);
    },
  };

  // The broadcast starts first: nothing that follows may delay the microphone.
  const broadcast = startBroadcast({
    api,
    mosqueId: mosque.id,
    acknowledge,
    notificationTexts: { title: t('live.phases.onAir'), text: mosque.name, stop: t('live.stop') },
    onEvent(event) {
      if (event.type === 'ended') letScreenSleep();
      if (current === broadcast) reactions[event.type](event);
    },
  });
  current = broadcast;
  const letScreenSleep = keepScreenAwake('live');
  for (const meter of Object.values(METERS)) meter.reset();
  store.dispatch(liveStarted({ acknowledge }));
  watchAccount(store);
}

/** Plays out what was said, then ends. A skip counts only for the prayer that it was chosen for. */
export function stopLive(store) {
  const { skippedPrayer, status } = store.getState().live;
  current?.stop({ skipAdhan: skippedPrayer !== null && skippedPrayer === status.waitingAdhan });
}
