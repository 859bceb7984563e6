import { EventEmitter } from 'node:events';
import { string } from 'yup';
import { MODES } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { within } from '../time/clock.js';

const CHECK_MS = 3200;

/** Radio or internet, and so which outputs sound. Emits `change`. */
export class Mode extends EventEmitter {
  #fact;
  #config;
  #outbox;
  #audio;
  #keyer;
  #clock;

  isSwitching = false;

  constructor({ store, config, outbox, audio, keyer, clock }) {
    super();
    this.#fact = store.fact('mode', null, string().oneOf(MODES));
    this.#config = config;
    this.#outbox = outbox;
    this.#audio = audio;
    this.#keyer = keyer;
    this.#clock = clock;
  }

  /** False on a new or damaged hub, until the server has said what the mosque last had. */
  get isKnown() {
    return this.#fact.value !== null;
  }

  get current() {
    return this.#fact.value ?? 'internet';
  }

  get outputs() {
    if (this.current === 'internet') return ['speaker'];
    return this.#config.current?.sound.speakersInRadioMode ? ['radio', 'speaker'] : ['radio'];
  }

  recover(confirmed = 'internet') {
    if (!this.isKnown) this.#fact.set(confirmed);
  }

  forgetMosque() {
    this.#fact.set(null);
  }

  /** Switches once the new mode's hardware has answered, unless `whyNotNow()` then gives a cause. */
  async switchTo(mode, { userId, whyNotNow }) {
    if (mode === this.current) return;
    this.isSwitching = true;
    this.emit('change');
    try {
      await this.#change(mode, whyNotNow);
      this.#outbox.add({ action: 'mode_change', result: 'ok', userId, facts: { mode } });
    } catch (error) {
      const facts = { mode, cause: Refusal.from(error).code };
      this.#outbox.add({ action: 'mode_change', result: 'failed', userId, facts });
      throw error;
    } finally {
      this.isSwitching = false;
      this.emit('change');
    }
  }

  async #change(mode, whyNotNow) {
    await within(this.#clock, CHECK_MS, this.#checkHardware(mode), () => {
      throw new Refusal(mode === 'radio' ? 'radio_no_answer' : 'output_lost');
    });
    const cause = whyNotNow();
    if (cause) throw new Refusal(cause);
    const previous = this.#fact.value;
    if (await this.#fact.set(mode)) return;
    this.#fact.set(previous);
    throw new Refusal('hub_disk_failed');
  }

  async #checkHardware(mode) {
    if (mode === 'internet') return this.#audio.check('speaker');
    if (!this.#keyer) throw new Refusal('no_transmitter');
    await Promise.all([this.#keyer.check(), this.#audio.check('radio')]);
  }
}
