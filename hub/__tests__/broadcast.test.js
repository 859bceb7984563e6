import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ADHAN,
  autoPlay,
  device,
  LEAD_IN_MS,
  MEMBERS,
  MINUTE,
  recording,
  SECOND,
  SERMON,
  SimulatedHub,
  timeOf,
} from './support/simulatedHub.js';

const AMPLIFIER = device('Amplifier', 2, [], { isAmplifier: true });

async function inRadioMode() {
  const hub = await SimulatedHub.start();
  assert.equal(await hub.command('imam', 'setMode', { mode: 'radio' }), 'ok');
  return hub;
}

test('radio: keys, waits the lead-in, sounds, and unkeys after the tail', async () => {
  const hub = await inRadioMode();
  hub.send('imam', 'soundTest');
  await hub.advance(LEAD_IN_MS);
  assert.deepEqual([hub.world.isKeyed, hub.status.broadcastState, hub.world.heard], [true, 'connecting', []]);
  await hub.advance(100);
  assert.equal(hub.status.broadcastState, 'playing');
  await hub.advanceTo(hub.world.heard[0].fromMs + 3 * SECOND + 290);
  assert.deepEqual([hub.world.isKeyed, hub.world.playing.size], [true, 0]);
  await hub.advance(50);
  assert.deepEqual([hub.world.isKeyed, hub.status.broadcastState], [false, 'idle']);
});

test('a live broadcast stops by itself at 90 minutes, which is no error', async () => {
  const hub = await inRadioMode();
  await hub.goLive();
  await hub.speak(90 * MINUTE - SECOND);
  assert.equal(hub.status.broadcastState, 'live');
  await hub.speak(3 * SECOND);
  assert.deepEqual([hub.status.broadcastState, hub.world.isKeyed], ['idle', false]);
  assert.deepEqual(await hub.summary(), ['mode_change ok', 'live_start ok', 'live_stop ok time_limit']);
  assert.equal(hub.told.at(-1).reason, 'time_limit');
});

test('a stall is ridden out for up to 10 seconds', async () => {
  const hub = await SimulatedHub.start();
  await hub.goLive();
  hub.pushFrame();
  await hub.advance(9900);
  hub.pushFrame();
  await hub.advance(9999);
  assert.equal(hub.status.broadcastState, 'live');
  await hub.advance(2 + hub.world.latencyMs.playOut);
  assert.equal(hub.status.error.code, 'sender_stalled');
});

test('connecting fails after 15 seconds', async () => {
  const slowAmplifier = { ...AMPLIFIER, warmUpSec: 10 };
  const hub = await SimulatedHub.start({ devices: [slowAmplifier] });
  hub.send('imam', 'goLive', hub.liveArgs('imam'));
  await hub.advance(SECOND);
  hub.process.frozenUntilMs = hub.clock.uptimeMs + 20 * SECOND;
  await hub.advance(21 * SECOND);
  assert.equal(hub.status.broadcastState, 'error');
  assert.ok(!hub.told.some(({ type }) => type === 'onAir'));
});

test('a broadcast that made no sound is logged as failed', async () => {
  const hub = await SimulatedHub.start();
  await hub.goLive();
  await hub.command('imam', 'stop');
  hub.break('speaker');
  assert.equal(await hub.play(SERMON), 'output_lost');
  assert.deepEqual(await hub.summary(), ['live_start failed no_sound', 'play failed output_lost']);
});

test('an error survives a restart, until someone who may broadcast acknowledges it', async () => {
  const hub = await SimulatedHub.start();
  hub.break('download');
  await hub.play(SERMON);
  await hub.advance(SECOND);
  await hub.restart();
  assert.equal(hub.status.error.code, 'download_failed');
  assert.equal(await hub.command('listener', 'acknowledge'), 'not_permitted');
  assert.equal(await hub.goLive('muezzin'), 'unacknowledged_error');
  assert.equal(await hub.goLive('muezzin', { acknowledge: true }), 'ok');
  await hub.advance(SECOND);
  assert.equal(hub.status.broadcastState, 'live');
});

