import { check } from '../../core/fields.js';
import { Refusal } from '../../core/refusal.js';
import { resetRequestSchema } from '../../core/schemas.js';
import { countRows } from '../database/countRows.js';
import { lockRow } from '../database/lockRow.js';
import { RESET_CODE_LIFE_MS } from '../limits.js';
import { hashSecret, newCode } from '../secrets.js';
import { createSession } from './sessions.js';
import { findAccount, setPassword, toUser } from './users.js';

/**
 * Resolves to `{ code, expiresAt }`, or to null while the user has `maxOpen` codes that still work.
 * A new code leaves the earlier ones valid, so a stranger who keeps asking cannot spoil the one being typed.
 */
export function addResetCode(db, userId, nowMs, maxOpen = Infinity) {
  return db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', userId);
    await trx
      .deleteFrom('reset_codes')
      .where('user_id', '=', userId)
      .where('expires_at', '<=', nowMs)
      .execute();
    if ((await countRows(trx, 'reset_codes', { user_id: userId })) >= maxOpen) return null;
    const code = newCode();
    const expiresAtMs = nowMs + RESET_CODE_LIFE_MS;
    await trx
      .insertInto('reset_codes')
      .values({ user_id: userId, code_hash: hashSecret(code), expires_at: expiresAtMs })
      .execute();
    return { code, expiresAt: new Date(expiresAtMs).toISOString() };
  });
}

/** For the server's operator, who hands the code to the user. */
export async function issueResetCode(db, typedEmail, nowMs = Date.now()) {
  const { email } = check(resetRequestSchema, { email: typedEmail });
  const account = await findAccount(db, email);
  if (!account) throw new Refusal('no_such_account');
  return addResetCode(db, account.id, nowMs);
}

export async function withdrawResetCode(db, userId, code) {
  await db
    .deleteFrom('reset_codes')
    .where('user_id', '=', userId)
    .where('code_hash', '=', hashSecret(code))
    .execute();
}

/** The account that the code opens. An unknown address and a wrong code are one query and one refusal. */
export async function accountToReset(db, { email, code }, nowMs) {
  const account = await db
    .selectFrom('users')
    .innerJoin('reset_codes', 'reset_codes.user_id', 'users.id')
    .selectAll('users')
    .where('email', '=', email)
    .where('code_hash', '=', hashSecret(code))
    .where('expires_at', '>', nowMs)
    .executeTakeFirst();
  if (!account) throw new Refusal('wrong_reset_code', { field: 'code' });
  return account;
}

/** Sets the password, and ends every code and session of the account. Resolves to a new `{ token, user }`. */
export function resetPassword(db, { userId, email, code, passwordHash }, nowMs) {
  return db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', userId);
    const account = await accountToReset(trx, { email, code }, nowMs);
    await setPassword(trx, userId, passwordHash);
    return { token: await createSession(trx, userId, nowMs), user: toUser(account) };
  });
}
