// A transmitter that is never left keyed: the hub unkeys it on every way out and retries while it cannot,
// and a guard process stands by from before the key goes down until it is known to be up.
import { createCallQueue, refusalFor } from '../calls.js';
import { parseKeyerSpec } from '../specs.js';
import { startGuard } from './guardLink.js';
import { isWired, openRadio } from './radios.js';
import { createUnkeyRetries } from './unkeyRetries.js';

const NO_GUARD = { async arm() {}, disarm() {}, close() {} };

/**
 * Unkeys at once, in the background. Throws only for a malformed `spec`, never for an absent radio.
 * `onUnkeyed` is called when retries have made good an unkey that failed.
 */
export function openKeyer(spec, { frequencyMHz, logger, onUnkeyed } = {}) {
  const description = parseKeyerSpec(spec);
  const radio = openRadio(description, frequencyMHz);
  const call = createCallQueue('radio_no_answer');
  // Calls wait in a queue, so each asks at its end whether it is still the latest word on the key.
  let latestOrder = { on: false };
  let closing = null;
  let guardAlarm = null;

  const retries = createUnkeyRetries({
    unkey: () => call(radio.unkey),
    onUnkeyed() {
      guard.disarm();
      logger?.info('The transmitter is confirmed unkeyed');
      onUnkeyed?.();
    },
  });

  const guard = isWired(description) ? startGuard(description, { onAlarm }) : NO_GUARD;

  function onAlarm(reason) {
    logger?.error(`${reason}: unkeying the transmitter`);
    guardAlarm = reason;
    unkeyQuietly();
  }

  async function unkey() {
    const order = (latestOrder = { on: false });
    try {
      await call(radio.unkey);
      if (latestOrder === order && !retries.isRunning()) guard.disarm();
    } catch (error) {
      if (!retries.isRunning()) logger?.warn({ err: error.cause }, 'Cannot unkey the transmitter; retrying');
      if (latestOrder === order && !closing) retries.start();
      throw error;
    }
  }

  /** For callers with nobody to tell: a failure is logged and retried. */
  const unkeyQuietly = () => unkey().catch(() => {});

  async function key() {
    if (closing) throw refusalFor('radio_did_not_key', 'The hub is shutting down');
    const order = (latestOrder = { on: true });
    retries.stop();
    try {
      await call(async (signal) => {
        await radio.tune(signal);
        await guard.arm(signal);
        if (latestOrder === order) guardAlarm = null;
        await radio.key(signal);
      });
    } catch (error) {
      logger?.warn({ err: error.cause }, error.message);
      // The command may have arrived though its answer did not.
      if (latestOrder === order) {
        retries.start();
        unkeyQuietly();
      }
      throw error;
    }
  }

  async function isKeyed() {
    const isOn = await call(radio.isKeyed);
    // The hub itself unkeyed, so the radio is not to blame.
    if (guardAlarm) throw refusalFor('guard_failed', guardAlarm);
    return isOn;
  }

  async function close() {
    await unkeyQuietly();
    retries.stop();
    await call(radio.close).catch((error) => logger?.warn({ err: error.cause }, 'Cannot release the radio'));
    // A guard that is still armed carries on unkeying after this process has gone.
    guard.close();
  }

  unkeyQuietly();
  return {
    simulated: description.kind === 'simulated',
    check: () => call(radio.check),
    key,
    isKeyed,
    unkey,
    close: () => (closing ??= close()),
  };
}
