// The way from the loudspeaker back to a microphone in the same hall.
import { SAMPLE_RATE, samplesIn } from '../../core/audioFormat.js';
import { Filter } from '../../hub/audio/stages/filter.js';
import { seededRandom } from './random.js';

const REFLECTIONS = 60;
const REVERBERATION_MS = 1200;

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
    return { after: samplesIn(afterMs), share: (random() < 0.5 ? -0.5 : 0.5) * 1000 ** (-afterMs / REVERBERATION_MS) };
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

/**
 * Returns `play(samples)`, for what the loudspeaker plays, and `addEcho(frame)`, which adds its echo to the
 * microphone's next frame. Both streams start together.
 */
export function makeHall({ kind = 'flat', delayMs, gain, seed = 1 }) {
  const { paths, colour } = HALLS[kind](seededRandom(seed));
  const filter = new Filter(colour);
  const coming = new Float32Array(2 ** 17);
  const mask = coming.length - 1;
  let [playedAt, heardAt] = [samplesIn(delayMs), 0];
  return {
    play(samples) {
      const coloured = filter.apply(samples.slice());
      for (const { after, share } of paths) {
        for (let index = 0; index < coloured.length; index++) coming[(playedAt + after + index) & mask] += gain * share * coloured[index];
      }
      playedAt += samples.length;
    },
    addEcho(frame) {
      for (let index = 0; index < frame.length; index++, heardAt++) {
        frame[index] = Math.max(-1, Math.min(1, frame[index] + coming[heardAt & mask]));
        coming[heardAt & mask] = 0;
      }
    },
  };
}
