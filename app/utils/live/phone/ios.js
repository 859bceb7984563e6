import { CaptureError } from '../CaptureError.js';

/** Other reasons, such as the change of category below, leave the microphone as it is. */
const MICROPHONE_CHANGES = ['NewDeviceAvailable', 'OldDeviceUnavailable'];

/** What iOS needs around the recorder: an audio session, which is also what keeps a locked phone running the app. */
export function createIosHost({ AudioManager }) {
  let subscriptions = [];

  return {
    async permit() {},

    async open({ onInterrupted, onRouteChange }) {
      AudioManager.setAudioSessionOptions({
        iosCategory: 'record',
        iosMode: 'default',
        // No allowBluetoothHFP: a headset or a car nearby would take over, at telephone quality.
        iosOptions: [],
        // Otherwise iOS drops vibrations while recording, and a warning would go unnoticed.
        iosAllowHaptics: true,
      });
      AudioManager.observeAudioInterruptions(true);
      subscriptions = [
        // iOS has stopped the microphone by now, and does not give it back after the call.
        AudioManager.addSystemEventListener('interruption', ({ type }) => {
          if (type === 'began') onInterrupted(new CaptureError('phone_call'));
        }),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (MICROPHONE_CHANGES.includes(reason)) onRouteChange();
        }),
      ];
      try {
        await AudioManager.setAudioSessionActivity(true);
      } catch (cause) {
        throw new CaptureError('microphone_busy', cause);
      }
    },

    hear() {},

    async close() {
      for (const subscription of subscriptions) subscription.remove();
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
