import { isDeepStrictEqual } from 'node:util';
import { addDays, computeDay, mosqueDate } from '../../core/prayerTimes.js';
import { Refusal } from '../../core/refusal.js';
import { findRecordings } from '../recordings/store.js';
import { fullSchedule, readSettings, settingsColumns, updateMosque } from './store.js';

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

/** A row that is switched off forgets a recording that has gone. One that is on must be able to sound. */
async function withOwnRecordings(trx, mosqueId, schedule) {
  const recordings = await findRecordings(trx, schedule.map((row) => row.recordingId).filter(Boolean));
  const isOwn = (id) =>
    recordings.some((recording) => recording.id === id && recording.mosqueId === mosqueId);
  if (schedule.some((row) => row.autoPlay && !isOwn(row.recordingId)))
    throw new Refusal('recording_gone', { field: 'schedule' });
  if (
    recordings.some(
      ({ id, isSilent }) => isSilent && schedule.some((row) => row.autoPlay && row.recordingId === id),
    )
  )
    throw new Refusal('silent_adhan', { field: 'schedule' });
  return schedule.map((row) => (isOwn(row.recordingId) ? row : { ...row, recordingId: null }));
}

/** Replaces the settings and the schedule together, keeping optional fields that are left out. The mosque is locked. */
export async function saveSettings(trx, mosqueId, wanted) {
  const current = await readSettings(trx, mosqueId);
  const columns = settingsColumns({ ...current.settings, ...wanted });
  const currentRow = ({ prayer }) => current.schedule.find((row) => row.prayer === prayer);
  const schedule = fullSchedule(wanted.schedule.map((row) => ({ ...currentRow(row), ...row })));
  if (wanted.revision !== current.settings.revision) {
    // A phone that never heard the answer sends its draft again.
    if (isDeepStrictEqual([columns, schedule], [settingsColumns(current.settings), current.schedule])) return;
    throw new Refusal('stale_revision');
  }
  const playable = await withOwnRecordings(trx, mosqueId, schedule);
  await updateMosque(trx, mosqueId, { ...columns, revision: wanted.revision + 1 });
  await trx.deleteFrom('schedules').where('mosque_id', '=', mosqueId).execute();
  const rows = playable.map(({ prayer, autoPlay, recordingId, volume, waitMin }) => ({
    mosque_id: mosqueId,
    prayer,
    auto_play: Number(autoPlay),
    recording_id: recordingId,
    volume,
    wait_min: waitMin,
  }));
  await trx.insertInto('schedules').values(rows).execute();
}
