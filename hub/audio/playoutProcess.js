import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { messageOrder, packetOrder } from './orders.js';

const ENTRY = fileURLToPath(new URL('./playout.js', import.meta.url));

const NODE_FLAGS = [
  // Collections stay short on a small young heap, and wait for no other thread.
  '--max-semi-space-size=1',
  '--single-threaded-gc',
  // A full collection is long enough to make a gap, and V8 would start two in the first minutes of a broadcast.
  // The decoder's 20 MB count towards this size.
  '--initial-old-space-size=32',
  '--no-memory-reducer',
  // One helper thread saves 5 MB.
  '--v8-pool-size=1',
];

/** Silence is counted in looks, not by the clock, so that a hub that was itself frozen blames nobody. */
const LOOK_MS = 1000;
const HUNG_LOOKS = 5;
const STARTING_LOOKS = 20;

/** The hub's end of one playout process. Each job (a check or a sound) gets the messages that carry its id. */
export class PlayoutProcess {
  #child;
  #logger;
  #jobs = new Map();
  #nextId = 1;
  #looksLeft = STARTING_LOOKS;
  isUsable = true;

  constructor({ outputs, logger }) {
    this.#logger = logger;
    this.#child = fork(ENTRY, {
      execArgv: NODE_FLAGS,
      stdio: ['pipe', 'ignore', 'pipe', 'ipc'],
    });
    // A failed write means that the process has died, which `ended` deals with.
    this.#child.stdin.on('error', () => {});
    let lastWords = '';
    this.#child.stderr.on('data', (text) => (lastWords = `${lastWords}${text}`.slice(-2000)));
    this.#child.on('message', (message) => this.#receive(message));
    const watch = setInterval(() => --this.#looksLeft < 0 && this.#child.kill('SIGKILL'), LOOK_MS);
    this.ended = new Promise((resolve) => this.#child.on('exit', resolve).on('error', resolve)).then(() => {
      clearInterval(watch);
      if (this.isUsable) logger.error({ lastWords }, 'The playout process ended');
      this.isUsable = false;
      for (const job of this.#jobs.values()) job({ type: 'gone' });
    });
    this.send({ type: 'configure', outputs });
  }

  /** Sends the message under a new id. `onMessage` returns true when the job is over. */
  startJob(message, onMessage) {
    const id = this.#nextId++;
    this.#jobs.set(id, onMessage);
    this.send({ ...message, id });
    return id;
  }

  send(message) {
    this.#child.stdin.write(messageOrder(message));
  }

  sendPacket(id, packet) {
    this.#child.stdin.write(packetOrder(id, packet));
  }

  close() {
    this.isUsable = false;
    this.send({ type: 'close' });
    const impatience = setTimeout(() => this.#child.kill('SIGKILL'), HUNG_LOOKS * LOOK_MS);
    return this.ended.then(() => clearTimeout(impatience));
  }

  #receive(message) {
    this.#looksLeft = HUNG_LOOKS;
    if (message.type === 'lost') {
      this.#logger.warn({ output: message.output, cause: message.cause }, 'A sound output was lost');
    } else if (message.type === 'resized') {
      const { output, bufferMs } = message;
      this.#logger.warn({ output, bufferMs }, "A sound card's buffer was resized to suit this machine");
    }
    if (this.#jobs.get(message.id)?.(message)) this.#jobs.delete(message.id);
  }
}
