import { LOG_ACTIONS } from '../../core/records.js';
import { cleanName } from '../../core/typed.js';
import { lockRow } from '../database/lockRow.js';
import { scaledLimits } from '../limits.js';

const ID = /^[\w.:-]{1,128}$/;
const MAX_DETAIL_LENGTH = 500;
const MAX_FACTS_LENGTH = 1000;
const MAX_TIME_MS = Date.UTC(9999, 0);
const DEFAULT_KEPT = scaledLimits().logEntriesPerMosque;

const isId = (value) => typeof value === 'string' && ID.test(value);

function factsText(facts) {
  const isFlat = (value) => value === null || typeof value !== 'object';
  const pairs = facts && typeof facts === 'object' ? Object.entries(facts) : [];
  const text = JSON.stringify(Object.fromEntries(pairs.filter(([, value]) => isFlat(value))));
  return text.length <= MAX_FACTS_LENGTH ? text : '{}';
}

/** Null for an entry that is malformed or belongs to another mosque. */
function toRow(entry, mosqueId) {
  const at = typeof entry.at === 'string' ? Date.parse(entry.at) : entry.at;
  const isValid =
    (entry.mosqueId ?? mosqueId) === mosqueId &&
    Number.isInteger(at) &&
    at >= 0 &&
    at <= MAX_TIME_MS &&
    LOG_ACTIONS.includes(entry.action) &&
    ['ok', 'failed'].includes(entry.result);
  if (!isValid) return null;
  return {
    mosque_id: mosqueId,
    id: entry.id,
    at,
    user_id: isId(entry.userId) ? entry.userId : null,
    action: entry.action,
    result: entry.result,
    detail: typeof entry.detail === 'string' ? cleanName(entry.detail).slice(0, MAX_DETAIL_LENGTH) : '',
    facts: factsText(entry.facts),
  };
}

async function dropOldest(trx, mosqueId, count) {
  const oldest = trx
    .selectFrom('log_entries')
    .select('position')
    .where('mosque_id', '=', mosqueId)
    .orderBy('at')
    .orderBy('position')
    .limit(count);
  await trx.deleteFrom('log_entries').where('position', 'in', oldest).execute();
}

async function insertRows(trx, mosqueId, rows, kept) {
  await lockRow(trx, 'mosques', mosqueId);
  const added = await trx
    .insertInto('log_entries')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['mosque_id', 'id']).doNothing())
    .returning('position')
    .execute();
  const mosque = await trx
    .selectFrom('mosques')
    .select('log_count')
    .where('id', '=', mosqueId)
    .executeTakeFirst();
  const count = mosque.log_count + added.length;
  if (count > kept) await dropOldest(trx, mosqueId, count - kept);
  await trx
    .updateTable('mosques')
    .set({ log_count: Math.min(count, kept) })
    .where('id', '=', mosqueId)
    .execute();
}

/**
 * Stores a batch from a hub, unchecked as it came, and resolves to the ids to acknowledge. Those include repeats
 * and entries that can never be stored, which would otherwise hold up the hub's queue for good.
 * `db` may be a transaction, to commit many hubs' batches at once.
 */
export async function storeLogEntries(db, mosqueId, entries, { kept = DEFAULT_KEPT } = {}) {
  const identified = entries.filter((entry) => isId(entry?.id));
  const rows = identified.map((entry) => toRow(entry, mosqueId)).filter(Boolean);
  if (rows.length > 0) {
    const insert = (trx) => insertRows(trx, mosqueId, rows, kept);
    await (db.isTransaction ? insert(db) : db.transaction().execute(insert));
  }
  return identified.map((entry) => entry.id);
}

/** `{ entries, next }`, newest first. The cursor is the last entry's place, so new entries never shift a page. */
export async function readLogPage(db, mosqueId, { cursor, limit }) {
  const rows = await db
    .selectFrom('log_entries as entry')
    .leftJoin('users', 'users.id', 'entry.user_id')
    .selectAll('entry')
    .select('display_name')
    .where('mosque_id', '=', mosqueId)
    .$if(Boolean(cursor), (query) =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('at', 'position'), '<', tuple(...cursor.split('_').map(Number))),
      ),
    )
    .orderBy('at', 'desc')
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows[limit - 1];
  return {
    entries: rows.slice(0, limit).map(toEntry),
    next: rows.length > limit ? `${last.at}_${last.position}` : null,
  };
}

function toEntry(row) {
  return {
    id: row.id,
    mosqueId: row.mosque_id,
    at: new Date(row.at).toISOString(),
    userId: row.user_id,
    userName: row.display_name,
    action: row.action,
    result: row.result,
    detail: row.detail,
    facts: JSON.parse(row.facts),
  };
}
