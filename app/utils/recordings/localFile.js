import { Directory, File, Paths } from 'expo-file-system';

// A whole sermon at once could exhaust a small phone's memory.
const COPIED_BYTES = 1 << 20;

const PREVIEW_FOLDER = 'Preview';
// expo-av records into the first on Android and the second on iOS. The picker copies what is chosen into the third.
const CACHE_FOLDERS = ['Audio', 'AV', 'DocumentPicker', PREVIEW_FOLDER];

export function previewFile(name) {
  const folder = new Directory(Paths.cache, PREVIEW_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Deletes every take, chosen file and preview. No editor may be open. */
export async function deleteLocalFiles() {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export async function readBytes({ uri }, from, length) {
  const handle = new File(uri).open();
  try {
    // Android throws on a read that starts past the end.
    if (from >= handle.size) return new Uint8Array();
    handle.offset = from;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** The URI of a copy of part of an mp3, up to the byte `to` or to its end. It replaces the last such copy. */
export async function cutMp3(file, from, to = new File(file.uri).size) {
  const part = previewFile('part.mp3');
  part.create({ overwrite: true });
  const handle = part.open();
  try {
    for (let at = from; at < to; at += COPIED_BYTES)
      handle.writeBytes(await readBytes(file, at, Math.min(COPIED_BYTES, to - at)));
  } finally {
    handle.close();
  }
  return part.uri;
}
