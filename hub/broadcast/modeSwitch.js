import { Refusal } from '../../core/refusal.js';
import { within } from '../time/clock.js';

const CHECK_MS = 3200;

/** Changes between radio and internet, once the new mode's hardware has answered. */
export function createModeSwitch({ store, outbox, controller, audio, keyer, clock, onChange }) {
  let isSwitching = false;

  async function checkHardware(mode) {
    if (mode === 'internet') return audio.check('speaker');
    if (!keyer) throw new Refusal('no_transmitter');
    await Promise.all([keyer.check(), audio.check('radio')]);
  }

  async function change(mode, isOverdue) {
    await within(clock, CHECK_MS, checkHardware(mode), () => {
      throw new Refusal(mode === 'radio' ? 'radio_no_answer' : 'output_lost');
    });
    // An adhan does not wait for a switch.
    if (controller.current) throw new Refusal('busy');
    if (isOverdue()) throw new Refusal('hub_unreachable');
    const previous = store.state.mode;
    store.state.mode = mode;
    if (await store.save()) return;
    store.state.mode = previous;
    throw new Refusal('hub_disk_failed');
  }

  return {
    get isSwitching() {
      return isSwitching;
    },

    async setMode(mode, { userId, isOverdue }) {
      if (mode === store.state.mode) return;
      isSwitching = true;
      onChange();
      try {
        await change(mode, isOverdue);
        outbox.add({ action: 'mode_change', result: 'ok', userId, facts: { mode } });
      } catch (error) {
        const facts = { mode, cause: Refusal.from(error).code };
        outbox.add({ action: 'mode_change', result: 'failed', userId, facts });
        throw error;
      } finally {
        isSwitching = false;
        onChange();
      }
    },
  };
}
