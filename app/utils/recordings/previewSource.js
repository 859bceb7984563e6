import { File } from 'expo-file-system';
import pLimit from 'p-limit';
import { previewFile } from './localFile';
import { indexMp3 } from './mp3';

const MAX_MP3_BYTES_PER_SEC = 40_000;
const COVER_PICTURE_BYTES = 500_000;

// Downloads share one file, and cannot be called off.
const inTurn = pLimit(1);

/** The last whole file fetched, so that trying out a trim does not fetch it each time. */
let kept = null;

async function download({ uri, headers }, range) {
  kept = null;
  const file = previewFile('whole.mp3');
  await File.downloadFileAsync(uri, file, { headers: { ...headers, ...range }, idempotent: true });
  return { uri: file.uri };
}

async function canSeek(stream, toSec) {
  const lastByte = COVER_PICTURE_BYTES + (toSec + 1) * MAX_MP3_BYTES_PER_SEC;
  const head = await indexMp3(await download(stream, { Range: `bytes=0-${lastByte}` }));
  return head !== null && head.durationSec > toSec && !head.isVariable;
}

/**
 * A phone's player sends the `headers` itself, and asks for the file in ranges as it plays. Only an mp3 in which it
 * would not find `startSec` is fetched first.
 */
export async function previewSource(api, recording, { startSec, signal }) {
  const { id, format, fileKey } = recording;
  const stream = {
    uri: api.recordingFileUrl(id),
    headers: api.headers,
    overrideFileExtensionAndroid: format,
  };
  if (format !== 'mp3' || startSec === 0) return stream;
  return inTurn(async () => {
    if (kept?.fileKey === fileKey && new File(kept.uri).exists) return kept;
    if (signal.aborted || (await canSeek(stream, startSec))) return stream;
    kept = { ...(await download(stream)), fileKey };
    return kept;
  });
}
