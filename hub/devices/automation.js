import { Refusal } from '../../core/refusal.js';
import { nextRuleEvent, ruleWindows } from '../../core/ruleWindows.js';
import { Relay } from './relay.js';
import { manualMemory, memoriesSchema, restingMemory, updatedMemory } from './relayMemory.js';

/** Finds a board that lost power and came back with every relay off. */
const READ_BACK_MS = 60_000;
const RETRY_MS = 5000;

/**
 * Keeps each relay in the state that is due now. That state is worked out from the rules and what the hub remembers
 * of each channel, and never from events seen, so a restart, an outage or a jump of the clock needs no special case.
 */
export class Automation {
  #hasBoard;
  #memories;
  #config;
  #days;
  #troubles;
  #time;
  #clock;
  #openRelay;
  #relays = new Map();
  #windows = new WeakMap();
  #heldOn = new Set();
  #timer;
  #retryTimer;
  #isStopped = false;

  /** `board` is null on a hub without relays. */
  constructor({ board, store, config, outbox, days, troubles, time, clock, onChange }) {
    this.#hasBoard = Boolean(board);
    this.#memories = store.fact('relays', {}, memoriesSchema);
    this.#config = config;
    this.#days = days;
    this.#troubles = troubles;
    this.#time = time;
    this.#clock = clock;
    this.#openRelay = (channel) => new Relay(channel, { board, outbox, clock, onChange });
    // The first release did not note which device a memory was of.
    for (const { id, relayChannel } of this.devices) {
      const memory = this.#memories.value[relayChannel];
      if (memory && !memory.deviceId) this.#remember(relayChannel, { ...memory, deviceId: id });
    }
  }

  get devices() {
    return (this.#hasBoard && this.#config.current?.devices) || [];
  }

  /** The state of each channel that the board has told. */
  get channels() {
    const known = [...this.#relays.values()].filter(({ isOn }) => isOn !== null);
    return Object.fromEntries(known.map(({ channel, isOn }) => [channel, isOn]));
  }

  stop() {
    this.#isStopped = true;
    this.#clock.clearTimeout(this.#timer);
    this.#clock.clearTimeout(this.#retryTimer);
  }

  update() {
    if (!this.#hasBoard || this.#isStopped) return;
    this.#sleepUntilNextEvent();
    this.#alignAll(this.#channelsInUse);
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
    const device = this.#deviceOn(channel);
    if (!device) throw new Refusal('not_found');
    if (!on) this.#heldOn.delete(channel);
    const relay = this.#relay(channel);
    let undo = () => {};
    let saving;

    const refusal = await relay.align(() => {
      if (isOverdue()) return null;
      const before = this.#memories.value[channel];
      undo = () => this.#remember(channel, before);
      saving = this.#remember(channel, manualMemory(device, on, this.#rulesNow(device)));
      return { on, userId, facts: { deviceName: device.name } };
    });
    const failure = refusal ?? (relay.isOn === on ? null : new Refusal('relay_no_answer'));
    // Waits for the disk, but the relay has switched: a failed save only keeps that from outlasting a restart.
    if (!failure) return void (await saving);
    undo();
    this.update();
    throw failure;
  }

  get #channelsInUse() {
    const remembered = Object.keys(this.#memories.value).map(Number);
    return [...new Set([...this.devices.map(({ relayChannel }) => relayChannel), ...remembered])];
  }

  #relay(channel) {
    if (!this.#relays.has(channel)) this.#relays.set(channel, this.#openRelay(channel));
    return this.#relays.get(channel);
  }

  #deviceOn(channel) {
    return this.devices.find(({ relayChannel }) => relayChannel === channel);
  }

  #remember(channel, memory) {
    const { [channel]: before, ...others } = this.#memories.value;
    if (memory !== before) return this.#memories.set(memory ? { ...others, [channel]: memory } : others);
  }

  /** Only the stuck ones are tried again: behind all the others on a slow board, they would never get a turn. */
  async #alignAll(channels) {
    await Promise.all(channels.map((channel) => this.#align(channel)));
    const relays = this.#channelsInUse.map((channel) => this.#relay(channel));
    const stuck = relays.filter(({ needsAnotherTry }) => needsAnotherTry).map(({ channel }) => channel);
    if (relays.length > 0 && relays.every(({ isSilent }) => isSilent))
      this.#troubles.raise('relay_no_answer');
    else this.#troubles.clear('relay_no_answer');
    this.#clock.clearTimeout(this.#retryTimer);
    if (stuck.length > 0 && !this.#isStopped)
      this.#retryTimer = this.#clock.setTimeout(() => this.#alignAll(stuck), RETRY_MS);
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
    const device = this.#deviceOn(channel);
    if (device) this.#remember(channel, this.#currentMemory(device));
    const memory = this.#memories.value[channel];
    if (!memory) return null;

    const facts = { deviceName: device?.name ?? memory.deviceName };
    const isHeld = this.#heldOn.has(channel);
    // Nobody could switch a removed device off from the app.
    if (!device) return { on: isHeld, facts };
    // Without the time, nobody knows whether the rule still holds.
    const isInDoubt = memory.on && !memory.byHand && !this.#time.isTrusted;
    if (isHeld && (!memory.on || isInDoubt)) return { on: true, facts };
    if (isInDoubt) return null;
    if (memory.byHand) return { on: memory.on, facts };
    return { on: memory.on, action: 'rule_fire', facts: { ...facts, prayer: memory.prayer } };
  }

  #currentMemory(device) {
    const stored = this.#memories.value[device.relayChannel];
    // A new device is left as it is found, unless another device left the channel so.
    const isFoundOn = !stored && this.#relay(device.relayChannel).isOn === true;
    const memory = stored?.deviceId === device.id ? stored : restingMemory(device, isFoundOn);
    return this.#time.isTrusted ? updatedMemory(memory, device, this.#rulesNow(device)) : memory;
  }

  /** The device's rule `windows` around `nowMs`, which is null until the clock is trusted. */
  #rulesNow(device) {
    if (!this.#time.isTrusted) return { windows: [], nowMs: null };
    const nowMs = this.#time.now();
    const around = this.#days.around(nowMs);
    if (this.#windows.get(device)?.around !== around)
      this.#windows.set(device, { around, windows: ruleWindows(around?.days ?? [], device.rules) });
    return { windows: this.#windows.get(device).windows, nowMs };
  }

  #sleepUntilNextEvent() {
    const waitsMs = this.devices.map((device) => {
      const { windows, nowMs } = this.#rulesNow(device);
      return (nextRuleEvent(windows, nowMs)?.atMs ?? Infinity) - nowMs;
    });
    this.#clock.clearTimeout(this.#timer);
    this.#timer = this.#clock.setTimeout(() => this.update(), Math.min(READ_BACK_MS, ...waitsMs));
  }
}
