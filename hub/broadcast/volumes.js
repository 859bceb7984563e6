import { EventEmitter } from 'node:events';
import { number, object } from 'yup';
import { OUTPUTS } from '../../core/commandSchemas.js';

const FULL = { speaker: 100, radio: 100 };
const percent = number().min(0).max(100).required();

/** Each output's volume, in percent of the installer's ceiling. Emits `change`. */
export class Volumes extends EventEmitter {
  #fact;
  #audio;
  #forThisBroadcast = {};

  constructor({ store, audio }) {
    super();
    this.#fact = store.fact('volumes', null, object({ speaker: percent, radio: percent }));
    this.#audio = audio;
    this.#apply();
  }

  /** What the next adhan will sound at. */
  get lasting() {
    return this.#fact.value ?? FULL;
  }

  get current() {
    return { ...this.lasting, ...this.#forThisBroadcast };
  }

  /** It works with a full disk too, and resolves as the store's `save` does. */
  set(output, volume) {
    delete this.#forThisBroadcast[output];
    return this.#keep({ ...this.lasting, [output]: volume });
  }

  /** So that a speaker cannot leave the adhan silent. */
  setForThisBroadcast(output, volume) {
    this.#forThisBroadcast[output] = volume;
    this.#apply();
  }

  broadcastIsOver() {
    this.#forThisBroadcast = {};
    this.#apply();
  }

  /** A new or damaged hub takes what the mosque last had. */
  recover(confirmed = FULL) {
    if (this.#fact.value === null) this.#keep(confirmed);
  }

  forgetMosque() {
    this.#keep(null);
  }

  #keep(volumes) {
    const saving = this.#fact.set(volumes);
    this.#apply();
    return saving;
  }

  #apply() {
    for (const output of OUTPUTS) this.#audio.setVolume(output, Math.min(1, this.current[output] / 100));
    this.emit('change');
  }
}
