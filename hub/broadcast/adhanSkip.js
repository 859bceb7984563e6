/** With less voice than this past the prayer's time, a call that failed has not been an adhan. */
const CALLED_MS = 30_000;

/** A speaker's word that this broadcast is a prayer's adhan, and whether the recording is then left out. */
export class AdhanSkip {
  #adhans;
  #voicedMsByPrayer = {};

  /** The prayer that is ticked, or null. */
  prayer;

  /** @param adhans { waiting(), current(prayer) }, each giving `{ date, prayer, atMs }` or null */
  constructor({ prayer = null, adhans }) {
    this.prayer = prayer;
    this.#adhans = adhans;
  }

  /** The adhan to leave out if the broadcast is stopped, or null. */
  get ticked() {
    const adhan = this.prayer && this.#adhans.current(this.prayer);
    return adhan && { date: adhan.date, prayer: adhan.prayer, atMs: adhan.atMs };
  }

  /** The ticked prayer, once its adhan is left out however the broadcast ends. Else null. */
  get calledPrayer() {
    return this.#voicedMsByPrayer[this.prayer] >= CALLED_MS ? this.prayer : null;
  }

  tickWaiting() {
    this.prayer = this.#adhans.waiting()?.prayer ?? this.prayer;
  }

  /** Counted whether ticked or not, since the tick may come after the call. */
  countVoice(voicedMs) {
    const prayer = this.#adhans.waiting()?.prayer;
    if (prayer) this.#voicedMsByPrayer[prayer] = (this.#voicedMsByPrayer[prayer] ?? 0) + voicedMs;
  }
}
