import { EventEmitter } from 'node:events';
import { isBreak, isFailure } from './causes.js';
import { LiveLimits } from './liveLimits.js';
import { WATCH_MS } from './watch.js';

/** A radio that drops is found out only at the next watch, so the speaker repeats what nobody heard. */
const REPEAT_MS = 2 * WATCH_MS;

/**
 * One broadcast, through all its airings. There is more than one when it is continued after a break, or when an
 * adhan's radio fails and the speaker output takes over.
 *
 * Emits `onAir`, `sounding`, `report` with the figures for its sender, and `change`.
 */
export class Broadcast extends EventEmitter {
  #createAiring;
  #log;
  #clock;
  #airing;
  #limits = null;
  #onAirSinceMs = null;
  #lastReport = {};

  /** Causes of the outputs that have failed since the last `air`. */
  faults = [];
  hasSounded = false;
  /** `{ cause, stopper }`, once a person or a rule has ended it for good. */
  verdict = null;

  /**
   * @param plan { id, kind, userId, userName, recording?, adhan?, signIn?, continuable?, centre?, audience? }
   * @param createAiring (outputs, events) → Airing
   */
  constructor({ plan, source, skip, createAiring, log, clock }) {
    super();
    this.plan = plan;
    this.source = source;
    this.skip = skip;
    this.#createAiring = createAiring;
    this.#log = log;
    this.#clock = clock;
  }

  /** Whether its sound comes from the server as frames. */
  get isStreamed() {
    return Boolean(this.plan.signIn);
  }

  get isOnAir() {
    return this.#airing.isOnAir && !this.isEnding;
  }

  get isEnding() {
    return this.#airing.isEnding;
  }

  get status() {
    const { id, kind, userId, userName, recording, adhan, centre, audience } = this.plan;
    const { outputs } = this.#airing;
    const { durationSec = null, trimStartSec = 0, trimEndSec = durationSec } = recording ?? {};
    return {
      id,
      kind,
      userId,
      userName,
      title: recording?.title ?? null,
      recordingId: recording && !centre ? recording.id : null,
      prayer: adhan?.prayer ?? null,
      output: outputs[0],
      outputs,
      centreName: centre?.name ?? null,
      audience: audience ?? null,
      downloadPercent: this.source.downloadPercent ?? null,
      elapsedMs: this.#elapsedMs,
      durationSec: recording ? trimEndSec - trimStartSec : null,
      ending: this.isEnding,
    };
  }

  /**
   * Sounds until it ends or breaks, and logs that. Resolves to `{ cause, failure, isOwnFault, isContinuable }`:
   * why it ended, the cause to show as an error if there is one, and whether that lies with this hub's outputs.
   */
  async air(outputs) {
    this.faults = [];
    this.#airOn(outputs);
    await this.#airing.done;
    // By now the speaker output may have taken over.
    const { cause, hasLostOutlets, delayMs } = await this.#airing.done;

    const isContinuable =
      Boolean(this.plan.continuable) && isBreak(cause) && !this.verdict && this.source.msLeftToContinue > 0;
    const stopper = cause === 'stopped' ? this.verdict?.stopper : null;
    this.#log.ended({ cause, stopper, isContinuable, delayMs, ...this.#figures() });
    const ownCause = cause === null && !this.hasSounded ? 'no_sound' : cause;
    const failure = isFailure(ownCause) ? ownCause : (this.faults[0] ?? null);
    return { cause, failure, isOwnFault: hasLostOutlets || this.faults.includes(failure), isContinuable };
  }

  /** Lets frames that have arrived play out. `stopper` is the member who asked, if one did. */
  stop(cause, stopper = null) {
    if (!isBreak(cause)) this.verdict ??= { cause, stopper };
    this.#airing.finish(cause);
    this.emit('change');
  }

  cut(cause) {
    this.#airing.cut(cause);
    if (this.verdict) return;
    this.verdict = { cause, stopper: null };
    this.emit('change');
  }

  tickSkip(prayer) {
    this.skip.prayer = prayer;
    this.#recordSkip();
    this.emit('change');
  }

