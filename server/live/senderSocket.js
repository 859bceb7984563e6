import { FRAME_MS } from '../../core/audioFormat.js';
import { STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { encodeReceipt, packetMs, readFrames } from '../../core/protocol/frames.js';
import { Refusal } from '../../core/refusal.js';

/** After a silence this long, the speaker may have given up on the socket. */
const DOUBT_AFTER_MS = 1000;
const DEAD_AFTER_MS = STALL_TIMEOUT_MS + DOUBT_AFTER_MS;

const isOneFrameLong = (packet) => packetMs(packet) === FRAME_MS;

/**
 * One live socket of a broadcast. What it brings after a silence may have been queued before a Stop, so that is held
 * until the sender answers a probe, and so shows that it still wants it heard.
 */
export class SenderSocket {
  #peer;
  #relay;
  #wantsReceipts;
  #isContinuable;
  #mayBeginAnywhere;
  /** Null until the sender has been told to send. */
  #heardAtMs = null;
  #held = null;
  #probes = 0;

  constructor(peer, start, relay) {
    this.#peer = peer;
    this.#relay = relay;
    this.#wantsReceipts = start.receipts;
    this.#isContinuable = start.broadcastId !== null;
    this.#mayBeginAnywhere = start.resume;
    relay.attach(this);
    peer.onClose((refusal) => this.#leave(refusal));
    peer.listen({ message: (message) => this.#arrive(message), frame: (bytes) => this.#readFrames(bytes) });
  }

  /** Takes what the relay says to its senders. */
  hear(message) {
    if (message.type === 'report') return this.#heardAtMs === null || this.#peer.sendIfReading(message);
    if (message.type === 'ended') return this.#peer.close(message);
    this.#heardAtMs ??= performance.now();
    this.#peer.allowBurst();
    this.#peer.send(message);
  }

  /** A socket that a phone left behind on another network never closes by itself. */
  dropIfDead() {
    const silentSinceMs = this.#held?.sinceMs ?? this.#heardAtMs ?? Infinity;
    if (this.#isContinuable && performance.now() - silentSinceMs > DEAD_AFTER_MS) this.#peer.drop();
  }

  /** The server is shutting down. A sender that can continue is left to dial again. */
  dismiss() {
    if (this.#isContinuable) this.#peer.close();
    else this.#peer.refuse(new Refusal('server_lost'));
  }

  #readFrames(bytes) {
    const frames = readFrames(bytes);
    if (this.#heardAtMs === null || !frames?.packets.every(isOneFrameLong)) throw new Refusal('bad_frame');
    const extraFrames = frames.packets.length - 1;
    if (!this.#peer.charge(extraFrames)) return;
    this.#arrive(frames);
    if (this.#wantsReceipts)
      this.#peer.sendIfReading(encodeReceipt(frames.sequence + extraFrames, Buffer.allocUnsafe));
  }

  #arrive(item) {
    if (this.#heardAtMs !== null) {
      const wasSilent = this.#peer.heardAtMs - this.#heardAtMs > DOUBT_AFTER_MS;
      this.#heardAtMs = this.#peer.heardAtMs;
      if (wasSilent && this.#isContinuable) this.#probe();
    }
    if (item.type === 'probe') return item.n === this.#probes && this.#release();
    if (this.#held && (item.packets || this.#held.items.length > 0)) this.#held.items.push(item);
    else this.#pass(item);
  }

  #probe() {
    this.#held ??= { items: [], sinceMs: this.#heardAtMs };
    this.#peer.send({ type: 'probe', n: ++this.#probes });
  }

  #release() {
    const items = this.#held?.items ?? [];
    this.#held = null;
    for (const item of items) this.#pass(item);
  }

  #pass(item) {
    if (!item.packets) return this.#relay.obey(item);
    const { sequence } = item;
    if (this.#mayBeginAnywhere) this.#relay.obey({ type: 'gap', sequence });
    this.#mayBeginAnywhere = false;
    this.#relay.push(item);
  }

  #leave(refusal) {
    const lastWord = this.#held?.items.find(({ type }) => type === 'stop' || type === 'interrupted');
    if (lastWord) this.#relay.obey({ ...lastWord, frames: null });
    if (refusal) this.#relay.fail(refusal.code);
    this.#relay.detach(this);
  }
}
