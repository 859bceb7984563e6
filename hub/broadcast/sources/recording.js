import { CONNECT_TIMEOUT_MS } from '../../../core/broadcastState.js';
import { Refusal } from '../../../core/refusal.js';
import { within } from '../../time/clock.js';

/** A recording from the hub's own disk, fetched first if need be. */
export class RecordingSource {
  #recording;
  #volumePercent;
  #levelling;
  #cache;
  #clock;

  /** How much of it the next airing leaves out. */
  skippedMs = 0;

  constructor({ recording, volumePercent = 100, levelling, cache, clock }) {
    this.#recording = recording;
    this.#volumePercent = volumePercent;
    this.#levelling = levelling;
    this.#cache = cache;
    this.#clock = clock;
  }

  /** Null unless it is being downloaded. */
  get downloadPercent() {
    const bytes = this.#cache.downloadedBytes(this.#recording);
    return bytes === null ? null : Math.floor((100 * bytes) / this.#recording.sizeBytes);
  }

  async open() {
    const { trimStartSec, trimEndSec, durationSec, gainDb, mix } = this.#recording;
    const startSec = trimStartSec + this.skippedMs / 1000;
    // Durations are whole seconds, so an untrimmed end would lose up to a second of the last word.
    const endSec = trimEndSec < durationSec ? trimEndSec : null;
    const source = { kind: 'file', path: await this.#fetch(), startSec, endSec, gainDb, mix };
    return { source, volume: this.#volumePercent / 100, levelling: this.#levelling };
  }

  begin() {}

  close({ failure }) {
    if (failure === 'file_unreadable') this.#cache.verify(this.#recording);
  }

  /** A download may take as long as it needs, since one that stalls fails by itself. */
  async #fetch() {
    const fetching = this.#cache.fetch(this.#recording);
    do {
      const path = await within(this.#clock, CONNECT_TIMEOUT_MS, fetching);
      if (path) return path;
    } while (this.downloadPercent !== null);
    throw new Refusal('connect_timeout');
  }
}
