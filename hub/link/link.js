import { CODE_LENGTH } from '../../core/records.js';
import { Refusal, REFUSALS } from '../../core/refusal.js';
import { parseMessage, PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { LogDelivery } from './logDelivery.js';

const PAIRING_CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

/** Speaks the hub's side of docs/protocol.md over `connection`. */
export function linkHub({ hub, connection, outbox, time, clock, secret, logger, onPairingCode, onPaired }) {
  const send = (message) => connection.send(message);
  const logDelivery = new LogDelivery({ outbox, send, logger });
  const uptimeMs = () => Math.floor(clock.uptime());
  let unansweredBeatsMs = [];
  let lastStatus = null;
  let isPairing = false;

  function beat(message) {
    unansweredBeatsMs.push(clock.uptime());
    send({ ...message, uptimeMs: uptimeMs() });
  }

  function sendStatusIfChanged() {
    const status = hub.status();
    // The server counts the elapsed time on by itself.
    const text = JSON.stringify(status, (key, value) => (key === 'elapsedMs' ? value === null : value));
    if (text !== lastStatus) send({ type: 'status', status });
    lastStatus = text;
  }

  const handlers = {
    refused: ({ error }) => logger.error({ cause: error?.message }, 'The server refused this hub'),
    revoked: () => hub.forgetMosque(),
    prefetch: ({ recording }) => hub.prefetch(recording),
    logged: ({ ids }) => logDelivery.acknowledged(ids),
    liveStop: (message) => hub.liveStopped(message),
    liveLost: ({ broadcastId, cause }) =>
      hub.liveLost({ broadcastId, cause: Object.hasOwn(REFUSALS, cause) ? cause : 'sender_lost' }),

    pairingCode({ code }) {
      if (!PAIRING_CODE.test(code)) throw new Refusal('malformed');
      isPairing = true;
      logDelivery.stop();
      onPairingCode(code);
    },

    config({ config }) {
      hub.configure(config);
      logDelivery.start();
      if (isPairing) onPaired();
      isPairing = false;
    },

    heartbeat({ timeMs }) {
      const sentMs = unansweredBeatsMs.shift();
      if (connection.isToAnotherMachine && sentMs !== undefined)
        time.serverSaid(timeMs, clock.uptime() - sentMs);
    },

    async command(command) {
      if (typeof command.id !== 'string') throw new Refusal('malformed');
      const error = await hub.runCommand(command);
      lastStatus = null;
      send({ type: 'result', id: command.id, error, status: hub.status() });
    },
  };

  connection.on('open', () => {
    unansweredBeatsMs = [];
    lastStatus = null;
    beat({ type: 'hello', version: PROTOCOL_VERSION, secret, status: hub.status() });
  });
  connection.on('beat', () => {
    beat({ type: 'heartbeat' });
    // An adhan alert grows old without any event.
    sendStatusIfChanged();
  });
  connection.on('frame', hub.pushFrame);
  connection.on('text', async (text) => {
    try {
      const message = parseMessage(text);
      if (Object.hasOwn(handlers, message.type)) await handlers[message.type](message);
    } catch (error) {
      logger.warn({ err: error }, 'A message from the server was ignored');
    }
  });
  connection.on('close', () => {
    logDelivery.stop();
    hub.liveLost({ cause: 'server_lost' });
  });
  hub.on('status', sendStatusIfChanged);
  hub.on('live', (message) => {
    // So that a status poll which follows the message already agrees with it.
    if (message.type !== 'report') sendStatusIfChanged();
    send(message);
  });
}
