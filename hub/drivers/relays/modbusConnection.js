// Each exchange with a Modbus board connects afresh: the library does not reconnect, and many boards take only one
// connection and drop an idle one without a word.
import { unlessAborted } from '../calls.js';

/** From Node 26.4, serialport passes on what it has read only when something else wakes the event loop. */
const SERIAL_WAKE_MS = 5;

function createPort(Modbus, { kind, host, port, path, baudRate, parity, stopBits }) {
  if (kind === 'modbus-tcp') return new Modbus.TcpPort(host, { port });
  // Despite its name, this one sends plain RTU frames. TcpRTUBufferedPort sends Modbus TCP.
  if (kind === 'modbus-rtu-tcp') return new Modbus.TelnetPort(host, { port });
  if (!Modbus.RTUBufferedPort) throw new Error('The serialport package could not be loaded on this machine');
  return new Modbus.RTUBufferedPort(path, { baudRate, parity, stopBits, autoOpen: false });
}

/** Resolves to the result of `exchange(client)`, having closed the connection. */
export async function withModbusClient(description, { signal, replyLimitMs }, exchange) {
  const { default: Modbus } = await import('modbus-serial');
  signal.throwIfAborted();
  const isSerial = description.kind === 'modbus-rtu';
  const port = createPort(Modbus, description);
  const client = new Modbus(port);
  client.setID(description.unitId);
  client.setTimeout(replyLimitMs);
  // A port's errors also fail the request that is waiting on it; unheard, they would end the process.
  for (const emitter of [port, client]) emitter.on('error', () => {});

  const opened = new Promise((resolve, reject) =>
    client.open((error) => (error ? reject(error) : resolve())),
  );
  const waking = isSerial ? setInterval(() => {}, SERIAL_WAKE_MS) : null;
  try {
    await unlessAborted(opened, signal);
    return await unlessAborted(exchange(client), signal);
  } finally {
    clearInterval(waking);
    if (isSerial) await opened.then(() => new Promise((resolve) => client.close(resolve)));
    else client.destroy(() => {});
  }
}
