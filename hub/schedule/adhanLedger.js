import { DAY_MS, keyOf, LATE_LIMIT_MS } from './adhanTimes.js';

/** A month of prayers, so that a clock set back by weeks still finds them. */
const KEPT_ADHANS = 160;
const ALERT_MS = DAY_MS;

/**
 * What became of each day's adhans. It is what makes an adhan sound at most once, across restarts. An outcome is
 * `called`, `skipped` or `missed`. For one that a clock settled before it was set back, that becomes `reopened`
 * (it was missed), `doubted` (it was called, but on another day) or `early` (it was called earlier today).
 */
export class AdhanLedger {
  #store;
  #outbox;
  #time;

  constructor({ store, outbox, time }) {
    this.#store = store;
    this.#outbox = outbox;
    this.#time = time;
  }

  /** Whether it has yet to be called or logged. */
  isOpen(adhan, nowMs) {
    const outcome = this.#outcomeOf(adhan);
    // The clock may have been right the first time, so these two are not logged again, nor a called one repeated.
    if (outcome === 'reopened') return nowMs <= adhan.atMs + LATE_LIMIT_MS;
    if (outcome === 'doubted') return nowMs <= adhan.atMs;
    return outcome === undefined;
  }

  claim(adhan) {
    const { state } = this.#store;
    state.adhanAlerts = state.adhanAlerts.filter((alert) => keyOf(alert) !== keyOf(adhan));
    this.#mark(adhan, 'called');
  }

  release(adhan) {
    if (this.#outcomeOf(adhan) === undefined) return;
    delete this.#store.state.adhans[keyOf(adhan)];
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
  reconsider(adhan, nowMs, setBackMs) {
    const outcome = this.#outcomeOf(adhan);
    if (outcome === 'missed') return this.#mark(adhan, 'reopened');
    const aheadMs = adhan.atMs - nowMs;
    const wasAnotherDay = Math.max(aheadMs, setBackMs) > DAY_MS / 2;
    if (wasAnotherDay && ['called', 'skipped', 'early'].includes(outcome))
      return this.#mark(adhan, 'doubted');
    if (outcome !== 'called' || aheadMs > setBackMs || setBackMs <= LATE_LIMIT_MS) return;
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

  #mark(adhan, outcome) {
    const { adhans } = this.#store.state;
    adhans[keyOf(adhan)] = outcome;
    for (const key of Object.keys(adhans).slice(0, -KEPT_ADHANS)) delete adhans[key];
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
