import { check } from '../../core/fields.js';
import { isAdmin, mayChangeMember, mayRemoveMember } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { inviteSchema, memberSchema, redeemSchema } from '../../core/schemas.js';
import { countRows } from '../database/countRows.js';
import { requireAccess, route } from '../http/route.js';
import { readMosque } from '../mosques/store.js';
import { changeMosque } from './changeMosque.js';
import { createInvite, redeemInvite, withdrawInvites } from './invites.js';
import { findMember, listMembers, memberColumns } from './store.js';

async function requireMember(trx, mosqueId, userId) {
  const member = await findMember(trx, mosqueId, userId);
  if (!member) throw new Refusal('not_found');
  return member;
}

async function keepLastAdmin(trx, target) {
  if (!isAdmin(target)) return;
  const admins = await countRows(trx, 'members', { mosque_id: target.mosqueId, role: 'admin' });
  if (admins === 1) throw new Refusal('last_admin');
}

function isRowOf({ mosqueId, userId }) {
  return (row) => row.and({ mosque_id: mosqueId, user_id: userId });
}

async function updateMember(trx, caller, wanted) {
  const target = await requireMember(trx, caller.mosqueId, wanted.userId);
  if (!mayChangeMember(caller, target, wanted)) throw new Refusal('not_permitted');
  if (!isAdmin(wanted)) await keepLastAdmin(trx, target);
  await trx.updateTable('members').set(memberColumns(wanted)).where(isRowOf(target)).execute();
  await withdrawInvites(trx, target.mosqueId, target.userId);
  return (await listMembers(trx, target.mosqueId)).find(({ userId }) => userId === target.userId);
}

async function removeMember(trx, caller, userId) {
  if (userId !== caller.userId) requireAccess(caller, 'manageUsers');
  const target = await requireMember(trx, caller.mosqueId, userId);
  if (!mayRemoveMember(caller, target)) throw new Refusal('not_permitted');
  await keepLastAdmin(trx, target);
  await trx.deleteFrom('members').where(isRowOf(target)).execute();
  await withdrawInvites(trx, target.mosqueId, userId);
}

export async function memberRoutes(app) {
  const { db, limits } = app;

  route(app, {
    method: 'GET',
    url: '/mosques/:id/members',
    summary: 'List the members',
    access: 'manageUsers',
    reply: ['Member'],
    handler: ({ member }) => listMembers(db, member.mosqueId),
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/members',
    summary: "Set one member's role and permissions",
    access: 'manageUsers',
    rates: ['change'],
    body: memberSchema,
    reply: 'Member',
    async handler(request) {
      const member = await changeMosque(request, (trx, caller) => updateMember(trx, caller, request.body));
      await app.hubs.pushConfig(member.mosqueId);
      return member;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/members/:userId',
    summary: 'Leave the mosque or, with manageUsers, remove a member',
    access: 'member',
    rates: ['change'],
    async handler(request) {
      await changeMosque(request, (trx, caller) => removeMember(trx, caller, request.params.userId));
      await app.hubs.pushConfig(request.member.mosqueId);
    },
  });

  route(app, {
    method: 'POST',
    url: '/invites',
    summary: 'Make an invite code that works once, for 7 days',
    access: 'manageUsers',
    mosqueId: ({ body }) => check(inviteSchema, body).mosqueId,
    rates: ['change'],
    body: inviteSchema,
    reply: 'Invite',
    handler: (request) =>
      changeMosque(request, (trx, maker) => createInvite(trx, maker, request.body.perms, limits, app.now())),
  });

  route(app, {
    method: 'POST',
    url: '/invites/redeem',
    summary: 'Join a mosque with an invite code',
    access: 'user',
    rates: ['wrongCode', 'wrongCodeAtAddress'],
    body: redeemSchema,
    reply: 'Mosque',
    async handler({ body: { code }, session: { userId } }) {
      const member = await redeemInvite(db, { code, userId }, limits, app.now());
      await app.hubs.pushConfig(member.mosqueId);
      return readMosque(db, member);
    },
  });
}
