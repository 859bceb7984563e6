function toRecording(row) {
  return {
    id: row.id,
    mosqueId: row.mosque_id,
    title: row.title,
    category: row.category,
    fileKey: row.file_key,
    format: row.format,
    sha256: row.sha256,
    sizeBytes: row.size_bytes,
    durationSec: row.duration_sec,
    trimStartSec: row.trim_start_sec,
    trimEndSec: row.trim_end_sec,
    gainDb: row.gain_db ?? 0,
    mix: row.mix,
    isSilent: Boolean(row.is_silent),
    createdBy: row.created_by,
    updatedAt: new Date(row.updated_at).toISOString(),
  };
}

export const soundColumns = ({ gainDb, mix, isSilent }) => ({
  gain_db: gainDb,
  mix,
  is_silent: Number(isSilent),
});

/** The `recording` of docs/protocol.md. */
export function toHubRecording(recording) {
  const { id, title, category, sha256, sizeBytes, durationSec, trimStartSec, trimEndSec, gainDb, mix } =
    recording;
  return { id, title, category, sha256, sizeBytes, durationSec, trimStartSec, trimEndSec, gainDb, mix };
}

export async function findRecordings(db, ids) {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('recordings').selectAll().where('id', 'in', ids).execute();
  return rows.map(toRecording);
}

/** The Recording, of whichever mosque, or null. */
export async function findRecording(db, id) {
  const [recording = null] = await findRecordings(db, [id]);
  return recording;
}

/** Newest first. */
export async function listRecordings(db, mosqueId) {
  const rows = await db
    .selectFrom('recordings')
    .selectAll()
    .where('mosque_id', '=', mosqueId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map(toRecording);
}
