import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

/** Holds room for the hub's state, whatever else fills the disk. */
const RESERVE_FILE = 'reserve';
const RESERVE_BYTES = 1024 * 1024;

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
  await Promise.allSettled([...halfWritten, RESERVE_FILE].map(remove));
  let isFull = false;

  // Random, since some file systems compress. On a full disk it takes what there is.
  const fillReserve = () =>
    fs.writeFile(join(path, RESERVE_FILE), randomBytes(RESERVE_BYTES), { flag: 'wx' }).then(
      () => true,
      () => false,
    );
  const wasUnwritable = !(await fillReserve());

  // Not the write-file-atomic package, which takes a write that a full disk cut short for a whole one.
  async function replace(name, text) {
    const part = `${name}.part`;
    try {
      await fs.writeFile(join(path, part), text, { mode: 0o600, flush: true });
      await fs.rename(join(path, part), join(path, name));
    } catch (error) {
      await remove(part).catch(() => {});
      throw error;
    }
    await syncFolder(path);
  }

  async function replaceFromReserve(name, text) {
    await remove(RESERVE_FILE);
    await replace(name, text).finally(fillReserve);
  }

  return {
    wasUnwritable,
    /** Whether the latest write needed the reserve. */
    get isFull() {
      return isFull;
    },
    list: () => fs.readdir(path),
    remove,
    copy: (name, copyName) => fs.copyFile(join(path, name), join(path, copyName)),
    /** Null for a missing file. One that a failing card cannot read counts as empty. */
    read: (name) =>
      fs.readFile(join(path, name), 'utf8').catch((error) => {
        if (error.code === 'EIO') return '';
        if (error.code !== 'ENOENT') throw error;
        return null;
      }),
    /** One at a time for each name. */
    async write(name, text) {
      try {
        await replace(name, text);
        isFull = false;
      } catch (error) {
        isFull = ['ENOSPC', 'EDQUOT'].includes(error.code);
        if (!isFull) throw error;
        await replaceFromReserve(name, text);
      }
    },
  };
}
