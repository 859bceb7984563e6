import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_RATE, samplesIn, toWholeSamples } from '../../../core/audioFormat.js';
import { inRoom, makeChant } from '../../../e2e/support/chant.js';
import { simulatePlayout } from '../../../e2e/support/simulatedPlayout.js';
import { followSpeech, makeSpeech, shareHeard } from '../../../e2e/support/speech.js';
import { dot } from '../stages/correlation.js';

const speech = makeSpeech({ seconds: 20, seed: 7 });
const seconds = (samples, count) => samples.subarray(0, count * SAMPLE_RATE);
const energyOf = (samples) => dot(samples, samples);
const toneOf = (hz, lengthSeconds, loudness = () => 0.5) =>
  toWholeSamples(
    new Float32Array(lengthSeconds * SAMPLE_RATE).map(
      (_, index) => loudness(index / SAMPLE_RATE) * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE),
    ),
  );

/** A click is a sudden bend in the waveform. */
const sharpestBend = (samples) =>
  samples.reduce(
    (most, sample, at) =>
      at < 2 ? 0 : Math.max(most, Math.abs(sample - 2 * samples[at - 1] + samples[at - 2])),
    0,
  );

const links = fc.record({
  seed: fc.nat(),
  delayMs: fc.nat(200),
  jitterMs: fc.nat(120),
  stalls: fc.array(fc.record({ atMs: fc.nat(4000), lengthMs: fc.integer({ min: 10, max: 3000 }) }), {
    maxLength: 3,
  }),
});

test('a clean link plays everything, with a short buffer and no gap', () => {
  const { heard, course, concealedMs } = simulatePlayout(seconds(speech, 10));
  assert.equal(shareHeard(seconds(speech, 10), heard), 1);
  assert.equal(concealedMs, 0);
  assert.ok(course.at(-1).bufferMs <= 20);
});

test('on any late link, all the speech comes out, in order', () => {
  const said = seconds(speech, 6);
  fc.assert(
    fc.property(links, fc.integer({ min: -70, max: -50 }), (link, noiseDb) => {
      const { heard, droppedMs } = simulatePlayout(inRoom(said, { noiseDb }), { link });
      const windows = followSpeech(said, heard);
      const times = windows
        .filter(({ delayMs }) => delayMs !== null)
        .map(({ atMs, delayMs }) => atMs + delayMs);
      // A window with a gap in its middle is heard, but in two parts.
      assert.ok(windows.length - times.length <= 3 + 2 * link.stalls.length);
      assert.deepEqual(
        times,
        times.toSorted((a, b) => a - b),
      );
      assert.ok(energyOf(heard) > 0.99 * energyOf(said));
      assert.equal(droppedMs, 0);
    }),
    { seed: 5, numRuns: 10 },
  );
});

test('no gap clicks, whatever its length and the pitch', () => {
  fc.assert(
    fc.property(links, fc.integer({ min: 90, max: 400 }), (link, hz) => {
      const { heard } = simulatePlayout(toneOf(hz, 5), { link });
      assert.ok(sharpestBend(heard) < 500); // A cut wave bends by up to 16,000.
    }),
    { seed: 6, numRuns: 12 },
  );
});

test('a held note goes on through a short gap without a dip', () => {
  const { heard, concealedMs } = simulatePlayout(toneOf(200, 3), {
    link: { stalls: [{ atMs: 1500, lengthMs: 20 }] },
  });
  assert.ok(concealedMs > 0);
  for (let at = SAMPLE_RATE; at < 2 * SAMPLE_RATE; at += 240) {
    assert.ok(energyOf(heard.subarray(at, at + 240)) > 0.9 * 120 * 16384 ** 2);
  }
});

test('unbroken chant, loud or soft and in any room, waits 5 s for a breath and then runs at most 4% fast', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: -80, max: -45 }), (seed, noiseDb) => {
      const chant = inRoom(makeChant({ seconds: 14, phraseSeconds: 30, seed }), { noiseDb, seed });
      const { course } = simulatePlayout(chant, {
        link: { stalls: [{ atMs: 1000, lengthMs: 2000 }] },
        listen: false,
      });
      const shedMs = (from, to) => course[from].delayMs - course[to].delayMs;
      // The howl guard may move it by 2.3 ms.
      assert.ok(shedMs(3, 7) < 8);
      // A period that was saved up for in one second may be dropped in the next.
      assert.ok(shedMs(10, 13) > 90 && shedMs(10, 13) < 3 * 40 + 15);
    }),
    { seed: 7, numRuns: 4, endOnFailure: true },
  );
});

