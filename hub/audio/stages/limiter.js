import { peakOf, samplesIn } from '../../../core/audioFormat.js';

/** -1.5 dBFS, so that peaks that fall between samples stay under -1 dBFS too. */
export const CEILING = 0.84;

/** The gain comes down over this long ahead of a peak. */
const ATTACK_STEP = 1 / samplesIn(2);

/** Slow enough not to follow the waveform of a low voice, which would distort it. */
const RELEASE_SHARE = 1 / samplesIn(150);

/**
 * Keeps every sample under the ceiling and leaves quieter sound untouched. It adds no delay:
 * sound arrives in blocks, so it looks ahead within the block that it already has.
 */
export class Limiter {
  #gain = 1;

  /** The block itself is left as it is, since outputs share it. */
  apply(block) {
    if (this.#gain > 0.9999 && peakOf(block) <= CEILING) return block;
    const allowed = new Float32Array(block.length);
    for (let index = block.length - 1, next = 1; index >= 0; index--) {
      next = allowed[index] = Math.min(1, next + ATTACK_STEP, CEILING / Math.abs(block[index]));
    }
    const limited = new Float32Array(block.length);
    for (let index = 0; index < block.length; index++) {
      this.#gain = Math.min(allowed[index], this.#gain + (1 - this.#gain) * RELEASE_SHARE);
      limited[index] = block[index] * this.#gain;
    }
    return limited;
  }
}
