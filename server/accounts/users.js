import { Refusal } from '../../core/refusal.js';
import { newId } from '../secrets.js';

export const toUser = (row) => ({ id: row.id, email: row.email, displayName: row.display_name });

/** The user's row, with the password's hash, or undefined. */
export function findAccount(db, email) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findUser(db, userId) {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export async function insertUser(db, { email, displayName, passwordHash }, nowMs) {
  const row = await db
    .insertInto('users')
    .values({ id: newId(), email, display_name: displayName, password_hash: passwordHash, created_at: nowMs })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Refusal('email_taken', { field: 'email' });
  return toUser(row);
}

function updateUser(db, userId, columns) {
  return db.updateTable('users').set(columns).where('id', '=', userId).returningAll().executeTakeFirst();
}

export async function renameUser(db, userId, displayName) {
  return toUser(await updateUser(db, userId, { display_name: displayName }));
}

/** Also ends every reset code, and every session but the one with `keptTokenHash`. */
export async function setPassword(trx, userId, passwordHash, keptTokenHash = '') {
  await updateUser(trx, userId, { password_hash: passwordHash });
  await trx.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
  await trx
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', keptTokenHash)
    .execute();
}

/** Leaves only the id, which mosques' recordings and logs refer to. No e-mail address can equal it. */
export async function eraseUser(trx, userId) {
  await setPassword(trx, userId, '');
  await updateUser(trx, userId, { email: userId, display_name: '', created_at: 0 });
}
