const RESEND_MS = 10_000;

/** Sends the outbox one batch at a time, each until the server acknowledges it. */
export class LogDelivery {
  #outbox;
  #send;
  #logger;
  #isOn = false;
  #isReading = false;
  #isStale = false;
  #sent = null;
  #timer;

  constructor({ outbox, send, logger }) {
    this.#outbox = outbox;
    this.#send = send;
    this.#logger = logger;
    outbox.on('ready', () => this.#sendNext());
  }

  start() {
    this.#isOn = true;
    this.#sendNext();
  }

  stop() {
    this.#isOn = false;
    this.#takeSent();
  }

  async acknowledged(ids) {
    // An answer to an earlier copy of another batch says nothing about this one.
    if (!Array.isArray(ids) || !this.#sent?.entries.some(({ id }) => ids.includes(id))) return;
    try {
      await this.#takeSent().delivered(ids);
    } catch (error) {
      this.#logger.error({ err: error }, 'A delivered log file could not be removed');
    }
    this.#sendNext();
  }

  #takeSent() {
    const sent = this.#sent;
    this.#sent = null;
    clearTimeout(this.#timer);
    return sent;
  }

  async #sendNext() {
    this.#isStale = this.#isReading;
    if (!this.#isOn || this.#sent || this.#isReading) return;
    this.#isReading = true;
    const batch = await this.#outbox.nextBatch();
    this.#isReading = false;
    if (batch.entries.length === 0) return this.#isStale && this.#sendNext();
    if (!this.#isOn) return;
    this.#sent = batch;
    this.#send({ type: 'log', entries: batch.entries });
    this.#timer = setTimeout(() => this.#takeSent() && this.#sendNext(), RESEND_MS);
  }
}
