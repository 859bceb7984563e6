import { Refusal } from '../../core/refusal.js';
import { Allowance } from './allowance.js';

const uncork = (connection) => connection.uncork();

/**
 * The far end of a WebSocket, held to the limits on what it sends and on what it leaves unread.
 *
 * `kind` is `{ incoming, outgoing, greeting, rate, tooFast, farewell(refusal) }`: the messages of each direction, the
 * type of the first, the message rate, the cause for exceeding it, and the last message that a refused peer gets.
 */
export class Peer {
  isOpen = true;
  heardAtMs = performance.now();
  greetedAtMs = null;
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
          this.greetedAtMs = this.heardAtMs;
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

  /** Takes a message, or bytes to send as they are. */
  send(message) {
    if (!this.isOpen) return;
    if (this.unsentBytes > this.#limits.unsentBytes) return this.drop();
    // Frames that were read together leave in one write, so a server that has fallen behind catches up.
    if (this.#connection.writableCorked === 0) {
      this.#connection.cork();
      process.nextTick(uncork, this.#connection);
    }
    this.#socket.send(message instanceof Uint8Array ? message : this.#kind.outgoing.write(message));
  }

  /** For what the next message makes needless. */
  sendIfReading(message) {
    if (this.#isReading) this.send(message);
  }

  /** Counts this many messages against the rate. Says whether the peer is still within it. */
  charge(messageCount) {
    if (!this.#allowance.spend(messageCount, this.heardAtMs)) this.refuse(new Refusal(this.#kind.tooFast));
    return this.isOpen;
  }

  /** For a peer that is asked to send a backlog. */
  allowBurst() {
    this.#allowance = new Allowance(this.#kind.rate);
  }

  refuse(error) {
    const refusal = Refusal.from(error);
    if (refusal.cause) this.#logger.error({ err: refusal.cause }, 'a socket failed');
    this.close(this.#kind.farewell(refusal), refusal);
  }

  close(lastMessage, refusal) {
    if (!this.isOpen) return;
    if (lastMessage) this.#socket.send(this.#kind.outgoing.write(lastMessage));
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
    return this.charge(1 + Math.floor(data.length / this.#limits.bytesPerMessage));
  }

  #deliver(data, isBinary) {
    if (!this.isOpen) return;
    try {
      if (!this.#receiver) this.#early.push([data, isBinary]);
      else if (!isBinary) this.#read(data.toString());
      else if (this.#receiver.frame) this.#receiver.frame(data);
      else throw new Refusal('malformed');
    } catch (error) {
      this.refuse(error);
    }
  }

  #read(text) {
    const message = this.#kind.incoming.read(text);
    if (message) this.#receiver.message(message);
    else if (this.greetedAtMs === null) throw new Refusal('malformed');
  }

  #closed(refusal) {
    this.isOpen = false;
    this.#early.length = 0;
    for (const listener of this.#closeListeners.splice(0)) listener(refusal);
  }
}
