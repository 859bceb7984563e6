import { getDocumentAsync } from 'expo-document-picker';
import { Refusal } from '../../core/refusal.js';
import { MAX_TIMETABLE_BYTES } from '../../core/timetable.js';

function toBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Resolves to the file in base64, or null if none was chosen. Any type is offered, since phones disagree on CSV's. */
export async function pickTimetable() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ uri, file, size }] = assets;
  if (size > MAX_TIMETABLE_BYTES) throw new Refusal('timetable_too_large');
  return toBase64(file ?? (await (await fetch(uri)).blob()));
}
