// A file is listed in loose_files before it is created, and again in the transaction that takes its recording
// away. So whenever the server dies, every file belongs to a recording or is listed, and no file is ever deleted
// merely because the database does not know it.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { UPLOAD_LIFE_MS } from '../limits.js';
import { newId } from '../secrets.js';

const RELEASED = 0;

/** The key for a new upload, whose file is removed later unless `keepFile` is committed first. */
export async function reserveFile(db, nowMs) {
  const fileKey = newId();
  await db
    .insertInto('loose_files')
    .values({ file_key: fileKey, remove_at: nowMs + 2 * UPLOAD_LIFE_MS })
    .execute();
  return fileKey;
}

export async function keepFile(trx, fileKey) {
  const { numDeletedRows } = await trx
    .deleteFrom('loose_files')
    .where('file_key', '=', fileKey)
    .where('remove_at', '>', RELEASED)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new Error('The upload was cleared away before it was saved');
}

export async function releaseFile(trx, fileKey) {
  await trx.insertInto('loose_files').values({ file_key: fileKey, remove_at: RELEASED }).execute();
}

/** Removes the file if it is still listed. It writes nothing until the space is free, so it works on a full disk. */
export async function removeLooseFile(db, folder, fileKey) {
  const isListed = await db
    .selectFrom('loose_files')
    .selectAll()
    .where('file_key', '=', fileKey)
    .executeTakeFirst();
  if (!isListed) return;
  await rm(join(folder, fileKey), { force: true });
  await db.deleteFrom('loose_files').where('file_key', '=', fileKey).execute();
}

/** Removes the files whose time came by `dueMs`. Releasing them first stops a late upload from keeping one. */
export async function sweepLooseFiles(db, folder, dueMs) {
  const due = await db
    .updateTable('loose_files')
    .set({ remove_at: RELEASED })
    .where('remove_at', '<=', dueMs)
    .returning('file_key')
    .execute();
  for (const row of due) await removeLooseFile(db, folder, row.file_key);
}
