// The library's thread retries a card that has gone for ever, without a pause. At real-time priority that keeps a
// whole core from the other output, from rigctld and from the transmitter's guard.
import { statOf } from '../../processFiles.js';
import { dropPriority } from '../priority.js';

/** A thread that merely waits for a slow card uses none. */
const SPINNING_CPU_MS = 50;

const cpuMsOf = (thread) => statOf(`self/task/${thread}`)?.cpuMs ?? 0;

/** Returns `look(isStill)`, which takes the priority from a card's thread that works while its clock stands still. */
export function watchForSpinning(cardThreads) {
  const threads = new Set(cardThreads);
  const cpuMsWhenStopped = new Map();
  return (isStill) => {
    for (const thread of threads) {
      if (!isStill) cpuMsWhenStopped.delete(thread);
      else if (!cpuMsWhenStopped.has(thread)) cpuMsWhenStopped.set(thread, cpuMsOf(thread));
      else if (cpuMsOf(thread) - cpuMsWhenStopped.get(thread) >= SPINNING_CPU_MS) {
        threads.delete(thread);
        dropPriority(thread);
      }
    }
  };
}
