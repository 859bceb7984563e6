import { BYTES_PER_SAMPLE, wavHeader } from '../../../core/wavHeader.js';

const BLOCK_SAMPLES = 1 << 16;

/** Collects samples from -1 to 1 into the parts of a WAV file, keeping one in every `step`. */
export class WavTake {
  #blocks = [];
  #step;
  #heardCount = 0;
  #keptCount = 0;

  constructor(inputRate, step) {
    this.sampleRate = inputRate / step;
    this.#step = step;
  }

  get durationSec() {
    return this.#keptCount / this.sampleRate;
  }

  add(samples) {
    for (const sample of samples) {
      if (this.#heardCount++ % this.#step !== 0) continue;
      const place = this.#keptCount++ % BLOCK_SAMPLES;
      if (place === 0) this.#blocks.push(new Int16Array(BLOCK_SAMPLES));
      this.#blocks.at(-1)[place] = Math.round(Math.max(-1, Math.min(1, sample)) * 32767);
    }
  }

  toParts() {
    const filled = this.#blocks.map((block, index) =>
      block.subarray(0, this.#keptCount - index * BLOCK_SAMPLES),
    );
    return [wavHeader(this.#keptCount * BYTES_PER_SAMPLE, Math.round(this.sampleRate)), ...filled];
  }
}
