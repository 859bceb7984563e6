import { mayInvite } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';
import { lockRow } from '../database/lockRow.js';
import { INVITE_LIFE_MS } from '../limits.js';
import { hashSecret, newCode } from '../secrets.js';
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
  const code = newCode();
  const expiresAtMs = nowMs + INVITE_LIFE_MS;
  await trx
    .insertInto('invites')
    .values({
      code_hash: hashSecret(code),
      mosque_id: mosqueId,
      perms: JSON.stringify(perms),
      created_by: maker.userId,
      expires_at: expiresAtMs,
    })
    .execute();
  return { code, mosqueId, perms, expiresAt: new Date(expiresAtMs).toISOString(), usedBy: null };
}

async function openInvite(trx, code, nowMs) {
  const invite = await trx
    .selectFrom('invites')
    .selectAll()
    .where('code_hash', '=', hashSecret(code))
    .where('used_by', 'is', null)
    .where('expires_at', '>', nowMs)
    .executeTakeFirst();
  if (!invite) throw new Refusal('wrong_invite_code', { field: 'code' });
  return invite;
}

/** Resolves to the new member. Someone who already belongs does not use the invite up. */
export function redeemInvite(db, { code, userId }, limits, nowMs) {
  return db.transaction().execute(async (trx) => {
    const { mosque_id: mosqueId } = await openInvite(trx, code, nowMs);
    await lockRow(trx, 'users', userId);
    await lockRow(trx, 'mosques', mosqueId);
    // Read again under the lock: another request may have used it meanwhile.
    const invite = await openInvite(trx, code, nowMs);
    if (await findMember(trx, mosqueId, userId)) throw new Refusal('already_a_member');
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

/** Ends the invites that this user made and could not make now. Otherwise one kept aside would undo a removal. */
export async function withdrawInvites(trx, mosqueId, userId) {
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
