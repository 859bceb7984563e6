// The thread that writes to SQLite, and so waits for the disk and for other processes. writer.js is its other end.
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { keepRoomFor } from './spareRoom.js';
import { executorFor } from './statements.js';

const WAL_TRIES = 50;
const WAL_RETRY_MS = 100;

/** When two processes switch a new file at once, SQLite refuses one of them instead of making it wait. */
async function useWriteAheadLog(database) {
  for (let tries = 1; ; tries += 1) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || tries === WAL_TRIES) throw error;
      await sleep(WAL_RETRY_MS);
    }
  }
}

async function open(file) {
  // Only a new file: closing any handle on one that is open would drop this process's locks on it.
  if (!existsSync(file)) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  keepRoomFor(file);
  const database = new Database(file);
  await useWriteAheadLog(database);
  // In WAL mode anything less than FULL can lose an acknowledged commit to a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  const execute = executorFor(database);
  return (query) => {
    if (!query.inTransaction) keepRoomFor(file);
    if (!query.inTransaction || database.inTransaction) return execute(query);
    // After some errors, such as a full disk, SQLite rolls back by itself. The rest must not be saved alone.
    if (query.sql !== 'rollback') throw new Error('The transaction was rolled back');
  };
}

const { file, port, replyCount } = workerData;
let execute;
port.on('message', async (query) => {
  try {
    execute ??= await open(file);
    port.postMessage({ result: execute(query) });
  } catch ({ message, code }) {
    port.postMessage({ failure: { message, code } });
  }
  Atomics.add(replyCount, 0, 1);
  Atomics.notify(replyCount, 0);
});
