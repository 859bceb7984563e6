const RETRY_MS = 30_000;
/** Finds a damaged copy of a scheduled recording while there is still time to fetch it again. */
const RECHECK_MS = 10 * 60_000;
const MAX_WAITING_UPLOADS = 20;

/**
 * Fetches scheduled recordings, then new uploads, before anyone needs them. It rests during a live broadcast,
 * whose frames share the mosque's connection.
 */
export class Prefetcher {
  #cache;
  #clock;
  #onChange;
  #scheduled = [];
  #uploads = [];
  #isResting = false;
  #isRunning = false;
  #timer;

  constructor({ cache, clock, onChange }) {
    this.#cache = cache;
    this.#clock = clock;
    this.#onChange = onChange;
  }

  /** The ids of scheduled recordings that are not on the disk. */
  get missing() {
    return [
      ...new Set(this.#scheduled.filter((recording) => !this.#cache.has(recording)).map(({ id }) => id)),
    ];
  }

  setScheduled(recordings) {
    this.#scheduled = recordings;
    this.#cache.keep(recordings);
    this.#run();
  }

  offer(recording) {
    this.#uploads = [...this.#uploads, recording].slice(-MAX_WAITING_UPLOADS);
    this.#run();
  }

  rest(isResting) {
    if (isResting === this.#isResting) return;
    this.#isResting = isResting;
    this.#clock.clearTimeout(this.#timer);
    if (isResting) this.#cache.cancelDownloads();
    this.#run();
  }

  async #run() {
    if (this.#isRunning) return;
    this.#isRunning = true;
    this.#clock.clearTimeout(this.#timer);
    await this.#fetchAll();
    this.#isRunning = false;
    if (!this.#isResting) this.#timer = this.#clock.setTimeout(() => this.#run(), this.#pauseMs);
  }

  get #pauseMs() {
    return this.missing.length > 0 ? RETRY_MS : RECHECK_MS;
  }

  async #fetchAll() {
    const tried = new Set();
    while (!this.#isResting) {
      const scheduled = this.#scheduled.find(({ sha256 }) => !tried.has(sha256));
      const recording = scheduled ?? this.#uploads.shift();
      if (!recording) return;
      tried.add(recording.sha256);
      if (scheduled) await this.#cache.verify(recording);
      const isWanted = !this.#cache.has(recording) && (scheduled || this.#cache.hasRoomFor(recording));
      // The cache logs a failure, and Home shows a scheduled recording that is still missing.
      if (isWanted && !this.#isResting) await this.#cache.fetch(recording).catch(() => {});
      this.#onChange();
    }
  }
}
