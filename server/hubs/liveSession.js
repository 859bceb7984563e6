import { CONNECT_TIMEOUT_MS } from '../../core/broadcastState.js';
import { COMMAND_SCHEMAS } from '../../core/commandSchemas.js';
import { check, id } from '../../core/fields.js';
import { can } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { encodeReceipt, frameSequence } from '../../core/protocol/frames.js';
import { COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { findSession } from '../accounts/sessions.js';
import { requireAccess } from '../http/route.js';
import { findMember } from '../members/store.js';
import { coalesce } from './coalesce.js';
import { newCommand } from './commands.js';

/** A hub is silent the longest while connecting. On air it reports five times a second. */
const HUB_SILENCE_MS = COMMAND_DEADLINE_MS + CONNECT_TIMEOUT_MS;

/** One sender's live socket: its right to broadcast, the order of its frames, and its line to the hub. */
export class LiveSession {
  userId = null;
  #peer;
  #context;
  #start;
  #line = null;
  #tooLateToStart;
  #isOnAir = false;
  #isEnding = false;
  #nextSequence = 0;
  #heardHubAtMs;

  constructor(peer, start, context) {
    this.#peer = peer;
    this.#start = start;
    this.#context = context;
  }

  /** Resolves once the command is on its way. `findLink(mosqueId)` resolves to the hub's link or null. */
  async open(findLink) {
    const { db, now, limits } = this.#context;
    const mosqueId = check(id(), this.#start.mosqueId);
    const args = check(COMMAND_SCHEMAS.goLive, { acknowledge: this.#start.acknowledge });
    const session = await findSession(db, this.#start.token, now());
    if (!session) throw new Refusal('signed_out');
    this.userId = session.userId;
    requireAccess(await findMember(db, mosqueId, this.userId), 'live');
    const link = await findLink(mosqueId);
    if (!link) throw new Refusal('hub_unreachable');

    // A Stop that is already waiting ends the session here, before the hub hears of it.
    this.#peer.listen({ message: (message) => this.#receive(message), frame: (bytes) => this.#relay(bytes) });
    if (!this.#peer.isOpen) return;

    const { command, tooLateToStart } = newCommand(link, { name: 'goLive', userId: this.userId, args });
    this.#tooLateToStart = tooLateToStart;
    this.#heardHubAtMs = performance.now();
    this.#line = link.openLive(command, (message) => this.#fromHub(message));
    // Broadcasts that began together must not all be checked in the same instant.
    const timer = setInterval(() => this.#inspect(), limits.accessCheckMs * (0.5 + Math.random() / 2));
    this.#peer.onClose((refusal) => {
      clearInterval(timer);
      this.#line.lose(refusal?.code ?? 'sender_lost');
    });
  }

  /** Ends the broadcast if its sender has signed out or lost the permission. A database that is away ends nothing. */
  checkAccess = coalesce(async () => {
    const { db, now, logger } = this.#context;
    try {
      const session = await findSession(db, this.#start.token, now());
      const member = session && (await findMember(db, this.#start.mosqueId, session.userId));
      if (!can(member, 'live')) this.#peer.refuse(new Refusal('permission_withdrawn'));
    } catch (error) {
      logger.warn({ reason: error.message }, "A sender's permission could not be read");
    }
  });

  #inspect() {
    if (performance.now() - this.#heardHubAtMs > HUB_SILENCE_MS)
      this.#peer.refuse(new Refusal('hub_unreachable'));
    else this.checkAccess();
  }

  #relay(frame) {
    if (this.#isEnding) return;
    if (!this.#isOnAir || frameSequence(frame) !== this.#nextSequence) throw new Refusal('bad_frame');
    this.#line.frame(frame);
    if (this.#start.receipts === true) this.#peer.sendIfReading(encodeReceipt(this.#nextSequence));
    this.#nextSequence++;
  }

  #receive({ type, skipAdhan }) {
    if (this.#isEnding) return;
    if (type === 'interrupted') throw new Refusal('microphone_interrupted');
    if (type !== 'stop') return;
    this.#isEnding = true;
    if (this.#line) this.#line.stop(skipAdhan === true);
    else this.#peer.close({ type: 'ended', reason: 'stopped', error: null });
  }

  #fromHub(message) {
    this.#heardHubAtMs = performance.now();
    if (message.type === 'report') return this.#peer.sendIfReading(message);
    if (message.type === 'onAir') {
      this.#isOnAir = true;
      return this.#peer.send(message);
    }
    this.#isEnding = true;
    const mayYetStart = message.reason === 'hub_unreachable' && !this.#isOnAir;
    if (mayYetStart) this.#tooLateToStart().then(() => this.#peer.close(message));
    else this.#peer.close(message);
  }
}
