import { EventEmitter } from 'node:events';
import { networkInterfaces } from 'node:os';
import WebSocket from 'ws';
import { socketUrl } from '../../core/serverAddress.js';
import { HEARTBEAT_MS, HUB_PATH, LINK_TIMEOUT_MS, MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { backoffMs } from '../backoff.js';

/** Past this the server is not reading, and a new connection is better than a longer queue. */
const MAX_UNSENT_BYTES = 4 * MAX_MESSAGE_BYTES;
/** A server that drops the hub sooner than this is not dialled again at full speed. */
const STEADY_BEATS = 2;

function isThisMachine(address) {
  const own = Object.values(networkInterfaces()).flat();
  return /^(::ffff:)?127\./.test(address) || own.some((other) => other.address === address);
}

/**
 * The socket to the server, dialled again for as long as the hub runs.
 * Emits `open`, `text`, `frame`, `beat` (when a heartbeat is due) and `close`.
 */
export class Connection extends EventEmitter {
  #url;
  #logger;
  #socket = null;
  #failures = 0;
  #timer;
  #isClosed = false;

  /** A server on the hub's own machine shares its clock, and so cannot vouch for it. */
  isToAnotherMachine = false;

  constructor({ server, logger }) {
    super();
    this.#url = socketUrl(server, HUB_PATH);
    this.#logger = logger;
  }

  dial() {
    const socket = new WebSocket(this.#url, {
      handshakeTimeout: LINK_TIMEOUT_MS,
      maxPayload: MAX_MESSAGE_BYTES,
      perMessageDeflate: false,
    });
    this.#socket = socket;
    let [beats, silentBeats] = [0, 0];

    socket.on(
      'upgrade',
      (response) => (this.isToAnotherMachine = !isThisMachine(response.socket.remoteAddress)),
    );
    socket.on('open', () => {
      this.#logger.info('Connected to the server');
      this.#timer = setInterval(() => {
        if (++beats === STEADY_BEATS) this.#failures = 0;
        if (++silentBeats * HEARTBEAT_MS > LINK_TIMEOUT_MS) socket.terminate();
        else this.emit('beat');
      }, HEARTBEAT_MS);
      this.emit('open');
    });
    socket.on('message', (data, isBinary) => {
      silentBeats = 0;
      if (isBinary) this.emit('frame', data);
      else this.emit('text', data.toString());
    });
    socket.on('error', (error) => {
      const level = this.#failures === 0 && !this.#isClosed ? 'warn' : 'debug';
      this.#logger[level](
        { cause: error.message || error.code },
        'The server cannot be reached; trying again',
      );
    });
    socket.on('close', () => {
      clearInterval(this.#timer);
      this.emit('close');
      if (!this.#isClosed) this.#timer = setTimeout(() => this.dial(), backoffMs(this.#failures++));
    });
  }

  send(message) {
    const socket = this.#socket;
    if (socket?.readyState !== WebSocket.OPEN) return;
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  }

  close() {
    this.#isClosed = true;
    clearTimeout(this.#timer);
    const socket = this.#socket;
    socket?.close(1001);
    setTimeout(() => socket?.terminate(), 1000).unref();
  }
}
