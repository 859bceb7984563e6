// Finds speech in what an output played, window by window, at any and changing delay.
import { SAMPLE_RATE } from '../../core/audioFormat.js';
import { RUMBLE_FILTER } from '../../core/loudness.js';
import { bestFit, dot, rms } from '../../hub/audio/stages/correlation.js';
import { Filter } from '../../hub/audio/stages/filter.js';

const STEP = 6;
export const NARROW_RATE = SAMPLE_RATE / STEP;
const WINDOW = NARROW_RATE / 10;
const NEAR = NARROW_RATE / 20;
const LOUDNESS_BLOCK = NARROW_RATE / 200;
const MATCH_SCORE = 0.8;
const SURE_SCORE = 0.92;
const CONTEXT = NARROW_RATE / 4;
const CANDIDATES = 30;
const NO_FIT = { at: 0, score: 0 };

/** Keeps one band of the sound, at the rate `NARROW_RATE`, which is quick to search. */
export function narrow(samples, lowHz, highHz) {
  const tapCount = 128;
  const lowPass = (hz, time) => Math.sin((2 * Math.PI * hz * time) / SAMPLE_RATE) / (Math.PI * time);
  const taps = Float64Array.from({ length: tapCount }, (_, index) => {
    const time = index - (tapCount - 1) / 2;
    return (lowPass(highHz, time) - lowPass(lowHz, time)) * Math.sin((Math.PI * index) / (tapCount - 1)) ** 2;
  });
  const narrowed = new Float32Array(Math.max(0, Math.floor((samples.length - tapCount) / STEP)));
  for (let index = 0; index < narrowed.length; index++) narrowed[index] = dot(taps, samples, index * STEP);
  return narrowed;
}

/** As `bestFit`, for 16-bit samples, where nothing under about -66 dBFS counts. */
export const fitOf = (piece, track, from, to) => bestFit(piece, track, from, to, 16);

const better = (best, fit) => (fit.score > best.score ? fit : best);

/** The hub's rumble filter, which a mosque may switch off, turns the phase. So speech is sought with and without it. */
const versionsOf = (speech) => [speech, new Filter(RUMBLE_FILTER).apply(Float32Array.from(speech))];

const fitOfEither = (versions, track, from, to) =>
  versions.map((piece) => fitOf(piece, track, from, to)).reduce(better);

const pieceOf = (versions, start, length) =>
  versions.map((version) => version.subarray(start, start + length));

const loudnessOf = (samples) =>
  Float32Array.from({ length: Math.floor(samples.length / LOUDNESS_BLOCK) }, (_, block) =>
    rms(samples.subarray(block * LOUDNESS_BLOCK, (block + 1) * LOUDNESS_BLOCK)),
  );

function likeliestPlaces(shape, trackLoudness) {
  const likeness = Array.from(trackLoudness, (_, block) => fitOf(shape, trackLoudness, block, block));
  return likeness
    .filter(({ score }, block) => score > (likeness[block - 1]?.score ?? 0))
    .filter(({ at, score }) => score >= (likeness[at + 1]?.score ?? 0))
    .sort((a, b) => b.score - a.score)
    .slice(0, CANDIDATES)
    .map(({ at }) => at * LOUDNESS_BLOCK);
}

/**
 * Searches the whole track for the window at `start`, comparing waveforms only where the loudness takes a like course.
 * One vowel's course is much like any other's, so it is taken together with the speech before or after it.
 */
function searchEverywhere(said, start, track, trackLoudness) {
  const piece = pieceOf(said, start, WINDOW);
  const courses = [
    [Math.max(0, start - CONTEXT), start + WINDOW],
    [start, start + WINDOW + CONTEXT],
  ];
  return courses
    .flatMap(([from, to]) =>
      likeliestPlaces(loudnessOf(said[0].subarray(from, to)), trackLoudness).map((at) => at + start - from),
    )
    .map((at) => fitOfEither(piece, track, at - 3 * LOUDNESS_BLOCK, at + 3 * LOUDNESS_BLOCK))
    .reduce(better, NO_FIT);
}

/** Syllables can sound alike, so a window counts at a new delay only if the speech beside it is there too. */
function isBorneOut(said, heard, at, delay) {
  return [at - CONTEXT, at + WINDOW].some((from) => {
    const start = Math.max(0, Math.min(from, said[0].length - CONTEXT));
    const context = pieceOf(said, start, CONTEXT);
    return fitOfEither(context, heard, start + delay - 2, start + delay + 2).score > SURE_SCORE;
  });
}

/** Each voiced 100 ms of the speech as `{ atMs, delayMs }`, where `delayMs` is null if it was not heard. */
export function followSpeech(speech, output) {
  // Opus carries this band with its waveform intact.
  const said = versionsOf(speech).map((version) => narrow(version, 300, 1500));
  const heard = narrow(output, 300, 1500);
  const heardLoudness = loudnessOf(heard);
  const voiced = rms(said[0]) / 3;
  const windows = [];
  let delay = null;

  function find(piece, at) {
    const around = (span) =>
      delay === null ? NO_FIT : fitOfEither(piece, heard, at + delay - span, at + delay + span);
    let best = around(NEAR);
    for (const search of [
      () => around(NARROW_RATE / 2),
      () => searchEverywhere(said, at, heard, heardLoudness),
    ]) {
      if (best.score > SURE_SCORE) break;
      const fit = search();
      if (fit.score > Math.max(best.score, SURE_SCORE) && isBorneOut(said, heard, at, fit.at - at))
        best = fit;
    }
    return best.score > MATCH_SCORE ? best.at - at : null;
  }

  for (let at = 0; at + WINDOW <= said[0].length; at += WINDOW) {
    const piece = pieceOf(said, at, WINDOW);
    if (rms(piece[0]) <= voiced) continue;
    const found = find(piece, at);
    delay = found ?? delay;
    windows.push({
      atMs: (at * 1000) / NARROW_RATE,
      delayMs: found === null ? null : (found * 1000) / NARROW_RATE,
    });
  }
  return windows;
}

/** The share, from 0 to 1, of the speech's voiced windows that are found in the output. */
export function shareHeard(speech, output) {
  const windows = followSpeech(speech, output);
  return windows.filter(({ delayMs }) => delayMs !== null).length / windows.length;
}
