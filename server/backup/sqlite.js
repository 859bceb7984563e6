import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { requireSqliteFile, sqliteFile } from '../storage.js';
import { copyWhole, flush } from './files.js';

function using(file, use) {
  const database = new Database(file, { fileMustExist: true });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

export function sqliteEngine({ dataDir }) {
  const file = sqliteFile(dataDir);
  return {
    name: 'SQLite',
    snapshotName: 'server.sqlite',

    async snapshot(target, query) {
      using(requireSqliteFile(dataDir), (database) => database.prepare('vacuum into ?').run(target));
      return using(target, (database) => database.prepare(query).all());
    },

    // SQLite would replay a leftover write-ahead log into the restored file.
    async requireEmpty() {
      if (existsSync(file) || existsSync(`${file}-wal`))
        throw new Error(
          `${dataDir} already holds a database. Stop the server and move that folder aside first`,
        );
    },

    async load(snapshot) {
      await mkdir(dataDir, { recursive: true, mode: 0o700 });
      await copyWhole(snapshot, file);
      await flush(dataDir);
    },
  };
}
