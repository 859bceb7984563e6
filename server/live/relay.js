import { EventEmitter } from 'node:events';
import { FRAME_MS } from '../../core/audioFormat.js';
import { LIVE_LIMIT_MS } from '../../core/broadcastState.js';
import { KeptFrames } from '../../core/protocol/keptFrames.js';
import { Refusal } from '../../core/refusal.js';
import { Course, failedEnding, stoppedEnding } from './course.js';
import { audiencesOn, EVERY_AUDIENCE, Presence, relaysOn, TICK_MS } from './servers.js';

/** A sender that has been silent for longer may have stopped, so no hub is called back for it. */
const SENDER_PRESENT_MS = 1000;

/**
 * One broadcast, on a server that its sender has reached. It keeps the last 10 s of frames, invites the hubs, passes
 * each frame once to each server that holds some, and tells the senders how they stand.
 *
 * A sender has `hear(message)`, `dismiss()` and perhaps `dropIfDead()`. Emits `accepted` when the first hub takes the
 * broadcast, `change` when hubs have changed state, and `close` with the cause for any hub still sounding.
 */
export class Relay extends EventEmitter {
  #plan;
  #course;
  #cluster;
  #senders = new Set();
  #servers = new Presence((server) => this.roll.loseServer(server));
  #kept = new KeptFrames();
  #timer = setInterval(() => this.#tick(), TICK_MS);
  #isClosed = false;
  /** What the speaker's own hub last said, or another's while that one is silent. */
  #playout = { mode: null, received: 0, remainingMs: LIVE_LIMIT_MS };
  #ticksSinceReport = 0;
  #senderHeardAtMs;
  /** A Stop that waits for frames which are still on another socket. */
  #waitingStop = null;

  /** `plan` is `{ key, userId, ownHubId }` and the arguments of goLive. `key` names the broadcast among servers. */
  constructor({ plan, roll, cluster, startedAtMs }) {
    super();
    this.roll = roll;
    this.#plan = plan;
    this.#course = new Course(roll, plan, startedAtMs);
    this.#cluster = cluster;
  }

  get hasSender() {
    return this.#senders.size > 0;
  }

