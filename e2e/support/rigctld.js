// Hamlib's real rigctld with its dummy radio, and a way to look at it that shares no code with the hub.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { freeze } from './freeze.js';
import { freePort } from './services.js';
import { waitFor } from './wait.js';

const HOST = '127.0.0.1';

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/**
 * Resolves to `ask(command)`, for commands in the plain form, whose answer is one line. They share one connection,
 * since rigctld sometimes resets one that opens just as another closes.
 */
async function connectTo(port) {
  const socket = connect({ port, host: HOST, noDelay: true });
  await once(socket, 'connect');
  const lines = createInterface(socket);
  // A failure reaches whoever asks next.
  for (const emitter of [socket, lines]) emitter.on('error', () => {});
  const answers = lines[Symbol.asyncIterator]();
  socket.on('timeout', () => socket.destroy(new Error('rigctld did not answer')));

  async function exchange(command) {
    if (socket.destroyed) throw new Error('rigctld closed the connection');
    socket.setTimeout(10_000).write(`${command}\n`);
    const { done, value } = await answers.next();
    socket.setTimeout(0);
    if (done) throw new Error('rigctld closed the connection');
    return value;
  }

  let previous = Promise.resolve();
  return (command) => (previous = previous.catch(() => {}).then(() => exchange(command)));
}

/** Pass the `port` of one that was killed to bring it back. `pttType: 'None'` is a radio with no keying. */
export async function startRigctld({ port, pttType = 'RIG' } = {}) {
  port ??= await freePort();
  const child = spawn('rigctld', ['-m', '1', '-C', `ptt_type=${pttType}`, '-T', HOST, '-t', String(port)], {
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  running.add(child);
  const exited = once(child, 'exit').then(() => running.delete(child));

  const ask = await waitFor(`rigctld on port ${port}`, () => connectTo(port));
  const frequencyHz = async () => Number(await ask('f'));
  await frequencyHz();

  return {
    url: `rigctld://${HOST}:${port}`,
    port,
    pid: child.pid,
    frequencyHz,
    setFrequencyHz: (hz) => ask(`F ${hz}`),
    isKeyed: async () => Number(await ask('t')) > 0,
    isKeyedForData: async () => (await ask('t')) === '3',
    setKeyed: (on) => ask(`T ${on ? 1 : 0}`),
    freeze: () => freeze(child),
    thaw: () => child.kill('SIGCONT'),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
