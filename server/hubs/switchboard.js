import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { buildHubConfig } from '../mosques/hubConfig.js';
import { digestOf } from './enrolment.js';
import { COMMAND_TIMEOUT_MS } from './hubLink.js';
import { hubAddress, LocalLinks } from './localLinks.js';
import { LogIntake } from './logIntake.js';
import { Sightings, toHubRecord } from './sightings.js';
import { claimHub, hubIdOf } from './store.js';

const EVERY_SWITCHBOARD = 'hubs';

/** When a request becomes too late to act on. Refuses one that the server itself has held up for that long. */
export function deadlineOf(arrivedAtMs) {
  const expiresAtMs = arrivedAtMs + COMMAND_DEADLINE_MS;
  if (performance.now() >= expiresAtMs) throw new Refusal('server_too_slow');
  return expiresAtMs;
}

/** `app.hubs`: reaches each mosque's hub, on whichever server it is connected to. */
export class Switchboard {
  #db;
  #cluster;
  #now;
  #logger;
  #sightings;
  #logIntake;

  constructor({ db, cluster, storeLog, limits, now, logger }) {
    this.#db = db;
    this.#cluster = cluster;
    this.#now = now;
    this.#logger = logger;
    const sightings = (this.#sightings = new Sightings(db, logger));
    const logIntake = (this.#logIntake = new LogIntake(storeLog, logger));
    this.limits = limits;
    this.links = new LocalLinks({ db, cluster, sightings, logIntake, limits, now, logger });
    cluster.listen(EVERY_SWITCHBOARD, {
      hubChanged: ({ mosqueId }) =>
        Promise.all(this.links.all().map((link) => link.mosqueId === mosqueId && link.sync())),
    });
  }

  /** Call after closing the sockets. */
  async close() {
    await this.links.close();
    await this.#logIntake.close();
    await this.#sightings.close();
  }

  claim(trx, pairingCode, mosqueId) {
    return claimHub(trx, pairingCode, mosqueId, this.#now());
  }

  /** After a claim is committed: the old hub is let go, and the new one gets its config. */
  async hubChanged(mosqueId) {
    await this.#cluster.spread(EVERY_SWITCHBOARD, { type: 'hubChanged', mosqueId });
    await this.pushConfig(mosqueId);
  }

  /** Never rejects: the change is already saved, and a hub that misses it gets it on its next sync. */
  pushConfig(mosqueId) {
    return this.#tellIfOnline(mosqueId, { type: 'sync' });
  }

  prefetch(mosqueId, recording) {
    return this.#tellIfOnline(mosqueId, { type: 'prefetch', recording });
  }

  /** The Hub record. */
  async status(mosqueId) {
    const id = await hubIdOf(this.#db, mosqueId);
    return this.#cluster.ask(hubAddress(id), { type: 'record' }).catch(async () => {
      const digest = digestOf(await buildHubConfig(this.#db, mosqueId));
      return toHubRecord({ id, online: false, digest }, await this.#sightings.read(id));
    });
  }

  /** A Map of Hub records by mosque id. */
  async statuses(mosqueIds) {
    return new Map(await Promise.all(mosqueIds.map(async (id) => [id, await this.status(id)])));
  }

  async onlineHubs(hubIds) {
    const listenedTo = await this.#cluster.listenedTo(hubIds.map(hubAddress));
    return new Set(hubIds.filter((hubId) => listenedTo.has(hubAddress(hubId))));
  }

  /** `order` is `{ id?, name, userId, args }`. Resolves to the Hub record once the hub confirms. */
  async command(mosqueId, order, arrivedAtMs) {
    const address = hubAddress(await hubIdOf(this.#db, mosqueId));
    const { linkId, uptimeMs } = await this.#cluster.ask(address, { type: 'clock' });
    const expiresAtMs = deadlineOf(arrivedAtMs);
    // Put on the hub's clock here, so that a command which Redis holds up is late like any other.
    const command = { ...order, deadlineMs: Math.floor(uptimeMs + expiresAtMs - performance.now()) };
    try {
      return await this.#cluster.ask(address, { type: 'command', linkId, command }, COMMAND_TIMEOUT_MS);
    } catch (error) {
      // Until its deadline, the command may still arrive and be carried out.
      if (error.code === 'hub_unreachable')
        await sleep(Math.max(0, Math.ceil(expiresAtMs - performance.now()) + 1));
      throw error;
    }
  }

  async #tellIfOnline(mosqueId, message) {
    try {
      await this.#cluster.ask(hubAddress(await hubIdOf(this.#db, mosqueId)), message);
    } catch (error) {
      if (error.code === 'hub_unreachable') return;
      this.#logger.warn({ mosqueId, reason: error.message }, 'A hub could not be told of a change');
    }
  }
}
