import { EventEmitter } from 'node:events';
import { networkInterfaces } from 'node:os';
import WebSocket from 'ws';
import { HEARTBEAT_MS, HUB_PATH, LINK_TIMEOUT_MS, MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { socketUrl } from '../../core/serverAddress.js';
import { backoffMs } from '../backoff.js';

/** Past this the server is not reading, and a new connection is better than a longer queue. */
const MAX_UNSENT_BYTES = 4 * MAX_MESSAGE_BYTES;
/** A server that drops the hub sooner than this is not dialled again at full speed. */
const STEADY_MS = 2 * HEARTBEAT_MS;

/** Silence is counted in ticks, so that a hub which was itself frozen does not blame its link. */
const TICK_MS = 250;
// During a live broadcast: the silence after which the server is asked for a sign of life, the silence after which
// another socket is dialled, and the longest pause after a dial that failed.
const ASK_AFTER_MS = 750;
const REDIAL_AFTER_MS = 1750;
const URGENT_BACKOFF_MS = 800;
/** A server that has just restarted may be slow to greet a whole town's hubs. */
const GREETING_MS = 5000;

function isThisMachine(address) {
  const own = Object.values(networkInterfaces()).flat();
  return /^(::ffff:)?127\./.test(address) || own.some((other) => other.address === address);
}

/**
 * The socket to the server, dialled again for as long as the hub runs. While `isUrgent`, a silent socket is kept
 * while another is dialled, and whichever shows life first is used.
 *
 * Emits `open`, `text`, `frames`, `beat` (when a heartbeat is due), `silent` and `close`. A socket that is replaced
 * gives a new `open` with no `close`.
 */
export class Connection extends EventEmitter {
  #url;
  #logger;
  #socket = null;
  #dialling = new Set();
  #failures = 0;
  #openForMs = 0;
  #silentForMs = 0;
  #ticker;
  #redialTimer;

  /** Set while words are lost for every second without a link. */
  isUrgent = false;
  /** A server on the hub's own machine shares its clock, and so cannot vouch for it. */
  isToAnotherMachine = false;

  constructor({ server, logger }) {
    super();
    this.#url = socketUrl(server, HUB_PATH);
    this.#logger = logger;
  }

  open() {
    this.#ticker = setInterval(() => this.#tick(), TICK_MS);
    this.#dial();
  }

  send(text) {
    const socket = this.#socket;
    if (socket?.readyState !== WebSocket.OPEN) return;
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }

  close() {
    clearInterval(this.#ticker);
    this.#stopDialling();
    const socket = this.#socket;
    this.#socket = null;
    socket?.close(1001);
    setTimeout(() => socket?.terminate(), 1000).unref();
    this.emit('close');
  }

  #dial() {
    const socket = new WebSocket(this.#url, {
      handshakeTimeout: LINK_TIMEOUT_MS,
      maxPayload: MAX_MESSAGE_BYTES,
      perMessageDeflate: false,
    });
    this.#dialling.add(socket);
    socket.on('upgrade', (reply) => (this.isToAnotherMachine = !isThisMachine(reply.socket.remoteAddress)));
    socket.on('open', () => this.#adopt(socket));
    socket.on('message', (data, isBinary) => {
      if (socket !== this.#socket) return;
      this.#silentForMs = 0;
      if (this.#dialling.size > 0) this.#stopDialling();
      if (isBinary) this.emit('frames', data);
      else this.emit('text', data.toString());
    });
    socket.on('error', (error) => {
      const isNews = this.#failures === 0 && (socket === this.#socket || this.#dialling.has(socket));
      const cause = error.message || error.code;
      this.#logger[isNews ? 'warn' : 'debug']({ cause }, 'The server cannot be reached; trying again');
    });
    socket.on('close', () => this.#onClose(socket));
  }

  #adopt(socket) {
    this.#logger.info('Connected to the server');
    this.#dialling.delete(socket);
    this.#stopDialling();
    this.#socket?.terminate();
    this.#socket = socket;
    this.#openForMs = this.#silentForMs = 0;
    this.emit('open');
  }

  #onClose(socket) {
    if (socket === this.#socket) {
      this.#socket = null;
      this.emit('close');
    } else if (!this.#dialling.delete(socket) || this.#socket) return;

    const failures = this.#failures++;
    const urgentMs = failures === 0 ? 0 : backoffMs(failures - 1, URGENT_BACKOFF_MS);
    clearTimeout(this.#redialTimer);
    this.#redialTimer = setTimeout(() => this.#dial(), this.isUrgent ? urgentMs : backoffMs(failures));
  }

  #stopDialling() {
    clearTimeout(this.#redialTimer);
    const sockets = [...this.#dialling];
    this.#dialling.clear();
    for (const socket of sockets) socket.terminate();
  }

  #tick() {
    this.#silentForMs += TICK_MS;
    if (this.#socket) this.#keepAlive();
    const isUngreeted =
      this.#socket && this.#silentForMs === this.#openForMs && this.#openForMs < GREETING_MS;
    if (!this.isUrgent || isUngreeted || this.#silentForMs % REDIAL_AFTER_MS !== 0) return;
    this.emit('silent');
    this.#dial();
  }

  #keepAlive() {
    this.#openForMs += TICK_MS;
    if (this.#openForMs === STEADY_MS) this.#failures = 0;
    const isSuspect = this.isUrgent && this.#silentForMs === ASK_AFTER_MS;
    if (this.#silentForMs > LINK_TIMEOUT_MS) this.#socket.terminate();
    else if (isSuspect || this.#openForMs % HEARTBEAT_MS === 0) this.emit('beat');
  }
}
