// Changes to a mosque's recordings. Each runs in a transaction that has locked the mosque.
// `names` has a title and a category, of which one left undefined keeps its value. A trim comes with its measurement.
import { PRAYER_NAMES, PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { newId } from '../secrets.js';
import { keepFile, releaseFile } from './looseFiles.js';
import { findRecording, soundColumns } from './store.js';

function trimColumns(trimmed) {
  return { trim_start_sec: trimmed.trimStartSec, trim_end_sec: trimmed.trimEndSec, ...soundColumns(trimmed) };
}

function audioColumns({ fileKey, format, sha256, sizeBytes, durationSec, ...trimmed }) {
  return {
    file_key: fileKey,
    format,
    sha256,
    size_bytes: sizeBytes,
    duration_sec: durationSec,
    ...trimColumns(trimmed),
  };
}

export async function requireRecording(db, id) {
  const recording = await findRecording(db, id);
  if (!recording) throw new Refusal('not_found');
  return recording;
}

/** Refuses unless the mosque can hold `added` more recordings and `addedBytes` more bytes. */
export async function requireRoom(db, mosqueId, { added, addedBytes }, limits) {
  const { count, bytes } = await db
    .selectFrom('recordings')
    .select([db.fn.countAll().as('count'), db.fn.sum('size_bytes').as('bytes')])
    .where('mosque_id', '=', mosqueId)
    .executeTakeFirst();
  if (added > 0 && count + added > limits.recordingsPerMosque) {
    throw new Refusal('too_many_recordings', { limit: limits.recordingsPerMosque });
  }
  if (addedBytes > 0 && bytes + addedBytes > limits.recordingBytesPerMosque)
    throw new Refusal('storage_full');
}

export async function addRecording(trx, { mosqueId, userId }, { names, audio, limits, nowMs }) {
  await requireRoom(trx, mosqueId, { added: 1, addedBytes: audio.sizeBytes }, limits);
  await keepFile(trx, audio.fileKey);
  const origin = { id: newId(), mosque_id: mosqueId, created_by: userId, created_at: nowMs };
  await trx
    .insertInto('recordings')
    .values({ ...origin, ...names, ...audioColumns(audio), updated_at: nowMs })
    .execute();
  return findRecording(trx, origin.id);
}

/** No change may turn an automatic adhan into silence. */
async function update(trx, id, columns) {
  if (columns.is_silent && (await prayersPlaying(trx, id)).length > 0) throw new Refusal('silent_adhan');
  await trx.updateTable('recordings').set(columns).where('id', '=', id).execute();
  return findRecording(trx, id);
}

export async function editRecording(trx, id, { names, trimmed, nowMs }) {
  const { fileKey } = await requireRecording(trx, id);
  if (trimmed && trimmed.fileKey !== fileKey) throw new Refusal('stale_revision');
  return update(trx, id, { ...names, ...(trimmed && trimColumns(trimmed)), updated_at: nowMs });
}

/** The new audio has a file of its own, so the old one is whole until this commits. */
export async function replaceAudio(trx, id, { names, audio, limits, nowMs }) {
  const old = await requireRecording(trx, id);
  await requireRoom(trx, old.mosqueId, { added: 0, addedBytes: audio.sizeBytes - old.sizeBytes }, limits);
  await keepFile(trx, audio.fileKey);
  await releaseFile(trx, old.fileKey);
  return { old, recording: await update(trx, id, { ...names, ...audioColumns(audio), updated_at: nowMs }) };
}

async function prayersPlaying(db, id) {
  const rows = await db
    .selectFrom('schedules')
    .select('prayer')
    .where('recording_id', '=', id)
    .where('auto_play', '=', 1)
    .execute();
  return PRAYERS.filter((prayer) => rows.some((row) => row.prayer === prayer));
}

/** A prayer whose adhan is switched off only remembers its recording, and forgets one that is deleted. */
export async function deleteRecording(trx, id) {
  const recording = await requireRecording(trx, id);
  const prayerKeys = await prayersPlaying(trx, id);
  if (prayerKeys.length > 0) {
    const prayers = prayerKeys.map((prayer) => PRAYER_NAMES[prayer]).join(', ');
    throw new Refusal('recording_in_use', { prayers, prayerKeys });
  }
  await trx.updateTable('schedules').set({ recording_id: null }).where('recording_id', '=', id).execute();
  await trx.deleteFrom('recordings').where('id', '=', id).execute();
  await releaseFile(trx, recording.fileKey);
  return recording;
}
