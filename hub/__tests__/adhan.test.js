import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import * as simulation from './support/simulatedHub.js';

const { ADHAN, autoPlay, CAIRO, DATE, DAY, device, HOUR, MINUTE, SECOND, SERMON, SimulatedHub, timeOf } =
  simulation;
const DHUHR = timeOf('dhuhr');

const start = (more) => SimulatedHub.start({ schedule: autoPlay(['dhuhr']), ...more });
const adhansHeard = (hub) => hub.world.heard.filter(({ source }) => source.path?.category === 'adhan');
const startTimes = (hub) => adhansHeard(hub).map(({ fromMs }) => fromMs);
const withOffset = (dhuhr) => ({ ...CAIRO, revision: 2, offsets: { ...CAIRO.offsets, dhuhr } });

for (const mode of ['internet', 'radio']) {
  test(`${mode}: the first sample is at the prayer's time, after warm-up or lead-in, and ends a recording`, async () => {
    const hub = await start({ devices: [device('Amplifier', 1, [], { isAmplifier: true, warmUpSec: 10 })] });
    await hub.command('imam', 'setMode', { mode });
    await hub.advanceTo(DHUHR - MINUTE);
    await hub.play(SERMON);
    await hub.advanceTo(timeOf('dhuhr', '2027-03-16') + HOUR);
    assert.deepEqual(startTimes(hub), [DHUHR, timeOf('dhuhr', '2027-03-16')]);
    assert.ok(hub.world.heard[0].toMs < DHUHR);
    assert.ok((await hub.summary()).includes('play ok gave_way_to_adhan'));
  });
}

test('it sounds once, whatever restarts and offsets follow', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR + 10 * SECOND);
  await hub.restart();
  await hub.configure({ settings: withOffset(5) });
  await hub.advance(HOUR);
  assert.deepEqual(hub.status.adhanAlerts, [
    { date: DATE, prayer: 'dhuhr', outcome: 'failed', cause: 'hub_restarted' },
  ]);
  await hub.setClock({ errorMs: -2 * HOUR });
  await hub.advance(3 * HOUR);
  assert.deepEqual(startTimes(hub), [DHUHR]);
});

test('a restart, a new offset or a clock set back in its last second does not lose it or make it early', async () => {
  const restarted = await start();
  await restarted.advanceTo(DHUHR - 1500);
  await restarted.restart(500);
  await restarted.advance(HOUR);
  assert.deepEqual([startTimes(restarted), await restarted.summary()], [[DHUHR], ['play ok']]);

  const moved = await start();
  await moved.advanceTo(DHUHR - SECOND);
  await moved.configure({ settings: withOffset(5) });
  await moved.advance(HOUR);
  assert.deepEqual(startTimes(moved), [DHUHR + 5 * MINUTE]);

  const corrected = await start();
  await corrected.setClock({ errorMs: 10 * MINUTE });
  await corrected.advanceTo(DHUHR - 10 * MINUTE - SECOND);
  await corrected.setClock({ errorMs: 0 });
  await corrected.advance(HOUR);
  assert.deepEqual(startTimes(corrected), [DHUHR]);
});

test('it waits for a live broadcast and is logged as delayed', async () => {
  const hub = await start({ atMs: DHUHR - MINUTE });
  await hub.goLive();
  await hub.speak(20 * MINUTE);
  assert.deepEqual([hub.status.waitingAdhan, startTimes(hub)], ['dhuhr', []]);
  await hub.command('imam', 'stop');
  await hub.advance(SECOND);
  assert.deepEqual([hub.status.broadcast.kind, hub.status.waitingAdhan], ['adhan', null]);
  const { action, result, detail, userId } = (await hub.log()).at(-1);
  assert.deepEqual([action, result, detail, userId], ['play', 'ok', 'delayed', null]);
});

test('the speaker may skip the adhan that waits', async () => {
  const hub = await start({ atMs: DHUHR - MINUTE });
  await hub.goLive();
  await hub.speak(5 * MINUTE);
  hub.hub.liveStopped({ broadcastId: hub.status.broadcast.id, skipAdhan: true });
  await hub.advance(HOUR);
  assert.deepEqual(startTimes(hub), []);
  assert.deepEqual(await hub.summary(), ['live_start ok', 'play failed skipped', 'live_stop ok stopped']);
});

test("Fajr's is missed when a live broadcast lasts past sunrise", async () => {
  const hub = await start({ atMs: timeOf('fajr') - MINUTE, schedule: autoPlay(['fajr']) });
  await hub.goLive();
  await hub.speak(timeOf('sunrise') - hub.clock.trueNowMs + SECOND);
  await hub.command('imam', 'stop');
  await hub.advance(HOUR);
  assert.deepEqual(startTimes(hub), []);
  assert.equal(hub.status.adhanAlerts[0].cause, 'live_ran_over');
  assert.ok((await hub.log()).some(({ result, detail }) => result === 'failed' && detail === 'missed'));
});

