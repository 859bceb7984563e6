// The way from the loudspeaker back to a microphone in the same hall.
import { FRAME_MS, framesIn, SAMPLE_RATE, samplesIn } from '../../core/audioFormat.js';
import { dot } from '../../hub/audio/stages/correlation.js';
import { powerOf } from '../../hub/audio/stages/decibels.js';
import { Filter } from '../../hub/audio/stages/filter.js';
import { seededRandom } from './random.js';

/** The part of the loop that the hub and the codec make up. */
const HUB_MS = 20;

const REFLECTIONS = 60;
const REVERBERATION_MS = 1200;

/** A howl is an audible echo that is louder than the voice that could have caused it. */
const AUDIBLE_POWER = powerOf(-35);
const JUDGED_FRAMES = framesIn(200);
const CAUSE_MS = 1500;

/** A band-pass section with a gain of 1 at `hz`. */
function resonance(hz, q) {
  const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
  const width = Math.sin(angle) / (2 * q);
  const b0 = width / (1 + width);
  return { b0, b1: 0, b2: -b0, a1: (-2 * Math.cos(angle)) / (1 + width), a2: (1 - width) / (1 + width) };
}

/** Reflections with more energy than the direct sound, and a gain of about 1 at the frequencies that they favour. */
function reverberantPaths(random) {
  const reflections = Array.from({ length: REFLECTIONS }, () => {
    const afterMs = 5 + (random() * REVERBERATION_MS) / 3;
    const share = (random() < 0.5 ? -0.5 : 0.5) * 1000 ** (-afterMs / REVERBERATION_MS);
    return { after: samplesIn(afterMs), share };
  });
  const paths = [{ after: 0, share: 1 }, ...reflections];
  const favoured = 2.3 * Math.hypot(...paths.map(({ share }) => share));
  return paths.map(({ after, share }) => ({ after, share: share / favoured }));
}

export const HALLS = {
  flat: () => ({ paths: [{ after: 0, share: 1 }], colour: [] }),
  resonant: (random) => ({ paths: [{ after: 0, share: -1 }], colour: [resonance(400 + 2600 * random(), 4)] }),
  reverberant: (random) => ({ paths: reverberantPaths(random), colour: [resonance(1200, 0.4)] }),
};

/** Between `fromMs` and `untilMs` the microphone hears the loudspeaker at a `gain`. Once round takes `loopMs`. */
export class Hall {
  #settings;
  #paths;
  #colour;
  #coming = new Float32Array(2 ** 17);
  #playedAt;
  #heardAt = 0;
  #voicePowers = [];
  #echoPowers = [];

  constructor({ kind = 'flat', loopMs, gain, fromMs = 0, untilMs = Infinity, seed = 1 }) {
    const { paths, colour } = HALLS[kind](seededRandom(seed));
    this.#settings = { loopMs, gain, fromMs, untilMs };
    this.#paths = paths;
    this.#colour = new Filter(colour);
    this.#playedAt = samplesIn(loopMs - HUB_MS);
  }

  /** The loudspeaker's next samples. Its stream and the microphone's start together. */
  play(samples) {
    const coloured = this.#colour.apply(samples.slice());
    const [coming, mask] = [this.#coming, this.#coming.length - 1];
    for (const { after, share } of this.#paths) {
      const start = this.#playedAt + after;
      for (let index = 0; index < coloured.length; index++)
        coming[(start + index) & mask] += share * coloured[index];
    }
    this.#playedAt += samples.length;
  }

  /** Adds the echo to the microphone's next frame. */
  addEcho(frame) {
    const { gain, fromMs, untilMs } = this.#settings;
    const nowMs = this.#voicePowers.length * FRAME_MS;
    const [coming, mask] = [this.#coming, this.#coming.length - 1];
    const gainNow = nowMs >= fromMs && nowMs < untilMs ? gain : 0;
    let echoEnergy = 0;
    this.#voicePowers.push(dot(frame, frame) / frame.length);
    for (let index = 0; index < frame.length; index++, this.#heardAt++) {
      const echo = gainNow * coming[this.#heardAt & mask];
      echoEnergy += echo ** 2;
      frame[index] = Math.max(-1, Math.min(1, frame[index] + echo));
      coming[this.#heardAt & mask] = 0;
    }
    this.#echoPowers.push(echoEnergy / frame.length);
  }

  /** From the first moment of howl to the last. */
  get howlMs() {
    const inSteps = (powers) =>
      Array.from({ length: Math.floor(powers.length / JUDGED_FRAMES) }, (_, step) =>
        powers
          .slice(step * JUDGED_FRAMES, (step + 1) * JUDGED_FRAMES)
          .reduce((sum, power) => sum + power / JUDGED_FRAMES, 0),
      );
    const stepMs = JUDGED_FRAMES * FRAME_MS;
    const causeSteps = Math.ceil((CAUSE_MS + this.#settings.loopMs) / stepMs);
    const voice = inSteps(this.#voicePowers);
    const howls = inSteps(this.#echoPowers).map(
      (power, step) =>
        power > Math.max(AUDIBLE_POWER, ...voice.slice(Math.max(0, step - causeSteps), step + 1)),
    );
    return howls.includes(true) ? (howls.lastIndexOf(true) - howls.indexOf(true) + 1) * stepMs : 0;
  }
}
