import { LOG_ACTIONS } from '../../core/records.js';
import { cleanName } from '../../core/typed.js';
import { valueById } from '../database/valueById.js';

const ID = /^[\w.:-]{1,128}$/;
const MAX_DETAIL_LENGTH = 500;
const MAX_FACTS_LENGTH = 1000;
/** An entry dated further ahead comes from a wrong clock, and would sit above every real one. */
const MAX_AHEAD_MS = 2 * 24 * 60 * 60_000;

const isId = (value) => typeof value === 'string' && ID.test(value);

function factsText(facts) {
  const isFlat = (value) => value === null || typeof value !== 'object';
  const pairs = facts && typeof facts === 'object' ? Object.entries(facts) : [];
  const text = JSON.stringify(Object.fromEntries(pairs.filter(([, value]) => isFlat(value))));
  return text.length <= MAX_FACTS_LENGTH ? text : '{}';
}

/** Null for an entry that is malformed or belongs to another mosque. */
function toRow(entry, mosqueId, nowMs) {
  const at = typeof entry.at === 'string' ? Date.parse(entry.at) : entry.at;
  const isValid =
    (entry.mosqueId ?? mosqueId) === mosqueId &&
    Number.isInteger(at) &&
    at >= 0 &&
    LOG_ACTIONS.includes(entry.action) &&
    ['ok', 'failed'].includes(entry.result);
  if (!isValid) return null;
  return {
    mosque_id: mosqueId,
    id: entry.id,
    at: at > nowMs + MAX_AHEAD_MS ? nowMs : at,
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

async function insertRows(trx, rows, kept) {
  const added = await trx
    .insertInto('log_entries')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['mosque_id', 'id']).doNothing())
    .returning('mosque_id')
    .execute();
  if (added.length === 0) return;
  const counts = new Map();
  for (const { mosque_id: id } of added) counts.set(id, (counts.get(id) ?? 0) + 1);
  // This also locks the mosques. If two servers deadlock on them, PostgreSQL fails one, whose caller tries again.
  const mosques = await trx
    .updateTable('mosques')
    .set((row) => ({ log_count: row('log_count', '+', valueById(counts, 'integer')) }))
    .where('id', 'in', [...counts.keys()])
    .returning(['id', 'log_count'])
    .execute();
  for (const { id, log_count: count } of mosques) {
    if (count <= kept) continue;
    await dropOldest(trx, id, count - kept);
    await trx.updateTable('mosques').set({ log_count: kept }).where('id', '=', id).execute();
  }
}

const identified = (entries) => entries.filter((entry) => isId(entry?.id));

/**
 * Stores hubs' batches, each `{ mosqueId, entries }` and unchecked as it came, in one commit. Resolves to each
 * batch's ids to acknowledge. Those include repeats and entries that can never be stored, which would otherwise
 * hold up the hub's queue for good.
 */
export async function storeLogBatches(db, batches, { kept, nowMs }) {
  const rows = batches
    .flatMap(({ mosqueId, entries }) => identified(entries).map((entry) => toRow(entry, mosqueId, nowMs)))
    .filter(Boolean);
  if (rows.length > 0) await db.transaction().execute((trx) => insertRows(trx, rows, kept));
  return batches.map(({ entries }) => identified(entries).map((entry) => entry.id));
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
    userName: row.display_name || null,
    action: row.action,
    result: row.result,
    detail: row.detail,
    facts: JSON.parse(row.facts),
  };
}
