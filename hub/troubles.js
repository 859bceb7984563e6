import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

/** What is wrong with the hub now, as cause codes that Home shows. Emits `change`. */
export class Troubles extends EventEmitter {
  #paramsByCode = new Map();

  get list() {
    return [...this.#paramsByCode].map(([code, params]) => ({ code, params }));
  }

  raise(code, params = {}) {
    if (isDeepStrictEqual(this.#paramsByCode.get(code), params)) return;
    this.#paramsByCode.set(code, params);
    this.emit('change');
  }

  clear(code) {
    if (this.#paramsByCode.delete(code)) this.emit('change');
  }
}
