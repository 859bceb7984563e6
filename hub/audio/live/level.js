import { SAMPLE_RATE, samplesIn } from '../../../core/audioFormat.js';
import { dot } from '../stages/correlation.js';
import { powerOf } from '../stages/decibels.js';
import { descending, Extremes } from './extremes.js';

/** Long enough to hold a breath between the longest phrases of an adhan. */
const MEMORY_SECONDS = 30;

const SMOOTHING_SAMPLES = samplesIn(30);

/** A microphone that is muted, or not yet running, gives less than this. That says nothing about the room. */
const DIGITAL_SILENCE = powerOf(-100);
const WAKING_SAMPLES = samplesIn(80);

/** A first-order high-pass filter, which works in place. */
export class LowCut {
  #pole;
  #low = 0;

  constructor(hz) {
    this.#pole = Math.exp((-2 * Math.PI * hz) / SAMPLE_RATE);
  }

  apply(block) {
    const pole = this.#pole;
    let low = this.#low;
    for (let index = 0; index < block.length; index++) {
      low = pole * low + (1 - pole) * block[index];
      block[index] -= low;
    }
    this.#low = low;
    return block;
  }
}

/** Learns how loud the room and the voice are in a stream. All levels are powers. */
export class LevelMeter {
  #powers = new Extremes(MEMORY_SECONDS);
  #smoothPower = null;
  #heard = 0;
  #awakeFrom = 0;

  /** Takes in the next block, and returns its power. */
  measure(block) {
    const power = dot(block, block) / block.length;
    this.#smoothPower ??= power;
    this.#smoothPower += ((power - this.#smoothPower) * block.length) / SMOOTHING_SAMPLES;
    if (power < DIGITAL_SILENCE) this.#awakeFrom = this.#heard + WAKING_SAMPLES;
    if (this.#heard >= this.#awakeFrom) this.#powers.note(this.#heard, this.#smoothPower);
    this.#heard += block.length;
    return power;
  }

  get floor() {
    return Math.min(...this.#powers.lows);
  }

  /** The median of each second's peak, so that a knock on the microphone is not taken for the voice. */
  get voice() {
    const { highs } = this.#powers;
    return descending(highs)[highs.length >> 1] ?? 0;
  }
}
