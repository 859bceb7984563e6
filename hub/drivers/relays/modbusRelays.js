// Relays as Modbus coils from address 0. Each call connects afresh: the library does not reconnect, and many
// boards take only one connection and drop an idle one without a word.
import { refusalFor, unlessAborted } from '../calls.js';

const ILLEGAL_DATA_ADDRESS = 2;
/** A gateway's ways of saying that the board behind it is silent. */
const GATEWAY_EXCEPTIONS = [10, 11];

/** Short enough for a second try within a call: noise on an RS-485 line loses a frame now and then. */
const REPLY_LIMIT_MS = 1200;

function createPort(Modbus, { kind, host, port, path, baudRate, parity, stopBits }) {
  if (kind === 'modbus-tcp') return new Modbus.TcpPort(host, { port });
  if (!Modbus.RTUBufferedPort) throw new Error('The serialport package could not be loaded on this machine');
  return new Modbus.RTUBufferedPort(path, { baudRate, parity, stopBits, autoOpen: false });
}

async function withClient(description, signal, exchange) {
  const { default: Modbus } = await import('modbus-serial');
  signal.throwIfAborted();
  const port = createPort(Modbus, description);
  const client = new Modbus(port);
  client.setID(description.unitId);
  client.setTimeout(REPLY_LIMIT_MS);
  // A port's errors also fail the request that is waiting on it; unheard, they would end the process.
  for (const emitter of [port, client]) emitter.on('error', () => {});

  const opened = new Promise((resolve, reject) =>
    client.open((error) => (error ? reject(error) : resolve())),
  );
  try {
    await unlessAborted(opened, signal);
    return await unlessAborted(exchange(client), signal);
  } finally {
    if (description.kind === 'modbus-tcp') client.destroy(() => {});
    else await opened.then(() => new Promise((resolve) => client.close(resolve)));
  }
}

export function openModbusRelays(description) {
  async function request(signal, exchange, declinedCode = 'relay_no_answer') {
    const attempt = () => withClient(description, signal, exchange);
    try {
      // Reading and writing a coil are both safe to repeat.
      return await attempt().catch((error) => (error.modbusCode ? Promise.reject(error) : attempt()));
    } catch (error) {
      if (error.modbusCode === ILLEGAL_DATA_ADDRESS) throw refusalFor('no_such_channel', error.message);
      const wasDeclined = error.modbusCode && !GATEWAY_EXCEPTIONS.includes(error.modbusCode);
      throw refusalFor(wasDeclined ? declinedCode : 'relay_no_answer', error.message);
    }
  }

  const readCoil = async (client, index) => (await client.readCoils(index, 1)).data[0];
  const read = (index, signal) => request(signal, (client) => readCoil(client, index));

  function set(index, on, signal) {
    const writeAndRead = async (client) => {
      await client.writeCoil(index, on);
      return readCoil(client, index);
    };
    return request(signal, writeAndRead, 'relay_did_not_switch');
  }

  return {
    channelCount: description.channelCount,
    check: (signal) => read(0, signal),
    read,
    set,
    close() {},
  };
}
