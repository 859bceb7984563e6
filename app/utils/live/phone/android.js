import { AppState } from 'react-native';

import { isDigitalSilence } from '../../../../client/live/signalWatch.js';
import { msOf, peakOf } from '../../../../core/audioFormat.js';
import { Refusal } from '../../../../core/refusal.js';

const INPUT_CHECK_MS = 500;
/** Longer than the zeros that a microphone gives as it starts. */
const SILENCED_BY_CALL_MS = 500;

/** A permission prompt reports its answer before the app is back in front. */
function untilInFront() {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** What Android needs around the recorder: the microphone service, and watching for calls and new microphones. */
export function createAndroidHost({ AudioManager, RecordingNotificationManager }, notification) {
  let handlers;
  let subscriptions = [];
  let hasLostFocus = false;
  let silencedMs = 0;
  let sinceInputCheckMs = 0;
  let knownInputs = null;

  // Android sends no route event. The library reopens its stream by itself, but keeps converting from the old
  // microphone's rate and channels, so the list of inputs is watched instead.
  async function checkInputs() {
    const { availableInputs } = await AudioManager.getDevicesInfo();
    const inputs = availableInputs.map(({ id }) => id).join();
    if (knownInputs !== null && inputs !== knownInputs) handlers.onNewInput();
    knownInputs = inputs;
  }

  return {
    untilInFront,

    async open(openHandlers) {
      handlers = openHandlers;
      // From the background the service fails with only a log line, and the microphone then gives zeros.
      if (AppState.currentState !== 'active') throw new Refusal('app_in_background');
      subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) => (hasLostFocus = type === 'began')),
        RecordingNotificationManager.addEventListener('recordingNotificationPause', notification.onStop),
      ];
      // Exclusive focus also keeps other apps' notification sounds off the air.
      AudioManager.observeAudioInterruptions('gainTransientExclusive');
      await RecordingNotificationManager.show({
        title: notification.title,
        contentText: notification.text,
        // The library always shows its Pause button. A broadcast cannot pause, so that button is Stop.
        pauseActionTitle: notification.stop,
        usesChronometer: true,
      });
      await checkInputs();
    },

    hear(samples) {
      const elapsedMs = msOf(samples.length);
      // Focus is lost as soon as the phone rings, while the microphone still works. It goes silent on answering.
      silencedMs = hasLostFocus && isDigitalSilence(peakOf(samples)) ? silencedMs + elapsedMs : 0;
      if (silencedMs >= SILENCED_BY_CALL_MS) handlers.onFailure(new Refusal('phone_call'));

      sinceInputCheckMs += elapsedMs;
      if (sinceInputCheckMs < INPUT_CHECK_MS) return;
      sinceInputCheckMs = 0;
      // A failed look at the list is no reason to end a sermon.
      checkInputs().catch(() => {});
    },

    async close() {
      for (const subscription of subscriptions) subscription.remove();
      AudioManager.observeAudioInterruptions(false);
      await RecordingNotificationManager.hide();
    },
  };
}
