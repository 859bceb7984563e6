import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createDecoder } from 'libopus-wasm';
import { peakOf } from '../../core/audioFormat.js';
import { readFrames } from '../../core/protocol/frames.js';
import { waitFor } from '../../e2e/support/wait.js';
import { leaveCentre } from '../central/store.js';
import { Course } from '../live/course.js';
import { Roll } from '../live/roll.js';
import { findCall, saveCall } from '../live/store.js';
import { upload, wav } from './support/audio.js';
import { times } from './support/records.js';
import { ok } from './support/server.js';
import { range, speakUntilHeard, startFrontAndBack, stop } from './support/twoServers.js';

const { front, back, newMosque, newTown } = await startFrontAndBack({ limitScale: 10 });
const CALL = { broadcastId: 'call', to: 'all' };

async function goOffline(mosque) {
  await mosque.air.link.close();
  await waitFor('the hub to be offline', async () => !(await mosque.status()).online);
}

describe('a call to followers', { concurrency: true }, () => {
  test('sounds whole wherever it can, and says how each mosque fared', async () => {
    const { centre, followers, readCall, outcomes } = await newTown(7);
    const [well, elsewhere, dropping, busy, stopping, offline, frozen] = followers;
    await Promise.all([elsewhere.reconnect(front), busy.goLive(), goOffline(offline)]);
    frozen.hub.removeAllListeners();
    const sender = await centre.goLive(centre.admin, { ...CALL, skipAdhan: 'asr' });
    const { audience, centre: atCentre } = centre.air.call;
    assert.deepEqual([audience, atCentre], [7, undefined]);
    assert.deepEqual(well.air.call.centre, { id: centre.id, name: 'Test Mosque', userName: 'Admin' });
    assert.equal(well.air.call.skipAdhan, 'asr');

    await speakUntilHeard(sender, centre, well, elsewhere, dropping, stopping);
    stopping.air.end('call', 'stopped', null, 'Their imam');
    await dropping.hub.close();
    sender.sendFrames(300);
    await waitFor('the count', () => sender.all('report').at(-1)?.audience.sounding === 3);
    assert.equal(sender.all('report').at(-1).audience.total, 8);
    await dropping.reconnect(front);
    await speakUntilHeard(sender, dropping);
    assert.equal((await ok(readCall())).running, true);
    await waitFor('the list', async () =>
      (await outcomes()).slice(0, 4).every((state) => state === 'sounding'),
    );

    const { reason, error, stoppedByName } = await stop(sender);
    assert.deepEqual([reason, error, stoppedByName], ['stopped', null, null]);
    for (const { air } of [centre, well, elsewhere, dropping])
      assert.deepEqual(air.sounded, range(0, sender.nextSequence));
    assert.deepEqual(busy.hub.frames, []);
    assert.equal((await ok(readCall())).running, false);
    assert.deepEqual(await outcomes(), [
      ...Array(4).fill('sounded'),
      'busy',
      'stopped',
      'hub_unreachable',
      'hub_unreachable',
    ]);
  });

  test('a late follower loses no word within 10 s, also at Stop, and after that joins at the present', async () => {
    const { centre, followers } = await newTown(3);
    const [soon, later, atStop] = followers;
    await Promise.all([soon, later].map(goOffline));
    const sender = await centre.goLive(centre.admin, CALL);
    sender.sendFrames(200);
    await soon.reconnect();
    await speakUntilHeard(sender, soon);
    sender.sendFrames(850);
    await speakUntilHeard(sender, soon, atStop, centre);
    await later.reconnect();
    await speakUntilHeard(sender, later);
    await goOffline(atStop);
    sender.sendFrames(20);
    const ended = stop(sender);
    await centre.hub.next('liveStop');
    await atStop.reconnect(front);
    await ended;
    for (const { air } of [soon, atStop]) assert.deepEqual(air.sounded, range(0, sender.nextSequence));
    assert.ok(later.air.sounded[0] >= 1050);
  });

  test("goes on after the sender's reset, wherever it had not been stopped or refused", async () => {
    const { centre, followers, outcomes } = await newTown(5);
    const [well, stopping, late, busy, offline] = followers;
    const [own] = await Promise.all([busy.goLive(), goOffline(late), goOffline(offline)]);
    const sender = await centre.goLive(centre.admin, CALL);
    await speakUntilHeard(sender, well, stopping);
    stopping.air.end('call', 'stopped', null, 'Their imam');
    await sender.close();
    await well.hub.next('liveLost');
    await waitFor(
      'the save',
      async () => (await findCall(back.db, centre.id, 'call')).mosques[0].cause === 'sender_lost',
    );
    await Promise.all([late.reconnect(), stop(own)]);
    const again = await centre.goLive(centre.admin, { ...CALL, resume: true }, back);
    again.sendRange(0, sender.nextSequence + 100);
    await speakUntilHeard(again, centre, well, late);
    await stop(again);
    for (const { air } of [centre, well, late]) assert.deepEqual(air.sounded, range(0, again.nextSequence));
    assert.deepEqual(busy.hub.frames, []);
    assert.deepEqual(await outcomes(), [
      'sounded',
      'sounded',
      'stopped',
      'sounded',
      'busy',
      'hub_unreachable',
    ]);
  });

  test("needs the centre's hub to start, outlasts its failure, and ends with its Stop", async () => {
    const {
      centre,
      followers: [follower],
      outcomes,
    } = await newTown(1);
    const local = await centre.goLive();
    assert.equal((await (await centre.dial(centre.admin, CALL)).next('ended')).reason, 'busy');
    await stop(local);
    assert.deepEqual(follower.hub.all('command'), []);

    const sender = await centre.goLive(centre.admin, CALL);
    centre.air.end('call', 'radio_dropped');
    await waitFor('the failure', async () => (await outcomes())[0] === 'radio_dropped');
    await speakUntilHeard(sender, follower);
    assert.equal((await stop(sender)).error, null);
    assert.deepEqual(await outcomes(), ['radio_dropped', 'sounded']);

    const next = await centre.goLive(centre.admin, { ...CALL, broadcastId: 'next' });
    centre.air.end('next', 'stopped', null, 'Manager');
    assert.equal((await next.next('ended')).stoppedByName, 'Manager');
    assert.equal(follower.air.call, null);
  });

  test('can still be stopped from the centre once its own hub has failed', async () => {
    const {
      centre,
      followers: [follower],
      outcomes,
    } = await newTown(1);
    const sender = await centre.goLive(await centre.newMember(['live', 'central']), CALL);
    centre.air.end('call', 'radio_dropped');
    await waitFor('the failure', async () => (await outcomes())[0] === 'radio_dropped');
    await goOffline(centre);
    const stopAs = (who) => back.call(who, 'POST', `${centre.path}/hub/stop`, {});
    assert.equal((await stopAs(await centre.newMember(['live', 'central']))).code, 'not_your_broadcast');
    await ok(stopAs(centre.admin));
    assert.equal((await sender.next('ended')).stoppedByName, 'Admin');
    assert.equal(follower.air.call, null);
  });

  test('reaches only those chosen, and only from a centre with the permission', async () => {
    const {
      centre,
      followers: [chosen, other],
      readCall,
    } = await newTown(2);
    const stranger = await newMosque();
    const { id: recordingId } = await ok(upload(front, centre, wav(1)));
    const refusals = [
      ['not_permitted', await centre.newMember(['live', 'play']), 'all'],
      ['not_permitted', await centre.newMember(['central']), 'all'],
      ['not_a_member', chosen.admin, 'all'],
      ['not_a_member', stranger.admin, 'all'],
      ['not_a_follower', centre.admin, [...Array(3537).fill(chosen.id), stranger.id]],
    ];
    for (const [code, who, to] of refusals) {
      assert.equal((await (await centre.dial(who, { ...CALL, to })).next('ended')).reason, code);
      assert.equal((await centre.command('play', { recordingId, to }, who)).code, code);
    }
    for (const [caller, to] of [
      [chosen, centre],
      [chosen, other],
      [stranger, chosen],
    ])
      assert.equal(
        (await (await caller.dial(caller.admin, { to: [to.id] })).next('ended')).reason,
        'not_a_follower',
      );
    const resumed = await centre.dial(centre.admin, { ...CALL, resume: true });
    assert.equal((await resumed.next('ended')).reason, 'cannot_continue');
    assert.deepEqual([chosen.air.call, other.air.call], [null, null]);

    const muezzin = await centre.newMember(['live', 'central']);
    const sender = await centre.goLive(muezzin, { ...CALL, to: [chosen.id] });
    await speakUntilHeard(sender, centre, chosen);
    assert.deepEqual([other.hub.frames, stranger.hub.all('command')], [[], []]);
    assert.equal((await ok(readCall('call', muezzin))).mosques.length, 2);
    assert.equal((await readCall('call', await centre.newMember(['live']))).code, 'not_permitted');
    assert.equal((await readCall('call', chosen.admin)).code, 'not_a_member');
    assert.equal((await front.call(chosen.admin, 'GET', `${chosen.path}/calls/call`)).code, 'not_found');

    await ok(
      back.call(centre.admin, 'PATCH', `${centre.path}/members/${muezzin.id}`, { withdraw: ['central'] }),
    );
    assert.equal((await sender.next('ended')).reason, 'permission_withdrawn');
    assert.equal(chosen.air.call, null);
  });

  test('stops at a mosque whose link either side ends, and never reaches it again', async () => {
    const {
      centre,
      followers: [removed, leaving, unannounced, staying],
      outcomes,
    } = await newTown(4);
    const sender = await centre.goLive(centre.admin, CALL);
    await ok(back.call(centre.admin, 'DELETE', `${centre.path}/followers/${removed.id}`));
    await ok(back.call(leaving.admin, 'DELETE', `${leaving.path}/centre`));
    await leaveCentre(back.db, unannounced.id);
    for (const { hub } of [removed, leaving, unannounced])
      assert.equal((await hub.next('liveLost')).cause, 'centre_unlinked');
    await speakUntilHeard(sender, staying);
    await stop(sender);
    assert.deepEqual(await outcomes(), ['sounded', ...Array(3).fill('centre_unlinked'), 'sounded']);

    await speakUntilHeard(await centre.goLive(centre.admin, { ...CALL, broadcastId: 'next' }), centre);
    for (const { hub } of [removed, leaving])
      assert.deepEqual([hub.frames, hub.all('command').length], [[], 1]);
  });

  test('Play sends the trimmed recording as frames, once for a commandId, and nobody fetches it', async () => {
    const {
      centre,
      followers: [follower],
      readCall,
      outcomes,
    } = await newTown(1);
    const [recording, other] = await times(2, () =>
      ok(upload(front, centre, wav(4), { trimStartSec: 1, trimEndSec: 3 })),
    );
    const body = { recordingId: recording.id, to: 'all', commandId: 'once' };
    await times(2, () => ok(centre.command('play', body)));
    const { broadcastId, recording: summary } = (await follower.hub.next('command')).args;
    assert.deepEqual(summary, { id: recording.id, title: 'Fajr adhan', category: 'adhan', durationSec: 2 });
    await waitFor('the end', async () => !(await ok(readCall(broadcastId))).running);
    assert.deepEqual(await outcomes(broadcastId), ['sounded', 'sounded']);

    const packets = follower.hub.frames.flatMap((bytes) => readFrames(bytes).packets);
    assert.equal(packets.length, 200);
    const decoder = await createDecoder({ channels: 1 });
    const peaks = packets.map((packet) => peakOf(decoder.decodeFloat(packet)));
    assert.ok(peaks.every((peak) => peak > 0.05 && peak < 1));

    await ok(centre.command('play', body));
    assert.equal(
      (await centre.command('play', { ...body, recordingId: other.id })).code,
      'command_id_reused',
    );
    assert.deepEqual([follower.hub.all('command').length, follower.hub.all('prefetch')], [1, []]);
    const fetched = await back.call(
      { token: follower.hub.secret },
      'GET',
      `/hub/recordings/${recording.id}/file`,
    );
    assert.equal(fetched.status, 404);
  });

  test('a large audience gets several frames to a message: the first together, and then in turns', async () => {
    const crowded = await startFrontAndBack({ socketLimits: { writesPerFrame: 1 } });
    const { centre, followers } = await crowded.newTown(3);
    const sender = await centre.goLive(centre.admin, CALL);
    sender.sendFrames(41);
    await stop(sender);
    const startsByHub = [centre, ...followers].map(({ hub, air }) => {
      assert.deepEqual(air.sounded, range(0, 41));
      return hub.frames.map((bytes) => readFrames(bytes).sequence);
    });
    assert.ok(startsByHub.every((starts) => starts[1] === 4 && starts.length < 20));
    assert.deepEqual(startsByHub.map((starts) => starts[2]).sort(), [5, 6, 7, 8]);
  });

  test('a centre whose hub does not answer cannot pile up calls', async () => {
    const { centre } = await newTown(1);
    await goOffline(centre);
    const senders = await Promise.all(
      range(0, 11).map((index) =>
        centre.dial(centre.admin, { ...CALL, broadcastId: `${index}`, resume: true }),
      ),
    );
    const refused = await waitFor('a refusal', () =>
      senders.find((sender) => sender.all('ended').length > 0),
    );
    assert.equal((await refused.next('ended')).reason, 'busy');
    await Promise.all(senders.map((sender) => sender.close()));
  });

  test('a server that wakes from a freeze does not undo the outcomes of a finished call', async () => {
    const { centre, outcomes } = await newTown(1);
    await stop(await centre.goLive(centre.admin, CALL));
    const saved = () => findCall(back.db, centre.id, 'call');
    await waitFor('the save', async () => (await saved())?.mosques[0].state === 'sounded');
    const mosques = (await saved()).mosques.map((mosque) => ({ ...mosque, state: 'failed' }));
    await saveCall(back.db, { mosqueId: centre.id, broadcastId: 'call', atMs: Date.now() }, { mosques });
    assert.equal((await saved()).mosques[0].state, 'sounded');
    assert.deepEqual(await outcomes(), ['sounded', 'sounded']);
  });
});

test("a resumed call takes no frames until the centre's hub has said whether it was stopped", () => {
  const [own, follower] = ['own', 'follower'].map((id) => ({ id, hubId: id, isOnline: true }));
  const roll = new Roll([own, follower], true);
  const course = new Course(roll, { resume: true, continuable: true }, Infinity);
  roll.note('server', { ...follower, state: 'sounding' });
  assert.deepEqual([course.review(), course.standing], [null, null]);
  roll.note('server', { ...own, state: 'ended', cause: 'stopped', error: null });
  assert.deepEqual([course.review().ended.reason, course.standing], ['stopped', null]);
});
