import { samplesIn } from '../../../core/audioFormat.js';
import { Crossfade, CROSSFADE_SAMPLES } from '../stages/crossfade.js';
import { SampleQueue } from '../stages/sampleQueue.js';
import { descending, Extremes } from './extremes.js';

/** A silence may be inside a word: the closure of a t or a q, which a shadda holds for about 200 ms. */
const LONGEST_CONSONANT_SAMPLES = samplesIn(250);

/**
 * So the start of every silence is kept, in proportion to the speaker's own pauses. A reciter takes long breaths,
 * and only those are shortened; a hurried speaker has only short pauses to give.
 */
const KEPT_SHARE_OF_LONG_PAUSE = 1 / 5;
const LEAST_KEPT_SAMPLES = samplesIn(45);

/** Holds two breaths of the slowest adhan. */
const MEMORY_SECONDS = 60;

/** Part of the rest of a long pause stays too, so that verses do not run together: the end of each stretch. */
const STRETCH_SAMPLES = samplesIn(160);
const KEPT_OF_STRETCH_SAMPLES = samplesIn(40);

/** The h of "hayya" sounds like the breath before it, so this much of a breath waits to hear what follows. */
const ONSET_SAMPLES = samplesIn(150);

/** Sheds delay by leaving out parts of pauses, and nothing else. */
export class PauseShortener {
  #crossfade = new Crossfade();
  #waiting = new SampleQueue();
  #pastPauses = new Extremes(MEMORY_SECONDS);
  #heardSamples = 0;
  #pauseSamples = 0;
  #silentSamples = 0;
  #shedSamples = 0;

  /** Takes a block and its kind (see PauseDetector), and returns what to play next, so that up to `excess` samples are won. */
  apply(block, kind, excess) {
    this.#count(kind, block.length);
    const onset = kind === 'faint' ? ONSET_SAMPLES : 0;
    const spare = Math.min(excess + this.#waiting.length - onset, this.#spareSamples());
    this.#waiting.push(block);
    if (spare < CROSSFADE_SAMPLES) return this.#crossfade.apply(this.#waiting.take(Infinity));

    const next = this.#waiting.take(Math.max(0, this.#waiting.length - onset));
    const count = Math.floor(Math.min(spare, next.length) / CROSSFADE_SAMPLES) * CROSSFADE_SAMPLES;
    this.#shedSamples += count;
    if (count > 0) this.#crossfade.leave(next);
    return this.#crossfade.apply(next.subarray(count));
  }

  #count(kind, length) {
    this.#heardSamples += length;
    this.#silentSamples = kind === 'silence' ? this.#silentSamples + length : 0;
    if (kind !== 'voice') return void (this.#pauseSamples += length);
    this.#pastPauses.note(this.#heardSamples, this.#pauseSamples);
    this.#pauseSamples = this.#shedSamples = 0;
  }

  /** How much more of the pause so far can be left out. */
  #spareSamples() {
    if (this.#pauseSamples === 0) return 0;
    // The second longest, because the longest may be the wait before the first word.
    const longPause = descending(this.#pastPauses.highs)[1] ?? 0;
    const start = Math.max(
      LEAST_KEPT_SAMPLES,
      Math.min(LONGEST_CONSONANT_SAMPLES, longPause * KEPT_SHARE_OF_LONG_PAUSE),
    );
    const rest = this.#pauseSamples - LONGEST_CONSONANT_SAMPLES;
    if (rest <= 0) return Math.min(this.#silentSamples, this.#pauseSamples - this.#shedSamples) - start;
    const keptOfRest =
      Math.floor(rest / STRETCH_SAMPLES) * KEPT_OF_STRETCH_SAMPLES +
      Math.max(0, (rest % STRETCH_SAMPLES) - STRETCH_SAMPLES + KEPT_OF_STRETCH_SAMPLES);
    return this.#pauseSamples - this.#shedSamples - start - keptOfRest;
  }
}
