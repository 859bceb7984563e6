import { EventEmitter } from 'node:events';
import { Refusal } from '../../core/refusal.js';
import { HubLink } from './hubLink.js';
import { readStatus, readUptime } from './hubMessages.js';
import { findHubBySecret, forgetHubsExpiredBefore, insertHub } from './store.js';

const SECRET = /^[\x21-\x7e]{20,200}$/;
const TICK_MS = 1000;
/** Bounds how old "last seen" can be after the server itself is killed. */
const SIGHTING_EVERY_TICKS = 300;
/** Hubs take that turn in groups, since each save waits for the disk. */
const SIGHTING_GROUP_TICKS = 5;
/** Catches a change whose word was lost, such as when the server that made it died at that moment. */
const SYNC_EVERY_TICKS = 600;

/** The hubs connected to this server. Emits `opened` and `closed` with the link. */
export class LocalLinks extends EventEmitter {
  #links = new Map();
  #context;
  #timer;
  #ticks = 0;
  #greetings = 0;

  constructor(context) {
    super();
    this.#context = context;
    this.#timer = setInterval(() => this.#tick(), TICK_MS).unref();
  }

  find(hubId) {
    const { link } = this.#links.get(hubId) ?? {};
    return link?.isOpen ? link : null;
  }

  all() {
    return Array.from(this.#links.values(), ({ link }) => link);
  }

  /** `admitNewHub()` rejects if this address has asked for too many pairing codes. */
  async accept(peer, { secret, uptimeMs, status }, admitNewHub) {
    const { db, now, limits, logger } = this.#context;
    if (typeof secret !== 'string' || !SECRET.test(secret)) throw new Refusal('malformed');
    const hello = { uptimeMs: readUptime(uptimeMs), status: readStatus(status), arrivedAtMs: peer.heardAtMs };
    const order = this.#greetings++;

    let hub = await findHubBySecret(db, secret);
    if (!hub?.mosque_id) await admitNewHub();
    hub ??= await insertHub(db, secret, now(), now() + limits.pairingCodeMs);
    const earlier = this.#links.get(hub?.id);
    // The database may answer for two connections of one hub out of order.
    if (!hub || !peer.isOpen || earlier?.order > order) return peer.close();

    const link = new HubLink(hub.id, peer, hello, this.#context);
    this.#links.set(hub.id, { link, order });
    earlier?.link.giveWay();
    logger.info({ hubId: hub.id, mosqueId: hub.mosque_id }, 'A hub connected');
    peer.onClose((refusal) => logger.info({ hubId: hub.id, cause: refusal?.code }, 'A hub disconnected'));
    link.closed.then(() => this.#remove(link));
    this.emit('opened', link);
    await link.start();
  }

  /** Call after closing the sockets. */
  async close() {
    clearInterval(this.#timer);
    await Promise.all(this.all().map((link) => link.closed));
  }

  #remove(link) {
    if (this.#links.get(link.hubId)?.link !== link) return;
    this.#links.delete(link.hubId);
    this.emit('closed', link);
  }

  /** Each link has its own turn for the slow jobs, so that they never come all at once. */
  #tick() {
    const nowMs = performance.now();
    this.#ticks++;
    for (const { link, order } of this.#links.values()) {
      link.inspect(nowMs);
      if ((this.#ticks + order * SIGHTING_GROUP_TICKS) % SIGHTING_EVERY_TICKS === 0) link.noteSighting();
      if ((this.#ticks + order) % SYNC_EVERY_TICKS === 0) link.syncUnlessLive();
    }
    if (this.#ticks % SYNC_EVERY_TICKS === 0) this.#forgetExpiredHubs();
  }

  #forgetExpiredHubs() {
    const { db, now, limits, logger } = this.#context;
    forgetHubsExpiredBefore(db, now() - limits.pairingCodeMs).catch((error) =>
      logger.error({ err: error }, 'Unpaired hubs could not be cleared'),
    );
  }
}
