import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  addMosque,
  addMosqueWithScriptedHub,
  downloadRecording,
  openSite,
  wholeLog,
} from './support/operator.js';
import { CLI } from './support/processes.js';
import { seededRandom } from './support/random.js';
import { logEntry, ScriptedHub, ScriptedSender } from './support/scriptedPeers.js';
import { freePort } from './support/services.js';
import { toWav } from './support/speech.js';
import { uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

const sound = (level, seconds = 1) => toWav(new Int16Array(48_000 * seconds).fill(level));
const settings = (revision) => ({
  lat: revision % 40,
  lng: 31,
  timezone: 'UTC',
  calcMethod: 'MWL',
  revision,
  schedule: [],
});

/** Writes log entries, settings and recordings all at once, and keeps what the server acknowledged. */
function newWriter(url, admin) {
  const acknowledged = { entryIds: [], revision: 0, recordings: new Map() };
  let serial = 0;

  async function repeat(write) {
    try {
      for (;;) await write();
    } catch (error) {
      // `fetch` fails with a TypeError.
      if (error.code !== 'no_connection' && !(error instanceof TypeError)) throw error;
    }
  }

  /** Resolves, when the first writes are acknowledged, to `{ cutOff }`, which resolves when the server is gone. */
  async function begin({ untilUploaded }) {
    let { revision } = await admin.api.getMosque(admin.mosque.id);
    assert.ok(revision >= acknowledged.revision, `Revision ${acknowledged.revision} was lost`);
    const hub = await ScriptedHub.dial(url, { secret: admin.hub.secret });
    const sendEntry = () => hub.send({ type: 'log', entries: [logEntry(`entry-${serial++}`, admin.mosque)] });
    hub.on('logged', ({ ids }) => acknowledged.entryIds.push(...ids) && sendEntry());
    sendEntry();

    const saving = repeat(async () => {
      acknowledged.revision = revision = (await admin.api.saveSettings(admin.mosque.id, settings(revision)))
        .revision;
    });
    const uploading = repeat(async () => {
      const level = serial++;
      acknowledged.recordings.set((await uploadRecording(admin, admin.mosque.id, sound(level))).id, level);
    });
    const [firstRevision, uploadCount] = [revision, acknowledged.recordings.size];
    const hasWritten = () =>
      hub.all('logged').length > 0 &&
      revision > firstRevision &&
      (!untilUploaded || acknowledged.recordings.size > uploadCount);
    await Promise.race([saving, uploading, waitFor('the first writes', hasWritten, { everyMs: 1 })]);
    return { cutOff: Promise.all([saving, uploading, hub.closed]) };
  }

  async function assertNothingLost() {
    const stored = (await wholeLog(admin)).map(({ id }) => id);
    assert.deepEqual(
      acknowledged.entryIds.filter((id) => !stored.includes(id)),
      [],
    );
    assert.equal(new Set(stored).size, stored.length);
    const { revision, lat } = await admin.api.getMosque(admin.mosque.id);
    assert.ok(revision >= acknowledged.revision && lat === settings(revision - 1).lat);
    assert.ok(acknowledged.recordings.size > 0);
    for (const [id, level] of acknowledged.recordings)
      assert.ok((await downloadRecording(admin, id)).equals(sound(level)));
    // One whose acknowledgement was cut off may be listed too, but only whole.
    for (const { id, sizeBytes } of await admin.api.listRecordings(admin.mosque.id))
      assert.equal((await downloadRecording(admin, id)).length, sizeBytes);
  }
  return { begin, assertNothingLost };
}

const IN_OWN_NAMESPACE = ['--user', '--map-root-user', '--mount'];
const canMount =
  spawnSync('unshare', [...IN_OWN_NAMESPACE, 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0;

/** A server whose data is on a real file system, just over what uploads leave free, that only this test sees. */
async function startOnSmallDisk(t, folder) {
  const script = ['sh', '-c', 'mount -t tmpfs -o size=260m tmpfs "$0" && exec "$@"', folder];
  const command = [process.execPath, CLI, 'server', '--port', '0', '--data', folder];
  const server = spawn('unshare', [...IN_OWN_NAMESPACE, ...script, ...command], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  t.after(() => server.kill('SIGKILL'));
  const [printed] = await once(server.stdout, 'data');
  const filler = `/proc/${server.pid}/root${folder}/filler`;
  return {
    url: /Listening on (\S+)/.exec(printed)[1],
    fill: () =>
      assert.rejects(writeFile(filler, Buffer.alloc(260 * 1024 ** 2), { flag: 'a' }), { code: 'ENOSPC' }),
    clear: () => rm(filler),
  };
}

describe('a server in trouble', { concurrency: true }, () => {
  // Two at a time, because starting a hundred servers is most of the work.
  for (const seed of [1, 2]) {
    test(`killed 50 times while writing, it loses nothing that it acknowledged (seed ${seed})`, async (t) => {
      const site = await openSite(t);
      const random = seededRandom(seed);
      const flags = ['--port', String(await freePort()), '--limit-scale', '100'];
      let server = await site.startServer(flags);
      const writer = newWriter(server.url, await addMosqueWithScriptedHub(server.url));
      for (let round = 0; round < 50; round++) {
        const { cutOff } = await writer.begin({ untilUploaded: round % 5 === 0 });
        await sleep(random() * 30);
        assert.equal(await server.stop('SIGKILL'), 'SIGKILL');
        await cutOff;
        server = await site.startServer(flags);
      }
      await writer.assertNothingLost();
    });
  }

  const skip = !canMount && 'needs unprivileged user namespaces, to mount a small disk';
  test('on a full disk it refuses changes clearly, keeps broadcasting, and recovers', { skip }, async (t) => {
    const { url, ...disk } = await startOnSmallDisk(t, (await openSite(t)).dir);
    const admin = await addMosqueWithScriptedHub(url);
    const recording = await uploadRecording(admin, admin.mosque.id, sound(1));

    await disk.fill();
    await assert.rejects(uploadRecording(admin, admin.mosque.id, sound(2, 10)), { code: 'disk_full' });
    await assert.rejects(admin.api.saveSettings(admin.mosque.id, settings(0)), { code: 'disk_full' });
    const hub = (await ScriptedHub.dial(url, { secret: admin.hub.secret })).obey();
    const batch = { type: 'log', entries: [logEntry('held', admin.mosque)] };
    hub.send(batch);
    await hub.next('config');
    const sender = await ScriptedSender.dial(url, { token: admin.token, mosqueId: admin.mosque.id });
    await sender.next('onAir');
    sender.sendFrames(5);
    await waitFor('sound', () => hub.frames.length === 5);
    assert.ok((await downloadRecording(admin, recording.id)).equals(sound(1)));
    assert.deepEqual(hub.all('logged'), []);

    await disk.clear();
    hub.send(batch);
    await hub.next('logged');
    assert.deepEqual(
      (await wholeLog(admin)).map(({ id }) => id),
      ['held'],
    );
    assert.equal((await admin.api.saveSettings(admin.mosque.id, settings(0))).revision, 1);
    assert.deepEqual(
      (await admin.api.listRecordings(admin.mosque.id)).map(({ id }) => id),
      [recording.id],
    );
  });

  test('told to stop during a broadcast, it tells both ends why, logs in JSON and exits cleanly', async (t) => {
    const site = await openSite(t);
    const server = await site.startServer();
    const hub = await site.startHub(server.url);
    const admin = await addMosque(server.url, hub);
    const sender = await ScriptedSender.dial(server.url, { token: admin.token, mosqueId: admin.mosque.id });
    await sender.next('onAir');

    assert.equal(await server.stop(), 0);
    assert.equal((await sender.next('ended')).reason, 'server_lost');
    const lines = server.output.split('\n').filter((line) => line && !line.startsWith('Listening on'));
    assert.ok(lines.map((line) => JSON.parse(line).msg).includes('Shutting down'));
    await site.startServer(['--port', new URL(server.url).port]);
    await waitFor("the hub's error", async () => (await admin.status()).error?.code === 'server_lost');
  });
});
