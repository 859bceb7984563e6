import { normalizeIP } from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { hubToServer, senderToServer, serverToHub, serverToSender } from '../../core/protocol/messages.js';
import { HUB_PATH, LIVE_PATH, MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { Peer } from './peer.js';
import { Seats } from './seats.js';

/** How long a closing peer has to read its last message. */
const CLOSE_TIMEOUT_MS = 3000;

/**
 * Serves the hub link and the live socket. `onHub` and `onSender` get `(peer, greeting, request)`, and resolve once
 * they know who the peer is.
 */
export async function serveSockets(app, limits, { onHub, onSender }) {
  const peers = new Set();
  const sockets = new Seats({ total: limits.sockets });
  const strangers = new Seats({ perAddress: limits.strangersPerAddress });

  const hubKind = {
    incoming: hubToServer,
    outgoing: serverToHub,
    greeting: 'hello',
    rate: limits.hubMessages,
    tooFast: 'rate_limited',
    farewell: (refusal) => ({ type: 'refused', error: refusal.toJSON() }),
    accept: onHub,
  };
  const senderKind = {
    incoming: senderToServer,
    outgoing: serverToSender,
    greeting: 'start',
    rate: limits.senderMessages,
    tooFast: 'too_many_frames',
    farewell: (refusal) => ({ type: 'ended', reason: refusal.code, error: refusal.toJSON() }),
    accept: onSender,
  };

  async function admit(kind, socket, request) {
    const address = normalizeIP(request.ip ?? '');
    const peer = new Peer(socket, { connection: request.socket, kind, address, limits, logger: app.log });
    peers.add(peer);
    peer.onClose(() => peers.delete(peer));
    let becomeKnown;
    try {
      peer.onClose(sockets.take(address));
      becomeKnown = strangers.take(address);
      await kind.accept(peer, await peer.greeting(), request);
    } catch (error) {
      peer.refuse(error);
    }
    becomeKnown?.();
  }

  await app.register(websocket, {
    // Peer answers pings itself, so that pongs cannot pile up for a peer that never reads.
    options: { maxPayload: MAX_MESSAGE_BYTES, autoPong: false, closeTimeout: CLOSE_TIMEOUT_MS },
    errorHandler: (error, socket) =>
      app.log.debug({ reason: error.code, state: socket.readyState }, 'Bad socket data'),
    preClose: async () => peers.forEach((peer) => peer.close()),
  });
  app.get(HUB_PATH, { websocket: true }, (socket, request) => admit(hubKind, socket, request));
  app.get(LIVE_PATH, { websocket: true }, (socket, request) => admit(senderKind, socket, request));
}
