import assert from 'node:assert/strict';
import { test } from 'node:test';
import { autoPlay, device, MEMBERS, MINUTE, SECOND, SimulatedHub, timeOf } from './support/simulatedHub.js';

const DHUHR = timeOf('dhuhr');
const sequencesOf = (hub) => hub.world.frames.map(({ sequence }) => sequence);
const adhansOf = (hub) => hub.world.heard.filter(({ source }) => source.kind === 'file');

async function onAir(options, liveArgs) {
  const hub = await SimulatedHub.start(options);
  await hub.goLive('imam', liveArgs);
  hub.pushFrame();
  await hub.advance(10);
  return hub;
}

async function loseSender(hub) {
  hub.order('liveLost', { cause: 'sender_lost' });
  await hub.advance(SECOND);
}

for (const mode of ['internet', 'radio']) {
  test(`${mode}: a break is an error at once, and the sender goes on from the first frame unheard`, async () => {
    const hub = await onAir({ confirmed: { mode } });
    await loseSender(hub);
    const { code, continuable, userId } = hub.status.error;
    assert.deepEqual([code, continuable, userId, hub.world.isKeyed], ['sender_lost', true, 'imam', false]);
    assert.equal(hub.told.at(-1).type, 'broken');
    hub.pushFrame();

    assert.equal(await hub.resume(), 'ok');
    assert.deepEqual([hub.status.broadcastState, hub.told.at(-1).received], ['live', 1]);
    hub.feed.sequence = 0;
    await hub.speak(15 * SECOND);
    hub.feed.sequence += 200;
    await hub.speak(SECOND);
    hub.order('liveStop');
    await hub.advance(SECOND);

    assert.deepEqual([sequencesOf(hub), hub.told.at(-1).droppedMs], [[0, 1, 2, 203], 2000]);
    assert.deepEqual([hub.status.broadcastState, hub.world.isKeyed], ['idle', false]);
    assert.deepEqual(await hub.summary(), [
      'live_start ok',
      'live_stop failed sender_lost',
      'live_start ok continued',
      'live_stop ok stopped',
    ]);
    assert.equal((await hub.log()).at(-1).facts.droppedMs, 2000);
  });
}

test('a new socket of the same sign-in changes no state, and nobody else can attach or continue', async () => {
  const hub = await onAir();
  assert.equal(await hub.resume('imam', { signIn: 'imam-tablet' }), 'cannot_continue');
  assert.equal(await hub.resume(), 'ok');
  assert.deepEqual([hub.told.at(-1).type, await hub.summary()], ['onAir', ['live_start ok']]);
  await loseSender(hub);
  assert.equal(await hub.resume('admin'), 'cannot_continue');
  assert.equal(await hub.goLive('imam', { signIn: 'imam-tablet' }), 'unacknowledged_error');
  assert.equal(await hub.resume(), 'ok');
});

test('a sender that is back before the hub has played out is continued as soon as it has', async () => {
  const hub = await onAir();
  hub.world.latencyMs.playOut = 8 * SECOND;
  hub.hub.live.linkClosed();
  assert.equal(await hub.resume(), 'ok');
  await hub.advance(9 * SECOND);
  assert.equal(hub.status.broadcastState, 'live');
  assert.deepEqual(
    hub.told.map(({ type }) => type),
    ['onAir', 'report', 'onAir'],
  );
});

const ENDS_OF_THE_RIGHT = {
  '30 s without a frame': [(hub) => hub.advance(29 * SECOND), 'cannot_continue'],
  'an acknowledgement': [(hub) => hub.command('player', 'acknowledge'), 'cannot_continue'],
  'a Stop on the socket': [(hub) => hub.order('liveStop'), 'stopped'],
  'a Stop through the API': [(hub) => hub.command('imam', 'stop'), 'stopped'],
  'a permission lost for a moment': [
    (hub) => hub.configure({ members: [] }).then(() => hub.configure({ members: MEMBERS })),
    'permission_withdrawn',
  ],
};

for (const [name, [happen, refusal]] of Object.entries(ENDS_OF_THE_RIGHT)) {
  test(`${name} ends the right to continue`, async () => {
    const hub = await onAir();
    await loseSender(hub);
    await happen(hub);
    assert.deepEqual([hub.told.at(-1).type, await hub.resume()], ['ended', refusal]);
    assert.ok(!hub.status.error?.continuable);
  });
}

