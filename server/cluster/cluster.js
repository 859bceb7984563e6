import { EventEmitter } from 'node:events';
import { Refusal } from '../../core/refusal.js';
import { AwaitedAnswers } from '../awaitedAnswers.js';
import { newId } from '../secrets.js';
import { Bus } from './bus.js';

const ANSWER_MS = 2000;
const EVERY_SERVER = 'servers';

/**
 * Carries messages to addresses: by a direct call on this server and, with Redis, to the others. So the same code
 * serves one server and many. Emits `rejoined` on every server when one is back after messages may have been lost.
 */
export class Cluster extends EventEmitter {
  serverId = newId();
  #bus;
  #handlersByAddress = new Map();
  #answers = new AwaitedAnswers();
  #wasCutOff = false;

  constructor(redis, logger) {
    super();
    this.#bus = redis && new Bus(redis, logger);
    this.#bus?.on('message', (address, envelope) => this.#receive(address, envelope));
    this.#bus?.on('up', () => this.#wasCutOff && this.spread(EVERY_SERVER, { type: 'rejoined' }));
    this.#bus?.on('down', () => {
      this.#wasCutOff = true;
      this.#answers.giveUpAll();
    });
    this.listen(EVERY_SERVER, { rejoined: () => this.emit('rejoined') });
    this.listen(this.serverId, { answer: ({ id, error, value }) => this.#answers.settle(id, error, value) });
  }

  async start() {
    await this.#bus?.settled();
    this.#wasCutOff ||= !this.#bus?.isUp;
  }

  async close() {
    this.#answers.giveUpAll();
    await this.#bus?.close();
  }

  /** `handlers` has a function for each type of message. Returns the function that stops listening. */
  listen(address, handlers) {
    this.#handlersByAddress.set(address, handlers);
    this.#bus?.subscribe(address);
    return () => {
      if (this.#handlersByAddress.get(address) !== handlers) return;
      this.#handlersByAddress.delete(address);
      this.#bus?.unsubscribe(address);
    };
  }

  /** Resolves to those of the addresses at which some server listens. */
  async listenedTo(addresses) {
    const here = addresses.filter((address) => this.#handlersByAddress.has(address));
    const others = addresses.filter((address) => !this.#handlersByAddress.has(address));
    return new Set(
      this.#bus && others.length > 0 ? [...here, ...(await this.#bus.subscribedTo(others))] : here,
    );
  }

  /** For an address at which one server listens. */
  tell(address, message) {
    const handlers = this.#handlersByAddress.get(address);
    if (handlers) handlers[message.type](message);
    else this.#publish(address, message);
  }

  /** For an address at which any number listen. Returns what this server's handler does. */
  spread(address, message) {
    this.#publish(address, message);
    return this.#handlersByAddress.get(address)?.[message.type](message);
  }

  /** Resolves to what the handler returns. Rejects with its Refusal, or "Hub unreachable" if no answer comes. */
  async ask(address, message, timeoutMs = ANSWER_MS) {
    const handlers = this.#handlersByAddress.get(address);
    if (handlers) return handlers[message.type](message);
    const questionId = newId();
    const answer = this.#answers.expect(questionId, timeoutMs);
    this.#publish(address, message, questionId).then(
      (wasHeard) => wasHeard || this.#answers.giveUp(questionId),
    );
    return answer;
  }

  async #publish(address, message, questionId) {
    return this.#bus?.publish(address, { from: this.serverId, questionId, message });
  }

  #receive(address, { from, questionId, message }) {
    const handle = from !== this.serverId && this.#handlersByAddress.get(address)?.[message.type];
    if (questionId) this.#answer(from, questionId, handle, message);
    else if (handle) handle(message);
  }

  async #answer(asker, id, handle, question) {
    try {
      if (!handle) throw new Refusal('hub_unreachable');
      this.tell(asker, { type: 'answer', id, value: await handle(question) });
    } catch (error) {
      this.tell(asker, { type: 'answer', id, error: Refusal.from(error).toJSON() });
    }
  }
}
