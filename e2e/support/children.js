import { readdirSync, readFileSync } from 'node:fs';

/** The ids of the processes that this one started. Linux only. */
export const childrenOf = (pid) =>
  readdirSync(`/proc/${pid}/task`)
    .flatMap((thread) => readFileSync(`/proc/${pid}/task/${thread}/children`, 'utf8').split(' '))
    .filter(Boolean)
    .map(Number);
