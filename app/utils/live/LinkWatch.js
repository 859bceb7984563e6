/** The hub reports five times a second. */
const STALLED_AFTER_MS = 2000;
/** A bad grade stays this long, so that the label does not flicker. */
const HOLD_MS = 4000;

/** Worst first. `lagMs` is the round trip plus the hub's buffer; `gapMs` is sound missing since the last report. */
const GRADES = [
  { name: 'poor', lagMs: 1000, gapMs: 150 },
  { name: 'fair', lagMs: 350, gapMs: 40 },
];

/** Grades the link from the hub's reports. Time is told to it, because timers stop on a locked Android phone. */
export class LinkWatch {
  #nowMs = 0;
  #reportedAtMs = 0;
  #missingMs = 0;
  #heldUntilMs = {};

  advance(elapsedMs) {
    this.#nowMs += elapsedMs;
  }

  takeReport({ roundTripMs, bufferMs, concealedMs, droppedMs }) {
    const gapMs = concealedMs + droppedMs - this.#missingMs;
    this.#missingMs += gapMs;
    this.#reportedAtMs = this.#nowMs;
    const grade = GRADES.find((limits) => roundTripMs + bufferMs >= limits.lagMs || gapMs >= limits.gapMs);
    if (grade) this.#heldUntilMs[grade.name] = this.#nowMs + HOLD_MS;
  }

  /** good, fair, poor or stalled. */
  get quality() {
    if (this.#nowMs - this.#reportedAtMs >= STALLED_AFTER_MS) return 'stalled';
    return GRADES.find(({ name }) => this.#heldUntilMs[name] > this.#nowMs)?.name ?? 'good';
  }
}
