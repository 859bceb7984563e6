import { FRAME_MS } from '../../core/audioFormat.js';
import { encodeFrames, readReceipt } from '../../core/protocol/frames.js';
import { senderToServer, serverToSender } from '../../core/protocol/messages.js';

/** The server answers every frame, and reports at least twice a second. */
const SILENT_AFTER_MS = 1000;
/** React Native's sockets queue without limit, and what is queued can no longer be jumped over or taken back. */
const MOST_FRAMES_IN_FLIGHT = 2000 / FRAME_MS;
/** A longer one would take a thin link so long that it seemed silent. */
const MOST_FRAMES_IN_MESSAGE = 250 / FRAME_MS;

/** One of a broadcast's sockets: how far it has got in the frames, and whether the server still answers on it. */
export class LiveSocket {
  #socket;
  #clock;
  #listener;
  #answeredAtMs;
  #next = 0;
  /** Messages without a receipt, oldest first, as `{ sequence, frameCount, sentAtMs }`. */
  #inFlight = [];

  /** dialling, waiting (for the answer to `start`), attached or closed. */
  state = 'dialling';
  /** The server has confirmed the frames before this one. */
  confirmed = 0;

  /** `listener` has `onOpen()`, `onMessage(message)`, `onReceipt(tripMs)` and `onClose(cause)`. */
  constructor(socket, clock, listener) {
    this.#socket = socket;
    this.#clock = clock;
    this.#listener = listener;
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => {
      if (this.state === 'closed') return socket.close(); // Android ignores a close while it is dialling.
      this.state = 'waiting';
      listener.onOpen();
    };
    socket.onmessage = ({ data }) => {
      if (this.state === 'closed') return;
      if (typeof data === 'string') this.#readMessage(data);
      else this.#readReceipt(new Uint8Array(data));
    };
    socket.onclose = socket.onerror = () => this.#drop('no_connection');
  }

  get framesInFlight() {
    return this.#inFlight.reduce((sum, { frameCount }) => sum + frameCount, 0);
  }

  get isAnswering() {
    return this.state === 'attached' && this.#clock.now() - this.#answeredAtMs < SILENT_AFTER_MS;
  }

  attach(sequence) {
    this.state = 'attached';
    this.#next = this.confirmed = sequence;
    this.#answeredAtMs = this.#clock.now();
  }

  say(message) {
    this.#socket.send(senderToServer.write(message));
  }

  /** Says `gap` or `jump`, and goes on from `sequence`. */
  skipTo(sequence, type) {
    this.say({ type, sequence });
    this.#next = sequence;
  }

  /** Sends the frames that this socket has not carried yet, `batch` or more to a message. Says if none is left. */
  sendFrames(frames, batch) {
    let room = MOST_FRAMES_IN_FLIGHT - this.framesInFlight;
    while (Math.min(room, frames.total - this.#next) >= batch) {
      if (this.#next < frames.first) this.skipTo(frames.first, 'gap');
      const frameCount = Math.min(room, frames.total - this.#next, MOST_FRAMES_IN_MESSAGE);
      if (frameCount === 0) break;
      this.#socket.send(encodeFrames(this.#next, frames.read(this.#next, frameCount)));
      this.#inFlight.push({ sequence: this.#next, frameCount, sentAtMs: this.#clock.now() });
      this.#next += frameCount;
      room -= frameCount;
    }
    return this.#next === frames.total;
  }

  close() {
    this.state = 'closed';
    this.#socket.close();
  }

  #readReceipt(bytes) {
    this.confirmed = Math.max(this.confirmed, readReceipt(bytes) + 1);
    this.#answeredAtMs = this.#clock.now();
    let answered;
    while (this.#inFlight[0]?.sequence < this.confirmed) answered = this.#inFlight.shift();
    if (answered) this.#listener.onReceipt(this.#answeredAtMs - answered.sentAtMs);
  }

  #readMessage(text) {
    let message;
    try {
      message = serverToSender.read(text);
    } catch {
      return this.#drop('not_a_server');
    }
    // While frames are on their way, only a receipt shows that the link works in their direction too.
    if (this.framesInFlight === 0) this.#answeredAtMs = this.#clock.now();
    if (message?.type === 'probe') this.say(message);
    else if (message) this.#listener.onMessage(message);
  }

  #drop(cause) {
    if (this.state === 'closed') return;
    this.close();
    this.#listener.onClose(cause);
  }
}
