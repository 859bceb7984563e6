import { PERMISSIONS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';

/** Each permission once, in the fixed order. */
export const tidyPerms = (perms) => PERMISSIONS.filter((permission) => perms.includes(permission));

/** Admins hold every permission. */
export function memberColumns({ role, perms }) {
  return { role, perms: JSON.stringify(role === 'admin' ? PERMISSIONS : tidyPerms(perms)) };
}

/** `{ mosqueId, userId, role, perms }`, or null for a stranger. */
export async function findMember(db, mosqueId, userId) {
  const row = await db
    .selectFrom('members')
    .select(['role', 'perms'])
    .where('mosque_id', '=', mosqueId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row ? { mosqueId, userId, role: row.role, perms: JSON.parse(row.perms) } : null;
}

export async function listMembers(db, mosqueId) {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['user_id', 'display_name', 'email', 'role', 'perms'])
    .where('mosque_id', '=', mosqueId)
    .orderBy('joined_at')
    .orderBy('email')
    .execute();
  return rows.map((row) => ({
    mosqueId,
    userId: row.user_id,
    displayName: row.display_name,
    email: row.email,
    role: row.role,
    perms: JSON.parse(row.perms),
  }));
}

export async function insertMember(db, member, nowMs) {
  await db
    .insertInto('members')
    .values({
      mosque_id: member.mosqueId,
      user_id: member.userId,
      ...memberColumns(member),
      joined_at: nowMs,
    })
    .execute();
}

/** Adds a member within the limits. The caller has locked the user and the mosque. */
export async function joinMosque(trx, member, { membershipsPerAccount, membersPerMosque }, nowMs) {
  if ((await countRows(trx, 'members', { user_id: member.userId })) >= membershipsPerAccount) {
    throw new Refusal('too_many_mosques', { limit: membershipsPerAccount });
  }
  if ((await countRows(trx, 'members', { mosque_id: member.mosqueId })) >= membersPerMosque) {
    throw new Refusal('too_many_members', { limit: membersPerMosque });
  }
  await insertMember(trx, member, nowMs);
}
