import { SAMPLE_RATE } from '../../../core/audioFormat.js';

/** The lowest and highest of some reading in each of the last few seconds, oldest first. */
export class Extremes {
  #seconds;
  #currentSecond = null;
  lows = [];
  highs = [];

  constructor(seconds) {
    this.#seconds = seconds;
  }

  /** `at` is a time in samples. A second without a reading takes no place. */
  note(at, value) {
    const second = Math.floor(at / SAMPLE_RATE);
    if (second !== this.#currentSecond) {
      this.#currentSecond = second;
      // In place: an array that lasts a second outlives the quick collections, and piles up.
      for (const readings of [this.lows, this.highs]) {
        if (readings.length < this.#seconds) readings.push(value);
        else readings.copyWithin(0, 1).fill(value, -1);
      }
    }
    const last = this.lows.length - 1;
    this.lows[last] = Math.min(this.lows[last], value);
    this.highs[last] = Math.max(this.highs[last], value);
  }
}

export const descending = (values) => values.toSorted((a, b) => b - a);
