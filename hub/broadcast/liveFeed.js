import { LIVE_LIMIT_MS, STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { frameSequence } from '../../core/protocol/frames.js';

/** The order and timing of a live broadcast's frames, from the moment it is on air. */
export class LiveFeed {
  #clock;
  #startedMs;
  #lastFrameMs;

  received = 0;

  constructor(clock) {
    this.#clock = clock;
    this.#startedMs = this.#lastFrameMs = clock.uptime();
  }

  get remainingMs() {
    return Math.max(0, Math.round(this.#startedMs + LIVE_LIMIT_MS - this.#clock.uptime()));
  }

  get msUntilStalled() {
    return this.#lastFrameMs + STALL_TIMEOUT_MS - this.#clock.uptime();
  }

  /** Counts the frame if it is the next one, and says whether it was. */
  accept(frame) {
    if (frameSequence(frame) !== this.received) return false;
    this.received += 1;
    this.#lastFrameMs = this.#clock.uptime();
    return true;
  }
}
