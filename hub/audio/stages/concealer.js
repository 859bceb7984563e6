import { peakOf, samplesIn } from '../../../core/audioFormat.js';
import { fadeOut } from './crossfade.js';
import { RecentSound } from './recentSound.js';

/** A repeated period passes for the voice this long; then it fades, before it turns into a buzz. */
const HOLD_SAMPLES = samplesIn(15);
const FADE_SAMPLES = samplesIn(30);

/** The step where one repeat meets the next is spread over this long, so that it does not click. */
const SEAM_SAMPLES = samplesIn(1.5);

/**
 * Makes up what follows a sound by repeating its last pitch period.
 * Opus's own concealment does not serve: it moves the decoder on, and our late frames are still to come.
 */
export class Concealer {
  #recent = new RecentSound();
  #period = 1;

  /** What to play after the last block if the next is late. It is rewritten in place by `follow`. */
  continuation = new Float32Array(HOLD_SAMPLES + FADE_SAMPLES);

  follow(block) {
    this.#recent.append(block);
    const { period } = this.#recent.pitch();
    const { samples } = this.#recent;
    const { continuation } = this;
    const cycle = samples.subarray(-period);
    const step = samples.at(-1) - samples.at(-1 - period);
    const limit = peakOf(samples);
    continuation.set(cycle);
    for (let index = 0; index < SEAM_SAMPLES; index++) {
      const sample = cycle[index] + step * (1 - index / SEAM_SAMPLES);
      continuation[index] = Math.max(-limit, Math.min(limit, sample));
    }
    for (let filled = period; filled < continuation.length; filled *= 2)
      continuation.copyWithin(filled, 0, filled);
    fadeOut(continuation.subarray(HOLD_SAMPLES), FADE_SAMPLES);
    this.#period = period;
  }

  /** Lengthens a short gap to whole periods, so that the real sound comes back in step with the made-up one. */
  gapInStep(gap) {
    return gap < this.continuation.length ? Math.ceil(gap / this.#period) * this.#period : gap;
  }

  /** Notes that this much of the continuation, and the silence after it, was played. */
  played(gap) {
    const heard = new Float32Array(Math.min(gap, 2 * this.continuation.length));
    heard.set(this.continuation.subarray(0, gap));
    this.#recent.append(heard);
  }
}
