import { join } from 'node:path';
import pLimit from 'p-limit';
import { measureSound } from './measureSound.js';
import { soundColumns } from './store.js';

const MEASURED_AT_ONCE = 2;

/** Scheduled ones first. */
function unmeasuredRecordings(db) {
  return db
    .selectFrom('recordings')
    .select(['id', 'mosque_id', 'file_key', 'trim_start_sec', 'trim_end_sec'])
    .where('mix', 'is', null)
    .orderBy(
      (row) =>
        row.exists(
          row.selectFrom('schedules').select('prayer').whereRef('recording_id', '=', 'recordings.id'),
        ),
      'desc',
    )
    .execute();
}

/**
 * Returns `measure({ fileKey, trimStartSec, trimEndSec })`, which resolves to that part's
 * `{ gainDb, mix, isSilent }`. Recordings that are stored without these are measured in the background.
 */
export function startMeasuring(app) {
  const inTurn = pLimit(MEASURED_AT_ONCE);
  const measure = ({ fileKey, trimStartSec: startSec, trimEndSec: endSec }) =>
    inTurn(() => measureSound(join(app.recordingsDir, fileKey), { startSec, endSec }));
  const warn = (error) => app.log.warn({ reason: error.message }, 'A recording could not be measured');
  let isClosed = false;
  let catchingUp;

  async function measureStored(row) {
    const sound = await measure({
      fileKey: row.file_key,
      trimStartSec: row.trim_start_sec,
      trimEndSec: row.trim_end_sec,
    });
    // Unless it was trimmed or replaced meanwhile, which measured it too.
    await app.db
      .updateTable('recordings')
      .set(soundColumns(sound))
      .where((match) => match.and(row))
      .execute();
    await app.hubs.pushConfig(row.mosque_id);
  }

  async function catchUp() {
    for (const row of await unmeasuredRecordings(app.db)) if (!isClosed) await measureStored(row).catch(warn);
  }

  app.addHook('onReady', async () => void (catchingUp = catchUp().catch(warn)));
  app.addHook('onClose', async () => {
    isClosed = true;
    await catchingUp;
  });
  return measure;
}
