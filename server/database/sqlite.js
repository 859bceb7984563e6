import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const CACHED_STATEMENTS = 500;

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

function open(file) {
  if (file !== ':memory:') {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // In WAL mode anything less than FULL can lose an acknowledged commit to a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  cacheStatements(database);
  return database;
}

export function createDialect({ file }) {
  const config = { database: open(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** The column type that numbers rows by itself, as a primary key. */
export const SERIAL = 'integer';
