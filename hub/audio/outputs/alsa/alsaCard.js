import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { msOf } from '../../../../core/audioFormat.js';
import { RING_SAMPLES } from '../output.js';
import { SoundCard } from '../soundCard.js';

const WRITER_THREAD = new URL('./writerThread.js', import.meta.url);

const shared = (ArrayType, length = 1) =>
  new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));

/** A card on Linux. It has a thread of its own, so that decoding and garbage collection cannot make it run dry. */
export class AlsaCard extends SoundCard {
  #taken = shared(BigInt64Array);
  #periodsPlayed = shared(Int32Array);
  #isClosing = shared(Int32Array);
  #thread;
  #ended;
  latencyMs = 0;

  static async list() {
    return (await import('./library.js')).listPlaybackDevices();
  }

  static async open(name, onResized) {
    const card = new AlsaCard(name, onResized);
    await once(card.#thread, 'message');
    return card;
  }

  constructor(name, onResized) {
    const ring = shared(Float32Array, RING_SAMPLES);
    super(ring);
    const cells = { taken: this.#taken, periodsPlayed: this.#periodsPlayed, isClosing: this.#isClosing };
    this.#thread = new Worker(WRITER_THREAD, { workerData: { name, ring, ...cells } });
    this.#thread.on('error', (error) => (this.failure ??= error));
    this.#thread.on('message', ({ bufferSamples }) => {
      const beforeMs = this.latencyMs;
      this.latencyMs = Math.round(msOf(bufferSamples));
      if (beforeMs > 0 && beforeMs !== this.latencyMs) onResized(this.latencyMs);
    });
    this.#ended = new Promise((resolve) => this.#thread.on('exit', resolve));
  }

  position() {
    return Number(Atomics.load(this.#taken, 0));
  }

  progress() {
    return Atomics.load(this.#periodsPlayed, 0);
  }

  async close() {
    Atomics.store(this.#isClosing, 0, 1);
    await this.#ended;
  }
}
