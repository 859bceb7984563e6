import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FRAME_SAMPLES, FrameCutter, peakOf, SAMPLE_RATE } from '../../../core/audioFormat.js';
import { DriftCorrector } from '../live/drift.js';
import { CEILING, Limiter } from '../stages/limiter.js';

const wave = (hz, at) => Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE);
const tone = (hz, length, loudness) => Float32Array.from({ length }, (_, at) => loudness * wave(hz, at));
const inFrames = (samples, apply) =>
  Float32Array.from(new FrameCutter().push(samples).flatMap((frame) => [...apply(frame)]));
const blocksUpTo = (max) =>
  fc.array(fc.float32Array({ min: -max, max, noNaN: true, maxLength: 700, size: 'max' }));

test('buffers of any size are cut into whole frames, with nothing lost', () => {
  fc.assert(
    fc.property(blocksUpTo(1), (buffers) => {
      const cutter = new FrameCutter();
      const frames = [...buffers.flatMap((buffer) => cutter.push(buffer)), ...cutter.flush()];
      const given = buffers.flatMap((buffer) => [...buffer]);
      const padding = Array(Math.ceil(given.length / FRAME_SAMPLES) * FRAME_SAMPLES - given.length).fill(0);
      assert.ok(frames.every((frame) => frame.length === FRAME_SAMPLES));
      assert.deepEqual(
        frames.flatMap((frame) => [...frame]),
        [...given, ...padding],
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('no sample passes the limiter above its ceiling', () => {
  fc.assert(
    fc.property(blocksUpTo(8), (blocks) => {
      const limiter = new Limiter();
      return blocks.every((block) => peakOf(limiter.apply(block)) <= CEILING + 1e-6);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('the limiter leaves quiet sound as it is, and turns a shout down without clipping it', () => {
  const limiter = new Limiter();
  assert.deepEqual(
    inFrames(tone(150, 4800, 0.8), (frame) => limiter.apply(frame)),
    tone(150, 4800, 0.8),
  );
  const shout = inFrames(tone(150, 48_000, 2), (frame) => limiter.apply(frame));
  assert.ok(peakOf(shout.map((sample, at) => sample - CEILING * wave(150, at)).subarray(4800)) < 0.03);
});

test('drift correction keeps a high note clean', () => {
  const corrector = new DriftCorrector();
  const output = inFrames(tone(6000, 4 * SAMPLE_RATE, 0.5), (frame) => corrector.apply(frame, Infinity));
  assert.ok(Math.abs(4 * SAMPLE_RATE - output.length - 84) < 3); // 500 ppm, reached gradually.
  // A pure tone obeys this recurrence, and whatever else is there does not.
  const twiceCosine = 2 * Math.cos((2 * Math.PI * 6000 * 1.0005) / SAMPLE_RATE);
  const rest = output.map((sample, at) => sample - twiceCosine * output[at - 1] + output[at - 2]);
  assert.ok(peakOf(rest.subarray(3 * SAMPLE_RATE)) < 0.002);
});
