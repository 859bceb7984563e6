import { DAY_MS, keyOf, LATE_LIMIT_MS } from './adhanTimes.js';

/** A month of prayers, so that a clock set back by weeks still finds them. */
const KEPT_ADHANS = 160;
const ALERT_MS = DAY_MS;

/**
 * What became of each day's adhans. It is what makes an adhan sound at most once, across restarts. An outcome is
 * `called`, `skipped` or `missed`. Once a fast clock is set back, `missed` can become `reopened`, and `called`
 * can become `early`.
 */
export class AdhanLedger {
  #store;
  #outbox;
  #time;
  #clock;
  #startedUptimeMs;
  /** When this run of the hub settled each adhan: { uptimeMs, nowMs }, by key. */
  #settledAt = new Map();

  constructor({ store, outbox, time, clock }) {
    this.#store = store;
    this.#outbox = outbox;
    this.#time = time;
    this.#clock = clock;
    this.#startedUptimeMs = clock.uptime();
  }

  /** Whether it has yet to be called or logged. */
  isOpen(adhan, nowMs) {
    const outcome = this.#outcomeOf(adhan);
    if (outcome === undefined) return true;
    // Past these limits it is not logged again: the clock may have been right the first time.
    if (outcome === 'reopened') return nowMs <= adhan.atMs + LATE_LIMIT_MS;
    return nowMs <= adhan.atMs && this.#wasAnotherDay(adhan, nowMs);
  }

  claim(adhan) {
    const { state } = this.#store;
    state.adhanAlerts = state.adhanAlerts.filter((alert) => keyOf(alert) !== keyOf(adhan));
    this.#mark(adhan, 'called');
  }

  release(adhan) {
    if (this.#outcomeOf(adhan) === undefined) return;
    this.#forget(keyOf(adhan));
    this.#store.save();
  }

  skip(adhan, cause, userId = null) {
    this.#mark(adhan, 'skipped');
    this.#log(adhan, { note: 'skipped', cause }, { userId });
  }

  miss(adhan, cause) {
    this.#mark(adhan, 'missed');
    this.logMissed(adhan, cause);
    this.alert(adhan, 'missed', cause);
  }

  /** Enough for one that is days past: a month of them would push today's out of the ledger. */
  logMissed(adhan, cause) {
    this.#log(adhan, { note: 'missed', cause }, { atMs: adhan.atMs });
  }

  /** For an adhan whose time is ahead. If it is settled already, its offset has changed or the clock was fast. */
  reconsider(adhan, nowMs) {
    const outcome = this.#outcomeOf(adhan);
    if (outcome === 'missed') return this.#mark(adhan, 'reopened');
    const settled = this.#settledAt.get(keyOf(adhan));
    if (outcome !== 'called' || !settled || this.#wasAnotherDay(adhan, nowMs)) return;
    const wasFastByMs = settled.nowMs + this.#msSinceSettled(adhan) - nowMs;
    if (wasFastByMs <= LATE_LIMIT_MS) return;
    this.#mark(adhan, 'early');
    this.#log(adhan, { cause: 'clock_was_wrong' });
    this.alert(adhan, 'failed', 'clock_was_wrong');
  }

  alert({ date, prayer, atMs }, outcome, cause) {
    const { state } = this.#store;
    const others = state.adhanAlerts.filter((alert) => alert.prayer !== prayer);
    state.adhanAlerts = [...others, { date, prayer, outcome, cause, atMs }];
  }

  /** The last day's missed and failed adhans. */
  get alerts() {
    const nowMs = this.#time.now();
    const isCurrent = ({ atMs, outcome }) =>
      Math.abs(nowMs - atMs) < ALERT_MS && !(outcome === 'missed' && atMs > nowMs);
    return this.#store.state.adhanAlerts.filter(isCurrent).map(({ atMs, ...alert }) => alert);
  }

  #outcomeOf(adhan) {
    return this.#store.state.adhans[keyOf(adhan)];
  }

  /** Real time, which no jump of the clock changes. For an earlier run's adhan, the least that it can be. */
  #msSinceSettled(adhan) {
    return this.#clock.uptime() - (this.#settledAt.get(keyOf(adhan))?.uptimeMs ?? this.#startedUptimeMs);
  }

  /** Whether calling it at its time would come over half a day after it was settled. */
  #wasAnotherDay(adhan, nowMs) {
    return this.#msSinceSettled(adhan) + adhan.atMs - nowMs > DAY_MS / 2;
  }

  #forget(key) {
    delete this.#store.state.adhans[key];
    this.#settledAt.delete(key);
  }

  #mark(adhan, outcome) {
    const { adhans } = this.#store.state;
    if (adhans[keyOf(adhan)] === undefined)
      this.#settledAt.set(keyOf(adhan), { uptimeMs: this.#clock.uptime(), nowMs: this.#time.now() });
    adhans[keyOf(adhan)] = outcome;
    for (const key of Object.keys(adhans).slice(0, -KEPT_ADHANS)) this.#forget(key);
    this.#store.save();
  }

  #log({ prayer }, facts, more) {
    this.#outbox.add({
      action: 'play',
      result: 'failed',
      facts: { kind: 'adhan', prayer, ...facts },
      ...more,
    });
  }
}
