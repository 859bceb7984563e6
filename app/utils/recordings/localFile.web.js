export const readBytes = async ({ blob }, from, length) =>
  new Uint8Array(await blob.slice(from, from + length).arrayBuffer());

/** A browser keeps no file past its page. */
export async function deleteLocalFiles() {}

let partUri = null;

/** The URI of part of an mp3, up to the byte `to` or to its end. It replaces the last such part. */
export async function cutMp3({ blob }, from, to) {
  if (partUri) URL.revokeObjectURL(partUri);
  partUri = URL.createObjectURL(blob.slice(from, to, 'audio/mpeg'));
  return partUri;
}
