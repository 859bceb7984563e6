import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { MAX_RECORDING_SEC, MAX_UPLOAD_BYTES } from '../../../core/records.js';
import { Refusal } from '../../../core/refusal.js';
import { measureSec } from './measure';
import { indexMp3 } from './mp3';

// Safari greys out audio files unless their extensions are named.
const FILE_TYPES = Platform.select({ web: ['audio/*', '.mp3', '.m4a', '.wav'], default: 'audio/*' });

/**
 * Resolves to `{ uri, blob, name, durationSec }`, or null if nothing was chosen. Only the server judges what a file
 * holds: one that this device cannot measure just has no `durationSec`.
 */
export async function pickFile({ mayMeasure }) {
  const { canceled, assets } = await getDocumentAsync({ type: FILE_TYPES, base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ uri, file: blob, name, size }] = assets;
  if (size > MAX_UPLOAD_BYTES) throw new Refusal('file_too_large');
  const file = { uri, blob, name };
  const measure = async () => (await indexMp3(file))?.durationSec ?? measureSec(uri);
  const seconds = mayMeasure ? Math.round(await measure().catch(() => NaN)) : NaN;
  return Object.assign(file, { durationSec: seconds > 0 && seconds <= MAX_RECORDING_SEC ? seconds : null });
}
