// The hub's JSON files carry a checksum, since a failing card can change a letter and leave valid JSON.
import { createHash } from 'node:crypto';

const FORMAT = 1;

const checksumOf = (content) => createHash('sha256').update(JSON.stringify(content)).digest('hex');

export function seal(fields) {
  const content = { format: FORMAT, ...fields };
  return JSON.stringify({ ...content, checksum: checksumOf(content) });
}

/** @returns {{ fields, isDamaged }} with whatever could be read. Files of the first release have no checksum. */
export function unseal(text, name) {
  let checksum, content;
  try {
    ({ checksum, ...content } = JSON.parse(text));
  } catch {
    return { fields: {}, isDamaged: true };
  }
  const { format, ...fields } = content;
  const isAltered = checksum !== undefined && checksum !== checksumOf(content);
  if (format > FORMAT && !isAltered)
    throw new Error(`${name} was written by a newer version. Update the hub`);
  return { fields, isDamaged: isAltered || format !== FORMAT };
}
