const RETRY_PAUSE_MS = 1000;

/**
 * A command to key that timed out can still be waiting inside a stalled rigctld, and take effect just after
 * the first unkey that gets through. So after any doubt the radio has to be unkeyed twice running.
 */
const SUCCESSES_NEEDED = 2;

/**
 * Keeps calling `unkey` in the background, from start() until it has worked or stop() is called.
 * Its timers do not keep a process alive.
 */
export function createUnkeyRetries({ unkey, onUnkeyed }) {
  let current = null;

  function schedule(round, successes) {
    setTimeout(async () => {
      if (current !== round) return;
      const worked = await unkey().then(
        () => true,
        () => false,
      );
      if (current !== round) return;
      if (!worked) return schedule(round, 0);
      if (successes + 1 < SUCCESSES_NEEDED) return schedule(round, successes + 1);
      current = null;
      onUnkeyed();
    }, RETRY_PAUSE_MS).unref();
  }

  return {
    isRunning: () => current !== null,
    start() {
      current = Symbol('round');
      schedule(current, 0);
    },
    stop() {
      current = null;
    },
  };
}
