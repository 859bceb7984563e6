import { msOf, samplesIn } from '../../../core/audioFormat.js';
import { DriftCorrector } from './drift.js';
import { JitterMeter } from './jitterMeter.js';
import { PauseShortener } from './pauseShortener.js';
import { PeriodDropper } from './periodDropper.js';

/** As long as the longest stall that is ridden out. Past it the oldest sound is dropped. */
const MOST_DELAY_MS = 10_000;

/**
 * Keeps a live stream's delay as short as its link allows. A late frame makes a gap, which lengthens the
 * delay by just what was missing; delay that is no longer needed is shed in pauses, then in pitch periods.
 * It has no clock but the output's position, so it runs as well on a simulated one.
 */
export class PlayoutBuffer {
  #feeder;
  #meter = new JitterMeter();
  #shortener = new PauseShortener();
  #dropper = new PeriodDropper();
  #drift = new DriftCorrector();
  #receivedSamples = 0;
  #countsByDelayMs = new Uint32Array(MOST_DELAY_MS + 1);

  constructor(feeder) {
    this.#feeder = feeder;
  }

  /** Takes the next block, of at most 10 ms, its kind (see PauseDetector), and a share by which to `hurry` it. */
  push(block, kind, hurry) {
    const feeder = this.#feeder;
    const position = feeder.output.position();
    const transit = position - this.#receivedSamples;
    this.#meter.note(position, transit);
    this.#receivedSamples += block.length;

    const excess = feeder.startsAt === null ? 0 : transit + feeder.lead - this.#meter.allowance;
    const shortened = this.#dropper.apply(this.#shortener.apply(block, kind, excess), excess);
    feeder.add(this.#drift.apply(shortened, excess, hurry));
    const overflow = feeder.lead - samplesIn(MOST_DELAY_MS);
    if (overflow > 0) feeder.skip(overflow);
    this.#countsByDelayMs[Math.min(MOST_DELAY_MS, this.#bufferMs())] += 1;
  }

  #bufferMs() {
    return Math.round(msOf(Math.max(0, this.#feeder.lead)));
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
