import { spawnSync } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/** Low among real-time priorities, and the most that the service files allow. */
export const CARD_PRIORITY = 5;

/** Below the thread that feeds a card, which would otherwise wait its turn behind a decoder for up to 100 ms. */
const REAL_TIME_PRIORITY = CARD_PRIORITY - 1;

/**
 * Puts the main thread, which carries live sound, ahead of other programs. On a busy machine a normal thread
 * waits up to 100 ms for the CPU, and the buffer must then hold that much.
 * With `inherit`, threads and programs that it starts later go ahead too.
 */
export function raisePriority({ inherit = false } = {}) {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    // Only some accounts may go ahead of other programs.
    return;
  }
  // Node has no call for Linux's real-time scheduling.
  const policy = inherit ? ['--rr'] : ['--rr', '--reset-on-fork'];
  spawnSync('chrt', [...policy, '--pid', `${REAL_TIME_PRIORITY}`, `${process.pid}`], { stdio: 'ignore' });
}