test('only the starter or someone over them may stop, and only the broadcast they meant', async () => {
  const hub = await SimulatedHub.start();
  await hub.play(SERMON, 'player');
  assert.equal(await hub.command('muezzin', 'stop'), 'not_your_broadcast');
  assert.equal(await hub.command('stranger', 'stop'), 'not_a_member');
  assert.equal(await hub.command('admin', 'stop', { broadcastId: 'an-earlier-one' }), 'nothing_on_air');
  assert.equal(await hub.command('admin', 'stop'), 'ok');
  const { userId, detail } = (await hub.log()).at(-1);
  assert.deepEqual([userId, detail], ['admin', 'sermon; stopped; 0 s']);
});

test('losing the membership ends the broadcast at once', async () => {
  const hub = await SimulatedHub.start();
  await hub.play(SERMON, 'player');
  const configuring = hub.configure({ members: MEMBERS.filter(({ userId }) => userId !== 'player') });
  assert.equal(hub.world.playing.size, 0);
  await configuring;
  assert.deepEqual(await hub.summary(), ['play ok', 'play failed permission_withdrawn']);
});

test('a repeated command acts once, and a late one not at all', async () => {
  const hub = await SimulatedHub.start();
  assert.equal(await hub.command('imam', 'soundTest', {}, { id: 'same' }), 'ok');
  await hub.advance(MINUTE);
  assert.equal(await hub.command('imam', 'soundTest', {}, { id: 'same' }), 'ok');
  const deadlineMs = hub.clock.uptimeMs - 1;
  assert.equal(await hub.command('imam', 'soundTest', {}, { deadlineMs }), 'hub_unreachable');
  await hub.advance(MINUTE);
  assert.equal(hub.world.heard.length, 1);
});

test('a repeat acts once across a restart, and an id cannot be used for something else', async () => {
  const hub = await SimulatedHub.start();
  const play = (what) =>
    hub.command('imam', 'play', { recordingId: what.id, recording: what }, { id: 'same' });
  assert.equal(await play(ADHAN), 'ok');
  await hub.advance(5 * MINUTE);
  await hub.restart();
  assert.equal(await play({ ...ADHAN, title: 'Renamed since' }), 'ok');
  assert.equal(await play(SERMON), 'command_id_reused');
  await hub.advance(MINUTE);
  assert.equal(hub.world.heard.length, 1);
});

test('only the error that was seen is acknowledged', async () => {
  const hub = await SimulatedHub.start();
  hub.break('download');
  await hub.play(SERMON);
  const errorAt = hub.status.error.at;
  await hub.command('player', 'acknowledge', { errorAt });
  await hub.play(SERMON, 'player');
  assert.equal(await hub.command('imam', 'acknowledge', { errorAt }), 'another_error');
  assert.equal(await hub.goLive('imam', { acknowledge: true, errorAt }), 'unacknowledged_error');
  assert.equal(await hub.goLive('imam', { acknowledge: true, errorAt: hub.status.error.at }), 'ok');
});

test('a power cut is dated when it happened, with how long the broadcast had run', async () => {
  for (const [forMs, toleranceMs] of [
    [4500, SECOND],
    [20 * MINUTE, 11 * SECOND],
  ]) {
    const hub = await SimulatedHub.start();
    await hub.goLive();
    await hub.speak(forMs);
    const cutMs = hub.clock.trueNowMs;
    await hub.restart(30 * MINUTE);
    const { action, at, facts } = (await hub.log()).at(-1);
    assert.deepEqual([action, facts.cause, hub.status.error.at], ['live_stop', 'hub_restarted', at]);
    assert.ok(Math.abs(Date.parse(at) - cutMs) <= toleranceMs);
    assert.ok(Math.abs(facts.durationSec * SECOND - forMs) <= toleranceMs);
    assert.equal(await hub.resume(), 'cannot_continue');
  }
});

