import { CaptureError } from '../CaptureError.js';
import { BrowserEncoder, canEncodeOpus } from './BrowserEncoder.js';

function deferred() {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  promise.catch(() => {}); // It may fail before anyone waits for it.
  return { promise, ...settlers };
}

function monoOf(audioData) {
  const { numberOfChannels, numberOfFrames } = audioData;
  const mono = new Float32Array(numberOfFrames);
  const channel = new Float32Array(numberOfFrames);
  for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
    audioData.copyTo(channel, { planeIndex, format: 'f32-planar' });
    for (let index = 0; index < numberOfFrames; index++) mono[index] += channel[index] / numberOfChannels;
  }
  return mono;
}

/** The capture of Broadcast.js for browsers. It runs in the worker; microphone.js is its half on the page. */
export class BrowserCapture {
  #allowed = deferred();
  #opened = deferred();
  #onAsking;
  #handlers;
  #encoder;
  #stopped;

  /** Takes a message from microphone.js. */
  receive({ type, code, ...source }) {
    if (type === 'asking') this.#onAsking();
    if (type === 'allowed' || type === 'opened') this.#allowed.resolve();
    if (type === 'opened') this.#opened.resolve(source);
    if (type === 'failed') this.#fail(new CaptureError(code));
  }

  async permit(onAsking) {
    this.#onAsking = onAsking;
    if (!(await canEncodeOpus())) throw new CaptureError('unsupported_browser');
    await this.#allowed.promise;
  }

  async start(handlers) {
    this.#handlers = handlers;
    const { readable, port, sampleRate } = await this.#opened.promise;
    if (this.#stopped) return;
    this.#encoder = new BrowserEncoder(handlers.onPacket, (error) => this.#fail(error));
    if (readable) this.#readTrack(readable).catch((error) => this.#fail(error));
    else port.onmessage = ({ data }) => this.#take(data, sampleRate);
  }

  stop() {
    this.#stopped ??= this.#encoder?.finish() ?? Promise.resolve();
    return this.#stopped;
  }

  async #readTrack(readable) {
    const reader = readable.getReader();
    while (!this.#stopped) {
      const { value: audioData, done } = await reader.read();
      if (done) throw new CaptureError('microphone_lost');
      this.#take(monoOf(audioData), audioData.sampleRate);
      audioData.close();
    }
    await reader.cancel();
  }

  #take(samples, sampleRate) {
    if (this.#stopped) return;
    this.#encoder.encode(samples, sampleRate);
    this.#handlers.onSamples(samples, sampleRate);
  }

  #fail(error) {
    this.#allowed.reject(error);
    this.#opened.reject(error);
    this.#handlers?.onInterrupted(error);
  }
}
