// A broadcast has a Relay on each server that its sender has reached, and an Audience on each that holds some of its
// hubs. They speak through the cluster, in the same way whether that is one server or several:
//
//   relay                                   audience
//     │ invite: the absent hubs, each tick ──> │ every server
//     │ <────────── offer: those that it holds │
//     │ call: the plan and the kept frames ──> │ goLive to each hub
//     │ frames, order, dismiss, alive, end ──> │
//     │ <── news: changes, a report, each tick │
//     │ leave ───────────────────────────────> │ when the last relay has left, the hubs hear liveLost
//
// A message's `key` names the broadcast, and its `server` is the address at which it can be answered.

export const TICK_MS = 200;
const SILENT_TICKS = 2000 / TICK_MS;

export const EVERY_RELAY = 'relays';
export const EVERY_AUDIENCE = 'audiences';
export const relaysOn = (server) => `relays:${server}`;
export const audiencesOn = (server) => `audiences:${server}`;

/** The servers that have been heard lately. It counts ticks, so a server that was frozen itself blames nobody. */
export class Presence {
  #silentTicks = new Map();
  #onLost;

  constructor(onLost) {
    this.#onLost = onLost;
  }

  get size() {
    return this.#silentTicks.size;
  }

  [Symbol.iterator]() {
    return this.#silentTicks.keys();
  }

  has(server) {
    return this.#silentTicks.has(server);
  }

  hear(server) {
    this.#silentTicks.set(server, 0);
  }

  lose(server, cause = 'server_lost') {
    if (this.#silentTicks.delete(server)) this.#onLost(server, cause);
  }

  tick() {
    for (const [server, ticks] of this.#silentTicks) {
      if (ticks < SILENT_TICKS) this.#silentTicks.set(server, ticks + 1);
      else this.lose(server);
    }
  }
}
