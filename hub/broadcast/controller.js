import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { object, string } from 'yup';
import { transition } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';

const errorSchema = object({ code: string().required(), message: string().required() });

/**
 * Owns the broadcast state and the standing error, and moves them only by the table in core/broadcastState.js.
 * Callers check first that they may: hub/commands.js and liveDesk.js for people, the scheduler for the adhan.
 *
 * Emits `change`; `broken` and `over` with a broadcast and how it ended; and, for the scheduler, `calledLive` and
 * `adhanEnded`.
 */
export class BroadcastController extends EventEmitter {
  #createBroadcast;
  #log;
  #mode;
  #amplifier;
  #time;
  #clock;
  #error;
  /** While the broadcast is broken and may be continued: `{ outcome, timer, amplifierHold }`. */
  #break = null;

  /** The Broadcast that is running or may be continued, or null. */
  broadcast = null;
  /** Resolves to the cause of its failure, or null, when the latest broadcast is off the air. */
  offAir = Promise.resolve(null);

  constructor({ createBroadcast, log, mode, amplifier, store, time, clock }) {
    super();
    this.#createBroadcast = createBroadcast;
    this.#log = log;
    this.#mode = mode;
    this.#amplifier = amplifier;
    this.#time = time;
    this.#clock = clock;
    this.#error = store.fact('error', null, errorSchema);
    this.state = this.#error.value ? 'error' : 'idle';
  }

  get isBroken() {
    return this.#break !== null;
  }

  get running() {
    return this.isBroken ? null : this.broadcast;
  }

  get error() {
    if (this.state !== 'error') return null;
    const error = this.#error.value;
    return { ...error, continuable: this.isBroken && error.broadcastId === this.broadcast.plan.id };
  }

  /** What the scheduler needs to know of whoever has the outputs. A recording marked as the adhan counts as live. */
  get holder() {
    if (!this.broadcast) return null;
    const { plan, source, skip, hasSounded, isEnding } = this.broadcast;
    return {
      kind: skip.prayer ? 'live' : plan.kind,
      // A download may be long, so the adhan does not wait for one.
      category: plan.recording && source.downloadPercent == null ? plan.recording.category : null,
      userId: plan.userId,
      adhan: plan.adhan,
      calledPrayer: skip.calledPrayer,
      hasSounded,
      isEnding,
    };
  }

  /** Logs the end of a broadcast that a crash or a power cut interrupted, at the last moment it was known alive. */
  recover() {
    const { record } = this.#log;
    if (!record) return;
    if (record.calledAdhan) this.emit('calledLive', record.calledAdhan, record.userId);
    if (!record.isBroken) {
      // Once an adhan is committed and its time has come, its first sound may have come just before the cut.
      const isStillAhead = record.dueMs > this.#time.now() && this.#time.isTrusted;
      const cannotHaveSounded = !record.hasSounded && (record.isCommitted === false || isStillAhead);
      const [cause, failure] = cannotHaveSounded ? ['not_due', null] : ['hub_restarted', 'hub_restarted'];
      this.#log.ended({ cause, atMs: record.aliveAtMs, elapsedMs: record.elapsedMs });
      this.state = 'connecting';
      this.#leaveAir({ cause, failure, atMs: record.aliveAtMs });
    }
    this.#log.close();
  }

  /** Resolves to null at the first sound, or as `offAir` does if it ends before any. */
  start(plan) {
    if (this.isBroken) this.#release();
    this.state = transition(this.state, startEvent(plan));
    this.#log.open(plan);
    const broadcast = (this.broadcast = this.#createBroadcast(plan));
    broadcast.on('onAir', () => {
      if (this.state === 'connecting') this.#move(plan.kind === 'live' ? 'liveReady' : 'playReady');
    });
    broadcast.on('change', () => {
      if (this.isBroken && broadcast.verdict) this.#release();
      this.emit('change');
    });
    this.#air();
    return Promise.race([once(broadcast, 'sounding').then(() => null), this.offAir]);
  }

  callAdhan({ recording, volume, adhan }) {
    this.start({ id: randomUUID(), kind: 'adhan', userId: null, userName: null, recording, volume, adhan });
  }

  /** Notes on disk that the adhan is about to sound. Resolves as the store's `save` does. */
  commitAdhan() {
    return this.#log.amend({ isCommitted: true });
  }

  /** Continues the broken broadcast. At a follower the break left no error, and an earlier one stays. */
  resume() {
    const { centre } = this.broadcast.plan;
    this.#endBreak();
    if (!centre) this.#error.set(null);
    this.state = transition(this.state, centre ? 'centreCalls' : 'resume');
    this.#log.continuing();
    this.#air();
  }

  cut(cause) {
    this.broadcast?.cut(cause);
  }

  acknowledge() {
    if (this.error.continuable) this.#release();
    this.#move('acknowledge');
    return this.#error.set(null);
  }

  #air() {
    this.#log.amend({ mode: this.#mode.current });
    this.offAir = this.broadcast.air(this.#mode.outputs).then((outcome) => {
      this.#leaveAir(outcome);
      if (outcome.isContinuable && !this.broadcast.verdict) this.#beginBreak(outcome);
      else this.#release(outcome);
      return outcome.failure;
    });
    this.emit('change');
  }

  #leaveAir({ cause, failure, isOwnFault, atMs = this.#time.now() }) {
    const { record } = this.#log;
    const { kind, broadcastId, userId, centreName } = record;
    // Nobody may be at a follower to acknowledge, so only what needs mending there stands as an error.
    if (failure && !this.#error.value && (centreName === undefined || isOwnFault)) {
      const at = new Date(atMs).toISOString();
      this.#error.set({ ...new Refusal(failure).toJSON(), at, broadcastId, userId });
    }
    if (kind === 'adhan') this.emit('adhanEnded', { ...record, cause, failure });
    this.#move(this.#error.value ? 'fail' : 'end');
  }

  #beginBreak(outcome) {
    const { source, status } = this.broadcast;
    this.#break = {
      outcome,
      timer: this.#clock.setTimeout(() => this.#release(), source.msLeftToContinue),
      amplifierHold: status.outputs.includes('speaker') ? this.#amplifier.hold() : null,
    };
    this.#log.amend({ isBroken: true });
    this.emit('broken', this.broadcast, outcome);
  }

  #endBreak() {
    this.#clock.clearTimeout(this.#break?.timer);
    this.#break?.amplifierHold?.release();
    this.#break = null;
  }

  /** The broadcast is over for good, and the outputs are free. */
  #release(outcome = this.#break.outcome) {
    const { broadcast } = this;
    const { plan, skip, hasSounded } = broadcast;
    const wasCompleted = hasSounded && ['stopped', null].includes(outcome.cause);
    const calledAdhan = (wasCompleted || skip.calledPrayer) && skip.ticked;
    if (calledAdhan) this.emit('calledLive', calledAdhan, plan.userId);
    this.#endBreak();
    this.#log.close();
    this.broadcast = null;
    broadcast.removeAllListeners();
    this.emit('over', broadcast, outcome);
    this.emit('change');
  }

  #move(event) {
    this.state = transition(this.state, event);
    this.emit('change');
  }
}

function startEvent({ adhan, centre }) {
  if (adhan) return 'adhanDue';
  return centre ? 'centreCalls' : 'start';
}