  someoneIsThere() {
    this.#limits?.someoneIsThere();
  }

  /** In the log, one broadcast ends and the next begins. The sound goes on. */
  renew() {
    if (this.verdict || !this.#limits?.renew()) return;
    if (this.isOnAir && this.#log.record.hasSounded)
      this.#log.renewed({ delayMs: this.#lastReport.bufferMs, ...this.#figures(this.#lastReport) });
    this.#onAirSinceMs = this.#clock.uptime();
    this.emit('renewed');
  }

  get #elapsedMs() {
    return this.#onAirSinceMs === null ? null : Math.round(this.#clock.uptime() - this.#onAirSinceMs);
  }

  #figures(report) {
    return { elapsedMs: this.#elapsedMs, ...(this.isStreamed && this.source.lossesWith(report)) };
  }

  #airOn(outputs) {
    this.#lastReport = {};
    this.#airing = this.#createAiring(outputs, {
      onAir: () => this.#onAir(),
      onSounding: () => this.#onSounding(),
      onReport: (report) => this.isStreamed && this.#onReport(report),
      onRound: () => this.#onRound(),
      onStall: (cause) => this.stop(this.#limits?.reached ?? cause),
      onFault: (output, cause) => this.#onFault(output, cause),
      onSilent: (outcome) => outputs.includes('speaker') || this.#fallBackToSpeaker(outcome),
    });
    this.#airing.start();
  }

  #onAir() {
    const [{ kind, centre }, clock] = [this.plan, this.#clock];
    this.#onAirSinceMs ??= clock.uptime();
    if (this.source.skippedMs) this.#onAirSinceMs = clock.uptime() - this.source.skippedMs;
    if (kind === 'live') this.#limits ??= new LiveLimits({ isFollower: Boolean(centre), clock });
    this.emit('onAir');
  }

  #onSounding() {
    this.hasSounded = true;
    this.#log.sounded(this.#elapsedMs);
    this.emit('sounding');
    this.emit('change');
  }

  #onReport(report) {
    const voicedMs = report.voicedMs - (this.#lastReport.voicedMs ?? 0);
    this.#lastReport = report;
    if (voicedMs > 0) {
      this.someoneIsThere();
      this.skip.countVoice(voicedMs);
      this.#recordSkip();
    }
    const { remainingMs, silentEndsInMs = null } = this.#limits ?? {};
    this.emit('report', {
      ...report,
      ...this.source.lossesWith(report),
      received: this.source.received,
      skippedAdhan: this.skip.prayer,
      remainingMs,
      silentEndsInMs,
      warnings: [
        ...this.faults.toReversed(),
        ...report.warnings,
        ...(silentEndsInMs === null ? [] : ['nobody_speaking']),
      ],
    });
  }

  #onRound() {
    if (this.isOnAir) this.#log.stillOnAir(this.#elapsedMs);
    if (this.#limits?.reached && !this.verdict) this.stop(this.#limits.reached);
    if (this.source.downloadPercent != null) this.emit('change');
  }

  #onFault(output, cause) {
    this.faults.push(cause);
    this.#log.fault(output, cause);
    this.emit('change');
  }

  /** An adhan that was called live stays called after a power cut. */
  #recordSkip() {
    const { calledPrayer } = this.skip;
    if (calledPrayer !== (this.#log.record.calledPrayer ?? null))
      this.#log.amend({ calledPrayer, calledAdhan: calledPrayer && this.skip.ticked });
  }

  /** Does not wait for the unkey, since a radio that has failed is slow to answer. */
  #fallBackToSpeaker({ cause, hasLostOutlets, hasJustThawed, soundedMs }) {
    if (!this.plan.adhan || !hasLostOutlets || this.verdict) return;
    // After a freeze the adhan may be long past, and calling it again would mislead.
    if (hasJustThawed && soundedMs > 0) return;
    this.source.skippedMs = Math.max(0, Math.round(soundedMs - REPEAT_MS));
    this.#airOn(['speaker']);
    this.#onFault('radio', cause);
    this.#log.amend({ mode: 'internet' });
  }
}
