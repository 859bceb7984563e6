/**
 * Wraps `work` so that runs never overlap. A call resolves after a run that began later than the call, and calls
 * that wait together share that run.
 */
export function coalesce(work) {
  let latest = Promise.resolve();
  let waiting = null;
  const begin = () => {
    waiting = null;
    return work();
  };
  return () => (waiting ??= latest = latest.then(begin, begin));
}
