// A backup is a folder: a snapshot of the database, the recordings that it names, and a manifest of checksums.
import { existsSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { recordingsFolder } from '../recordings/sendFile.js';
import { copyWhole, flush, sha256Of } from './files.js';
import { postgresEngine } from './postgres.js';
import { sqliteEngine } from './sqlite.js';

const FORMAT_VERSION = 1;
const MANIFEST = 'manifest.json';
const RECORDINGS = 'recordings';
const SNAPSHOT_ATTEMPTS = 20;

const engineFor = (storage) => (storage.databaseUrl ? postgresEngine(storage) : sqliteEngine(storage));
const recordingsOf = (storage) => storage.recordingsDir ?? recordingsFolder(storage.dataDir);

/** Resolves to the recordings whose files are gone. `checksums` has those copied so far, by file. */
async function copyRecordings(recordings, from, to, checksums) {
  const missing = [];
  for (const recording of recordings) {
    const { file_key: key } = recording;
    if (checksums.has(key)) continue;
    try {
      await copyWhole(join(from, key), join(to, key));
      checksums.set(key, await sha256Of(join(to, key)));
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      missing.push(key);
    }
  }
  return missing;
}

/**
 * A running server may delete a recording between the snapshot and its copy. A new snapshot then no longer names
 * it, so a file that is missing twice was lost before this backup.
 */
async function snapshotWithRecordings(storage, snapshot, folder) {
  const checksums = new Map();
  let missingBefore = [];
  for (let attempt = 1; attempt <= SNAPSHOT_ATTEMPTS; attempt++) {
    await rm(snapshot, { force: true });
    const recordings = await engineFor(storage).snapshot(
      snapshot,
      'select file_key, sha256, title from recordings',
    );
    const missing = await copyRecordings(recordings, recordingsOf(storage), folder, checksums);
    if (missing.every((key) => missingBefore.includes(key))) return { recordings, checksums };
    missingBefore = missing;
  }
  throw new Error('Recordings kept changing during the backup. Try again');
}

async function fill(folder, storage) {
  const { name: engine, snapshotName } = engineFor(storage);
  const [snapshot, copies] = [join(folder, snapshotName), join(folder, RECORDINGS)];
  await mkdir(copies);
  const { recordings, checksums } = await snapshotWithRecordings(storage, snapshot, copies);

  const named = new Set(recordings.map((recording) => recording.file_key));
  for (const key of await readdir(copies)) if (!named.has(key)) await rm(join(copies, key));
  const manifest = {
    version: FORMAT_VERSION,
    engine,
    createdAt: new Date().toISOString(),
    database: await sha256Of(snapshot),
    recordings: Object.fromEntries([...checksums].filter(([key]) => named.has(key))),
  };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
  for (const path of [snapshot, copies, join(folder, MANIFEST), folder]) await flush(path);

  const damaged = recordings.filter((recording) => checksums.get(recording.file_key) !== recording.sha256);
  return {
    recordingCount: recordings.length - damaged.length,
    damagedTitles: damaged.map(({ title }) => title),
  };
}

/**
 * Backs up `storage`, which is `{ dataDir, databaseUrl, recordingsDir }`, while its servers may be running.
 * `damagedTitles` in the result names recordings whose files were already missing or changed.
 */
export async function backUp(storage, target) {
  const folder = resolve(target);
  if (existsSync(folder)) throw new Error(`${target} already exists. Name a new folder for each backup`);
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  const removePartial = () => rmSync(partial, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', removePartial);
  try {
    const summary = await fill(partial, storage);
    await rename(partial, folder);
    await flush(dirname(folder));
    return summary;
  } finally {
    process.off('exit', removePartial);
    removePartial();
  }
}

async function readManifest(folder) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (!manifest?.version) throw new Error(`${folder} is not a backup: it has no readable ${MANIFEST}`);
  if (manifest.version > FORMAT_VERSION)
    throw new Error('This backup was made by a newer release. Update first');
  return manifest;
}

async function requireChecksum(path, sha256) {
  if ((await sha256Of(path).catch(() => null)) !== sha256)
    throw new Error(`The backup is damaged: ${path} is missing or has changed. Nothing was restored`);
}

/** Fills empty storage. It never overwrites a database, so it cannot harm a running server. */
export async function restore(storage, folder) {
  const manifest = await readManifest(folder);
  const engine = engineFor(storage);
  if (manifest.engine !== engine.name)
    throw new Error(`This is a backup of ${manifest.engine}, and cannot be restored into ${engine.name}`);
  await engine.requireEmpty();

  const snapshot = join(folder, engine.snapshotName);
  const files = Object.entries(manifest.recordings).map(([key, sha256]) => ({ name: basename(key), sha256 }));
  await requireChecksum(snapshot, manifest.database);
  for (const { name, sha256 } of files) await requireChecksum(join(folder, RECORDINGS, name), sha256);

  // The database goes last, so that an interrupted restore can simply be run again.
  const recordings = recordingsOf(storage);
  await mkdir(recordings, { recursive: true, mode: 0o700 });
  for (const { name } of files) await copyWhole(join(folder, RECORDINGS, name), join(recordings, name));
  await flush(recordings);
  await engine.load(snapshot);
  return { recordingCount: files.length, createdAt: manifest.createdAt };
}
