import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { seededRandom } from '../../e2e/support/random.js';
import { RecordingCache } from '../storage/recordingCache.js';
import { loadSecret } from '../storage/store.js';
import { openStorage, QUIET, temporaryFolder } from './support/storage.js';

const WRITER = fileURLToPath(new URL('./support/writer.js', import.meta.url));
const FILLER = fileURLToPath(new URL('./support/filler.js', import.meta.url));

test('100 kills during writes lose nothing that was saved, and log each event under one id', async (t) => {
  const path = await temporaryFolder(t);
  const random = seededRandom(1448);
  let acknowledged = 0;
  for (let kills = 0; kills < 100; kills += 1) {
    const writer = spawn(process.execPath, [WRITER, path], { stdio: ['ignore', 'pipe', 'inherit'] });
    writer.stdout.on('data', (text) => (acknowledged = Number(String(text).trim().split('\n').at(-1))));
    await once(writer.stdout, 'data');
    await sleep(random() * 15);
    writer.kill('SIGKILL');
    await once(writer, 'close');
    assert.ok(JSON.parse(await readFile(join(path, 'state.json'))).count >= acknowledged);
  }

  const { store, outbox } = await openStorage(path, { ...QUIET, error: assert.fail });
  const titles = new Map();
  for (let batch; (batch = await outbox.nextBatch()).entries.length > 0;) {
    for (const { id, facts } of batch.entries) titles.set(id, Number(facts.title));
    await batch.delivered(batch.entries.map(({ id }) => id));
  }
  const counts = [...titles.values()].filter((count) => count <= store.state.count).sort((a, b) => a - b);
  assert.deepEqual(
    [...new Set(counts)],
    Array.from({ length: store.state.count }, (_, index) => index + 1),
  );
  assert.equal(counts.length, store.state.count);
  assert.deepEqual(await readdir(path), ['state.json']);
});

test('a disk that fills part-way through a write keeps the state from before', async (t) => {
  const path = await temporaryFolder(t);
  // A limit on file size cuts a write short as a full disk does.
  const writer = spawn('sh', ['-c', 'ulimit -f 16 && exec "$@"', 'sh', process.execPath, FILLER, path]);
  await once(writer, 'close');
  const { store } = await openStorage(path, { ...QUIET, error: () => assert.fail('The state is damaged') });
  assert.ok(store.state.filling.length > 0);
  assert.deepEqual(await readdir(path), ['state.json']);
});

test('the secret is kept, and only its owner can read it', async (t) => {
  const path = await temporaryFolder(t);
  const { folder } = await openStorage(path);
  assert.equal(await loadSecret(folder), await loadSecret(folder));
  assert.equal((await stat(join(path, 'identity.json'))).mode & 0o077, 0);
});

test('state from a newer version is refused, and a damaged file is set aside', async (t) => {
  const path = await temporaryFolder(t);
  await writeFile(join(path, 'state.json'), '{"format":2}');
  await assert.rejects(openStorage(path), /newer version/);
  await writeFile(join(path, 'state.json'), '{"format":1,"mo');
  assert.equal((await openStorage(path)).store.state.mode, 'internet');
  assert.equal(await readFile(join(path, 'damaged-state.json'), 'utf8'), '{"format":1,"mo');
});

function recordingOf(letter) {
  const bytes = Buffer.alloc(1000, letter);
  return { id: letter, bytes, sizeBytes: 1000, sha256: createHash('sha256').update(bytes).digest('hex') };
}

async function openCache(path, download = async ({ bytes }) => Readable.from([bytes])) {
  const cache = new RecordingCache({ path, maxBytes: 3000, download, logger: QUIET });
  await cache.load();
  return cache;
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

test('a copy that the disk has altered is dropped and fetched again', async (t) => {
  const cache = await openCache(await temporaryFolder(t));
  const recording = recordingOf('a');
  await writeFile(await cache.fetch(recording), Buffer.alloc(1000, 'x'));
  await cache.verify(recording);
  assert.equal(cache.has(recording), false);
  assert.deepEqual(await readFile(await cache.fetch(recording)), recording.bytes);
});
