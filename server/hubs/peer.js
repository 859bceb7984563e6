import { Refusal } from '../../core/refusal.js';
import { parseMessage, PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { Allowance } from './allowance.js';

const uncork = (connection) => connection.uncork();

/**
 * The far end of a WebSocket, held to the limits on what it sends and on what it leaves unread.
 *
 * `kind` is `{ greeting, rate, tooFast, farewell(refusal) }`: the type of the first message, the message rate, the
 * refusal code for exceeding it, and the last message that a refused peer gets.
 */
export class Peer {
  isOpen = true;
  heardAtMs = performance.now();
  #socket;
  #connection;
  #kind;
  #limits;
  #logger;
  #allowance;
  #receiver;
  #early = [];
  #closeListeners = [];

  /** `connection` is the TCP or TLS socket beneath. */
  constructor(socket, { connection, kind, address, limits, logger }) {
    this.address = address;
    this.#socket = socket;
    this.#connection = connection;
    this.#kind = kind;
    this.#limits = limits;
    this.#logger = logger;
    this.#allowance = new Allowance(kind.rate);
    socket.on('message', (data, isBinary) => this.#spend(data) && this.#deliver(data, isBinary));
    socket.on('ping', (data) => this.#spend(data) && this.#isReading && socket.pong(data));
    socket.on('pong', (data) => this.#spend(data));
    socket.on('error', () => this.#closed(new Refusal('malformed')));
    socket.on('close', () => this.#closed());
  }

  get unsentBytes() {
    return this.#socket.bufferedAmount;
  }

  get #isReading() {
    return this.unsentBytes < this.#limits.unsentOptionalBytes;
  }

  /** Resolves to the first message. Later ones wait for `listen`. */
  greeting() {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.refuse(new Refusal('no_connection')), this.#limits.greetingMs);
      this.onClose(() => {
        clearTimeout(timer);
        reject(new Refusal('no_connection'));
      });
      this.listen({
        message: (message) => {
          if (message.type !== this.#kind.greeting) throw new Refusal('malformed');
          if (message.version !== PROTOCOL_VERSION) throw new Refusal('wrong_version');
          clearTimeout(timer);
          this.#receiver = undefined;
          resolve(message);
        },
      });
    });
  }

  /** `receiver` is `{ message(message), frame?(bytes) }`. Whatever they throw refuses the peer. */
  listen(receiver) {
    this.#receiver = receiver;
    for (const [data, isBinary] of this.#early.splice(0)) this.#deliver(data, isBinary);
  }

  /** Runs once, with the refusal if there was one, as soon as either side closes. */
  onClose(listener) {
    if (this.isOpen) this.#closeListeners.push(listener);
    else listener();
  }

  /** Sends bytes as they are, and anything else as JSON. */
  send(message) {
    if (!this.isOpen) return;
    if (this.unsentBytes > this.#limits.unsentBytes) return this.drop();
    // Frames that were read together leave in one write, so a server that has fallen behind catches up.
    if (this.#connection.writableCorked === 0) {
      this.#connection.cork();
      process.nextTick(uncork, this.#connection);
    }
    this.#socket.send(message instanceof Uint8Array ? message : JSON.stringify(message));
  }

  /** For what the next message makes needless. */
  sendIfReading(message) {
    if (this.#isReading) this.send(message);
  }

  refuse(error) {
    const refusal = Refusal.from(error);
    if (refusal.cause) this.#logger.error({ err: refusal.cause }, 'a socket failed');
    this.close(this.#kind.farewell(refusal), refusal);
  }

  close(lastMessage, refusal) {
    if (!this.isOpen) return;
    if (lastMessage) this.#socket.send(JSON.stringify(lastMessage));
    this.#socket.close(1000);
    this.#closed(refusal);
  }

  /** Closes without waiting for a peer that is silent or not reading. */
  drop() {
    this.#socket.terminate();
    this.#closed();
  }

  #spend(data) {
    if (!this.isOpen) return false;
    this.heardAtMs = performance.now();
    const tokens = 1 + Math.floor(data.length / this.#limits.bytesPerMessage);
    if (!this.#allowance.spend(tokens, this.heardAtMs)) this.refuse(new Refusal(this.#kind.tooFast));
    return this.isOpen;
  }

  #deliver(data, isBinary) {
    if (!this.isOpen) return;
    try {
      if (!this.#receiver) this.#early.push([data, isBinary]);
      else if (!isBinary) this.#receiver.message(parseMessage(data.toString()));
      else if (this.#receiver.frame) this.#receiver.frame(data);
      else throw new Refusal('malformed');
    } catch (error) {
      this.refuse(error);
    }
  }

  #closed(refusal) {
    this.isOpen = false;
    this.#early.length = 0;
    for (const listener of this.#closeListeners.splice(0)) listener(refusal);
  }
}
