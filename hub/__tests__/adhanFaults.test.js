// Faults that strike a scheduled adhan at the worst moment.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRAYERS } from '../../core/records.js';
import * as simulation from './support/simulatedHub.js';

const { ADHAN, autoPlay, CAIRO, DAY, device, HOUR, MINUTE, recording, SECOND, SimulatedHub, timeOf } =
  simulation;
const DHUHR = timeOf('dhuhr');
const NEXT_DHUHR = timeOf('dhuhr', '2027-03-16');

const start = (more) =>
  SimulatedHub.start({ atMs: DHUHR - 5 * MINUTE, schedule: autoPlay(['dhuhr']), ...more });
const withAmplifier = (warmUpSec) => ({
  devices: [device('Amplifier', 1, [], { isAmplifier: true, warmUpSec })],
});
/** Each sound's output, and how long after Dhuhr it began. */
const heard = (hub) => hub.world.heard.map(({ output, fromMs }) => [output, fromMs - DHUHR]);
const plays = async (hub) => (await hub.summary()).filter((line) => line.startsWith('play'));

async function startOnRadio(more) {
  const hub = await start(more);
  await hub.command('imam', 'setMode', { mode: 'radio' });
  return hub;
}

function assertSoundedOnce(hub, withinMs) {
  assert.equal(hub.world.heard.length, 1);
  const [[, lateByMs]] = heard(hub);
  assert.ok(lateByMs >= 0 && lateByMs <= withinMs, `${lateByMs} ms late`);
}

test('a relay board that does not answer does not make it late', async () => {
  const hub = await start(withAmplifier(0));
  hub.break('board');
  await hub.advance(HOUR);
  assert.deepEqual(heard(hub), [['speaker', 0]]);
  assert.deepEqual(await plays(hub), ['play failed amplifier_failed', 'play ok']);
});

test('a frozen rigctld is found in time to warm the amplifier', async () => {
  const hub = await startOnRadio(withAmplifier(10));
  hub.break('rigctld');
  await hub.advanceTo(DHUHR - 10 * SECOND);
  assert.equal(hub.world.relays[1], true);
  await hub.advance(HOUR);
  assert.deepEqual(heard(hub), [['speaker', 0]]);
});

test('a recording that arrives within two minutes still sounds, and one that does not is missed', async () => {
  for (const isBackInTime of [true, false]) {
    const hub = await start();
    hub.break('download');
    await hub.configure({ schedule: autoPlay(['dhuhr'], recording('new', 'adhan', 60)) });
    await hub.advanceTo(DHUHR + 20 * SECOND);
    hub.world.latencyMs.download = 30 * SECOND;
    hub.break('download', !isBackInTime);
    await hub.advance(HOUR);
    assert.deepEqual(await plays(hub), [isBackInTime ? 'play ok' : 'play failed missed']);
    if (isBackInTime) assertSoundedOnce(hub, MINUTE);
    else assert.equal(hub.status.adhanAlerts[0].cause, 'download_failed');
  }
});

test('a sound device that is gone for a moment is tried again, and a dead one three times', async () => {
  const hub = await start(withAmplifier(5));
  hub.break('speaker');
  await hub.advanceTo(DHUHR - 6500);
  hub.break('speaker', false);
  await hub.advance(HOUR);
  assert.deepEqual([heard(hub), hub.status.adhanAlerts], [[['speaker', 0]], []]);

  const dead = await start();
  dead.break('speaker');
  await dead.advance(HOUR);
  assert.deepEqual(await plays(dead), Array(3).fill('play failed output_lost'));
  assert.equal(dead.status.adhanAlerts[0].outcome, 'failed');
});

test('a freeze at any step before its first sample only delays it', async () => {
  for (const startHub of [start, startOnRadio]) {
    for (let aheadMs = 50; aheadMs < 8000; aheadMs += 150) {
      const hub = await startHub({ atMs: DHUHR - 15 * SECOND, ...withAmplifier(2) });
      await hub.advanceTo(DHUHR - aheadMs);
      const frozen = hub.freeze(30 * SECOND);
      hub.world.isKeyed = false; // The guard process does this.
      await frozen;
      await hub.advance(3 * MINUTE);
      assertSoundedOnce(hub, 35 * SECOND);
      const [{ fromMs, toMs }] = hub.world.heard;
      assert.equal(toMs - fromMs, ADHAN.durationSec * SECOND, `frozen ${aheadMs} ms ahead`);
    }
  }
});

