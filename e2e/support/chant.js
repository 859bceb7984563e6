// Sustained chant, and the room that a real microphone hears. Samples are 48 kHz mono Int16Array.
import { peakOf, SAMPLE_RATE, toFloatSamples, toWholeSamples } from '../../core/audioFormat.js';
import { seededRandom } from './random.js';

/** Maqam Hijaz, in semitones. */
const SCALE = [0, 1, 4, 5, 7, 8, 10, 12];

/** The first two resonances, in Hz, of the vowels a, i and u. */
const VOWELS = [
  [730, 1100],
  [300, 2200],
  [350, 850],
];

function resonator() {
  const radius = 0.99;
  let [last, beforeLast] = [0, 0];
  return (sample, hz) => {
    const next =
      sample + 2 * radius * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE) * last - radius ** 2 * beforeLast;
    beforeLast = last;
    return (last = next);
  };
}

/** One breath's worth of held notes that glide into each other, loud and soft, with vibrato. */
function singPhrase(length, baseHz, random) {
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const phrase = new Float32Array(length);
  const [first, second] = [resonator(), resonator()];
  const now = { hz: baseHz, loudness: 1, low: VOWELS[0][0], high: VOWELS[0][1] };
  let note = { endsAt: 0 };
  for (let index = 0, phase = 0; index < length; index++) {
    if (index >= note.endsAt) {
      const [low, high] = pick(VOWELS);
      const hz = baseHz * 2 ** (pick(SCALE) / 12);
      note = {
        hz,
        low,
        high,
        loudness: 0.15 + 0.85 * random(),
        endsAt: index + (0.4 + 2 * random()) * SAMPLE_RATE,
      };
    }
    now.hz += (note.hz - now.hz) / 2000;
    now.low += (note.low - now.low) / 2000;
    now.high += (note.high - now.high) / 2000;
    now.loudness += (note.loudness - now.loudness) / 6000;
    const vibrato = 1 + 0.012 * Math.sin((2 * Math.PI * 5.3 * index) / SAMPLE_RATE);
    phase = (phase + (now.hz * vibrato) / SAMPLE_RATE) % 1;
    const source = phase - 0.5 + 0.05 * (random() - 0.5);
    const edge = Math.min(1, index / 2400, (length - index) / 4800);
    phrase[index] = edge * now.loudness * (first(source, now.low) + second(source, now.high));
  }
  const gain = 0.5 / peakOf(phrase);
  return phrase.map((sample) => sample * gain);
}

/** Phrases of about `phraseSeconds`, with a silent breath after each. The seed also picks the voice. */
export function makeChant({ seconds, seed = 1, phraseSeconds = 10, breathSeconds = 1.5 }) {
  const random = seededRandom(seed);
  const chant = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const baseHz = 100 + 100 * random();
  for (let at = 0; at < chant.length;) {
    const length = Math.min(
      chant.length - at,
      Math.round(phraseSeconds * (0.8 + 0.4 * random()) * SAMPLE_RATE),
    );
    chant.set(singPhrase(length, baseHz, random), at);
    at += length + Math.round(breathSeconds * SAMPLE_RATE);
  }
  return toWholeSamples(chant);
}

/** Adds a room's hiss, rumble and mains hum, each at about `noiseDb` relative to full scale. */
export function inRoom(samples, { noiseDb = -55, seed = 1 } = {}) {
  const random = seededRandom(seed);
  const level = 10 ** (noiseDb / 20);
  let rumble = 0;
  const noisy = toFloatSamples(samples).map((sample, index) => {
    const hiss = (random() - 0.5) * Math.sqrt(12);
    rumble = 0.995 * rumble + 0.1 * hiss;
    return sample + level * (hiss + rumble + Math.sin((2 * Math.PI * 100 * index) / SAMPLE_RATE));
  });
  return toWholeSamples(noisy);
}
