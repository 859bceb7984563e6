import { readdirSync, readFileSync } from 'node:fs';

/** The ids of a process's threads. None on systems other than Linux. */
export const threadsOf = (pid) =>
  process.platform === 'linux' ? readdirSync(`/proc/${pid}/task`).map(Number) : [];

/** The ids of the processes that this one started. Linux only. */
export const childrenOf = (pid) =>
  threadsOf(pid)
    .flatMap((thread) => readFileSync(`/proc/${pid}/task/${thread}/children`, 'utf8').split(' '))
    .filter(Boolean)
    .map(Number);
