// The hubs table. A row is paired when it has a mosque. A replaced hub keeps its row, marked revoked, so that it
// hears of it whenever it comes back. Any other unpaired row lives only as long as its pairing code.
import { Refusal } from '../../core/refusal.js';
import { valueById } from '../database/valueById.js';
import { hashSecret, newCode, newId } from '../secrets.js';

export function findHub(db, match) {
  return db
    .selectFrom('hubs')
    .select(['id', 'mosque_id', 'revoked'])
    .where((row) => row.and(match))
    .executeTakeFirst();
}

export function findHubBySecret(db, secret) {
  return findHub(db, { secret_hash: hashSecret(secret) });
}

export async function hubIdOf(db, mosqueId) {
  return (await findHub(db, { mosque_id: mosqueId }))?.id ?? null;
}

/** The mode and volumes that the mosque's hub last confirmed, as JSON, or null. */
export async function readConfirmed(db, mosqueId) {
  const row = await db
    .selectFrom('mosques')
    .select('confirmed')
    .where('id', '=', mosqueId)
    .executeTakeFirst();
  return row?.confirmed ?? null;
}

export async function insertHub(db, secret, nowMs, expiresAtMs) {
  await db
    .insertInto('hubs')
    .values({
      id: newId(),
      secret_hash: hashSecret(secret),
      created_at: nowMs,
      pairing_expires_at: expiresAtMs,
    })
    .onConflict((conflict) => conflict.column('secret_hash').doNothing())
    .execute();
  return findHubBySecret(db, secret);
}

/** Replaces the hub's code. Resolves to null if the hub has been paired in the meantime. */
export async function issuePairingCode(db, hubId, expiresAtMs) {
  const code = newCode();
  const { numUpdatedRows } = await db
    .updateTable('hubs')
    .set({ pairing_code_hash: hashSecret(code), pairing_expires_at: expiresAtMs })
    .where('id', '=', hubId)
    .where('mosque_id', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0 ? code : null;
}

/** A used code stays on its hub's row, since a phone that never heard the answer sends it again. */
export async function mosquePairedBy(db, pairingCode) {
  return (await findHub(db, { pairing_code_hash: hashSecret(pairingCode) }))?.mosque_id ?? null;
}

/** Gives the mosque the hub that shows `pairingCode`, in place of any it had. */
export async function claimHub(trx, pairingCode, mosqueId, nowMs) {
  if ((await mosquePairedBy(trx, pairingCode)) === mosqueId) return;
  const claimed = await trx
    .updateTable('hubs')
    .set({ mosque_id: mosqueId, revoked: 0, pairing_expires_at: null })
    .where('pairing_code_hash', '=', hashSecret(pairingCode))
    .where('pairing_expires_at', '>', nowMs)
    .where('mosque_id', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!claimed) throw new Refusal('wrong_pairing_code');
  await trx
    .updateTable('hubs')
    .set({ mosque_id: null, revoked: 1, status: null })
    .where('mosque_id', '=', mosqueId)
    .where('id', '!=', claimed.id)
    .execute();
}

const deleteUnclaimed = (db) => db.deleteFrom('hubs').where('mosque_id', 'is', null).where('revoked', '=', 0);

/** Does nothing if the hub has been paired, or has got another code over a newer link. */
export async function forgetUnclaimedHub(db, hubId, pairingCode) {
  await deleteUnclaimed(db)
    .where('id', '=', hubId)
    .where('pairing_code_hash', pairingCode ? '=' : 'is', pairingCode && hashSecret(pairingCode))
    .execute();
}

/** Clears what a killed server left behind. */
export async function forgetHubsExpiredBefore(db, timeMs) {
  await deleteUnclaimed(db).where('pairing_expires_at', '<', timeMs).execute();
}

/** `{ status, lastSeenMs }`, each null until first saved. */
export async function readSighting(db, hubId) {
  const row = await db
    .selectFrom('hubs')
    .select(['status', 'last_seen'])
    .where('id', '=', hubId)
    .executeTakeFirst();
  return { status: JSON.parse(row?.status ?? 'null'), lastSeenMs: row?.last_seen ?? null };
}

/** `sightings` is a Map by hub id. */
export async function writeSightings(db, sightings) {
  await db
    .updateTable('hubs')
    .set({
      status: valueById(sightings, 'text', ({ status }) => JSON.stringify(status)),
      last_seen: valueById(sightings, 'bigint', ({ lastSeenMs }) => lastSeenMs),
    })
    .where('id', 'in', [...sightings.keys()])
    .execute();
}
