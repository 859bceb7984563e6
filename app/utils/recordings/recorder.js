import { Audio } from 'expo-av';
import { AppState, Platform } from 'react-native';
import { MAX_RECORDING_SEC } from '../../../core/records.js';
import { Refusal } from '../../../core/refusal.js';

const RECORDING_MODE = {
  allowsRecordingIOS: true,
  playsInSilentModeIOS: true,
  staysActiveInBackground: true,
};
/** Three hours at this rate are 86 MB, which the server takes. */
const SPEECH = { numberOfChannels: 1, bitRate: 64_000 };
const { android, ios } = Audio.RecordingOptionsPresets.HIGH_QUALITY;
const M4A = { isMeteringEnabled: true, android: { ...android, ...SPEECH }, ios: { ...ios, ...SPEECH } };
const STATUS_INTERVAL_MS = 60;
/** On Android, expo-av works out its decibels with the natural logarithm. */
const METERING_BASE = Platform.OS === 'android' ? Math.E : 10;
/** iOS's port types, best first. */
const GOOD_INPUTS = ['USBAudio', 'LineIn', 'MicrophoneWired', 'MicrophoneBuiltIn'];

/** expo-av always allows Bluetooth on iOS, so a headset or a car nearby would record at telephone quality. */
async function avoidBluetooth(recording) {
  const inputs = await recording.getAvailableInputs();
  const [best] = GOOD_INPUTS.flatMap((type) => inputs.filter((input) => input.type === type));
  if (best) await recording.setInput(best.uid);
}

/**
 * Asks for the microphone. Resolves to `{ maxSec, start({ onProgress, onInterrupted }), finish() }`.
 * `finish` resolves to `{ uri, blob, durationSec }`, or to null if nothing was recorded.
 */
export async function createRecorder() {
  const { granted } = await Audio.requestPermissionsAsync();
  if (!granted) throw new Refusal('permission_denied');
  let recording, leaving;
  let elapsedSec = 0;

  async function start({ onProgress, onInterrupted }) {
    await Audio.setAudioModeAsync(RECORDING_MODE);
    recording = new Audio.Recording();
    await recording.prepareToRecordAsync(M4A);
    if (Platform.OS === 'ios') await avoidBluetooth(recording);
    await recording.startAsync();
    recording.setProgressUpdateInterval(STATUS_INTERVAL_MS);
    recording.setOnRecordingStatusUpdate(({ isRecording, durationMillis, metering = -160 }) => {
      // A call pauses the recorder on iOS.
      if (!isRecording) return onInterrupted();
      elapsedSec = durationMillis / 1000;
      return onProgress({ elapsedSec, peak: METERING_BASE ** (metering / 20) });
    });
    // Android gives an app in the background silence, without saying so.
    if (Platform.OS === 'android') {
      leaving = AppState.addEventListener('change', (state) => state === 'background' && onInterrupted());
    }
  }

  async function finish() {
    if (!recording) return null;
    leaving?.remove();
    recording.setOnRecordingStatusUpdate(null);
    // It rejects when there was no sound yet, or when the system has already closed the file.
    const status = await recording.stopAndUnloadAsync().catch(() => null);
    await Audio.setAudioModeAsync({ allowsRecordingIOS: false, staysActiveInBackground: false }).catch(
      () => {},
    );
    const durationSec = Math.round(Math.max(elapsedSec, (status?.durationMillis ?? 0) / 1000));
    return durationSec > 0 ? { uri: recording.getURI(), durationSec } : null;
  }

  return { maxSec: MAX_RECORDING_SEC - 60, start, finish };
}
