import { framesIn } from '../../../core/audioFormat.js';
import { powerOf } from '../stages/decibels.js';

const SMOOTHING_FRAMES = framesIn(30);

/** A syllable begins where the sound rises this much, this quickly. */
const RISE = powerOf(8);
const RISE_FRAMES = framesIn(150);

/** So does a new note, which is further from the last than vibrato goes. */
const NEW_NOTE_SHARE = 0.08;
const NOTE_MEMORY_FRAMES = framesIn(300);

const START_FRAMES = framesIn(300);

/** This far under the syllable's peak there is only its echo. The peak sinks, slower than an echo in any hall. */
const FADED = powerOf(-15);
const SINKING = powerOf(-4 / framesIn(1000));

/** Follows a voice from syllable to syllable. */
export class Syllables {
  #powers = new Float64Array(RISE_FRAMES);
  #power = 0;
  #peak = 0;
  #wasRising = false;
  #notePeriod = 0;
  #ageFrames = Infinity;

  /** Takes a frame's power, and its pitch period or 0. */
  follow(power, period) {
    this.#power += (power - this.#power) / SMOOTHING_FRAMES;
    this.#powers.copyWithin(0, 1).fill(this.#power, -1);
    const isRising = this.#powers.some((earlier) => this.#power > earlier * RISE);
    this.#peak = isRising && !this.#wasRising ? this.#power : Math.max(this.#peak * SINKING, this.#power);
    this.#wasRising = isRising;

    const isNewNote = period > 0 && Math.abs(period - this.#notePeriod) > this.#notePeriod * NEW_NOTE_SHARE;
    if (period > 0) this.#notePeriod += (period - this.#notePeriod) / (isNewNote ? 1 : NOTE_MEMORY_FRAMES);
    this.#ageFrames = isRising || isNewNote ? 0 : this.#ageFrames + 1;
  }

  get isStarting() {
    return this.#ageFrames <= START_FRAMES;
  }

  get hasFaded() {
    return this.#power < this.#peak * FADED;
  }
}
