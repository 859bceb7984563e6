import { SqliteAdapter, SqliteDialect } from 'kysely';
import { createDriver } from './sqlite/driver.js';

/** SQLite can change tables inside a transaction. That makes migrations atomic, and one process at a time. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function createDialect({ file }) {
  return Object.assign(new SqliteDialect({}), {
    createDriver: () => createDriver(file),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** The column type that numbers rows by itself, as a primary key. */
export const SERIAL = 'integer';
