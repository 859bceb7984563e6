import { CONNECT_TIMEOUT_MS, LIVE_LIMIT_MS, STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';
import { framePacket, frameSequence } from '../../core/wire.js';
import { sleep } from '../time/clock.js';

/** How often the key is read back and the time limits are checked. */
export const WATCH_MS = 1000;
/** A watch that comes this late means that the hub itself stood still. */
const FROZEN_MS = 4000;
/** Allows for the radio's answer, so that the lead-in is over when an adhan is due. */
const KEYING_MS = 400;
const DUE_STEP_MS = 100;
/** The longest that playing out a full buffer can take. */
const DRAIN_MS = STALL_TIMEOUT_MS + 1000;

const NO_SOUND = { soundedMs: 0, failure: null };

/**
 * One sound on one output, from warming up to unkeying. Whatever ends it, `done` resolves only once the output
 * is silent and the unkey has been tried, with `{ cause, failure, sounded, ...the sound's figures }`.
 * `cause` is the refusal code of why it ended, or null at a recording's own end. `failure` is what a broadcast
 * that ends must report besides: an amplifier that did not come on, or a transmitter that did not unkey.
 */
export class Airing {
  #plan;
  #parts;
  #events;
  #sound = null;
  #cause = null;
  #failure = null;
  #sounded = false;
  #isCut = false;
  #signalCut;
  #cutSignal = new Promise((resolve) => (this.#signalCut = resolve));
  #startedMs;
  #onAirMs = null;
  #endingMs = null;
  #lastFrameMs;
  #lastWatchMs;
  #received = 0;
  #wasKeyed = false;
  #isKeyed = false;
  #timer;

  /**
   * @param plan { kind, output, recording?, skipSec?, adhan? }, with `adhan` as the scheduler makes it
   * @param parts { audio, keyer, amplifier, cache, clock, logger, leadInMs, tailMs }
   * @param events { onAir(), onSounding(), onReport(report), onSilent(outcome) }
   */
  constructor(plan, parts, events) {
    this.#plan = plan;
    this.#parts = parts;
    this.#events = events;
    this.#startedMs = this.#lastWatchMs = parts.clock.uptime();
    this.done = this.#run();
  }

  get elapsedMs() {
    return this.#onAirMs === null ? null : Math.round(this.#parts.clock.uptime() - this.#onAirMs);
  }

  get isEnding() {
    return this.#endingMs !== null;
  }

  push(frame) {
    if (this.#onAirMs === null || this.isEnding) return;
    if (frameSequence(frame) !== this.#received) {
      // Until frame 0, it is one of the broadcast before that was still on its way.
      if (this.#received > 0) this.finish('bad_frame');
      return;
    }
    this.#received += 1;
    this.#lastFrameMs = this.#parts.clock.uptime();
    this.#sound.push(framePacket(frame));
  }

  /** Ends after playing out the live sound that has arrived. */
  finish(cause) {
    if (this.isEnding) return;
    if (this.#plan.kind !== 'live' || this.#onAirMs === null) return this.cut(cause);
    this.#cause = cause;
    this.#endingMs = this.#parts.clock.uptime();
    this.#sound.finish();
  }

  /** Ends at once. */
  cut(cause) {
    if (this.#isCut) return;
    this.#isCut = true;
    this.#cause = cause;
    this.#endingMs ??= this.#parts.clock.uptime();
    this.#sound?.cut();
    this.#signalCut();
  }

  async #run() {
    const { amplifier, clock, logger } = this.#parts;
    const hold = this.#plan.output === 'speaker' ? amplifier.hold() : null;
    this.#timer = clock.setTimeout(() => this.#watch(), WATCH_MS);
    try {
      await this.#connect(hold);
      this.#throwIfCut();
      this.#onAirMs = this.#lastFrameMs = clock.uptime();
      this.#sound.begin();
      this.#events.onAir();
    } catch (error) {
      if (!(error instanceof Refusal)) logger.error({ err: error }, 'A broadcast could not start');
      this.cut(Refusal.from(error).code);
    }
    const { failure: soundFailure, ...figures } = (await this.#sound?.done) ?? NO_SOUND;
    if (soundFailure === 'file_unreadable') this.#parts.cache.verify(this.#plan.recording);
    // Settles the cause, so that nothing which happens during the tail changes it.
    this.cut(soundFailure ?? this.#cause);
    clock.clearTimeout(this.#timer);
    const outcome = { ...figures, cause: this.#cause, sounded: this.#sounded };
    this.#events.onSilent(outcome);
    await this.#unkey();
    hold?.release();
    return { ...outcome, failure: this.#failure };
  }

  async #connect(hold) {
    const { adhan, output } = this.#plan;
    const { audio, clock, keyer, leadInMs } = this.#parts;
    if (output === 'radio' && !keyer) throw new Refusal('no_transmitter');

    const source = await this.#unlessCut(this.#source());
    this.#throwIfCut();
    this.#sound = audio.prepare({
      output,
      source,
      onSounding: () => {
        this.#sounded = true;
        this.#events.onSounding();
      },
      onReport: (report) =>
        this.#events.onReport({
          ...report,
          received: this.#received,
          remainingMs: Math.max(0, LIVE_LIMIT_MS - this.elapsedMs),
        }),
    });
    await this.#unlessCut(this.#sound.ready);

    if (output === 'radio') {
      await this.#untilDue(leadInMs + KEYING_MS);
      this.#wasKeyed = true;
      await this.#unlessCut(keyer.key());
      this.#isKeyed = true;
      await this.#unlessCut(sleep(clock, leadInMs));
    } else if (!(await this.#unlessCut(hold.isWarm))) {
      // Someone may have switched the amplifier on by hand, so an adhan is still worth sounding.
      if (!adhan) throw new Refusal('amplifier_failed');
      this.#failure = 'amplifier_failed';
    }

    if (adhan) await this.#unlessCut(adhan.claimed);
    await this.#untilDue(0);
    if (output === 'radio' && clock.uptime() - this.#lastWatchMs > FROZEN_MS)
      throw new Refusal('hub_stalled');
    if (this.#isConnectingTooLong()) throw new Refusal('connect_timeout');
  }

  async #source() {
    const { kind, recording, skipSec = 0 } = this.#plan;
    if (!recording) return { kind };
    const path = await this.#parts.cache.fetch(recording);
    // Durations are whole seconds, so an untrimmed end would lose up to a second of the last word.
    const endSec = recording.trimEndSec < recording.durationSec ? recording.trimEndSec : null;
    return { kind: 'file', path, startSec: recording.trimStartSec + skipSec, endSec };
  }

  /** Asks again at every step, since the clock or the settings may move the adhan meanwhile. */
  async #untilDue(earlyByMs) {
    for (;;) {
      this.#throwIfCut();
      const waitMs = this.#plan.adhan ? this.#plan.adhan.msUntilDue() - earlyByMs : 0;
      if (waitMs === Infinity) throw new Refusal('not_due');
      if (waitMs <= 0) return;
      await sleep(this.#parts.clock, Math.min(waitMs, DUE_STEP_MS));
      this.#startedMs = this.#parts.clock.uptime();
    }
  }

  async #unlessCut(promise) {
    const value = await Promise.race([promise, this.#cutSignal]);
    this.#throwIfCut();
    return value;
  }

  /** Also needed right after an await: a cut can come between a promise settling and its caller going on. */
  #throwIfCut() {
    if (this.#isCut) throw new Refusal(this.#cause);
  }

  #isConnectingTooLong() {
    return this.#onAirMs === null && this.#parts.clock.uptime() - this.#startedMs >= CONNECT_TIMEOUT_MS;
  }

  #watch() {
    const { clock } = this.#parts;
    const nowMs = clock.uptime();
    const hasFrozen = nowMs - this.#lastWatchMs > FROZEN_MS;
    const blame = (cause) => (hasFrozen ? 'hub_stalled' : cause);
    this.#lastWatchMs = nowMs;
    let nextWatchMs = WATCH_MS;

    if (this.#isConnectingTooLong()) this.cut(blame('connect_timeout'));
    if (this.#plan.kind === 'live' && this.#onAirMs !== null) {
      const untilStallMs = this.#lastFrameMs + STALL_TIMEOUT_MS - nowMs;
      if (this.elapsedMs >= LIVE_LIMIT_MS) this.finish('time_limit');
      if (this.isEnding && nowMs - this.#endingMs >= DRAIN_MS) this.cut(this.#cause);
      if (!this.isEnding && untilStallMs <= 0) this.cut(blame('sender_stalled'));
      if (untilStallMs > 0) nextWatchMs = Math.min(WATCH_MS, Math.ceil(untilStallMs));
    }
    if (this.#isKeyed) this.#readKeyBack(blame);
    this.#timer = clock.setTimeout(() => this.#watch(), nextWatchMs);
  }

  async #readKeyBack(blame) {
    this.#isKeyed = false; // Until the answer, so that a slow radio is not asked twice at once.
    try {
      this.#isKeyed = await this.#parts.keyer.isKeyed();
      if (!this.#isKeyed) this.cut(blame('radio_dropped'));
    } catch (error) {
      this.cut(blame(Refusal.from(error).code));
    }
  }

  async #unkey() {
    const { clock, keyer, tailMs } = this.#parts;
    if (!this.#wasKeyed) return;
    if (this.#sounded) await sleep(clock, tailMs);
    // The keyer goes on trying by itself.
    await keyer.unkey().catch(() => (this.#failure = 'radio_not_unkeyed'));
  }
}
