import { readFileSync } from 'node:fs';
import { threadsOf } from '../../hub/processFiles.js';

/** The ids of the processes that this one started. Linux only. */
export const childrenOf = (pid) =>
  threadsOf(pid)
    .flatMap((thread) => readFileSync(`/proc/${pid}/task/${thread}/children`, 'utf8').split(' '))
    .filter(Boolean)
    .map(Number);
