import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAIRO, device, HOUR, MINUTE, SECOND, SERMON, SimulatedHub, timeOf } from './support/simulatedHub.js';

const DHUHR = timeOf('dhuhr');
const FANS = device('Fans', 3, [['dhuhr', 10, 20]]);
const start = (devices = [FANS]) => SimulatedHub.start({ devices });
const switchByHand = (hub, on) => hub.command('imam', 'setDevice', { channel: 3, on });

async function isOnAt(hub, atMs) {
  await hub.advanceTo(atMs);
  return hub.world.relays[3] ?? false;
}

test('a rule switches on before the prayer and off after it', async () => {
  const hub = await start();
  const states = [];
  for (const ms of [-10 * MINUTE - 1, -10 * MINUTE, 20 * MINUTE - 1, 20 * MINUTE])
    states.push(await isOnAt(hub, DHUHR + ms));
  assert.deepEqual(states, [false, true, true, false]);
  const log = (await hub.log()).map(({ action, result, userId, detail }) => [action, result, userId, detail]);
  assert.deepEqual(log, [
    ['rule_fire', 'ok', null, 'Fans on for Dhuhr'],
    ['rule_fire', 'ok', null, 'Fans off for Dhuhr'],
  ]);
});

test('a manual override lasts until the next rule event, also across a power cut', async () => {
  const hub = await start();
  assert.equal(await switchByHand(hub, true), 'ok');
  hub.world.relays = {};
  await hub.restart();
  assert.equal(await isOnAt(hub, DHUHR - 30 * MINUTE), true);
  await hub.advanceTo(DHUHR);
  assert.equal(await switchByHand(hub, false), 'ok');
  await hub.restart();
  assert.equal(await isOnAt(hub, DHUHR + 10 * MINUTE), false);
  assert.equal(await isOnAt(hub, timeOf('dhuhr', '2027-03-16')), true);
});

test('a rule event that has passed does not undo a manual switch when its prayer is moved, but a new rule does', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR + 20 * MINUTE + 10 * SECOND);
  await switchByHand(hub, true);
  await hub.configure({ settings: { ...CAIRO, revision: 2, offsets: { ...CAIRO.offsets, dhuhr: 1 } } });
  assert.equal(await isOnAt(hub, DHUHR + 30 * MINUTE), true);
  await hub.configure({ devices: [device('Fans', 3, [['dhuhr', 10, 40]])] });
  assert.equal(await isOnAt(hub, DHUHR + 42 * MINUTE), false);
});

test("a new device does not take over the state of a deleted one's channel", async () => {
  for (const rules of [[], [['asr', 10, 20]]]) {
    const hub = await start();
    await switchByHand(hub, true);
    await hub.configure({ devices: [device('Heater', 3, rules)] });
    assert.equal(hub.world.relays[3], false);
  }
});

test('no state is reported for a board that does not answer, and Home says so', async () => {
  const hub = await start();
  await switchByHand(hub, true);
  hub.break('board');
  await hub.advance(2 * MINUTE);
  assert.deepEqual(
    [hub.status.channels, hub.status.troubles],
    [{}, [{ code: 'relay_no_answer', params: {} }]],
  );
  hub.break('board', false);
  await hub.advance(10 * SECOND);
  assert.deepEqual([hub.status.channels, hub.status.troubles], [{ 3: true }, []]);
});

test('a relay that did not switch is logged once as failed, and retried', async () => {
  const hub = await start();
  hub.break('board');
  assert.equal(await isOnAt(hub, DHUHR), false);
  hub.break('board', false);
  assert.equal(await isOnAt(hub, DHUHR + 9 * SECOND), true);
  assert.deepEqual(await hub.summary(), ['rule_fire failed relay_no_answer', 'rule_fire ok']);
});

test('a manual switch that is refused does not happen later', async () => {
  const hub = await start();
  hub.break('board');
  assert.equal(await switchByHand(hub, true), 'relay_no_answer');
  hub.break('board', false);
  await hub.advance(5 * MINUTE);
  assert.deepEqual([hub.world.relays[3] ?? false, hub.status.channels], [false, { 3: false }]);
});