  attach(sender) {
    this.#senders.add(sender);
    this.#senderHeardAtMs = performance.now();
    if (this.#course.standing) sender.hear(this.#announcement());
    // Later, so that a Stop which is already waiting ends it before any hub hears of it.
    queueMicrotask(() => {
      this.#invite();
      this.#review();
    });
  }

  detach(sender) {
    this.#senders.delete(sender);
    if (!this.hasSender && !this.#course.ending) this.#close('sender_lost');
  }

  push({ sequence, packets }) {
    if (this.#course.ending) return;
    const kept = this.#kept;
    const isInOrder = this.#plan.continuable ? sequence <= this.#relayed : sequence === kept.total;
    if (!isInOrder) throw new Refusal('bad_frame');
    this.#senderHeardAtMs = performance.now();
    this.#skipTo(sequence);
    const { total } = kept;
    kept.merge(sequence, packets);
    if (kept.total > total) this.#sendToServers(this.#framesFrom(total));
    this.#stopIfComplete();
  }

  /** Takes a sender's message. Each may come once on every socket. */
  obey(message) {
    if (this.#course.ending) return;
    const order = (type, fields) => this.#tellServers({ type: 'order', order: { type, ...fields } });
    const { type, sequence, prayer } = message;
    if (type === 'gap') this.#skipTo(sequence);
    if (type === 'jump') {
      this.#kept.dropBefore(sequence);
      order('liveJump', { sequence });
    }
    if (type === 'skip') {
      this.#plan = { ...this.#plan, skipAdhan: prayer };
      order('liveSkip', { prayer });
    }
    if (type === 'stillHere') order('liveStillHere');
    if (type === 'renew') order('liveRenew');
    if (type === 'interrupted') this.fail('microphone_interrupted');
    if (type === 'stop') this.#waitingStop = message;
    this.#stopIfComplete();
  }

  fail(cause) {
    this.#end(failedEnding(cause));
  }

  /** Ends the call at the mosques that are not among `followerIds` any more. */
  keepFollowers(followerIds) {
    const hubIds = this.roll.keepFollowers(followerIds);
    if (hubIds.length > 0) this.#tellServers({ type: 'dismiss', hubIds });
  }

  /** Messages between servers may have been lost, so their hubs are called again. */
  recallOtherServers() {
    const here = audiencesOn(this.#cluster.serverId);
    for (const server of this.#servers) if (server !== here) this.#servers.lose(server);
    this.#invite();
  }

  /** A server says that it holds some of the invited hubs, and has the frames before `total`. */
  takeOffer({ server, hubIds, total, offeredAtMs }) {
    const hubs = this.#course.wanted(hubIds).map(({ hubId, hasJoined }) => ({ hubId, resume: hasJoined }));
    if (hubs.length === 0) return;
    // On that server's clock, and counted from its offer, so that no delay on the way can make it later.
    const expiresAtMs = offeredAtMs + this.#course.msToJoin;
    const call = {
      type: 'call',
      plan: this.#plan,
      hubs,
      expiresAtMs,
      lastWord: this.#course.ending?.lastWord,
    };
    this.#servers.hear(server);
    this.#cluster.tell(server, this.#signed({ ...this.#framesFrom(total), ...call }));
  }

  /** A server says how its hubs have changed, and what one of them last reported. */
  takeNews({ server, changes, report }) {
    if (!this.#servers.has(server)) return;
    this.#servers.hear(server);
    const { own } = this.roll;
    const speaksForAll = ({ hubId }) => hubId === own.hubId || own.state !== 'sounding';
    for (const change of changes) {
      const entry = this.roll.note(server, change);
      const { state, mode, received } = change;
      if (!entry) continue;
      if (state === 'connecting' || state === 'sounding') this.#accept();
      if (state === 'sounding' && speaksForAll(entry)) Object.assign(this.#playout, { mode, received });
      if (entry === own) this.#review();
    }
    if (changes.length > 0) {
      this.emit('change');
      this.#review();
    }
    if (!report || !speaksForAll(report)) return;
    Object.assign(this.#playout, report);
    this.#report();
  }

  shutDown() {
    this.#close('server_lost');
    for (const sender of this.#senders) sender.dismiss();
  }

  /** Frames that need not be sent again. The hub may have had more through another server. */
  get #relayed() {
    return Math.max(this.#kept.total, this.#playout.received);
  }

  #skipTo(sequence) {
    if (sequence > this.#kept.total) this.#kept.dropBefore(sequence);
  }

  #framesFrom(wanted) {
    const { first, total } = this.#kept;
    const sequence = Math.min(Math.max(wanted, first), total);
    const packets = this.#kept.read(sequence, total - sequence);
    return { type: 'frames', key: this.#plan.key, sequence, packets, first };
  }

  #stopIfComplete() {
    if (this.#waitingStop && !(this.#waitingStop.frames > this.#relayed))
      this.#end(stoppedEnding(this.#waitingStop));
  }

  #accept() {
    if (this.#course.isAccepted) return;
    this.#course.isAccepted = true;
    this.emit('accepted');
    this.#invite();
  }

  #invite() {
    const { standing, ending } = this.#course;
    const isSenderAway = standing && !ending && performance.now() - this.#senderHeardAtMs > SENDER_PRESENT_MS;
    const hubIds = this.#isClosed || isSenderAway ? [] : this.#course.wanted().map(({ hubId }) => hubId);
    if (hubIds.length > 0) this.#cluster.spread(EVERY_AUDIENCE, this.#signed({ type: 'invite', hubIds }));
  }

  #tick() {
    if (!this.#course.ending) for (const sender of this.#senders) sender.dropIfDead?.();
    this.#servers.tick();
    this.#tellServers({ type: 'alive' });
    this.#invite();
    this.#review();
    // The sender must be able to tell a silent mosque from a silent link of its own.
    if (++this.#ticksSinceReport > 1 && this.#plan.continuable) this.#report();
  }

  #review() {
    const course = this.#course;
    if (this.#isClosed) return;
    if (course.isOver) {
      this.#close('sender_lost');
      const unheardMs = (this.#relayed - this.#playout.received) * FRAME_MS;
      this.#tellSenders({ type: 'ended', ...course.farewell(unheardMs) });
    } else if (!course.ending) {
      const { standing } = course;
      const ending = course.review();
      if (ending) this.#end(ending);
      else if (course.standing !== standing) this.#tellSenders(this.#announcement());
    }
  }

  #announcement() {
    if (this.#course.standing === 'broken')
      return { type: 'broken', cause: this.roll.own.cause ?? 'server_lost' };
    // Each hub of a call is at a frame of its own, so a new relay asks for all that the sender has kept.
    const received = this.roll.size > 1 ? this.#kept.total : this.#playout.received;
    return { type: 'onAir', broadcastId: this.#plan.broadcastId, mode: this.#playout.mode, received };
  }

  #report() {
    const { roll } = this;
    this.#ticksSinceReport = 0;
    const audience = roll.size > 1 ? { sounding: roll.count('sounding'), total: roll.size } : null;
    this.#tellSenders({ ...this.#playout, type: 'report', relayed: this.#relayed, audience });
  }

  #end(ending) {
    if (this.#course.ending) return;
    this.#course.ending = ending;
    this.#tellServers({ type: 'end', lastWord: ending.lastWord });
    this.#review();
  }

  #close(cause) {
    if (this.#isClosed) return;
    clearInterval(this.#timer);
    this.#tellServers({ type: 'leave', cause });
    this.#isClosed = true;
    this.emit('close', cause);
  }

  #tellSenders(message) {
    for (const sender of this.#senders) sender.hear(message);
  }

  #tellServers(message) {
    this.#sendToServers(this.#signed(message));
  }

  #sendToServers(message) {
    if (!this.#isClosed) for (const server of this.#servers) this.#cluster.tell(server, message);
  }

  #signed(message) {
    return Object.assign(message, { key: this.#plan.key, server: relaysOn(this.#cluster.serverId) });
  }
}
