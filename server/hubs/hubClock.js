/** Half a minute of heartbeats: enough to include a quick one, too short for the two clocks to drift apart. */
const READINGS = 10;

/**
 * A hub's uptime clock, as far as this server can tell. Each reading was late by its time in transit, so the
 * estimate is never ahead of the truth, and a deadline made from it is never late.
 */
export class HubClock {
  #offsetsMs = [];

  read(uptimeMs, arrivedAtMs) {
    this.#offsetsMs.push(uptimeMs - arrivedAtMs);
    if (this.#offsetsMs.length > READINGS) this.#offsetsMs.shift();
  }

  uptimeAt(nowMs) {
    return Math.floor(nowMs + Math.max(...this.#offsetsMs));
  }
}
