import { samplesIn } from '../../../core/audioFormat.js';

/** Longer than a hung playout process is left alive, so a card never comes round to old sound. */
export const RING_SAMPLES = samplesIn(8000);

/**
 * A timeline of samples, kept in a ring, that a back end plays on its own clock.
 *
 * A back end supplies `position()`, the first sample that it has not taken yet, and may refine `drain()`,
 * `check()` and `close()`. It sets `failure` to an Error once it can no longer play.
 */
export class Output {
  #ring;
  #collected = 0;
  failure = null;

  constructor(ring = new Float32Array(RING_SAMPLES)) {
    this.#ring = ring;
  }

  write(at, samples) {
    const [first, second] = this.#span(at, samples.length);
    first.set(samples.subarray(0, first.length));
    second.set(samples.subarray(first.length));
  }

  read(at, count) {
    const samples = new Float32Array(count);
    const [first, second] = this.#span(at, count);
    samples.set(first);
    samples.set(second, first.length);
    return samples;
  }

  /** Returns what was played since the last call, and silences its place in the ring. */
  collect() {
    const position = this.position();
    const count = Math.min(position - this.#collected, this.#ring.length);
    const played = this.read(this.#collected, count);
    for (const part of this.#span(this.#collected, count)) part.fill(0);
    this.#collected = position;
    return played;
  }

  /** Resolves once all that was taken has left the device. */
  async drain() {}

  /** Resolves once the device has shown that it works, or `failure` is set. */
  async check() {}

  async close() {}

  #span(at, count) {
    const first = this.#ring.subarray(at % this.#ring.length, (at % this.#ring.length) + count);
    return [first, this.#ring.subarray(0, count - first.length)];
  }
}
