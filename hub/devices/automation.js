import { Refusal } from '../../core/refusal.js';
import { lastRuleEvent, nextRuleEvent, ruleWindows } from '../../core/ruleWindows.js';
import { Relay } from './relay.js';
import { restingMemory, updatedMemory } from './relayMemory.js';

/** Finds a board that lost power and came back with every relay off. */
const READ_BACK_MS = 60_000;
const RETRY_MS = 5000;

/**
 * Keeps each relay in the state that is due now. That state is worked out from the rules and what
 * `store.state.relays` remembers of each channel, and never from events seen, so a restart, an outage or a jump
 * of the clock needs no special case.
 */
export class Automation {
  #parts;
  #relays = new Map();
  #events = new WeakMap();
  #heldOn = new Set();
  #timer;
  #retryTimer;
  #isStopped = false;

  /** @param parts { board, store, outbox, timetable, time, clock, onChange } */
  constructor(parts) {
    this.#parts = parts;
  }

  get devices() {
    return (this.#parts.board && this.#parts.store.state.config?.devices) || [];
  }

  get channels() {
    const known = [...this.#relays.values()].filter(({ isOn }) => isOn !== null);
    return Object.fromEntries(known.map(({ channel, isOn }) => [channel, isOn]));
  }

  stop() {
    this.#isStopped = true;
    this.#parts.clock.clearTimeout(this.#timer);
    this.#parts.clock.clearTimeout(this.#retryTimer);
  }

  update() {
    if (!this.#parts.board || this.#isStopped) return;
    const remembered = Object.keys(this.#parts.store.state.relays).map(Number);
    this.#sleepUntilNextEvent();
    this.#alignAll([...new Set([...this.devices.map(({ relayChannel }) => relayChannel), ...remembered])]);
  }

  /** Keeps a device on whatever its rules say. Resolves to its Relay once on, or to null if it is not. */
  async holdOn({ relayChannel }) {
    this.#heldOn.add(relayChannel);
    const refusal = await this.#align(relayChannel);
    return refusal ? null : this.#relay(relayChannel);
  }

  releaseHolds() {
    if (this.#heldOn.size === 0) return;
    this.#heldOn.clear();
    this.update();
  }

  /** Lasts until the device's next rule event. A switch that fails is refused, and does not happen later. */
  async switchByHand(channel, on, { userId, isOverdue }) {
    const { store, time } = this.#parts;
    const device = this.#deviceOn(channel);
    if (!device) throw new Refusal('not_found');
    if (!on) this.#heldOn.delete(channel);
    const relay = this.#relay(channel);
    let undo = () => {};

    const refusal = await relay.align(() => {
      if (isOverdue()) return null;
      const before = store.state.relays[channel];
      undo = () => this.#remember(channel, before);
      const atMs = time.isTrusted ? time.now() : null;
      store.state.relays[channel] = { deviceName: device.name, on, byHand: true, atMs };
      return { on, userId, facts: { deviceName: device.name } };
    });
    const failure = refusal ?? (relay.isOn === on ? null : new Refusal('relay_no_answer'));
    // The relay has switched, so a disk that fails only keeps the override from outlasting a restart.
    if (!failure) return void (await store.save());
    undo();
    this.update();
    throw failure;
  }

  #relay(channel) {
    if (!this.#relays.has(channel)) this.#relays.set(channel, new Relay(channel, this.#parts));
    return this.#relays.get(channel);
  }

  #deviceOn(channel) {
    return this.devices.find(({ relayChannel }) => relayChannel === channel);
  }

  #remember(channel, memory) {
    const { store } = this.#parts;
    if (memory === store.state.relays[channel]) return;
    if (memory) store.state.relays[channel] = memory;
    else delete store.state.relays[channel];
    store.save();
  }

  /** Only the stuck ones are tried again: behind all the others on a slow board, they would never get a turn. */
  async #alignAll(channels) {
    const { clock } = this.#parts;
    await Promise.all(channels.map((channel) => this.#align(channel)));
    const stuck = [...this.#relays.values()].filter(({ isStuck }) => isStuck).map(({ channel }) => channel);
    clock.clearTimeout(this.#retryTimer);
    if (stuck.length > 0 && !this.#isStopped)
      this.#retryTimer = clock.setTimeout(() => this.#alignAll(stuck), RETRY_MS);
  }

  async #align(channel) {
    const refusal = await this.#relay(channel).align(() => this.#wanted(channel));
    const isSettled = !refusal || refusal.code === 'no_such_channel';
    if (isSettled && !this.#deviceOn(channel) && !this.#heldOn.has(channel))
      this.#remember(channel, undefined);
    return refusal;
  }

  /** What `Relay.align` should do with a channel now. */
  #wanted(channel) {
    const { store, time } = this.#parts;
    const device = this.#deviceOn(channel);
    if (device) this.#remember(channel, this.#currentMemory(device));
    const memory = store.state.relays[channel];
    if (!memory) return null;

    const facts = { deviceName: device?.name ?? memory.deviceName };
    const isHeld = this.#heldOn.has(channel);
    // Nobody could switch a removed device off from the app.
    if (!device) return { on: isHeld, facts };
    // Without the time, nobody knows whether the rule still holds.
    const isInDoubt = memory.on && !memory.byHand && !time.isTrusted;
    if (isHeld && (!memory.on || isInDoubt)) return { on: true, facts };
    if (isInDoubt) return null;
    if (memory.byHand) return { on: memory.on, facts };
    return { on: memory.on, action: 'rule_fire', facts: { ...facts, prayer: memory.prayer } };
  }

  #currentMemory(device) {
    const { store, time } = this.#parts;
    const { name: deviceName, relayChannel } = device;
    let memory = store.state.relays[relayChannel];
    if (time.isTrusted) {
      const nowMs = time.now();
      const event = this.#eventsAround(device, nowMs).last;
      memory = updatedMemory(memory, { deviceName, event, nowMs });
    }
    return memory ?? restingMemory(deviceName, this.#relay(relayChannel).isOn ?? false);
  }

  /** The device's `last` and `next` rule events, either of which may be null. */
  #eventsAround(device, nowMs) {
    const around = this.#parts.timetable.around(nowMs);
    const known = this.#events.get(device);
    if (known?.around === around && known.last?.atMs <= nowMs && nowMs < known.next?.atMs) return known;
    const windows = ruleWindows(around?.days ?? [], device.rules);
    const events = { around, last: lastRuleEvent(windows, nowMs), next: nextRuleEvent(windows, nowMs) };
    this.#events.set(device, events);
    return events;
  }

  #sleepUntilNextEvent() {
    const { clock, time } = this.#parts;
    const nowMs = time.now();
    const eventsMs = this.devices.map((device) => this.#eventsAround(device, nowMs).next?.atMs ?? Infinity);
    clock.clearTimeout(this.#timer);
    this.#timer = clock.setTimeout(() => this.update(), Math.min(nowMs + READ_BACK_MS, ...eventsMs) - nowMs);
  }
}
