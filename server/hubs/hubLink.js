import { EventEmitter } from 'node:events';
import { COMMAND_ANSWER_MS, COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { AwaitedAnswers } from '../awaitedAnswers.js';
import { coalesce } from '../coalesce.js';
import { newId } from '../secrets.js';
import { HubClock } from './hubClock.js';
import { toHubRecord } from './sightings.js';

/** The longest that a hub may take over a command, and a second for its answer to travel. */
export const COMMAND_TIMEOUT_MS = COMMAND_DEADLINE_MS + COMMAND_ANSWER_MS + 1000;

/** A hub repeats a batch until it is acknowledged, so more than these can be left out while the disk is slow. */
const MAX_LOG_BATCHES_WAITING = 2;
/** The server checked these before it sent the command, so the hub may have missed a change. */
const STALE_CONFIG_CAUSES = ['not_a_member', 'not_permitted', 'not_your_centre'];

/**
 * The link of a hub that is connected to this server. Emits `live` with each message about a live broadcast, and
 * `lost` when it closes or the hub leaves its mosque.
 */
export class HubLink extends EventEmitter {
  linkId = newId();
  #peer;
  #enrolment;
  #sightings;
  #logIntake;
  #now;
  #clock = new HubClock();
  #status;
  #statusAtMs;
  #results = new AwaitedAnswers();
  #logBatchesWaiting = 0;
  #wasReplaced = false;

  constructor({ hubId, peer, hello, enrolment, sightings, logIntake, now }) {
    super();
    // Any number of officials may tap Go Live at once.
    this.setMaxListeners(0);
    this.hubId = hubId;
    /** Takes a message, or frames as bytes. */
    this.send = peer.send.bind(peer);
    this.#peer = peer;
    this.#enrolment = enrolment;
    this.#sightings = sightings;
    this.#logIntake = logIntake;
    this.#now = now;
    this.#status = hello.status;
    this.#statusAtMs = peer.greetedAtMs;
    this.#answerHeartbeat(hello.uptimeMs, peer.greetedAtMs);
    this.closed = new Promise((resolve) => peer.onClose(() => resolve(this.#end())));
  }

  get mosqueId() {
    return this.#enrolment.mosqueId;
  }

  /** It is open, and the hub has been sent its mosque's config. */
  get isReady() {
    return this.#peer.isOpen && this.mosqueId !== null;
  }

  start() {
    this.#peer.listen({ message: (message) => this.#receive(message) });
    return this.sync();
  }

  /**
   * Resolves once any change of pairing or config has been sent. A hub whose config cannot be read is let go rather
   * than left with an old one. It dials again.
   */
  sync = coalesce(async () => {
    if (!this.#peer.isOpen) return;
    const { mosqueId } = this;
    await this.#enrolment.sync().catch((error) => this.#peer.refuse(error));
    if (this.mosqueId === mosqueId) return;
    this.#failAll();
    this.noteSighting();
  });

  /** A routine check waits for another turn rather than risk a broadcast on a database that is away. */
  syncUnlessLive() {
    if (this.listenerCount('live') === 0) this.sync();
  }

  record() {
    const { digest } = this.#enrolment;
    return toHubRecord({ id: this.hubId, online: true, digest }, this.#sighting(performance.now()));
  }

  /** The hub's clock at a time on this server's, for deadlines. */
  uptimeAt(timeMs) {
    return this.#clock.uptimeAt(timeMs);
  }

  /** Resolves once the hub has carried the command out. */
  async command({ id = newId(), ...command }) {
    if (!this.mosqueId) await this.sync();
    if (!this.isReady) throw new Refusal('hub_unreachable');
    this.send({ ...command, type: 'command', id });
    await this.#results.expect(id, COMMAND_TIMEOUT_MS);
  }

  noteSighting() {
    if (!this.mosqueId || this.#wasReplaced) return;
    this.#sightings.note(this.hubId, this.#sighting(this.#peer.heardAtMs));
    this.#enrolment.confirm(this.#status);
  }

  /** Called every second. */
  inspect(silentSinceMs) {
    if (this.#peer.heardAtMs < silentSinceMs) this.#peer.drop();
    else if (this.#enrolment.needsNewCode) this.sync();
  }

  /** The same hub has connected again, here or to another server. */
  giveWay() {
    this.#wasReplaced = true;
    this.#peer.close();
  }

  /** The status, with a broadcast's time run on to `untilMs`. */
  #sighting(untilMs) {
    const lastSeenMs = Math.round(this.#now() - (performance.now() - this.#peer.heardAtMs));
    const { broadcast } = this.#status;
    if (broadcast?.elapsedMs == null) return { status: this.#status, lastSeenMs };
    const elapsedMs = Math.round(broadcast.elapsedMs + untilMs - this.#statusAtMs);
    return { status: { ...this.#status, broadcast: { ...broadcast, elapsedMs } }, lastSeenMs };
  }

  #receive(message) {
    switch (message.type) {
      case 'heartbeat':
        return this.#answerHeartbeat(message.uptimeMs, this.#peer.heardAtMs);
      case 'status':
        return this.#takeStatus(message.status);
      case 'result':
        if (STALE_CONFIG_CAUSES.includes(message.error?.code)) this.sync();
        return this.#results.settle(message.id, message.error);
      case 'log':
        return this.#storeLog(message.entries);
      default:
        return this.emit('live', message);
    }
  }

  #answerHeartbeat(uptimeMs, arrivedAtMs) {
    this.#clock.read(uptimeMs, arrivedAtMs);
    this.send({ type: 'heartbeat', timeMs: this.#now() });
  }

  #takeStatus(status) {
    this.#status = status;
    this.#statusAtMs = this.#peer.heardAtMs;
    this.noteSighting();
  }

  async #storeLog(entries) {
    if (this.#logBatchesWaiting >= MAX_LOG_BATCHES_WAITING) return;
    this.#logBatchesWaiting++;
    // A backlog comes right behind `hello`, before the mosque is known.
    if (!this.mosqueId) await this.sync();
    const ids = this.mosqueId ? await this.#logIntake.store(this.mosqueId, entries) : [];
    this.#logBatchesWaiting--;
    if (ids.length > 0) this.send({ type: 'logged', ids });
  }

  #failAll() {
    this.emit('lost');
    this.#results.giveUpAll();
  }

  async #end() {
    this.#failAll();
    this.noteSighting();
    // Waits for a code that is being issued.
    await this.sync();
    await this.#enrolment.end({ forget: !this.#wasReplaced });
  }
}
