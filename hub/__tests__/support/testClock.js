import { setImmediate as settle } from 'node:timers/promises';

/** Simulated time. Each `process()` is the clock as one run of the hub sees it: it can be frozen, or killed. */
export class TestClock {
  #timers = [];
  uptimeMs = 0;
  /** How far the hub's clock is from the true time. */
  errorMs = 0;

  constructor(startMs) {
    this.startMs = startMs;
  }

  get trueNowMs() {
    return this.startMs + this.uptimeMs;
  }

  process() {
    const owner = { isAlive: true, frozenUntilMs: 0 };
    return Object.assign(owner, {
      now: () => this.trueNowMs + this.errorMs,
      uptime: () => this.uptimeMs,
      setTimeout: (run, delayMs) => this.#add({ run, owner, atMs: this.uptimeMs + Math.max(1, delayMs) }),
      clearTimeout: (timer) => {
        const at = this.#timers.indexOf(timer);
        if (at >= 0) this.#timers.splice(at, 1);
      },
    });
  }

  async advance(byMs) {
    const endMs = this.uptimeMs + byMs;
    await settle();
    while (this.#timers[0]?.atMs <= endMs) {
      const timer = this.#timers.shift();
      if (!timer.owner.isAlive) continue;
      if (timer.atMs < timer.owner.frozenUntilMs) {
        this.#add(Object.assign(timer, { atMs: timer.owner.frozenUntilMs }));
        continue;
      }
      this.uptimeMs = timer.atMs;
      timer.run();
      await settle();
      this.afterEachTimer?.();
    }
    this.uptimeMs = endMs;
  }

  advanceTo(trueMs) {
    return this.advance(Math.max(0, trueMs - this.trueNowMs));
  }

  #add(timer) {
    const at = this.#timers.findIndex((other) => other.atMs > timer.atMs);
    this.#timers.splice(at < 0 ? this.#timers.length : at, 0, timer);
    return timer;
  }
}
