import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { encodeFrames, readFrames, readReceipt } from '../../core/protocol/frames.js';
import { numberedPacket } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { LinkGauge } from '../live/linkGauge.js';
import { ok } from './support/server.js';
import { range, speakUntilHeard, startFrontAndBack, stop } from './support/twoServers.js';

const { front, back, newMosque } = await startFrontAndBack();
const BEGIN = { broadcastId: 'adhan' };
const RESUME = { ...BEGIN, resume: true };

async function onAir(frameCount = 10) {
  const mosque = await newMosque();
  const sender = await mosque.goLive(mosque.admin, { ...BEGIN, receipts: true });
  sender.sendFrames(frameCount);
  await waitFor('the first sound', () => mosque.air.sounded.length === frameCount);
  return { mosque, sender };
}

describe('a broadcast with an id', { concurrency: true }, () => {
  test('a batch reaches the hub as one message, and has one receipt', async () => {
    const { mosque, sender } = await onAir(1);
    sender.send(encodeFrames(1, range(1, 6).map(numberedPacket)));
    await waitFor('the batch', () => mosque.hub.frames.length === 2 && sender.frames.length === 2);
    assert.equal(readFrames(mosque.hub.frames[1]).packets.length, 5);
    assert.deepEqual(sender.frames.map(readReceipt), [0, 5]);
  });

  test('two sockets carry it at once, the first copy wins, and a Stop waits for the other', async () => {
    const { mosque, sender } = await onAir();
    const second = await mosque.goLive(mosque.admin, RESUME);
    const third = await mosque.goLive(mosque.admin, RESUME, back);
    third.sendRange(0, 15);
    await third.settle();
    await third.close();
    second.sendRange(5, 20);
    second.send({ type: 'stop', frames: 30 });
    await second.settle();
    sender.sendRange(10, 30);
    assert.deepEqual([(await sender.next('ended')).error, (await second.next('ended')).error], [null, null]);
    assert.deepEqual(mosque.air.sounded, range(0, 30));
    assert.equal(mosque.hub.frames.flatMap((bytes) => readFrames(bytes).packets).length, 30);
    assert.deepEqual([mosque.hub.all('command').length, mosque.hub.all('liveLost')], [1, []]);
  });

  test('after its last socket closes, it goes on from the first unheard frame, with its skip', async () => {
    const { mosque, sender } = await onAir();
    await sender.close();
    assert.equal((await mosque.hub.next('liveLost')).cause, 'sender_lost');
    const again = await mosque.dial(mosque.admin, { ...RESUME, skipAdhan: 'asr' });
    assert.equal((await again.next('onAir')).received, 10);
    assert.equal(mosque.air.call.skipAdhan, 'asr');
    again.sendRange(10, 20);
    await stop(again);
    assert.deepEqual(mosque.air.sounded, range(0, 20));

    const late = await (await mosque.dial(mosque.admin, RESUME)).next('ended');
    const unknown = await (
      await mosque.dial(mosque.admin, { ...RESUME, broadcastId: 'other' })
    ).next('ended');
    assert.deepEqual([late.reason, late.error, unknown.reason], ['stopped', null, 'cannot_continue']);
  });

  test("a hub's lost link is blamed on it, and it gets what it missed, on either server", async () => {
    const { mosque, sender } = await onAir();
    await mosque.hub.close();
    assert.equal((await sender.next('broken')).cause, 'server_lost');
    sender.sendFrames(300);
    sender.send({ type: 'skip', prayer: 'isha' });
    await waitFor('reports all the same', () => sender.all('report').at(-1)?.relayed === 310);
    await mosque.reconnect(front);
    await speakUntilHeard(sender, mosque);
    await sender.next('onAir');
    assert.equal(mosque.air.call.skipAdhan, 'isha');
    assert.equal((await stop(sender)).error, null);
    assert.deepEqual(mosque.air.sounded, range(0, sender.nextSequence));
  });

  test('a link that stalls is told of as broken, and ridden out', async () => {
    const { mosque, sender } = await onAir();
    const { hub } = mosque;
    hub.socket.pause();
    hub.send = () => {};
    sender.sendFrames(5);
    await sender.next('broken');
    hub.socket.resume();
    delete hub.send;
    await sender.next('onAir');
    await stop(sender);
    assert.deepEqual([mosque.air.sounded, hub.all('command').length], [range(0, 15), 1]);
  });

  test("gaps, jumps and the speaker's taps are passed on, and any other hole ends it", async () => {
    const { mosque, sender } = await onAir();
    const { hub } = mosque;
    sender.send({ type: 'gap', sequence: 50 });
    sender.sendRange(50, 55);
    for (const message of [
      { type: 'gap', sequence: 3 },
      { type: 'jump', sequence: 60 },
      { type: 'skip', prayer: 'asr' },
      { type: 'stillHere' },
      { type: 'renew' },
    ])
      sender.send(message);
    sender.sendRange(60, 62);
    sender.sendRange(63, 64);
    assert.equal((await hub.next('liveLost')).cause, 'bad_frame');
    assert.deepEqual(mosque.air.sounded, [...range(0, 10), ...range(50, 55), 60, 61]);
    assert.deepEqual(
      hub.heard
        .filter(({ broadcastId }) => broadcastId)
        .map(({ type, sequence, prayer }) => `${type} ${sequence ?? prayer ?? ''}`.trim()),
      [
        'liveFrom 0',
        'liveFrom 50',
        'liveJump 60',
        'liveSkip asr',
        'liveStillHere',
        'liveRenew',
        'liveFrom 60',
        'liveLost',
      ],
    );
  });

  test('sound that a stalled socket brings after its speaker gave up is never played', async () => {
    const { mosque, sender } = await onAir();
    sender.removeAllListeners('probe');
    await sleep(1100);
    sender.sendFrames(50);
    sender.send({ type: 'stop', frames: 60 });
    await sender.settle();
    await sender.close();
    await mosque.hub.next('liveStop');
    assert.deepEqual(mosque.air.sounded, range(0, 10));
  });

  test('a Stop while the hub is cut off ends only when the hub can no longer sound, and states the loss', async () => {
    const { mosque, sender } = await onAir();
    await waitFor('the report', () => sender.all('report').at(-1)?.received === 10);
    const cutAtMs = performance.now();
    await mosque.hub.close();
    sender.sendFrames(20);
    const { reason, droppedMs } = await stop(sender);
    assert.deepEqual([reason, droppedMs], ['server_lost', 200]);
    assert.ok(performance.now() - cutAtMs >= 10_000);
  });

  test('another sign-in can neither feed, stop nor break it', async () => {
    const { mosque, sender } = await onAir();
    const official = await mosque.newMember(['live']);
    const meddlings = [
      (other) => other.send({ type: 'stop' }),
      (other) => other.sendRange(10, 20),
      (other) => other.socket.close(),
      () => {},
    ];
    for (const meddle of meddlings) {
      for (const start of [BEGIN, RESUME]) {
        const other = await mosque.dial(official, start);
        meddle(other);
        await other.closed;
        assert.deepEqual(other.all('onAir'), []);
      }
    }
    await mosque.hub.settle();
    assert.deepEqual([mosque.hub.all('liveStop'), mosque.hub.all('liveLost')], [[], []]);
    assert.equal((await stop(sender)).error, null);
    assert.deepEqual(mosque.air.sounded, range(0, 10));
  });

  test('the speaker is told who stopped it, and a lost permission ends it and the right to continue', async () => {
    const stopped = await onAir();
    stopped.mosque.air.end('adhan', 'stopped', null, 'Imam');
    assert.equal((await stopped.sender.next('ended')).stoppedByName, 'Imam');

    const mosque = await newMosque();
    const official = await mosque.newMember(['live']);
    const sender = await mosque.goLive(official, BEGIN);
    await ok(
      back.call(mosque.admin, 'PATCH', `${mosque.path}/members/${official.id}`, { withdraw: ['live'] }),
    );
    assert.equal((await sender.next('ended')).reason, 'permission_withdrawn');
    assert.equal(mosque.air.call, null);
    assert.equal((await (await mosque.dial(official, RESUME)).next('ended')).reason, 'not_permitted');
  });

  test('through any cuts of either link, each frame sounds once and in order', async () => {
    const step = fc.tuple(
      fc.constantFrom('reset', 'handover', 'hubCut', 'hubBack'),
      fc.boolean(),
      fc.nat(40),
    );
    const scripts = fc.sample(fc.array(step, { minLength: 6, maxLength: 10 }), { seed: 1448, numRuns: 20 });
    await Promise.all(
      scripts.map(async (script) => {
        const { mosque, sender: first } = await onAir();
        let sender = first;
        for (const [event, isAtBack, frameCount] of script) {
          const server = isAtBack ? back : front;
          sender.sendFrames(frameCount);
          if (event === 'hubCut') await mosque.air.link.close();
          else if (event === 'hubBack') await mosque.reconnect(server);
          else {
            if (event === 'reset') await sender.close();
            const total = sender.nextSequence + frameCount;
            sender = await mosque.dial(mosque.admin, RESUME, server);
            const answer = await waitFor('an answer', () => sender.heard[0], { everyMs: 5 });
            sender.sendRange(answer.received ?? 0, total);
          }
        }
        await mosque.reconnect();
        assert.equal((await stop(sender)).error, null, JSON.stringify(script));
        assert.deepEqual(mosque.air.sounded, range(0, sender.nextSequence), JSON.stringify(script));
      }),
    );
  });
});

