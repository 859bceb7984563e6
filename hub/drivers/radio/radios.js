// The ways to key a transmitter, behind one interface: check, tune, key, isKeyed, unkey and close, each
// taking an AbortSignal. A bare radio does only what it is told; keyer.js adds the safety.
import { openGpioLine } from '../gpioLine.js';
import { openRigctldRadio } from './rigctldRadio.js';

const nothing = async () => {};

function openGpioRadio({ chip, lines: [line], activeLow }) {
  const gpio = openGpioLine({ chip, line, activeLow });
  return {
    check: gpio.check,
    tune: nothing,
    key: (signal) => gpio.set(true, signal),
    isKeyed: async () => (await gpio.read()) === true,
    // Driven, not just released: a Raspberry Pi keeps a released line at its last level.
    unkey: (signal) => gpio.set(false, signal),
    // A line that is keyed belongs to a broadcast or to its guard, and stays held.
    close: async (signal) => (await gpio.read()) === false && gpio.release(signal),
  };
}

function openUnwiredRadio() {
  let isKeyed = false;
  return {
    check: nothing,
    tune: nothing,
    key: async () => void (isKeyed = true),
    isKeyed: async () => isKeyed,
    unkey: async () => void (isKeyed = false),
    close: nothing,
  };
}

const WIRED_RADIOS = { rigctld: openRigctldRadio, gpio: openGpioRadio };

/** Whether there is a real key that could be left down. */
export const isWired = (description) => description.kind in WIRED_RADIOS;

/** @param description from parseKeyerSpec */
export function openRadio(description, frequencyMHz) {
  return (WIRED_RADIOS[description.kind] ?? openUnwiredRadio)(description, frequencyMHz);
}
