import { FRAME_MS } from '../../core/audioFormat.js';
import { KeptFrames } from '../../core/protocol/keptFrames.js';
import { LiveSocket } from './liveSocket.js';
import { MOST_SOCKETS_IN_USE } from './lossWatch.js';
import { Pacer } from './pacer.js';

const MOST_SOCKETS = MOST_SOCKETS_IN_USE + 1;
const REDIAL_REFUSED_MS = 250;
/** For each dial that is still unanswered. */
const REDIAL_UNANSWERED_MS = 1000;

/** A redial that is refused for one of these is tried again. */
const PASSING_CAUSES = ['hub_unreachable', 'server_busy', 'rate_limited', 'unhealthy', 'internal'];

/** Gets a broadcast's frames to the server, over sockets that come and go. */
export class Uplink {
  #clock;
  #openSocket;
  #startMessage;
  #onMessage;
  #frames = new KeptFrames();
  #pacer = new Pacer();
  #sockets = [];
  #dialledAtMs;
  #hasBegun = false;
  #confirmed = 0;
  /** Every hub has the frames before this. On a central call the sender cannot know, so it stays 0. */
  #noLongerNeeded = 0;
  #lastWord = null;
  #toldLastWord = new WeakSet();

  /** `onMessage` gets the server's messages. A first socket that fails gives it an `ended`. */
  constructor({ clock, openSocket, startMessage, onMessage }) {
    this.#clock = clock;
    this.#openSocket = openSocket;
    this.#startMessage = startMessage;
    this.#onMessage = onMessage;
  }

  get frameCount() {
    return this.#frames.total;
  }

  get bitrate() {
    return this.#pacer.pace.bitrate;
  }

  get isAnswering() {
    return this.#sockets.some((socket) => socket.isAnswering);
  }

  /** The server may have heard of this broadcast. */
  get hasReachedServer() {
    return this.#hasBegun || this.#inState('waiting').length > 0;
  }

  /** How many frames the server has confirmed, and how many more it may have. */
  get progress() {
    return {
      confirmed: this.#confirmed,
      inFlight: Math.max(0, ...this.#sockets.map((socket) => socket.framesInFlight)),
    };
  }

  dial() {
    this.#dialledAtMs = this.#clock.now();
    const socket = new LiveSocket(this.#openSocket(), this.#clock, {
      onOpen: () => socket.say({ ...this.#startMessage(), resume: this.#hasBegun, receipts: true }),
      onMessage: (message) => this.#takeMessage(socket, message),
      onReceipt: (tripMs) => this.#takeReceipt(socket, tripMs),
      onClose: (code) => {
        this.#drop(socket);
        if (this.#hasBegun) this.tend();
        else this.#onMessage({ type: 'ended', reason: code, error: { code } });
      },
    });
    this.#sockets.push(socket);
  }

  send(packet) {
    if (this.#lastWord) return;
    this.#frames.add(packet);
    for (const socket of this.#sockets) this.#feed(socket);
  }

  say(message) {
    for (const socket of this.#inState('attached')) socket.say(message);
  }

  /** Gives up all that has not sounded yet, here and further on. */
  jump() {
    this.#frames.dropBefore(this.#frames.total);
    for (const socket of this.#inState('attached')) socket.skipTo(this.#frames.total, 'jump');
  }

  /** Says `message` behind the last frame, on every socket that there is or will be. */
  finish(message) {
    this.#lastWord = { ...message, frames: this.#frames.total };
    for (const socket of this.#sockets) this.#feed(socket);
  }

  /** Dials while too few sockets answer. A silent one may only be stalled, so it is kept until another works. */
  tend() {
    if (!this.#hasBegun) return;
    const answering = this.#sockets.filter((socket) => socket.isAnswering).slice(0, this.#pacer.socketCount);
    const unanswered = [...this.#inState('dialling'), ...this.#inState('waiting')];
    const hasEnough = answering.length === this.#pacer.socketCount;
    if (answering.length > 0) {
      const spare = hasEnough ? this.#sockets : this.#inState('attached');
      for (const socket of spare) if (!answering.includes(socket)) this.#drop(socket);
    }
    const waitMs = Math.max(REDIAL_REFUSED_MS, unanswered.length * REDIAL_UNANSWERED_MS);
    if (hasEnough || this.#clock.now() - this.#dialledAtMs < waitMs) return;
    if (this.#sockets.length === MOST_SOCKETS) this.#drop(unanswered[0] ?? this.#sockets[0]);
    this.dial();
  }

  close() {
    for (const socket of this.#sockets) this.#drop(socket);
  }

  #inState(state) {
    return this.#sockets.filter((socket) => socket.state === state);
  }

  #drop(socket) {
    socket.close();
    this.#sockets = this.#sockets.filter((other) => other !== socket);
  }

  #feed(socket) {
    const hasSentAll =
      socket.state === 'attached'
        ? socket.sendFrames(this.#frames, this.#lastWord ? 1 : this.#pacer.pace.batch)
        : socket.state === 'waiting' && this.#frames.total === 0;
    if (!hasSentAll || !this.#lastWord || this.#toldLastWord.has(socket)) return;
    this.#toldLastWord.add(socket);
    socket.say(this.#lastWord);
  }

  #takeMessage(socket, message) {
    const isNew = socket.state === 'waiting';
    const isRefusedRedial = message.type === 'ended' && isNew && this.#hasBegun;
    if (isRefusedRedial && (this.isAnswering || PASSING_CAUSES.includes(message.reason))) {
      this.#dialledAtMs += REDIAL_UNANSWERED_MS;
      return this.#drop(socket);
    }
    if (isNew && (message.type === 'onAir' || message.type === 'broken')) {
      if (!this.isAnswering) this.#pacer.forgetPath();
      this.#hasBegun = true;
      socket.attach(Math.min(message.received ?? this.#noLongerNeeded, this.#frames.total));
    }
    if (message.type === 'report') this.#takeReport(message);
    this.#onMessage(message);
    this.#feed(socket);
  }

  #takeReceipt(socket, tripMs) {
    const [arrived, total] = [socket.confirmed, this.#frames.total];
    const leadMs = (this.#confirmed - arrived) * FRAME_MS;
    this.#confirmed = Math.max(this.#confirmed, arrived);
    this.#pacer.takeReceipt(socket, { tripMs, leadMs, arrived, total }, this.#clock.now());
    this.#feed(socket);
  }

  /** On a central call only the sender's own link sets the pace. */
  #takeReport({ received, relayed, audience }) {
    if (audience || received <= this.#noLongerNeeded) return;
    this.#noLongerNeeded = received;
    this.#pacer.takeReport({ received, relayed, total: this.#frames.total }, this.#clock.now());
  }
}
