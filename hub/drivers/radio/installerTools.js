// For commands run beside a hub, or after one. They use the bare radio: a keyer would unkey on opening.
import { setTimeout as sleep } from 'node:timers/promises';
import { createCallQueue, refusalFor } from '../calls.js';
import { parseKeyerSpec } from '../specs.js';
import { openKeyer } from './keyer.js';
import { openRadio } from './radios.js';

const UNKEY_TRIES = 3;
const PAUSE_MS = 500;

/** Whether the radio answers and is tuned. It neither keys nor unkeys. */
export function checkRadio(spec, frequencyMHz) {
  return createCallQueue('radio_no_answer')(openRadio(parseKeyerSpec(spec), frequencyMHz).check);
}

/** Keys while `transmit()` runs. That must take a second or more, or rigctld answers from memory afterwards. */
export async function testKeying(spec, frequencyMHz, transmit) {
  const keyer = openKeyer(spec, { frequencyMHz });
  try {
    await keyer.key();
    await transmit();
    if (!(await keyer.isKeyed())) throw refusalFor('radio_dropped', 'It was found unkeyed at the end');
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
