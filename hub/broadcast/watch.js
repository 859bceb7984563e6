export const WATCH_MS = 1000;
/** A round that comes this late means that the hub itself stood still. */
const FROZEN_MS = 4000;

/** Calls `onRound` every second, and learns from a late round that the hub was frozen. */
export class Watch {
  #clock;
  #timer;
  #lastRoundMs;
  #lastThawMs = -Infinity;

  constructor(clock, onRound) {
    this.#clock = clock;
    this.#lastRoundMs = clock.uptime();
    const round = () => {
      if (this.#isOverdue) this.#lastThawMs = clock.uptime();
      this.#lastRoundMs = clock.uptime();
      this.#timer = clock.setTimeout(round, WATCH_MS);
      onRound();
    };
    this.#timer = clock.setTimeout(round, WATCH_MS);
  }

  get hasFrozen() {
    return this.#lastThawMs > -Infinity || this.#isOverdue;
  }

  get hasJustThawed() {
    return this.#clock.uptime() - this.#lastThawMs < FROZEN_MS || this.#isOverdue;
  }

  /** What goes wrong just after a freeze is the freeze's doing. */
  blame(cause) {
    return this.hasJustThawed ? 'hub_stalled' : cause;
  }

  stop() {
    this.#clock.clearTimeout(this.#timer);
  }

  /** On waking, any other timer may run before the round does. */
  get #isOverdue() {
    return this.#clock.uptime() - this.#lastRoundMs > FROZEN_MS;
  }
}
