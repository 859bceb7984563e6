import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Application, createEncoder } from 'libopus-wasm';
import { BITRATE, FRAME_MS, FRAME_SAMPLES, FrameCutter, SAMPLE_RATE } from '../../core/audioFormat.js';
import { decodingArguments } from '../../core/recordingSound.js';
import { Refusal } from '../../core/refusal.js';

/** Nobody is waiting to hear their own voice, so frames go several at a time. */
const FRAMES_PER_PUSH = 5;

/** The frames of a recording, as ffmpeg decodes them. */
async function* decode(recording) {
  const ffmpeg = spawn('ffmpeg', decodingArguments(recording), { stdio: ['ignore', 'pipe', 'ignore'] });
  const exited = once(ffmpeg, 'close').catch(() => []);
  const cutter = new FrameCutter(Uint8Array, FRAME_SAMPLES * Float32Array.BYTES_PER_ELEMENT);
  try {
    for await (const bytes of ffmpeg.stdout) yield* cutter.push(bytes);
    yield* cutter.flush();
    if ((await exited)[0] !== 0) throw new Refusal('file_not_audio');
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}

/** Sends a recording to a relay in real time, as a phone sends a voice. So followers need no copy of it. */
export class RecordingSender {
  #relay;
  #recording;
  #logger;
  #isSending = false;
  #isOver = false;
  #settle;

  /** Resolves once it is on air, or to the error that ended it first. */
  started = new Promise((resolve) => (this.#settle = resolve));

  /** `recording` is what core/recordingSound.js takes. */
  constructor(relay, recording, logger) {
    this.#relay = relay;
    this.#recording = recording;
    this.#logger = logger;
    relay.attach(this);
  }

  hear({ type, error = null }) {
    if (type === 'ended') this.#isOver = true;
    if (type === 'onAir' && !this.#isSending) this.#send();
    if (type === 'onAir' || type === 'ended') this.#settle(error);
  }

  dismiss() {
    this.hear({ type: 'ended', error: new Refusal('server_lost').toJSON() });
  }

  async #send() {
    this.#isSending = true;
    let encoder;
    try {
      encoder = await createEncoder({
        application: Application.RestrictedLowDelay,
        sampleRate: SAMPLE_RATE,
        channels: 1,
        frameSize: FRAME_SAMPLES,
        bitrate: BITRATE,
        vbr: false,
      });
      await this.#pushFrames(encoder);
      this.#relay.obey({ type: 'stop', skipAdhan: false });
    } catch (error) {
      this.#logger.error({ err: error }, 'A recording could not be played to followers');
      this.#relay.fail(Refusal.from(error).code);
    } finally {
      encoder?.free();
    }
  }

  async #pushFrames(encoder) {
    let [sequence, packets, startMs] = [0, [], null];
    for await (const frame of decode(this.#recording)) {
      if (this.#isOver) return;
      if (packets.push(encoder.encodeFloat(new Float32Array(frame.buffer))) < FRAMES_PER_PUSH) continue;
      startMs ??= performance.now();
      await sleep(Math.max(0, startMs + sequence * FRAME_MS - performance.now()));
      this.#relay.push({ sequence, packets });
      [sequence, packets] = [sequence + packets.length, []];
    }
    this.#relay.push({ sequence, packets });
  }
}
