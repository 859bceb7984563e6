import { join } from 'node:path';
import pLimit from 'p-limit';
import { MAX_UPLOAD_BYTES } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { removeLooseFile, reserveFile } from './looseFiles.js';
import { probeAudio } from './probe.js';
import { writeUpload } from './writeUpload.js';

const PROBES_AT_ONCE = 2;
/** Room for the fields and boundaries around the file. */
const MAX_FORM_BYTES = 64 * 1024;

/** The parser cuts a longer file short without an error, so it lets through one byte too many for us to count. */
export const FORM_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES + 1,
  files: 1,
  fields: 16,
  parts: 17,
  fieldSize: 2048,
};

/** A broken form or a dropped connection is the sender's fault, where a failed write is the server's. */
async function* fromSender(start) {
  try {
    yield* start();
  } catch {
    throw new Refusal('malformed');
  }
}

function requireSender(request) {
  if (request.raw.socket.destroyed) throw new Refusal('malformed');
}

/** Turns multipart forms into judged files in `folder`, and leaves nothing behind of those that fail. */
export function createUploads(app, folder) {
  const { db, disk, limits } = app;
  const probeInTurn = pLimit(PROBES_AT_ONCE);
  const underWay = new Map();

  async function readForm(request, upload, precheck) {
    const fields = {};
    let written;
    for await (const part of fromSender(() => request.parts())) {
      if (part.type === 'field') {
        // A form sends an empty text for a box that was left blank.
        if (part.value !== '') fields[part.fieldname] = part.value;
        continue;
      }
      await precheck?.(fields, false);
      upload.fileKey = await reserveFile(db, app.now());
      written = await writeUpload(
        fromSender(() => part.file),
        join(folder, upload.fileKey),
        disk,
      );
    }
    if (!written) throw new Refusal('file_required', { field: 'file' });
    await precheck?.(fields, true);
    return { fields, written };
  }

  async function store(request, upload, { precheck, read, save }) {
    const declaredBytes = Number(request.headers['content-length'] ?? 0);
    if (declaredBytes > MAX_UPLOAD_BYTES + MAX_FORM_BYTES)
      throw new Refusal('file_too_large', { field: 'file' });
    await disk.requireRoomForUpload(declaredBytes);
    // The parser would wait for ever on a request that has already been dropped.
    requireSender(request);
    const { fields, written } = await readForm(request, upload, precheck);
    const probed = await probeInTurn(() => probeAudio(join(folder, upload.fileKey)));
    const ready = await read(fields, { fileKey: upload.fileKey, ...written, ...probed });
    // Someone who gave up waiting will send it again, and would then have it twice.
    requireSender(request);
    return save(ready);
  }

  async function storeOrDiscard(request, upload, steps) {
    try {
      return await store(request, upload, steps);
    } catch (error) {
      // Browsers and phones read no reply until they have sent everything.
      request.raw.unpipe().resume();
      if (upload.fileKey) await discard(upload.fileKey);
      throw error;
    }
  }

  /** Never rejects: a file that cannot be removed now stays listed for the next sweep. */
  function discard(fileKey) {
    return removeLooseFile(db, folder, fileKey).catch((error) =>
      app.log.warn({ err: error }, 'A file was left'),
    );
  }

  /**
   * `precheck(fields, isWholeForm)` may refuse from the fields read so far, before and after the file.
   * `read(fields, audio)` does the slow work, and `save` commits its result along with `keepFile`.
   * If it does not, the file is removed.
   */
  async function receive(request, steps) {
    const { userId } = request.session;
    const ownCount = [...underWay.keys()].filter((other) => other.userId === userId).length;
    if (ownCount >= limits.uploadsAtOncePerAccount) throw new Refusal('too_many_uploads');
    if (underWay.size >= limits.uploadsAtOnce) throw new Refusal('server_busy');
    const upload = { userId, fileKey: null };
    underWay.set(upload, storeOrDiscard(request, upload, steps));
    return underWay.get(upload).finally(() => underWay.delete(upload));
  }

  app.addHook('onClose', () => Promise.allSettled(underWay.values()));
  return { receive, discard };
}
