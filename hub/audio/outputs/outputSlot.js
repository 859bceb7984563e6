import { setTimeout as sleep } from 'node:timers/promises';
import { openCard } from './cards.js';
import { WavFile } from './wavFile.js';

const FILE_PREFIX = 'file:';

/** A card has one user at a time, so a failed one is let go before it is opened again, unless its driver hangs. */
const RELEASE_LIMIT_MS = 2000;

const openOutput = (target, onResized) =>
  target.startsWith(FILE_PREFIX)
    ? WavFile.open(target.slice(FILE_PREFIX.length))
    : openCard(target, onResized);

/** One configured output, whose device may come and go. */
export class OutputSlot {
  #target;
  #onLost;
  #onResized;
  #opening = null;
  #released = null;
  output = null;

  constructor({ target }, onLost, onResized = () => {}) {
    this.#target = target;
    this.#onLost = onLost;
    this.#onResized = onResized;
  }

  /** Resolves with the output once it has shown that it works, opening it first if need be. */
  async acquire() {
    if (!this.output) await (this.#opening ??= this.#open());
    const { output } = this;
    await output.check();
    if (output.failure) throw output.failure;
    return output;
  }

  /** Returns what the output played since the last call, and lets go of it if it has failed. */
  collect() {
    const { output } = this;
    const played = output?.collect();
    if (output?.failure) {
      this.output = null;
      this.#released = Promise.race([output.close(), sleep(RELEASE_LIMIT_MS)]).catch(() => {});
      this.#onLost(output);
    }
    return played;
  }

  async #open() {
    try {
      await this.#released;
      this.output = await openOutput(this.#target, this.#onResized);
    } finally {
      this.#opening = null;
    }
  }
}
