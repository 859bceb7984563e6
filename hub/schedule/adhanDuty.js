import { number, object, string } from 'yup';
import { isJumuah } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { DAY_MS, MINUTE_MS } from '../time/clock.js';

const CATCH_UP_DAYS = 30;
const JUMP_MS = MINUTE_MS;
/** How long a clock must hold after a jump to be believed. Believing a leap of days wrongly costs far more. */
const JUMP_DOUBT_MS = 15_000;
const LEAP_DOUBT_MS = 10 * MINUTE_MS;

/** Friday's Dhuhr has an auto-play switch of its own. */
const SWITCHES = [...PRAYERS, 'jumuah'];
const switchOf = (adhan) => (isJumuah(adhan) ? 'jumuah' : adhan.prayer);

const sinceSchema = object(Object.fromEntries(SWITCHES.map((name) => [name, number()])));
const dateSchema = string().test((date) => !Number.isNaN(Date.parse(date)));

/**
 * Which adhans the hub answers for: those since their auto-play was switched on, in time that really passed.
 * So switching it on in the afternoon does not report the morning's as missed, and nor does a wrong clock.
 */
export class AdhanDuty {
  #armedSinceMs;
  #settledDate;
  #clock;
  // Each jump begins a new setting of the clock: { bootMs, setUptimeMs, believedUptimeMs }. `bootMs` is the time
  // that it gives for uptime 0, which stays the same until the next jump.
  #latest = null;
  #believed = null;

  constructor({ store, clock }) {
    this.#armedSinceMs = store.fact('armedSinceMs', {}, sinceSchema);
    this.#settledDate = store.fact('settledDate', null, dateSchema);
    this.#clock = clock;
  }

  /** Above 0 while the clock has only just jumped, and nothing should be logged as missed by it. */
  get doubtLeftMs() {
    return this.#latest === this.#believed
      ? 0
      : Math.max(1, this.#latest.believedUptimeMs - this.#clock.uptime());
  }

  covers(adhan) {
    const sinceMs = this.#armedSinceMs.value[switchOf(adhan)];
    const jumpedToMs = this.doubtLeftMs > 0 ? this.#latest.bootMs + this.#latest.setUptimeMs : Infinity;
    return sinceMs !== undefined && adhan.atMs >= Math.min(sinceMs, jumpedToMs);
  }

  /** For a covered adhan that new settings have moved to before its switch was turned on. */
  extendTo(adhan) {
    if (adhan.atMs < this.#armedSinceMs.value[switchOf(adhan)])
      this.#armedSinceMs.set({ ...this.#armedSinceMs.value, [switchOf(adhan)]: adhan.atMs });
  }

  /** @param config is null while the hub has no prayer times */
  followSwitches(config, nowMs) {
    const on = config?.schedule.filter((row) => row.autoPlay).map((row) => row.prayer) ?? [];
    if (on.includes('dhuhr') && config.settings.friday.autoPlay) on.push('jumuah');
    const before = this.#armedSinceMs.value;
    if (SWITCHES.some((name) => on.includes(name) !== Object.hasOwn(before, name)))
      this.#armedSinceMs.set(Object.fromEntries(on.map((name) => [name, before[name] ?? nowMs])));
  }

  followClock(nowMs) {
    const uptimeMs = this.#clock.uptime();
    const bootMs = nowMs - uptimeMs;
    const isKept = (setting) => Math.abs(setting?.bootMs - bootMs) < JUMP_MS;
    this.#latest = [this.#believed, this.#latest].find(isKept) ?? {
      setUptimeMs: uptimeMs,
      believedUptimeMs: uptimeMs + this.#doubtMs(bootMs, nowMs),
    };
    this.#latest.bootMs = bootMs;
    if (this.#latest !== this.#believed && uptimeMs >= this.#latest.believedUptimeMs) this.#believe();
  }

  /** Notes that the hub has run on this date, and returns how many days ago it last did, up to a month. */
  settle(today) {
    const last = this.#settledDate.value;
    if (last === today || this.doubtLeftMs > 0) return 0;
    this.#settledDate.set(today);
    return Math.min(CATCH_UP_DAYS, (Date.parse(today) - Date.parse(last ?? today)) / DAY_MS);
  }

  forgetMosque() {
    this.#armedSinceMs.set({});
    this.#settledDate.set(null);
  }

  #isLeap(bootMs) {
    return Math.abs(this.#believed?.bootMs - bootMs) > DAY_MS;
  }

  #doubtMs(bootMs, nowMs) {
    if (this.#believed) return this.#isLeap(bootMs) ? LEAP_DOUBT_MS : JUMP_DOUBT_MS;
    const daysOff = (nowMs - Date.parse(this.#settledDate.value)) / DAY_MS;
    return daysOff < -1 || daysOff > CATCH_UP_DAYS ? LEAP_DOUBT_MS : 0;
  }

  #believe() {
    const { bootMs, setUptimeMs } = this.#latest;
    const before = this.#believed;
    // The days that a leap passes over never were. Only the hours spent on a short-lived setting were really lost.
    const lostFromUptimeMs = setUptimeMs - before?.setUptimeMs < DAY_MS ? before.setUptimeMs : setUptimeMs;
    const rebased = (sinceMs) =>
      this.#isLeap(bootMs) ? bootMs + lostFromUptimeMs : Math.min(sinceMs, bootMs + setUptimeMs);
    const entries = Object.entries(this.#armedSinceMs.value);
    this.#armedSinceMs.set(Object.fromEntries(entries.map(([name, sinceMs]) => [name, rebased(sinceMs)])));
    this.#believed = this.#latest;
  }
}
