import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { check } from '../../core/fields.js';
import { configSchema } from '../../core/protocol/config.js';
import { CALC_METHODS, PERMISSIONS, PRAYERS } from '../../core/records.js';
import { IDLE_STATUS } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { upload, wav } from './support/audio.js';
import { device, settings } from './support/records.js';
import { ok } from './support/server.js';
import { startFrontAndBack } from './support/twoServers.js';

const { front, back, newMosque } = await startFrontAndBack({ limitScale: 100 });

function tell(hub, changes) {
  hub.send({ type: 'status', status: { ...IDLE_STATUS, ...changes } });
  return hub.settle();
}

/** Up to a little past `maxLength`, and often ending just there in something that storage or cleaning may change. */
function nameUpTo(maxLength) {
  const awkward = fc.constantFrom(
    '\ud83d',
    '\ude00',
    '😀',
    '\0',
    '\u200f',
    '\ufeff',
    '\u0085',
    ' ',
    'ﷺ',
    'e\u0301',
    '7',
  );
  const tail = fc.string({ unit: awkward, minLength: 1, maxLength: 3 });
  const atLimit = fc
    .tuple(fc.integer({ min: 1, max: 4 }), tail)
    .map(([room, end]) => 'a'.repeat(maxLength - room) + end);
  return fc.oneof(atLimit, tail, fc.string({ unit: 'binary', minLength: 1 }), fc.integer());
}

const between = (min, max) => fc.oneof(fc.constantFrom(min, max, `${max}`), fc.integer({ min, max }));

describe("a hub's config", { concurrency: true }, () => {
  test('whatever the server accepts, the hub accepts', async () => {
    const [mosque, centre] = [await newMosque(), await newMosque()];
    const call = (...args) => front.call(mosque.admin, ...args);
    const { code } = await ok(front.call(centre.admin, 'POST', `${centre.path}/follow-code`, {}));
    await ok(call('PUT', `${mosque.path}/centre`, { code }));
    const recording = await ok(upload(front, mosque, wav(3)));
    const official = await mosque.newMember();
    const row = { prayer: 'asr', autoPlay: true, recordingId: recording.id };
    await ok(call('PUT', `${mosque.path}/settings`, settings({ schedule: [row] })));
    const revisions = { [`${mosque.path}/settings`]: 1 };

    const change = (method, path, body) => fc.tuple(fc.constant(method), fc.constant(path), body);
    const changes = [
      change('PUT', '/account', fc.record({ displayName: nameUpTo(60) })),
      change(
        'PUT',
        `/recordings/${recording.id}`,
        fc.record({ title: nameUpTo(80), trimStartSec: between(0, 1), trimEndSec: between(2, 3) }),
      ),
      change(
        'PUT',
        `${mosque.path}/devices/lights`,
        fc
          .record({ name: nameUpTo(40), relayChannel: between(1, 16), warmUpSec: between(0, 10) })
          .map(device),
      ),
      change('PUT', `${mosque.path}/sound`, fc.record({ levelling: fc.boolean() })),
      change(
        'PATCH',
        `${mosque.path}/members/${official.id}`,
        fc.record({ grant: fc.subarray(PERMISSIONS) }),
      ),
      change(
        'PUT',
        `${mosque.path}/settings`,
        fc.record({
          lat: fc.double({ min: -60, max: 60 }),
          lng: fc.double({ min: 25, max: 40 }),
          timezone: fc.constantFrom('africa/cairo', 'Etc/GMT-2', 'Europe/Kyiv', 'Asia/Istanbul'),
          calcMethod: fc.constantFrom(...CALC_METHODS),
          offsets: fc.dictionary(fc.constantFrom(...PRAYERS), between(-30, 30)),
          friday: fc.record({ dhuhr: fc.constantFrom(null, '', '1:30', '١٣:١٥'), autoPlay: fc.boolean() }),
          schedule: fc
            .record({ volume: between(10, 100), waitMin: between(0, 5) })
            .map((more) => [{ ...row, ...more }]),
        }),
      ),
    ];
    const accepted = new Set();
    const property = fc.asyncProperty(fc.oneof(...changes), async ([method, path, body]) => {
      const reply = await call(method, path, { ...body, revision: revisions[path] ?? 0 });
      assert.ok(reply.status < 500);
      if (reply.status >= 300) return;
      accepted.add(path);
      revisions[path] = reply.body.revision;
      const config = await mosque.hubConfig();
      const { members, schedule } = check(configSchema, config);
      assert.deepEqual([members, schedule], [config.members, config.schedule]);
    });
    await fc.assert(property, { seed: 1448, numRuns: 150, endOnFailure: true });
    assert.equal(accepted.size, changes.length);
  });

  test('the hub has the settings only once it has stored the latest, online or not', async () => {
    const mosque = await newMosque();
    const hasSettings = async () => (await mosque.status()).hasSettings;
    const save = (revision) =>
      ok(front.call(mosque.admin, 'PUT', `${mosque.path}/settings`, settings({ revision })));
    assert.equal(await hasSettings(), false);
    await tell(mosque.hub, { storedConfig: mosque.hub.all('config')[0].digest });
    assert.equal(await hasSettings(), true);
    await save(0);
    assert.equal(await hasSettings(), false);
    await tell(mosque.hub, { storedConfig: (await mosque.hub.next('config')).digest });

    await mosque.hub.close();
    await waitFor('the last status', async () => !(await mosque.status()).online && hasSettings());
    await save(1);
    assert.equal(await hasSettings(), false);
  });

  test('a new or damaged hub is told the last confirmed mode, and its own default does not replace that', async () => {
    const mosque = await newMosque();
    const [{ digest, confirmed: atFirst }] = mosque.hub.all('config');
    assert.equal(atFirst, null);
    const confirmed = { mode: 'radio', volumes: { speaker: 40, radio: 100 } };
    await tell(mosque.hub, { ...confirmed, storedConfig: digest });
    await waitFor('the mode', async () => (await (await mosque.redial()).next('config')).confirmed);

    const { hub, pairingCode } = await back.newHub();
    await ok(front.call(mosque.admin, 'PUT', `${mosque.path}/hub`, { pairingCode }));
    assert.deepEqual((await hub.next('config')).confirmed, confirmed);
  });

  test('a command reads no config, unless the hub turns out to have missed a change', async () => {
    const mosque = await newMosque({ obedient: false });
    const reply = mosque.command('test', {}, await mosque.newMember(['play']));
    const command = await mosque.hub.next('command');
    assert.equal((await mosque.hubConfig()).members.length, 1);
    mosque.hub.answer(command, { error: { code: 'not_a_member' } });
    await reply;
    assert.equal((await mosque.hub.next('config')).config.members.length, 2);
  });
});
