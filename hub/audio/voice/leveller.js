import { framesIn } from '../../../core/audioFormat.js';
import { gainDbFor, MOST_GAIN_DB, TARGET_LUFS } from '../../../core/loudness.js';
import { dot } from '../stages/correlation.js';
import { amplitudeOf, decibelsOf, powerOf } from '../stages/decibels.js';
import { Filter } from '../stages/filter.js';
import { Syllables } from './syllables.js';

/** How ITU-R BS.1770 weighs sound at 48 kHz for its loudness. */
const K_WEIGHTING = [
  { b0: 1.53512486, b1: -2.69169619, b2: 1.19839281, a1: -1.69065929, a2: 0.73248077 },
  { b0: 1, b1: -2, b2: 1, a1: -1.99004745, a2: 0.99007225 },
];

/** The standard's -0.7, and a little for the gaps between words, which a meter counts and this does not. */
const LUFS_OFFSET = -1;

/** All lengths here are of voice, without its pauses. */
const MEMORY_FRAMES = framesIn(2000);

/** A mean of powers is quick to rise and slow to fall, so it begins afresh once the voice has stayed this much softer. */
const SOFTER = powerOf(-5);
const SOFTER_FRAMES = framesIn(1500);
const AFRESH_FRAMES = framesIn(300);

const GLIDE_DOWN_FRAMES = framesIn(50);
const GLIDE_UP_FRAMES = framesIn(100);

/** The most gain leaves this voice 3 LU short. The warning ends 2 LU higher, so that it does not flicker. */
const TOO_QUIET_LUFS = TARGET_LUFS - MOST_GAIN_DB - 4;
const LOUD_ENOUGH_LUFS = TOO_QUIET_LUFS + 2;
const SURE_FRAMES = framesIn(1000);

/**
 * Finds the gain that brings a live voice to the target loudness. Once it knows the voice, the gain moves only as a
 * syllable starts, where the change is not heard: never in a pause, an echo or a held note.
 */
export class Leveller {
  #weighting = new Filter(K_WEIGHTING);
  #syllables = new Syllables();
  #startingPowers = new Float64Array(SOFTER_FRAMES).fill(Infinity);
  #voiceFrames = 0;
  #meanFrames = 0;
  #meanPower = 0;
  #gainDb = 0;
  isTooQuiet = false;

  get gain() {
    return amplitudeOf(this.#gainDb);
  }

  /** Takes the next frame, and what the PauseDetector made of it. */
  measure(frame, { isSpeaking, period }) {
    const weighted = this.#weighting.apply(frame.slice());
    const power = dot(weighted, weighted) / frame.length;
    this.#syllables.follow(power, period);
    if (!isSpeaking || this.#syllables.hasFaded) return;
    this.#meanFrames = Math.min(MEMORY_FRAMES, this.#meanFrames + 1);
    this.#meanPower += (power - this.#meanPower) / this.#meanFrames;
    if (++this.#voiceFrames > SURE_FRAMES && !this.#syllables.isStarting) return;

    this.#noticeSofterVoice(power);
    const lufs = decibelsOf(this.#meanPower) + LUFS_OFFSET;
    const changeDb = gainDbFor(lufs) - this.#gainDb;
    this.#gainDb += changeDb / (changeDb < 0 ? GLIDE_DOWN_FRAMES : GLIDE_UP_FRAMES);
    this.isTooQuiet =
      this.#voiceFrames > SURE_FRAMES && lufs < (this.isTooQuiet ? LOUD_ENOUGH_LUFS : TOO_QUIET_LUFS);
  }

  #noticeSofterVoice(power) {
    const powers = this.#startingPowers.copyWithin(0, 1).fill(power, -1);
    const recentPower = powers.reduce((sum, each) => sum + each) / SOFTER_FRAMES;
    if (recentPower >= this.#meanPower * SOFTER) return;
    this.#meanPower = recentPower;
    this.#meanFrames = AFRESH_FRAMES;
  }
}
