import { Refusal } from '../../core/refusal.js';
import { unlessAborted } from '../drivers/calls.js';
import { sleep, within } from '../time/clock.js';

const STEP_MS = 250;
/** The least that an adhan waits for the disk or the amplifier's relay, even if that makes it late. */
export const PATIENCE_MS = 1500;

/** The moment at which a sound is to begin: now, or a scheduled adhan's time. Every wait for it can be cancelled. */
export class Cue {
  #adhan;
  #clock;
  #cancelling = new AbortController();

  constructor({ adhan, clock }) {
    this.#adhan = adhan;
    this.#clock = clock;
  }

  get isScheduled() {
    return Boolean(this.#adhan);
  }

  /** Throws `not_due` if the clock or the settings have moved the adhan away. */
  msLeft() {
    const leftMs = this.#adhan?.msUntilDue() ?? 0;
    if (leftMs === Infinity) throw new Refusal('not_due');
    return Math.max(0, leftMs);
  }

  async until(earlyByMs) {
    for (;;) {
      this.throwIfCancelled();
      const waitMs = this.msLeft() - earlyByMs;
      if (waitMs <= 0) return;
      await this.wait(sleep(this.#clock, Math.min(waitMs, STEP_MS)));
    }
  }

  wait(promise) {
    return unlessAborted(promise, this.#cancelling.signal);
  }

  /** Like `wait`, but resolves to undefined rather than hold up a scheduled adhan. */
  waitIfThereIsTime(promise) {
    if (!this.isScheduled) return this.wait(promise);
    return this.wait(within(this.#clock, Math.max(PATIENCE_MS, this.msLeft()), promise));
  }

  cancel(cause) {
    this.#cancelling.abort(new Refusal(cause));
  }

  /** Call it just before acting: a cancellation can come between a wait's end and its caller going on. */
  throwIfCancelled() {
    this.#cancelling.signal.throwIfAborted();
  }
}
