import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, open, readdir, rm, stat } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { after, describe, test } from 'node:test';
import { createApi } from '../client/api.js';
import {
  addMosque,
  addMosqueWithScriptedHub,
  downloadRecording,
  openSite,
  wholeLog,
} from './support/operator.js';
import { logEntry, ScriptedHub, ScriptedSender } from './support/scriptedPeers.js';
import { startPostgres } from './support/services.js';
import { toWav } from './support/speech.js';
import { uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

const postgres = await startPostgres();
after(() => postgres.stop());

const sound = (level) =>
  toWav(Int16Array.from({ length: 48_000 }, (_, index) => level * 4000 * Math.sin(index / 10)));
const STORAGES = {
  SQLite: async (folder) => ['--data', folder],
  PostgreSQL: async (folder) => {
    const url = (await postgres.createDatabase()).replace('postgres@', 'postgres:p%40ss@');
    return ['--data', folder, '--database', url, '--recordings', `${folder}-shared`];
  },
};

describe("the operator's commands", { concurrency: true }, () => {
  for (const [engine, newStorage] of Object.entries(STORAGES)) {
    test(`a backup of a busy ${engine} server restores accounts, hubs, the log and recordings`, async (t) => {
      const site = await openSite(t);
      const [original, fresh] = await Promise.all(
        ['old', 'new'].map((name) => newStorage(join(site.dir, name))),
      );
      const folder = join(site.dir, 'backups/monday');
      const admin = await addMosqueWithScriptedHub((await site.startServer(original)).url);
      const kept = await uploadRecording(admin, admin.mosque.id, sound(1));
      admin.hub.send({ type: 'log', entries: [logEntry('before', admin.mosque)] });
      await admin.hub.next('logged');

      let backup;
      site.run(['server', 'backup', folder, ...original]).then((result) => (backup = result));
      for (let passing; !backup;) {
        const next = await uploadRecording(admin, admin.mosque.id, sound(2));
        if (passing) await admin.api.deleteRecording(passing.id);
        passing = next;
      }
      assert.equal(backup.code, 0, backup.output);
      assert.equal((await stat(folder)).mode & 0o077, 0);
      assert.match(
        (await site.run(['server', 'restore', folder, ...original])).output,
        /already (holds|has)/,
      );
      const restore = await site.run(['server', ...fresh, 'restore', folder]);
      assert.equal(restore.code, 0, restore.output);

      const { url } = await site.startServer(fresh);
      const { token } = await createApi({ server: url }).login({
        email: admin.email,
        password: admin.password,
      });
      const restored = { ...admin, api: createApi({ server: url, token }) };
      const recordings = await restored.api.listRecordings(admin.mosque.id);
      assert.ok(recordings.some(({ id }) => id === kept.id));
      for (const { id } of recordings)
        assert.ok((await downloadRecording(restored, id)).equals(sound(id === kept.id ? 1 : 2)));
      const hub = await ScriptedHub.dial(url, { secret: admin.hub.secret });
      hub.send({ type: 'log', entries: [logEntry('after', admin.mosque)] });
      await hub.next('logged');
      assert.deepEqual(
        (await wholeLog(restored)).map(({ id }) => id),
        ['after', 'before'],
      );
    });
  }

  test('a lost recording, a damaged backup and a wrong folder are each named, and overwrite nothing', async (t) => {
    const site = await openSite(t);
    const [data, folder, empty] = ['server', 'backup', 'empty'].map((name) => join(site.dir, name));
    const admin = await addMosqueWithScriptedHub((await site.startServer()).url);
    const whole = await uploadRecording(admin, admin.mosque.id, sound(1));
    const lost = await uploadRecording(admin, admin.mosque.id, sound(2), { title: 'Eid sermon' });
    await rm(join(data, 'recordings', lost.fileKey));

    async function assertFails(args, message) {
      const { code, output } = await site.run(['server', ...args]);
      assert.equal(code, 1);
      assert.match(output, message);
    }
    await assertFails(['backup', folder, '--data', empty], /There is no database in/);
    await assertFails(
      ['backup', folder, '--data', data],
      /1 recording.*\n.*missing or damaged on the server: Eid sermon/,
    );
    await assertFails(['backup', folder, '--data', data], /already exists/);
    await appendFile(join(folder, 'recordings', whole.fileKey), 'x');
    await assertFails(['restore', folder, '--data', empty], /The backup is damaged/);
    await assertFails(['restore', data, '--data', empty], /is not a backup/);
    assert.equal(existsSync(empty), false);
    assert.deepEqual((await readdir(site.dir)).sort(), ['backup', 'server']);
  });

  test('Ctrl-C leaves no partial backup', async (t) => {
    const site = await openSite(t);
    const admin = await addMosqueWithScriptedHub((await site.startServer()).url);
    const data = join(site.dir, 'server');
    // A pipe in a recording's place holds the backup up until something writes to it.
    const pipe = join(data, 'recordings', (await uploadRecording(admin, admin.mosque.id, sound(1))).fileKey);
    await rm(pipe);
    execFileSync('mkfifo', [pipe]);
    const backup = site.start(['server', 'backup', join(site.dir, 'backup'), '--data', data]);
    const listed = () => readdir(site.dir, { recursive: true }).then(String);
    await waitFor('the snapshot', async () => /partial-\w+\/server.sqlite/.test(await listed()));
    backup.stop('SIGINT');
    await waitFor('the partial backup to go', async () => !(await listed()).includes('backup'));
    const writer = await open(pipe, 'r+');
    assert.equal(await backup.exited, 130);
    await writer.close();
  });

  test('a password that breaks its URL is named as the cause, and not repeated', async (t) => {
    const site = await openSite(t);
    for (const password of ['se/cret', '12/cret', '#cret']) {
      const { code, output } = await site.run([
        'server',
        '--smtp',
        `smtp://me:${password}@localhost`,
        '--mail-from',
        'a@b.c',
      ]);
      assert.equal(code, 1);
      assert.match(output, /--smtp .* write \/ as %2F/);
      assert.doesNotMatch(output, /cret/);
    }
  });

  test('behind a proxy a hub pairs only with the latest key, and needs none once paired', async (t) => {
    const site = await openSite(t);
    const { url } = await site.startServer(['--behind-proxy']);
    const refusalOf = async (serverKey) =>
      (await (await ScriptedHub.dial(url, { serverKey })).next('refused')).error.code;
    assert.equal(await refusalOf(undefined), 'server_key_needed');
    const [oldKey, key] = [await site.newKey(), await site.newKey()];
    assert.equal(await refusalOf(oldKey), 'wrong_server_key');

    const hub = await ScriptedHub.dial(url, { serverKey: key.toLowerCase().replaceAll('-', ' ') });
    await addMosque(url, { pairingCode: (await hub.next('pairingCode')).code });
    await (await ScriptedHub.dial(url, { secret: hub.secret })).next('config');
  });

  test('with PostgreSQL silent, /health answers and SIGTERM ends the server', async (t) => {
    const site = await openSite(t);
    const database = new URL(await postgres.createDatabase());
    const port = database.port;
    const sockets = [];
    const proxy = createServer((socket) => {
      const far = connect(port, '127.0.0.1');
      sockets.push(...[socket, far].map((end) => end.on('error', () => {})));
      if (!proxy.isSilent) pipeline(socket, far, socket, () => {});
    });
    t.after(() => [proxy.close(), ...sockets.map((socket) => socket.destroy())]);
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    database.port = proxy.address().port;
    const server = await site.startServer(['--database', database.href]);

    proxy.isSilent = true;
    for (const socket of sockets) socket.unpipe();
    await assert.rejects(createApi({ server: server.url }).checkServer(), { code: 'unhealthy' });
    assert.equal(await server.stop(), 0);
  });

  test("reset-password gives a code that sets a new password, which ends the old session's broadcast", async (t) => {
    const site = await openSite(t);
    const { url } = await site.startServer();
    const admin = await addMosqueWithScriptedHub(url);
    const sender = await ScriptedSender.dial(url, { token: admin.token, mosqueId: admin.mosque.id });
    await sender.next('onAir');

    const env = { MOSQUE_BROADCAST_DATA: join(site.dir, 'server') };
    assert.equal((await site.run(['server', 'reset-password', 'nobody@example.org'], { env })).code, 1);
    const { output } = await site.run(['server', 'reset-password', admin.email.toUpperCase()], { env });
    const [email, password] = [admin.email, 'another long password'];
    await admin.api.confirmReset({ email, password, code: /Reset code: (\w+)/.exec(output)[1] });
    assert.equal((await sender.next('ended')).reason, 'permission_withdrawn');
    assert.equal((await admin.api.login({ email, password })).user.id, admin.user.id);
  });
});
