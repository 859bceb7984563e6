import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const CACHED_STATEMENTS = 500;
const WAL_TRIES = 50;
const WAL_RETRY_MS = 100;

/** Takes the write lock at once, so that a transaction waits for another process instead of failing midway. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can change tables inside a transaction. That makes migrations atomic, and one process at a time. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely prepares each query anew, which takes longer than running most of them. */
function cacheStatements(database) {
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (sql) => {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, prepare(sql));
    return statements.get(sql);
  };
}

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
  if (file !== ':memory:' && !existsSync(file)) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new Database(file);
  await useWriteAheadLog(database);
  // In WAL mode anything less than FULL can lose an acknowledged commit to a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  cacheStatements(database);
  return database;
}

export async function createDialect({ file }) {
  const config = { database: await open(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** The column type that numbers rows by itself, as a primary key. */
export const SERIAL = 'integer';
