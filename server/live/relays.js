import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { mayCallFollowers, mayCommand } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { findSession } from '../accounts/sessions.js';
import { followerIdsOf, listFollowers } from '../central/store.js';
import { coalesce } from '../coalesce.js';
import { COMMAND_TIMEOUT_MS } from '../hubs/hubLink.js';
import { deadlineOf } from '../hubs/switchboard.js';
import { findMember } from '../members/store.js';
import { hashSecret, newId } from '../secrets.js';
import { Calls } from './calls.js';
import { RecordingSender } from './recordingSender.js';
import { Relay } from './relay.js';
import { Roll } from './roll.js';
import { SenderSocket } from './senderSocket.js';
import { EVERY_RELAY, relaysOn } from './servers.js';
import { findCall, findCaller } from './store.js';

const mayStart = (member, { to, recording }) =>
  (to ? mayCallFollowers : mayCommand)(member, recording ? 'play' : 'goLive');

/** `app.live`: decides who may broadcast to whom, and gives each broadcast on this server its Relay. */
export class Relays {
  /** `{ relay, member, recording, checkAccess }` by the broadcast's key. */
  #running = new Map();
  #isClosed = false;
  #db;
  #cluster;
  #hubs;
  #recordingsDir;
  #limits;
  #now;
  #logger;

