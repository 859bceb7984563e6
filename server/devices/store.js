import { PRAYERS } from '../../core/records.js';

export function deviceColumns({ name, relayChannel, isAmplifier, warmUpSec, rules }) {
  const orderedRules = rules
    .map(({ prayer, onBeforeMin, offAfterMin, enabled }) => ({ prayer, onBeforeMin, offAfterMin, enabled }))
    .sort((first, second) => PRAYERS.indexOf(first.prayer) - PRAYERS.indexOf(second.prayer));
  return {
    name,
    relay_channel: relayChannel,
    is_amplifier: Number(isAmplifier),
    warm_up_sec: warmUpSec,
    rules: JSON.stringify(orderedRules),
  };
}

/** By channel. `isOn` is not stored: only the hub knows it. */
export async function listDevices(db, mosqueId) {
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('mosque_id', '=', mosqueId)
    .orderBy('relay_channel')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    mosqueId,
    revision: row.revision,
    name: row.name,
    relayChannel: row.relay_channel,
    isAmplifier: Boolean(row.is_amplifier),
    warmUpSec: row.warm_up_sec,
    rules: JSON.parse(row.rules).map((rule) => ({ deviceId: row.id, ...rule })),
  }));
}
