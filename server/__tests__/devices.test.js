import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IDLE_STATUS } from '../../e2e/support/scriptedPeers.js';
import { device, tally, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer();
const save = (mosque, id, changes) =>
  server.call(mosque.admin, 'PUT', `${mosque.path}/devices/${id}`, device(changes));
const list = (mosque) => ok(server.call(mosque.admin, 'GET', `${mosque.path}/devices`));
const remove = (mosque, id) => server.call(mosque.admin, 'DELETE', `${mosque.path}/devices/${id}`);

test('a device and its rules reach the hub, and its state comes from there', async () => {
  const mosque = await server.newMosque();
  const saved = await ok(save(mosque, 'amp', { name: 'مكبر الصوت', relayChannel: '٢', isAmplifier: true }));
  const forHub = {
    id: 'amp',
    name: 'مكبر الصوت',
    relayChannel: 2,
    isAmplifier: true,
    warmUpSec: 3,
    rules: [{ deviceId: 'amp', ...device().rules[0] }],
  };
  assert.deepEqual(saved, { ...forHub, mosqueId: mosque.id, revision: 1, isOn: false });
  assert.deepEqual((await mosque.hubConfig()).devices, [forHub]);

  mosque.hub.send({ type: 'status', status: { ...IDLE_STATUS, channels: { 2: true } } });
  await mosque.hub.settle();
  assert.deepEqual(await list(mosque), [{ ...saved, isOn: true }]);

  await ok(remove(mosque, 'amp'));
  await ok(remove(mosque, 'amp'));
  assert.deepEqual((await mosque.hubConfig()).devices, []);
});

test('a channel has one device, also under concurrent requests', async () => {
  const mosque = await server.newMosque();
  assert.deepEqual(tally(await times(6, (index) => save(mosque, `fan${index}`))), {
    ok: 1,
    channel_taken: 5,
  });
});

test('a draft neither overwrites a newer change nor brings back a deleted device, and may be repeated', async () => {
  const mosque = await server.newMosque();
  const created = await ok(save(mosque, 'lights'));
  assert.deepEqual(await ok(save(mosque, 'lights')), created);
  const renamed = await ok(save(mosque, 'lights', { ...created, name: 'Hall' }));
  assert.equal((await save(mosque, 'lights', { ...created, name: 'Yard' })).code, 'stale_revision');
  assert.deepEqual(await list(mosque), [renamed]);
  await ok(remove(mosque, 'lights'));
  assert.equal((await save(mosque, 'lights', renamed)).code, 'stale_revision');
});

test("an id reaches only its own mosque's device", async () => {
  const [mosque, other] = await times(2, () => server.newMosque());
  const own = await ok(save(mosque, 'lights'));
  await ok(save(other, 'lights', { name: 'Theirs' }));
  await ok(remove(other, 'lights'));
  assert.deepEqual(await list(mosque), [own]);
});
