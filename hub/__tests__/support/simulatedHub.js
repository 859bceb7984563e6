// The real hub on simulated time, hardware and disk, with a server's part played by the test.
import { EventEmitter } from 'node:events';
import { computeDay } from '../../../core/prayerTimes.js';
import { PERMISSIONS, PRAYERS } from '../../../core/records.js';
import { hubToServer } from '../../../core/protocol/messages.js';
import { COMMAND_DEADLINE_MS } from '../../../core/protocol/sockets.js';
import * as place from '../../../e2e/support/schedule.js';
import { StoredConfig } from '../../config.js';
import { createHub } from '../../hub.js';
import { Outbox } from '../../storage/outbox.js';
import { Store } from '../../storage/store.js';
import { Troubles } from '../../troubles.js';
import { createWorld, memoryAudio, memoryBoard, memoryCache, memoryFolder, memoryKeyer } from './hardware.js';
import { TestClock } from './testClock.js';

export const [SECOND, MINUTE, HOUR, DAY] = [1000, 60_000, 3_600_000, 86_400_000];
export const LEAD_IN_MS = 500;

export function recording(id, category, durationSec) {
  const sha256 = Buffer.from(id).toString('hex').padEnd(64, '0');
  return {
    id,
    title: id,
    category,
    sha256,
    sizeBytes: 1000,
    durationSec,
    trimStartSec: 0,
    trimEndSec: durationSec,
  };
}

export const ADHAN = recording('adhan', 'adhan', 120);
export const SERMON = recording('sermon', 'sermon', 1800);

export const CAIRO = { ...place.CAIRO, revision: 1 };

export const DATE = '2027-03-15';
export const timeOf = (prayer, date = DATE, settings = CAIRO) =>
  Date.parse(computeDay(settings, date)[prayer]);

const member = (userId, role, perms) => ({ userId, displayName: userId, role, perms });
export const MEMBERS = [
  member('admin', 'admin', []),
  member('imam', 'official', PERMISSIONS),
  member('muezzin', 'official', ['live']),
  member('player', 'official', ['play']),
  member('manager', 'official', ['manageUsers']),
  member('listener', 'official', []),
];

export const autoPlay = (prayers, adhan = ADHAN) =>
  PRAYERS.map((prayer) => ({ prayer, autoPlay: prayers.includes(prayer), recording: adhan }));

export function device(name, relayChannel, rules = [], more = {}) {
  const full = rules.map(([prayer, onBeforeMin, offAfterMin]) => ({
    prayer,
    onBeforeMin,
    offAfterMin,
    enabled: true,
  }));
  return { id: name, name, relayChannel, isAmplifier: false, warmUpSec: 3, rules: full, ...more };
}

export class SimulatedHub {
  world = createWorld();
  config = { mosqueId: 'mosque', members: MEMBERS, settings: CAIRO, schedule: [], devices: [] };
  /** Messages for the live sender. */
  told = [];
  /** Unexpected errors that the hub logged. */
  faults = [];
  isClockTrusted = true;
  hasRadio = true;
  #log = new Map();
  #commands = 0;
  #configs = 0;
  /** The server's end of the broadcast that last went on air: its id, and the number of its next frame. */
  feed = { broadcastId: 'none', sequence: 0 };

  static async start({ atMs = timeOf('dhuhr') - HOUR, hasRadio = true, codes, confirmed, ...config } = {}) {
    const simulated = Object.assign(new SimulatedHub(), { clock: new TestClock(atMs), hasRadio, codes });
    await simulated.boot();
    await simulated.configure(config, confirmed);
    return simulated;
  }

  get status() {
    return this.hub.status();
  }

  get troubles() {
    return this.status.troubles.map(({ code }) => code);
  }

  async boot() {
    const { world, faults } = this;
    const clock = (this.process = this.clock.process());
    const error = ({ err }) => err?.code !== 'ENOSPC' && faults.push(err);
    const logger = { info() {}, warn() {}, error };
    const folder = memoryFolder(world, clock);
    const troubles = new Troubles();
    const store = new Store({ folder, troubles, clock, logger });
    await store.load();
    const config = new StoredConfig({ store, troubles, logger });
    this.time = Object.defineProperties(new EventEmitter(), {
      now: { value: clock.now },
      isTrusted: { get: () => this.isClockTrusted },
    });
    this.outbox = new Outbox({ store, folder, config, time: this.time, logger });
    await this.outbox.load();
    this.hub = createHub({
      ...{ store, config, troubles, clock, logger, outbox: this.outbox, time: this.time },
      radioTiming: { leadInMs: LEAD_IN_MS, tailMs: 300, ...this.codes },
      cache: memoryCache(world, clock),
      audio: this.audio ?? memoryAudio(world, clock, () => this.clock.trueNowMs),
      keyer: this.hasRadio ? memoryKeyer(world, clock, () => troubles.clear('radio_not_unkeyed')) : null,
      board: memoryBoard(world, clock),
      hardware: { speaker: 'simulated', radio: this.hasRadio ? 'simulated' : 'none', relays: 'simulated' },
    });
    this.hub.on('live', (message) => {
      this.told.push(hubToServer.read(hubToServer.write(message)));
      if (message.type !== 'onAir') return;
      this.feed = { broadcastId: message.broadcastId, sequence: message.received ?? 0 };
    });
    await this.advance(0);
  }

