import { Refusal } from '../../core/refusal.js';

/** Counts the connections of one kind, in all and from each address. */
export class Seats {
  #limits;
  #taken = 0;
  #takenByAddress = new Map();

  constructor({ total = Infinity, perAddress = Infinity }) {
    this.#limits = { total, perAddress };
  }

  /** Returns the function that gives the seat back. Calling that again does nothing. */
  take(address) {
    if ((this.#takenByAddress.get(address) ?? 0) >= this.#limits.perAddress)
      throw new Refusal('rate_limited');
    if (this.#taken >= this.#limits.total) throw new Refusal('server_busy');
    this.#count(address, 1);
    let held = true;
    return () => {
      if (held) this.#count(address, -1);
      held = false;
    };
  }

  #count(address, change) {
    const count = (this.#takenByAddress.get(address) ?? 0) + change;
    if (count > 0) this.#takenByAddress.set(address, count);
    else this.#takenByAddress.delete(address);
    this.#taken += change;
  }
}
