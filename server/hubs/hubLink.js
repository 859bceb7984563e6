import { Refusal } from '../../core/refusal.js';
import { LOG_BATCH_ENTRIES } from '../../core/protocol/sockets.js';
import { newId } from '../secrets.js';
import { AwaitedAnswers } from './awaitedAnswers.js';
import { coalesce } from './coalesce.js';
import { COMMAND_TIMEOUT_MS } from './commands.js';
import { Enrolment } from './enrolment.js';
import { HubClock } from './hubClock.js';
import { readError, readLiveMessage, readStatus, readUptime } from './hubMessages.js';
import { LiveLine } from './liveLine.js';
import { toHubRecord } from './sightings.js';

/** A hub repeats a batch until it is acknowledged, so more than these can be left out while the disk is slow. */
const MAX_LOG_BATCHES_WAITING = 2;

/**
 * The link of a hub that is connected to this server. Routes and senders use only these methods, which
 * cluster/remoteLink.js also has for a hub on another server:
 *
 * - `record()`: the Hub record; `uptimeMs()`: the hub's clock, for deadlines.
 * - `sync()`: resolves once any change of pairing or config has been sent.
 * - `command(command)`: resolves to the Hub record once the hub confirms.
 * - `openLive(command, listener)`: returns a line with `frame`, `stop` and `lose`. See LiveLine.
 * - `prefetch(recording)`
 */
export class HubLink {
  linkId = newId();
  #peer;
  #context;
  #enrolment;
  #clock = new HubClock();
  #status;
  #statusAtMs;
  #results = new AwaitedAnswers();
  #lines = new Map();
  #logBatchesWaiting = 0;
  #wasReplaced = false;

  /** `hello` has been checked. */
  constructor(hubId, peer, hello, context) {
    this.hubId = hubId;
    this.#peer = peer;
    this.#context = context;
    this.#enrolment = new Enrolment(hubId, peer, context);
    this.#status = hello.status;
    this.#statusAtMs = hello.arrivedAtMs;
    this.#answerHeartbeat(hello.uptimeMs, hello.arrivedAtMs);
    this.closed = new Promise((resolve) => peer.onClose(() => resolve(this.#end())));
  }

  get mosqueId() {
    return this.#enrolment.mosqueId;
  }

  get isOpen() {
    return this.#peer.isOpen;
  }

  start() {
    this.#peer.listen({ message: (message) => this.#receive(message) });
    return this.sync();
  }

  /** A hub whose config cannot be read is let go rather than left with an old one. It dials again. */
  sync = coalesce(async () => {
    if (!this.isOpen) return;
    const { mosqueId } = this;
    await this.#enrolment.sync().catch((error) => this.#peer.refuse(error));
    if (this.mosqueId === mosqueId) return;
    this.#failAll();
    this.noteSighting();
  });

  /** A routine check waits for another turn rather than risk a broadcast on a database that is away. */
  syncUnlessLive() {
    if (this.#lines.size === 0) this.sync();
  }

  record() {
    return toHubRecord(this.hubId, true, this.#sighting(performance.now()));
  }

  uptimeMs() {
    return this.#clock.uptimeAt(performance.now());
  }

  async command(command) {
    await this.sync();
    await this.#ask(command);
    return this.record();
  }

  openLive(command, listener) {
    const line = new LiveLine({
      id: command.id,
      hub: this.#peer,
      unsentSoundBytes: this.#context.limits.unsentSoundBytes,
      listener: (message) => {
        if (message.type === 'ended') this.#lines.delete(command.id);
        listener(message);
      },
    });
    line.start(this.sync(), () => {
      this.#lines.set(command.id, line);
      return this.#ask(command);
    });
    return line;
  }

  async prefetch(recording) {
    this.#peer.send({ type: 'prefetch', recording });
  }

  noteSighting() {
    if (this.mosqueId && !this.#wasReplaced)
      this.#context.sightings.note(this.hubId, this.#sighting(this.#peer.heardAtMs));
  }

  /** Called every second. */
  inspect(nowMs) {
    if (nowMs - this.#peer.heardAtMs > this.#context.limits.linkSilenceMs) this.#peer.drop();
    else if (this.#enrolment.needsNewCode) this.sync();
  }

  /** The same hub has connected again, here or to another server. */
  giveWay() {
    this.#wasReplaced = true;
    this.#peer.close();
  }

  /** The status, with a broadcast's time run on to `untilMs`. */
  #sighting(untilMs) {
    const lastSeenMs = Math.round(this.#context.now() - (performance.now() - this.#peer.heardAtMs));
    const { broadcast } = this.#status;
    if (broadcast?.elapsedMs == null) return { status: this.#status, lastSeenMs };
    const elapsedMs = Math.round(broadcast.elapsedMs + untilMs - this.#statusAtMs);
    return { status: { ...this.#status, broadcast: { ...broadcast, elapsedMs } }, lastSeenMs };
  }

  async #ask(command) {
    if (!this.isOpen || !this.mosqueId) throw new Refusal('hub_unreachable');
    const result = this.#results.expect(command.id, COMMAND_TIMEOUT_MS);
    this.#peer.send(command);
    await result;
  }

  #receive(message) {
    switch (message.type) {
      case 'heartbeat':
        return this.#answerHeartbeat(readUptime(message.uptimeMs), this.#peer.heardAtMs);
      case 'status':
        return this.#takeStatus(message.status);
      case 'result':
        if (message.status) this.#takeStatus(message.status);
        return this.#results.settle(message.id, readError(message.error));
      case 'onAir':
      case 'report':
      case 'ended':
        return this.#lines.get(message.broadcastId)?.fromHub(readLiveMessage(message));
      case 'log':
        if (!Array.isArray(message.entries) || message.entries.length > LOG_BATCH_ENTRIES)
          throw new Refusal('malformed');
        return this.#storeLog(message.entries);
    }
  }

  #answerHeartbeat(uptimeMs, arrivedAtMs) {
    this.#clock.read(uptimeMs, arrivedAtMs);
    this.#peer.send({ type: 'heartbeat', timeMs: this.#context.now() });
  }

  #takeStatus(status) {
    this.#status = readStatus(status);
    this.#statusAtMs = this.#peer.heardAtMs;
    this.noteSighting();
  }

  async #storeLog(entries) {
    if (this.#logBatchesWaiting >= MAX_LOG_BATCHES_WAITING) return;
    this.#logBatchesWaiting++;
    // A backlog comes right behind `hello`, before the mosque is known.
    if (!this.mosqueId) await this.sync();
    const ids = this.mosqueId ? await this.#context.logIntake.store(this.mosqueId, entries) : [];
    this.#logBatchesWaiting--;
    if (ids.length > 0) this.#peer.send({ type: 'logged', ids });
  }

  #failAll() {
    for (const line of this.#lines.values()) line.fail(new Refusal('hub_unreachable'));
    this.#results.giveUpAll();
  }

  async #end() {
    this.#failAll();
    this.noteSighting();
    // Waits for a code that is being issued.
    await this.sync();
    await this.#enrolment
      .end({ forget: !this.#wasReplaced })
      .catch((error) => this.#context.logger.error({ err: error }, 'An unpaired hub could not be forgotten'));
  }
}
