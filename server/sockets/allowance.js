/** A token bucket: `burst` at once, refilled at `perSecond`. */
export class Allowance {
  #rate;
  #tokens;
  #filledAtMs = -Infinity;

  constructor(rate) {
    this.#rate = rate;
    this.#tokens = rate.burst;
  }

  spend(tokens, nowMs) {
    const earned = ((nowMs - this.#filledAtMs) * this.#rate.perSecond) / 1000;
    this.#tokens = Math.min(this.#rate.burst, this.#tokens + earned) - tokens;
    this.#filledAtMs = nowMs;
    return this.#tokens >= 0;
  }
}
