import { setTimeout as sleep } from 'node:timers/promises';
import { readStatus } from '../../core/protocol/status.js';
import { coalesce } from '../coalesce.js';
import { readSighting, writeSightings } from './store.js';

const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 10_000;
const HUBS_PER_COMMIT = 50;
/** A city's hubs all change state as a call begins, which is when the server has least time to spare. */
const REST_BETWEEN_COMMITS_MS = 100;

/** What is shown for a hub that has never been heard. */
export const UNKNOWN_STATUS = readStatus({
  mode: 'internet',
  broadcastState: 'idle',
  hardware: { speaker: 'none', radio: 'none', relays: 'none' },
});

/** The Hub record of the API. `digest` is that of the mosque's current config. */
export function toHubRecord({ id, online, digest }, { status: { storedConfig, ...status }, lastSeenMs }) {
  const lastSeen = lastSeenMs === null ? null : new Date(lastSeenMs).toISOString();
  return { id, online, lastSeen, hasSettings: storedConfig !== null && storedConfig === digest, ...status };
}

/** Each hub's last status and when it was last heard, saved many hubs at a time, for when the hub is offline. */
export class Sightings {
  #db;
  #logger;
  #unsaved = new Map();
  #timer = null;
  #closed = false;
  #save = coalesce(() => this.#saveAll());

  constructor(db, logger) {
    this.#db = db;
    this.#logger = logger;
  }

  note(hubId, sighting) {
    this.#unsaved.set(hubId, sighting);
    this.#saveAfter(SAVE_DELAY_MS);
  }

  async read(hubId) {
    const { status, lastSeenMs } = this.#unsaved.get(hubId) ?? (await readSighting(this.#db, hubId));
    // One that an earlier release stored lacks the newer fields.
    return { status: status ? readStatus(status) : UNKNOWN_STATUS, lastSeenMs };
  }

  async close() {
    this.#closed = true;
    clearTimeout(this.#timer);
    await this.#save();
  }

  #saveAfter(delayMs) {
    if (this.#closed) return;
    this.#timer ??= setTimeout(() => {
      this.#timer = null;
      this.#save();
    }, delayMs);
  }

  async #saveAll() {
    const hubIds = [...this.#unsaved.keys()];
    try {
      for (let first = 0; first < hubIds.length; first += HUBS_PER_COMMIT) {
        if (first > 0 && !this.#closed) await sleep(REST_BETWEEN_COMMITS_MS);
        await this.#saveSome(hubIds.slice(first, first + HUBS_PER_COMMIT));
      }
    } catch (error) {
      this.#logger.error({ err: error }, "The hubs' statuses could not be saved");
      this.#saveAfter(RETRY_DELAY_MS);
    }
  }

  async #saveSome(hubIds) {
    const batch = new Map(hubIds.map((hubId) => [hubId, this.#unsaved.get(hubId)]));
    await writeSightings(this.#db, batch);
    for (const [hubId, sighting] of batch) {
      if (this.#unsaved.get(hubId) === sighting) this.#unsaved.delete(hubId);
    }
  }
}
