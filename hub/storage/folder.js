import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

/** A rename survives a power cut only once its folder is synced. */
export async function syncFolder(path) {
  const folder = await fs.open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Two hubs on one folder would each call the adhan. The kernel frees the name when its holder dies. */
export async function lockFolder(path) {
  if (process.platform !== 'linux') return () => {};
  const name = createHash('sha256')
    .update(await fs.realpath(path))
    .digest('hex');
  const lock = createServer().listen(`\0mosque-broadcast-hub-${name}`).unref();
  await once(lock, 'listening').catch((cause) => {
    throw new Error(`Another hub is already running on ${path}`, { cause });
  });
  return () => lock.close();
}

/** Small text files that are each whole, old or new, after a power cut at any moment. */
export async function openFolder(path) {
  await fs.mkdir(path, { recursive: true, mode: 0o700 });
  const remove = (name) => fs.rm(join(path, name), { force: true });
  const halfWritten = (await fs.readdir(path)).filter((name) => name.endsWith('.part'));
  await Promise.all(halfWritten.map(remove));

  return {
    list: () => fs.readdir(path),
    remove,
    read: (name) =>
      fs.readFile(join(path, name), 'utf8').catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        return null;
      }),
    /** One at a time for each name. The write-file-atomic package takes a write that a full disk cut short for a whole one. */
    async write(name, text) {
      const part = `${name}.part`;
      try {
        await fs.writeFile(join(path, part), text, { mode: 0o600, flush: true });
        await fs.rename(join(path, part), join(path, name));
      } catch (error) {
        await remove(part).catch(() => {});
        throw error;
      }
      await syncFolder(path);
    },
  };
}
