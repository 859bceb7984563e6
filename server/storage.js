import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from './database/index.js';

export const sqliteFile = (dataDir) => join(dataDir, 'server.sqlite');

/** For the operator's tools, where a mistyped folder must not become a new, empty server. */
export function requireSqliteFile(dataDir) {
  if (existsSync(sqliteFile(dataDir))) return sqliteFile(dataDir);
  throw new Error(`There is no database in ${dataDir}. Give the server's own --data or --database`);
}

/** PostgreSQL if there is a URL, or else SQLite in the data folder. */
export function openStorage({ dataDir, databaseUrl, logger, mustExist = false }) {
  if (databaseUrl) return openDatabase({ url: databaseUrl, logger });
  return openDatabase({ file: mustExist ? requireSqliteFile(dataDir) : sqliteFile(dataDir) });
}
