import { statfs } from 'node:fs/promises';
import { Refusal } from '../core/refusal.js';

async function requireFreeSpace(folder, bytes) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < bytes) throw new Refusal('disk_full');
}

/**
 * Stops whatever can grow without end short of filling the disk: uploads first, then log entries and new accounts.
 * What is left is for signing in, settings and deleting. `databaseDir` is undefined for PostgreSQL.
 */
export function createDisk({ recordingsDir, databaseDir }, { freeBytesKept, databaseBytesKept }) {
  return {
    requireRoomForUpload: (bytes = 0) => requireFreeSpace(recordingsDir, bytes + freeBytesKept),
    requireRoomForRows: async () => databaseDir && requireFreeSpace(databaseDir, databaseBytesKept),
  };
}
