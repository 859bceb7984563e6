import { BITRATE, FRAME_MS } from '../../core/audioFormat.js';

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
const wireBitrate = ({ batch, bitrate }) => bitrate + (HEADER_BITS * 1000) / (batch * FRAME_MS);

const QUEUE_MS = 50;
const JUDGED_OVER_MS = 350;
const FIRST_TRY_MS = 10_000;
const NEXT_TRY_MS = 4000;
const LATEST_TRY_MS = 90_000;

/**
 * Fits the sound to a thin link. A link that is too thin shows as a queue that stands or grows, where a lost packet or
 * a stall makes one that empties at once. Only trying shows that it has cleared, and a failed try costs a gap in the
 * sound, so tries become rarer.
 */
export class Pacer {
  #step = 0;
  #leastLagMs = Infinity;
  /** The reports since the queue was last empty or the pace changed, as `{ lagMs, atMs }`. */
  #queued = [];
  #change = { sequence: 0, atMs: 0, lagMs: 0, isTry: false };
  #clearSinceMs = 0;
  #tryAfterMs = FIRST_TRY_MS;

  get pace() {
    return PACES[this.#step];
  }

  /** Another network has another round trip. */
  forgetPath() {
    this.#leastLagMs = Infinity;
    this.#queued = [];
  }

  /** `lagMs` is how long the frames before `arrived` took, of the `total` so far. Says if the link is too thin. */
  isOverloaded({ lagMs, arrived, total }, nowMs) {
    this.#leastLagMs = Math.min(this.#leastLagMs, lagMs);
    if (lagMs - this.#leastLagMs < QUEUE_MS + this.pace.batch * FRAME_MS) {
      this.#queued = [];
      this.#tryBetter(total, nowMs);
      return false;
    }
    this.#clearSinceMs = nowMs;
    if (arrived >= this.#change.sequence) this.#queued.push({ lagMs, atMs: nowMs });
    while (nowMs - this.#queued[1]?.atMs >= JUDGED_OVER_MS) this.#queued.shift();
    return nowMs - this.#queued[0]?.atMs >= JUDGED_OVER_MS && this.#shareCarried() < 1.03;
  }

  /** Goes to the best pace that the link has room for. */
  stepDown(total, nowMs) {
    const { lagMs } = this.#queued[this.#queued.length - 1];
    const share = this.#shareCarried();
    // A lag that sending less did not move is no queue: the way has become longer.
    if (share > 0.97 && Math.abs(lagMs - this.#change.lagMs) < QUEUE_MS) return this.forgetPath();
    const room = 0.9 * share * wireBitrate(this.pace);
    const hasFailedTry = this.#change.isTry && nowMs - this.#change.atMs < FIRST_TRY_MS;
    const fits = (pace, step) => step > this.#step && (hasFailedTry || wireBitrate(pace) <= room);
    const step = PACES.findIndex(fits);
    this.#step = step < 0 ? PACES.length - 1 : step;
    this.#tryAfterMs = hasFailedTry ? Math.min(3 * this.#tryAfterMs, LATEST_TRY_MS) : FIRST_TRY_MS;
    this.awaitChange(total, nowMs, { lagMs });
  }

  /** The link is judged again only by frames from `sequence` on. */
  awaitChange(sequence, atMs, { lagMs = 0, isTry = false } = {}) {
    this.#change = { sequence, atMs, lagMs, isTry };
    this.#queued = [];
    this.#clearSinceMs = atMs;
  }

  /** Of what is being sent. */
  #shareCarried() {
    const [first, last] = [this.#queued[0], this.#queued[this.#queued.length - 1]];
    return 1 - (last.lagMs - first.lagMs) / (last.atMs - first.atMs);
  }

  #tryBetter(total, nowMs) {
    const waitMs = this.#change.isTry ? NEXT_TRY_MS : this.#tryAfterMs;
    if (this.#step === 0 || nowMs - this.#clearSinceMs < waitMs) return;
    this.#step -= 1;
    this.awaitChange(total, nowMs, { isTry: true });
  }
}
