import { CompiledQuery, PostgresDialect } from 'kysely';
import pg from 'pg';

// Together under the 15 s after which the app says "No connection", so that no change is saved after that.
const CONNECT_TIMEOUT_MS = 5000;
const USE_TIMEOUT_MS = 8000;

/** Ends a connection that stays in use, which fails its query and rolls its transaction back. */
function limitUse(pool) {
  const timers = new WeakMap();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => client.end(), USE_TIMEOUT_MS),
    ),
  );
  pool.on('release', (error, client) => clearTimeout(timers.get(client)));
}

/** PostgreSQL does not notice a closed connection while it waits for a lock, so it needs a limit of its own. */
const limitLockWaits = (connection) =>
  connection.executeQuery(CompiledQuery.raw(`set lock_timeout = ${USE_TIMEOUT_MS}`));

/** Only a migration may take as long as it needs. */
export function createDialect({ url, logger, isForMigration }) {
  // pg returns bigint as text. Ours hold times, sizes and counts, which all fit a number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An unheard error event would end the process when PostgreSQL restarts. The pool reconnects by itself.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger?.warn({ reason: error.message }, 'A database connection was lost')),
  );
  pool.on('error', () => {});
  if (isForMigration) return new PostgresDialect({ pool });
  limitUse(pool);
  return new PostgresDialect({ pool, onCreateConnection: limitLockWaits });
}

/** The column type that numbers rows by itself, as a primary key. */
export const SERIAL = 'bigserial';
