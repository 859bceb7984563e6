import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../core/refusal.js';
import { syncFolder } from './folder.js';

/** Left free, so that recordings can never stop the hub from saving its state. */
const DISK_RESERVE_BYTES = 50 * 1024 * 1024;
/** Hashing a larger file before it plays would keep whoever tapped Play waiting. */
const QUICK_TO_HASH_BYTES = 16 * 1024 * 1024;

/** Passes a file's bytes through, and fails unless they are exactly the recording's. */
function verifier({ sha256, sizeBytes }, onProgress = () => {}) {
  return async function* (chunks) {
    const hash = createHash('sha256');
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > sizeBytes) break;
      hash.update(chunk);
      onProgress(size);
      yield chunk;
    }
    if (size !== sizeBytes || hash.digest('hex') !== sha256)
      throw new Error('The file does not match its hash');
  };
}

/**
 * Recordings on the hub's disk, named by content, so that a replaced recording can never play its old audio.
 * Past `maxBytes` the least recently played go first. Scheduled ones stay, whatever their size.
 */
export class RecordingCache {
  #path;
  #maxBytes;
  #download;
  #troubles;
  #logger;
  #sizes = new Map(); // By hash, least recently used first.
  #downloads = new Map();
  #scheduled = [];
  #damaged = new Set();

  constructor({ path, maxBytes, download, troubles, logger }) {
    this.#path = path;
    this.#maxBytes = maxBytes;
    this.#download = download;
    this.#troubles = troubles;
    this.#logger = logger;
  }

  async load() {
    await fs.mkdir(this.#path, { recursive: true });
    const files = [];
    for (const name of await fs.readdir(this.#path)) {
      if (name.endsWith('.part')) await fs.rm(this.#file(name)).catch(() => {});
      else files.push({ name, ...(await fs.stat(this.#file(name))) });
    }
    for (const { name, size } of files.sort((a, b) => a.mtimeMs - b.mtimeMs)) this.#sizes.set(name, size);
  }

  has({ sha256, sizeBytes }) {
    return this.#sizes.get(sha256) === sizeBytes;
  }

  hasRoomFor({ sizeBytes }) {
    return this.#usedBytes() + sizeBytes <= this.#maxBytes;
  }

  keep(recordings) {
    this.#scheduled = recordings;
    this.#showDamage();
  }

  /** Null unless it is being downloaded. */
  downloadedBytes({ sha256 }) {
    return this.#downloads.get(sha256)?.doneBytes ?? null;
  }

  /** Resolves to the file's path, downloading it first if need be. */
  async fetch(recording) {
    const { sha256, sizeBytes } = recording;
    const file = this.#file(sha256);
    const isWorthHashing = this.#isScheduled(sha256) || sizeBytes <= QUICK_TO_HASH_BYTES;
    if (isWorthHashing || (await fs.stat(file).catch(() => null))?.size !== sizeBytes)
      await this.verify(recording);
    if (!this.has(recording)) await (this.#downloads.get(sha256) ?? this.#startDownload(recording)).done;
    fs.utimes(file, new Date(), new Date()).catch(() => {});
    this.#sizes.delete(sha256);
    this.#sizes.set(sha256, sizeBytes);
    return file;
  }

  /** Drops the copy if the disk has damaged it. */
  async verify(recording) {
    if (!this.has(recording)) return;
    try {
      const chunks = verifier(recording)(createReadStream(this.#file(recording.sha256)));
      while (!(await chunks.next()).done);
    } catch (error) {
      this.#logger.warn({ err: error, recordingId: recording.id }, 'A cached recording is damaged');
      this.#damaged.add(recording.sha256);
      this.#showDamage();
      await this.#remove(recording.sha256).catch(() => {});
    }
  }

  cancelDownloads() {
    for (const { controller } of this.#downloads.values()) controller.abort();
  }

  #isScheduled(sha256) {
    return this.#scheduled.some((recording) => recording.sha256 === sha256);
  }

  #showDamage() {
    const damaged = this.#scheduled.find(({ sha256 }) => this.#damaged.has(sha256));
    if (damaged) this.#troubles.raise('recording_damaged', { title: damaged.title });
    else this.#troubles.clear('recording_damaged');
  }

  #startDownload(recording) {
    const download = { controller: new AbortController(), sizeBytes: recording.sizeBytes, doneBytes: 0 };
    const onProgress = (bytes) => (download.doneBytes = bytes);
    download.done = this.#store(recording, download.controller.signal, onProgress).finally(() =>
      this.#downloads.delete(recording.sha256),
    );
    this.#downloads.set(recording.sha256, download);
    return download;
  }

  async #store(recording, signal, onProgress) {
    const part = this.#file(`${recording.sha256}.part`);
    try {
      const body = await this.#download(recording, signal);
      await this.#makeRoom(recording).catch((error) => {
        body.destroy();
        throw error;
      });
      await pipeline(body, verifier(recording, onProgress), createWriteStream(part, { flush: true }), {
        signal,
      });
      await fs.rename(part, this.#file(recording.sha256));
      await syncFolder(this.#path);
      this.#sizes.set(recording.sha256, recording.sizeBytes);
      this.#damaged.delete(recording.sha256);
      this.#showDamage();
    } catch (error) {
      this.#logger.warn({ err: error, recordingId: recording.id }, 'A recording could not be fetched');
      await fs.rm(part, { force: true }).catch(() => {});
      if (error instanceof Refusal) throw error;
      throw new Refusal(
        ['ENOSPC', 'EROFS', 'EDQUOT'].includes(error.code) ? 'hub_disk_failed' : 'download_failed',
      );
    }
  }

  async #makeRoom({ sizeBytes }) {
    const { bavail, bsize } = await fs.statfs(this.#path);
    let shortBytes = sizeBytes + DISK_RESERVE_BYTES - bavail * bsize;
    for (const [sha256, size] of [...this.#sizes]) {
      if (shortBytes <= 0 && this.#usedBytes() <= this.#maxBytes) break;
      if (this.#isScheduled(sha256)) continue;
      await this.#remove(sha256);
      shortBytes -= size;
    }
    if (shortBytes > 0) throw new Refusal('hub_disk_failed');
  }

  #usedBytes() {
    const sizes = [
      ...this.#sizes.values(),
      ...[...this.#downloads.values()].map(({ sizeBytes }) => sizeBytes),
    ];
    return sizes.reduce((sum, size) => sum + size, 0);
  }

  #remove(sha256) {
    this.#sizes.delete(sha256);
    return fs.rm(this.#file(sha256), { force: true });
  }

  #file(name) {
    return join(this.#path, name);
  }
}
