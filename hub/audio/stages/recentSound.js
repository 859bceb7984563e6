import { samplesIn } from '../../../core/audioFormat.js';
import { bestFit } from './correlation.js';

/** Periods from a child's high note (500 Hz) to a man's low one (67 Hz). */
const SHORTEST_PERIOD = samplesIn(2);
const LONGEST_PERIOD = samplesIn(15);
const COMPARED_SAMPLES = samplesIn(10);
const KEPT_SAMPLES = samplesIn(30);

/** The pitch is first sought in every eighth part of the sound, which is 64 times less work. */
const COARSE_STEP = 8;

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
    const coarse = this.#coarse.fill(0);
    for (let index = 0; index < KEPT_SAMPLES; index++)
      coarse[(index / COARSE_STEP) | 0] += this.samples[index];
    const limits = [COMPARED_SAMPLES, SHORTEST_PERIOD, LONGEST_PERIOD].map((length) => length / COARSE_STEP);
    const rough = bestPeriod(coarse, ...limits);
    const centre = rough.period * COARSE_STEP;
    const { period } = bestPeriod(this.samples, COMPARED_SAMPLES, centre - COARSE_STEP, centre + COARSE_STEP);
    return { period, clarity: rough.clarity };
  }
}