test('one that played into an unkeyed transmitter while the hub was frozen is logged as failed', async () => {
  const hub = await startOnRadio();
  await hub.advanceTo(DHUHR + 10_500);
  hub.world.isKeyed = false;
  await hub.freeze(3 * MINUTE);
  await hub.advance(MINUTE);
  assert.deepEqual(await plays(hub), ['play ok', 'play failed hub_stalled']);
});

test('a power cut during the warm-up does not lose it', async () => {
  const hub = await start(withAmplifier(10));
  await hub.advanceTo(DHUHR - 5 * SECOND);
  await hub.restart(40 * SECOND);
  await hub.advance(HOUR);
  assertSoundedOnce(hub, MINUTE);
  assert.deepEqual(await plays(hub), ['play ok']);
});

test('a freeze does not use up the time that the disk has to note it', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR - 5 * SECOND);
  await hub.freeze(10 * SECOND);
  await hub.freeze(2 * SECOND);
  await hub.advance(5);
  await hub.restart();
  await hub.advance(HOUR);
  assertSoundedOnce(hub, 10 * SECOND);
});

test('a shutdown leaves one that has not begun for the next start, and does not repeat one that has', async () => {
  for (const [sinceDueMs, log] of [
    [-300, ['play ok']],
    [5 * SECOND, ['play ok', 'play failed hub_restarted']],
  ]) {
    const hub = await startOnRadio();
    await hub.advanceTo(DHUHR + sinceDueMs);
    hub.hub.close();
    await hub.advance(SECOND);
    assert.equal(hub.world.isKeyed, false);
    await hub.restart();
    await hub.advance(HOUR);
    assertSoundedOnce(hub, 5 * SECOND);
    assert.deepEqual(await plays(hub), log);
  }
});

test('one stopped by hand stays stopped, before its first sample or after', async () => {
  for (const [sinceDueMs, log] of [
    [-5 * SECOND, ['play failed skipped']],
    [5 * SECOND, ['play ok', 'play ok stopped']],
  ]) {
    const hub = await start(withAmplifier(10));
    await hub.advanceTo(DHUHR + sinceDueMs);
    await hub.command('player', 'stop');
    await hub.advance(SECOND);
    await hub.restart();
    await hub.advance(HOUR);
    assert.deepEqual(await plays(hub), log);
  }
});

test('an early adhan by hand that was stopped just in time does not count for it', async () => {
  const hub = await startOnRadio();
  await hub.advanceTo(DHUHR - 20 * SECOND);
  await hub.play(ADHAN);
  await hub.advanceTo(DHUHR - 100);
  await hub.command('imam', 'stop');
  await hub.advance(HOUR);
  assert.equal(hub.world.heard.length, 2);
});

test('it follows a live broadcast that was still connecting, and came to nothing', async () => {
  const hub = await startOnRadio();
  await hub.advanceTo(DHUHR - 5200);
  await hub.goLive('imam', { continuable: false });
  await hub.advance(HOUR);
  assertSoundedOnce(hub, 10 * SECOND);
  assert.deepEqual(await plays(hub), ['play ok delayed']);
});

test('a mode switch under way gives way to it', async () => {
  const hub = await start();
  await hub.advanceTo(DHUHR - 2020);
  assert.equal(await hub.command('imam', 'setMode', { mode: 'radio' }), 'busy');
  await hub.advance(HOUR);
  assert.deepEqual([heard(hub), hub.status.mode], [[['speaker', 0]], 'internet']);
});

test('a disk that hangs neither holds it up nor keeps its log from the server', async () => {
  const hub = await start();
  hub.world.latencyMs.disk = DAY;
  await hub.advance(HOUR);
  assert.deepEqual([heard(hub), await plays(hub)], [[['speaker', 0]], ['play ok']]);
});

test('one that new settings move into the past is missed for that reason', async () => {
  const hub = await start();
  await hub.configure({ settings: { ...CAIRO, revision: 2, offsets: { ...CAIRO.offsets, dhuhr: -20 } } });
  assert.equal(hub.status.adhanAlerts[0].cause, 'not_due');
});

test('one moved into the past while someone is live follows the broadcast, whatever else changes', async () => {
  const hub = await start();
  const moved = (revision) => ({
    settings: { ...CAIRO, revision, offsets: { ...CAIRO.offsets, dhuhr: -6 } },
  });
  await hub.goLive();
  await hub.configure(moved(2));
  await hub.speak(5 * MINUTE);
  await hub.configure(moved(3));
  await hub.restart();
  await hub.advance(HOUR);
  assert.deepEqual(await plays(hub), ['play ok delayed']);
});

