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

test('one that has waited long still follows after a restart, but not after a long power cut', async () => {
  for (const [offMs, last] of [
    [SECOND, 'play ok delayed'],
    [90 * SECOND, 'play ok delayed'],
    [10 * MINUTE, 'play failed missed'],
  ]) {
    const hub = await start({ atMs: DHUHR - MINUTE });
    await hub.goLive();
    await hub.speak(8 * MINUTE);
    await hub.restart(offMs);
    await hub.advance(HOUR);
    assert.deepEqual(
      (await hub.summary()).filter((line) => line.startsWith('play')),
      [last],
    );
  }
});

test('it keeps waiting through a break in the live broadcast, and follows one that is not continued', async () => {
  const hub = await start({ atMs: DHUHR - MINUTE });
  await hub.goLive();
  await hub.speak(5 * MINUTE);
  hub.order('liveLost', { cause: 'sender_lost' });
  await hub.advance(20 * SECOND);
  assert.deepEqual([hub.status.broadcastState, hub.status.waitingAdhan], ['error', 'dhuhr']);
  assert.equal(await hub.resume(), 'ok');
  await hub.speak(MINUTE);
  assert.deepEqual(startTimes(hub), []);
  hub.order('liveLost', { cause: 'sender_lost' });
  await hub.advance(MINUTE);
  assert.equal(startTimes(hub).length, 1);
});

const waitingForCall = {
  schedule: [{ prayer: 'dhuhr', autoPlay: true, recording: ADHAN, waitMin: 5, volume: 40 }],
};

test('one that waits for a live call sounds at its own volume when none comes, also across a restart', async () => {
  const hub = await start(waitingForCall);
  await hub.advanceTo(DHUHR + 3 * MINUTE);
  await hub.restart();
  assert.equal(hub.status.awaitingCall, 'dhuhr');
  await hub.advance(HOUR);
  assert.deepEqual(
    adhansHeard(hub).map(({ fromMs, volume }) => [fromMs, volume]),
    [[DHUHR + 5 * MINUTE, 0.4]],
  );
  assert.deepEqual([hub.status.awaitingCall, await hub.summary()], [null, ['play ok']]);
});

test('a marked call stands for it, unless it fails early or comes long before its time', async () => {
  for (const [fromMs, lengthMs, end, starts] of [
    [3 * MINUTE, 3 * MINUTE, 'liveStop', []],
    [MINUTE, 40 * SECOND, 'liveLost', []],
    [-3 * MINUTE, 2 * MINUTE, 'liveStop', []],
    [MINUTE, 10 * SECOND, 'liveLost', [DHUHR + 5 * MINUTE]],
    [-20 * MINUTE, 2 * MINUTE, 'liveStop', [DHUHR + 5 * MINUTE]],
  ]) {
    const hub = await start(waitingForCall);
    await hub.advanceTo(DHUHR + fromMs);
    await hub.goLive('imam', { skipAdhan: 'dhuhr' });
    await hub.speak(lengthMs);
    hub.order(end, { cause: 'sender_lost' });
    await hub.advance(HOUR);
    assert.deepEqual(startTimes(hub), starts, `${end} after ${lengthMs} ms from ${fromMs} ms`);
  }
});

test('one that has sounded stays done when its time is moved ahead', async () => {
  const hub = await start();
  assert.deepEqual(hub.status.adhansDone, []);
  await hub.advanceTo(DHUHR + 3 * MINUTE);
  await hub.configure({ settings: withOffset(20) });
  assert.deepEqual(hub.status.adhansDone, [{ date: DATE, prayer: 'dhuhr' }]);
});

test("Friday's has its own time and switch, and switching that on afterwards reports no miss", async () => {
  const jumuahMs = Date.parse('2027-03-19T13:15+02:00');
  const withFriday = (autoPlay) => ({ settings: { ...CAIRO, friday: { dhuhr: '13:15', autoPlay } } });
  const hub = await start({
    atMs: jumuahMs - 3 * HOUR,
    devices: [device('Fans', 1, [['dhuhr', 10, 20]])],
    ...withFriday(false),
  });
  await hub.advanceTo(jumuahMs + 15 * MINUTE);
  await hub.configure(withFriday(true));
  assert.deepEqual([await hub.summary(), hub.world.relays[1]], [['rule_fire ok'], true]);
  await hub.advance(7 * DAY);
  assert.deepEqual(startTimes(hub).slice(-2), [timeOf('dhuhr', '2027-03-25'), jumuahMs + 7 * DAY]);
});

test('the speaker may skip the adhan that waits', async () => {
  const hub = await start({ atMs: DHUHR - MINUTE });
  await hub.goLive();
  await hub.speak(5 * MINUTE);
  hub.order('liveStop', { skipAdhan: true });
  await hub.advance(HOUR);
  assert.deepEqual(startTimes(hub), []);
  assert.deepEqual(await hub.summary(), ['live_start ok', 'live_stop ok stopped', 'play failed skipped']);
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
  assert.equal(await hub.command('listener', 'stop'), 'not_permitted');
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

test('one that may have sounded while the disk took no writes is not logged as missed', async () => {
  const hub = await start();
  hub.break('disk');
  await hub.advanceTo(DHUHR + HOUR);
  await hub.restart();
  assert.deepEqual([await hub.summary(), hub.status.adhanAlerts], [['play failed adhan_unrecorded'], []]);
  assert.deepEqual(hub.status.troubles, [{ code: 'hub_disk_failed', params: {} }]);
});

test('settings that the disk refused are stored as soon as it works again', async () => {
  const hub = await start();
  hub.break('disk');
  await hub.configure({ schedule: [] });
  assert.notEqual(hub.status.storedConfig, hub.digest);
  hub.break('disk', false);
  await hub.advance(MINUTE);
  assert.deepEqual([hub.status.storedConfig, hub.status.troubles], [hub.digest, []]);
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
  await hub.restart();
  assert.deepEqual(hub.status.dayTable, { revision: 1, lastDate: '2027-03-22' });
});

test('a day table is not used for other settings under the same revision, as after a restored backup', async () => {
  for (const minutes of [-1, 20]) {
    const hub = await start();
    await hub.command('imam', 'putDayTable', { revision: 1, days: computeDays(CAIRO, DATE, 8) });
    await hub.configure({ settings: { ...withOffset(minutes), revision: 1 } });
    await hub.advance(2 * HOUR);
    assert.deepEqual([hub.status.dayTable, startTimes(hub)], [null, [DHUHR + minutes * MINUTE]]);
  }
});
