// What all drivers share: one call at a time, a time limit, and failures that users can be told.
import pLimit from 'p-limit';
import { Refusal } from '../../core/refusal.js';

/** Counted from the call, waiting included, and chosen so that every call settles within 3 s. */
const CALL_LIMIT_MS = 2800;
/** A call that started with less than this left could act just as its caller is told that it failed. */
const LAST_START_MS = CALL_LIMIT_MS - 300;

/** A refusal for users, with the detail that an installer needs as its cause. */
export function refusalFor(code, detail) {
  return Object.assign(new Refusal(code), { cause: typeof detail === 'string' ? new Error(detail) : detail });
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const abort = () => reject(signal.reason);
    if (signal.aborted) abort();
    signal.addEventListener('abort', abort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', abort));
  });
}

/**
 * @param failureCode what a time-out or any other error that is not a Refusal becomes
 * @returns a function that runs `task(signal)` after those before it. A task must give up when its signal
 *   aborts, and one whose time ran out in the queue never starts: nothing switches after its caller was told no.
 */
export function createCallQueue(failureCode) {
  const inTurn = pLimit(1);
  return async (task) => {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(new Error('No answer in time')), CALL_LIMIT_MS);
    const calledAtMs = performance.now();
    const result = inTurn(() => {
      if (performance.now() - calledAtMs > LAST_START_MS) throw new Error('No answer in time');
      return task(limit.signal);
    });
    try {
      return await unlessAborted(result, limit.signal);
    } catch (error) {
      throw error instanceof Refusal ? error : refusalFor(failureCode, error);
    } finally {
      clearTimeout(timer);
    }
  };
}
