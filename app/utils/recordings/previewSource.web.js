import { transfer } from './transfer';

/** The last file heard, so that trying out a trim does not fetch it each time. */
let kept = null;

/** A browser's player cannot send a header, and a token must never be in a URL, so the file is fetched first. */
export async function previewSource(api, recording, { onProgress, signal }) {
  if (kept?.fileKey !== recording.fileKey) {
    const url = api.recordingFileUrl(recording.id);
    const reply = await transfer({ url, headers: api.headers, responseType: 'blob', onProgress, signal });
    if (reply.status !== 200) api.readReply(reply.status, await reply.response.text());
    if (kept) URL.revokeObjectURL(kept.uri);
    kept = { fileKey: recording.fileKey, blob: reply.response, uri: URL.createObjectURL(reply.response) };
  }
  return kept;
}
