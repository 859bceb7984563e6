import assert from 'node:assert/strict';
import { test } from 'node:test';
import { autoPlay, CAIRO, MINUTE, SimulatedHub, timeOf } from './support/simulatedHub.js';

const confirmed = { mode: 'radio', volumes: { speaker: 40, radio: 70 } };
const choicesOf = ({ status: { mode, volumes } }) => ({ mode, volumes });

test('the status names only a config that is on the disk', async () => {
  const hub = await SimulatedHub.start();
  const first = hub.digest;
  hub.break('disk');
  await hub.configure({ schedule: autoPlay(['asr']) });
  assert.deepEqual([hub.status.storedConfig, hub.troubles], [first, ['hub_disk_failed']]);
  hub.break('disk', false);
  await hub.advance(MINUTE);
  assert.deepEqual([hub.status.storedConfig, hub.troubles], [hub.digest, []]);
});

test('a refused config is a trouble until one is accepted', async () => {
  const hub = await SimulatedHub.start();
  const first = hub.digest;
  await hub.configure({ settings: { ...CAIRO, calcMethod: 'FromALaterRelease' } });
  assert.deepEqual([hub.status.storedConfig, hub.troubles], [first, ['config_refused']]);
  await hub.configure({ settings: CAIRO });
  assert.deepEqual([hub.status.storedConfig, hub.troubles], [hub.digest, []]);
});

test('only a new or damaged hub takes the mode and volumes that the mosque last had', async () => {
  assert.deepEqual(choicesOf(await SimulatedHub.start({ confirmed })), confirmed);

  const hub = await SimulatedHub.start();
  await hub.configure({}, confirmed);
  assert.deepEqual(choicesOf(hub), { mode: 'internet', volumes: { speaker: 100, radio: 100 } });
  hub.world.files.set('state.json', hub.world.files.get('state.json').slice(0, 20));
  await hub.restart();
  assert.equal(hub.status.storedConfig, null);
  await hub.configure({}, confirmed);
  assert.deepEqual([choicesOf(hub), hub.troubles], [confirmed, ['state_recovered']]);
});

test("a radio mosque's new hub says that it has no transmitter, and calls the adhan on its speakers", async () => {
  const hub = await SimulatedHub.start({ confirmed, hasRadio: false, schedule: autoPlay(['dhuhr']) });
  assert.deepEqual(hub.troubles, ['no_transmitter']);
  await hub.advanceTo(timeOf('dhuhr') + MINUTE);
  const [{ output, fromMs }] = hub.world.heard;
  assert.deepEqual([output, fromMs, hub.troubles], ['speaker', timeOf('dhuhr'), ['no_transmitter']]);

  await hub.advance(5 * MINUTE);
  await hub.command('imam', 'acknowledge');
  await hub.command('imam', 'setMode', { mode: 'internet' });
  assert.deepEqual(hub.troubles, []);
});
