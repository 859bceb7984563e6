import { isDeepStrictEqual } from 'node:util';
import { addDays, computeDay, mosqueDate } from '../../core/prayerTimes.js';
import { Refusal } from '../../core/refusal.js';
import { findRecordings } from '../recordings/store.js';
import { fullSchedule, readSettings, settingsColumns } from './store.js';

const WEEKS_IN_YEAR = 53;

/** A polar town has weeks without times, and is accepted. Settings that give none all year are a mistake. */
export function requirePrayerTimes(settings, nowMs) {
  const today = mosqueDate(settings.timezone, nowMs);
  let firstRefusal;
  for (let week = 0; week < WEEKS_IN_YEAR; week++) {
    try {
      computeDay(settings, addDays(today, week * 7));
      return;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal;
}

async function requireOwnRecordings(trx, mosqueId, schedule) {
  const ids = schedule.map((row) => row.recordingId).filter(Boolean);
  const recordings = await findRecordings(trx, ids);
  const isOwn = (id) =>
    recordings.some((recording) => recording.id === id && recording.mosqueId === mosqueId);
  if (!ids.every(isOwn)) throw new Refusal('recording_gone', { field: 'schedule' });
}

/** Replaces the settings and the schedule together. The caller has locked the mosque. */
export async function saveSettings(trx, mosqueId, wanted) {
  const current = await readSettings(trx, mosqueId);
  const columns = settingsColumns(wanted);
  const schedule = fullSchedule(wanted.schedule);
  if (wanted.revision !== current.settings.revision) {
    // A phone that never heard the answer sends its draft again.
    if (isDeepStrictEqual([columns, schedule], [settingsColumns(current.settings), current.schedule])) return;
    throw new Refusal('stale_revision');
  }
  await requireOwnRecordings(trx, mosqueId, schedule);
  await trx
    .updateTable('mosques')
    .set({ ...columns, revision: wanted.revision + 1 })
    .where('id', '=', mosqueId)
    .execute();
  await trx.deleteFrom('schedules').where('mosque_id', '=', mosqueId).execute();
  const rows = schedule.map(({ prayer, autoPlay, recordingId }) => {
    return { mosque_id: mosqueId, prayer, auto_play: Number(autoPlay), recording_id: recordingId };
  });
  await trx.insertInto('schedules').values(rows).execute();
}
