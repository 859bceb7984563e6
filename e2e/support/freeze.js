import { statOf } from '../../hub/processFiles.js';
import { threadsOf } from './children.js';
import { waitFor } from './wait.js';

/**
 * Resolves once every thread of `child` has stopped. The signal alone is not enough: Linux hands it to one thread,
 * and on a busy machine the others go on answering until that one gets a core.
 */
export async function freeze(child) {
  child.kill('SIGSTOP');
  const allStopped = () =>
    threadsOf(child.pid).every((id) => statOf(`${child.pid}/task/${id}`).state === 'T');
  await waitFor(`process ${child.pid} to stop`, allStopped, { everyMs: 5 });
}
