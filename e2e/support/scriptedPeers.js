// A hub and a sender that say only what a test tells them to, for what the real ones would never do.
import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import { socketUrl } from '../../core/serverAddress.js';
import { encodeFrames, readFrames } from '../../core/protocol/frames.js';
import {
  HEARTBEAT_MS,
  HUB_LINK_VERSION,
  HUB_PATH,
  LIVE_PATH,
  PROTOCOL_VERSION,
} from '../../core/protocol/sockets.js';
import { readStatus } from '../../core/protocol/status.js';

const WAIT_MS = 30_000;

export const IDLE_STATUS = readStatus({
  mode: 'internet',
  broadcastState: 'idle',
  hardware: { speaker: 'file', radio: 'none', relays: 'simulated' },
  channels: { 1: false, 2: false },
  clockTrusted: true,
});

/** 10 ms at 64 kbps. The server reads only its first byte. */
export const PACKET = new Uint8Array(80).fill(0xf0);

/** A packet that carries its own sequence number, so that a hub can tell what it was given. */
export function numberedPacket(sequence) {
  const packet = Buffer.from(PACKET);
  packet.writeUInt32BE(sequence, 1);
  return packet;
}

/** Keeps every message in `heard` and every binary one in `frames`, and emits each under its type. */
export class ScriptedPeer extends EventEmitter {
  heard = [];
  frames = [];
  #taken = new Set();

  static async connect(url, path, socketOptions) {
    const peer = new this(new WebSocket(socketUrl(url, path), socketOptions));
    await once(peer.socket, 'open');
    return peer;
  }

  constructor(socket) {
    super();
    this.socket = socket;
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('error', () => {});
    socket.on('message', (data, isBinary) => {
      if (isBinary) return this.takeBytes(data);
      const message = JSON.parse(data);
      this.heard.push(message);
      this.emit(message.type, message);
      this.emit('any');
    });
  }

  takeBytes(bytes) {
    this.frames.push(bytes);
    this.emit('frame', bytes);
  }

  send(message) {
    this.socket.send(
      message instanceof Uint8Array || typeof message === 'string' ? message : JSON.stringify(message),
    );
  }

  all(type) {
    return this.heard.filter((message) => message.type === type);
  }

  /** The oldest message of this type that no earlier call has returned. */
  async next(type) {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const message = this.all(type).find((candidate) => !this.#taken.has(candidate));
      if (message) {
        this.#taken.add(message);
        return message;
      }
      await once(this, 'any', { signal }).catch(() => {
        throw new Error(`No "${type}" came. Heard: ${JSON.stringify(this.heard.slice(-5))}`);
      });
    }
  }

  /** Resolves once the server has read all that was sent before, and this peer all that the server sent until then. */
  async settle() {
    this.socket.ping();
    await once(this.socket, 'pong');
  }

  close() {
    this.socket.terminate();
    return this.closed;
  }
}

export class ScriptedHub extends ScriptedPeer {
  #startedAtMs = performance.now();

  static async dial(
    url,
    { secret = randomBytes(32).toString('hex'), heartbeats = true, socket, ...hello } = {},
  ) {
    const hub = await ScriptedHub.connect(url, HUB_PATH, socket);
    hub.secret = secret;
    hub.send({
      type: 'hello',
      version: HUB_LINK_VERSION,
      secret,
      uptimeMs: hub.uptimeMs,
      status: IDLE_STATUS,
      ...hello,
    });
    if (heartbeats) {
      const timer = setInterval(
        () => hub.send({ type: 'heartbeat', uptimeMs: hub.uptimeMs }),
        HEARTBEAT_MS,
      ).unref();
      hub.closed.then(() => clearInterval(timer));
    }
    return hub;
  }

  get uptimeMs() {
    return performance.now() - this.#startedAtMs;
  }

  answer({ id }, { error = null, ...changes } = {}) {
    if (Object.keys(changes).length > 0)
      this.send({ type: 'status', status: { ...IDLE_STATUS, ...changes } });
    this.send({ type: 'result', id, error });
  }

