import { setTimeout as sleep } from 'node:timers/promises';
import { Output } from './output.js';

/** A card can fail without an error, by stopping its clock. */
const STOPPED_MS = 1500;

/** Counts for at most this much of `STOPPED_MS`: the card stood still too if this process was frozen. */
const LONGEST_LOOK_MS = 100;

/** What the converter may still hold, beyond the latency that the driver admits to. */
const DRAIN_MS = 20;

/**
 * An output on a real card, watched for a clock that stops. A back end supplies `latencyMs`, and `progress()`,
 * a number that keeps changing while the card plays.
 */
export class SoundCard extends Output {
  #lastProgress = 0;
  #lookedAtMs = performance.now();
  #stoppedMs = 0;

  collect() {
    const [progress, nowMs] = [this.progress(), performance.now()];
    const waitedMs = Math.min(nowMs - this.#lookedAtMs, LONGEST_LOOK_MS);
    this.#stoppedMs = progress === this.#lastProgress ? this.#stoppedMs + waitedMs : 0;
    [this.#lastProgress, this.#lookedAtMs] = [progress, nowMs];
    if (this.#stoppedMs > STOPPED_MS) this.failure ??= new Error('The sound device stopped playing');
    return super.collect();
  }

  async check() {
    const from = this.progress();
    while (!this.failure && this.progress() === from) await sleep(2);
  }

  drain() {
    return sleep(this.latencyMs + DRAIN_MS);
  }
}
