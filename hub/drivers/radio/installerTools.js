// For commands run beside a hub, or after one. They use the bare radio: a keyer would unkey on opening.
import { setTimeout as sleep } from 'node:timers/promises';
import { createCallQueue, refusalFor } from '../calls.js';
import { parseKeyerSpec } from '../specs.js';
import { openKeyer } from './keyer.js';
import { openRadio } from './radios.js';

const UNKEY_TRIES = 3;
const PAUSE_MS = 500;
/** Longer than rigctld remembers what it was told, so that the reading comes from the radio. */
const TEST_KEYING_MS = 1000;

/** Whether the radio answers and is tuned. It neither keys nor unkeys. */
export function checkRadio(spec, frequencyMHz) {
  return createCallQueue('radio_no_answer')(openRadio(parseKeyerSpec(spec), frequencyMHz).check);
}

/** Transmits a second of silence. */
export async function testKeying(spec, frequencyMHz) {
  const keyer = openKeyer(spec, { frequencyMHz });
  try {
    await keyer.key();
    await sleep(TEST_KEYING_MS);
    if (!(await keyer.isKeyed())) throw refusalFor('radio_dropped', 'It was unkeyed a second later');
    await keyer.unkey();
  } finally {
    await keyer.close();
  }
}

export async function unkeyRadio(spec) {
  const radio = openRadio(parseKeyerSpec(spec));
  const call = createCallQueue('radio_no_answer');
  for (let tries = 1; ; tries += 1) {
    try {
      await call(radio.unkey);
      return await call(radio.close);
    } catch (error) {
      if (tries === UNKEY_TRIES) throw error;
      await sleep(PAUSE_MS);
    }
  }
}