test('a sender that gave no broadcast id cannot continue', async () => {
  const hub = await onAir({}, { continuable: false });
  await loseSender(hub);
  assert.deepEqual([hub.told.at(-1).type, hub.status.error.continuable], ['ended', false]);
  assert.equal(await hub.goLive(), 'unacknowledged_error');
});

test('it stays one broadcast, with one limit of 90 minutes', async () => {
  const hub = await onAir();
  await hub.speak(60 * MINUTE);
  await loseSender(hub);
  await hub.resume();
  await hub.speak(30 * MINUTE + SECOND);
  assert.equal(hub.told.at(-1).reason, 'time_limit');
});

test('after a reload the same sign-in replaces its dead broadcast, and the adhan keeps waiting', async () => {
  const hub = await onAir({ atMs: DHUHR - 20 * SECOND, schedule: autoPlay(['dhuhr']) });
  assert.equal(await hub.goLive(), 'busy');
  await hub.speak(25 * SECOND);
  assert.equal(await hub.goLive('admin'), 'busy');
  assert.equal(await hub.goLive(), 'ok');
  await hub.speak(SECOND);
  assert.deepEqual(
    [hub.status.broadcastState, hub.status.waitingAdhan, adhansOf(hub)],
    ['live', 'dhuhr', []],
  );
});

test('through a break the amplifier stays on and the adhan waits', async () => {
  const devices = [device('Amplifier', 1, [], { isAmplifier: true })];
  const hub = await onAir({ atMs: DHUHR - 20 * SECOND, schedule: autoPlay(['dhuhr']), devices });
  await loseSender(hub);
  await hub.advance(28 * SECOND);
  assert.deepEqual([hub.world.relays[1], hub.status.waitingAdhan, adhansOf(hub)], [true, 'dhuhr', []]);
  await hub.advance(2 * SECOND);
  assert.equal(adhansOf(hub).length, 1);
  await hub.advance(5 * MINUTE);
  assert.deepEqual([hub.world.relays[1], hub.status.error.code], [false, 'sender_lost']);
});

test("a stall is blamed on the hub's own link if that was silent, and on a freeze if there was one", async () => {
  const cutOff = await onAir();
  cutOff.hub.live.linkWentSilent();
  await cutOff.advance(11 * SECOND);
  assert.equal(cutOff.status.error.code, 'server_lost');

  const frozen = await onAir();
  frozen.process.frozenUntilMs = frozen.clock.uptimeMs + 20 * SECOND;
  await frozen.advance(19_999);
  frozen.pushFrame();
  await frozen.advance(SECOND);
  assert.deepEqual([frozen.status.error.code, sequencesOf(frozen)], ['hub_stalled', [0]]);
});

const stop = (hub) => hub.order('liveStop');
const powerCut = (hub) => hub.restart();
const untickAndStop = (hub) => [hub.order('liveSkip', { prayer: null }), stop(hub)];

for (const [name, pastSec, isSilent, end, isLeftOut] of [
  ['holds at Stop', 5, false, stop, true],
  ['holds at a Stop just before the time', -10, false, stop, true],
  ['can be taken back', 60, false, untickAndStop, false],
  ['holds after a failure with 30 s of voice past the time', 40, false, loseSender, true],
  ['holds after a power cut with as much', 40, false, powerCut, true],
  ['does not hold after a failure with less', 20, false, loseSender, false],
  ['does not hold after a failure with only silence', 60, true, loseSender, false],
]) {
  test(`a ticked skip ${name}`, async () => {
    const hub = await onAir({ atMs: DHUHR - MINUTE, schedule: autoPlay(['dhuhr']) });
    hub.order('liveSkip', { prayer: 'dhuhr' });
    await hub.speak(DHUHR + pastSec * SECOND - hub.clock.trueNowMs, { isSilent });
    assert.deepEqual([hub.status.skippedAdhan, hub.told.at(-1).skippedAdhan], ['dhuhr', 'dhuhr']);
    await end(hub);
    await hub.advance(10 * MINUTE);
    assert.equal(adhansOf(hub).length, isLeftOut ? 0 : 1);
    assert.equal((await hub.summary()).includes('play failed skipped'), isLeftOut);
  });
}
