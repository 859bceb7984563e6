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

/** Settles as `promise` does, or else after `limitMs` with whatever `onLate` returns or throws. */
export function within(clock, limitMs, promise, onLate = () => {}) {
  let timer;
  const late = new Promise((resolve) => (timer = clock.setTimeout(resolve, limitMs))).then(onLate);
  return Promise.race([promise, late]).finally(() => clock.clearTimeout(timer));
}
