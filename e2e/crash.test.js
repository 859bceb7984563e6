import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  addMosque,
  addMosqueWithScriptedHub,
  downloadRecording,
  openSite,
  wholeLog,
} from './support/operator.js';
import { seededRandom } from './support/random.js';
import { logEntry, ScriptedHub, ScriptedSender } from './support/scriptedPeers.js';
import { freePort } from './support/services.js';
import { toWav } from './support/speech.js';
import { uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

/** Each costs a server's start, which is most of the work. */
const KILLS = 12;

const sound = (level) => toWav(new Int16Array(48_000).fill(level));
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

describe('a server in trouble', { concurrency: true }, () => {
  test(`killed ${KILLS} times while writing, it loses nothing that it acknowledged`, async (t) => {
    const site = await openSite(t);
    const random = seededRandom(1);
    const flags = ['--port', String(await freePort()), '--limit-scale', '100'];
    let server = await site.startServer(flags);
    const writer = newWriter(server.url, await addMosqueWithScriptedHub(server.url));
    for (let round = 0; round < KILLS; round++) {
      const { cutOff } = await writer.begin({ untilUploaded: round % 3 === 0 });
      await sleep(random() * 30);
      assert.equal(await server.stop('SIGKILL'), 'SIGKILL');
      await cutOff;
      server = await site.startServer(flags);
    }
    await writer.assertNothingLost();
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
