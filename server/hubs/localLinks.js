import { setImmediate as nextTurn } from 'node:timers/promises';
import { HUB_LINK_VERSION } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { coalesce } from '../coalesce.js';
import { Seats } from '../sockets/seats.js';
import { Enrolment } from './enrolment.js';
import { HubLink } from './hubLink.js';
import { findHubBySecret, forgetHubsExpiredBefore, insertHub } from './store.js';

const TICK_MS = 1000;
/** Bounds how old "last seen" can be after the server itself is killed. */
const SIGHTING_EVERY_TICKS = 300;
/** Hubs take that turn in groups, since each save waits for the disk. */
const SIGHTING_GROUP_TICKS = 5;
/** Catches a change whose word was lost, such as when the server that made it died at that moment. */
const SYNC_EVERY_TICKS = 600;

/** The server that holds a hub's link listens here, so nobody listening means that the hub is offline. */
export const hubAddress = (hubId) => `hub:${hubId}`;

/** What any server may ask at a hub's address. */
const servicesOf = (link) => ({
  record: () => link.record(),
  clock: () => ({ linkId: link.linkId, uptimeMs: link.uptimeAt(performance.now()) }),
  sync: () => link.sync(),
  prefetch: (message) => link.send(message),
  taken: () => link.giveWay(),
  async command({ linkId, command }) {
    // A deadline holds only for the link that it was made from: a hub that has restarted has a new clock.
    if (linkId !== link.linkId) throw new Refusal('hub_unreachable');
    await link.command(command);
    return link.record();
  },
});

/** The hubs connected to this server. */
export class LocalLinks {
  #links = new Map();
  #db;
  #cluster;
  #sightings;
  #logIntake;
  #limits;
  #now;
  #logger;
  #waitingRoom;
  #timer = setInterval(() => this.#tick(), TICK_MS).unref();
  #ticks = 0;
  #greetings = 0;

  constructor({ db, cluster, sightings, logIntake, limits, now, logger }) {
    this.#db = db;
    this.#cluster = cluster;
    this.#sightings = sightings;
    this.#logIntake = logIntake;
    this.#limits = limits;
    this.#now = now;
    this.#logger = logger;
    this.#waitingRoom = new Seats({ total: limits.unpairedHubs, perAddress: limits.unpairedHubsPerAddress });
    cluster.on('rejoined', this.#syncAll);
  }

  findReady(hubId) {
    const link = this.#links.get(hubId)?.link;
    return link?.isReady ? link : null;
  }

  all() {
    return Array.from(this.#links.values(), ({ link }) => link);
  }

  /** `admitUnpaired()` rejects unless this hub may be given a pairing code. */
  async accept(peer, hello, admitUnpaired) {
    const order = this.#greetings++;
    let hub = await findHubBySecret(this.#db, hello.secret);
    if (hello.version < HUB_LINK_VERSION) this.#refuseOutdated(hub, hello.status);
    if (!hub?.mosque_id) await admitUnpaired().catch((error) => this.#refuseUnpaired(hub, peer, error));
    hub ??= await insertHub(this.#db, hello.secret, this.#now(), this.#now() + this.#limits.pairingCodeMs);
    // The database may answer for two connections of one hub out of order.
    if (!hub || !peer.isOpen || this.#links.get(hub.id)?.order > order) return peer.close();

    const hubId = hub.id;
    const link = this.#newLink(hubId, peer, hello);
    this.#links.set(hubId, { link, order });
    this.#cluster.spread(hubAddress(hubId), { type: 'taken' });
    peer.onClose(this.#cluster.listen(hubAddress(hubId), servicesOf(link)));
    this.#logger.info({ hubId, mosqueId: hub.mosque_id }, 'A hub connected');
    peer.onClose((refusal) => this.#logger.info({ hubId, cause: refusal?.code }, 'A hub disconnected'));
    link.closed.then(() => this.#links.get(hubId)?.link === link && this.#links.delete(hubId));
    await link.start();
  }

  /** Call after closing the sockets. */
  async close() {
    clearInterval(this.#timer);
    await Promise.all(this.all().map((link) => link.closed));
  }

  #newLink(hubId, peer, hello) {
    const [db, now, logger, waitingRoom] = [this.#db, this.#now, this.#logger, this.#waitingRoom];
    const codeLifeMs = this.#limits.pairingCodeMs;
    const enrolment = new Enrolment({ hubId, peer, db, now, logger, waitingRoom, codeLifeMs });
    const [sightings, logIntake] = [this.#sightings, this.#logIntake];
    return new HubLink({ hubId, peer, hello, enrolment, sightings, logIntake, now });
  }

  /** Its officials see it offline, with the reason. */
  #refuseOutdated(hub, status) {
    const troubles = [{ code: 'hub_outdated', params: {} }];
    if (hub?.mosque_id)
      this.#sightings.note(hub.id, { status: { ...status, troubles }, lastSeenMs: this.#now() });
    throw new Refusal('hub_outdated');
  }

  /** A replaced hub must stop calling the adhan, whether or not it may pair again. */
  #refuseUnpaired(hub, peer, error) {
    if (hub?.revoked) peer.send({ type: 'revoked' });
    throw error;
  }

  #syncAll = coalesce(async () => {
    for (const link of this.all()) {
      await link.sync();
      await nextTurn();
    }
  });

  /** Each link has its own turn for the slow jobs, so that they never come all at once. */
  #tick() {
    const silentSinceMs = performance.now() - this.#limits.linkSilenceMs;
    this.#ticks++;
    for (const { link, order } of this.#links.values()) {
      link.inspect(silentSinceMs);
      if ((this.#ticks + order * SIGHTING_GROUP_TICKS) % SIGHTING_EVERY_TICKS === 0) link.noteSighting();
      if ((this.#ticks + order) % SYNC_EVERY_TICKS === 0) link.syncUnlessLive();
    }
    if (this.#ticks % SYNC_EVERY_TICKS === 0) this.#forgetExpiredHubs();
  }

  #forgetExpiredHubs() {
    forgetHubsExpiredBefore(this.#db, this.#now() - this.#limits.pairingCodeMs).catch((error) =>
      this.#logger.error({ err: error }, 'Unpaired hubs could not be cleared'),
    );
  }
}