test('a long download shows its progress, leaves no error, and does not hold up the adhan', async () => {
  const hub = await SimulatedHub.start({ schedule: autoPlay(['dhuhr']) });
  hub.world.latencyMs.download = 70 * SECOND;
  assert.equal(await hub.play(SERMON), 'ok');
  await hub.advance(31.5 * SECOND);
  assert.deepEqual([hub.status.broadcastState, hub.status.broadcast.downloadPercent], ['connecting', 50]);
  await hub.advance(36 * SECOND);
  assert.deepEqual([hub.status.broadcastState, hub.status.broadcast.downloadPercent], ['playing', null]);

  await hub.advanceTo(timeOf('dhuhr') - 20 * SECOND);
  await hub.play(recording('another', 'adhan', 100));
  await hub.advance(5 * MINUTE);
  assert.deepEqual([hub.world.heard.at(-1).fromMs, hub.status.broadcastState], [timeOf('dhuhr'), 'idle']);
});

test('a mode switch is refused with its cause, and a confirmed one survives a power cut', async () => {
  const withoutRadio = await SimulatedHub.start({ hasRadio: false });
  assert.equal(await withoutRadio.command('imam', 'setMode', { mode: 'radio' }), 'no_transmitter');

  const hub = await SimulatedHub.start();
  assert.equal(await hub.command('muezzin', 'setMode', { mode: 'radio' }), 'not_permitted');
  for (const [part, code] of Object.entries({
    rigctld: 'radio_no_answer',
    radio: 'output_lost',
    disk: 'hub_disk_failed',
  })) {
    hub.break(part);
    assert.equal(await hub.command('imam', 'setMode', { mode: 'radio' }), code);
    assert.equal(hub.status.mode, 'internet');
    hub.break(part, false);
  }
  assert.equal(await hub.command('imam', 'setMode', { mode: 'radio' }), 'ok');
  await hub.restart();
  assert.equal(hub.status.mode, 'radio');
});

test('a transmitter that does not confirm the unkey is an error, and a trouble until it does', async () => {
  const hub = await inRadioMode();
  await hub.play(SERMON);
  hub.send('imam', 'stop');
  hub.break('rigctld');
  await hub.advance(5 * SECOND);
  assert.equal(hub.status.error.code, 'radio_not_unkeyed');
  await hub.command('imam', 'acknowledge');
  assert.deepEqual(hub.troubles, ['radio_not_unkeyed']);
  hub.break('rigctld', false);
  await hub.advance(5 * SECOND);
  assert.deepEqual([hub.troubles, hub.world.isKeyed], [[], false]);
});

test('the amplifier is warm before the sound, cannot be switched off during it, and goes off after', async () => {
  const hub = await SimulatedHub.start({ devices: [AMPLIFIER] });
  const askedMs = hub.clock.trueNowMs;
  await hub.command('imam', 'soundTest');
  assert.deepEqual([hub.world.relays[2], hub.world.heard[0].fromMs - askedMs], [true, 3 * SECOND]);
  assert.equal(await hub.command('imam', 'setDevice', { channel: 2, on: false }), 'amplifier_in_use');
  await hub.advance(MINUTE);
  assert.equal(hub.world.relays[2], false);

  hub.break('board');
  assert.equal(await hub.command('imam', 'soundTest'), 'amplifier_failed');
});

test('a disk that hangs refuses a mode switch, and leaves the hub able to broadcast', async () => {
  const hub = await SimulatedHub.start();
  hub.world.latencyMs.disk = 60 * MINUTE;
  const switching = hub.send('imam', 'setMode', { mode: 'radio' });
  await hub.advance(4 * SECOND);
  assert.deepEqual([switching.answer, hub.status.mode], ['hub_disk_failed', 'internet']);
  assert.equal(await hub.command('imam', 'soundTest'), 'ok');
});
