// Hamlib's real rigctld with its dummy radio, and a way to look at it that shares no code with the hub.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { freeze } from './freeze.js';
import { freePort } from './services.js';
import { waitFor } from './wait.js';

const HOST = '127.0.0.1';

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** One command in the plain form, whose answer is one line. */
async function ask(port, command) {
  const socket = connect(port, HOST).setEncoding('utf8');
  socket.setTimeout(10_000, () => socket.destroy(new Error('rigctld did not answer')));
  socket.write(`${command}\n`);
  let answer = '';
  for await (const text of socket) {
    answer += text;
    if (answer.endsWith('\n')) return answer.trim();
  }
  throw new Error('rigctld closed the connection');
}

/** Pass the `port` of one that was killed to bring it back. `pttType: 'NONE'` is a radio with no keying. */
export async function startRigctld({ port, pttType = 'RIG' } = {}) {
  port ??= await freePort();
  const child = spawn('rigctld', ['-m', '1', '-P', pttType, '-T', HOST, '-t', String(port)], {
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  running.add(child);
  const exited = once(child, 'exit').then(() => running.delete(child));

  const frequencyHz = async () => Number(await ask(port, 'f'));
  await waitFor(`rigctld on port ${port}`, frequencyHz);

  return {
    url: `rigctld://${HOST}:${port}`,
    port,
    pid: child.pid,
    frequencyHz,
    setFrequencyHz: (hz) => ask(port, `F ${hz}`),
    isKeyed: async () => (await ask(port, 't')) === '1',
    setKeyed: (on) => ask(port, `T ${on ? 1 : 0}`),
    freeze: () => freeze(child),
    thaw: () => child.kill('SIGCONT'),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
