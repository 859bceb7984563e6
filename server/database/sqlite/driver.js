import Database from 'better-sqlite3';
import { SelectQueryNode } from 'kysely';
import pLimit from 'p-limit';
import { executorFor } from './statements.js';
import { startWriter } from './writer.js';

/**
 * A driver for Kysely that keeps commits off this thread, which relays live sound. Writes and transactions take
 * turns on a thread of their own. Other reads run here, see all that is committed, and wait for no writer.
 */
export function createDriver(file) {
  const inTurn = pLimit(1);
  /** Resolves, when the turn comes, to the function that ends it. */
  const takeTurn = () => new Promise((grant) => inTurn(() => new Promise((endTurn) => grant(endTurn))));
  let writer, reader, read;

  return {
    async init() {
      writer = await startWriter(file);
      reader = new Database(file, { readonly: true });
      read = executorFor(reader);
    },

    acquireConnection: () => ({
      endTurn: null,
      async executeQuery(query) {
        if (this.endTurn) return writer.execute(query, { inTransaction: true, isStep: true });
        return SelectQueryNode.is(query.query) ? read(query) : inTurn(() => writer.execute(query));
      },
    }),

    async beginTransaction(connection) {
      connection.endTurn = await takeTurn();
      // Takes the write lock at once, so that a transaction waits for another process instead of failing midway.
      await writer.execute({ sql: 'begin immediate' }, { isStep: true });
    },
    commitTransaction: () => writer.execute({ sql: 'commit' }, { inTransaction: true }),
    rollbackTransaction: () => writer.execute({ sql: 'rollback' }, { inTransaction: true }),
    releaseConnection: (connection) => connection.endTurn?.(),

    destroy: () =>
      inTurn(() => {
        // The writer goes last, so that it folds the write-ahead log into the file.
        reader.close();
        return writer.close();
      }),
  };
}
