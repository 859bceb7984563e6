import { check } from '../../core/fields.js';
import { isAdmin, mayChangeMember, mayRemoveMember } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { inviteSchema, memberChangeSchema, memberSchema, redeemSchema } from '../../core/schemas.js';
import { requireAccess, route } from '../http/route.js';
import { readMosque } from '../mosques/store.js';
import { changeMosque } from './changeMosque.js';
import { createInvite, endForbiddenInvites, listInvites, redeemInvite, withdrawInvite } from './invites.js';
import { findMember, isLastAdmin, leaveMosque, listMembers, tidyPerms, updateMember } from './store.js';

async function requireMember(trx, mosqueId, userId) {
  const member = await findMember(trx, mosqueId, userId);
  if (!member) throw new Refusal('not_found');
  return member;
}

async function keepLastAdmin(trx, target) {
  if (await isLastAdmin(trx, target)) throw new Refusal('last_admin');
}

/** `wantedFor(target)` gives the `role`, and the `perms` to hold as an official. */
async function changeMember(trx, caller, userId, wantedFor) {
  const target = await requireMember(trx, caller.mosqueId, userId);
  const wanted = wantedFor(target);
  if (!mayChangeMember(caller, target, wanted)) throw new Refusal('not_permitted');
  if (!isAdmin(wanted)) await keepLastAdmin(trx, target);
  await updateMember(trx, target, { role: wanted.role, perms: JSON.stringify(tidyPerms(wanted.perms)) });
  await endForbiddenInvites(trx, target.mosqueId, userId);
  return (await listMembers(trx, target.mosqueId)).find((member) => member.userId === userId);
}

async function removeMember(trx, caller, userId) {
  if (userId !== caller.userId) requireAccess(caller, 'manageUsers');
  const target = await requireMember(trx, caller.mosqueId, userId);
  if (!mayRemoveMember(caller, target)) throw new Refusal('not_permitted');
  await keepLastAdmin(trx, target);
  await leaveMosque(trx, target);
}

export async function memberRoutes(app) {
  const { db, limits } = app;

  async function changeMembers(request, change) {
    const { mosqueId } = request.member;
    const result = await changeMosque(request, change);
    await Promise.all([app.hubs.pushConfig(mosqueId), app.live.accessChanged({ mosqueId })]);
    return result;
  }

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
    handler(request) {
      const { userId, role, perms } = request.body;
      const wantedFor = (target) => ({ role, perms: role === 'admin' ? target.permsAsOfficial : perms });
      return changeMembers(request, (trx, caller) => changeMember(trx, caller, userId, wantedFor));
    },
  });

  route(app, {
    method: 'PATCH',
    url: '/mosques/:id/members/:userId',
    summary: "Change only the role or permissions named, so that others' changes stay",
    access: 'manageUsers',
    rates: ['change'],
    body: memberChangeSchema,
    reply: 'Member',
    handler(request) {
      const { role, grant, withdraw } = request.body;
      const wantedFor = (target) => ({
        role: role ?? target.role,
        perms: [...target.permsAsOfficial, ...grant].filter((permission) => !withdraw.includes(permission)),
      });
      return changeMembers(request, (trx, caller) =>
        changeMember(trx, caller, request.params.userId, wantedFor),
      );
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/members/:userId',
    summary: 'Leave the mosque or, with manageUsers, remove a member',
    access: 'member',
    rates: ['change'],
    handler: (request) =>
      changeMembers(request, (trx, caller) => removeMember(trx, caller, request.params.userId)),
  });

  route(app, {
    method: 'GET',
    url: '/mosques/:id/invites',
    summary: 'List the invites that can still be used, newest first',
    access: 'manageUsers',
    reply: ['OpenInvite'],
    handler: ({ member }) => listInvites(db, member.mosqueId, app.now()),
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/invites/:inviteId',
    summary: 'Withdraw an unused invite. Withdrawing it again is no error',
    access: 'manageUsers',
    rates: ['change'],
    handler: (request) =>
      changeMosque(request, (trx, { mosqueId }) => withdrawInvite(trx, mosqueId, request.params.inviteId)),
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
      return readMosque(app, member);
    },
  });
}
