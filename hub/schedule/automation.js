import { Refusal } from '../../core/refusal.js';
import { lastRuleEvent, nextRuleEvent, ruleWindows } from '../../core/ruleWindows.js';
import { Relay } from './relay.js';

/** Finds a board that lost power and came back with every relay off. */
const READ_BACK_MS = 60_000;
const RETRY_MS = 5000;

/**
 * Keeps each relay in the state that is due now. That state is worked out from the rules and what
 * `store.state.relays` remembers of each channel, `{ deviceName, on, byHand, atMs, prayer }`, and never from
 * events seen, so a restart, an outage or a jump of the clock needs no special case.
 */
export class Automation {
  #parts;
  #relays = new Map();
  #memo = {};
  #heldOn = new Set();
  #timer;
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
  }

  async update() {
    if (!this.#parts.board || this.#isStopped) return;
    const remembered = Object.keys(this.#parts.store.state.relays).map(Number);
    const channels = new Set([...this.devices.map(({ relayChannel }) => relayChannel), ...remembered]);
    this.#sleep(READ_BACK_MS);
    await Promise.all([...channels].map((channel) => this.#align(channel)));
    if ([...channels].some((channel) => this.#relay(channel).isStuck)) this.#sleep(RETRY_MS);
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
    this.#heldOn.delete(channel);
    const relay = this.#relay(channel);
    const before = store.state.relays[channel];

    const refusal = await relay.align(() => {
      if (isOverdue()) return null;
      const atMs = time.isTrusted ? time.now() : null;
      store.state.relays[channel] = { deviceName: device.name, on, byHand: true, atMs };
      return { on, userId, facts: { deviceName: device.name } };
    });
    const failure = refusal ?? (relay.isOn === on ? null : new Refusal('relay_no_answer'));
    if (!failure && (await store.save())) return;
    if (before) store.state.relays[channel] = before;
    else delete store.state.relays[channel];
    store.save();
    this.update();
    throw failure ?? new Refusal('hub_disk_failed');
  }

  #relay(channel) {
    if (!this.#relays.has(channel)) this.#relays.set(channel, new Relay(channel, this.#parts));
    return this.#relays.get(channel);
  }

  #deviceOn(channel) {
    return this.devices.find(({ relayChannel }) => relayChannel === channel);
  }

  async #align(channel) {
    const { store } = this.#parts;
    const refusal = await this.#relay(channel).align(() => this.#wanted(channel));
    const isSettled = !refusal || refusal.code === 'no_such_channel';
    if (isSettled && !this.#deviceOn(channel) && store.state.relays[channel]) {
      delete store.state.relays[channel];
      store.save();
    }
    return refusal;
  }

  #wanted(channel) {
    const { store } = this.#parts;
    const device = this.#deviceOn(channel);
    const memory = store.state.relays[channel];
    // Nobody could switch a removed device off from the app.
    if (!device) return memory ? { on: false, facts: { deviceName: memory.deviceName } } : null;

    const facts = { deviceName: device.name };
    const due = this.#due(device, memory);
    if (due !== memory) {
      store.state.relays[channel] = due;
      store.save();
    }
    if (this.#heldOn.has(channel) && !due?.on) return { on: true, facts };
    if (!due || (!due.byHand && !this.#parts.time.isTrusted && due.on)) return null;
    return due.prayer
      ? { on: due.on, action: 'rule_fire', facts: { ...facts, prayer: due.prayer } }
      : { on: due.on, facts };
  }

  /** The channel's memory brought up to date: the same object if nothing has changed. */
  #due(device, memory) {
    const { time } = this.#parts;
    const deviceName = device.name;
    const asFound = { deviceName, on: this.#relay(device.relayChannel).isOn ?? false, byHand: true, atMs: 0 };
    if (!time.isTrusted) return memory ?? asFound;

    const nowMs = time.now();
    const event = lastRuleEvent(this.#windows(device, nowMs), nowMs);
    if (memory?.byHand && (memory.atMs === null || memory.atMs > nowMs)) return { ...memory, atMs: nowMs };
    if (memory?.byHand && !(event?.atMs > memory.atMs)) return memory;
    if (!event) return memory ? { ...asFound, on: false } : asFound;
    const isKnown = memory?.atMs === event.atMs && memory.on === event.on;
    return isKnown ? memory : { deviceName, ...event, byHand: false };
  }

  #windows(device, nowMs) {
    const around = this.#parts.timetable.around(nowMs);
    if (this.#memo.around !== around) this.#memo = { around, windows: new WeakMap() };
    const { windows } = this.#memo;
    if (!windows.has(device)) windows.set(device, ruleWindows(around?.days ?? [], device.rules));
    return windows.get(device);
  }

  #sleep(longestMs) {
    const { clock, time } = this.#parts;
    const nowMs = time.now();
    const eventsMs = this.devices.map(
      (device) => nextRuleEvent(this.#windows(device, nowMs), nowMs)?.atMs ?? Infinity,
    );
    clock.clearTimeout(this.#timer);
    if (!this.#isStopped)
      this.#timer = clock.setTimeout(() => this.update(), Math.min(nowMs + longestMs, ...eventsMs) - nowMs);
  }
}
