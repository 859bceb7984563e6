import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FRAME_MS } from '../core/audioFormat.js';
import { simulateLive } from './support/simulatedLive/index.js';

const onEitherLink = (name, strike) =>
  ['phoneLink', 'hubLink'].map((link) => [`${link} ${name}`, (scene, sender, ms) => strike(scene[link], ms)]);

/** A stall one way makes repeats: the frames arrive, and are sent again because no word of them came back. */
const CUTS = Object.fromEntries([
  ...onEitherLink('resets', (link) => link.reset()),
  ...onEitherLink('hands over', (link) => link.handOver()),
  ...onEitherLink('stalls', (link, ms) => link.stall(ms)),
  ...onEitherLink('stalls upwards', (link, ms) => link.stall(ms, ['up'])),
  ...onEitherLink('stalls downwards', (link, ms) => link.stall(ms, ['down'])),
  ['the server restarts', (scene, sender, ms) => scene.restartServer(ms)],
]);

const HAPPENINGS = {
  ...CUTS,
  'the speaker jumps to now': (scene, sender) => sender.jumpToNow(),
  'the speaker stops': (scene, sender) => void sender.stop(),
  'an admin stops it': (scene) => scene.stopAsAdmin().catch(() => {}),
  'the permission is withdrawn': (scene) => scene.withdrawPermission(),
};

const story = (happenings, { forMs, thenMs, maxLength }) =>
  fc.record({
    mode: fc.constantFrom('internet', 'radio'),
    delayMs: fc.constantFrom(5, 40, 150),
    steps: fc.array(
      fc.tuple(
        fc.constantFrom(...Object.keys(happenings)),
        fc.constantFrom(...forMs),
        fc.constantFrom(...thenMs),
      ),
      { minLength: 1, maxLength },
    ),
  });

/** Plays the story, stops, and checks what must hold whatever happened. Resolves to the last snapshot and the loss. */
function playOut({ mode, delayMs, steps }) {
  return simulateLive({ mode }, async (scene) => {
    const { mosque, played, phoneLink } = scene;
    phoneLink.delayMs = delayMs;
    const { sender, saidAtMs, shown } = await scene.goLive();
    await scene.pass(500);
    for (const [name, forMs, thenMs] of steps) {
      await HAPPENINGS[name](scene, sender, forMs);
      await scene.pass(thenMs);
    }
    sender.stop();
    await scene.until('the end', () => shown.at(-1).phase === 'ended');
    const ended = shown.at(-1);
    await scene.pass(60_000);

    assert.ok(
      played.every(({ frame }, index) => index === 0 || frame > played[index - 1].frame),
      'once and in order',
    );
    assert.ok(
      played.at(-1).atMs <= ended.atMs,
      `it sounded ${played.at(-1).atMs - ended.atMs} ms after the end`,
    );
    // What is said after somebody else has ended it is no part of the broadcast.
    const wasTakenOff = steps.some(([name]) => /admin|permission/.test(name));
    const owed = wasTakenOff ? played.at(-1).frame + 1 : saidAtMs.length;
    const lostMs = (owed - played.length) * FRAME_MS;
    assert.ok(
      ended.lostSec * 1000 >= lostMs,
      `${lostMs} ms were lost, and the speaker was told ${ended.lostSec} s`,
    );
    assert.equal(mosque.world.isKeyed, false);
    assert.match(mosque.status.broadcastState, /idle|error/);
    assert.deepEqual(mosque.faults, []);
    return { ended, lostMs };
  });
}

/** For a longer search: SEED=1 RUNS=500 node --test e2e/live.property.test.js */
const RUNS = {
  seed: Number(process.env.SEED ?? 13),
  numRuns: Number(process.env.RUNS ?? 20),
  endOnFailure: true,
};

test('a cut of a few seconds loses nothing, and the speaker is told of no loss', () => {
  const stories = story(CUTS, { forMs: [300, 900, 1100, 2500], thenMs: [6000], maxLength: 2 });
  const losesNothing = async (told) => {
    const { ended, lostMs } = await playOut(told);
    assert.deepEqual([ended.problem, ended.lostSec, lostMs, ended.kbps], [null, 0, 0, 64]);
  };
  return fc.assert(fc.asyncProperty(stories, losesNothing), RUNS);
});

test('whatever happens, each frame sounds once and in order or is counted as lost, and none after the end', () => {
  const stories = story(HAPPENINGS, {
    forMs: [300, 900, 1100, 2500, 6000, 12_000, 25_000, 40_000],
    thenMs: [0, 50, 400, 1050, 2000, 5000, 11_000, 29_500],
    maxLength: 5,
  });
  return fc.assert(
    fc.asyncProperty(stories, async (told) => void (await playOut(told))),
    RUNS,
  );
});
