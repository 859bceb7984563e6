import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openFolder } from '../../storage/folder.js';
import { Outbox } from '../../storage/outbox.js';
import { Store } from '../../storage/store.js';
import { systemClock } from '../../time/clock.js';
import { Troubles } from '../../troubles.js';

export const QUIET = { info() {}, debug() {}, warn() {}, error() {} };
const clock = { ...systemClock, setTimeout: (run, delayMs) => setTimeout(run, delayMs).unref() };

export async function temporaryFolder(t) {
  const path = await mkdtemp(join(tmpdir(), 'mosque-hub-'));
  t.after(() => rm(path, { recursive: true, force: true, maxRetries: 5 }));
  return path;
}

/** The real store and outbox of a paired hub. */
export async function openStorage(path, logger = QUIET) {
  const folder = await openFolder(path);
  const troubles = new Troubles();
  const store = new Store({ folder, troubles, clock, logger });
  await store.load();
  const outbox = new Outbox({
    store,
    folder,
    config: { current: { mosqueId: 'mosque' } },
    time: Date,
    logger,
  });
  await outbox.load();
  return { folder, store, outbox, troubles };
}
