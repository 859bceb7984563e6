// Even deleting a row, or opening the database, needs free space. Another program can take the last of it, so a
// file beside the database holds some back, and gives it up a little at a time.
import { randomBytes } from 'node:crypto';
import { appendFileSync, statfsSync, statSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';

const STEP_BYTES = 1024 ** 2;
const SPARE_BYTES = 16 * STEP_BYTES;

/** Call before each write. */
export function keepRoomFor(databaseFile) {
  const spareFile = `${databaseFile}-spare`;
  const spareBytes = statSync(spareFile, { throwIfNoEntry: false })?.size ?? 0;
  const { bavail, bsize } = statfsSync(dirname(databaseFile));
  const freeBytes = bavail * bsize;
  if (freeBytes < STEP_BYTES && spareBytes > 0) truncateSync(spareFile, Math.max(0, spareBytes - STEP_BYTES));
  // Random, since zeros take no room on a disk that compresses.
  if (freeBytes > SPARE_BYTES + 4 * STEP_BYTES && spareBytes < SPARE_BYTES)
    appendFileSync(spareFile, randomBytes(SPARE_BYTES - spareBytes), { mode: 0o600 });
}
