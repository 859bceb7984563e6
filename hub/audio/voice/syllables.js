import { framesIn } from '../../../core/audioFormat.js';
import { powerOf } from '../stages/decibels.js';

const SMOOTHING_FRAMES = framesIn(30);

/** A syllable begins where the sound rises this much, this quickly. */
const RISE = powerOf(8);
const RISE_FRAMES = framesIn(150);

/** So does a new note, which is further from the last than vibrato goes. */
const NEW_NOTE_SHARE = 0.08;
const NOTE_MEMORY_FRAMES = framesIn(300);

/** A note repeats after two or three periods as well as after one, and any of them may be taken for its period. */
const SAME_NOTE_RATIOS = [1, 3 / 2, 2, 3];

const START_FRAMES = framesIn(300);

/** This far under the syllable's peak there is only its echo. The peak sinks, slower than an echo in any hall. */
const FADED = powerOf(-15);
const SINKING = powerOf(-4 / framesIn(1000));

/** Follows a voice from syllable to syllable. */
export class Syllables {
  #powers = new Float64Array(RISE_FRAMES);
  #peak = 0;
  #wasRising = false;
  #notePeriod = 0;
  #ageFrames = Infinity;

  /** Over the last 30 ms. */
  power = 0;

  /** Takes a frame's power, and its pitch period or 0. */
  follow(power, period) {
    this.power += (power - this.power) / SMOOTHING_FRAMES;
    this.#powers.copyWithin(0, 1).fill(this.power, -1);
    const isRising = this.#powers.some((earlier) => this.power > earlier * RISE);
    this.#peak = isRising && !this.#wasRising ? this.power : Math.max(this.#peak * SINKING, this.power);
    this.#wasRising = isRising;

    const isNewNote = period > 0 && this.#followNote(period);
    this.#ageFrames = isRising || isNewNote ? 0 : this.#ageFrames + 1;
  }

  /** Returns whether the note is a new one. */
  #followNote(period) {
    const ratio = Math.max(period / this.#notePeriod, this.#notePeriod / period);
    const isNear = (same) => Math.abs(ratio / same - 1) < NEW_NOTE_SHARE;
    if (isNear(1)) this.#notePeriod += (period - this.#notePeriod) / NOTE_MEMORY_FRAMES;
    if (SAME_NOTE_RATIOS.some(isNear)) return false;
    this.#notePeriod = period;
    return true;
  }

  get isStarting() {
    return this.#ageFrames <= START_FRAMES;
  }

  get hasFaded() {
    return this.power < this.#peak * FADED;
  }
}
