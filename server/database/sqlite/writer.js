import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

const THREAD = new URL('./writerThread.js', import.meta.url);

/**
 * A step of a transaction needs no disk, so its reply is waited for on the spot, up to this long. A turn of the
 * event loop for each step would make a save take seconds on a very busy server.
 */
const STEP_WAIT_MS = 1;

/** Starts the thread that writes, and resolves once it has opened the file. Give it one query at a time. */
export async function startWriter(file) {
  const { port1: port, port2: threadPort } = new MessageChannel();
  const replyCount = new Int32Array(new SharedArrayBuffer(4));
  // Its 'error' has no listener, so a dead thread ends the server instead of leaving every save to hang.
  const thread = new Worker(THREAD, {
    workerData: { file, port: threadPort, replyCount },
    transferList: [threadPort],
    execArgv: [],
  });
  const close = () => thread.terminate();

  async function execute({ sql, parameters = [] }, { inTransaction = false, isStep = false } = {}) {
    const repliesBefore = Atomics.load(replyCount, 0);
    port.postMessage({ sql, parameters, inTransaction });
    if (isStep) Atomics.wait(replyCount, 0, repliesBefore, STEP_WAIT_MS);
    const early = isStep && receiveMessageOnPort(port);
    const [{ result, failure }] = early ? [early.message] : await once(port, 'message');
    if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
    return result;
  }

  try {
    await execute({ sql: 'select 1' });
  } catch (error) {
    await close();
    throw error;
  }
  return { execute, close };
}
