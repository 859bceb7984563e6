import { samplesIn } from '../../../core/audioFormat.js';

export const CROSSFADE_SAMPLES = samplesIn(2.5);

/** Joins two stretches of sound that did not follow each other, without a click. */
export class Crossfade {
  #outgoing = new Float32Array(CROSSFADE_SAMPLES);
  #done = CROSSFADE_SAMPLES;

  /** `outgoing` is what would have been heard next. Of several cuts in a row, the first one counts. */
  leave(outgoing) {
    if (this.#done === 0) return;
    const heardNext = this.apply(outgoing.slice(0, CROSSFADE_SAMPLES));
    this.#outgoing.fill(0).set(heardNext);
    this.#done = 0;
  }

  /** Blends, in place, the start of what is heard instead. */
  apply(block) {
    for (let index = 0; index < block.length && this.#done < CROSSFADE_SAMPLES; index++, this.#done++) {
      const share = this.#done / CROSSFADE_SAMPLES;
      block[index] = share * block[index] + (1 - share) * this.#outgoing[this.#done];
    }
    return block;
  }
}

/** Fades to silence over `length` samples, in place, and silences the rest. */
export function fadeOut(block, length) {
  const [fading, step] = [Math.min(length, block.length), 1 / length];
  for (let index = 0; index < fading; index++) block[index] *= 1 - index * step;
  return block.fill(0, length);
}
