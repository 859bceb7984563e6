// What the first release stored, and its backups, open whole.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { createApi } from '../client/api.js';
import { PERMISSIONS } from '../core/records.js';
import { device, settings } from '../server/__tests__/support/records.js';
import { addMosque, downloadRecording, openSite } from './support/operator.js';
import { FIRST_FORMATS, unlessInHistory, unpackRelease } from './support/released.js';
import { startPostgres } from './support/services.js';
import { makeSpeech, toWav } from './support/speech.js';
import { signUp, uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

const postgres = await startPostgres();
after(() => postgres.stop());

const audio = toWav(makeSpeech({ seconds: 3, seed: 1 }));
const STORAGES = {
  SQLite: async (folder) => ['--data', folder],
  PostgreSQL: async (folder) => ['--data', folder, '--database', await postgres.createDatabase()],
};

async function readAll(api, id) {
  const calls = [
    api.getMosque(id),
    api.listMembers(id),
    api.listRecordings(id),
    api.listDevices(id),
    api.getLog(id),
  ];
  // An admin holds every permission, whichever those are.
  const text = JSON.stringify(await Promise.all(calls));
  return JSON.parse(text, (key, value) => (value?.role === 'admin' ? { ...value, perms: 'all' } : value));
}

/** `now` without the fields that `old` did not have. */
function inShapeOf(old, now) {
  if (old === null || typeof old !== 'object') return now;
  if (Array.isArray(old)) return now.map((item, index) => inShapeOf(old[index], item));
  return Object.fromEntries(Object.keys(old).map((key) => [key, inShapeOf(old[key], now[key])]));
}

async function useFirstRelease(site, storage, hubFlags) {
  const released = { script: unpackRelease(FIRST_FORMATS, join(site.dir, 'release')) };
  const server = await site.startServer(storage, released);
  const hub = await site.startHub(server.url, hubFlags, released);
  const admin = await addMosque(server.url, hub);
  const { api, mosque } = admin;
  const invite = () => api.createInvite(mosque.id, ['play']);
  await (await signUp(server.url)).api.redeemInvite((await invite()).code);
  const recording = await uploadRecording(admin, mosque.id, audio, { title: 'أذان الفجر', trimStartSec: 1 });
  await api.saveSettings(
    mosque.id,
    settings({ schedule: [{ prayer: 'fajr', autoPlay: false, recordingId: recording.id }] }),
  );
  await api.saveDevice(mosque.id, device({ id: 'lights', rules: [] }));
  await api.call('POST', `/mosques/${mosque.id}/hub/mode`, { mode: 'radio' });
  await waitFor('the log', async () => (await api.getLog(mosque.id)).entries.length > 0);
  const left = { admin, recording, openInvite: await invite(), stored: await readAll(api, mosque.id) };
  await hub.stop();
  assert.equal(
    (await site.run(['server', 'backup', join(site.dir, 'backup'), ...storage], released)).code,
    0,
  );
  await server.stop();
  return left;
}

describe('after an upgrade', { concurrency: true, skip: unlessInHistory(FIRST_FORMATS) }, () => {
  for (const [engine, newStorage] of Object.entries(STORAGES)) {
    test(`${engine}, its backup and the hub have all that they had`, async (t) => {
      const site = await openSite(t);
      const [original, restored] = await Promise.all(
        ['old', 'new'].map((name) => newStorage(join(site.dir, name))),
      );
      const radio = [
        '--radio',
        `file:${join(site.dir, 'radio.wav')}`,
        '--ptt',
        'simulated',
        '--frequency',
        '454.1',
      ];
      const hubFlags = [
        '--data',
        join(site.dir, 'hub'),
        '--speaker',
        `file:${join(site.dir, 'speaker.wav')}`,
        ...radio,
        '--relays',
        'simulated',
      ];
      const { admin, recording, openInvite, stored } = await useFirstRelease(site, original, hubFlags);
      assert.equal((await site.run(['server', 'restore', join(site.dir, 'backup'), ...restored])).code, 0);

      for (const storage of [original, restored]) {
        const server = await site.startServer(storage);
        const api = createApi({ server: server.url, token: admin.token });
        const { id } = admin.mosque;
        assert.deepEqual(inShapeOf(stored, await readAll(api, id)), stored);
        assert.deepEqual((await api.getMosque(id)).perms, PERMISSIONS);
        assert.ok((await downloadRecording({ api }, recording.id)).equals(audio));
        assert.equal(
          (await api.login({ email: admin.email, password: admin.password })).user.id,
          admin.user.id,
        );
        assert.match((await api.listInvites(id))[0].id, /^\w+$/);
        assert.deepEqual((await (await signUp(server.url)).api.redeemInvite(openInvite.code)).perms, [
          'play',
        ]);
        await waitFor('the loudness', async () => (await api.listRecordings(id))[0].mix === '+');

        const hub = site.start(['hub', '--server', server.url, '--trust-clock', ...hubFlags]);
        const status = await waitFor('the hub to have its settings', async () => {
          const record = await api.call('GET', `/mosques/${id}/hub`);
          return record.online && record.hasSettings && record;
        });
        assert.deepEqual([status.mode, status.troubles], ['radio', []]);
        await hub.stop();
        await server.stop();
      }
    });
  }
});
