import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { readProcess } from '../../../processFiles.js';

export function readOrEmpty(path) {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    return '';
  }
}

export const commandLineOf = (pid) => readProcess(pid, 'cmdline');
const isGuard = (pid) => commandLineOf(pid).includes('guardProcess.js');
export const hasEnded = (pid) => commandLineOf(pid) === '';

export const guardsOf = (parentPid) =>
  readProcess(parentPid, `task/${parentPid}/children`).split(' ').map(Number).filter(isGuard);

/** An armed guard whose radio has gone would outlive the tests. */
export function endGuard(pid) {
  try {
    if (isGuard(pid)) process.kill(pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** A process of its own that has keyed `spec`. It leads a process group, as a hub in a terminal does. */
export async function startOwner(t, spec) {
  const owner = fork(new URL('./keyerOwner.js', import.meta.url), [spec], { detached: true, execArgv: [] });
  t.after(() => {
    // Stopped first, so that it cannot replace its guard.
    owner.kill('SIGSTOP');
    guardsOf(owner.pid).forEach(endGuard);
    owner.kill('SIGKILL');
  });
  const [first] = await Promise.race([once(owner, 'message'), once(owner, 'exit')]);
  if (first !== 'keyed') throw new Error(`The process ended without keying ${spec}`);
  return {
    signalGroup: (signal) => process.kill(-owner.pid, signal),
    guardPid: () => guardsOf(owner.pid)[0],
    async isKeyed() {
      owner.send('ask');
      return (await once(owner, 'message'))[0];
    },
  };
}
