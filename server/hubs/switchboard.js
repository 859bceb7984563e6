import { Refusal } from '../../core/refusal.js';
import { Cluster } from '../cluster/cluster.js';
import { newCommand } from './commands.js';
import { LiveSession } from './liveSession.js';
import { LocalLinks } from './localLinks.js';
import { LogIntake } from './logIntake.js';
import { Seats } from './seats.js';
import { Sightings, toHubRecord } from './sightings.js';
import { claimHub, findHub } from './store.js';

/** `app.hubs`: reaches each mosque's hub, on this server or, with Redis, on another. */
export class Switchboard {
  #context;
  #cluster;
  #sessions = new Set();

  constructor({ db, redis, now, logger, limits, logEntriesKept }) {
    this.#context = {
      db,
      now,
      logger,
      limits,
      sightings: new Sightings(db, logger),
      logIntake: new LogIntake(db, logEntriesKept, logger),
      waitingRoom: new Seats({ total: limits.unpairedHubs, perAddress: limits.unpairedHubsPerAddress }),
    };
    this.limits = limits;
    this.links = new LocalLinks(this.#context);
    this.#cluster =
      redis && new Cluster({ redis, links: this.links, logger, onNews: (news) => this.#actOn(news) });
  }

  async start() {
    await this.#cluster?.start();
  }

  /** Call after closing the sockets. */
  async close() {
    await this.links.close();
    await this.#context.logIntake.close();
    await this.#context.sightings.close();
    await this.#cluster?.close();
  }

  claim(trx, pairingCode, mosqueId) {
    return claimHub(trx, pairingCode, mosqueId, this.#context.now());
  }

  /** After a claim is committed: the old hub is let go, and the new one gets its config. */
  async hubChanged(mosqueId) {
    await this.#spread({ type: 'hubChanged', mosqueId });
    await this.pushConfig(mosqueId);
  }

  /** Never rejects: the change is already saved, and a hub that misses it gets it on its next sync. */
  pushConfig(mosqueId) {
    return this.#tryLink(mosqueId, (link) => link.sync());
  }

  prefetch(mosqueId, recording) {
    return this.#tryLink(mosqueId, (link) => link.prefetch(recording));
  }

  /** After the sessions are deleted. */
  sessionsEnded({ userId }) {
    return this.#spread({ type: 'sessionsEnded', userId });
  }

  async status(mosqueId) {
    const hubId = await this.#hubIdOf(mosqueId);
    const link = await this.#linkOf(hubId);
    return link?.record() ?? toHubRecord(hubId, false, await this.#context.sightings.read(hubId));
  }

  async statuses(mosqueIds) {
    const withTroubles = async (id) => [id, { troubles: [], ...(await this.status(id)) }];
    return new Map(await Promise.all(mosqueIds.map(withTroubles)));
  }

  async onlineHubs(hubIds) {
    const links = await Promise.all(hubIds.map((hubId) => this.#linkOf(hubId)));
    return new Set(hubIds.filter((hubId, index) => links[index]));
  }

  /** `order` is `{ id?, name, userId, args }`. Resolves to the Hub record once the hub confirms. */
  async command(mosqueId, order) {
    const link = await this.#findLink(mosqueId);
    if (!link) throw new Refusal('hub_unreachable');
    const { command, tooLateToStart } = newCommand(link, order);
    try {
      return await link.command(command);
    } catch (error) {
      if (error.code === 'hub_unreachable') await tooLateToStart();
      throw error;
    }
  }

  async acceptSender(peer, start) {
    const session = new LiveSession(peer, start, this.#context);
    this.#sessions.add(session);
    peer.onClose(() => this.#sessions.delete(session));
    await session.open((mosqueId) => this.#findLink(mosqueId));
  }

  async #hubIdOf(mosqueId) {
    const hub = await findHub(this.#context.db, { mosque_id: mosqueId });
    return hub?.id ?? null;
  }

  async #linkOf(hubId) {
    return this.links.find(hubId) ?? (await this.#cluster?.find(hubId)) ?? null;
  }

  async #findLink(mosqueId) {
    return this.#linkOf(await this.#hubIdOf(mosqueId));
  }

  async #tryLink(mosqueId, use) {
    try {
      const link = await this.#findLink(mosqueId);
      if (link) await use(link);
    } catch (error) {
      this.#context.logger.warn({ mosqueId, reason: error.message }, 'A hub could not be told of a change');
    }
  }

  #spread(news) {
    this.#cluster?.spread(news);
    return this.#actOn(news);
  }

  /** News only says what to read again from the database, so hearing it twice or late does no harm. */
  async #actOn({ type, mosqueId, userId }) {
    if (type === 'sessionsEnded') {
      const sessions = [...this.#sessions].filter((session) => session.userId === userId);
      await Promise.all(sessions.map((session) => session.checkAccess()));
    }
    if (type === 'hubChanged') {
      const links = this.links.all().filter((link) => link.mosqueId === mosqueId);
      await Promise.all(links.map((link) => link.sync()));
    }
  }
}
