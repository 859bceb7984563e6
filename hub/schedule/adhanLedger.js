/** A month of prayers, so that a clock set back by weeks still finds them. */
const KEPT_ADHANS = 160;
const ALERT_MS = 24 * 60 * 60_000;

const keyOf = ({ date, prayer }) => `${date} ${prayer}`;

/** What became of each day's adhans. It is what makes an adhan sound at most once, across restarts. */
export class AdhanLedger {
  #store;
  #outbox;
  #time;

  constructor({ store, outbox, time }) {
    this.#store = store;
    this.#outbox = outbox;
    this.#time = time;
  }

  /** `called`, `skipped`, `missed`, or undefined. */
  outcomeOf(adhan) {
    return this.#store.state.adhans[keyOf(adhan)];
  }

  /** Written before the first sound. Resolves to whether it reached the disk. */
  claim(adhan) {
    return this.#mark(adhan, 'called');
  }

  release(adhan) {
    delete this.#store.state.adhans[keyOf(adhan)];
    this.#store.save();
  }

  skip(adhan, cause, userId = null) {
    this.#mark(adhan, 'skipped');
    this.#log(adhan, { note: 'skipped', cause }, { userId });
  }

  miss(adhan, cause) {
    this.#mark(adhan, 'missed');
    this.#log(adhan, { note: 'missed', cause }, { atMs: adhan.atMs });
    this.alert(adhan, 'missed', cause);
  }

  alert({ date, prayer, atMs = this.#time.now() }, outcome, cause) {
    const { state } = this.#store;
    const others = state.adhanAlerts.filter((alert) => alert.prayer !== prayer);
    state.adhanAlerts = [...others, { date, prayer, outcome, cause, atMs }];
  }

  /** The last day's missed and failed adhans. */
  get alerts() {
    return this.#store.state.adhanAlerts
      .filter(({ atMs }) => Math.abs(this.#time.now() - atMs) < ALERT_MS)
      .map(({ atMs, ...alert }) => alert);
  }

  #mark(adhan, outcome) {
    const { adhans } = this.#store.state;
    adhans[keyOf(adhan)] = outcome;
    for (const key of Object.keys(adhans).slice(0, -KEPT_ADHANS)) delete adhans[key];
    return this.#store.save();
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
