import { Refusal } from '../core/refusal.js';

/** Returns `run(task)`, which starts at most `atOnce` tasks at a time, in order, and refuses past `maxWaiting`. */
export function createTaskQueue({ atOnce, maxWaiting = Infinity }) {
  const waiting = [];
  let running = 0;

  return async function run(task) {
    if (running < atOnce) running++;
    else if (waiting.length >= maxWaiting) throw new Refusal('server_busy');
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await task();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else running--;
    }
  };
}
