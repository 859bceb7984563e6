import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

export function readOrEmpty(path) {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    return '';
  }
}

export const commandLineOf = (pid) => readOrEmpty(`/proc/${pid}/cmdline`);
export const hasEnded = (pid) => commandLineOf(pid) === '';

/** A process of its own that has keyed `spec`. It leads a process group, as a hub in a terminal does. */
export async function startOwner(t, spec) {
  const owner = fork(new URL('./keyerOwner.js', import.meta.url), [spec], { detached: true, execArgv: [] });
  t.after(() => owner.kill('SIGKILL'));
  await once(owner, 'message');
  return {
    signalGroup: (signal) => process.kill(-owner.pid, signal),
    guardPid: () =>
      readOrEmpty(`/proc/${owner.pid}/task/${owner.pid}/children`)
        .split(' ')
        .map(Number)
        .find((pid) => commandLineOf(pid).includes('guardProcess.js')),
    async isKeyed() {
      owner.send('ask');
      return (await once(owner, 'message'))[0];
    },
  };
}
