import { samplesIn } from '../../../core/audioFormat.js';
import { dot } from '../stages/correlation.js';
import { amplitudeOf, powerOf } from '../stages/decibels.js';
import { CEILING } from '../stages/limiter.js';
import { EchoFinder, LOOK_SAMPLES } from './echoFinder.js';
import { EchoPath } from './echoPath.js';

const looksIn = (samples) => Math.ceil(samples / LOOK_SAMPLES);

/** An echo is put to the test once the gain is this far above what is safe for it. */
const UNSAFE = amplitudeOf(4);

/** For the test the voice is played this much earlier, which it reaches by running 1% fast for a moment. */
const TEST_SHIFT_SAMPLES = samplesIn(1.5);
const SHIFTING_SAMPLES = samplesIn(150);

/** An echo is ours if this many looks find it where it was, and much weaker where the shift would have put it. */
const SURE_LOOKS = 2;
const VERDICT_LOOKS = 5;
const SURE_RATIO = Number(process.env.RATIO ?? 1.7);

const MOST_PATHS = 6;

/** A sound that is this much one tone is no syllable. */
const TONE_PURITY = Number(process.env.PUR ?? 0.85);

/** A scream has more power than the limiter lets a tone have. No voice keeps that up. */
const SCREAM_POWER = CEILING ** 2 / 2;
const SCREAM_LOOKS = looksIn(samplesIn(600));
const SCREAM_CUT_DB = -6;
const LONGEST_LOOP_SAMPLES = samplesIn(1000);

/** More than a full-scale tone's power. */
const CLIPPED_POWER = 0.55;

/** With no sign of the echo for this long, the speaker may have moved, and the gain creeps back. */
const CALM_LOOKS = looksIn(samplesIn(15_000));
const RECOVERY = amplitudeOf(0.5 / looksIn(samplesIn(1000)));

/**
 * Stops the howl of a microphone that hears the loudspeaker, by limiting the gain.
 *
 * An echo may also be part of the voice, from an effect or a wall. So before the guard acts on one, it shifts the
 * output in time, too little to hear. Only the hub's own echo shifts with it.
 */
export class HowlGuard {
  #finder = new EchoFinder();
  #paths = [];
  #watches = [this.#watchEchoes(), this.#watchScreams()];
  #heardEnergy = 0;
  #heardSamples = 0;
  #volume = 1;
  #safeGain = Infinity;
  #duckedGain = Infinity;
  #calmLooks = Infinity;

  /** How many samples early the voice should be played. */
  shiftSamples = 0;
  hearsTone = false;

  constructor() {
    for (const watch of this.#watches) watch.next();
  }

  get mostGain() {
    return Math.min(this.#safeGain / this.#volume, this.#duckedGain);
  }

  get isWarning() {
    return this.#calmLooks < CALM_LOOKS;
  }

  noteHeard(frame) {
    this.#finder.noteHeard(frame);
    this.#heardEnergy += dot(frame, frame);
    this.#heardSamples += frame.length;
  }

  /** Takes what the output played, the voice's `gain` now, and the feeder's `volume` and `lead`. */
  notePlayed(samples, gain, { volume, lead }) {
    this.#finder.notePlayed(samples);
    this.#volume = volume;
    if (this.#heardSamples < LOOK_SAMPLES) return;
    const power = this.#heardEnergy / this.#heardSamples;
    this.#heardEnergy = this.#heardSamples = 0;
    this.#finder.look();
    this.#followPaths();
    this.hearsTone = this.#finder.purity > TONE_PURITY;
    this.trace?.({ paths: this.#paths, gain, power, purity: this.#finder.purity });
    if (++this.#calmLooks > CALM_LOOKS) this.#safeGain *= RECOVERY;
    for (const watch of this.#watches) watch.next({ power, gain, lead });
  }

  #followPaths() {
    const { offset } = this.#finder.bestMatch();
    const paths = this.#paths;
    if (!paths.some((path) => path.isNear(offset)))
      paths.splice(MOST_PATHS - 1, 1, new EchoPath(this.#finder, offset));
    for (const path of paths) path.follow();
    paths.sort((one, other) => other.evidence - one.evidence);
  }

  // In the watches, each `yield` waits for the next look.

  *#watchEchoes() {
    for (let ownPath = null; ;) {
      const { gain, lead } = yield;
      const [path] = this.#paths;
      if (!path.isLasting) continue;
      const excess = (gain * this.#volume) / path.safeGain;
      if (path === ownPath && excess > 1 / UNSAFE) this.#calmLooks = 0;
      if (excess < UNSAFE || !(yield* this.#isOwn(path, lead))) continue;
      ownPath = path;
      this.#limitTo(path.safeGain);
    }
  }

  *#isOwn(path, lead) {
    this.log?.('t');
    const wayRoundLooks = looksIn(SHIFTING_SAMPLES + lead + path.lagSamples);
    this.shiftSamples += TEST_SHIFT_SAMPLES;
    path.isPinned = true;
    for (let look = 0; look < wayRoundLooks; look++) yield;
    let sureLooks = 0;
    for (let look = 0; look < VERDICT_LOOKS && sureLooks < SURE_LOOKS; look++) {
      yield;
      // The drift corrector may have undone half of the shift.
      const shifted = this.#finder.bestMatch(
        path.offset - 1.5 * TEST_SHIFT_SAMPLES,
        path.offset - 0.5 * TEST_SHIFT_SAMPLES,
      );
      if (path.isHeard && path.strength > shifted.strength * SURE_RATIO) sureLooks += 1;
    }
    path.isPinned = false;
    if (sureLooks === SURE_LOOKS) return true;
    if (sureLooks) this.log?.('half');
    this.shiftSamples -= TEST_SHIFT_SAMPLES;
    for (let look = 0; look < wayRoundLooks; look++) yield;
    this.#paths = [];
    return false;
  }

  /** A howl that has grown to a scream drowns its own echo. It is turned down at once, and was ours if it then falls. */
  *#watchScreams() {
    for (let looks = 0; ;) {
      const { power, gain, lead } = yield;
      looks = power * gain ** 2 > SCREAM_POWER ? looks + 1 : 0;
      if (looks !== SCREAM_LOOKS) continue;
      this.log?.('s');
      // The limiter is holding the gain round the loop at just 1, unless a clipping microphone hides more.
      this.#duckedGain =
        Math.sqrt(SCREAM_POWER / power) * amplitudeOf(SCREAM_CUT_DB * (power > CLIPPED_POWER ? 2 : 1));
      let hasFallen = false;
      for (let left = looksIn(lead + LONGEST_LOOP_SAMPLES); left > 0 && !hasFallen; left--) {
        hasFallen = (yield).power < power * powerOf(SCREAM_CUT_DB / 2);
      }
      if (hasFallen) this.#limitTo(this.#duckedGain * this.#volume);
      this.#duckedGain = Infinity;
    }
  }

  #limitTo(safeGain) {
    this.log?.('HOWL' + safeGain.toFixed(2));
    this.#safeGain = Math.min(this.#safeGain, safeGain);
    this.#calmLooks = 0;
  }
}
