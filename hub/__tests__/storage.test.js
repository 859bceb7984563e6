import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { number, string } from 'yup';
import { seededRandom } from '../../e2e/support/random.js';
import { waitFor } from '../../e2e/support/wait.js';
import { loadSecret } from '../storage/identity.js';
import { RecordingCache } from '../storage/recordingCache.js';
import { Troubles } from '../troubles.js';
import { openStorage, QUIET, temporaryFolder } from './support/storage.js';

const WRITER = fileURLToPath(new URL('./support/writer.js', import.meta.url));
const FILLER = fileURLToPath(new URL('./support/filler.js', import.meta.url));

test('30 kills during writes lose nothing that was saved, and log each event under one id', async (t) => {
  const path = await temporaryFolder(t);
  const random = seededRandom(1448);
  let acknowledged = 0;
  for (let kills = 0; kills < 30; kills += 1) {
    const writer = spawn(process.execPath, [WRITER, path], { stdio: ['ignore', 'pipe', 'inherit'] });
    writer.stdout.on('data', (text) => (acknowledged = Number(String(text).trim().split('\n').at(-1))));
    await once(writer.stdout, 'data');
    await sleep(random() * 15);
    writer.kill('SIGKILL');
    await once(writer, 'close');
    assert.ok(JSON.parse(await readFile(join(path, 'state.json'))).count >= acknowledged);
  }

  const { store, outbox } = await openStorage(path, { ...QUIET, error: assert.fail });
  const saved = store.fact('count', 0, number()).value;
  const titles = new Map();
  for (let batch; (batch = await outbox.nextBatch()).entries.length > 0;) {
    for (const { id, facts } of batch.entries) titles.set(id, Number(facts.title));
    await batch.delivered(batch.entries.map(({ id }) => id));
  }
  const counts = [...titles.values()].filter((count) => count <= saved).sort((a, b) => a - b);
  assert.deepEqual(
    [...new Set(counts)],
    Array.from({ length: saved }, (_, index) => index + 1),
  );
  assert.equal(counts.length, saved);
  assert.deepEqual(await readdir(path), ['reserve', 'state.json']);
});

test('a disk that fills part-way through a write keeps the state from before', async (t) => {
  const path = await temporaryFolder(t);
  // A limit on file size cuts a write short as a full disk does.
  const writer = spawn('sh', ['-c', 'ulimit -f 16 && exec "$@"', 'sh', process.execPath, FILLER, path]);
  await once(writer, 'close');
  const { store } = await openStorage(path, { ...QUIET, error: () => assert.fail('The state is damaged') });
  assert.ok(store.fact('filling', '', string()).value.length > 0);
  assert.deepEqual(await readdir(path), ['reserve', 'state.json']);
});

test('the secret outlasts damage to either copy, and only its owner can read it', async (t) => {
  const path = await temporaryFolder(t);
  const secret = await loadSecret(await openStorage(path));
  for (const [file, damage] of [
    ['identity.json', (text) => text.slice(0, 30)],
    ['identity-copy.json', () => ''],
    ['identity.json', (text) => text.replace(secret, 'x'.repeat(secret.length))],
  ]) {
    await writeFile(join(path, file), damage(await readFile(join(path, file), 'utf8')));
    const { folder, store, troubles } = await openStorage(path);
    assert.equal(await loadSecret({ folder, store }), secret);
    assert.deepEqual(troubles.list, [{ code: 'state_recovered', params: { file } }]);
    assert.equal((await stat(join(path, file))).mode & 0o077, 0);
    await store.save();
  }
});

test('state from a newer version is refused', async (t) => {
  const path = await temporaryFolder(t);
  await writeFile(join(path, 'state.json'), '{"format":2}');
  await assert.rejects(openStorage(path), /newer version/);
});

