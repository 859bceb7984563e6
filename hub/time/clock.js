export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The hub's only source of time, so that tests can pass in their own. */
export const systemClock = {
  now: () => Date.now(),
  /** Milliseconds since the machine started. Unlike `now`, it never jumps. */
  uptime: () => Number(process.hrtime.bigint()) / 1e6,
  setTimeout,
  clearTimeout,
};

export function sleep(clock, delayMs) {
  return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}

/** A timer this late means that the process stood still, and so did whatever it was waiting for. */
const STALLED_MS = 100;
const GRACE_MS = 500;

/** Settles as `promise` does, or else after `limitMs` with whatever `onLate` returns or throws. */
export function within(clock, limitMs, promise, onLate = () => {}) {
  const stalledFromMs = clock.uptime() + limitMs + STALLED_MS;
  let timer;
  const late = new Promise((resolve) => {
    timer = clock.setTimeout(() => {
      if (clock.uptime() < stalledFromMs) resolve();
      else timer = clock.setTimeout(resolve, GRACE_MS);
    }, limitMs);
  }).then(onLate);
  return Promise.race([promise, late]).finally(() => clock.clearTimeout(timer));
}
