import opus from 'mosque-opus';
import { Platform } from 'react-native';

import { FRAME_SAMPLES, SAMPLE_RATE } from '../../../../core/audioFormat.js';
import { releaseAudio } from '../../recordings/releaseAudio';
import { createTurns } from '../../turns';
import { CaptureError } from '../CaptureError.js';
import { createAndroidHost } from './android.js';
import { createIosHost } from './ios.js';
import { PhoneEncoder } from './PhoneEncoder.js';

const BUFFER_FORMAT = { sampleRate: SAMPLE_RATE, bufferLength: FRAME_SAMPLES, channelCount: 1 };

// The recorder, the audio session and the encoder exist once on a phone. Every change to them takes its turn here,
// so that going live again cannot overtake the clean-up of the broadcast before.
const inTurn = createTurns();

/** The capture of Broadcast.js for Android and iOS. */
export class PhoneCapture {
  #notificationTexts;
  #library;
  #host;
  #handlers;
  #recorder;
  #encoder;
  #stopped;

  constructor(notificationTexts) {
    this.#notificationTexts = notificationTexts;
  }

  async permit(onAsking) {
    if (!opus) throw new CaptureError('needs_development_build');
    // Loaded only now, because it throws on import in a build without it, where the rest of the app must work.
    this.#library = require('react-native-audio-api');
    const createHost = Platform.OS === 'android' ? createAndroidHost : createIosHost;
    this.#host = createHost(this.#library, this.#notificationTexts);

    const { AudioManager } = this.#library;
    if ((await AudioManager.checkRecordingPermissions()) !== 'Granted') {
      onAsking();
      const answer = await AudioManager.requestRecordingPermissions();
      if (answer !== 'Granted') throw new CaptureError('permission_denied');
    }
    await this.#host.permit(onAsking);
  }

  start(handlers) {
    this.#handlers = handlers;
    return inTurn(async () => {
      // A loaded expo-av sound would deactivate the iOS audio session when the phone is locked.
      await releaseAudio();
      await this.#host.open({ ...handlers, onRouteChange: () => this.#restart() });
      this.#encoder = new PhoneEncoder(opus, handlers.onPacket);
      await this.#startRecorder();
    });
  }

  stop() {
    if (!this.#handlers) return Promise.resolve();
    this.#stopped ??= inTurn(async () => {
      try {
        await this.#stopRecorder();
        this.#encoder?.finish();
      } finally {
        this.#encoder?.close();
        await this.#host.close();
      }
      // The broadcast is over either way, and iOS refuses to close a session that a call has already taken.
    }).catch(() => {});
    return this.#stopped;
  }

  async #startRecorder() {
    const recorder = (this.#recorder = new this.#library.AudioRecorder());
    recorder.onError(({ message }) =>
      this.#handlers.onInterrupted(new CaptureError('microphone_lost', message)),
    );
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

  #restart() {
    inTurn(async () => {
      if (this.#stopped) return;
      await this.#stopRecorder();
      await this.#startRecorder();
    }).catch((cause) => this.#handlers.onInterrupted(new CaptureError('microphone_lost', cause)));
  }

  #take({ buffer, numFrames }) {
    try {
      const samples = buffer.getChannelData(0).subarray(0, numFrames);
      this.#encoder.encode(samples);
      this.#handlers.onSamples(samples);
      this.#host.hear(samples);
    } catch (error) {
      // The library swallows what its callback throws, which would leave "On air" over silence.
      this.#handlers.onInterrupted(error);
    }
  }
}

function ensureSuccess({ status, message }) {
  if (status !== 'success') throw new CaptureError('microphone_busy', message);
}
