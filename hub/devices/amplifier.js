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

  /**
   * `isOn` resolves to whether every relay switched, and `isWarm` once sound may start.
   * Call `release` after the sound.
   */
  hold() {
    this.#holds += 1;
    this.#clock.clearTimeout(this.#timer);
    const devices = this.#devices;
    const relays = devices.map((device) => this.#automation.holdOn(device));
    return {
      isOn: Promise.all(relays).then((all) => all.every(Boolean)),
      isWarm: Promise.all(devices.map(async (device, at) => this.#warmUp(device, await relays[at]))),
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

  async #warmUp(device, relay) {
    const leftMs = relay ? relay.onSinceMs + device.warmUpSec * 1000 - this.#clock.uptime() : 0;
    if (leftMs > 0) await sleep(this.#clock, leftMs);
  }
}
