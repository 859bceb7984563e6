// How the sender fits itself to a thin or lossy link, on simulated time. bench/badLinks.js measures it over real TCP.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateLive } from './support/simulatedLive/index.js';

/** Goes live over a link with these conditions, and checks afterwards that every frame sounded. */
const liveOver = (linkName, conditions, play) =>
  simulateLive({}, async (scene) => {
    const link = Object.assign(scene[linkName], conditions);
    const { sender, saidAtMs, shown } = await scene.goLive();
    /** Resolves to the bitrates that sounded in the next while, and the longest delay. */
    async function hear(forMs) {
      const from = scene.played.length;
      await scene.pass(forMs);
      const heard = scene.played.slice(from);
      const delayMs = Math.max(...heard.map(({ frame, atMs }) => atMs - saidAtMs[frame]));
      return { bitrates: [...new Set(heard.map(({ kbps }) => kbps))], delayMs };
    }
    await play({ link, hear, shown });
    sender.stop();
    await scene.until('the end', () => shown.at(-1).phase === 'ended');
    assert.deepEqual([shown.at(-1).problem, scene.played.length], [null, saidAtMs.length]);
  });

// The simulated loudspeaker never catches up, so its delay is the worst there has been.
for (const linkName of ['phoneLink', 'hubLink']) {
  test(`${linkName} at 96 kbps keeps the full bitrate`, () =>
    liveOver(linkName, { delayMs: 60, kbps: 96 }, async ({ hear }) => {
      const { bitrates, delayMs } = await hear(30_000);
      assert.deepEqual(bitrates, [64]);
      assert.ok(delayMs < 800, `${delayMs} ms`);
    }));

  test(`${linkName} at 48 kbps lowers the bitrate, says so, and returns when it clears`, () =>
    liveOver(linkName, { delayMs: 60, kbps: 48 }, async ({ link, hear, shown }) => {
      const { delayMs } = await hear(40_000);
      assert.ok(delayMs < 2000, `${delayMs} ms`);
      assert.ok(shown.at(-1).kbps <= 32);
      link.kbps = Infinity;
      await hear(45_000);
      assert.deepEqual([(await hear(1000)).bitrates, shown.at(-1).kbps], [[64], 64]);
    }));
}

test('a lossy link gets more sockets at the full bitrate, and one again when it clears', () =>
  liveOver('phoneLink', { delayMs: 40, lossPercent: 2 }, async ({ link, hear }) => {
    assert.deepEqual((await hear(15_000)).bitrates, [64]);
    assert.equal(link.connectionCount, 4);
    link.lossPercent = 0;
    await hear(32_000);
    assert.equal(link.connectionCount, 1);
  }));

test('a lossy link with no room for more sockets keeps one, and the full bitrate', () =>
  liveOver('phoneLink', { delayMs: 40, lossPercent: 2, kbps: 200 }, async ({ link, hear }) => {
    assert.deepEqual([(await hear(15_000)).bitrates, link.connectionCount], [[64], 1]);
  }));

test('a way that becomes longer is not taken for a thin one', () =>
  liveOver('phoneLink', { delayMs: 10 }, async ({ link, hear }) => {
    await hear(2000);
    link.delayMs = 200;
    assert.deepEqual((await hear(20_000)).bitrates, [64]);
  }));
