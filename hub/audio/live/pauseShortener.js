import { samplesIn } from '../../../core/audioFormat.js';
import { Crossfade, CROSSFADE_SAMPLES } from '../stages/crossfade.js';
import { PauseDetector } from './pauseDetector.js';

/** A silence this short may be inside a word: the closure of a t or a q. It is never touched. */
const KEPT_SAMPLES = samplesIn(80);

/** The share of the rest of a pause that may go. What stays keeps a long pause longer than a short one. */
const SHED_SHARE = 0.8;

/** Sheds delay by leaving out parts of pauses, and nothing else. */
export class PauseShortener {
  #detector = new PauseDetector();
  #crossfade = new Crossfade();
  #pauseSamples = 0;
  #shedSamples = 0;

  /** Returns the block (at most 10 ms long) with up to `excess` samples left out. */
  apply(block, excess) {
    if (this.#detector.isPause(block)) this.#pauseSamples += block.length;
    else this.#pauseSamples = this.#shedSamples = 0;
    const spare = (this.#pauseSamples - KEPT_SAMPLES) * SHED_SHARE - this.#shedSamples;
    const count = Math.floor(Math.min(excess, spare, block.length) / CROSSFADE_SAMPLES) * CROSSFADE_SAMPLES;
    if (count <= 0) return this.#crossfade.apply(block);
    this.#shedSamples += count;
    this.#crossfade.leave(block);
    return this.#crossfade.apply(block.subarray(count));
  }
}
