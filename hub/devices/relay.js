import { Refusal } from '../../core/refusal.js';

/** One channel of the board: its last known state, and switching that is read back and logged. */
export class Relay {
  #parts;
  #queue = Promise.resolve();
  #failedToBe = null;

  /** As last read back; null until then. */
  isOn = null;
  /** The uptime when the hub switched it on. One that was found on has been on for long enough. */
  onSinceMs = -Infinity;

  /** @param parts { board, outbox, clock, onChange } */
  constructor(channel, parts) {
    this.channel = channel;
    this.#parts = parts;
  }

  /** Whether the last try left it in the wrong state. */
  get isStuck() {
    return this.#failedToBe !== null;
  }

  /**
   * Reads the relay and switches it if need be. `decide` is asked at the last moment, and gives null to leave it,
   * or { on, action, userId, facts }. Resolves to null, or to the Refusal that stopped it.
   */
  align(decide) {
    return (this.#queue = this.#queue.then(() => this.#align(decide)));
  }

  async #align(decide) {
    const { board, clock, outbox } = this.#parts;
    let wanted = null;
    const log = (result, more) => {
      const { on, action = on ? 'device_on' : 'device_off', userId, facts } = wanted;
      outbox.add({ action, result, userId, facts: { ...facts, on, ...more } });
    };
    try {
      this.#note(await board.read(this.channel));
      wanted = decide();
      const needsSwitching = wanted && wanted.on !== this.isOn;
      if (needsSwitching) {
        await board.set(this.channel, wanted.on);
        if (wanted.on) this.onSinceMs = clock.uptime();
        this.#note(wanted.on);
      }
      if (needsSwitching || wanted?.userId) log('ok');
      this.#failedToBe = null;
      return null;
    } catch (error) {
      const refusal = Refusal.from(error);
      wanted ??= decide();
      if (!wanted || (wanted.on === this.isOn && !wanted.userId)) {
        this.#failedToBe = null;
        return refusal;
      }
      // The retries of one failure are not logged again.
      if (wanted.userId || this.#failedToBe !== wanted.on) log('failed', { cause: refusal.code });
      if (!wanted.userId) this.#failedToBe = wanted.on;
      return refusal;
    }
  }

  #note(isOn) {
    if (isOn === this.isOn) return;
    this.isOn = isOn;
    this.#parts.onChange();
  }
}
