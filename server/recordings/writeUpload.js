import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { MAX_UPLOAD_BYTES } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

/** One sync of a whole file would hold up the database's own syncs, and live sound behind them. */
const SYNC_EVERY_BYTES = 4 * 1024 * 1024;

async function syncFolder(folder) {
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Streams `chunks` into a new file, and resolves to `{ sha256, sizeBytes }` once it would survive a power cut. */
export async function writeUpload(chunks, path, disk) {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  let syncedBytes = 0;
  const file = await open(path, 'wx', 0o600);
  try {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_UPLOAD_BYTES) throw new Refusal('file_too_large', { field: 'file' });
      hash.update(chunk);
      await file.appendFile(chunk);
      if (sizeBytes - syncedBytes < SYNC_EVERY_BYTES) continue;
      await file.datasync();
      await disk.requireRoomForUpload();
      syncedBytes = sizeBytes;
    }
    await file.sync();
  } finally {
    await file.close();
  }
  await syncFolder(dirname(path));
  return { sha256: hash.digest('hex'), sizeBytes };
}
