import { join } from 'node:path';

const CONTENT_TYPES = { mp3: 'audio/mpeg', m4a: 'audio/mp4', wav: 'audio/wav' };

/** Holds one file for each Recording, named by its `fileKey` and never changed. */
export const recordingsFolder = (dataDir) => join(dataDir, 'recordings');

/** Answers with the recording's audio, or the requested range of it. Return this from the handler. */
export function sendRecordingFile(reply, recording) {
  return reply
    .type(CONTENT_TYPES[recording.format])
    .header('Cache-Control', 'private, no-store')
    .sendFile(recording.fileKey, reply.server.recordingsDir, {
      contentType: false,
      cacheControl: false,
    });
}
