import { FRAME_MS } from '../core/audioFormat.js';
import { CONNECT_TIMEOUT_MS, STALL_TIMEOUT_MS } from '../core/broadcastState.js';
import { Refusal } from '../core/refusal.js';
import { socketUrl } from '../core/serverAddress.js';
import { encodeFrame } from '../core/protocol/frames.js';
import { LIVE_PATH, parseMessage, PROTOCOL_VERSION } from '../core/protocol/sockets.js';

/** The hub gives up on a stall by then, so holding more would only cost memory. */
const MAX_FRAMES_IN_FLIGHT = STALL_TIMEOUT_MS / FRAME_MS;
/** Long enough for the hub to play out a full buffer. */
const STOP_TIMEOUT_MS = 2 * STALL_TIMEOUT_MS;

/**
 * One live broadcast over one socket. While on air it relies on no timer, because timers stop on a locked
 * Android phone: a stall is noticed in `send`, by the number of frames that the hub has not acknowledged.
 *
 * Options: `acknowledge` clears a standing error first; `receipts` is for sockets that cannot switch off Nagle's
 * algorithm; `onReport(report)` gets the hub's reports with `roundTripMs` added; `onEnd({ error, reason })` runs
 * once after having been on air, with `error` null unless the broadcast failed.
 */
export class LiveSender {
  #socket;
  #phase = 'connecting'; // → onAir → stopping → closed
  #timer;
  #nextSequence = 0;
  #acknowledged = 0;
  #sentAtMs = new Float64Array(MAX_FRAMES_IN_FLIGHT);
  #options;
  #settleOnAir;
  #settleEnded;
  #ended = new Promise((resolve) => (this.#settleEnded = resolve));

  constructor(options) {
    const { api, mosqueId, WebSocket, acknowledge = false, receipts = false } = options;
    this.#options = options;
    this.onAir = new Promise((resolve, reject) => (this.#settleOnAir = { resolve, reject }));
    this.#socket = new WebSocket(socketUrl(api.baseUrl, LIVE_PATH));
    this.#socket.binaryType = 'arraybuffer';
    this.#socket.onopen = () =>
      this.#say({
        type: 'start',
        version: PROTOCOL_VERSION,
        token: api.token,
        mosqueId,
        acknowledge,
        receipts,
      });
    this.#socket.onmessage = ({ data }) => typeof data === 'string' && this.#receive(data);
    this.#socket.onclose = this.#socket.onerror = () => this.#close(new Refusal('no_connection'));
    // A second's grace lets the hub's own time-out, which names the cause, arrive first.
    this.#giveUpAfter(CONNECT_TIMEOUT_MS + 1000);
  }

  get isOpen() {
    return this.#phase !== 'closed';
  }

  /** Sends Opus packets. Before on air and after Stop they are not part of the broadcast, and are left out. */
  send(packets) {
    for (const packet of packets) {
      if (this.#phase !== 'onAir') return;
      if (this.#nextSequence - this.#acknowledged >= MAX_FRAMES_IN_FLIGHT) {
        this.#close(new Refusal('link_too_slow'));
        return;
      }
      this.#sentAtMs[this.#nextSequence % MAX_FRAMES_IN_FLIGHT] = Date.now();
      this.#socket.send(encodeFrame(this.#nextSequence++, packet));
    }
  }

  stop({ skipAdhan = false } = {}) {
    return this.#finish({ type: 'stop', skipAdhan });
  }

  interrupt() {
    return this.#finish({ type: 'interrupted' });
  }

  #finish(message) {
    if (this.#socket.readyState === 0) this.#close(null, 'stopped');
    if (this.#phase === 'connecting') this.#settleOnAir.reject(new Refusal('stopped'));
    if (this.#phase === 'connecting' || this.#phase === 'onAir') {
      this.#phase = 'stopping';
      this.#say(message);
      this.#giveUpAfter(STOP_TIMEOUT_MS);
    }
    return this.#ended;
  }

  #receive(text) {
    let message;
    try {
      message = parseMessage(text);
    } catch {
      this.#close(new Refusal('not_a_server'));
      return;
    }
    if (message.type === 'onAir' && this.#phase === 'connecting') this.#goOnAir(message);
    if (message.type === 'report') this.#takeReport(message);
    if (message.type === 'ended')
      this.#close(message.error ? this.#options.api.refusalFrom(message.error) : null, message.reason);
  }

  #goOnAir(message) {
    clearTimeout(this.#timer);
    this.#phase = 'onAir';
    this.wasOnAir = true;
    this.#settleOnAir.resolve(message);
  }

  #takeReport(report) {
    const oldestWaiting = Math.min(report.received, this.#nextSequence - 1);
    const sequence = report.received > this.#acknowledged ? report.received - 1 : oldestWaiting;
    const roundTripMs = sequence < 0 ? 0 : Date.now() - this.#sentAtMs[sequence % MAX_FRAMES_IN_FLIGHT];
    this.#acknowledged = report.received;
    this.#options.onReport?.({ ...report, roundTripMs });
  }

  #say(message) {
    this.#socket.send(JSON.stringify(message));
  }

  #giveUpAfter(delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#close(new Refusal('no_connection')), delayMs);
  }

  #close(error, reason = error?.code) {
    if (this.#phase === 'closed') return;
    this.#phase = 'closed';
    clearTimeout(this.#timer);
    this.#socket.close();
    this.#settleOnAir.reject(error ?? new Refusal(reason));
    this.#settleEnded({ error, reason });
    if (this.wasOnAir) this.#options.onEnd?.({ error, reason });
  }
}