  constructor({ db, cluster, hubs, recordingsDir, limits, now, logger }) {
    this.#db = db;
    this.#cluster = cluster;
    this.#hubs = hubs;
    this.#recordingsDir = recordingsDir;
    this.#limits = limits;
    this.#now = now;
    this.#logger = logger;
    this.calls = new Calls({ db, cluster, now, logger });
    cluster.listen(EVERY_RELAY, { accessChanged: (change) => this.#checkAccessOf(change) });
    cluster.listen(relaysOn(cluster.serverId), {
      offer: (offer) => this.#running.get(offer.key)?.relay.takeOffer(offer),
      news: (news) => this.#running.get(news.key)?.relay.takeNews(news),
    });
    cluster.on('rejoined', () => this.#running.forEach(({ relay }) => relay.recallOtherServers()));
  }

  async acceptSender(peer, start) {
    const { token, to, resume, acknowledge, errorAt, skipAdhan } = start;
    const session = await findSession(this.#db, token, this.#now());
    if (!session) throw new Refusal('signed_out');
    const member = await findMember(this.#db, start.mosqueId, session.userId);
    if (!member) throw new Refusal('not_a_member');
    if (!mayStart(member, start)) throw new Refusal('not_permitted');
    const continuable = start.broadcastId !== null;
    if (resume && !continuable) throw new Refusal('cannot_continue');

    const [broadcastId, signIn] = [start.broadcastId ?? newId(), hashSecret(session.tokenHash)];
    const args = { broadcastId, signIn, resume, continuable, acknowledge, errorAt, skipAdhan };
    const relay = await this.#relayFor({ member, token, to, args }, peer.greetedAtMs);
    new SenderSocket(peer, start, relay);
  }

  /** Plays a recording in the member's mosque and its followers. Resolves to the Hub record. */
  async play(member, { id: broadcastId = newId(), recording, to, skipAdhan }, arrivedAtMs) {
    const earlier = await findCall(this.#db, member.mosqueId, broadcastId);
    if (earlier && earlier.recordingId !== recording.id) throw new Refusal('command_id_reused');
    if (earlier) return this.#hubs.status(member.mosqueId);
    const playing = [...this.#running.values()].filter((running) => running.recording);
    if (playing.length >= this.#limits.centralPlays) throw new Refusal('server_busy');

    const {
      id,
      title,
      category,
      fileKey,
      trimStartSec: startSec,
      trimEndSec: endSec,
      gainDb,
      mix,
    } = recording;
    const summary = { id, title, category, durationSec: endSec - startSec };
    const args = {
      broadcastId,
      signIn: hashSecret(member.userId),
      resume: false,
      continuable: true,
      skipAdhan,
      recording: summary,
    };
    const relay = await this.#relayFor({ member, to, args }, arrivedAtMs);
    if (!relay.hasSender) {
      const sound = { path: join(this.#recordingsDir, fileKey), startSec, endSec, gainDb: gainDb ?? 0, mix };
      const { started } = new RecordingSender(relay, sound, this.#logger);
      // A hub that has taken it may go on connecting for longer than a request should wait.
      const error = await Promise.race([started, sleep(COMMAND_TIMEOUT_MS + 1000, null, { ref: false })]);
      if (error) throw Refusal.fromJSON(error);
    }
    return this.#hubs.status(member.mosqueId);
  }

  /** After a change to `{ userId }`'s sessions, or to `{ mosqueId }`'s members or followers. */
  accessChanged({ userId, mosqueId }) {
    return this.#cluster.spread(EVERY_RELAY, { type: 'accessChanged', userId, mosqueId });
  }

  async close() {
    this.#isClosed = true;
    for (const { relay } of this.#running.values()) relay.shutDown();
    await this.calls.close();
  }

  /** Only the sign-in that began a broadcast reaches its relay, since the key is made from both. */
  async #relayFor(request, arrivedAtMs) {
    const { member, args } = request;
    const key = hashSecret(`${member.mosqueId}/${args.broadcastId}/${args.signIn}`).slice(0, 32);
    const reach = this.#running.has(key) ? null : await this.#reachOf(request);
    if (this.#running.has(key)) return this.#running.get(key).relay;
    if (this.#isClosed) throw new Refusal('server_busy');
    if (!args.resume && !reach.mosques[0].isOnline) throw new Refusal('hub_unreachable');
    if (!args.resume) deadlineOf(arrivedAtMs);

    const { mosques, centre, earlier } = reach;
    const audience = mosques.length - 1 || null;
    if (audience && this.#callCountOf(member.mosqueId) >= this.#limits.callsPerCentre)
      throw new Refusal('busy');
    const plan = { ...args, key, userId: member.userId, ownHubId: mosques[0].hubId, audience, centre };
    const roll = new Roll(mosques, args.resume);
    if (earlier) roll.inherit(earlier);
    const relay = new Relay({ plan, roll, cluster: this.#cluster, startedAtMs: arrivedAtMs });
    const checkAccess = coalesce(() => this.#checkAccess(relay, request));
    // Broadcasts that began together must not all be checked in the same instant.
    const timer = setInterval(checkAccess, this.#limits.accessCheckMs * (0.5 + Math.random() / 2));
    this.#running.set(key, { relay, member, recording: args.recording, checkAccess });
    relay.once('close', () => {
      clearInterval(timer);
      this.#running.delete(key);
    });
    if (audience) relay.once('accepted', () => this.calls.follow(relay, member, args));
    return relay;
  }

  #callCountOf(mosqueId) {
    const isItsCall = ({ relay, member }) => member.mosqueId === mosqueId && relay.roll.size > 1;
    return [...this.#running.values()].filter(isItsCall).length;
  }

  /** The mosques that are to hear it, the member's own first, the name that followers know it by, and its past. */
  async #reachOf({ member, to, args }) {
    const { userName, ...own } = await findCaller(this.#db, member);
    const chosen = new Set(Array.isArray(to) ? [own.id, ...to] : []);
    const followers = to ? await listFollowers(this.#db, own.id) : [];
    const mosques = [own, ...followers.filter(({ id }) => to === 'all' || chosen.has(id))];
    // A link that has ended since the call began must not end it for the others.
    if (mosques.length < chosen.size && !args.resume) throw new Refusal('not_a_follower');
    const online = await this.#hubs.onlineHubs(mosques.map(({ hubId }) => hubId));
    return {
      mosques: mosques.map((mosque) => ({ ...mosque, isOnline: online.has(mosque.hubId) })),
      centre: { id: own.id, name: own.name, userName },
      earlier: to && args.resume ? await findCall(this.#db, own.id, args.broadcastId) : null,
    };
  }

  /** News only says what to read again from the database, so hearing it twice or late does no harm. */
  async #checkAccessOf({ userId, mosqueId }) {
    for (const { member, checkAccess } of [...this.#running.values()])
      if (member.userId === userId || member.mosqueId === mosqueId) await checkAccess();
  }

  /**
   * Ends the broadcast if its sender has signed out or lost the permission, and at any mosque that has stopped
   * following. A database that is away ends nothing.
   */
  async #checkAccess(relay, { member: { mosqueId, userId }, token, to, args: { recording } }) {
    try {
      const isSignedIn = recording || (await findSession(this.#db, token, this.#now()));
      const member = isSignedIn ? await findMember(this.#db, mosqueId, userId) : null;
      if (!mayStart(member, { to, recording })) relay.fail('permission_withdrawn');
      else if (relay.roll.size > 1) relay.keepFollowers(await followerIdsOf(this.#db, mosqueId));
    } catch (error) {
      this.#logger.warn({ reason: error.message }, "A broadcast's permissions could not be read");
    }
  }
}
