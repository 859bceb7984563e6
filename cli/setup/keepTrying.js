import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 200;

/** Resolves as the first attempt that succeeds, or rejects as the last one within the limit. */
export async function keepTrying(limitMs, attempt) {
  for (const endMs = performance.now() + limitMs; ; await sleep(PAUSE_MS)) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > endMs) throw error;
    }
  }
}
