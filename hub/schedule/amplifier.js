import { sleep } from '../time/clock.js';

/** Bridges one sound to the next, as when a recording gives way to the adhan, without a click and a new warm-up. */
const LINGER_MS = 5000;

/** Keeps the devices marked as amplifiers on and warm while the speaker output sounds. */
export class Amplifier {
  #automation;
  #clock;
  #holds = 0;
  #timer;

  constructor({ automation, clock }) {
    this.#automation = automation;
    this.#clock = clock;
  }

  get #devices() {
    return this.#automation.devices.filter((device) => device.isAmplifier);
  }

  get warmUpMs() {
    return Math.max(0, ...this.#devices.map(({ warmUpSec }) => warmUpSec * 1000));
  }

  isInUse(channel) {
    return this.#holds > 0 && this.#devices.some(({ relayChannel }) => relayChannel === channel);
  }

  /** `isWarm` resolves once sound may start, to false if a relay did not switch. Call `release` after the sound. */
  hold() {
    this.#holds += 1;
    this.#clock.clearTimeout(this.#timer);
    return {
      isWarm: Promise.all(this.#devices.map((device) => this.#warmUp(device))).then((all) =>
        all.every(Boolean),
      ),
      release: () => {
        this.#holds -= 1;
        if (this.#holds === 0)
          this.#timer = this.#clock.setTimeout(() => this.#automation.releaseHolds(), LINGER_MS);
      },
    };
  }

  stop() {
    this.#clock.clearTimeout(this.#timer);
  }

  async #warmUp(device) {
    const relay = await this.#automation.holdOn(device);
    const leftMs = relay ? relay.onSinceMs + device.warmUpSec * 1000 - this.#clock.uptime() : 0;
    if (leftMs > 0) await sleep(this.#clock, leftMs);
    return relay !== null;
  }
}
