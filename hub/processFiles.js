// What Linux tells of a process or a thread. These files are in memory, so reading them does not wait.
import { readFileSync } from 'node:fs';

const CLOCK_TICK_MS = 10;

/** `which` is a process id, or `PID/task/ID` for one thread. Empty for one that has gone. */
export function readProcess(which, name) {
  try {
    return readFileSync(`/proc/${which}/${name}`, 'utf8');
  } catch {
    return '';
  }
}

/** Null for one that has gone. `state` is R running, S sleeping, T stopped, Z ended, and so on. */
export function statOf(which) {
  const fields = /\) ([^)]*)$/.exec(readProcess(which, 'stat'))?.[1].split(' ');
  if (!fields) return null;
  return {
    state: fields[0],
    cpuMs: (Number(fields[11]) + Number(fields[12])) * CLOCK_TICK_MS,
  };
}