test('a full disk does not flick a device on and off again', async () => {
  const hub = await start();
  hub.break('disk');
  assert.equal(await switchByHand(hub, true), 'ok');
  assert.equal(await isOnAt(hub, DHUHR - 30 * MINUTE), true);
  assert.deepEqual(await hub.summary(), ['device_on ok']);
});

test('a board that lost power is set again', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR);
  hub.world.relays = {};
  assert.equal(await isOnAt(hub, DHUHR + MINUTE), true);
});

test('no rule switches a relay on until the clock is trusted', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR);
  hub.world.relays = {};
  hub.isClockTrusted = false;
  await hub.restart();
  assert.equal(await isOnAt(hub, DHUHR + 5 * MINUTE), false);
  await hub.setClock({ isTrusted: true });
  assert.equal(hub.world.relays[3], true);
});

for (const [change, devices] of Object.entries({
  removed: [],
  'moved to another channel': [{ ...FANS, relayChannel: 4 }],
  'left without rules': [{ ...FANS, rules: [] }],
})) {
  test(`a device that is ${change} while on is switched off`, async () => {
    const hub = await start();
    assert.equal(await isOnAt(hub, DHUHR), true);
    await hub.configure({ devices });
    assert.equal(hub.world.relays[3], false);
  });
}

test('adding a device without rules leaves its relay as it is', async () => {
  const hub = await start([]);
  hub.world.relays[3] = true;
  await hub.configure({ devices: [device('Lights', 3)] });
  assert.equal(await isOnAt(hub, DHUHR + HOUR), true);
});

test("each day's failure of a dead board is logged", async () => {
  const hub = await start();
  hub.break('board');
  await hub.advanceTo(timeOf('dhuhr', '2027-03-16'));
  assert.deepEqual(await hub.summary(), Array(2).fill('rule_fire failed relay_no_answer'));
});

test('the last channels of a slow board get their turn', async () => {
  const channels = Array.from({ length: 16 }, (_, index) => index + 1);
  const hub = await start(
    channels.map((channel) => ({ ...FANS, id: `fan-${channel}`, relayChannel: channel })),
  );
  hub.world.latencyMs.board = 250;
  await hub.advanceTo(DHUHR - 9 * MINUTE);
  assert.deepEqual(
    channels.filter((channel) => !hub.world.relays[channel]),
    [],
  );
});

test('a manual switch that fails does not undo the one just before it', async () => {
  const hub = await start();
  hub.world.latencyMs.board = 100;
  const [first, second] = [true, false].map((on) => hub.send('imam', 'setDevice', { channel: 3, on }));
  await hub.advance(250);
  hub.break('board');
  await hub.advance(10 * SECOND);
  hub.break('board', false);
  await hub.advance(5 * MINUTE);
  assert.deepEqual([first.answer, second.answer, hub.world.relays[3]], ['ok', 'relay_no_answer', true]);
});

for (const [event, act] of Object.entries({
  'a tap on its switch': (hub) => switchByHand(hub, true),
  'its removal': (hub) => hub.configure({ devices: [] }),
})) {
  test(`the amplifier stays on to the end of the sound after ${event}`, async () => {
    const hub = await start([{ ...FANS, isAmplifier: true }]);
    await hub.advanceTo(DHUHR);
    await hub.play(SERMON);
    await act(hub);
    assert.equal(await isOnAt(hub, DHUHR + 29 * MINUTE), true);
    assert.equal(await isOnAt(hub, DHUHR + 31 * MINUTE), false);
  });
}

test('a replaced hub leaves no device on, and no error for its next mosque', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR);
  await hub.play(SERMON);
  hub.hub.forgetMosque();
  await hub.advance(SECOND);
  assert.deepEqual([hub.world.relays[3], hub.world.playing.size], [false, 0]);
  await hub.configure({ mosqueId: 'another', devices: [] });
  assert.equal(hub.status.broadcastState, 'idle');
});
