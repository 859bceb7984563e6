import { path } from '../../../client/api.js';
import { isCancellation, transfer } from './transfer';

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

/** A new title must not put back an old trim, if someone else has changed the audio in the meantime. */
const changedDetails = (details, recording) =>
  Object.fromEntries(Object.entries(details).filter(([name, value]) => value !== recording[name]));

/**
 * Returns `save({ details, file, onProgress, signal })` for one editor, which resolves to the Recording.
 * It can be called again after any failure: a new recording that arrived unanswered is not stored twice.
 */
export function createSaver({ api, mosqueId, userId, recording }) {
  /** The last upload whose reply never came, with the ids that the library had before it. */
  let unanswered = null;

  const replace = (id, sending) => upload(api, 'PUT', path('recordings', id, 'file'), sending);

  async function add(sending, recordings) {
    const { fields, file } = sending;
    const arrived = recordings.find(
      ({ id, title, createdBy }) =>
        title === unanswered?.title && createdBy === userId && !unanswered.olderIds.has(id),
    );
    if (arrived && file !== unanswered.file) return replace(arrived.id, sending);
    if (arrived) {
      return api.saveRecording(arrived.id, { trimStartSec: 0, trimEndSec: arrived.durationSec, ...fields });
    }
    try {
      return await upload(api, 'POST', '/recordings', { ...sending, fields: { mosqueId, ...fields } });
    } catch (error) {
      if (isCancellation(error) || error.code === 'no_connection') {
        unanswered = { file, title: fields.title, olderIds: new Set(recordings.map(({ id }) => id)) };
      }
      throw error;
    }
  }

  return async function save({ details, file, ...options }) {
    if (!file) return api.saveRecording(recording.id, changedDetails(details, recording));
    const fields = { title: details.title, category: details.category, ...movedTrim(details, file) };
    const sending = { ...options, fields, file };
    const recordings = await api.listRecordings(mosqueId);
    // Someone may have deleted it meanwhile. A new take exists nowhere else, so it then becomes a new recording.
    const isReplacing = recordings.some(({ id }) => id === recording?.id);
    return isReplacing ? replace(recording.id, sending) : add(sending, recordings);
  };
}
