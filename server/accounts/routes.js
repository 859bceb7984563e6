import { Refusal } from '../../core/refusal.js';
import { loginSchema, registerSchema, resetConfirmSchema, resetRequestSchema } from '../../core/schemas.js';
import { lockRow } from '../database/lockRow.js';
import { route } from '../http/route.js';
import { createResetMailer } from '../mail/resetMail.js';
import { ownAccountRoutes } from './ownAccount.js';
import { createPasswords } from './passwords.js';
import { accountToReset, resetPassword } from './reset.js';
import { createSession, endOldSessions, endSession } from './sessions.js';
import { findAccount, insertUser, toUser } from './users.js';

export async function accountRoutes(app) {
  const { db, limits } = app;
  const passwords = createPasswords({ maxWaiting: limits.passwordChecksWaiting });
  const mailResetCode = app.sendMail && createResetMailer(app);
  ownAccountRoutes(app, passwords);

  route(app, {
    method: 'POST',
    url: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    rates: ['register'],
    body: registerSchema,
    reply: 'Session',
    async handler({ body: { email, displayName, password } }) {
      await app.disk.requireRoomForRows();
      const passwordHash = await passwords.hash(password);
      return db.transaction().execute(async (trx) => {
        const user = await insertUser(trx, { email, displayName, passwordHash }, app.now());
        return { token: await createSession(trx, user.id, app.now()), user };
      });
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    rates: ['wrongPassword', 'signIn'],
    body: loginSchema,
    reply: 'Session',
    async handler({ body: { email, password } }) {
      const account = await findAccount(db, email);
      if (!(await passwords.matches(password, account?.password_hash))) throw new Refusal('wrong_password');
      const { token, hasEndedOthers } = await db.transaction().execute(async (trx) => {
        await lockRow(trx, 'users', account.id);
        // A reset may have finished while the old password was being checked.
        const latest = await findAccount(trx, email);
        if (latest?.password_hash !== account.password_hash) throw new Refusal('wrong_password');
        const hasEndedOthers = await endOldSessions(trx, account.id, limits.sessionsPerAccount - 1);
        return { token: await createSession(trx, account.id, app.now()), hasEndedOthers };
      });
      if (hasEndedOthers) await app.live.accessChanged({ userId: account.id });
      return { token, user: toUser(account) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/logout',
    summary: 'Sign out, ending this token and any live broadcast made with it',
    access: 'user',
    async handler({ session }) {
      await endSession(db, session.tokenHash);
      await app.live.accessChanged({ userId: session.userId });
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/reset',
    summary: 'Ask for a reset code by e-mail. The reply is the same for any address',
    access: 'public',
    rates: ['resetRequest', 'resetRequestAtAddress'],
    body: resetRequestSchema,
    reply: 'ResetRequest',
    handler({ body }) {
      mailResetCode?.(body.email);
      return { mailEnabled: Boolean(mailResetCode) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/reset/confirm',
    summary: 'Set a new password with a reset code, ending all other sessions',
    access: 'public',
    rates: ['wrongResetCode', 'wrongResetCodeAtAddress'],
    body: resetConfirmSchema,
    reply: 'Session',
    async handler({ body: { email, code, password } }) {
      const { id: userId } = await accountToReset(db, { email, code }, app.now());
      const passwordHash = await passwords.hash(password);
      const session = await resetPassword(db, { userId, email, code, passwordHash }, app.now());
      await app.live.accessChanged({ userId });
      return session;
    },
  });
}
