import { CONNECT_TIMEOUT_MS, STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { Refusal } from '../../core/refusal.js';
import { framePacket } from '../../core/protocol/frames.js';
import { sleep, within } from '../time/clock.js';
import { LiveFeed } from './liveFeed.js';
import { Transmission } from './transmission.js';

/** How often the key is read back and the time limits are checked. */
export const WATCH_MS = 1000;
/** A watch that comes this late means that the hub itself stood still. */
const FROZEN_MS = 4000;
/** Allows for the radio's answer, so that the lead-in is over when an adhan is due. */
const KEYING_MS = 400;
/** The least that an adhan waits for the disk and for the amplifier's relay. Neither may hold it up for longer. */
const PATIENCE_MS = 1500;
const DUE_STEP_MS = 250;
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
  #transmission;
  #sound = null;
  #feed = null;

  #cause = null;
  #failure = null;
  #sounded = false;
  #isCut = false;
  #signalCut;
  #cutSignal = new Promise((resolve) => (this.#signalCut = resolve));

  // Moments, as uptimes.
  #connectingSinceMs;
  #onAirMs = null;
  #endingMs = null;
  #lastWatchMs;
  #lastThawMs = -Infinity;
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
    this.#transmission = new Transmission(parts, (cause) => this.#cutBlamingFreeze(cause));
    this.#connectingSinceMs = this.#lastWatchMs = this.#nowMs;
    this.done = this.#run();
  }

  get elapsedMs() {
    return this.#onAirMs === null ? null : Math.round(this.#nowMs - this.#onAirMs);
  }

  get isEnding() {
    return this.#endingMs !== null;
  }

  push(frame) {
    if (!this.#feed || this.isEnding) return;
    if (this.#feed.accept(frame)) this.#sound.push(framePacket(frame));
    // Until frame 0, it is one of the broadcast before that was still on its way.
    else if (this.#feed.received > 0) this.finish('bad_frame');
  }

  /** Ends after playing out the live sound that has arrived. */
  finish(cause) {
    if (this.isEnding) return;
    if (!this.#feed) return this.cut(cause);
    this.#cause = cause;
    this.#endingMs = this.#nowMs;
    this.#sound.finish();
  }

  /** Ends at once. */
  cut(cause) {
    if (this.#isCut) return;
    this.#isCut = true;
    this.#cause = cause;
    this.#endingMs ??= this.#nowMs;
    this.#sound?.cut();
    this.#signalCut();
  }

  get #nowMs() {
    return this.#parts.clock.uptime();
  }

  async #run() {
    const { amplifier, clock, logger } = this.#parts;
    const hold = this.#plan.output === 'speaker' ? amplifier.hold() : null;
    this.#timer = clock.setTimeout(() => this.#watch(), WATCH_MS);
    try {
      await this.#connect(hold);
      this.#begin();
    } catch (error) {
      if (!(error instanceof Refusal)) logger.error({ err: error }, 'A broadcast could not start');
      this.cut(Refusal.from(error).code);
    }
    const outcome = await this.#untilSilent();
    clock.clearTimeout(this.#timer);
    this.#events.onSilent(outcome);
    if (!(await this.#transmission.unkey({ withTail: this.#sounded }))) this.#failure = 'radio_not_unkeyed';
    hold?.release();
    return { ...outcome, failure: this.#failure };
  }

  async #connect(hold) {
    const { adhan, output } = this.#plan;
    if (output === 'radio' && !this.#parts.keyer) throw new Refusal('no_transmitter');
    await Promise.all([
      this.#prepareSound().then(() => (hold ? this.#warmUp(hold) : this.#keyUp())),
      adhan && this.#commitAdhan(),
    ]);
    await this.#untilDue(0);
  }

  async #prepareSound() {
    const source = await this.#unlessCut(this.#source());
    this.#throwIfCut();
    this.#sound = this.#parts.audio.prepare({
      output: this.#plan.output,
      source,
      onSounding: () => {
        this.#sounded = true;
        this.#events.onSounding();
      },
      onReport: (report) => {
        const feed = this.#feed;
        if (feed)
          this.#events.onReport({ received: feed.received, remainingMs: feed.remainingMs, ...report });
      },
    });
    await this.#unlessCut(this.#sound.ready);
  }

  async #source() {
    const { kind, recording, skipSec = 0 } = this.#plan;
    if (!recording) return { kind };
    const path = await this.#parts.cache.fetch(recording);
    // Durations are whole seconds, so an untrimmed end would lose up to a second of the last word.
    const endSec = recording.trimEndSec < recording.durationSec ? recording.trimEndSec : null;
    return { kind: 'file', path, startSec: recording.trimStartSec + skipSec, endSec };
  }

  async #keyUp() {
    const { clock, keyer, leadInMs } = this.#parts;
    // Found out now, a dead radio leaves the speaker output time to warm up.
    if (this.#msUntilDue() > leadInMs + KEYING_MS) await this.#unlessCut(keyer.check());
    await this.#untilDue(leadInMs + KEYING_MS);
    this.#throwIfCut();
    await this.#unlessCut(this.#transmission.key());
    await this.#unlessCut(sleep(clock, leadInMs));
  }

  async #warmUp({ isOn, isWarm }) {
    const { adhan } = this.#plan;
    const answer = adhan ? within(this.#parts.clock, Math.max(PATIENCE_MS, this.#msUntilDue()), isOn) : isOn;
    if (await this.#unlessCut(answer)) return this.#unlessCut(isWarm);
    // Someone may have switched the amplifier on by hand, so an adhan is still worth sounding.
    if (!adhan) throw new Refusal('amplifier_failed');
    this.#failure = 'amplifier_failed';
  }

  /** As late as can be, since a power cut from here on leaves nobody knowing whether it sounded. */
  async #commitAdhan() {
    await this.#untilDue(PATIENCE_MS);
    this.#throwIfCut();
    await this.#unlessCut(within(this.#parts.clock, PATIENCE_MS, this.#plan.adhan.commit()));
  }

  #begin() {
    this.#throwIfCut();
    if (this.#hasFrozenWhileKeyed()) throw new Refusal('hub_stalled');
    if (this.#isConnectingTooLong()) throw new Refusal('connect_timeout');
    this.#onAirMs = this.#nowMs;
    if (this.#plan.kind === 'live') this.#feed = new LiveFeed(this.#parts.clock);
    this.#sound.begin();
    this.#events.onAir();
  }

  async #untilSilent() {
    const { failure, ...figures } = (await this.#sound?.done) ?? NO_SOUND;
    if (failure === 'file_unreadable') this.#parts.cache.verify(this.#plan.recording);
    // A recording plays on through a freeze, perhaps to its end, into a transmitter that the guard has unkeyed.
    if (!this.#isCut && this.#hasFrozenWhileKeyed()) await this.#transmission.readBack();
    // Settles the cause, so that nothing which happens during the tail changes it.
    this.cut(failure ?? this.#cause);
    return { ...figures, cause: this.#cause, sounded: this.#sounded };
  }

  #msUntilDue() {
    const waitMs = this.#plan.adhan?.msUntilDue() ?? 0;
    if (waitMs === Infinity) throw new Refusal('not_due');
    return waitMs;
  }

  /** Asks again at every step, since the clock or the settings may move the adhan meanwhile. */
  async #untilDue(earlyByMs) {
    while (!this.#isCut) {
      const waitMs = this.#msUntilDue() - earlyByMs;
      if (waitMs <= 0) return;
      await sleep(this.#parts.clock, Math.min(waitMs, DUE_STEP_MS));
      this.#connectingSinceMs = this.#nowMs;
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

  #watch() {
    const nowMs = this.#nowMs;
    if (this.#hasFrozenSince(nowMs)) this.#lastThawMs = nowMs;
    this.#lastWatchMs = nowMs;

    if (this.#isConnectingTooLong()) this.#cutBlamingFreeze('connect_timeout');
    if (this.#feed) this.#watchFeed();
    this.#transmission.readBack();
    const untilStalledMs = this.#feed?.msUntilStalled > 0 ? Math.ceil(this.#feed.msUntilStalled) : Infinity;
    this.#timer = this.#parts.clock.setTimeout(() => this.#watch(), Math.min(WATCH_MS, untilStalledMs));
  }

  #watchFeed() {
    if (this.#feed.remainingMs === 0) this.finish('time_limit');
    if (this.isEnding && this.#nowMs - this.#endingMs >= DRAIN_MS) this.cut(this.#cause);
    if (!this.isEnding && this.#feed.msUntilStalled <= 0) this.#cutBlamingFreeze('sender_stalled');
  }

  #isConnectingTooLong() {
    return this.#onAirMs === null && this.#nowMs - this.#connectingSinceMs >= CONNECT_TIMEOUT_MS;
  }

  /** On waking, any timer may run before the watch does, so an overdue watch counts too. */
  #hasFrozenSince(sinceMs) {
    return this.#lastThawMs > sinceMs || this.#nowMs - this.#lastWatchMs > FROZEN_MS;
  }

  #hasFrozenWhileKeyed() {
    const { keyedAtMs } = this.#transmission;
    return keyedAtMs !== null && this.#hasFrozenSince(keyedAtMs);
  }

  #cutBlamingFreeze(cause) {
    this.cut(this.#hasFrozenSince(this.#nowMs - FROZEN_MS) ? 'hub_stalled' : cause);
  }
}
