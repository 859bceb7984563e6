import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { chmod, copyFile, open, rename, rm } from 'node:fs/promises';

export async function sha256Of(path) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(path) {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** The copy is private, and appears under its name only once it is whole. */
export async function copyWhole(from, to) {
  const partial = `${to}.partial`;
  try {
    await copyFile(from, partial);
    await chmod(partial, 0o600);
    await flush(partial);
    await rename(partial, to);
  } finally {
    await rm(partial, { force: true });
  }
}
