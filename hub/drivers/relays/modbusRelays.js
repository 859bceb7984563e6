// Relays as Modbus coils from address 0. Asked for one coil, some boards answer with all of theirs from 0, which looks
// like a right answer, and others answer only when asked for exactly all. So coils are read as a block from 0.
import { refusalFor } from '../calls.js';
import { withModbusClient } from './modbusConnection.js';

const ILLEGAL_DATA_ADDRESS = 2;
/** A gateway's ways of saying that the board behind it is silent. */
const GATEWAY_EXCEPTIONS = [10, 11];

/** Short enough for a second try within a call: noise on an RS-485 line loses a frame now and then. */
const REPLY_LIMIT_MS = 1200;
/** Short enough to try every size within a call, on a board that ignores the wrong ones. */
const HURRIED_REPLY_LIMIT_MS = 250;

/** Tried first, because some larger boards send the bytes of a longer block in reverse order. */
const ONE_BYTE = 8;
const BOARD_SIZES = [16, 4, 2, 1, 32];

const wasDeclined = ({ modbusCode }) => modbusCode && !GATEWAY_EXCEPTIONS.includes(modbusCode);

export function openModbusRelays(description) {
  const sizes = new Set([ONE_BYTE, description.channelCount, ...BOARD_SIZES]);
  let blockSize = null;

  const ask = (signal, exchange, replyLimitMs = REPLY_LIMIT_MS) =>
    withModbusClient(description, { signal, replyLimitMs }, exchange);

  // Reading and writing a coil are both safe to repeat.
  const askTwice = (signal, exchange) =>
    ask(signal, exchange).catch((error) =>
      error.modbusCode ? Promise.reject(error) : ask(signal, exchange),
    );

  // A reply is padded to whole bytes with coils that were not read.
  const coils = (from, count) => async (client) => (await client.readCoils(from, count)).data.slice(0, count);

  async function findBlock(signal) {
    let firstError;
    for (const size of sizes) {
      const limitMs = firstError?.errno === 'ETIMEDOUT' ? HURRIED_REPLY_LIMIT_MS : REPLY_LIMIT_MS;
      try {
        return await ask(signal, coils(0, size), limitMs);
      } catch (error) {
        firstError ??= error;
      }
    }
    throw firstError;
  }

  async function readBlock(signal) {
    const reading = blockSize ? askTwice(signal, coils(0, blockSize)) : findBlock(signal);
    // After a failure the size is looked for again, since the board may have been replaced.
    blockSize = null;
    const block = await reading;
    blockSize = block.length;
    return block;
  }

  async function read(index, signal) {
    const block = await readBlock(signal);
    if (index < block.length) return block[index];
    // A board that answers for a longer block too gives what it is asked for, so it can be asked for one coil.
    await askTwice(signal, coils(0, index + 1)).catch(() => {
      throw refusalFor('no_such_channel', `The board does not answer for ${index + 1} coils`);
    });
    return (await askTwice(signal, coils(index, 1)))[0];
  }

  async function set(index, on, signal) {
    // Nothing is switched that could not be read back.
    if (index >= (blockSize ?? 0)) await read(index, signal);
    await askTwice(signal, (client) => client.writeCoil(index, on)).catch((error) => {
      if (!wasDeclined(error)) throw error;
      const code = error.modbusCode === ILLEGAL_DATA_ADDRESS ? 'no_such_channel' : 'relay_did_not_switch';
      throw refusalFor(code, error);
    });
    return read(index, signal);
  }

  return { channelCount: description.channelCount, check: readBlock, read, set, close() {} };
}
