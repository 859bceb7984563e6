import { Refusal } from '../../core/refusal.js';
import { sleep } from '../time/clock.js';

/** The transmitter's part in one airing: the key, reading it back, and the unkey. */
export class Transmission {
  #parts;
  #onDrop;
  #isKeyed = false;
  #reading = null;

  /** The uptime when keying was tried, which may have worked even if it failed. Null until then. */
  keyedAtMs = null;

  /** @param onDrop is given the refusal code when the key is found up, or cannot be read */
  constructor(parts, onDrop) {
    this.#parts = parts;
    this.#onDrop = onDrop;
  }

  async key() {
    this.keyedAtMs = this.#parts.clock.uptime();
    await this.#parts.keyer.key();
    this.#isKeyed = true;
  }

  /** Never rejects. A slow radio is not asked twice at once. */
  readBack() {
    if (this.#isKeyed) this.#reading ??= this.#read().finally(() => (this.#reading = null));
    return this.#reading;
  }

  /** Resolves to whether the key is known to be up. If it is not, the keyer goes on trying by itself. */
  async unkey({ withTail }) {
    const { clock, keyer, tailMs } = this.#parts;
    if (this.keyedAtMs === null) return true;
    if (withTail) await sleep(clock, tailMs);
    return keyer.unkey().then(
      () => true,
      () => false,
    );
  }

  async #read() {
    try {
      if (!(await this.#parts.keyer.isKeyed())) this.#onDrop('radio_dropped');
    } catch (error) {
      this.#onDrop(Refusal.from(error).code);
    }
  }
}
