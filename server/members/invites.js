import { mayInvite } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';
import { lockRow } from '../database/lockRow.js';
import { INVITE_LIFE_MS } from '../limits.js';
import { hashSecret, newCode, newId } from '../secrets.js';
import { findMember, joinMosque, tidyPerms } from './store.js';

/** The Invite. Its code is stored only as a hash, so this is the one time that it can be shown. */
export async function createInvite(trx, maker, wantedPerms, { invitesPerMosque }, nowMs) {
  const { mosqueId } = maker;
  const perms = tidyPerms(wantedPerms);
  if (!mayInvite(maker, perms)) throw new Refusal('not_permitted');
  await trx
    .deleteFrom('invites')
    .where('mosque_id', '=', mosqueId)
    .where('expires_at', '<=', nowMs)
    .execute();
  if ((await countRows(trx, 'invites', { mosque_id: mosqueId, used_by: null })) >= invitesPerMosque) {
    throw new Refusal('too_many_invites', { limit: invitesPerMosque });
  }
  const [id, code] = [newId(), newCode()];
  const expiresAtMs = nowMs + INVITE_LIFE_MS;
  await trx
    .insertInto('invites')
    .values({
      id,
      code_hash: hashSecret(code),
      mosque_id: mosqueId,
      perms: JSON.stringify(perms),
      created_by: maker.userId,
      expires_at: expiresAtMs,
    })
    .execute();
  return { id, code, mosqueId, perms, expiresAt: new Date(expiresAtMs).toISOString(), usedBy: null };
}

/** The invites that can still be used, without their codes. */
export async function listInvites(db, mosqueId, nowMs) {
  const rows = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.created_by')
    .select(['invites.id', 'perms', 'expires_at', 'display_name'])
    .where('mosque_id', '=', mosqueId)
    .where('used_by', 'is', null)
    .where('expires_at', '>', nowMs)
    .orderBy('expires_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    perms: JSON.parse(row.perms),
    expiresAt: new Date(row.expires_at).toISOString(),
    createdByName: row.display_name,
  }));
}

/** Refuses one that has been used, since its user is a member by now. */
export async function withdrawInvite(trx, mosqueId, id) {
  const invite = await trx
    .deleteFrom('invites')
    .where((row) => row.and({ mosque_id: mosqueId, id }))
    .returning('used_by')
    .executeTakeFirst();
  if (invite?.used_by) throw new Refusal('invite_used');
}

const wrongCode = () => new Refusal('wrong_invite_code', { field: 'code' });

async function requireInvite(trx, code, nowMs) {
  const invite = await trx
    .selectFrom('invites')
    .selectAll()
    .where('code_hash', '=', hashSecret(code))
    .where('expires_at', '>', nowMs)
    .executeTakeFirst();
  if (!invite) throw wrongCode();
  return invite;
}

/** Resolves to the new member. Someone who already belongs does not use the invite up. */
export function redeemInvite(db, { code, userId }, limits, nowMs) {
  return db.transaction().execute(async (trx) => {
    const { mosque_id: mosqueId } = await requireInvite(trx, code, nowMs);
    await lockRow(trx, 'users', userId);
    await lockRow(trx, 'mosques', mosqueId);
    // Read again under the lock: another request may have used it meanwhile.
    const invite = await requireInvite(trx, code, nowMs);
    const existing = await findMember(trx, mosqueId, userId);
    // A phone that never heard the answer sends the code again.
    if (existing && invite.used_by === userId) return existing;
    if (invite.used_by) throw wrongCode();
    if (existing) throw new Refusal('already_a_member');
    await trx
      .updateTable('invites')
      .set({ used_by: userId })
      .where('code_hash', '=', invite.code_hash)
      .execute();
    const member = { mosqueId, userId, role: 'official', perms: JSON.parse(invite.perms) };
    await joinMosque(trx, member, limits, nowMs);
    return member;
  });
}

/** Ends the invites that this user made and could not make now. Otherwise one kept aside would undo the change. */
export async function endForbiddenInvites(trx, mosqueId, userId) {
  const maker = await findMember(trx, mosqueId, userId);
  const invites = await trx
    .selectFrom('invites')
    .select(['code_hash', 'perms'])
    .where('mosque_id', '=', mosqueId)
    .where('created_by', '=', userId)
    .where('used_by', 'is', null)
    .execute();
  const ended = invites
    .filter(({ perms }) => !mayInvite(maker, JSON.parse(perms)))
    .map((row) => row.code_hash);
  if (ended.length > 0) await trx.deleteFrom('invites').where('code_hash', 'in', ended).execute();
}
