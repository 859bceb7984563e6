import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freeze } from './freeze.js';
import { waitFor } from './wait.js';

export const CLI = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Runs a Node script, by default `mosque-broadcast`, and keeps what it prints. */
export function startProcess(args, { script = CLI, env, stdin = 'ignore', ipc = false, detached } = {}) {
  const child = spawn(process.execPath, [script, ...args], {
    env: { ...process.env, ...env },
    detached,
    stdio: [stdin, 'pipe', 'pipe', ...(ipc ? ['ipc'] : [])],
  });
  running.add(child);
  child.stdin?.on('error', () => {});
  const started = {
    child,
    output: '',
    /** Resolves to the exit code, or to the signal's name. */
    exited: once(child, 'exit').then(([code, signal]) => {
      running.delete(child);
      return code ?? signal;
    }),

    /** Resolves to the first group of the latest match. */
    async printed(pattern) {
      const latest = () => [...started.output.matchAll(new RegExp(pattern, 'g'))].at(-1);
      await waitFor(`${args[0]} to print ${pattern}`, () => latest() || !running.has(child), { everyMs: 10 });
      if (!latest()) throw new Error(`${args[0]} ended without printing ${pattern}:\n${started.output}`);
      return latest()[1];
    },

    freeze: () => freeze(child),
    thaw: () => child.kill('SIGCONT'),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      child.kill('SIGCONT');
      return started.exited;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (started.output += text));
  return started;
}
