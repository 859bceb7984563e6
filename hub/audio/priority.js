import { spawnSync } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/** Low among real-time priorities. The service files allow exactly this. */
const REAL_TIME_PRIORITY = 5;

/** Only some accounts may go ahead of other programs; for the others nothing changes. */
function schedule(thread, { niceness, flags, realTimePriority }) {
  try {
    setPriority(thread, niceness);
  } catch {
    return;
  }
  // Node has no call for Linux's real-time scheduling.
  spawnSync('chrt', [...flags, '--pid', String(realTimePriority), String(thread)], { stdio: 'ignore' });
}

/**
 * Puts the main thread, which carries live sound, ahead of other programs. On a busy machine a normal thread
 * waits up to 100 ms for the CPU, and the buffer must then hold that much.
 * With `inherit`, threads and programs that it starts later go ahead too.
 */
export function raisePriority({ inherit = false } = {}) {
  schedule(process.pid, {
    niceness: constants.priority.PRIORITY_HIGH,
    flags: ['--rr', ...(inherit ? [] : ['--reset-on-fork'])],
    realTimePriority: REAL_TIME_PRIORITY,
  });
}

/** Makes one thread of this process take its turn with other programs again. */
export function dropPriority(thread) {
  schedule(thread, { niceness: constants.priority.PRIORITY_NORMAL, flags: ['--other'], realTimePriority: 0 });
}
