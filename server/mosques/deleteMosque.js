import { releaseFile } from '../recordings/looseFiles.js';

/** Every table with a mosque's rows, each before any that it refers to. */
const TABLES = [
  'schedules',
  'recordings',
  'devices',
  'invites',
  'members',
  'log_entries',
  'calls',
  'mailed_alerts',
];

/**
 * Deletes all that a mosque has, lets its followers go and revokes its hub, which would otherwise go on calling
 * the adhan. Resolves to `{ centreId, followerIds }`. The caller has locked the mosque.
 */
export async function deleteMosque(trx, mosqueId) {
  const files = await trx
    .selectFrom('recordings')
    .select('file_key')
    .where('mosque_id', '=', mosqueId)
    .execute();
  for (const { file_key: fileKey } of files) await releaseFile(trx, fileKey);
  for (const table of TABLES) await trx.deleteFrom(table).where('mosque_id', '=', mosqueId).execute();
  await trx
    .updateTable('hubs')
    .set({ mosque_id: null, revoked: 1, status: null })
    .where('mosque_id', '=', mosqueId)
    .execute();
  const followers = await trx
    .updateTable('mosques')
    .set({ centre_id: null })
    .where('centre_id', '=', mosqueId)
    .returning('id')
    .execute();
  const { centre_id: centreId } = await trx
    .deleteFrom('mosques')
    .where('id', '=', mosqueId)
    .returning('centre_id')
    .executeTakeFirst();
  return { centreId, followerIds: followers.map(({ id }) => id) };
}
