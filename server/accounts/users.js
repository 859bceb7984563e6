import { Refusal } from '../../core/refusal.js';
import { newId } from '../secrets.js';

export const toUser = (row) => ({ id: row.id, email: row.email, displayName: row.display_name });

/** The user's row, with the password's hash, or undefined. */
export function findAccount(db, email) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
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
