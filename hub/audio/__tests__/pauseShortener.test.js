import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FRAME_SAMPLES, msOf, SAMPLE_RATE, samplesIn } from '../../../core/audioFormat.js';
import { seededRandom } from '../../../e2e/support/random.js';
import { PauseDetector } from '../live/pauseDetector.js';
import { PauseShortener } from '../live/pauseShortener.js';
import { SampleQueue } from '../stages/sampleQueue.js';

const random = seededRandom(1);
const levelOf = (decibels) => 0.3 * 10 ** (decibels / 20);
const stretch = (ms, sampleAt) => Float32Array.from({ length: samplesIn(ms) }, (_, index) => sampleAt(index));

/** Levels are in dB from the usual voice. */
const vowel = (ms, decibels = 0) =>
  stretch(ms, (at) => levelOf(decibels) * Math.SQRT2 * Math.sin((2 * Math.PI * 330 * at) / SAMPLE_RATE));
const hiss = (ms, decibels) => stretch(ms, () => levelOf(decibels) * Math.sqrt(12) * (random() - 0.5));
const silence = (ms) => hiss(ms, -60);

function joined(parts) {
  const queue = new SampleQueue();
  parts.forEach((part) => queue.push(part));
  return queue.take(Infinity);
}

/** Some seconds of talk, from which the levels of the room and the voice are learnt. */
const opening = joined([1, 2, 3, 4].flatMap(() => [silence(200), vowel(800)]));

/** What is played of `sound` by a hub that finds itself `behindMs` behind once the opening is over. */
function shorten(sound, { behindMs = 10_000, room = () => 0 } = {}) {
  const [detector, shortener] = [new PauseDetector(), new PauseShortener()];
  const input = joined([opening, sound]).map((sample) => sample + room());
  const played = [];
  let excess = samplesIn(behindMs);
  for (let at = 0; at < input.length; at += FRAME_SAMPLES) {
    const block = input.slice(at, at + FRAME_SAMPLES);
    const next = shortener.apply(block, detector.kindOf(block), at < opening.length ? 0 : excess);
    if (at < opening.length) continue;
    excess -= block.length - next.length;
    played.push(next);
  }
  const heard = joined(played);
  return { heard, shedMs: msOf(sound.length - heard.length) };
}

test('a breath is shortened, and the soft start of the next word is not', () => {
  const word = joined([hiss(140, -26), vowel(300)]);
  const { heard, shedMs } = shorten(joined([hiss(900, -28), word]));
  assert.ok(shedMs > 400);
  assert.deepEqual(heard.subarray(-word.length), word);
});

test('a soft consonant as long as a doubled one is not taken for a breath', () => {
  assert.equal(shorten(joined([hiss(250, -28), vowel(300)])).shedMs, 0);
});

test('a soft consonant is heard over a fan that is louder than it', () => {
  let [low, lower] = [0, 0];
  const room = () => (lower += 0.03 * ((low += 0.03 * (random() - 0.5 - low)) - lower));
  assert.equal(shorten(joined([hiss(200, -32), vowel(300)]), { room }).shedMs, 0);
  assert.ok(shorten(joined([silence(200), vowel(300)]), { room }).shedMs > 0);
});

test('a voice that has moved far from the microphone is not shortened', () => {
  assert.equal(shorten(joined([vowel(2000, -33), vowel(300)])).shedMs, 0);
});

test('a quarter of a long pause stays', () => {
  const { shedMs } = shorten(joined([silence(4000), vowel(300)]));
  assert.ok(shedMs > 2800 && shedMs < 3050);
});

test('whatever the pauses, no vowel is touched and no more is shed than the hub is behind', () => {
  const ms = fc.integer({ min: 1, max: 90 }).map((frames) => frames * 10);
  const pauses = fc.array(fc.tuple(ms, fc.constantFrom(-60, -35, -25)), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(pauses, { maxLength: 4 }), fc.nat(1500), (gaps, behindMs) => {
      const parts = gaps.flatMap((gap) => [...gap.map((pause) => hiss(...pause)), vowel(200)]);
      const sound = joined(parts);
      const { heard, shedMs } = shorten(sound, { behindMs });
      assert.ok(shedMs >= 0 && shedMs <= behindMs);
      // A cut may be faded into the first 2.5 ms of the vowel after it.
      const loudMs = (samples) => msOf(samples.filter((sample) => Math.abs(sample) > 0.1).length);
      assert.ok(loudMs(sound) - loudMs(heard) <= 2.5 * gaps.length);
    }),
    { seed: 8, numRuns: 40 },
  );
});
