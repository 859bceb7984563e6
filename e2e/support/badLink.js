import { seededRandom } from './random.js';

/**
 * A link like TCP on a bad network: data is late but never lost or reordered. Returns a function from the
 * time something is sent to the time it arrives, in ms. `stalls` is a list of `{ atMs, lengthMs }`.
 */
export function badLink({ delayMs = 0, jitterMs = 0, stalls = [], seed = 1 } = {}) {
  const random = seededRandom(seed);
  let lastArrivalMs = 0;
  return (sentAtMs) => {
    const stall = stalls.find(({ atMs, lengthMs }) => sentAtMs >= atMs && sentAtMs < atMs + lengthMs);
    const leavesAtMs = stall ? stall.atMs + stall.lengthMs : sentAtMs;
    return (lastArrivalMs = Math.max(lastArrivalMs, leavesAtMs + delayMs + jitterMs * random()));
  };
}
