import { Refusal } from '../../../../core/refusal.js';

/**
 * expo-av remembers the category that it last set and does not set it again, so after `record` its previews would be
 * silent. This one serves whichever it believes in: playing or recording.
 */
const SESSION_FOR_EXPO_AV = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
};

/**
 * What iOS needs around the recorder: an audio session, which is also what keeps a locked phone running the app.
 * A new microphone is left to the library, which restarts its own engine. A restart from here would race that one.
 */
export function createIosHost({ AudioManager }) {
  let interruptions;

  return {
    untilInFront() {},

    async open({ onFailure }) {
      AudioManager.setAudioSessionOptions({
        iosCategory: 'record',
        iosMode: 'default',
        // No allowBluetoothHFP: a headset or a car nearby would take over, at telephone quality.
        iosOptions: [],
        // Otherwise iOS drops vibrations while recording, and a warning would go unnoticed.
        iosAllowHaptics: true,
      });
      AudioManager.observeAudioInterruptions(true);
      // iOS has stopped the microphone by now, and does not give it back after the call.
      interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') onFailure(new Refusal('phone_call'));
      });
      try {
        await AudioManager.setAudioSessionActivity(true);
      } catch {
        throw new Refusal('microphone_busy');
      }
    },

    hear() {},

    async close() {
      interruptions?.remove();
      AudioManager.observeAudioInterruptions(false);
      AudioManager.setAudioSessionOptions(SESSION_FOR_EXPO_AV);
      // The library applies options only to a session that it thinks active, and each route change makes it forget.
      await AudioManager.setAudioSessionActivity(true);
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
