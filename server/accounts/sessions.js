import { Refusal } from '../../core/refusal.js';
import { countRows } from '../database/countRows.js';
import { SESSION_IDLE_MS } from '../limits.js';
import { hashSecret, newToken } from '../secrets.js';

const NOTE_USE_EVERY_MS = 24 * 60 * 60_000;

/** `{ userId, tokenHash }` for a valid token, or null. Never cached, so a sign-out holds on every server at once. */
export async function findSession(db, token, nowMs) {
  if (typeof token !== 'string') return null;
  const tokenHash = hashSecret(token);
  const row = await db
    .selectFrom('sessions')
    .select(['user_id', 'last_used_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || nowMs - row.last_used_at > SESSION_IDLE_MS) return null;
  if (nowMs - row.last_used_at > NOTE_USE_EVERY_MS) {
    const update = db
      .updateTable('sessions')
      .set({ last_used_at: nowMs })
      .where('token_hash', '=', tokenHash);
    // A full disk must not keep anyone from going live. The next request tries again.
    await update.execute().catch(() => {});
  }
  return { userId: row.user_id, tokenHash };
}

/** Refuses if the session has ended since it was found. */
export async function requireSession(db, { tokenHash }) {
  if ((await countRows(db, 'sessions', { token_hash: tokenHash })) === 0) throw new Refusal('signed_out');
}

/** Resolves to the new token. */
export async function createSession(db, userId, nowMs) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, last_used_at: nowMs })
    .execute();
  return token;
}

export async function endSession(db, tokenHash) {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

/** Ends all but the user's `keep` most recently used sessions, and resolves to whether there were any. */
export async function endOldSessions(db, userId, keep) {
  const sessions = await db
    .selectFrom('sessions')
    .select('token_hash')
    .where('user_id', '=', userId)
    .orderBy('last_used_at', 'desc')
    .execute();
  const ended = sessions.slice(keep).map((session) => session.token_hash);
  if (ended.length > 0) await db.deleteFrom('sessions').where('token_hash', 'in', ended).execute();
  return ended.length > 0;
}
