import { FRAME_MS } from '../../core/audioFormat.js';

const framesIn = (ms) => ms / FRAME_MS;

/** With its TCP and TLS headers, a frame to a packet takes about 130 kbps, and eight take 75. */
const THIN_BATCH = 8;
const QUEUED_FRAMES = framesIn(100);
const SURE_AFTER_FRAMES = framesIn(800);
const FIRST_RETRY_FRAMES = framesIn(30_000);

/**
 * Tells from a hub's reports whether its link is too thin for one frame a packet. A thin link keeps delivering and
 * stays behind. A lossy one stops and then catches up, and batches would only make it worse.
 */
export class LinkGauge {
  /** Frames to a message. */
  batch = 1;
  #received = 0;
  #leastLag = Infinity;
  #behind = null;
  #retryAt = 0;
  #retryFrames = FIRST_RETRY_FRAMES;

  /** `sent` and `received` count frames. */
  measure(sent, received) {
    const [lag, isDelivering] = [sent - received, received > this.#received];
    this.#received = received;
    if (isDelivering) this.#leastLag = Math.min(this.#leastLag, Math.max(0, lag));
    if (!isDelivering || lag <= this.#leastLag + QUEUED_FRAMES) {
      this.#behind = null;
      if (sent >= this.#retryAt) this.batch = 1;
      return;
    }
    this.#behind ??= { since: sent, lag };
    if (this.batch > 1 || sent - this.#behind.since < SURE_AFTER_FRAMES) return;
    const isGrowing = lag > this.#behind.lag;
    this.#behind = { since: sent, lag };
    // A backlog that is shrinking was left by a break.
    if (!isGrowing) return;
    this.batch = THIN_BATCH;
    this.#retryAt = sent + this.#retryFrames;
    this.#retryFrames *= 2;
  }
}
