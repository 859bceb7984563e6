import { readdirSync, readFileSync } from 'node:fs';
import { waitFor } from './wait.js';

const isStopped = (thread) => /^State:\s+T/m.test(readFileSync(`${thread}/status`, 'utf8'));

/**
 * Resolves once every thread of `child` has stopped. The signal alone is not enough: Linux hands it to one thread,
 * and on a busy machine the others go on answering until that one gets a core.
 */
export async function freeze(child) {
  child.kill('SIGSTOP');
  const threads = `/proc/${child.pid}/task`;
  const allStopped = () => readdirSync(threads).every((id) => isStopped(`${threads}/${id}`));
  await waitFor(`process ${child.pid} to stop`, allStopped, { everyMs: 5 });
}
