import { samplesIn } from '../../../core/audioFormat.js';
import { Crossfade, CROSSFADE_SAMPLES } from '../stages/crossfade.js';
import { descending, Extremes } from './extremes.js';
import { PauseDetector } from './pauseDetector.js';

/**
 * A silence may be inside a word: the closure of a t or a q, which a shadda holds for about 200 ms. So the
 * start of every silence is kept, in proportion to the speaker's own pauses. A reciter takes long breaths, and
 * only those are shortened; a hurried speaker has only short pauses to give.
 */
const KEPT_SHARE_OF_LONG_PAUSE = 1 / 5;
const LEAST_KEPT_SAMPLES = samplesIn(45);
const MOST_KEPT_SAMPLES = samplesIn(250);

/** Holds two breaths of the slowest adhan. */
const MEMORY_SECONDS = 60;

/** This much of the rest of a long pause stays too, so that verses do not run together. */
const KEPT_SHARE_OF_REST = 1 / 3;

/** Sheds delay by leaving out parts of pauses, and nothing else. */
export class PauseShortener {
  #detector = new PauseDetector();
  #crossfade = new Crossfade();
  #pastPauses = new Extremes(MEMORY_SECONDS);
  #heardSamples = 0;
  #pauseSamples = 0;
  #shedSamples = 0;

  /** Returns the block (at most 10 ms long) with up to `excess` samples left out. */
  apply(block, excess) {
    this.#heardSamples += block.length;
    if (!this.#detector.isPause(block)) {
      this.#pastPauses.note(this.#heardSamples, this.#pauseSamples);
      this.#pauseSamples = this.#shedSamples = 0;
      return this.#crossfade.apply(block);
    }
    this.#pauseSamples += block.length;
    const spare = Math.min(
      excess,
      block.length,
      this.#pauseSamples - this.#keptSamples() - this.#shedSamples,
    );
    const count = Math.floor(spare / CROSSFADE_SAMPLES) * CROSSFADE_SAMPLES;
    if (count <= 0) return this.#crossfade.apply(block);
    this.#shedSamples += count;
    this.#crossfade.leave(block);
    return this.#crossfade.apply(block.subarray(count));
  }

  #keptSamples() {
    // The second longest, because the longest may be the wait before the first word.
    const longPause = descending(this.#pastPauses.highs)[1] ?? 0;
    const start = Math.max(
      LEAST_KEPT_SAMPLES,
      Math.min(MOST_KEPT_SAMPLES, longPause * KEPT_SHARE_OF_LONG_PAUSE),
    );
    return start + Math.max(0, this.#pauseSamples - MOST_KEPT_SAMPLES) * KEPT_SHARE_OF_REST;
  }
}
