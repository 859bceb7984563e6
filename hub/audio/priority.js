import { spawnSync } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/** Low among real-time priorities. The service files allow exactly this. */
const REAL_TIME_PRIORITY = 5;

/**
 * Puts the calling thread, which carries live sound, ahead of other programs. On a busy machine a normal thread
 * waits up to 100 ms for the CPU, and the buffer must then hold that much. Only some accounts may do this; for the
 * others nothing changes. With `inherit`, threads and programs that it starts later go ahead too.
 */
export function raisePriority({ inherit = false } = {}) {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    return;
  }
  // Node has no call for Linux's real-time scheduling.
  const flags = ['--rr', ...(inherit ? [] : ['--reset-on-fork']), '--pid'];
  spawnSync('chrt', [...flags, String(REAL_TIME_PRIORITY), String(process.pid)], { stdio: 'ignore' });
}
