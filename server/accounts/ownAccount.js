// What signed-in people can do to their own account.
import { Refusal } from '../../core/refusal.js';
import { accountNameSchema, deleteAccountSchema, passwordChangeSchema } from '../../core/schemas.js';
import { lockRow } from '../database/lockRow.js';
import { route } from '../http/route.js';
import { isLastAdmin, leaveMosque, listMemberships } from '../members/store.js';
import { requireSession } from './sessions.js';
import { eraseUser, findUser, renameUser, setPassword } from './users.js';

async function deleteAccount(trx, userId) {
  for (const { mosqueId } of await listMemberships(trx, userId)) await lockRow(trx, 'mosques', mosqueId);
  const memberships = await listMemberships(trx, userId);
  const leftWithoutAdmin = [];
  for (const member of memberships)
    if (await isLastAdmin(trx, member)) leftWithoutAdmin.push(member.mosqueName);
  if (leftWithoutAdmin.length > 0)
    throw new Refusal('last_admin_of', { mosques: leftWithoutAdmin.join(', ') });
  for (const member of memberships) await leaveMosque(trx, member);
  await eraseUser(trx, userId);
  return memberships;
}

export function ownAccountRoutes(app, passwords) {
  const { db } = app;
  const updateHubs = (memberships) =>
    Promise.all(memberships.map(({ mosqueId }) => app.hubs.pushConfig(mosqueId)));

  async function requirePassword({ session, body }, field) {
    const { password_hash: hash } = await findUser(db, session.userId);
    if (!(await passwords.matches(body[field], hash))) throw new Refusal('wrong_current_password', { field });
  }

  /** A reset may have ended this sign-in while its password was being checked. */
  function changeAccount(session, change) {
    return db.transaction().execute(async (trx) => {
      await lockRow(trx, 'users', session.userId);
      await requireSession(trx, session);
      return change(trx);
    });
  }

  route(app, {
    method: 'PUT',
    url: '/account',
    summary: "Change one's own name",
    access: 'user',
    rates: ['change'],
    body: accountNameSchema,
    reply: 'User',
    async handler({ session, body }) {
      const user = await changeAccount(session, (trx) => renameUser(trx, session.userId, body.displayName));
      await updateHubs(await listMemberships(db, user.id));
      return user;
    },
  });

  route(app, {
    method: 'PUT',
    url: '/account/password',
    summary: "Change one's own password, ending all other sessions",
    access: 'user',
    rates: ['wrongOwnPassword', 'signIn'],
    body: passwordChangeSchema,
    async handler(request) {
      const { userId, tokenHash } = request.session;
      await requirePassword(request, 'currentPassword');
      const passwordHash = await passwords.hash(request.body.password);
      await changeAccount(request.session, (trx) => setPassword(trx, userId, passwordHash, tokenHash));
      await app.live.accessChanged({ userId });
    },
  });

  route(app, {
    method: 'POST',
    url: '/account/delete',
    summary: "Delete one's own account, unless it is a mosque's last admin",
    access: 'user',
    rates: ['wrongOwnPassword', 'signIn'],
    body: deleteAccountSchema,
    async handler(request) {
      const { userId } = request.session;
      await requirePassword(request, 'password');
      const memberships = await changeAccount(request.session, (trx) => deleteAccount(trx, userId));
      await Promise.all([app.live.accessChanged({ userId }), updateHubs(memberships)]);
    },
  });
}
