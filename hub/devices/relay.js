import pLimit from 'p-limit';
import { Refusal } from '../../core/refusal.js';

/** One channel of the board: its state as read, and switching that is read back and logged. */
export class Relay {
  #board;
  #outbox;
  #clock;
  #onChange;
  #oneAtATime = pLimit(1);
  #wasLastOn = null;
  #failedToBe = null;

  /** Whether the board left the latest question about it unanswered. */
  isSilent = false;
  /** The uptime when the hub switched it on. One that was found on has been on for long enough. */
  onSinceMs = -Infinity;

  constructor(channel, { board, outbox, clock, onChange }) {
    this.channel = channel;
    this.#board = board;
    this.#outbox = outbox;
    this.#clock = clock;
    this.#onChange = onChange;
  }

  /** Null unless the board has said: a silent one may have lost power, or switched without confirming. */
  get isOn() {
    return this.isSilent ? null : this.#wasLastOn;
  }

  get needsAnotherTry() {
    return this.isSilent || this.#failedToBe !== null;
  }

  /**
   * Reads the relay and switches it if need be. `decide` is asked at the last moment, and gives null to leave it,
   * or { on, action, userId, facts }. Resolves to null, or to the Refusal that stopped it.
   */
  align(decide) {
    return this.#oneAtATime(() => this.#align(decide));
  }

  async #align(decide) {
    let wanted = null;
    const log = (result, more) => {
      const { on, action = on ? 'device_on' : 'device_off', userId, facts } = wanted;
      this.#outbox.add({ action, result, userId, facts: { ...facts, on, ...more } });
    };
    try {
      this.#note(await this.#board.read(this.channel));
      wanted = decide();
      const needsSwitching = wanted && wanted.on !== this.isOn;
      if (needsSwitching) {
        await this.#board.set(this.channel, wanted.on);
        if (wanted.on) this.onSinceMs = this.#clock.uptime();
        this.#note(wanted.on);
      }
      if (needsSwitching || wanted?.userId) log('ok');
      this.#failedToBe = null;
      return null;
    } catch (error) {
      const refusal = Refusal.from(error);
      this.#note(this.#wasLastOn, refusal.code === 'relay_no_answer');
      wanted ??= decide();
      if (!wanted || (wanted.on === this.#wasLastOn && !wanted.userId)) {
        this.#failedToBe = null;
        return refusal;
      }
      // The retries of one failure are not logged again.
      if (wanted.userId || this.#failedToBe !== wanted.on) log('failed', { cause: refusal.code });
      if (!wanted.userId) this.#failedToBe = wanted.on;
      return refusal;
    }
  }

  #note(isOn, isSilent = false) {
    if (isOn === this.#wasLastOn && isSilent === this.isSilent) return;
    this.#wasLastOn = isOn;
    this.isSilent = isSilent;
    this.#onChange();
  }
}
