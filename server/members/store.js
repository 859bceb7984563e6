import { isAdmin } from '../../core/permissions.js';
import { PERMISSIONS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';

/** Each permission once, in the fixed order. */
export const tidyPerms = (perms) => PERMISSIONS.filter((permission) => perms.includes(permission));

/** An admin holds every permission. The row keeps those to fall back on after a demotion. */
export const permsOf = (row) => (isAdmin(row) ? PERMISSIONS : JSON.parse(row.perms));

const isRowOf =
  ({ mosqueId, userId }) =>
  (row) =>
    row.and({ mosque_id: mosqueId, user_id: userId });

/** `{ mosqueId, userId, role, perms, permsAsOfficial }`, or null for a stranger. */
export async function findMember(db, mosqueId, userId) {
  const row = await db
    .selectFrom('members')
    .select(['role', 'perms'])
    .where('mosque_id', '=', mosqueId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  return { mosqueId, userId, role: row.role, perms: permsOf(row), permsAsOfficial: JSON.parse(row.perms) };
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
    perms: permsOf(row),
  }));
}

/** `[{ mosqueId, mosqueName, userId, role }]`, in the order in which mosques are locked. */
export async function listMemberships(db, userId) {
  const rows = await db
    .selectFrom('members')
    .innerJoin('mosques', 'mosques.id', 'members.mosque_id')
    .select(['mosque_id as mosqueId', 'name as mosqueName', 'user_id as userId', 'role'])
    .where('user_id', '=', userId)
    .execute();
  return rows.sort((first, second) => (first.mosqueId < second.mosqueId ? -1 : 1));
}

export async function isLastAdmin(db, member) {
  return (
    isAdmin(member) && (await countRows(db, 'members', { mosque_id: member.mosqueId, role: 'admin' })) === 1
  );
}

export async function insertMember(db, member, nowMs) {
  await db
    .insertInto('members')
    .values({
      mosque_id: member.mosqueId,
      user_id: member.userId,
      role: member.role,
      perms: JSON.stringify(tidyPerms(member.perms ?? [])),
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

export async function updateMember(db, member, columns) {
  await db.updateTable('members').set(columns).where(isRowOf(member)).execute();
}

/** Their unused invites go too, or one kept aside would undo the removal. */
export async function leaveMosque(trx, { mosqueId, userId }) {
  await trx.deleteFrom('members').where(isRowOf({ mosqueId, userId })).execute();
  await trx
    .deleteFrom('invites')
    .where((row) => row.and({ mosque_id: mosqueId, created_by: userId, used_by: null }))
    .execute();
}