test('a clock that is wrong for a while, or at a restart, logs no adhan as missed and loses none', async () => {
  const YEAR = 365 * DAY;
  for (const [errorMs, forMs, isAtRestart] of [
    [YEAR, 2500],
    [-YEAR, 2500],
    [5 * HOUR, 2500],
    [-9 * HOUR, 2500],
    [YEAR, HOUR],
    [-YEAR, HOUR],
    [YEAR, 3 * MINUTE, true],
    [-YEAR, HOUR, true],
  ]) {
    const hub = await start({ atMs: DHUHR - 2 * MINUTE - forMs, schedule: autoPlay(PRAYERS) });
    if (isAtRestart) hub.clock.errorMs = errorMs;
    await (isAtRestart ? hub.restart() : hub.setClock({ errorMs }));
    await hub.advance(forMs);
    await hub.setClock({ errorMs: 0 });
    await hub.advance(HOUR);
    assert.deepEqual(
      [heard(hub), await plays(hub)],
      [[['speaker', 0]], ['play ok']],
      `${errorMs} for ${forMs} ms`,
    );
  }
});

test('one that really passed while the clock was wrong is logged as missed', async () => {
  for (const errorMs of [-3 * HOUR, 100 * DAY - 3 * HOUR]) {
    const hub = await start();
    await hub.setClock({ errorMs });
    await hub.advance(HOUR);
    await hub.setClock({ errorMs: 0 });
    await hub.advance(HOUR);
    assert.deepEqual(await plays(hub), ['play failed missed']);
  }
});

test("a clock that ran a day fast does not use up tomorrow's", async () => {
  const hub = await start();
  await hub.setClock({ errorMs: DAY });
  await hub.advance(20 * HOUR);
  await hub.setClock({ errorMs: 0 });
  await hub.advance(5 * HOUR);
  assert.equal(hub.world.heard.at(-1).fromMs, NEXT_DHUHR);
});

test('one that a fast clock called early is not called again, and Home says so', async () => {
  const hub = await start({ atMs: DHUHR - 3 * HOUR - MINUTE });
  await hub.setClock({ errorMs: 3 * HOUR });
  await hub.advance(HOUR);
  await hub.setClock({ errorMs: 0 });
  await hub.advance(3 * HOUR);
  assert.deepEqual(await plays(hub), ['play ok', 'play failed clock_was_wrong']);
  assert.equal(hub.status.adhanAlerts[0].cause, 'clock_was_wrong');
});

test('Home does not show as missed what a fast clock only skipped over', async () => {
  const hub = await start();
  await hub.setClock({ errorMs: HOUR });
  await hub.advance(MINUTE);
  await hub.setClock({ errorMs: 0 });
  assert.deepEqual(hub.status.adhanAlerts, []);
  await hub.advance(HOUR);
  assert.deepEqual([heard(hub), hub.status.adhanAlerts], [[['speaker', 0]], []]);
});

test('one that a fast clock skipped over still waits for a live broadcast', async () => {
  const hub = await start();
  await hub.setClock({ errorMs: HOUR });
  await hub.advance(MINUTE);
  await hub.setClock({ errorMs: 0 });
  await hub.goLive();
  await hub.speak(15 * MINUTE);
  await hub.command('imam', 'stop');
  await hub.advance(MINUTE);
  assert.equal((await plays(hub)).at(-1), 'play ok delayed');
});

test('a clock that jumps a day and back does not repeat one whose offset has moved it ahead', async () => {
  for (const errorMs of [30 * HOUR, -30 * HOUR]) {
    const hub = await start();
    await hub.advanceTo(DHUHR + 3 * MINUTE);
    await hub.configure({ settings: { ...CAIRO, revision: 2, offsets: { ...CAIRO.offsets, dhuhr: 10 } } });
    await hub.setClock({ errorMs });
    await hub.setClock({ errorMs: 0 });
    await hub.advance(HOUR);
    assertSoundedOnce(hub, 0);
  }
});

test('a clock that is months fast for a moment does not make the hub forget that it was called', async () => {
  const hub = await start({ schedule: autoPlay(PRAYERS, recording('short', 'adhan', 10)) });
  await hub.advanceTo(DHUHR + 30 * SECOND);
  await hub.setClock({ errorMs: 90 * DAY + 10 * HOUR });
  await hub.setClock({ errorMs: 0 });
  await hub.advance(HOUR);
  assertSoundedOnce(hub, 0);
});
