import assert from 'node:assert/strict';
import { test } from 'node:test';
import { autoPlay, MINUTE, SECOND, SimulatedHub, timeOf } from './support/simulatedHub.js';

const setVolume = (hub, userId, output, percent) => hub.command(userId, 'setVolume', { output, percent });

test("a volume outlasts a restart, but a speaker's own lasts only for their broadcast", async () => {
  const hub = await SimulatedHub.start();
  assert.equal(await setVolume(hub, 'muezzin', 'speaker', 10), 'not_permitted');
  assert.equal(await setVolume(hub, 'imam', 'speaker', 101), 'bad_volume');
  assert.equal(await setVolume(hub, 'imam', 'speaker', 60), 'ok');
  await hub.restart();
  assert.deepEqual(hub.world.volumes, { speaker: 0.6, radio: 1 });

  await hub.goLive('muezzin');
  assert.equal(await setVolume(hub, 'muezzin', 'radio', 10), 'not_permitted');
  assert.equal(await setVolume(hub, 'muezzin', 'speaker', 10), 'ok');
  assert.deepEqual([hub.status.volumes.speaker, hub.world.volumes.speaker], [10, 0.1]);
  await hub.command('muezzin', 'stop');
  assert.deepEqual([hub.status.volumes.speaker, hub.world.volumes.speaker], [60, 0.6]);
});

test('an output in use that is turned right down is a trouble', async () => {
  const hub = await SimulatedHub.start();
  await setVolume(hub, 'imam', 'radio', 0);
  assert.deepEqual(hub.troubles, []);
  await hub.command('imam', 'setMode', { mode: 'radio' });
  assert.deepEqual(hub.troubles, ['volume_off']);
});

test('a mosque with its own mixer switches levelling off', async () => {
  for (const levelling of [true, false]) {
    const hub = await SimulatedHub.start({ sound: { levelling } });
    await hub.goLive();
    await hub.speak(SECOND);
    assert.equal(hub.world.heard[0].levelling, levelling);
  }
});

test("a manager may stop an official's broadcast but not an admin's, and the speaker is told who did", async () => {
  const hub = await SimulatedHub.start();
  await hub.goLive('admin');
  assert.equal(await hub.command('manager', 'stop'), 'not_your_broadcast');
  await hub.command('admin', 'stop');
  assert.equal(hub.told.at(-1).stoppedByName, null);
  await hub.goLive('muezzin');
  assert.equal(await hub.command('manager', 'stop'), 'ok');
  assert.deepEqual([hub.told.at(-1).reason, hub.told.at(-1).stoppedByName], ['stopped', 'manager']);
});

test('in the last 15 minutes a tap begins the next 90, with no gap in the sound', async () => {
  const hub = await SimulatedHub.start({ confirmed: { mode: 'radio' } });
  await hub.goLive();
  for (const minutes of [74, 2, 0]) {
    await hub.speak(minutes * MINUTE);
    hub.order('liveRenew');
  }
  await hub.speak(91 * MINUTE);
  const [{ fromMs, toMs }, ...others] = hub.world.heard;
  assert.deepEqual([Math.round((toMs - fromMs) / MINUTE), others], [76 + 90, []]);
  assert.deepEqual(await hub.summary(), [
    'live_start ok',
    'live_stop ok renewed',
    'live_start ok renewed',
    'live_stop ok time_limit',
  ]);
});

test('a forgotten microphone is warned, then ended, and the adhan follows', async () => {
  const hub = await SimulatedHub.start({ atMs: timeOf('maghrib') - MINUTE, schedule: autoPlay(['maghrib']) });
  const isWarned = () => hub.told.at(-1).warnings.includes('nobody_speaking');
  await hub.goLive();
  for (const answer of [() => hub.order('liveStillHere'), () => hub.speak(SECOND), () => {}]) {
    await hub.speak(8.9 * MINUTE, { isSilent: true });
    assert.deepEqual([isWarned(), hub.told.at(-1).silentEndsInMs], [false, null]);
    await hub.speak(30 * SECOND, { isSilent: true });
    assert.ok(isWarned() && hub.told.at(-1).silentEndsInMs < MINUTE);
    await answer();
  }

  // A break is no sign of life.
  hub.hub.live.linkClosed();
  await hub.advance(SECOND);
  await hub.resume();
  await hub.speak(40 * SECOND, { isSilent: true });
  assert.deepEqual([hub.told.at(-1).reason, hub.told.at(-1).error], ['nobody_spoke', null]);
  assert.deepEqual((await hub.summary()).slice(-2), ['live_stop ok nobody_spoke', 'play ok delayed']);
});
