/** A lost packet holds up those behind it for about a round trip. */
const HELD_UP_MS = 50;
const COUNTED_OVER_MS = 10_000;
/** The hold-ups of one socket in that time that call for a second, a third and a fourth. 2% loss makes about 20. */
const HOLD_UPS_FOR_SOCKET = [3, 7, 11];
const HELD_BACK_MS = 60_000;

export const MOST_SOCKETS_IN_USE = 1 + HOLD_UPS_FOR_SOCKET.length;

/** Decides how many sockets a lossy link gets. Each carries every frame, and seldom are all held up at once. */
export class LossWatch {
  #lastQueueMs = new WeakMap();
  /** As `{ atMs, share }`: among several sockets, each counts for its share. */
  #holdUps = [];
  #neededAtMs = 0;
  #limit = { count: MOST_SOCKETS_IN_USE, untilMs: 0 };

  socketCount = 1;

  /** A receipt on `socket` came `queueMs` later than the quickest, and another socket was `leadMs` ahead by then. */
  takeReceipt(socket, { queueMs, leadMs }, nowMs) {
    const lastQueueMs = this.#lastQueueMs.get(socket);
    this.#lastQueueMs.set(socket, queueMs);
    // Behind a queue it is a thin link. And what holds up every socket, such as a Wi-Fi scan, more sockets cannot cure.
    const isLoss = lastQueueMs < HELD_UP_MS && queueMs - lastQueueMs >= HELD_UP_MS;
    if (isLoss && (this.socketCount === 1 || leadMs > 0)) this.#count(nowMs);
    if (this.socketCount === 1 || nowMs - this.#neededAtMs < COUNTED_OVER_MS) return;
    this.#neededAtMs = nowMs;
    if (this.socketCount === 2) this.holdBack(nowMs);
    else this.socketCount -= 1;
  }

  /** Keeps to half as many for a while. */
  holdBack(nowMs) {
    this.socketCount >>= 1;
    this.#limit = { count: this.socketCount, untilMs: nowMs + HELD_BACK_MS };
  }

  reset() {
    this.socketCount = 1;
    this.#holdUps = [];
  }

  #count(nowMs) {
    this.#holdUps = this.#holdUps.filter(({ atMs }) => nowMs - atMs < COUNTED_OVER_MS);
    this.#holdUps.push({ atMs: nowMs, share: 1 / this.socketCount });
    const count = this.#holdUps.reduce((sum, { share }) => sum + share, 0);
    const wanted = 1 + HOLD_UPS_FOR_SOCKET.filter((least) => count >= least).length;
    if (wanted < this.socketCount) return;
    this.socketCount = nowMs < this.#limit.untilMs ? Math.min(wanted, this.#limit.count) : wanted;
    this.#neededAtMs = nowMs;
  }
}
