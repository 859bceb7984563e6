const FILE_PREFIX = 'file:';

/** The sound library is loaded only where a card is used: it needs the system's ALSA library. */
async function openOutput(target) {
  if (!target.startsWith(FILE_PREFIX)) return (await import('./soundDevice.js')).SoundDevice.open(target);
  return (await import('./wavFile.js')).WavFile.open(target.slice(FILE_PREFIX.length));
}

/** One configured output, whose device may come and go. */
export class OutputSlot {
  #target;
  #onLost;
  #opening = null;
  output = null;

  constructor({ target, volume = 1 }, onLost) {
    this.#target = target;
    this.#onLost = onLost;
    this.volume = volume;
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
      output.close().catch(() => {});
      this.#onLost(output);
    }
    return played;
  }

  async #open() {
    try {
      this.output = await openOutput(this.#target);
    } finally {
      this.#opening = null;
    }
  }
}
