import { readFrames } from '../../core/protocol/frames.js';
import { hubToServer, serverToHub } from '../../core/protocol/messages.js';
import { HUB_LINK_VERSION } from '../../core/protocol/sockets.js';
import { LogDelivery } from './logDelivery.js';

/**
 * Speaks the hub's side of docs/protocol.md over `connection`.
 * @param identity { secret, serverKey }
 * @param installer { onPairingCode(code), onPaired(), onLinked?(), onRefused?(error) }
 */
export function linkHub({ hub, connection, identity, installer, outbox, time, clock, logger }) {
  const send = (message) => connection.send(hubToServer.write(message));
  const logDelivery = new LogDelivery({ outbox, send, logger });
  let unansweredBeatsMs = [];
  let lastStatus = null;
  let isPairing = false;
  let isLinked = false;

  function beat(message) {
    unansweredBeatsMs.push(clock.uptime());
    send({ ...message, uptimeMs: Math.floor(clock.uptime()) });
  }

  function sendStatusIfChanged() {
    const status = hub.status();
    // The server counts the elapsed time on by itself.
    const text = JSON.stringify(status, (key, value) => (key === 'elapsedMs' ? value === null : value));
    if (text !== lastStatus) send({ type: 'status', status });
    lastStatus = text;
  }

  const handlers = {
    revoked: () => hub.forgetMosque(),
    prefetch: ({ recording }) => hub.prefetch(recording),
    logged: ({ ids }) => logDelivery.acknowledged(ids),

    refused({ error }) {
      logger.error({ cause: error.message }, 'The server refused this hub');
      installer.onRefused?.(error);
    },

    pairingCode({ code }) {
      isPairing = true;
      isLinked = false;
      logDelivery.stop();
      installer.onPairingCode(code);
    },

    config(message) {
      hub.configure(message);
      logDelivery.start();
      if (isPairing) installer.onPaired();
      if (!isLinked) installer.onLinked?.();
      isPairing = false;
      isLinked = true;
    },

    heartbeat({ timeMs }) {
      const sentMs = unansweredBeatsMs.shift();
      if (connection.isToAnotherMachine && sentMs !== undefined)
        time.serverSaid(timeMs, clock.uptime() - sentMs);
    },

    async command(command) {
      const error = await hub.runCommand(command);
      sendStatusIfChanged();
      send({ type: 'result', id: command.id, error });
    },
  };

  connection.on('open', () => {
    logDelivery.stop();
    unansweredBeatsMs = [];
    lastStatus = null;
    isLinked = false;
    beat({ type: 'hello', version: HUB_LINK_VERSION, ...identity, status: hub.status() });
  });
  connection.on('beat', () => {
    beat({ type: 'heartbeat' });
    // An adhan alert grows old without any event.
    sendStatusIfChanged();
  });
  connection.on('frames', (bytes) => {
    const frames = readFrames(bytes);
    if (frames) hub.live.push(frames);
  });
  connection.on('text', async (text) => {
    try {
      const message = serverToHub.read(text);
      if (message?.broadcastId) hub.live.obey(message);
      else if (message) await handlers[message.type](message);
    } catch (error) {
      logger.warn({ err: error }, 'A message from the server was ignored');
    }
  });
  connection.on('silent', () => hub.live.linkWentSilent());
  connection.on('close', () => {
    logDelivery.stop();
    hub.live.linkClosed();
  });

  hub.on('status', () => {
    connection.isUrgent = hub.live.broadcast !== null;
    sendStatusIfChanged();
  });
  hub.on('live', (message) => {
    // So that a status poll which follows the message already agrees with it.
    if (message.type !== 'report') sendStatusIfChanged();
    send(message);
  });
  hub.live.on('renewed', () => send({ type: 'status', status: hub.status() }));
}
