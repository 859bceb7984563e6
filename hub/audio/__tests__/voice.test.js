// A live voice through the hub's whole chain, on a simulated card. ffmpeg's ebur128 judges its loudness.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE, samplesIn, toWholeSamples } from '../../../core/audioFormat.js';
import { inRoom, makeChant } from '../../../e2e/support/chant.js';
import { openCodec } from '../../../e2e/support/codec.js';
import { atLoudness, meter } from '../../../e2e/support/loudness.js';
import { simulatePlayout } from '../../../e2e/support/simulatedPlayout.js';
import { makeSpeech } from '../../../e2e/support/speech.js';
import { rms } from '../stages/correlation.js';
import { decibelsOf } from '../stages/decibels.js';

const speech = atLoudness(makeSpeech({ seconds: 12, seed: 3 }), -24);
const chant = atLoudness(makeChant({ seconds: 12, phraseSeconds: 5, seed: 3 }), -24);

const part = (samples, from, to) => samples.subarray(from * SAMPLE_RATE, to * SAMPLE_RATE);
const louder = (samples, decibels) => samples.map((sample) => sample * 10 ** (decibels / 20));
const levelOf = (samples) => decibelsOf((rms(samples) / 32768) ** 2);
const silence = (seconds) => new Int16Array(seconds * SAMPLE_RATE);
const tone = (hz, seconds, sizeAt) =>
  toWholeSamples(
    new Float32Array(seconds * SAMPLE_RATE).map(
      (_, at) => sizeAt(at / SAMPLE_RATE) * Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE),
    ),
  );
const joined = (...parts) => new Int16Array(new Uint8Array(Buffer.concat(parts.map(bytesOf))).buffer);
const bytesOf = (samples) => new Uint8Array(samples.slice().buffer);
const level = (sound, options) => simulatePlayout(sound, { levelling: true, ...options });
const warningsOf = ({ course }) => [...new Set(course.flatMap(({ warnings }) => warnings))];

function assertOnTarget(samples) {
  const { lufs } = meter(samples);
  assert.ok(Math.abs(lufs + 18) <= 2, `${lufs} LUFS`);
}

test('a soft or a loud voice leaves at -18 LUFS within 3 s, with peaks under -1 dBFS and no warning', () => {
  for (const sound of [louder(speech, -12), atLoudness(speech, -10), louder(chant, -10)]) {
    const result = level(inRoom(sound, { noiseDb: -70 }));
    assertOnTarget(part(result.heard, 3, 12));
    assert.ok(meter(result.heard, { peak: true }).peakDb <= -1);
    assert.deepEqual(warningsOf(result), []);
  }
});

test('a speaker who steps away from the microphone, and back, is level again within 3 s', () => {
  const [near, far] = [part(speech, 0, 6), louder(part(speech, 4, 12), -12)];
  const { heard } = level(inRoom(joined(near, far, near), { noiseDb: -70 }));
  assertOnTarget(part(heard, 9, 14));
  assertOnTarget(part(heard, 17, 20));
});

test('the gain holds still through a pause, a held note that fades, and a knock', () => {
  const note = tone(220, 5, (time) => 0.08 * 10 ** (-time / 8));
  const knock = tone(900, 1, (time) => 0.3 * Math.exp(-time * 150));
  const said = inRoom(joined(part(speech, 0, 4), silence(1), note, silence(2), knock, silence(3)));
  const [filtered, levelled] = [false, true].map((levelling) => simulatePlayout(said, { levelling }).heard);
  const gainIn = (from, to) => levelOf(part(levelled, from, to)) - levelOf(part(filtered, from, to));
  assert.ok(Math.abs(gainIn(5.5, 6) - gainIn(9, 9.5)) < 0.3);
  assert.ok(Math.abs(gainIn(10.5, 12) - gainIn(13.5, 15)) < 0.5);
});

test('a voice too quiet to mend gets 20 dB and a warning within 5 s, and an empty room gets neither', () => {
  const said = louder(part(speech, 0, 8), -24);
  const { heard, course } = level(inRoom(said, { noiseDb: -80 }));
  assert.deepEqual(course[4].warnings, ['too_quiet']);
  assert.ok(Math.abs(meter(part(heard, 5, 8)).lufs - meter(part(said, 5, 8)).lufs - 20) < 1);

  const room = inRoom(silence(6));
  const empty = level(room);
  assert.ok(levelOf(part(empty.heard, 4, 6)) <= levelOf(room));
  assert.deepEqual(warningsOf(empty), []);
});

test('mains hum and rumble lose 30 dB, and a deep voice nothing', () => {
  const lossAt = (hz) => {
    const said = tone(hz, 2, () => 0.1);
    return levelOf(said) - levelOf(part(level(said).heard, 1, 2));
  };
  for (const hz of [25, 50, 60]) assert.ok(lossAt(hz) >= 30, `${hz} Hz`);
  assert.ok(lossAt(95) < 0.5);
});

test('levelling adds no delay, and switched off it leaves the sound as it is', () => {
  const said = part(speech, 0, 5);
  const [plain, levelled] = [false, true].map((levelling) => simulatePlayout(said, { levelling }));
  assert.equal(meter(plain.heard).lufs, meter(said).lufs);
  assert.equal(levelled.delayMs, plain.delayMs);
});

const HOWLS = [
  { kind: 'flat', loopMs: 60, sound: speech },
  { kind: 'flat', loopMs: 600, sound: chant },
  { kind: 'flat', loopMs: 250, sound: silence(8), levelling: false },
  { kind: 'resonant', loopMs: 150, sound: speech, fromMs: 2000 },
  { kind: 'reverberant', loopMs: 400, sound: chant, fromMs: 2000 },
];

for (const { kind, loopMs, sound, fromMs = 0, levelling = true } of HOWLS) {
  test(`a howl in a ${kind} hall with a loop of ${loopMs} ms is gone within 3 s, and the speaker is told`, async () => {
    const said = inRoom(joined(part(sound, 0, 6), silence(4)));
    const hall = { kind, loopMs, gain: 1.4, fromMs };
    const { heard, course, howlMs } = simulatePlayout(said, { levelling, hall, codec: await openCodec() });
    assert.ok(howlMs <= 3000, `${howlMs} ms`);
    assert.deepEqual(course[2 + fromMs / 1000].warnings, ['howl']);
    assert.ok(levelOf(part(heard, 9, 10)) < -45);
  });
}

test('once the speaker has moved away, the warning ends and the voice comes back to its level', () => {
  const hall = { loopMs: 120, gain: 1.4, untilMs: 4000 };
  const { heard, course } = level(inRoom(speech), { hall, seconds: 36 });
  assert.deepEqual([course[3].warnings, course[14].warnings], [['howl'], []]);
  assertOnTarget(part(heard, 30, 36));
});

test("an echo that is part of the voice raises no alarm, though it is as strong as a loudspeaker's", () => {
  for (const [sound, echoMs, jitterMs] of [
    [chant, 360, 0],
    [speech, 90, 40],
  ]) {
    const said = louder(sound, -6);
    for (let at = samplesIn(echoMs); at < said.length; at++) said[at] += 0.85 * said[at - samplesIn(echoMs)];
    const result = level(inRoom(said), { link: { jitterMs } });
    assert.deepEqual(warningsOf(result), []);
    assertOnTarget(part(result.heard, 3, 12));
  }
});

test('a test tone raises no alarm', () => {
  for (const hz of [200, 440]) assert.deepEqual(warningsOf(level(tone(hz, 4, () => 0.5))), []);
});
