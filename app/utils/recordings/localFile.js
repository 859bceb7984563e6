import { File, Paths } from 'expo-file-system';

// A whole sermon at once could exhaust a small phone's memory.
const COPIED_BYTES = 1 << 20;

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
  const part = new File(Paths.cache, 'preview-part.mp3');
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
