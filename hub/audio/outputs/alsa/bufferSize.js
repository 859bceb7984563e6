/** All of a card's buffer is delay, so it starts small. The largest stays well inside what the feeder writes ahead. */
const SIZES_MS = [10, 16, 24, 40, 64, 100, 160];

/** One underrun is chance. This many within `RECURRING_MS` are how the machine is. */
const RECURRING_UNDERRUNS = 3;
const RECURRING_MS = 10 * 60_000;

/** After this long without an underrun the next smaller size is tried, so that a busy spell leaves no lasting delay. */
const CALM_MS = 60 * 60_000;

/** Finds the smallest card buffer that this machine keeps filled. */
export class BufferSize {
  #step = 0;
  #underrunsMs = [];
  #calmSinceMs = 0;

  get ms() {
    return SIZES_MS[this.#step];
  }

  noteUnderrun(nowMs) {
    this.#calmSinceMs = nowMs;
    this.#underrunsMs = [...this.#underrunsMs.filter((atMs) => nowMs - atMs < RECURRING_MS), nowMs];
    if (this.#underrunsMs.length < RECURRING_UNDERRUNS) return;
    this.#underrunsMs = [];
    this.#step = Math.min(this.#step + 1, SIZES_MS.length - 1);
  }

  /** Returns whether it became smaller. */
  shrinkIfCalm(nowMs) {
    if (this.#step === 0 || nowMs - this.#calmSinceMs < CALM_MS) return false;
    this.#calmSinceMs = nowMs;
    this.#step -= 1;
    return true;
  }
}
