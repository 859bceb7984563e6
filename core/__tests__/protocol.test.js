import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Application, createEncoder } from 'libopus-wasm';
import { encodeFrames, encodeReceipt, packetMs, readFrames, readReceipt } from '../protocol/frames.js';
import { KeptFrames } from '../protocol/keptFrames.js';
import { hubToServer, senderToServer } from '../protocol/messages.js';

const RUNS = { seed: 1448 };
const packet = fc.uint8Array({ minLength: 1, maxLength: 1275, size: 'max' });

test('frames and receipts come through whole, and a batch cut inside a packet is refused', () => {
  const property = fc.property(
    fc.nat(2 ** 32 - 100),
    fc.array(packet, { minLength: 1 }),
    (sequence, packets) => {
      const bytes = encodeFrames(sequence, packets);
      assert.deepEqual(readFrames(bytes), { sequence, packets });
      assert.deepEqual([readReceipt(encodeReceipt(sequence)), readReceipt(bytes)], [sequence, -1]);
      if (packets.length > 1) assert.equal(readFrames(bytes.subarray(0, -1)), null);
    },
  );
  fc.assert(property, RUNS);
  for (const bytes of [
    [],
    [1, 0, 0, 0, 0],
    [3, 0, 0, 0, 0, 0],
    [3, 0, 0, 0, 0, 0, 0],
    [2, 0, 0, 0, 0, 9],
    [1, 255, 255, 255, 255, 9],
  ])
    assert.equal(readFrames(Uint8Array.from(bytes)), null);
});

test("a packet's length in time is the one that libopus encoded, in each of its modes", async () => {
  for (const bitrate of [8000, 24_000, 64_000]) {
    for (const ms of [2.5, 5, 10, 20, 40, 60]) {
      const frameSize = 48 * ms;
      const options = { application: Application.Voip, sampleRate: 48_000, channels: 1, vbr: false };
      const encoder = await createEncoder({ ...options, frameSize, bitrate });
      const tone = Float32Array.from({ length: frameSize }, (_, index) => Math.sin(index / 20) / 4);
      assert.equal(packetMs(encoder.encodeFloat(tone)), ms);
      encoder.free();
    }
  }
});

test('the newest 1,000 packets are kept whole, whatever their sizes', () => {
  const packets = fc
    .sample(packet, { ...RUNS, numRuns: 2500 })
    .map((bytes, index) => bytes.slice(0, 1 + index / 2));
  const kept = new KeptFrames();
  kept.merge(0, packets.slice(0, 2000));
  kept.merge(1500, packets.slice(1500));
  assert.deepEqual([kept.first, kept.total], [1500, 2500]);
  assert.deepEqual(kept.read(1500, 1000), packets.slice(1500));
});

test('what a later release adds is ignored, and a later version is named as that', () => {
  assert.equal(senderToServer.read('{"type":"later"}'), null);
  assert.deepEqual(senderToServer.read('{"type":"skip","later":1}'), { type: 'skip', prayer: null });
  assert.throws(() => hubToServer.read('{"type":"hello","version":3}'), { code: 'wrong_version' });
  assert.throws(() => senderToServer.write({ type: 'gap', sequence: -1 }), { code: 'malformed' });
});
