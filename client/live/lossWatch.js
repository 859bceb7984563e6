/** A lost packet holds up those behind it for about a round trip. */
const HELD_UP_MS = 50;
const HOLD_UPS_FOR_LOSSY = 3;
const COUNTED_OVER_MS = 5000;
/** A socket that the other never rescues only doubles the traffic: what holds them up holds up both. */
const USELESS_AFTER_MS = 10_000;
const REST_MS = 60_000;

/** Decides when a lossy link gets a second socket. Both carry every frame, and seldom lose the same one. */
export class LossWatch {
  #lastLagMs = new WeakMap();
  #holdUpsAtMs = [];
  #neededAtMs = null;
  #restsUntilMs = 0;

  get socketCount() {
    return this.#neededAtMs === null ? 1 : 2;
  }

  /** `lagMs` is how long a receipt on `socket` took, and `leadMs` how far another socket was ahead by then. */
  takeReceipt(socket, { lagMs, leadMs }, nowMs) {
    const wasHeldUp = lagMs - this.#lastLagMs.get(socket) >= HELD_UP_MS;
    this.#lastLagMs.set(socket, lagMs);
    if (this.#neededAtMs !== null) {
      if (leadMs >= HELD_UP_MS) this.#neededAtMs = nowMs;
      if (nowMs - this.#neededAtMs > USELESS_AFTER_MS) this.rest(nowMs);
    } else if (wasHeldUp && nowMs >= this.#restsUntilMs) {
      this.#holdUpsAtMs = [...this.#holdUpsAtMs.filter((atMs) => nowMs - atMs < COUNTED_OVER_MS), nowMs];
      if (this.#holdUpsAtMs.length >= HOLD_UPS_FOR_LOSSY) this.#neededAtMs = nowMs;
    }
  }

  /** Goes back to one socket for a while. */
  rest(nowMs) {
    this.#neededAtMs = null;
    this.#restsUntilMs = nowMs + REST_MS;
  }
}
