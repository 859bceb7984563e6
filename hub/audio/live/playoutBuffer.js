import { FRAME_SAMPLES, msOf, samplesIn } from '../../../core/audioFormat.js';
import { DriftCorrector } from './drift.js';
import { JitterMeter } from './jitterMeter.js';
import { PauseShortener } from './pauseShortener.js';

/** As long as the longest stall that is ridden out. Past it the oldest sound is dropped. */
export const MOST_DELAY_MS = 10_000;

/**
 * Keeps a live stream's delay as short as its link allows. A late frame makes a gap, which lengthens the
 * delay by just what was missing; delay that is no longer needed is shed in pauses.
 * It has no clock but the output's position, so it runs as well on a simulated one.
 */
export class PlayoutBuffer {
  #output;
  #feeder;
  #meter = new JitterMeter();
  #shortener = new PauseShortener();
  #drift = new DriftCorrector();
  #receivedSamples = 0;
  #droppedSamples = 0;
  #countsByDelayMs = new Uint32Array(MOST_DELAY_MS + 1);

  constructor(output, feeder) {
    this.#output = output;
    this.#feeder = feeder;
  }

  push(samples) {
    const position = this.#output.position();
    this.#meter.note(position, position - this.#receivedSamples);
    for (let at = 0; at < samples.length; at += FRAME_SAMPLES) {
      this.#pushBlock(samples.subarray(at, at + FRAME_SAMPLES), position);
    }
    const overflow = this.#feeder.lead - samplesIn(MOST_DELAY_MS);
    if (overflow > 0) this.#droppedSamples += this.#feeder.skip(overflow);
    this.#countsByDelayMs[Math.min(MOST_DELAY_MS, this.#bufferMs())] += 1;
  }

  #pushBlock(block, position) {
    const transitAllowed = position + this.#feeder.lead - this.#receivedSamples;
    const excess = this.#feeder.startsAt === null ? 0 : transitAllowed - this.#meter.allowance;
    this.#receivedSamples += block.length;
    this.#feeder.add(this.#drift.apply(this.#shortener.apply(block, excess), excess));
  }

  #bufferMs() {
    return Math.round(msOf(Math.max(0, this.#feeder.lead)));
  }

  get droppedMs() {
    return Math.round(msOf(this.#droppedSamples));
  }

  get state() {
    return { bufferMs: this.#bufferMs(), jitterMs: Math.round(msOf(this.#meter.jitter)) };
  }

  /** The median of the buffer just after each frame came. */
  get medianDelayMs() {
    let remaining = this.#countsByDelayMs.reduce((sum, count) => sum + count) / 2;
    return this.#countsByDelayMs.findIndex((count) => (remaining -= count) <= 0);
  }
}
