import { samplesIn } from '../../../core/audioFormat.js';
import { dot } from '../stages/correlation.js';
import { amplitudeOf } from '../stages/decibels.js';
import { CEILING } from '../stages/limiter.js';
import { EchoFinder, LOOK_SAMPLES } from './echoFinder.js';
import { EchoPath } from './echoPath.js';
import { EchoTrial } from './echoTrial.js';

const looksIn = (samples) => Math.ceil(samples / LOOK_SAMPLES);
const risingBy = (decibelsASecond) => amplitudeOf((decibelsASecond * LOOK_SAMPLES) / samplesIn(1000));

const MOST_PATHS = 6;

/** No sound gets round from the hub to the hub faster. What seems to is the voice's own last moment. */
const SHORTEST_ROUND_SAMPLES = samplesIn(40);

/** An echo is tried once the gain is this far above what is safe for it. */
const UNSAFE = amplitudeOf(4);

/** A scream has more power than the limiter lets a tone have. It drowns its own echo, so it is turned down untried. */
const SCREAM_POWER = CEILING ** 2 / 2;
const SCREAM_LOOKS = looksIn(samplesIn(500));
const SCREAM_CUT = amplitudeOf(-6);
const SCREAM_RECOVERY = risingBy(3);

/** What is still going round would take seconds to die away, so for one round the gain is this much lower still. */
const FLUSH = amplitudeOf(-12);

/** With no sign of the echo for this long, the speaker may have moved, and the gain creeps back. */
const CALM_LOOKS = looksIn(samplesIn(8000));
const RECOVERY = risingBy(1);

/** Stops the howl of a microphone that hears the loudspeaker, by limiting the gain. */
export class HowlGuard {
  #finder = new EchoFinder();
  #trial = new EchoTrial(this.#finder);
  #paths = [];
  #ownPath = null;
  #heardEnergy = 0;
  #heardSamples = 0;
  #volume = 1;
  #screamLooks = 0;
  #screamGain = Infinity;
  #safeGain = Infinity;
  #flushLooks = 0;
  #calmLooks = Infinity;

  get mostGain() {
    return Math.min(this.#screamGain, ((this.#flushLooks > 0 ? FLUSH : 1) * this.#safeGain) / this.#volume);
  }

  /** By what share the voice should be played fast, or if negative slow. */
  get hurry() {
    return this.#trial.hurry;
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
    this.#holdScream(power, gain);
    this.#heardEnergy = 0;
    this.#heardSamples %= LOOK_SAMPLES;
    this.#flushLooks -= 1;
    if (++this.#calmLooks > CALM_LOOKS) this.#safeGain *= RECOVERY;

    this.#finder.look();
    this.#trial.noteLead(lead);
    const likeliest = this.#followPaths(lead);
    if (this.#trial.path) this.#judge(likeliest, gain * volume, lead);
    else this.#suspect(likeliest, gain * volume);
  }

  #holdScream(power, gain) {
    this.#screamLooks = power * gain ** 2 > SCREAM_POWER ? this.#screamLooks + 1 : 0;
    if (this.#screamLooks < SCREAM_LOOKS) this.#screamGain *= SCREAM_RECOVERY;
    else this.#screamGain = Math.sqrt(SCREAM_POWER / power) * SCREAM_CUT;
  }

  /** Returns the likeliest. */
  #followPaths(lead) {
    const [finder, paths] = [this.#finder, this.#paths];
    const { offset } = finder.bestMatch(
      -Infinity,
      finder.instantOffset - Math.max(0, SHORTEST_ROUND_SAMPLES - lead),
    );
    if (!paths.some((path) => path.isNear(offset)))
      paths.splice(MOST_PATHS - 1, 1, new EchoPath(finder, offset));
    const tried = this.#trial.path;
    for (const path of new Set([...paths, tried])) path?.follow({ isPinned: path === tried });
    return paths.sort((one, other) => other.evidence - one.evidence)[0];
  }

  #suspect(path, outputGain) {
    if (!path.isLasting || this.#flushLooks > 0) return;
    const excess = outputGain / path.safeGain;
    if (path === this.#ownPath && excess > 1 / UNSAFE) this.#calmLooks = 0;
    if (excess > UNSAFE) this.#trial.begin(path);
  }

  #judge(likeliest, outputGain, lead) {
    const { path } = this.#trial;
    if (!this.#trial.provesOwn(likeliest)) return;
    this.#ownPath = path;
    // A narrow resonance measures weaker than it is, so the gain comes down whatever was measured.
    this.#safeGain = Math.min(this.#safeGain, path.safeGain, outputGain / UNSAFE);
    this.#flushLooks = looksIn(lead + path.lagSamples);
    this.#calmLooks = 0;
  }
}
