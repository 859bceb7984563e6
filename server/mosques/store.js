import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

/** The settings that prayer times are computed from. */
export function toSettings(row) {
  return {
    revision: row.revision,
    lat: row.lat,
    lng: row.lng,
    timezone: row.timezone,
    calcMethod: row.calc_method,
    asrMethod: row.asr_method,
    highLatitudeRule: row.high_latitude_rule,
    offsets: JSON.parse(row.offsets),
  };
}

export function settingsColumns(settings) {
  return {
    lat: settings.lat,
    lng: settings.lng,
    timezone: settings.timezone,
    calc_method: settings.calcMethod,
    asr_method: settings.asrMethod,
    high_latitude_rule: settings.highLatitudeRule,
    offsets: JSON.stringify(Object.fromEntries(PRAYERS.map((prayer) => [prayer, settings.offsets[prayer]]))),
  };
}

/** A row for each of the five prayers, in order. One that is left out does not play. */
export function fullSchedule(rows) {
  return PRAYERS.map((prayer) => {
    const { autoPlay = false, recordingId = null } = rows.find((row) => row.prayer === prayer) ?? {};
    return { prayer, autoPlay: Boolean(autoPlay), recordingId };
  });
}

/** One statement, so that the settings, their revision and the schedule are all of the same moment. */
function selectMosques(db) {
  return db
    .selectFrom('mosques')
    .leftJoin('schedules', 'schedules.mosque_id', 'mosques.id')
    .selectAll('mosques')
    .select(['prayer', 'auto_play as autoPlay', 'recording_id as recordingId']);
}

/** The user's mosques by name, or only the one with `mosqueId`. */
export async function listMosques(db, userId, mosqueId) {
  const rows = await selectMosques(db)
    .innerJoin('members', 'members.mosque_id', 'mosques.id')
    .leftJoin('hubs', (join) => join.onRef('hubs.mosque_id', '=', 'mosques.id').on('hubs.revoked', '=', 0))
    .select(['role', 'perms', 'hubs.id as hub_id'])
    .where('user_id', '=', userId)
    .$if(Boolean(mosqueId), (query) => query.where('mosques.id', '=', mosqueId))
    .execute();
  const rowsByMosque = new Map(rows.map((row) => [row.id, []]));
  for (const row of rows) rowsByMosque.get(row.id).push(row);
  return [...rowsByMosque.values()]
    .map(toMosque)
    .sort((first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id));
}

function toMosque(rows) {
  const [row] = rows;
  return {
    id: row.id,
    name: row.name,
    hubId: row.hub_id,
    ...toSettings(row),
    schedule: fullSchedule(rows),
    role: row.role,
    perms: JSON.parse(row.perms),
  };
}

export async function readMosque(db, { mosqueId, userId }) {
  const [mosque] = await listMosques(db, userId, mosqueId);
  if (!mosque) throw new Refusal('not_a_member');
  return mosque;
}

/** `{ settings, schedule }` */
export async function readSettings(db, mosqueId) {
  const rows = await selectMosques(db).where('mosques.id', '=', mosqueId).execute();
  return { settings: toSettings(rows[0]), schedule: fullSchedule(rows) };
}