test('it is skipped when an adhan is already playing', async () => {
  const hub = await start({ atMs: DHUHR - MINUTE });
  await hub.play(ADHAN);
  await hub.advance(HOUR);
  assert.equal(adhansHeard(hub).length, 1);
  assert.deepEqual(await hub.summary(), ['play ok', 'play failed skipped']);
});

test('an unacknowledged error does not block it, and shows again afterwards', async () => {
  const hub = await start();
  await hub.goLive();
  await hub.advanceTo(DHUHR + SECOND);
  assert.deepEqual([hub.status.broadcastState, hub.status.error], ['playing', null]);
  assert.equal(await hub.command('muezzin', 'stop'), 'not_permitted');
  assert.equal(await hub.command('player', 'stop'), 'ok');
  assert.equal(hub.status.error.code, 'sender_stalled');
});

test('it moves to the speaker output when the radio fails, before or during it', async () => {
  const before = await start();
  await before.command('imam', 'setMode', { mode: 'radio' });
  before.break('radio');
  await before.advanceTo(DHUHR + HOUR);
  assert.deepEqual(
    adhansHeard(before).map(({ output, fromMs }) => [output, fromMs]),
    [['speaker', DHUHR]],
  );
  assert.deepEqual(await before.summary(), ['mode_change ok', 'play failed output_lost', 'play ok']);

  const during = await start();
  await during.command('imam', 'setMode', { mode: 'radio' });
  await during.advanceTo(DHUHR + 30 * SECOND);
  during.world.isKeyed = false;
  await during.advance(HOUR);
  const [radio, speaker] = adhansHeard(during);
  assert.deepEqual([radio.output, speaker.output], ['radio', 'speaker']);
  assert.ok(speaker.source.startSec > 27 && speaker.source.startSec <= 30, 'goes on from before the drop');
  assert.equal(during.status.error.code, 'radio_dropped');
});

test('after a reboot it waits for a trusted clock, and is missed past two minutes', async () => {
  for (const [trustedAfterMs, summary] of [
    [110 * SECOND, ['play ok']],
    [125 * SECOND, ['play failed missed']],
  ]) {
    const hub = await start();
    hub.isClockTrusted = false;
    await hub.restart();
    await hub.advanceTo(DHUHR + trustedAfterMs);
    assert.deepEqual([startTimes(hub), hub.status.clockTrusted], [[], false]);
    await hub.setClock({ isTrusted: true });
    await hub.advance(HOUR);
    assert.deepEqual(await hub.summary(), summary);
  }
});

test('every adhan of a week without power is logged as missed, and none from before auto-play was on', async () => {
  const hub = await start({ schedule: autoPlay(PRAYERS) });
  await hub.restart(7 * DAY);
  assert.deepEqual(await hub.summary(), Array(35).fill('play failed missed'));
});

test('a full disk does not silence it, and a restart does not then double it', async () => {
  const hub = await start();
  hub.break('disk');
  await hub.advanceTo(DHUHR + 20 * SECOND);
  await hub.restart();
  await hub.advance(HOUR);
  assert.deepEqual(startTimes(hub), [DHUHR]);
});

test('a replaced hub calls no more adhans', async () => {
  const hub = await start();
  hub.hub.forgetMosque();
  await hub.advance(SECOND);
  await hub.restart();
  await hub.advance(DAY);
  assert.deepEqual(hub.world.heard, []);
});

test('a day table is taken only if it is current and makes no prayer early', async () => {
  const hub = await start();
  const days = computeDays(CAIRO, DATE, 8);
  const put = (userId, revision, table) => hub.command(userId, 'putDayTable', { revision, days: table });
  const early = { ...days[0], maghrib: new Date(timeOf('maghrib') - MINUTE).toISOString() };
  assert.equal(await put('listener', 1, days), 'not_permitted');
  assert.equal(await put('imam', 0, days), 'stale_revision');
  assert.equal(await put('imam', 1, [early]), 'wrong_day_table');
  assert.equal(await put('imam', 1, [{ ...days[0], date: '2027-13-45' }]), 'wrong_day_table');
  assert.equal(await put('imam', 1, days), 'ok');
  assert.deepEqual(hub.status.dayTable, { revision: 1, lastDate: '2027-03-22' });
  await hub.configure({ settings: withOffset(5) });
  assert.equal(hub.status.dayTable, null);
});
