import { EventEmitter } from 'node:events';
import { FRAME_MS } from '../../core/audioFormat.js';
import { CONTINUE_MS, LIVE_LIMIT_MS } from '../../core/broadcastState.js';
import { KeptFrames } from '../../core/protocol/keptFrames.js';
import { COMMAND_DEADLINE_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { COMMAND_TIMEOUT_MS } from '../hubs/hubLink.js';
import { audiencesOn, EVERY_AUDIENCE, Presence, TICK_MS } from './servers.js';

const FOLLOWER_WAIT_MS = 5000;
/** A sender that has been silent for longer may have stopped, so no hub is called back for it. */
const PRESENT_MS = 1000;
/** When the centre's hub ends a call for one of these, it ends everywhere. Any other failure is that hub's own. */
const ENDS_A_CALL = ['stopped', 'time_limit', 'nobody_spoke', 'permission_withdrawn'];

const failure = (cause) => ({ reason: cause, error: new Refusal(cause).toJSON() });

/**
 * One broadcast, on a server that its sender has reached. It keeps the last 10 s of frames, invites the hubs, passes
 * each frame once to each server that holds some, and tells the senders how they stand.
 *
 * A sender has `hear(message)`, `dismiss()` and perhaps `dropIfDead()`. Emits `accepted` when the first hub takes the
 * broadcast, and `close`.
 */
export class Relay extends EventEmitter {
  #plan;
  #cluster;
  #startedAtMs;
  #senders = new Set();
  #servers = new Presence((server) => this.roll.loseServer(server));
  #kept = new KeptFrames();
  #timer = setInterval(() => this.#tick(), TICK_MS);
  #isAccepted = false;
  #isClosed = false;
  /** What the senders were last told: null, `onAir` or `broken`. */
  #announced = null;
  #mode = null;
  #figures = { received: 0, remainingMs: LIVE_LIMIT_MS };
  #ticksSinceReport = 0;
  #senderHeardAtMs = performance.now();
  #soundedAtMs = performance.now();
  /** A Stop that waits for frames which are still on another socket. */
  #stop = null;
  /** Once it is over: the `lastWord` for the hubs, and the `ended` for the senders when those are quiet. */
  #ending = null;

  /** `plan` is `{ key, userId, ownHubId }` and the arguments of goLive. `key` names the broadcast among servers. */
  constructor({ plan, roll, cluster, startedAtMs }) {
    super();
    this.roll = roll;
    this.#plan = plan;
    this.#cluster = cluster;
    this.#startedAtMs = startedAtMs;
  }

  get hasSender() {
    return this.#senders.size > 0;
  }

  attach(sender) {
    this.#senders.add(sender);
    this.#senderHeardAtMs = performance.now();
    if (this.#announced) sender.hear(this.#announcement());
    // Later, so that a Stop which is already waiting ends it before any hub hears of it.
    queueMicrotask(() => {
      this.#invite();
      this.#review();
    });
  }

  detach(sender) {
    if (this.#senders.delete(sender) && this.#senders.size === 0 && !this.#ending) this.#close('sender_lost');
  }

  push({ sequence, packets }) {
    if (this.#ending) return;
    const kept = this.#kept;
    const isInOrder = this.#plan.continuable ? sequence <= this.#relayed : sequence === kept.total;
    if (!isInOrder) throw new Refusal('bad_frame');
    this.#senderHeardAtMs = performance.now();
    this.#skipTo(sequence);
    const { total } = kept;
    kept.merge(sequence, packets);
    if (kept.total > total) this.#tellServers(this.#framesFrom(total));
    this.#stopIfComplete();
  }

  /** Takes a sender's message. Each may come once on every socket. */
  obey(message) {
    if (this.#ending) return;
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
    if (type === 'stop') this.#stop = message;
    this.#stopIfComplete();
  }

  fail(cause) {
    this.#end({ type: 'liveLost', cause }, failure(cause));
  }

  /** Ends the call at the entries' mosques, which no longer follow this one. */
  dismissFollowers(entries) {
    for (const entry of entries)
      if (entry.state !== 'ended') Object.assign(entry, { state: 'ended', cause: 'centre_unlinked' });
    this.#tellServers({ type: 'dismiss', hubIds: entries.map(({ hubId }) => hubId) });
  }

  /** Messages between servers may have been lost, so their hubs are called again. */
  recallOtherServers() {
    for (const server of this.#servers) if (server !== this.#cluster.serverId) this.#servers.lose(server);
    this.#invite();
  }

  /** A server says that it holds some of the invited hubs, and has the frames before `total`. */
  takeOffer({ server, hubIds, total, offeredAtMs }) {
    const hubs = this.#wanted(hubIds).map(({ hubId, hasJoined }) => ({ hubId, resume: hasJoined }));
    if (hubs.length === 0) return;
    const sinceMs = this.#isUnderWay ? 0 : performance.now() - this.#startedAtMs;
    // On that server's clock, and counted from its offer, so that no delay on the way can make it later.
    const expiresAtMs = offeredAtMs + COMMAND_DEADLINE_MS - sinceMs;
    const lastWord = this.#ending?.lastWord;
    this.#servers.hear(server);
    this.#tell(server, {
      ...this.#framesFrom(total),
      type: 'call',
      plan: this.#plan,
      hubs,
      expiresAtMs,
      lastWord,
    });
  }

  /** A server says how its hubs have changed, and what one of them last reported. */
  takeNews({ server, changes, report }) {
    if (!this.#servers.has(server)) return;
    this.#servers.hear(server);
    const { own } = this.roll;
    const speaksForAll = ({ hubId }) => hubId === own.hubId || own.state !== 'sounding';
    for (const change of changes) {
      const entry = this.roll.note(server, change);
      if (entry?.state === 'connecting' || entry?.state === 'sounding') this.#accept();
      if (entry?.state === 'sounding' && speaksForAll(entry)) {
        this.#mode = change.mode;
        this.#figures = { ...this.#figures, received: change.received };
      }
      if (entry === own) this.#review();
    }
    if (changes.length > 0) this.#review();
    if (!report || !speaksForAll(report)) return;
    this.#figures = report;
    this.#report();
  }

  shutDown() {
    this.#close('server_lost');
    for (const sender of this.#senders) sender.dismiss();
  }

  get #isCall() {
    return this.roll.size > 1;
  }

  /** Some hub has taken it, from this relay or an earlier one. */
  get #isUnderWay() {
    return this.#isAccepted || this.#plan.resume;
  }

  /** Frames that need not be sent again. The hub may have had more through another server. */
  get #relayed() {
    return Math.max(this.#kept.total, this.#figures.received);
  }

  #skipTo(sequence) {
    if (sequence > this.#kept.total) this.#kept.dropBefore(sequence);
  }

  #framesFrom(wanted) {
    const { first, total } = this.#kept;
    const sequence = Math.min(Math.max(wanted, first), total);
    return { type: 'frames', sequence, packets: this.#kept.read(sequence, total - sequence), first };
  }

  #stopIfComplete() {
    if (!this.#stop || this.#stop.frames > this.#relayed) return;
    this.#end({ type: 'liveStop', skipAdhan: this.#stop.skipAdhan }, { reason: 'stopped', error: null });
  }

  #accept() {
    if (this.#isAccepted) return;
    this.#isAccepted = true;
    this.emit('accepted');
    this.#invite();
  }

  /** The centre's hub must take a call before a follower may begin it, and after the end no hub begins. */
  #wanted(hubIds) {
    const mayBegin = (entry) =>
      !this.#ending && (this.#isAccepted || (entry === this.roll.own && entry.state === 'invited'));
    return this.roll
      .absent(hubIds)
      .filter((entry) => (entry.hasJoined ? this.#plan.continuable : mayBegin(entry)));
  }

  #invite() {
    const isSenderAway = this.#announced && performance.now() - this.#senderHeardAtMs > PRESENT_MS;
    if (this.#isClosed || (isSenderAway && !this.#ending)) return;
    const hubIds = this.#wanted().map(({ hubId }) => hubId);
    const { key } = this.#plan;
    if (hubIds.length > 0)
      this.#cluster.spread(EVERY_AUDIENCE, { type: 'invite', key, server: this.#cluster.serverId, hubIds });
  }

  #tick() {
    if (!this.#ending) for (const sender of this.#senders) sender.dropIfDead?.();
    if (performance.now() - this.#startedAtMs > COMMAND_TIMEOUT_MS) this.roll.giveUpOnInvited();
    this.#servers.tick();
    this.#tellServers({ type: 'alive' });
    this.#invite();
    this.#review();
    // The sender must be able to tell a silent mosque from a silent link of its own.
    if (++this.#ticksSinceReport > 1 && this.#plan.continuable) this.#report();
  }

  #review() {
    if (this.#isClosed) return;
    if (this.#ending) return this.#closeIfQuiet();
    const { own } = this.roll;
    const hasStarted = this.#announced !== null || this.#plan.resume;
    if (this.roll.count('sounding') > 0) this.#soundedAtMs = performance.now();

    if (own.state === 'ended' && (!hasStarted || ENDS_A_CALL.includes(own.cause) || this.roll.isQuiet)) {
      const lastWord = own.error ? { type: 'liveLost', cause: 'centre_failed' } : { type: 'liveStop' };
      this.#end(lastWord, { reason: own.cause, error: own.error, stoppedByName: own.stoppedByName });
    } else if (own.state === 'away' && !(hasStarted && this.#plan.continuable)) {
      // Until its deadline, an unanswered command may still arrive and be carried out.
      const mayYetStart = !own.hasJoined && performance.now() <= this.#startedAtMs + COMMAND_DEADLINE_MS;
      if (!mayYetStart) this.#end({ type: 'liveLost', cause: 'centre_failed' }, failure('hub_unreachable'));
    } else if (performance.now() - this.#soundedAtMs > CONTINUE_MS) this.fail(own.cause ?? 'connect_timeout');
    else this.#announce(this.#standing(hasStarted));
  }

  /** What the senders should be told: `onAir`, `broken`, or null to leave it as it is. */
  #standing(hasStarted) {
    const { roll } = this;
    const waitedMs = performance.now() - this.#startedAtMs;
    if (!hasStarted) {
      const isWaiting = waitedMs < FOLLOWER_WAIT_MS && roll.count('invited', 'connecting') > 0;
      return roll.own.state === 'sounding' && !isWaiting ? 'onAir' : null;
    }
    if (roll.count('sounding') > 0) return 'onAir';
    const isAboutToSound = !this.#announced && waitedMs < PRESENT_MS && roll.own.state !== 'away';
    return this.#plan.continuable && !isAboutToSound ? 'broken' : null;
  }

  #announce(standing) {
    if (!standing || standing === this.#announced) return;
    this.#announced = standing;
    for (const sender of this.#senders) sender.hear(this.#announcement());
  }

  #announcement() {
    if (this.#announced === 'broken') return { type: 'broken', cause: this.roll.own.cause ?? 'server_lost' };
    // Each hub of a call is at a frame of its own, so a new relay asks for all that the sender has kept.
    const received = this.#isCall ? this.#kept.total : this.#figures.received;
    return { type: 'onAir', broadcastId: this.#plan.broadcastId, mode: this.#mode, received };
  }

  #report() {
    if (!this.#announced) return;
    this.#ticksSinceReport = 0;
    const audience = this.#isCall ? { sounding: this.roll.count('sounding'), total: this.roll.size } : null;
    const report = { ...this.#figures, type: 'report', relayed: this.#relayed, audience };
    for (const sender of this.#senders) sender.hear(report);
  }

  #end(lastWord, ended) {
    if (this.#ending || this.#isClosed) return;
    this.#ending = { lastWord, ended, atMs: performance.now() };
    this.#tellServers({ type: 'end', lastWord });
    this.#closeIfQuiet();
  }

  /** Nothing may sound after the speaker has been told that it ended. */
  #closeIfQuiet() {
    const { own } = this.roll;
    const isBeyondReach = !this.#plan.continuable && own.state === 'away';
    if (!this.roll.isQuiet && !isBeyondReach && performance.now() - this.#ending.atMs < CONTINUE_MS) return;
    this.#close('sender_lost');
    const ended = { type: 'ended', droppedMs: own.droppedMs, ...this.#ending.ended, ...this.#spoiledStop() };
    for (const sender of this.#senders) sender.hear(ended);
  }

  /** What to say instead of a clean end, if the one mosque did not play the last words. */
  #spoiledStop() {
    const { own } = this.roll;
    if (this.#isCall || this.#ending.ended.error || !own.hasJoined) return null;
    if (own.state === 'ended') return { reason: own.cause, error: own.error };
    const droppedMs = own.droppedMs + (this.#relayed - this.#figures.received) * FRAME_MS;
    return { ...failure(this.#plan.continuable ? 'server_lost' : 'hub_unreachable'), droppedMs };
  }

  #close(cause) {
    if (this.#isClosed) return;
    clearInterval(this.#timer);
    this.#tellServers({ type: 'leave', cause });
    this.#isClosed = true;
    this.emit('close');
  }

  #tellServers(message) {
    if (!this.#isClosed) for (const server of this.#servers) this.#tell(server, message);
  }

  #tell(server, message) {
    message.key = this.#plan.key;
    message.server = this.#cluster.serverId;
    this.#cluster.tell(audiencesOn(server), message);
  }
}
