import { EventEmitter } from 'node:events';
import { transition } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';
import { Broadcast } from './broadcast.js';
import { endEntry, failureEntry, isFailure, soundingEntry } from './broadcastLog.js';

/**
 * Owns the broadcast state, and moves it only by the table in core/broadcastState.js. Callers check first that
 * they may: hub/commands.js for people, the scheduler for the adhan.
 *
 * Emits `change`, `live` with a message for the live sender, and `adhanEnded` with its record, `cause` and `failure`.
 */
export class BroadcastController extends EventEmitter {
  #store;
  #outbox;
  #time;
  #parts;
  #stoppedBy = null;

  /** The running Broadcast, or null. */
  current = null;
  /** Resolves when the latest broadcast is over. */
  ended = Promise.resolve(null);

  constructor({ store, outbox, time, ...parts }) {
    super();
    this.#store = store;
    this.#outbox = outbox;
    this.#time = time;
    this.#parts = parts;
    this.state = store.state.error ? 'error' : 'idle';
  }

  get hasSounded() {
    return Boolean(this.#record?.hasSounded);
  }

  /** Closes the books on a broadcast that a crash or a power cut interrupted. */
  recover() {
    const record = this.#record;
    if (!record) return;
    // Once an adhan is committed and its time has come, its first sound may have come just before the cut.
    const isStillAhead = record.dueMs > this.#time.now() && this.#time.isTrusted;
    const cannotHaveSounded = !record.hasSounded && (record.isCommitted === false || isStillAhead);
    this.state = 'connecting';
    this.#close({ cause: cannotHaveSounded ? 'not_due' : 'hub_restarted' });
  }

  /**
   * @param request { id, kind, userId, userName, recording?, adhan? }
   * @returns a promise of null at the first sound, or of the error (or null) if it ends before any
   */
  start(request) {
    const { kind, userId, recording, adhan } = request;
    const { state } = this.#store;
    this.state = transition(this.state, adhan ? 'adhanDue' : 'start');
    this.#stoppedBy = null;
    state.onAir = {
      kind,
      userId,
      title: recording?.title,
      mode: state.mode,
      hasSounded: false,
      ...adhan?.record,
    };
    this.#store.save();

    let signalSounding;
    const sounding = new Promise((resolve) => (signalSounding = resolve));
    const tellSender = (message) =>
      kind === 'live' && this.emit('live', { broadcastId: request.id, ...message });
    let radioFailure = null;
    const plan = { ...request, output: state.mode === 'radio' ? 'radio' : 'speaker' };
    const broadcast = new Broadcast(plan, this.#parts, {
      onAir: () => {
        if (this.state === 'connecting') this.#move(kind === 'live' ? 'liveReady' : 'playReady');
        tellSender({ type: 'onAir', mode: state.mode });
      },
      onSounding: () => {
        this.#logFirstSound();
        signalSounding(null);
      },
      onReport: (report) => tellSender({ type: 'report', ...report }),
      onRadioFailure: (cause) => {
        radioFailure = cause;
        this.#outbox.add(failureEntry(this.#record, cause));
        this.#record.mode = 'internet';
        this.emit('change');
      },
    });
    this.current = broadcast;
    this.ended = broadcast.done.then((outcome) => {
      const error = this.#close({ ...outcome, elapsedMs: broadcast.status.elapsedMs, radioFailure });
      tellSender({ type: 'ended', reason: error?.code ?? outcome.cause, error });
      return error;
    });
    this.emit('change');
    return Promise.race([sounding, this.ended]);
  }

  /** Notes on disk that the adhan is about to sound. Resolves as the store's `save` does. */
  commitAdhan() {
    this.#record.isCommitted = true;
    return this.#store.save();
  }

  /** Lets live sound that has arrived play out. */
  stop(cause, userId = null) {
    if (!this.current || this.current.status.ending) return;
    this.#stoppedBy = userId;
    this.current.finish(cause);
    this.emit('change');
  }

  cut(cause) {
    this.current?.cut(cause);
  }

  acknowledge() {
    this.#store.state.error = null;
    this.#move('acknowledge');
    return this.#store.save();
  }

  get #record() {
    return this.#store.state.onAir;
  }

  #logFirstSound() {
    if (this.#record.hasSounded) return;
    this.#record.hasSounded = true;
    this.#outbox.add(soundingEntry(this.#record));
    this.emit('change');
  }

  /** Logs the end and leaves the broadcast states. Returns the broadcast's own failure, if it had one. */
  #close({ failure, radioFailure, ...outcome }) {
    const { state } = this.#store;
    const record = this.#record;
    const last = endEntry(record, { ...outcome, stoppedBy: this.#stoppedBy });
    if (last) this.#outbox.add(last);
    if (failure && failure !== outcome.cause) this.#outbox.add(failureEntry(record, failure));

    const endedSilent = outcome.cause === null && !record.hasSounded;
    const ownCause = endedSilent ? 'no_sound' : outcome.cause;
    const cause = isFailure(ownCause) ? ownCause : (radioFailure ?? failure);
    const error = cause ? new Refusal(cause).toJSON() : null;
    if (error) state.error ??= { ...error, at: new Date(this.#time.now()).toISOString() };
    if (record.kind === 'adhan') this.emit('adhanEnded', { ...record, cause: outcome.cause, failure: cause });

    state.onAir = this.current = null;
    this.#store.save();
    this.#move(state.error ? 'fail' : 'end');
    return error;
  }

  #move(event) {
    this.state = transition(this.state, event);
    this.emit('change');
  }
}
