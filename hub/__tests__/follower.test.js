import assert from 'node:assert/strict';
import { test } from 'node:test';
import { autoPlay, MEMBERS, MINUTE, SECOND, SERMON, SimulatedHub, timeOf } from './support/simulatedHub.js';

const DHUHR = timeOf('dhuhr');
const centre = { id: 'centre', name: 'Great Mosque', userName: 'Bilal' };

const startFollower = (more) => SimulatedHub.start({ centre: { id: centre.id }, ...more });
const call = (hub, more) => hub.goLive('bilal', { centre, ...more });
const callAgain = (hub, more) => call(hub, { broadcastId: hub.feed.broadcastId, ...more });

test('a follower sounds its own centre, in its own mode, and names it', async () => {
  const hub = await startFollower({ confirmed: { mode: 'radio' } });
  assert.equal(await call(hub, { centre: { ...centre, id: 'other' } }), 'not_your_centre');
  assert.equal(await hub.goLive('bilal'), 'not_a_member');
  assert.equal(await call(hub), 'ok');
  await hub.speak(SECOND);
  const { userId, userName, centreName, outputs } = hub.status.broadcast;
  assert.deepEqual([userId, userName, centreName, outputs], [null, 'Bilal', 'Great Mosque', ['radio']]);
  const [entry] = await hub.log();
  assert.deepEqual(
    [entry.userId, entry.facts.centreName, entry.facts.speakerName],
    [null, 'Great Mosque', 'Bilal'],
  );
});

test('ending the link stops the call at once, with no error', async () => {
  const hub = await startFollower();
  await call(hub);
  await hub.speak(SECOND);
  await hub.configure({ centre: null });
  assert.deepEqual([hub.status.broadcastState, hub.told.at(-1).reason], ['idle', 'centre_unlinked']);
  assert.equal(await call(hub), 'not_your_centre');
});

test('a mosque that is broadcasting, or about to continue, is left alone', async () => {
  const hub = await startFollower();
  await hub.goLive();
  await hub.speak(5 * SECOND);
  assert.equal(await call(hub), 'busy');
  hub.hub.live.linkClosed();
  await hub.advance(SECOND);
  assert.deepEqual([await call(hub), await hub.resume()], ['busy', 'ok']);
});

test('its own officials may stop the call, and it stays stopped, also after a restart', async () => {
  const hub = await startFollower();
  await call(hub);
  await hub.speak(SECOND);
  assert.equal(await hub.command('manager', 'stop'), 'not_permitted');
  assert.equal(await hub.command('muezzin', 'stop'), 'ok');
  assert.equal(hub.told.at(-1).stoppedByName, 'muezzin');
  await hub.advance(SECOND);
  await hub.restart();
  assert.deepEqual([await callAgain(hub, { resume: true }), await callAgain(hub)], ['stopped', 'stopped']);
});

test('a standing error does not block a call, and a call lost upstream leaves none', async () => {
  const hub = await startFollower();
  hub.break('download');
  await hub.play(SERMON);
  await call(hub);
  await hub.speak(SECOND);
  hub.hub.live.linkClosed();
  await hub.advance(SECOND);
  assert.deepEqual([hub.status.error.code, hub.status.error.continuable], ['download_failed', false]);

  await hub.command('imam', 'acknowledge');
  assert.equal(await callAgain(hub, { resume: true }), 'ok');
  await hub.speak(SECOND);
  await hub.advance(MINUTE);
  assert.equal(hub.status.broadcastState, 'idle');
  assert.equal((await hub.summary()).at(-1), 'live_stop failed sender_stalled');
});

test('its own broken output is an error there', async () => {
  const hub = await startFollower();
  hub.break('speaker');
  await call(hub);
  assert.equal(hub.status.error.code, 'output_lost');
});

test('one that was away for long joins at the present, and counts no loss', async () => {
  const hub = await startFollower();
  await call(hub);
  await hub.speak(SECOND);
  await hub.advance(MINUTE);
  assert.deepEqual([await callAgain(hub, { resume: true }), await callAgain(hub)], ['cannot_continue', 'ok']);
  assert.equal(hub.told.at(-1).received, null);
  hub.feed.sequence = 6000;
  await hub.speak(SECOND);
  assert.deepEqual([hub.told.at(-1).received, hub.told.at(-1).droppedMs], [6001, 0]);
});

test("a centre's recording marked as the adhan plays to its end in place of the follower's own", async () => {
  const hub = await startFollower({ atMs: DHUHR - 10 * SECOND, schedule: autoPlay(['dhuhr']) });
  const recording = { id: 'theirs', title: 'Adhan', category: 'other', durationSec: 20 };
  await call(hub, { recording, skipAdhan: 'dhuhr' });
  for (let frame = 0; frame < 2000; frame++) await hub.speak(10);
  assert.deepEqual([hub.status.broadcastState, hub.status.broadcast.recordingId], ['playing', null]);
  hub.order('liveStop');
  await hub.advance(MINUTE);
  assert.deepEqual(
    hub.world.heard.map(({ source }) => source.kind),
    ['stream'],
  );
  assert.deepEqual(await hub.summary(), ['play ok', 'play failed skipped']);
});

test("the centre's own hub checks `central`, at the start and while the call runs", async () => {
  const hub = await SimulatedHub.start();
  assert.equal(await hub.goLive('muezzin', { audience: 39 }), 'not_permitted');
  assert.equal(await hub.goLive('imam', { audience: 39 }), 'ok');
  await hub.speak(SECOND);
  await hub.configure({ members: MEMBERS.map((member) => ({ ...member, perms: ['live'] })) });
  assert.equal(hub.status.error.code, 'permission_withdrawn');
  const [{ facts }] = await hub.log();
  assert.deepEqual([facts.audience, facts.broadcastId], [39, hub.feed.broadcastId]);
});
