import { Refusal } from '../core/refusal.js';

/** Questions sent over a link, by id. One that gets no answer rejects with "Hub unreachable". */
export class AwaitedAnswers {
  #waiting = new Map();

  /** A question that is already waiting shares its answer. */
  expect(id, timeoutMs) {
    if (!this.#waiting.has(id)) {
      const waiter = { timer: setTimeout(() => this.giveUp(id), timeoutMs) };
      waiter.answer = new Promise((resolve, reject) => Object.assign(waiter, { resolve, reject }));
      this.#waiting.set(id, waiter);
    }
    return this.#waiting.get(id).answer;
  }

  /** `error` is a refusal as it crossed the wire, or null. */
  settle(id, error, value) {
    const waiter = this.#waiting.get(id);
    if (!waiter) return;
    this.#waiting.delete(id);
    clearTimeout(waiter.timer);
    if (error) waiter.reject(Refusal.fromJSON(error));
    else waiter.resolve(value);
  }

  giveUp(id) {
    this.settle(id, { code: 'hub_unreachable' });
  }

  giveUpAll() {
    for (const id of this.#waiting.keys()) this.giveUp(id);
  }
}
