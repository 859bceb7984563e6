import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export function createDialect({ url, logger }) {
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
  return new PostgresDialect({ pool });
}

/** The column type that numbers rows by itself, as a primary key. */
export const SERIAL = 'bigserial';
