import { EventEmitter } from 'node:events';
import { boolean, number, object } from 'yup';

const WATCH_MS = 1000;
const PROBE_EVERY_WATCHES = 10;
/** Smaller differences are network delay or slewing, not a wrong clock. */
const TOLERANCE_MS = 1000;

const serverTimeSchema = object({ bootMs: number().required(), correctsClock: boolean().required() });

/**
 * The time of day, and whether anything has vouched for it since the machine started. NTP is believed first,
 * then a server on another machine, then a hardware clock. Emits `change` when trust begins or the time jumps.
 */
export class TrustedTime extends EventEmitter {
  #clock;
  #serverTime;
  #machine;
  #bootId;
  #timer;
  #hasNetworkTime;
  #hasHardwareTime = false;
  #lastSeen = null;

  constructor({ clock, store, machine, trustClock = false }) {
    super();
    this.#clock = clock;
    this.#serverTime = store.fact('serverTime', null, serverTimeSchema);
    this.#machine = machine;
    this.#hasNetworkTime = trustClock;
  }

  async start() {
    this.#bootId = await this.#machine.bootId();
    if (this.#vouched && (!this.#bootId || this.#vouched.bootId !== this.#bootId)) this.#serverTime.set(null);
    await this.#probe();
    this.#watch(1);
  }

  stop() {
    this.#clock.clearTimeout(this.#timer);
  }

  get isTrusted() {
    return this.#hasNetworkTime || this.#hasHardwareTime || this.#vouched !== null;
  }

  now() {
    // Counted on uptime, so that NTP stepping the system clock later does not add the correction twice.
    const isCorrected = !this.#hasNetworkTime && this.#vouched?.correctsClock;
    return isCorrected ? Math.round(this.#vouched.bootMs + this.#clock.uptime()) : this.#clock.now();
  }

  /** `timeMs` was read before it was sent, so a slow link can make the hub late but never early. */
  serverSaid(timeMs, roundTripMs) {
    if (this.#hasNetworkTime || !Number.isFinite(timeMs) || roundTripMs > 2 * TOLERANCE_MS) return;
    if (this.#vouched && Math.abs(timeMs - this.now()) <= TOLERANCE_MS + roundTripMs) return;
    this.#serverTime.set({
      bootId: this.#bootId,
      bootMs: timeMs - this.#clock.uptime(),
      correctsClock: Math.abs(timeMs - this.#clock.now()) > TOLERANCE_MS + roundTripMs,
    });
    this.#announce();
  }

  get #vouched() {
    return this.#serverTime.value;
  }

  async #probe() {
    this.#hasHardwareTime ||= await this.#machine.hasHardwareTime();
    this.#hasNetworkTime ||= await this.#machine.hasNetworkTime({ thorough: !this.isTrusted });
  }

  #watch(count) {
    this.#announce();
    if (!this.#hasNetworkTime && count % PROBE_EVERY_WATCHES === 0) this.#probe();
    this.#timer = this.#clock.setTimeout(() => this.#watch(count + 1), WATCH_MS);
  }

  #announce() {
    const [before, bootMs] = [this.#lastSeen, this.now() - this.#clock.uptime()];
    this.#lastSeen = { bootMs, isTrusted: this.isTrusted };
    if (before && (before.isTrusted !== this.isTrusted || Math.abs(before.bootMs - bootMs) > 100))
      this.emit('change');
  }
}
