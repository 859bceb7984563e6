import { array, number, object, string } from 'yup';
import { PRAYERS } from '../../core/records.js';
import { DAY_MS } from '../time/clock.js';
import { keyOf, LATE_LIMIT_MS } from './adhanTimes.js';

/** A month of prayers, so that a clock set back by weeks still finds them. */
const KEPT_ADHANS = 160;
const ALERT_MS = DAY_MS;
/** How often the disk is told that an adhan is still waiting. */
const HOLD_MS = 30_000;

const holdSchema = object({ key: string().required(), untilMs: number().required() });
const alertSchema = object({
  date: string().required(),
  prayer: string().required().oneOf(PRAYERS),
  outcome: string().required().oneOf(['missed', 'failed']),
  cause: string().required(),
  atMs: number().required(),
});

/**
 * What became of each day's adhans. It is what makes an adhan sound at most once, across restarts. An outcome is
 * `called`, `skipped` or `missed`. Once a fast clock is set back, `missed` can become `reopened`, and `called`
 * can become `early`.
 */
export class AdhanLedger {
  #outcomes;
  #alerts;
  #hold;
  #outbox;
  #time;
  #clock;
  #mayHaveGaps;
  #startedUptimeMs;
  /** When this run of the hub settled each adhan: { uptimeMs, nowMs }, by key. */
  #settledAt = new Map();

  constructor({ store, outbox, time, clock }) {
    this.#outcomes = store.fact('adhans', {}, object());
    this.#alerts = store.fact('adhanAlerts', [], array(alertSchema));
    this.#hold = store.fact('heldAdhan', null, holdSchema);
    this.#outbox = outbox;
    this.#time = time;
    this.#clock = clock;
    this.#mayHaveGaps = store.mayHaveForgotten;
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
    this.#alerts.set(this.#alerts.value.filter((alert) => keyOf(alert) !== keyOf(adhan)));
    this.#mark(adhan, 'called');
  }

  release(adhan) {
    if (this.#outcomeOf(adhan) === undefined) return;
    this.#keep(Object.entries(this.#outcomes.value).filter(([key]) => key !== keyOf(adhan)));
  }

  /** Notes that it waits for a broadcast, so that it outlasts a restart. Returns when to note that again. */
  hold(adhan, nowMs) {
    const leftMs = this.heldUntilMs(adhan) - nowMs;
    if (leftMs <= 0 || leftMs > HOLD_MS) this.#hold.set({ key: keyOf(adhan), untilMs: nowMs + HOLD_MS });
    return this.heldUntilMs(adhan);
  }

  /** -Infinity for one that has not waited. */
  heldUntilMs(adhan) {
    return this.#hold.value?.key === keyOf(adhan) ? this.#hold.value.untilMs : -Infinity;
  }

  skip(adhan, cause, userId = null) {
    this.#mark(adhan, 'skipped');
    this.#log(adhan, { note: 'skipped', cause }, { userId });
  }

  miss(adhan, cause) {
    this.#mark(adhan, 'missed');
    this.logMissed(adhan, cause);
    if (!this.#mayHaveSounded(adhan)) this.alert(adhan, 'missed', cause);
  }

  /** Enough for one that is days past: a month of them would push today's out of the ledger. */
  logMissed(adhan, cause) {
    const facts = this.#mayHaveSounded(adhan) ? { cause: 'adhan_unrecorded' } : { note: 'missed', cause };
    this.#log(adhan, facts, { atMs: adhan.atMs });
  }

  /** For an adhan whose time is ahead again, because its offset has changed or the clock was fast. */
  reopenIfMissed(adhan) {
    if (this.#outcomeOf(adhan) === 'missed') this.#mark(adhan, 'reopened');
  }

  /** For an adhan whose time is ahead: says so if a fast clock has called it already. */
  reportIfEarly(adhan, nowMs) {
    const settled = this.#settledAt.get(keyOf(adhan));
    if (this.#outcomeOf(adhan) !== 'called' || !settled || this.#wasAnotherDay(adhan, nowMs)) return;
    const wasFastByMs = settled.nowMs + this.#msSinceSettled(adhan) - nowMs;
    if (wasFastByMs <= LATE_LIMIT_MS) return;
    this.#mark(adhan, 'early');
    this.#log(adhan, { cause: 'clock_was_wrong' });
    this.alert(adhan, 'failed', 'clock_was_wrong');
  }

  alert({ date, prayer, atMs }, outcome, cause) {
    const others = this.#alerts.value.filter((alert) => alert.prayer !== prayer);
    this.#alerts.set([...others, { date, prayer, outcome, cause, atMs }]);
  }

  /** The last day's missed and failed adhans. */
  get alerts() {
    const nowMs = this.#time.now();
    const isCurrent = ({ atMs, outcome }) =>
      Math.abs(nowMs - atMs) < ALERT_MS && !(outcome === 'missed' && atMs > nowMs);
    return this.#alerts.value.filter(isCurrent).map(({ atMs, ...alert }) => alert);
  }

  forgetAlerts() {
    this.#alerts.set([]);
  }

  #outcomeOf(adhan) {
    return this.#outcomes.value[keyOf(adhan)];
  }

  /** Whether an earlier run may have called it, on a disk that did not keep the fact. */
  #mayHaveSounded({ atMs }) {
    return this.#mayHaveGaps && this.#time.now() - atMs > this.#clock.uptime() - this.#startedUptimeMs;
  }

  /** Real time, which no jump of the clock changes. For an earlier run's adhan, the least that it can be. */
  #msSinceSettled(adhan) {
    return this.#clock.uptime() - (this.#settledAt.get(keyOf(adhan))?.uptimeMs ?? this.#startedUptimeMs);
  }

  /** Whether calling it at its time would come over half a day after it was settled. */
  #wasAnotherDay(adhan, nowMs) {
    return this.#msSinceSettled(adhan) + adhan.atMs - nowMs > DAY_MS / 2;
  }

  #mark(adhan, outcome) {
    if (this.#outcomeOf(adhan) === undefined)
      this.#settledAt.set(keyOf(adhan), { uptimeMs: this.#clock.uptime(), nowMs: this.#time.now() });
    this.#keep(Object.entries({ ...this.#outcomes.value, [keyOf(adhan)]: outcome }).slice(-KEPT_ADHANS));
  }

  #keep(entries) {
    this.#outcomes.set(Object.fromEntries(entries));
    for (const key of this.#settledAt.keys()) if (!(key in this.#outcomes.value)) this.#settledAt.delete(key);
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
