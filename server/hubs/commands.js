import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_ANSWER_MS, COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { newId } from '../secrets.js';

/** The longest that a hub may take over a command, and a second for its answer to travel. */
export const COMMAND_TIMEOUT_MS = COMMAND_DEADLINE_MS + COMMAND_ANSWER_MS + 1000;

/**
 * A command for the hub behind `link`. Await `tooLateToStart()` before saying "Hub unreachable" about it: until
 * then it may still arrive and be carried out.
 */
export function newCommand(link, { id = newId(), name, userId, args }) {
  const expiresAtMs = performance.now() + COMMAND_DEADLINE_MS;
  return {
    command: { type: 'command', id, name, userId, deadlineMs: link.uptimeMs() + COMMAND_DEADLINE_MS, args },
    tooLateToStart: () => sleep(Math.max(0, Math.ceil(expiresAtMs - performance.now()) + 1)),
  };
}
