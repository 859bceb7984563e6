import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Reception } from '../live/reception.js';
import { SignalWatch } from '../live/signalWatch.js';

function hear(watch, level, ms, sampleRate = 48000) {
  const steps = Array.from({ length: ms / 50 }, () =>
    watch.hear(new Float32Array(sampleRate / 20).fill(level), sampleRate),
  );
  return steps.at(-1).warning;
}

test('one knock is not too loud; a loud voice is, until it has been quieter for a while', () => {
  const watch = new SignalWatch();
  assert.equal(hear(watch, 1, 50), null);
  assert.equal(hear(watch, 0.3, 4000), null);
  assert.equal(hear(watch, -1, 150), 'too_loud');
  assert.equal(hear(watch, 0.3, 2000), 'too_loud');
  assert.equal(hear(watch, 0.3, 2000), null);
});

test('a long pause in a quiet room is not digital silence', () => {
  assert.equal(hear(new SignalWatch(), 0.0001, 60_000), null);
});

test('ten seconds are ten seconds at any sample rate', () => {
  const watch = new SignalWatch();
  assert.equal(hear(watch, 0, 9900, 16000), null);
  assert.equal(hear(watch, 0, 100, 16000), 'microphone_silent');
});

test("the hub's reports grade the link, and a bad grade passes", () => {
  const well = { received: 996, relayed: 998, bufferMs: 20, concealedMs: 0, droppedMs: 0 };
  for (const [fields, link, behindSec] of [
    [{}, 'good', 0],
    [{ received: 970, bufferMs: 80 }, 'fair', 0],
    [{ concealedMs: 60 }, 'fair', 0],
    [{ bufferMs: 3000 }, 'poor', 3],
    [{ droppedMs: 400 }, 'poor', 0],
    [{ received: 500, audience: { sounding: 39, total: 40 } }, 'good', 0],
  ]) {
    const reception = new Reception();
    reception.takeReport({ ...well, ...fields }, 1000, 0);
    assert.deepEqual([reception.describe(0).link, reception.describe(0).behindSec], [link, behindSec]);
    reception.takeReport({ ...well, ...fields, received: 996, bufferMs: 20 }, 1000, 5000);
    assert.equal(reception.describe(5000).link, 'good');
  }
});
