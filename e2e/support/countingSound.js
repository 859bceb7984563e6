// A sound in which a single lost or repeated frame can be heard: every 10 ms is a tone, in an order that never
// recurs. The tones come in bursts with pauses between, as words do.
import { FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE, toWholeSamples } from '../../core/audioFormat.js';
import { dot } from '../../hub/audio/stages/correlation.js';
import { seededRandom } from './random.js';

const TONES_HZ = Array.from({ length: 12 }, (_, tone) => 800 + 400 * tone);
const [BURST_FRAMES, PAUSE_FRAMES] = [90, 60];
/** The hub fills a gap with what it last played, so these may sound again. */
const RECENT_TONES = 3;
/** This many in a row are found in one place only. */
const TONES_TO_LOCATE = 8;
/** The hub tells a pause from a voice by the room's noise. */
const ROOM_NOISE = 30;
const WINDOW = FRAME_SAMPLES / 2;

const wave = (hz, length, phase = 0) =>
  Float32Array.from({ length }, (_, index) => Math.sin(phase + (2 * Math.PI * hz * index) / SAMPLE_RATE));

/** The frames that sound, as `{ frame, tone }`. */
function score(seconds) {
  const random = seededRandom(7);
  const notes = [];
  for (let frame = 0; frame < (seconds * 1000) / FRAME_MS; frame++) {
    if (frame % (BURST_FRAMES + PAUSE_FRAMES) < PAUSE_FRAMES) continue;
    const recent = notes.slice(-RECENT_TONES - 1).map(({ tone }) => tone);
    const free = [...TONES_HZ.keys()].filter((tone) => !recent.includes(tone));
    notes.push({ frame, tone: free[Math.floor(random() * free.length)] });
  }
  return notes;
}

export function makeCountingSound(seconds) {
  const frames = TONES_HZ.map((hz) => toWholeSamples(wave(hz, FRAME_SAMPLES).map((sample) => sample / 8)));
  const random = seededRandom(8);
  const samples = new Int16Array(seconds * SAMPLE_RATE).map(() => (random() - 0.5) * ROOM_NOISE);
  for (const { frame, tone } of score(seconds)) samples.set(frames[tone], frame * FRAME_SAMPLES);
  return samples;
}

function tonesIn(output) {
  const samples = Float32Array.from(output);
  const probes = TONES_HZ.map((hz) => [wave(hz, WINDOW), wave(hz, WINDOW, Math.PI / 2)]);
  const tones = [];
  for (let at = 0; at + WINDOW <= samples.length; at += WINDOW / 4) {
    const energy = dot(samples.subarray(at, at + WINDOW), samples, at);
    if (energy < WINDOW * 100 ** 2) continue;
    const shareOf = ([sine, cosine]) =>
      (dot(sine, samples, at) ** 2 + dot(cosine, samples, at) ** 2) / (WINDOW / 2) / energy;
    const tone = probes.findIndex((probe) => shareOf(probe) > 0.6);
    if (tone >= 0 && tone !== tones.at(-1)) tones.push(tone);
  }
  return tones;
}

/**
 * The unbroken stretches of the counting sound that an output played, in order, as `{ fromMs, toMs, skippedMs }`.
 * `skippedMs` is the length of the tones left out just before, and is negative if some came again.
 */
export function stretchesHeard(output, seconds) {
  const notes = score(seconds);
  const heard = tonesIn(output);
  const letters = (tones) => String.fromCharCode(...tones);
  const written = letters(notes.map(({ tone }) => tone));
  const stretches = [];
  let place = NaN;
  heard.forEach((tone, index) => {
    if (tone === notes[place + 1]?.tone) place += 1;
    else {
      const isRecent = notes
        .slice(Math.max(0, place + 1 - RECENT_TONES), place + 1)
        .some((note) => note.tone === tone);
      const ahead = heard.slice(index, index + TONES_TO_LOCATE);
      const found = isRecent || ahead.length < TONES_TO_LOCATE ? -1 : written.indexOf(letters(ahead));
      if (found < 0) return;
      stretches.push({
        fromMs: notes[found].frame * FRAME_MS,
        skippedMs: (found - place - 1) * FRAME_MS || 0,
      });
      place = found;
    }
    stretches.at(-1).toMs = (notes[place].frame + 1) * FRAME_MS;
  });
  return stretches;
}
