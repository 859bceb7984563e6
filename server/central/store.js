// Which mosque follows which. A mosque that follows has no followers and no code, so there are no chains.
import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';
import { FOLLOW_CODE_LIFE_MS } from '../limits.js';
import { updateMosque } from '../mosques/store.js';
import { hashSecret, newCode } from '../secrets.js';

const NO_CODE = { follow_code_hash: null, follow_code_expires_at: null };

function readLink(db, mosqueId) {
  return db
    .selectFrom('mosques')
    .select(['centre_id', 'follow_code_hash', 'barred_code_hash'])
    .where('id', '=', mosqueId)
    .executeTakeFirst();
}

/** `[{ id, name, hubId, revision, timezone }]` */
export function listFollowers(db, centreId) {
  return db
    .selectFrom('mosques')
    .leftJoin('hubs', 'hubs.mosque_id', 'mosques.id')
    .select(['mosques.id', 'name', 'hubs.id as hubId', 'revision', 'timezone'])
    .where('centre_id', '=', centreId)
    .orderBy('name')
    .execute();
}

export async function followerIdsOf(db, centreId) {
  const rows = await db.selectFrom('mosques').select('id').where('centre_id', '=', centreId).execute();
  return new Set(rows.map(({ id }) => id));
}

/** Replaces any earlier code. It is stored only as a hash, so this is the one time that it can be shown. */
export async function createFollowCode(trx, centreId, nowMs) {
  if ((await readLink(trx, centreId)).centre_id) throw new Refusal('follower_cannot_lead');
  const [code, expiresAtMs] = [newCode(), nowMs + FOLLOW_CODE_LIFE_MS];
  await updateMosque(trx, centreId, {
    follow_code_hash: hashSecret(code),
    follow_code_expires_at: expiresAtMs,
  });
  return { code, expiresAt: new Date(expiresAtMs).toISOString() };
}

export const withdrawFollowCode = (trx, centreId) => updateMosque(trx, centreId, NO_CODE);

/** The `{ id, name }` of the centre that this mosque may follow with the code, or a Refusal. */
export async function centreToFollow(db, mosqueId, code, nowMs) {
  const link = await readLink(db, mosqueId);
  const centre = await db
    .selectFrom('mosques')
    .select(['id', 'name'])
    .where('follow_code_hash', '=', hashSecret(code))
    .where('follow_code_expires_at', '>', nowMs)
    .executeTakeFirst();
  if (!centre || link.barred_code_hash === hashSecret(code))
    throw new Refusal('wrong_follow_code', { field: 'code' });
  if (centre.id === mosqueId) throw new Refusal('own_follow_code', { field: 'code' });
  if (link.centre_id && link.centre_id !== centre.id) throw new Refusal('already_following');
  if ((await countRows(db, 'mosques', { centre_id: mosqueId })) > 0)
    throw new Refusal('centre_cannot_follow');
  return centre;
}

/** The caller has locked both mosques. */
export async function follow(trx, mosqueId, centreId, { followersPerCentre }) {
  await updateMosque(trx, mosqueId, { centre_id: centreId, ...NO_CODE });
  if ((await countRows(trx, 'mosques', { centre_id: centreId })) > followersPerCentre)
    throw new Refusal('too_many_followers', { limit: followersPerCentre });
}

/** Resolves to the id of the centre that was left, or null. */
export async function leaveCentre(trx, mosqueId) {
  const { centre_id: centreId } = await readLink(trx, mosqueId);
  await updateMosque(trx, mosqueId, { centre_id: null });
  return centreId;
}

/** The centre's code goes on working for other mosques, but must not let this one straight back in. */
export async function removeFollower(trx, centreId, followerId) {
  const { numUpdatedRows } = await trx
    .updateTable('mosques')
    .set({ centre_id: null, barred_code_hash: (await readLink(trx, centreId)).follow_code_hash })
    .where('id', '=', followerId)
    .where('centre_id', '=', centreId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new Refusal('not_found');
}
