import opus from 'mosque-opus';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { FRAME_SAMPLES, SAMPLE_RATE } from '../../../../core/audioFormat.js';
import { Refusal } from '../../../../core/refusal.js';
import { releaseAudio } from '../../recordings/releaseAudio';
import { permitAlerts } from '../deviceAlert';
import { createAndroidHost } from './android.js';
import { createIosHost } from './ios.js';

const BUFFER_FORMAT = { sampleRate: SAMPLE_RATE, bufferLength: FRAME_SAMPLES, channelCount: 1 };

// The recorder and the audio session exist once on a phone. Every change to them takes its turn here, so that going
// live again cannot overtake the clean-up of the broadcast before.
const inTurn = pLimit(1);

/** The microphone of client/live/voice.js, for Android and iOS. */
export class PhoneMicrophone {
  #notification;
  #library;
  #host;
  #listener;
  #recorder;
  #isHostOpen = false;
  #closed;

  /** `notification` has the words and the button of the phone's own: `{ title, text, alertNames, stop, onStop }`. */
  constructor(notification) {
    this.#notification = notification;
  }

  async open(listener) {
    if (!opus) throw new Refusal('needs_development_build');
    this.#listener = listener;
    // Loaded only now, because it throws on import in a build without it, where the rest of the app must work.
    this.#library = require('react-native-audio-api');
    const createHost = Platform.OS === 'android' ? createAndroidHost : createIosHost;
    this.#host = createHost(this.#library, this.#notification);

    await this.#permit(listener.onAsking);
    await inTurn(async () => {
      if (this.#closed) return;
      // A loaded expo-av sound would deactivate the iOS audio session when the phone is locked.
      await releaseAudio();
      this.#isHostOpen = true;
      await this.#host.open({ onFailure: listener.onFailure, onNewInput: () => this.revive() });
      await this.#startRecorder();
    });
  }

  /** A locked iPhone may refuse. The sender then tries again, warns the speaker, and in the end gives up. */
  revive() {
    inTurn(async () => {
      if (this.#closed) return;
      await this.#stopRecorder();
      await this.#startRecorder();
    }).catch(() => {});
  }

  close() {
    this.#closed ??= inTurn(async () => {
      if (this.#isHostOpen) await this.#stopRecorder().finally(() => this.#host.close());
      // The broadcast is over either way, and iOS refuses to close a session that a call has already taken.
    }).catch(() => {});
    return this.#closed;
  }

  async #permit(onAsking) {
    const { AudioManager } = this.#library;
    if ((await AudioManager.checkRecordingPermissions()) !== 'Granted') {
      onAsking();
      const answer = await AudioManager.requestRecordingPermissions();
      if (answer !== 'Granted') throw new Refusal('permission_denied');
    }
    // Live must work without its notifications.
    await permitAlerts(this.#notification.alertNames, onAsking).catch(() => {});
    await this.#host.untilInFront();
  }

  async #startRecorder() {
    const recorder = (this.#recorder = new this.#library.AudioRecorder());
    recorder.onError(() => this.#listener.onFailure(new Refusal('microphone_lost')));
    ensureSuccess(recorder.onAudioReady(BUFFER_FORMAT, (event) => this.#take(event)));
    ensureSuccess(await recorder.start());
  }

  /** The callback stays until the recorder has stopped, because stopping delivers one last, short buffer. */
  async #stopRecorder() {
    const recorder = this.#recorder;
    if (!recorder) return;
    this.#recorder = null;
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  #take({ buffer, numFrames }) {
    try {
      const samples = buffer.getChannelData(0).subarray(0, numFrames);
      this.#listener.onSamples(samples);
      this.#host.hear(samples);
    } catch (error) {
      // The library swallows what its callback throws, which would leave "On air" over silence.
      this.#listener.onFailure(error);
    }
  }
}

function ensureSuccess({ status }) {
  if (status !== 'success') throw new Refusal('microphone_busy');
}
