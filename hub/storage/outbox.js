import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { array, object, string } from 'yup';
import { LOG_BATCH_ENTRIES } from '../../core/protocol/sockets.js';
import { describeFacts } from './logDetail.js';

const BATCH_FILE = /^log-(\d+)\.json$/;
const batchFile = (number) => `log-${number}.json`;
const entriesSchema = array(object({ id: string().required() }).required());

/**
 * Log entries that the server has not yet acknowledged. The newest are part of the state file; each full batch
 * moves to a file of its own, so that months offline do not make every save slow. Emits `ready` for new entries.
 */
export class Outbox extends EventEmitter {
  #newest;
  #config;
  #folder;
  #time;
  #logger;
  #batches = [];
  #lastNumber = 0;
  #unsaved = new Set();
  #moving = null;

  constructor({ store, folder, config, time, logger }) {
    super();
    this.#newest = store.fact('log', [], entriesSchema);
    this.#config = config;
    this.#folder = folder;
    this.#time = time;
    this.#logger = logger;
  }

  async load() {
    const matches = (await this.#folder.list()).map((name) => BATCH_FILE.exec(name)).filter(Boolean);
    this.#batches = matches.map((match) => Number(match[1])).sort((a, b) => a - b);
    this.#lastNumber = this.#batches.at(-1) ?? 0;
  }

  add({ action, result, userId = null, facts, atMs = this.#time.now() }) {
    if (!this.#config.current) return;
    const entry = {
      id: randomUUID(),
      mosqueId: this.#config.current.mosqueId,
      at: new Date(atMs).toISOString(),
      userId,
      action,
      result,
      detail: describeFacts(facts),
      facts,
    };
    this.#logger.info({ action, result, detail: entry.detail }, 'Activity');
    // Sent only after the save: otherwise a crash could make the hub log the same event again under a new id.
    this.#unsaved.add(entry.id);
    this.#newest.set([...this.#newest.value, entry]).then(() => {
      this.#unsaved.delete(entry.id);
      this.emit('ready');
      this.#moving ??= this.#moveFullBatches().finally(() => (this.#moving = null));
    });
  }

  /** The oldest entries, and `delivered(ids)` to call with the server's acknowledgement. */
  async nextBatch() {
    await this.#moving;
    if (this.#batches.length === 0) {
      const entries = this.#newest.value.filter(({ id }) => !this.#unsaved.has(id));
      return { entries: entries.slice(0, LOG_BATCH_ENTRIES), delivered: (ids) => this.#forget(ids) };
    }
    const [number] = this.#batches;
    const remove = () => {
      this.#batches = this.#batches.filter((other) => other !== number);
      return this.#folder.remove(batchFile(number));
    };
    try {
      const entries = JSON.parse(await this.#folder.read(batchFile(number)));
      return {
        entries: [...entries],
        delivered: (ids) => entries.every(({ id }) => ids.includes(id)) && remove(),
      };
    } catch (error) {
      this.#logger.error({ err: error }, `${batchFile(number)} is unreadable, and is left where it is`);
      this.#batches.shift();
      return this.nextBatch();
    }
  }

  #forget(ids) {
    return this.#newest.set(this.#newest.value.filter(({ id }) => !ids.includes(id)));
  }

  async #moveFullBatches() {
    try {
      while (this.#newest.value.length >= LOG_BATCH_ENTRIES) {
        const entries = this.#newest.value.slice(0, LOG_BATCH_ENTRIES);
        const number = (this.#lastNumber += 1);
        await this.#folder.write(batchFile(number), JSON.stringify(entries));
        this.#batches.push(number);
        await this.#forget(entries.map(({ id }) => id));
      }
    } catch (error) {
      this.#logger.error({ err: error }, 'The hub could not file its log');
    }
  }
}
