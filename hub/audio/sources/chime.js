import { SAMPLE_RATE, samplesIn } from '../../../core/audioFormat.js';

const LENGTH_SECONDS = 3;
const ATTACK_SAMPLES = samplesIn(5);

/** Three rising notes, all inside the 300-3000 Hz that a voice radio passes. */
const NOTES = [
  { hz: 523.25, atSeconds: 0 },
  { hz: 659.25, atSeconds: 0.7 },
  { hz: 783.99, atSeconds: 1.4 },
];

export function openChime({ feeders }) {
  const chime = new Float32Array(LENGTH_SECONDS * SAMPLE_RATE);
  for (const { hz, atSeconds } of NOTES) {
    const note = chime.subarray(Math.round(atSeconds * SAMPLE_RATE));
    for (let index = 0; index < note.length; index++) {
      const loudness = 0.35 * Math.min(1, index / ATTACK_SAMPLES) * (1 - index / note.length) ** 2;
      note[index] += loudness * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE);
    }
  }
  for (const feeder of feeders) {
    feeder.add(chime);
    feeder.finish();
  }
  return {};
}
