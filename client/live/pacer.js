import { BITRATE, FRAME_MS } from '../../core/audioFormat.js';
import { LossWatch } from './lossWatch.js';
import { QueueWatch } from './queueWatch.js';

/** Best first. Headers are nearly half of a lone frame's bytes, so sharing them comes before any loss of quality. */
const PACES = [
  { batch: 1, bitrate: BITRATE },
  { batch: 4, bitrate: BITRATE },
  { batch: 4, bitrate: 48_000 },
  { batch: 6, bitrate: 32_000 },
  { batch: 8, bitrate: 24_000 },
  { batch: 12, bitrate: 16_000 },
];

/** IP, TCP, TLS, WebSocket and our own. */
const HEADER_BITS = 85 * 8;
/** TCP itself joins lone frames that wait, so a link that carries them has shown room for only half their headers. */
const wireBitrate = ({ batch, bitrate }) => bitrate + (HEADER_BITS * 1000) / (Math.max(2, batch) * FRAME_MS);
/** A link that carries this share of lone frames, behind no longer a queue, has room for them all in batches. */
const FOR_BATCHES = { share: 0.65, queueMs: 300 };

/** How long a queue must be, and stand, to count. Giving up quality takes the most proof, and giving up a try the least. */
const PROOF = {
  try: { queueMs: 40, overMs: 100 },
  batches: { queueMs: 50, overMs: 350 },
  bitrate: { queueMs: 120, overMs: 700 },
};

/** A link far too thin stalls and is redialled, which no round trip survives. It shows in a backlog that keeps growing. */
const BACKLOG = { leastMs: 1000, overMs: 2000 };

/** Only trying shows that a link has cleared, and a try that fails makes a gap, so each failure triples the wait. */
const FIRST_WAIT_MS = 4000;
const LONGEST_WAIT_MS = 90_000;
/** A pace is on trial for this long. */
const TRY_MS = 3000;
/** After this long at one pace, its earlier failures are forgotten. */
const PROVEN_MS = 30_000;

/** Fits the sending to the phone's link and the mosque's: more sockets on a lossy one, fewer bytes on a thin one. */
export class Pacer {
  #phone = new QueueWatch();
  #mosque = new QueueWatch();
  #loss = new LossWatch();
  #step = 0;
  /** For each pace, how long the one below it must run clear before it is tried. */
  #waitsMs = PACES.map(() => FIRST_WAIT_MS);
  /** The links are judged only by frames from `sequence` on. */
  #change = { sequence: 0, atMs: 0, queueMs: 0, isTry: false };
  #clearSinceMs = 0;
  /** `{ backlogMs, atMs }`, while much sound is unconfirmed. */
  #backlog = null;

  get pace() {
    return PACES[this.#step];
  }

  get socketCount() {
    return this.#loss.socketCount;
  }

  /** The phone may be on another network. */
  forgetPath() {
    this.#phone.forgetPath();
    this.#waitsMs.fill(FIRST_WAIT_MS);
  }

  /**
   * The frames before `arrived` took `tripMs` to the server and back on `socket`, of the `total` so far. Another socket
   * was `leadMs` ahead by then, which is negative if this one was first.
   */
  takeReceipt(socket, { tripMs, leadMs, arrived, total }, atMs) {
    const queueMs = this.#phone.queueMsOf(tripMs);
    // What helps a lossy link would choke a thin one.
    if (this.#step === 0) this.#loss.takeReceipt(socket, { queueMs, leadMs }, atMs);
    if (leadMs >= 0) return;
    this.#judge(this.#phone, { queueMs, arrived, atMs }, total);
    this.#judgeBacklog((total - arrived) * FRAME_MS, total, atMs);
  }

  /** The hub had the frames before `received` when the server had those before `relayed`. */
  takeReport({ received, relayed, total }, atMs) {
    const queueMs = this.#mosque.queueMsOf(Math.max(0, relayed - received) * FRAME_MS);
    this.#judge(this.#mosque, { queueMs, arrived: received, atMs }, total);
  }

  #judge(link, reading, total) {
    const { queueMs, arrived, atMs } = reading;
    const isOnTrial = this.#change.isTry && atMs - this.#change.atMs < TRY_MS;
    const proof = isOnTrial ? PROOF.try : this.#step === 0 ? PROOF.batches : PROOF.bitrate;
    if (queueMs < proof.queueMs + this.pace.batch * FRAME_MS) {
      link.clear();
      return this.#tryBetter(total, atMs);
    }
    this.#clearSinceMs = atMs;
    const share = arrived > this.#change.sequence ? link.shareCarried(reading, proof.overMs) : null;
    // A queue that is shrinking was left by a break, or by the pace before.
    if (share === null || share > 1.03) return;
    // A queue that sending less did not move is none: the way has become longer.
    if (share > 0.97 && Math.abs(queueMs - this.#change.queueMs) < PROOF.try.queueMs)
      return link.forgetPath();

    if (link === this.#phone && this.socketCount > 1) this.#loss.holdBack(atMs);
    else this.#stepDown(isOnTrial ? 1 : share, queueMs);
    this.#noteChange({ sequence: total, atMs, queueMs });
  }

  #judgeBacklog(backlogMs, total, atMs) {
    if (backlogMs < BACKLOG.leastMs) return void (this.#backlog = null);
    const before = (this.#backlog ??= { backlogMs, atMs });
    this.#clearSinceMs = atMs;
    if (atMs - before.atMs < BACKLOG.overMs) return;
    this.#backlog = { backlogMs, atMs };
    if (backlogMs <= before.backlogMs) return;
    this.#stepDown(1 - (backlogMs - before.backlogMs) / (atMs - before.atMs), backlogMs);
    this.#noteChange({ sequence: total, atMs });
  }

  /** Goes to the best lower pace that the link has room for. */
  #stepDown(share, queueMs) {
    const from = this.#step;
    const mayOnlyBatch = from === 0 && share > FOR_BATCHES.share && queueMs < FOR_BATCHES.queueMs;
    const room = mayOnlyBatch ? Infinity : 0.9 * share * wireBitrate(this.pace);
    const step = PACES.findIndex((pace, index) => index > from && wireBitrate(pace) <= room);
    this.#step = step < 0 ? PACES.length - 1 : step;
    this.#waitsMs[from] = Math.min(3 * this.#waitsMs[from], LONGEST_WAIT_MS);
    this.#loss.reset();
  }

  #tryBetter(total, atMs) {
    const clearMs = atMs - this.#clearSinceMs;
    if (clearMs > PROVEN_MS) this.#waitsMs[this.#step] = FIRST_WAIT_MS;
    if (this.#step === 0 || clearMs < this.#waitsMs[this.#step - 1]) return;
    this.#step -= 1;
    this.#noteChange({ sequence: total, atMs, isTry: true });
  }

  #noteChange({ sequence, atMs, queueMs = 0, isTry = false }) {
    this.#change = { sequence, atMs, queueMs, isTry };
    this.#clearSinceMs = atMs;
    for (const link of [this.#phone, this.#mosque]) link.clear();
  }
}