test('damage to the state costs only the facts that it touches, and is still shown after a restart', async (t) => {
  for (const [damage, left] of [
    [(text) => text.slice(0, 30), [null, null]],
    [(text) => text.replace('radio', 'radiu'), [null, 7]],
    [(text) => text.replace('"mode"', '"mude"'), [null, 7]],
  ]) {
    const path = await temporaryFolder(t);
    const factsOf = ({ store }) => [
      store.fact('mode', null, string().oneOf(['radio'])),
      store.fact('count', null, number()),
    ];
    const [mode, count] = factsOf(await openStorage(path));
    await Promise.all([mode.set('radio'), count.set(7)]);
    const damaged = damage(await readFile(join(path, 'state.json'), 'utf8'));
    await writeFile(join(path, 'state.json'), damaged);

    const storage = await openStorage(path);
    assert.deepEqual(
      factsOf(storage).map(({ value }) => value),
      left,
    );
    await storage.store.save();
    assert.equal(await readFile(join(path, 'damaged-state.json'), 'utf8'), damaged);
    assert.deepEqual((await openStorage(path)).troubles.list, [
      { code: 'state_recovered', params: { file: 'state.json' } },
    ]);
  }
});

function recordingOf(letter) {
  const bytes = Buffer.alloc(1000, letter);
  return { id: letter, bytes, sizeBytes: 1000, sha256: createHash('sha256').update(bytes).digest('hex') };
}

async function openCache(path, download = async ({ bytes }) => Readable.from([bytes])) {
  const troubles = new Troubles();
  const cache = new RecordingCache({ path, maxBytes: 3000, download, troubles, logger: QUIET });
  await cache.load();
  return Object.assign(cache, { troubles });
}

test('the cache drops the least recently played first, and never a scheduled recording', async (t) => {
  const path = await temporaryFolder(t);
  const [adhan, first, second, third] = [...'abcd'].map(recordingOf);
  const cache = await openCache(path);
  cache.keep([adhan]);
  for (const recording of [adhan, first, second, first, third]) await cache.fetch(recording);
  const reopened = await openCache(path);
  assert.deepEqual(
    [adhan, first, second, third].map((each) => reopened.has(each)),
    [true, true, false, true],
  );
});

test('a download that is short, long or altered leaves nothing behind', async (t) => {
  const path = await temporaryFolder(t);
  for (const bytes of [Buffer.alloc(999, 'a'), Buffer.alloc(1001, 'a'), Buffer.alloc(1000, 'b')]) {
    const cache = await openCache(path, async () => Readable.from([bytes]));
    await assert.rejects(cache.fetch(recordingOf('a')), { code: 'download_failed' });
    assert.deepEqual(await readdir(path), []);
  }
});

test('a copy that the disk has altered is never played, and is a trouble until it is fetched again', async (t) => {
  let isOnline = true;
  const download = async ({ bytes }) => (isOnline ? Readable.from([bytes]) : assert.fail('offline'));
  const cache = await openCache(await temporaryFolder(t), download);
  const recording = { ...recordingOf('a'), title: 'Fajr' };
  cache.keep([recording]);
  await writeFile(await cache.fetch(recording), Buffer.alloc(1000));
  isOnline = false;
  await assert.rejects(cache.fetch(recording), { code: 'download_failed' });
  assert.deepEqual(cache.troubles.list, [{ code: 'recording_damaged', params: { title: 'Fajr' } }]);
  isOnline = true;
  assert.deepEqual(
    [await readFile(await cache.fetch(recording)), cache.troubles.list],
    [recording.bytes, []],
  );
});

test('a download tells how far it has got', async (t) => {
  const [recording, body] = [recordingOf('a'), new PassThrough()];
  const cache = await openCache(await temporaryFolder(t), async () => body);
  const fetched = cache.fetch(recording);
  body.write(recording.bytes.subarray(0, 400));
  await waitFor('the first bytes', () => cache.downloadedBytes(recording) === 400);
  body.end(recording.bytes.subarray(400));
  await fetched;
  assert.equal(cache.downloadedBytes(recording), null);
});