  /** A power cut: nothing more runs, and a write under way is lost. */
  kill() {
    this.process.isAlive = false;
    for (const { sound } of this.world.playing) sound.end();
  }

  async restart(offMs = SECOND) {
    this.kill();
    await this.advance(offMs);
    await this.boot();
  }

  /** The hub's process stands still, and then runs everything that fell due meanwhile. */
  freeze(forMs) {
    this.process.frozenUntilMs = this.clock.uptimeMs + forMs;
    return this.advance(forMs);
  }

  advance(byMs) {
    return this.clock.advance(byMs);
  }

  advanceTo(trueMs) {
    return this.clock.advanceTo(trueMs);
  }

  async configure(changes, confirmed = null) {
    this.config = { ...this.config, ...changes };
    this.digest = `config-${(this.#configs += 1)}`;
    this.hub.configure({ config: this.config, digest: this.digest, confirmed });
    await this.advance(SECOND);
  }

  async setClock({ errorMs = this.clock.errorMs, isTrusted = true }) {
    this.clock.errorMs = errorMs;
    this.isClockTrusted = isTrusted;
    this.time.emit('change');
    await this.advance(0);
  }

  break(part, isBroken = true) {
    this.world.broken[part] = isBroken;
    for (const { sound } of this.world.playing) sound.loseBrokenOutputs();
  }

  /** Sends a command without letting time pass. `answer` is undefined until the hub gives one. */
  send(userId, name, args = {}, more = {}) {
    const id = `command-${(this.#commands += 1)}`;
    const command = {
      id,
      name,
      userId,
      args,
      deadlineMs: this.clock.uptimeMs + COMMAND_DEADLINE_MS,
      ...more,
    };
    const sent = { command, answer: undefined };
    this.hub.runCommand(command).then((error) => (sent.answer = error?.code ?? 'ok'));
    return sent;
  }

  /** Resolves to `ok` or the refusal's code. */
  async command(...parameters) {
    const sent = this.send(...parameters);
    for (await this.advance(0); sent.answer === undefined;) await this.advance(10);
    return sent.answer;
  }

  play(what, userId = 'imam') {
    return this.command(userId, 'play', { recordingId: what.id, recording: what });
  }

  /** A message from the server about the broadcast that last went on air. */
  order(type, fields) {
    this.hub.live.obey({ type, broadcastId: this.feed.broadcastId, ...fields });
  }

  pushFrame(voicedMs = 10) {
    const sequence = this.feed.sequence++;
    this.order('liveFrom', { sequence });
    this.hub.live.push({ sequence, packets: [{ ...this.feed, sequence, voicedMs }] });
  }

  /** Sends a frame every few seconds, which is enough to count as sound here. */
  async speak(forMs, { isSilent = false } = {}) {
    for (const endMs = this.clock.uptimeMs + forMs; this.clock.uptimeMs < endMs;) {
      const stepMs = Math.min(5 * SECOND, endMs - this.clock.uptimeMs);
      this.pushFrame(isSilent ? 0 : stepMs);
      await this.advance(stepMs);
    }
  }

  /** The arguments that the server would give a new broadcast from this user's phone. */
  liveArgs(userId, more) {
    const broadcastId = `broadcast-${(this.#commands += 1)}`;
    return { broadcastId, signIn: `${userId}-phone`, continuable: true, ...more };
  }

  async goLive(userId = 'imam', more = {}) {
    const answer = await this.command(userId, 'goLive', this.liveArgs(userId, more));
    while (this.status.broadcastState === 'connecting') await this.advance(10);
    return answer;
  }

  resume(userId = 'imam', more = {}) {
    return this.goLive(userId, { broadcastId: this.feed.broadcastId, resume: true, ...more });
  }

  /** Takes delivery of the outbox as the server would, and returns the whole log. */
  async log() {
    await this.advance(100);
    for (;;) {
      let batch;
      this.outbox.nextBatch().then((next) => (batch = next));
      while (!batch) await this.advance(10);
      if (batch.entries.length === 0) return [...this.#log.values()];
      for (const entry of batch.entries) this.#log.set(entry.id, entry);
      batch.delivered(batch.entries.map(({ id }) => id));
    }
  }

  /** The log as `action result note-or-cause`. */
  async summary() {
    const brief = ({ action, result, facts }) =>
      [action, result, facts.note ?? facts.cause].filter(Boolean).join(' ');
    return (await this.log()).map(brief);
  }
}
