import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { encodeFrames } from '../../core/protocol/frames.js';
import { PACKET } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { endSession } from '../accounts/sessions.js';
import { hashSecret } from '../secrets.js';
import { times } from './support/records.js';
import { ok } from './support/server.js';
import { startFrontAndBack } from './support/twoServers.js';

const { front, back, newMosque } = await startFrontAndBack();
const reasonOf = async (sender) => (await sender.next('ended')).reason;
const causeAt = async (hub) => (await hub.next('liveLost')).cause;
const numbered = (count, kind, payload = []) =>
  Array.from({ length: count }, (_, index) => Buffer.from([kind, 0, 0, index >> 8, index & 255, ...payload]));

describe('a sender that names no broadcast, as those of the first release', { concurrency: true }, () => {
  test('a 10 s burst arrives whole, with Stop behind it, and reports come back', async () => {
    const { hub, goLive, admin } = await newMosque();
    const sender = await goLive(admin, { receipts: true, acknowledge: true });
    const { broadcastId: id, acknowledge, continuable } = (await hub.next('command')).args;
    assert.deepEqual([id, acknowledge, continuable], [sender.all('onAir')[0].broadcastId, true, false]);
    hub.send({
      type: 'report',
      broadcastId: id,
      received: 0,
      level: 0.5,
      bufferMs: { forged: true },
      waitingAdhan: 'asr',
    });
    const { level, bufferMs, waitingAdhan } = await waitFor('the report', () =>
      sender.all('report').find(({ level }) => level > 0),
    );
    assert.deepEqual([level, bufferMs, waitingAdhan], [0.5, 0, 'asr']);

    let framesAtStop;
    hub.once('liveStop', () => (framesAtStop = hub.air.sounded.length));
    for (const frame of numbered(1000, 1, PACKET)) sender.send(frame);
    sender.send({ type: 'stop', skipAdhan: true });
    const { reason, error } = await sender.next('ended');
    assert.deepEqual([reason, error], ['stopped', null]);
    assert.deepEqual(await hub.next('liveStop'), { type: 'liveStop', broadcastId: id, skipAdhan: true });
    assert.equal(framesAtStop, 1000);
    assert.deepEqual(hub.frames.slice(0, 100), numbered(100, 1, PACKET));
    assert.deepEqual(sender.frames, numbered(1000, 2));
    assert.deepEqual(new Set(sender.heard.map(({ type }) => type)), new Set(['onAir', 'report', 'ended']));
  });

  test('a start is refused with its cause', async () => {
    const [mosque, other] = [await newMosque(), await newMosque()];
    const refusals = {
      signed_out: mosque.dial({ token: 'nobody' }),
      not_a_member: mosque.dial(other.admin),
      not_permitted: mosque.dial(await mosque.newMember(['play'])),
      wrong_version: mosque.dial(mosque.admin, { version: 0 }),
      malformed: mosque.dial(mosque.admin, { mosqueId: {} }),
    };
    for (const [code, sender] of Object.entries(refusals)) assert.equal(await reasonOf(await sender), code);
    assert.deepEqual(mosque.hub.all('command'), []);
    await mosque.hub.close();
    assert.equal(await reasonOf(await mosque.dial()), 'hub_unreachable');
  });

  test('of twenty at once one wins, and nothing the others do disturbs it', async () => {
    const { hub, dial } = await newMosque();
    const senders = await times(20, () => dial());
    await waitFor('an answer to each', () => senders.every((sender) => sender.heard.length > 0));
    const [winner, ...others] = senders.filter((sender) => sender.all('onAir').length > 0);
    assert.deepEqual(others, []);
    assert.equal(senders.filter((sender) => sender.heard[0].reason === 'busy').length, 19);

    const meddlers = await times(9, async (index) => {
      const meddler = await dial();
      [() => meddler.send({ type: 'stop' }), () => meddler.sendFrames(3), () => meddler.close()][index % 3]();
      return meddler;
    });
    await Promise.all(meddlers.map((meddler) => meddler.closed));
    winner.sendFrames(50, PACKET);
    winner.send({ type: 'stop' });
    assert.equal(await reasonOf(winner), 'stopped');
    assert.deepEqual(hub.frames, numbered(50, 1, PACKET));
  });

  test('a sender that closes while the hub is connecting is reported lost', async () => {
    const { hub, dial } = await newMosque({ obedient: false });
    const sender = await dial();
    const command = await hub.next('command');
    await sender.close();
    hub.answer(command);
    const { broadcastId: id } = command.args;
    assert.deepEqual(await hub.next('liveLost'), { type: 'liveLost', broadcastId: id, cause: 'sender_lost' });
  });

  test('a Stop while the hub is connecting is said once the hub knows the broadcast', async () => {
    const { hub, dial } = await newMosque({ obedient: false });
    const sender = await dial();
    const command = await hub.next('command');
    sender.send({ type: 'stop' });
    hub.answer(command);
    await hub.next('liveStop');
    hub.send({ type: 'ended', broadcastId: command.args.broadcastId, reason: 'stopped', error: null });
    assert.equal(await reasonOf(sender), 'stopped');
  });

  test('closing after Stop does not cut the last words', async () => {
    const { hub, goLive } = await newMosque();
    const sender = await goLive();
    hub.removeAllListeners();
    sender.send({ type: 'stop' });
    await hub.next('liveStop');
    await sender.close();
    await hub.next('heartbeat').then(() => hub.next('heartbeat'));
    assert.deepEqual(hub.all('liveLost'), []);
  });

  test('an end right behind the result still reaches the sender', async () => {
    const { hub, dial } = await newMosque({ obedient: false });
    const sender = await dial();
    const command = await hub.next('command');
    hub.answer(command);
    hub.send({ type: 'onAir', broadcastId: command.args.broadcastId, mode: 'radio' });
    hub.send({
      type: 'ended',
      broadcastId: command.args.broadcastId,
      reason: 'radio_dropped',
      error: { code: 'radio_dropped' },
    });
    await sender.closed;
    assert.deepEqual(
      sender.heard.map(({ type, mode, reason }) => [type, mode ?? reason]),
      [
        ['onAir', 'radio'],
        ['ended', 'radio_dropped'],
      ],
    );
  });

  test('a bad frame, a flood and a failed microphone each end the broadcast on both sides', async () => {
    const { hub, goLive } = await newMosque();
    const faults = [
      ['bad_frame', (sender) => sender.send(encodeFrames(1, [PACKET]))],
      ['bad_frame', (sender) => sender.sendFrames(1, new Uint8Array(1276).fill(PACKET[0]))],
      // Six frames of 20 ms in one packet, and one of 20 ms.
      ['bad_frame', (sender) => sender.sendFrames(1, Uint8Array.of(0xfb, 6))],
      ['bad_frame', (sender) => sender.send(encodeFrames(0, [PACKET, Uint8Array.of(0xf8)]))],
      ['too_many_frames', (sender) => sender.send(encodeFrames(0, Array(2000).fill(PACKET)))],
      ['bad_frame', (sender) => sender.send(new Uint8Array(0))],
      ['malformed', (sender) => sender.send('{')],
      ['microphone_interrupted', (sender) => sender.send({ type: 'interrupted' })],
      ['too_many_frames', (sender) => sender.sendFrames(5000, PACKET.subarray(0, 1))],
    ];
    for (const [code, commit] of faults) {
      const sender = await goLive();
      commit(sender);
      assert.deepEqual([await reasonOf(sender), await causeAt(hub)], [code, code]);
    }
  });

  test("signing out ends that session's broadcast, and no other", async () => {
    const [mosque, other] = [await newMosque(), await newMosque()];
    const [sender, bystander] = [await mosque.goLive(), await other.goLive()];
    await ok(back.call(mosque.admin, 'POST', '/auth/logout', {}));
    assert.deepEqual(
      [await reasonOf(sender), await causeAt(mosque.hub)],
      ['permission_withdrawn', 'permission_withdrawn'],
    );
    assert.deepEqual(bystander.all('ended'), []);
  });

  test('a broadcast also ends when no word comes of its session ending', async () => {
    const { admin, goLive } = await newMosque();
    const sender = await goLive();
    await endSession(front.db, hashSecret(admin.token));
    assert.equal(await reasonOf(sender), 'permission_withdrawn');
  });

  test('a hub whose link closes or is replaced ends its sender', async () => {
    const mosque = await newMosque();
    const first = await mosque.goLive();
    const hub = (await mosque.redial()).obey();
    assert.equal(await reasonOf(first), 'hub_unreachable');
    await hub.next('config');
    const second = await mosque.goLive();
    await hub.close();
    assert.equal(await reasonOf(second), 'hub_unreachable');
  });

  test('a Go Live that the hub never answers is "Hub unreachable", after its deadline', async () => {
    const { hub, dial } = await newMosque({ obedient: false });
    assert.equal(await reasonOf(await dial()), 'hub_unreachable');
    assert.equal(hub.all('command').length, 1);
    assert.ok(hub.uptimeMs > hub.all('command')[0].deadlineMs);
  });
});
