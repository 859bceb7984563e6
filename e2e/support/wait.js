import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `probe`. The limit is generous: it ends a hung test, and measures nothing. */
export async function waitFor(what, probe, { limitMs = 60_000, everyMs = 50 } = {}) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    let cause;
    try {
      const value = await probe();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`, { cause });
    await sleep(everyMs);
  }
}
