import { path } from '../../../client/api.js';
import { transfer } from './transfer';

async function upload(api, method, route, { fields, file, ...options }) {
  const body = new FormData();
  // Ahead of the file, so that the server can refuse before it has taken all of it.
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  // A browser takes a Blob. React Native streams the file from its URI.
  body.append('file', file.blob ?? { uri: file.uri, name: 'audio', type: 'application/octet-stream' });
  const reply = await transfer({ ...options, method, url: api.baseUrl + route, headers: api.headers, body });
  return api.readReply(reply.status, reply.responseText);
}

/** Only the handles that were moved. The device's idea of a file's length is an estimate; the server's is exact. */
function movedTrim({ trimStartSec, trimEndSec }, file) {
  return { ...(trimStartSec > 0 && { trimStartSec }), ...(trimEndSec < file.durationSec && { trimEndSec }) };
}

/**
 * Returns `save({ details, file, onProgress, signal })` for one editor, which resolves to the Recording.
 * It can be called again after any failure: a file that has arrived is neither sent nor stored twice.
 */
export function createSaver({ api, mosqueId, userId, recordingId }) {
  let storedId = recordingId;
  let storedFile = null;
  /** The upload whose reply never came, and the library as it was before. */
  let unanswered = null;

  async function add({ fields, file, ...options }) {
    const recordings = await api.listRecordings(mosqueId);
    const arrived = recordings.find(
      ({ id, title, createdBy }) =>
        title === unanswered?.title && createdBy === userId && !unanswered.olderIds.has(id),
    );
    if (arrived) {
      [storedId, storedFile] = [arrived.id, unanswered.file];
      return null;
    }
    const attempt = { file, title: fields.title, olderIds: new Set(recordings.map(({ id }) => id)) };
    try {
      return await upload(api, 'POST', '/recordings', { ...options, fields: { mosqueId, ...fields }, file });
    } catch (error) {
      if (!error.code || error.code === 'no_connection') unanswered = attempt;
      throw error;
    }
  }

  return async function save({ details, file, ...options }) {
    if (!file) return api.saveRecording(storedId, details);
    const names = { title: details.title, category: details.category };
    const trim = movedTrim(details, file);

    const added = !storedId && (await add({ ...options, fields: { ...names, ...trim }, file }));
    if (added) return added;

    if (storedFile !== file) {
      const route = path('recordings', storedId, 'file');
      const replaced = await upload(api, 'PUT', route, { ...options, fields: names, file });
      storedFile = file;
      if (Object.keys(trim).length === 0) return replaced;
    }
    return api.saveRecording(storedId, { ...names, ...trim });
  };
}
