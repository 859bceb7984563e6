// Both databases are used through the same SQL: times are integers of milliseconds, flags are 0 or 1, JSON is text.
import { Kysely, Migrator } from 'kysely';
import { initialSchema } from './migrations/001-initial.js';
import { townSchema } from './migrations/002-town.js';

/** In order. A released migration is never edited. */
const MIGRATIONS = { '001-initial': initialSchema, '002-town': townSchema };

async function migrate(db, engine) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, engine) }]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => migrations },
  }).migrateToLatest();
  if (/executed migration .* is missing/.test(error?.message)) {
    throw new Error('This database was written by a later version. Update mosque-broadcast', {
      cause: error,
    });
  }
  if (error) throw error;
}

/**
 * Opens PostgreSQL at `url`, or else SQLite in `file`, and brings its tables up to date.
 * Resolves to a Kysely instance, which the caller ends with `destroy()`.
 */
export async function openDatabase({ url, file, logger }) {
  const engine = url ? await import('./postgres.js') : await import('./sqlite.js');
  const open = (isForMigration) =>
    new Kysely({ dialect: engine.createDialect({ url, file, logger, isForMigration }) });
  const migrating = open(true);
  await migrate(migrating, engine).finally(() => migrating.destroy());
  return open(false);
}
