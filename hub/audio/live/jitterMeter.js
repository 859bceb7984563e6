import { samplesIn } from '../../../core/audioFormat.js';
import { descending, Extremes } from './extremes.js';

/** Lateness in one or two seconds is chance, and is not worth delay. In this many, it is how the link is. */
const RECURRING_SECONDS = 3;

/** Long enough to see that in a stall that comes every 10 s. */
const MEMORY_SECONDS = 35;

/** Kept in hand beyond the lateness that was measured. */
const MARGIN_SAMPLES = samplesIn(5);

/** Lateness that keeps coming back is waited for up to this; a longer stall is better heard as a pause. */
const MOST_JITTER_SAMPLES = samplesIn(500);

const recurringOf = (readings) => descending(readings)[RECURRING_SECONDS - 1];

/**
 * Learns how late frames come. A frame's transit is the card's position when it arrives, less its own
 * position in the stream. Transits share an unknown constant, so only their differences mean anything.
 */
export class JitterMeter {
  #transits = new Extremes(MEMORY_SECONDS);

  note(position, transit) {
    this.#transits.note(position, transit);
  }

  /** The transit that playout should allow for: the worst of just now, or the worst that recurs. */
  get allowance() {
    const { highs, lows } = this.#transits;
    const justNow = Math.max(...highs.slice(-2));
    if (highs.length < RECURRING_SECONDS) return justNow + MARGIN_SAMPLES;
    const recurring = Math.min(
      recurringOf(highs),
      // After a card's underrun, or on a shorter route, every transit is lower, and only the old spreads still hold.
      Math.max(...lows.slice(-2)) + recurringOf(highs.map((high, second) => high - lows[second])),
      justNow + MOST_JITTER_SAMPLES,
    );
    return Math.max(justNow, recurring) + MARGIN_SAMPLES;
  }

  /** The spread of transits in the last few seconds, in samples. */
  get jitter() {
    const { highs, lows } = this.#transits;
    return highs.length === 0 ? 0 : Math.max(...highs.slice(-3)) - Math.min(...lows.slice(-3));
  }
}
