import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { permsOf } from '../members/store.js';

const UNSET_ROW = { autoPlay: false, recordingId: null, volume: 100, waitMin: 0 };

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
    friday: JSON.parse(row.friday),
    timetable: JSON.parse(row.timetable),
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
    friday: JSON.stringify(settings.friday, ['dhuhr', 'autoPlay']),
  };
}

/** A row for each of the five prayers, in order. One that is left out does not play. */
export function fullSchedule(rows) {
  return PRAYERS.map((prayer) => {
    const { autoPlay, recordingId, volume, waitMin } = rows.find((row) => row.prayer === prayer) ?? UNSET_ROW;
    return { prayer, autoPlay: Boolean(autoPlay), recordingId, volume, waitMin };
  });
}

/** One statement, so that the settings, their revision and the schedule are all of the same moment. */
function selectMosques(db) {
  return db
    .selectFrom('mosques')
    .leftJoin('schedules', 'schedules.mosque_id', 'mosques.id')
    .selectAll('mosques')
    .select([
      'prayer',
      'auto_play as autoPlay',
      'recording_id as recordingId',
      'volume',
      'wait_min as waitMin',
    ]);
}

/** The user's mosques by name, or only the one with `mosqueId`. */
export async function listMosques(app, { userId, mosqueId }, db = app.db) {
  const rows = await selectMosques(db)
    .innerJoin('members', 'members.mosque_id', 'mosques.id')
    .leftJoin('hubs', (join) => join.onRef('hubs.mosque_id', '=', 'mosques.id').on('hubs.revoked', '=', 0))
    .leftJoin('mosques as centre', 'centre.id', 'mosques.centre_id')
    .select(['role', 'perms', 'mail_alerts', 'hubs.id as hub_id', 'centre.name as centre_name'])
    .select((row) =>
      row
        .selectFrom('mosques as follower')
        .select(row.fn.countAll().as('count'))
        .whereRef('follower.centre_id', '=', 'mosques.id')
        .as('follower_count'),
    )
    .where('user_id', '=', userId)
    .$if(Boolean(mosqueId), (query) => query.where('mosques.id', '=', mosqueId))
    .execute();
  const rowsByMosque = new Map(rows.map((row) => [row.id, []]));
  for (const row of rows) rowsByMosque.get(row.id).push(row);
  return [...rowsByMosque.values()]
    .map((ownRows) => toMosque(ownRows, app))
    .sort((first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id));
}

function toMosque(rows, { now, sendMail }) {
  const [row] = rows;
  return {
    id: row.id,
    name: row.name,
    hubId: row.hub_id,
    ...toSettings(row),
    schedule: fullSchedule(rows),
    sound: JSON.parse(row.sound),
    centre: row.centre_id && { id: row.centre_id, name: row.centre_name },
    followerCount: row.follower_count,
    followCodeExpiresAt:
      row.follow_code_expires_at > now() ? new Date(row.follow_code_expires_at).toISOString() : null,
    role: row.role,
    perms: permsOf(row),
    mailAlerts: sendMail && row.role === 'admin' ? Boolean(row.mail_alerts) : null,
  };
}

export async function readMosque(app, member, db) {
  const [mosque] = await listMosques(app, member, db);
  if (!mosque) throw new Refusal('not_a_member');
  return mosque;
}

/** `{ settings, schedule, sound, centreId }` */
export async function readSettings(db, mosqueId) {
  const rows = await selectMosques(db).where('mosques.id', '=', mosqueId).execute();
  const [row] = rows;
  if (!row) throw new Refusal('not_found');
  return {
    settings: toSettings(row),
    schedule: fullSchedule(rows),
    sound: JSON.parse(row.sound),
    centreId: row.centre_id,
  };
}

export async function updateMosque(db, mosqueId, columns) {
  await db.updateTable('mosques').set(columns).where('id', '=', mosqueId).execute();
}
