import { samplesIn } from '../../../core/audioFormat.js';
import { Crossfade } from '../stages/crossfade.js';
import { RecentSound } from '../stages/recentSound.js';

/** Leaving out one part in 26 makes the rest 4% faster. */
const DROPPED_SHARE = 1 / 26;

/** What is not dropped of one syllable may be taken from the next, up to one long period. */
const MOST_SAVED_SAMPLES = samplesIn(15);

/** Less delay than this is not worth touching a voice for. */
const LEAST_EXCESS_SAMPLES = samplesIn(50);

/** Pauses get this long to themselves. After that, periods help whenever the delay would not be gone in time. */
const PAUSES_FIRST_SAMPLES = samplesIn(5000);
const CATCH_UP_SAMPLES = samplesIn(25_000);

/** Below this, one period is too unlike the next for the join to go unheard. */
const LEAST_CLARITY = 0.75;

/** Sheds delay that pauses cannot, by leaving out whole pitch periods, which does not change the pitch. */
export class PeriodDropper {
  #recent = new RecentSound();
  #crossfade = new Crossfade();
  #behindForSamples = 0;
  #worstExcess = 0;
  #savedSamples = 0;
  #samplesToDrop = 0;

  /** Takes the next block and how many samples too many are buffered, and returns what to play. */
  apply(block, excess) {
    this.#recent.append(block);
    if (this.#isNeeded(block.length, excess)) this.#choosePeriod(block);
    const dropped = Math.min(this.#samplesToDrop, block.length);
    this.#samplesToDrop -= dropped;
    return this.#crossfade.apply(block.subarray(dropped));
  }

  #isNeeded(length, excess) {
    const isBehind = excess > LEAST_EXCESS_SAMPLES;
    this.#behindForSamples = isBehind ? this.#behindForSamples + length : 0;
    this.#worstExcess = isBehind ? Math.max(this.#worstExcess, excess) : 0;
    const dueShare = (this.#behindForSamples - PAUSES_FIRST_SAMPLES) / CATCH_UP_SAMPLES;
    return isBehind && length > 0 && excess > this.#worstExcess * (1 - dueShare);
  }

  #choosePeriod(block) {
    this.#savedSamples = Math.min(MOST_SAVED_SAMPLES, this.#savedSamples + block.length * DROPPED_SHARE);
    const { period, clarity } = this.#recent.pitch();
    if (period > this.#savedSamples || clarity < LEAST_CLARITY || this.#samplesToDrop > 0) return;
    this.#savedSamples -= period;
    this.#samplesToDrop = period;
    this.#crossfade.leave(block);
  }
}
