import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../core/refusal.js';
import { syncFolder } from './folder.js';

/** Left free, so that recordings can never stop the hub from saving its state. */
const DISK_RESERVE_BYTES = 50 * 1024 * 1024;

/** Passes a file's bytes through, and fails unless they are exactly the recording's. */
function verifier({ sha256, sizeBytes }) {
  return async function* (chunks) {
    const hash = createHash('sha256');
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > sizeBytes) break;
      hash.update(chunk);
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
  #logger;
  #sizes = new Map(); // By hash, least recently used first.
  #downloads = new Map();
  #scheduled = new Set();

  constructor({ path, maxBytes, download, logger }) {
    this.#path = path;
    this.#maxBytes = maxBytes;
    this.#download = download;
    this.#logger = logger;
  }

  async load() {
    await fs.mkdir(this.#path, { recursive: true });
    const files = [];
    for (const name of await fs.readdir(this.#path)) {
      if (name.endsWith('.part')) await fs.rm(this.#file(name));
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
    this.#scheduled = new Set(recordings.map(({ sha256 }) => sha256));
  }

  /** Resolves to the file's path, downloading it first if need be. */
  async fetch(recording) {
    const { sha256, sizeBytes } = recording;
    const file = this.#file(sha256);
    // Hashing a long file here would delay the sound, but a deleted or cut-short one is cheap to notice.
    if (this.has(recording) && (await fs.stat(file).catch(() => null))?.size !== sizeBytes)
      this.#sizes.delete(sha256);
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
      await this.#remove(recording.sha256).catch(() => {});
    }
  }

  cancelDownloads() {
    for (const { controller } of this.#downloads.values()) controller.abort();
  }

  #startDownload(recording) {
    const controller = new AbortController();
    const done = this.#store(recording, controller.signal).finally(() =>
      this.#downloads.delete(recording.sha256),
    );
    const download = { controller, done, sizeBytes: recording.sizeBytes };
    this.#downloads.set(recording.sha256, download);
    return download;
  }

  async #store(recording, signal) {
    const part = this.#file(`${recording.sha256}.part`);
    try {
      const body = await this.#download(recording, signal);
      await this.#makeRoom(recording).catch((error) => {
        body.destroy();
        throw error;
      });
      await pipeline(body, verifier(recording), createWriteStream(part, { flush: true }), { signal });
      await fs.rename(part, this.#file(recording.sha256));
      await syncFolder(this.#path);
      this.#sizes.set(recording.sha256, recording.sizeBytes);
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
      if (this.#scheduled.has(sha256)) continue;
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
