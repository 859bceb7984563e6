import { Refusal } from '../../core/refusal.js';

/** A year of five calls a day. A city's are larger, so of those fewer fit in the second limit. */
const CALLS_KEPT = 2000;
const OUTCOMES_KEPT = 500_000;

/** `{ id, name, hubId }` of the member's mosque, and their own `userName`. */
export async function findCaller(db, { mosqueId, userId }) {
  const caller = await db
    .selectFrom('mosques')
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .leftJoin('hubs', 'hubs.mosque_id', 'mosques.id')
    .select(['mosques.id', 'mosques.name', 'hubs.id as hubId', 'users.display_name as userName'])
    .where('mosques.id', '=', mosqueId)
    .executeTakeFirst();
  if (!caller) throw new Refusal('not_a_member');
  return caller;
}

/** `{ mosques, leftIds, recordingId? }`, or null. */
export async function findCall(db, mosqueId, broadcastId) {
  const row = await db
    .selectFrom('calls')
    .select('outcomes')
    .where('mosque_id', '=', mosqueId)
    .where('id', '=', broadcastId)
    .executeTakeFirst();
  return row ? JSON.parse(row.outcomes) : null;
}

const hasSounded = (call) => call?.mosques.some(({ state }) => state === 'sounded');

export async function saveCall(db, { mosqueId, broadcastId, atMs }, call) {
  // A server that wakes from a freeze does not know that another has carried the call to its end.
  if (!hasSounded(call) && hasSounded(await findCall(db, mosqueId, broadcastId))) return;
  const outcomes = JSON.stringify(call);
  await db
    .insertInto('calls')
    .values({ mosque_id: mosqueId, id: broadcastId, at: atMs, outcomes })
    .onConflict((conflict) => conflict.columns(['mosque_id', 'id']).doUpdateSet({ outcomes }))
    .execute();
  const newestTooOld = db
    .selectFrom('calls')
    .select('at')
    .where('mosque_id', '=', mosqueId)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(Math.min(CALLS_KEPT, Math.ceil(OUTCOMES_KEPT / call.mosques.length)));
  await db.deleteFrom('calls').where('mosque_id', '=', mosqueId).where('at', '<=', newestTooOld).execute();
}