test('a held note catches up with no click, and keeps its pitch', () => {
  for (const hz of [95, 233]) {
    const link = { stalls: [{ atMs: 500, lengthMs: 1500 }] };
    const { heard, course } = simulatePlayout(toneOf(hz, 14), { link });
    assert.ok(course[9].delayMs - course[13].delayMs > 120);
    const hurried = heard.subarray(11 * SAMPLE_RATE, 15 * SAMPLE_RATE);
    const cycles = hurried.filter((sample, at) => sample >= 0 && hurried[at - 1] < 0).length;
    assert.ok(Math.abs(cycles - 4 * hz) <= 2);
    assert.ok(sharpestBend(hurried) < 100);
  }
});

test('chant catches up in its breaths', () => {
  const chant = inRoom(makeChant({ seconds: 20, phraseSeconds: 6 }));
  const { heard, course } = simulatePlayout(chant, { link: { stalls: [{ atMs: 1000, lengthMs: 800 }] } });
  assert.ok(course.at(-1).bufferMs < 25);
  assert.ok(energyOf(heard) > 0.995 * energyOf(chant));
});

test('the silence inside a doubled consonant is left whole for a reciter who takes long breaths', () => {
  // Each 4 s: a word, 200 ms of closure, the word's end, and a breath of 1.5 s.
  const isVoiced = (time) => time % 4 < 1.3 || (time % 4 >= 1.5 && time % 4 < 2.5);
  const recitation = inRoom(toneOf(220, 20, (time) => (isVoiced(time) ? 0.4 : 0)));
  const { course } = simulatePlayout(recitation, {
    link: { stalls: [{ atMs: 8100, lengthMs: 3000 }] },
    listen: false,
  });
  const shedIn = (second) => course[second - 1].delayMs - course[second].delayMs;
  assert.ok(shedIn(17) < 1);
  assert.ok(shedIn(18) + shedIn(19) > 500);
});

test('speech in a noisy room sheds the delay of a stall', () => {
  const { course } = simulatePlayout(inRoom(speech, { noiseDb: -45 }), {
    link: { stalls: [{ atMs: 2000, lengthMs: 400 }] },
    listen: false,
  });
  assert.ok(course[2].delayMs > 300);
  assert.ok(course.at(-1).delayMs < 25);
});

test('the buffer grows to cover jitter, and no further', () => {
  fc.assert(
    fc.property(fc.constantFrom(speech, inRoom(makeChant({ seconds: 20 }))), fc.nat(), (sound, seed) => {
      const link = { delayMs: 40, jitterMs: 60, seed };
      const { course, mostBufferMs } = simulatePlayout(sound, { link, listen: false });
      assert.equal(course.at(-1).concealedMs, course[4].concealedMs);
      assert.ok(mostBufferMs <= 90);
    }),
    { seed: 9, numRuns: 6 },
  );
});

test('a stall that keeps coming back stops making gaps', () => {
  const stalls = [5, 15, 25, 35, 45].map((second) => ({ atMs: second * 1000, lengthMs: 300 }));
  const { course } = simulatePlayout(speech, { link: { stalls }, seconds: 50, listen: false });
  assert.equal(course.at(-1).concealedMs, course[30].concealedMs);
});

for (const driftPpm of [200, -200]) {
  test(`a microphone clock ${driftPpm} ppm off makes no gap and no growing delay, even without pauses`, () => {
    const { course, concealedMs } = simulatePlayout(toneOf(200, 1), {
      driftPpm,
      seconds: 150,
      listen: false,
    });
    assert.equal(concealedMs, 0);
    assert.ok(Math.abs(course.at(-1).delayMs - course[60].delayMs) < 3); // Uncorrected, 18 ms.
  });
}

test('past 10 s of delay the oldest sound is dropped, and counted', () => {
  const stalls = [{ atMs: 500, lengthMs: 12_000 }];
  const { heard, course, droppedMs } = simulatePlayout(toneOf(200, 14), { link: { stalls } });
  assert.ok(course.every(({ bufferMs }) => bufferMs <= 10_000));
  assert.ok(Math.abs(droppedMs - 2000) < 50);
  assert.ok(Math.abs(energyOf(heard) / (16384 ** 2 / 2) - samplesIn(14_000 - droppedMs)) < samplesIn(50));
  assert.ok(sharpestBend(heard) < 500);
});
