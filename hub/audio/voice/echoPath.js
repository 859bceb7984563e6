import { samplesIn } from '../../../core/audioFormat.js';

/** From one look to the next, clocks drift and a hand moves by less than this. */
export const WANDER_SAMPLES = samplesIn(0.3);

/** A match at one given offset that is stronger than chance. */
const HEARD_STRENGTH = 3;

/** Evidence adds up each look's strength and fades, so that two strong matches make a path, or several weak ones. */
const MOST_STRENGTH = 8;
const FADING = 0.7;
const LASTING_EVIDENCE = 12;

const KEPT_LOOKS = 11;

/**
 * The gain round the loop that is safe. Only the echo's straight way is measured: where that is all there is, half is
 * safe, and where it is blurred by the hall's reflections, they add several times as much.
 */
const SAFE_WHEN_CLEAR = 0.5;
const SAFE_WHEN_BLURRED = 0.13;

const median = (values) => values.sort((a, b) => a - b)[(values.length - 1) >> 1];

/** One way by which played sound seems to reach the microphone, followed from look to look. */
export class EchoPath {
  #finder;
  #bandsByLook = [];
  #bestClarity = 0;
  strength = 0;
  evidence = 0;

  constructor(finder, offset) {
    this.#finder = finder;
    this.offset = offset;
  }

  get isLasting() {
    return this.strength > HEARD_STRENGTH && this.evidence > LASTING_EVIDENCE;
  }

  get lagSamples() {
    return this.#finder.instantOffset - this.offset;
  }

  isNear(offset) {
    return Math.abs(offset - this.offset) <= 2 * WANDER_SAMPLES;
  }

  /** Takes in the finder's latest look. A pinned path keeps its offset. */
  follow({ isPinned }) {
    const { offset, strength } = this.#finder.bestMatch(
      this.offset - WANDER_SAMPLES,
      this.offset + WANDER_SAMPLES,
    );
    this.strength = strength;
    this.evidence = this.evidence * FADING + Math.min(MOST_STRENGTH, strength);
    if (strength <= HEARD_STRENGTH) return;
    if (!isPinned) this.offset = offset;
    if (this.evidence <= MOST_STRENGTH) return;
    const bands = this.#finder.bandsAt(offset);
    if (this.#bandsByLook.push(bands) > KEPT_LOOKS) this.#bandsByLook.shift();
    this.#bestClarity = Math.max(this.#bestClarity, ...bands.map(({ clarity }) => clarity));
  }

  /** The gain from the output to the microphone, in the band where it is highest. */
  get coupling() {
    const inBand = (_, band) => median(this.#bandsByLook.map((bands) => bands[band].coupling));
    return Math.max(...this.#bandsByLook[0].map(inBand));
  }

  /** The most gain from the microphone to the output at which this path does not ring. */
  get safeGain() {
    return Math.max(SAFE_WHEN_BLURRED, SAFE_WHEN_CLEAR * this.#bestClarity ** 4) / this.coupling;
  }
}
