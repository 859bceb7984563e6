import { samplesIn } from '../../../core/audioFormat.js';
import { bestFit } from './correlation.js';

/** Periods from a child's high note (500 Hz) to a man's low one (67 Hz). */
export const SHORTEST_PERIOD = samplesIn(2);
export const LONGEST_PERIOD = samplesIn(15);
const COMPARED_SAMPLES = samplesIn(10);
const KEPT_SAMPLES = samplesIn(30);

/** The pitch is first sought in every eighth part of the sound, which is 64 times less work. */
const COARSE_STEP = 8;
const FINE_REACH = COARSE_STEP / 2 + 1;

function bestPeriod(samples, comparedLength, shortest, longest) {
  const start = samples.length - comparedLength;
  const { at, score } = bestFit(samples.subarray(start), samples, start - longest, start - shortest);
  return { period: start - at, clarity: score };
}

/** The last 30 ms of a stream, and its pitch. */
export class RecentSound {
  samples = new Float32Array(KEPT_SAMPLES);
  #coarse = new Float32Array(KEPT_SAMPLES / COARSE_STEP);

  append(block) {
    const fresh = block.subarray(Math.max(0, block.length - KEPT_SAMPLES));
    this.samples.copyWithin(0, fresh.length);
    this.samples.set(fresh, KEPT_SAMPLES - fresh.length);
  }

  /** The `period` in samples after which the sound best repeats, and how well it does: `clarity`, 0 to 1. */
  pitch() {
    const [coarse, samples] = [this.#coarse, this.samples];
    for (let part = 0; part < coarse.length; part++) {
      let sum = 0;
      for (let index = 0; index < COARSE_STEP; index++) sum += samples[part * COARSE_STEP + index];
      coarse[part] = sum;
    }
    const limits = [COMPARED_SAMPLES, SHORTEST_PERIOD, LONGEST_PERIOD].map((length) => length / COARSE_STEP);
    const rough = bestPeriod(coarse, ...limits);
    const centre = rough.period * COARSE_STEP;
    const { period } = bestPeriod(samples, COMPARED_SAMPLES, centre - FINE_REACH, centre + FINE_REACH);
    return { period, clarity: rough.clarity };
  }
}
