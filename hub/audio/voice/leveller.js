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
const MEMORY_FRAMES = framesIn(4000);

/** As in the standard, sound this far under the mean is left out of it. Here that is mostly a phrase's echo. */
const GATE = powerOf(-10);

/** The mean begins afresh once the starts of syllables have been this much louder or softer for three stretches. */
const LOUDER = powerOf(4);
const SOFTER = powerOf(-4);
const STRETCH_FRAMES = framesIn(400);

/** From the first stretch to the third, an echo that is dying away loses more than this. */
const DYING = powerOf(-2);

const GLIDE_DOWN_FRAMES = framesIn(50);
const GLIDE_UP_FRAMES = framesIn(100);

/** Until it has heard this much, the gain moves within syllables too. */
const SURE_FRAMES = framesIn(1000);

/** The most gain leaves this voice 4 LU short. A few soft syllables raise no warning, nor do a few loud ones end it. */
const TOO_QUIET_LUFS = TARGET_LUFS - MOST_GAIN_DB - 4;
const WARNING_FRAMES = framesIn(1000);

function meanOf(powers, start) {
  let sum = 0;
  for (let at = start; at < start + STRETCH_FRAMES; at++) sum += powers[at];
  return sum / STRETCH_FRAMES;
}

/**
 * Finds the gain that brings a live voice to the target loudness. Once it knows the voice, the gain moves only as a
 * syllable starts, where the change is not heard: never in a pause, an echo or a held note.
 */
export class Leveller {
  #weighting = new Filter(K_WEIGHTING);
  #syllables = new Syllables();
  #startingPowers = new Float64Array(3 * STRETCH_FRAMES).fill(NaN);
  #voiceFrames = 0;
  #meanFrames = 0;
  #meanPower = 0;
  #gainDb = 0;
  #disagreeingFrames = 0;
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
    const isCounted = this.#syllables.power > this.#meanPower * GATE;
    if (isCounted) {
      this.#meanFrames = Math.min(MEMORY_FRAMES, this.#meanFrames + 1);
      this.#meanPower += (power - this.#meanPower) / this.#meanFrames;
    }
    if (++this.#voiceFrames > SURE_FRAMES && !this.#syllables.isStarting) return;
    this.#noticeChange(power);
    if (!isCounted) return;

    const lufs = decibelsOf(this.#meanPower) + LUFS_OFFSET;
    const changeDb = gainDbFor(lufs) - this.#gainDb;
    this.#gainDb += changeDb / (changeDb < 0 ? GLIDE_DOWN_FRAMES : GLIDE_UP_FRAMES);
    const disagrees = this.isTooQuiet ? lufs > TOO_QUIET_LUFS : lufs < TOO_QUIET_LUFS;
    this.#disagreeingFrames = disagrees ? this.#disagreeingFrames + 1 : 0;
    if (this.#disagreeingFrames < WARNING_FRAMES) return;
    this.isTooQuiet = !this.isTooQuiet;
    this.#disagreeingFrames = 0;
  }

  #noticeChange(power) {
    const powers = this.#startingPowers.copyWithin(0, 1).fill(power, -1);
    const [first, second, third] = [0, 1, 2].map((stretch) => meanOf(powers, stretch * STRETCH_FRAMES));
    const recent = (first + second + third) / 3;
    const isSofter = Math.max(first, second, third) < this.#meanPower * SOFTER && third > first * DYING;
    if (!isSofter && !(recent > this.#meanPower * LOUDER)) return;
    this.#meanPower = isSofter ? recent : (second + third) / 2;
    this.#meanFrames = STRETCH_FRAMES;
  }
}