describe("a hub's link", () => {
  /** The batch after each report, over a link that can carry `bytesIn(frame)` in each frame's time. */
  function batchesOver(bytesIn, seconds) {
    const gauge = new LinkGauge();
    const [queue, batches] = [[], []];
    let [sent, received, credit] = [0, 0, 0];
    for (let frame = 1; frame <= seconds * 100; frame++) {
      if (frame - sent >= gauge.batch) {
        queue.push({ end: frame, bytes: 85 + 82 * (frame - sent) });
        sent = frame;
      }
      credit = queue.length > 0 ? credit + bytesIn(frame) : 0;
      for (; queue[0]?.bytes <= credit; received = queue.shift().end) credit -= queue[0].bytes;
      if (frame % 100 === 0) {
        gauge.measure(sent, received);
        batches.push({ batch: gauge.batch, lagMs: 10 * (frame - received) });
      }
    }
    return batches;
  }

  test('gets batches while it is too thin for single frames, and single frames again when it clears', () => {
    const reports = batchesOver((frame) => (frame < 6000 ? 120 : 1000), 150);
    assert.ok(reports.every(({ lagMs }) => lagMs < 1500));
    assert.ok(reports[20].batch > 1 && reports[20].lagMs < 200);
    assert.equal(reports.at(-1).batch, 1);
  });

  test('gets none for stalls, or for a backlog that is shrinking', () => {
    const reports = batchesOver((frame) => (frame % 2000 > 1600 ? 0 : 250), 100);
    assert.deepEqual(new Set(reports.map(({ batch }) => batch)), new Set([1]));
  });
});
