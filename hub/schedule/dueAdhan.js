import { LATE_LIMIT_MS } from './adhanTimes.js';

/** The pause before each further try of an adhan that failed without a sound. */
const RETRY_PAUSES_MS = [1000, 30_000];
/** Failures that may pass by themselves. */
const PASSING_FAILURES = [
  'output_lost',
  'file_unreadable',
  'download_failed',
  'connect_timeout',
  'hub_stalled',
];

/** How things stand with an adhan whose turn has come, and which has not sounded yet. */
export class DueAdhan {
  #retries = 0;
  #heldUntilMs;

  /** The refusal code to log if it is missed. */
  obstacle = 'hub_not_ready';
  notBeforeMs = -Infinity;

  constructor(heldUntilMs) {
    this.#heldUntilMs = heldUntilMs;
  }

  /** Whether another broadcast has made it late. */
  isDelayed({ startMs }) {
    return this.#heldUntilMs >= startMs;
  }

  heldUntil(nowMs) {
    this.#heldUntilMs = nowMs;
    this.obstacle = 'live_ran_over';
  }

  /** The first moment at which it is too late to start. */
  tooLateMs({ startMs, overMs }) {
    if (!this.isDelayed({ startMs })) return startMs + LATE_LIMIT_MS + 1;
    return Math.min(overMs, this.#heldUntilMs + LATE_LIMIT_MS + 1);
  }

  /** Notes a try that made no sound, and says whether to try again. */
  retryAfter(cause, nowMs) {
    const pauseMs = RETRY_PAUSES_MS[this.#retries];
    if (!PASSING_FAILURES.includes(cause) || pauseMs === undefined) return false;
    this.#retries += 1;
    this.obstacle = cause;
    this.notBeforeMs = nowMs + pauseMs;
    return true;
  }
}
