import { setImmediate as nextTurn } from 'node:timers/promises';
import { LOG_BATCH_ENTRIES } from '../../core/protocol/sockets.js';
import { coalesce } from '../coalesce.js';

/**
 * Stores the hubs' log entries. A city's hubs all report in the same minute, so batches that arrive together share
 * one commit, and so one wait for the disk.
 */
export class LogIntake {
  #storeLog;
  #logger;
  #waiting = [];
  #drain = coalesce(() => this.#storeAll());

  constructor(storeLog, logger) {
    this.#storeLog = storeLog;
    this.#logger = logger;
  }

  /** Resolves to the ids to acknowledge, once they are on disk. A failed write acknowledges none. */
  store(mosqueId, entries) {
    return new Promise((resolve) => {
      this.#waiting.push({ mosqueId, entries, resolve });
      this.#drain();
    });
  }

  close() {
    return this.#drain();
  }

  async #storeAll() {
    while (this.#waiting.length > 0) {
      await nextTurn();
      await this.#storeTogether(this.#takeGroup());
    }
  }

  #takeGroup() {
    const group = [];
    let entryCount = 0;
    while (this.#waiting.length > 0 && entryCount < LOG_BATCH_ENTRIES) {
      group.push(this.#waiting.shift());
      entryCount += group.at(-1).entries.length;
    }
    return group;
  }

  async #storeTogether(group) {
    try {
      const stored = await this.#storeLog(group);
      group.forEach((batch, index) => batch.resolve(stored[index]));
    } catch (error) {
      // The hubs keep their entries, and /health tells the operator.
      if (error.code === 'disk_full') return group.forEach((batch) => batch.resolve([]));
      if (group.length > 1) {
        // One hub's batch must not fail the others'.
        for (const batch of group) await this.#storeTogether([batch]);
        return;
      }
      this.#logger.error({ err: error, mosqueId: group[0].mosqueId }, 'Log entries could not be stored');
      group[0].resolve([]);
    }
  }
}
