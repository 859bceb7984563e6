import {
  LIVE_LIMIT_MS,
  RENEW_WINDOW_MS,
  SILENCE_LIMIT_MS,
  SILENCE_WARNING_MS,
} from '../../core/broadcastState.js';

/** A follower may have joined at any time, so it cannot tell when the centre's last 15 minutes begin. */
const FOLLOWER_RENEW_WINDOW_MS = LIVE_LIMIT_MS - 60_000;

/** The two limits of a live microphone, from when it first went on air: 90 minutes, and 10 without a voice. */
export class LiveLimits {
  #clock;
  #renewWindowMs;
  #endsAtMs;
  #silenceEndsAtMs;

  constructor({ isFollower, clock }) {
    this.#clock = clock;
    this.#renewWindowMs = isFollower ? FOLLOWER_RENEW_WINDOW_MS : RENEW_WINDOW_MS;
    this.#restart();
  }

  /** The cause to end with, or null. */
  get reached() {
    if (this.remainingMs === 0) return 'time_limit';
    return this.silentEndsInMs === 0 ? 'nobody_spoke' : null;
  }

  get remainingMs() {
    return this.#msUntil(this.#endsAtMs);
  }

  /** Null until it is time to warn. */
  get silentEndsInMs() {
    const leftMs = this.#msUntil(this.#silenceEndsAtMs);
    return leftMs <= SILENCE_WARNING_MS ? leftMs : null;
  }

  /** After a word or a tap. */
  someoneIsThere() {
    this.#silenceEndsAtMs = this.#clock.uptime() + SILENCE_LIMIT_MS;
  }

  /** Says whether a new 90 minutes began. */
  renew() {
    if (this.remainingMs > this.#renewWindowMs) return false;
    this.#restart();
    return true;
  }

  #restart() {
    this.#endsAtMs = this.#clock.uptime() + LIVE_LIMIT_MS;
    this.someoneIsThere();
  }

  #msUntil(uptimeMs) {
    return Math.max(0, Math.round(uptimeMs - this.#clock.uptime()));
  }
}
