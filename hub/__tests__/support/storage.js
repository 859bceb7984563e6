import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openFolder } from '../../storage/folder.js';
import { Outbox } from '../../storage/outbox.js';
import { openStore } from '../../storage/store.js';

export const QUIET = { info() {}, debug() {}, warn() {}, error() {} };

export async function temporaryFolder(t) {
  const path = await mkdtemp(join(tmpdir(), 'mosque-hub-'));
  t.after(() => rm(path, { recursive: true, force: true, maxRetries: 5 }));
  return path;
}

/** The real store and outbox of a paired hub. */
export async function openStorage(path, logger = QUIET) {
  const folder = await openFolder(path);
  const store = await openStore(folder, logger);
  store.state.config ??= { mosqueId: 'mosque' };
  const outbox = new Outbox({ store, folder, time: Date, logger });
  await outbox.load();
  return { folder, store, outbox };
}
