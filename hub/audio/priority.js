import { constants, setPriority } from 'node:os';

/** Puts the calling thread, and those it starts later, ahead of other programs. For threads that carry live sound. */
export function raisePriority() {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    // Only some accounts may. The sound then shares the CPU like any other program.
  }
}
