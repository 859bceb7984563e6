import { Refusal } from '../../../../core/refusal.js';
import { canEncodeOpus } from './BrowserEncoder.js';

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

/** The microphone of client/live/voice.js, for browsers. It reads what openMicrophone.js hands over from the page. */
export class WorkerMicrophone {
  #listener;
  #onOpened;
  #isClosed = false;

  /** Takes a message from openMicrophone.js. */
  receive({ type, code, ...source }) {
    if (type === 'asking') this.#listener.onAsking();
    if (type === 'opened') this.#onOpened(source);
    if (type === 'failed') this.#listener.onFailure(new Refusal(code));
  }

  async open(listener) {
    this.#listener = listener;
    const opened = new Promise((resolve) => (this.#onOpened = resolve));
    if (!(await canEncodeOpus())) throw new Refusal('unsupported_browser');
    const { readable, port, sampleRate } = await opened;
    if (readable) this.#readTrack(readable).catch(listener.onFailure);
    else port.onmessage = ({ data }) => this.#isClosed || listener.onSamples(data, sampleRate);
  }

  close() {
    this.#isClosed = true;
  }

  async #readTrack(readable) {
    const reader = readable.getReader();
    for (;;) {
      const { value: audioData, done } = await reader.read();
      if (this.#isClosed) return reader.cancel();
      if (done) throw new Refusal('microphone_lost');
      this.#listener.onSamples(monoOf(audioData), audioData.sampleRate);
      audioData.close();
    }
  }
}
