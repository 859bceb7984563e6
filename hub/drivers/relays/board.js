// A relay board, whatever its wiring. Channels count from 1. Opening one switches nothing.
import { createCallQueue, refusalFor } from '../calls.js';
import { openGpioLine } from '../gpioLine.js';
import { parseBoardSpec } from '../specs.js';
import { openModbusRelays } from './modbusRelays.js';

function openGpioRelays({ chip, lines, activeLow }) {
  const gpios = lines.map((line) => openGpioLine({ chip, line, activeLow }));
  const onAll = (method) => (signal) => Promise.all(gpios.map((gpio) => gpio[method](signal)));
  return {
    channelCount: lines.length,
    hasSeparateChannels: true,
    check: onAll('check'),
    read: (index) => gpios[index].read(),
    async set(index, on, signal) {
      await gpios[index].set(on, signal);
      return gpios[index].read();
    },
    close: onAll('release'),
  };
}

function openSimulatedRelays({ channelCount }) {
  const states = Array(channelCount).fill(false);
  return {
    channelCount,
    check() {},
    read: (index) => states[index],
    set: (index, on) => (states[index] = on),
    close() {},
  };
}

/** Each takes indexes from 0 and an AbortSignal; `set` returns what it read back. */
const RELAYS = {
  'modbus-tcp': openModbusRelays,
  'modbus-rtu': openModbusRelays,
  'modbus-rtu-tcp': openModbusRelays,
  gpio: openGpioRelays,
  simulated: openSimulatedRelays,
};

/** Throws only for a malformed `spec`, never for an absent board. */
export function openRelayBoard(spec, { activeLow = false, logger } = {}) {
  const description = parseBoardSpec(spec);
  if (activeLow && description.kind.startsWith('modbus')) {
    throw new Error('Active-low is for GPIO relay boards. Leave it out for a Modbus board');
  }
  const relays = RELAYS[description.kind]({ ...description, activeLow: activeLow || description.activeLow });
  const { channelCount } = relays;

  // Sixteen GPIO lines switched one after another would run out of time; a Modbus board needs one queue.
  const callBoard = createCallQueue('relay_no_answer');
  const channelQueues = Array.from({ length: channelCount }, () =>
    relays.hasSeparateChannels ? createCallQueue('relay_no_answer') : callBoard,
  );

  async function callChannel(channel, task) {
    if (!Number.isInteger(channel) || channel < 1 || channel > channelCount) {
      throw refusalFor('no_such_channel', `The board has channels 1 to ${channelCount}`);
    }
    return channelQueues[channel - 1]((signal) => task(channel - 1, signal));
  }

  async function set(channel, on) {
    try {
      const isOn = await callChannel(channel, (index, signal) => relays.set(index, on, signal));
      if (isOn !== on) throw refusalFor('relay_did_not_switch', 'It reads back unchanged');
    } catch (error) {
      logger?.warn({ channel, on, err: error.cause }, error.message);
      throw error;
    }
  }

  async function close() {
    await Promise.allSettled(channelQueues.map((call) => call(() => {})));
    await callBoard(relays.close).catch((error) =>
      logger?.warn({ err: error.cause }, 'Cannot release the relays'),
    );
  }

  return {
    simulated: description.kind === 'simulated',
    channelCount,
    check: async () => void (await callBoard(relays.check)),
    set,
    /** True or false; null for a GPIO line that has not been set yet, whose state cannot be known. */
    read: (channel) => callChannel(channel, relays.read),
    close,
  };
}