  /**
   * From now on carries out every command, and holds one live broadcast at a time. Pass an earlier link's `air` to be
   * the same hub on a new link.
   */
  obey(air = new ScriptedAir()) {
    this.air = air;
    air.link = this;
    this.closed.then(() => air.link === this && air.breakOff('server_lost'));
    this.on('frame', (bytes) => air.take(readFrames(bytes)));
    this.on('liveStop', ({ broadcastId }) => air.end(broadcastId, 'stopped', null));
    this.on('liveLost', ({ broadcastId, cause }) => {
      if (broadcastId !== air.call?.broadcastId) return;
      if (['sender_lost', 'server_lost'].includes(cause)) air.breakOff(cause);
      else air.end(broadcastId, cause);
    });
    return this.on('command', (command) =>
      command.name === 'goLive' ? air.goLive(command) : this.answer(command),
    );
  }
}

/** The live broadcast of a scripted hub, which outlasts its link. */
export class ScriptedAir {
  /** The arguments of the goLive that it holds, on air or broken off. */
  call = null;
  /** The number in each packet that it has played. */
  sounded = [];
  #received = null;
  #ends = new Map();
  #reportTimer = null;

  goLive(command) {
    const { broadcastId, centre } = command.args;
    const code = this.#whyNot(command.args);
    this.link.answer(command, { error: code && { code } });
    if (code) return;
    if (this.call?.broadcastId !== broadcastId) this.#received = null;
    this.call = command.args;
    this.#say('onAir', { mode: 'internet', received: this.#received });
    const report = () => this.#say('report', { received: this.#received });
    this.#reportTimer ??= setInterval(report, centre ? 1000 : 200).unref();
  }

  take({ sequence, packets }) {
    if (!this.#reportTimer) return;
    const repeats = Math.max(0, this.#received - sequence);
    for (let index = repeats; index < packets.length; index++) this.play(packets[index]);
    this.#received = Math.max(this.#received, sequence + packets.length);
  }

  play(packet) {
    this.sounded.push(packet.length > 4 ? packet.readUInt32BE(1) : null);
  }

  breakOff(cause) {
    if (!this.call?.continuable) return this.end(this.call?.broadcastId, cause);
    this.#goOffAir();
    this.#say('broken', { cause });
  }

  end(broadcastId, reason, error = { code: reason }, stoppedByName = null) {
    if (!this.call || broadcastId !== this.call.broadcastId) return;
    this.#goOffAir();
    this.#say('ended', { reason, error, stoppedByName });
    this.#ends.set(broadcastId, reason);
    this.call = null;
  }

  #whyNot({ broadcastId, signIn, resume }) {
    if (this.call?.broadcastId === broadcastId) return signIn === this.call.signIn ? null : 'cannot_continue';
    if (resume || this.#ends.has(broadcastId)) return this.#ends.get(broadcastId) ?? 'cannot_continue';
    return this.#reportTimer ? 'busy' : null;
  }

  #goOffAir() {
    clearInterval(this.#reportTimer);
    this.#reportTimer = null;
  }

  #say(type, fields) {
    this.link.send({ type, broadcastId: this.call.broadcastId, ...fields });
  }
}

export class ScriptedSender extends ScriptedPeer {
  nextSequence = 0;

  /** `start` is `{ token, mosqueId }` and any other field of that message. It answers probes. */
  static async dial(url, { socket, ...start }) {
    const sender = await ScriptedSender.connect(url, LIVE_PATH, socket);
    sender.send({ type: 'start', version: PROTOCOL_VERSION, ...start });
    return sender.on('probe', (probe) => sender.send(probe));
  }

  /** Each in a message of its own. */
  sendFrames(count, packet) {
    for (const end = this.nextSequence + count; this.nextSequence < end; this.nextSequence++)
      this.send(
        encodeFrames(this.nextSequence, [packet ?? numberedPacket(this.nextSequence)], Buffer.allocUnsafe),
      );
  }

  /** Goes back or forward to `sequence`, and sends the frames before `end`. */
  sendRange(sequence, end) {
    this.nextSequence = sequence;
    this.sendFrames(end - sequence);
  }
}

/** A log entry as a hub sends it. */
export function logEntry(id, mosque, changes) {
  const at = new Date().toISOString();
  return { id, mosqueId: mosque.id, at, userId: null, action: 'play', result: 'ok', detail: id, ...changes };
}
