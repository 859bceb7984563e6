/** Longer than the wait between two of the server's reports on a sound link. */
const LONGEST_STEP_MS = 450;

/**
 * Counts only the time in which this thread was running. After a freeze the server's answers are still waiting to be
 * read, and the freeze must not pass for a silent link. A phone's clock being set does no harm either.
 */
export class AwakeClock {
  #wallMs = Date.now();
  #awakeMs = 0;

  now() {
    const wallMs = Date.now();
    this.#awakeMs += Math.min(Math.max(0, wallMs - this.#wallMs), LONGEST_STEP_MS);
    this.#wallMs = wallMs;
    return this.#awakeMs;
  }
}
