import { CONNECT_TIMEOUT_MS } from '../../core/broadcastState.js';
import { KEPT_SOUND_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { Cue, PATIENCE_MS } from './cue.js';
import { Watch } from './watch.js';

/** The longest that playing out a full buffer can take. */
const PLAY_OUT_MS = KEPT_SOUND_MS + 1000;

const NO_SOUND = { soundedMs: 0, failure: null };

/**
 * One unbroken stretch of a source through its outlets, from warming up to unkeying. It goes on while any outlet works.
 *
 * A source has `open()`, which resolves to what playout is asked for, `begin(sound, onStall)` and `close(result)`.
 * One that can play out what has arrived also has `finish()`.
 * An outlet has `open(cue)`, `verify()` and `close({ hasSounded })`. The first two reject when it is lost; `open`
 * and `close` resolve to the cause of a lesser fault, or null.
 *
 * Whatever ends it, `done` resolves only once every outlet is closed, with
 * `{ cause, hasLostOutlets, hasJustThawed, soundedMs, delayMs }`. `cause` is null at a recording's own end.
 */
export class Airing {
  #source;
  #adhan;
  #audio;
  #clock;
  #logger;
  #events;
  #cue;
  #watch;
  /** The outlets that still work, each with the cue that it opens by. */
  #outlets;
  #closings = [];
  #sound = null;

  #cause = null;
  #hasLostOutlets = false;
  #hasSounded = false;
  #isCut = false;
  #connectByMs = Infinity;
  #playOutByMs = Infinity;

  isOnAir = false;
  isEnding = false;

  /**
   * @param events { onAir(), onSounding(), onReport(report), onRound(), onStall(cause), onFault(output, cause),
   *   onSilent(outcome) }
   */
  constructor({ source, outlets, adhan, audio, clock, logger }, events) {
    this.#source = source;
    this.#adhan = adhan;
    this.#audio = audio;
    this.#clock = clock;
    this.#logger = logger;
    this.#events = events;
    this.#cue = new Cue({ adhan, clock });
    this.#outlets = new Map(outlets.map((outlet) => [outlet, new Cue({ adhan, clock })]));
  }

  get outputs() {
    return [...this.#outlets.keys()].map(({ output }) => output);
  }

  start() {
    this.#watch = new Watch(this.#clock, () => this.#round());
    this.done = this.#run();
  }

  /** Ends after playing out the frames that have arrived. */
  finish(cause) {
    if (this.isEnding) return;
    if (!this.isOnAir || !this.#source.finish) return this.cut(cause);
    this.isEnding = true;
    this.#cause = cause;
    this.#playOutByMs = this.#clock.uptime() + PLAY_OUT_MS;
    this.#source.finish();
  }

  /** Ends at once. */
  cut(cause) {
    if (this.#isCut) return;
    this.#isCut = this.isEnding = true;
    this.#cause = cause;
    this.#sound?.cut();
    for (const cue of [this.#cue, ...this.#outlets.values()]) cue.cancel(cause);
  }

  async #run() {
    try {
      await Promise.all([this.#connect(), this.#adhan && this.#commitAdhan()]);
      await this.#cue.until(0);
      if (this.#watch.hasFrozen) await this.#cue.wait(this.#verifyOutlets());
      this.#begin();
    } catch (error) {
      this.cut(this.#causeOf(error));
    }
    const outcome = await this.#untilSilent();
    this.#watch.stop();
    this.#events.onSilent(outcome);
    for (const outlet of this.#outlets.keys()) this.#close(outlet);
    await Promise.all(this.#closings);
    return outcome;
  }

  async #connect() {
    const request = await this.#cue.wait(this.#source.open());
    this.#connectByMs = this.#clock.uptime() + this.#cue.msLeft() + CONNECT_TIMEOUT_MS;
    for (const outlet of this.#outlets.keys()) if (outlet.absence) this.#lose(outlet, outlet.absence);

    this.#cue.throwIfCancelled();
    this.#sound = this.#audio.prepare({
      ...request,
      outputs: this.outputs,
      onReport: this.#events.onReport,
      onSounding: () => {
        this.#hasSounded = true;
        this.#events.onSounding();
      },
      onOutputLost: (output) => {
        for (const outlet of this.#outlets.keys())
          if (outlet.output === output) this.#lose(outlet, 'output_lost');
      },
    });
    await this.#cue.wait(this.#sound.ready);
    await Promise.all([...this.#outlets].map(([outlet, cue]) => this.#open(outlet, cue)));
  }

  /** As late as can be, since a power cut from here on leaves nobody knowing whether it sounded. */
  async #commitAdhan() {
    await this.#cue.until(PATIENCE_MS);
    this.#cue.throwIfCancelled();
    await this.#cue.waitIfThereIsTime(this.#adhan.commit());
  }

  #begin() {
    this.#cutIfOverdue();
    this.#cue.throwIfCancelled();
    this.isOnAir = true;
    this.#source.begin(this.#sound, (cause) => this.#events.onStall(this.#watch.blame(cause)));
    this.#sound.begin();
    this.#events.onAir();
  }

  async #untilSilent() {
    const result = (await this.#sound?.done) ?? NO_SOUND;
    const { failure, soundedMs, delayMs } = result;
    this.isEnding = true;
    this.#source.close(result);
    // A recording plays on through a freeze, perhaps to its end, into a transmitter that the guard has unkeyed.
    if (!this.#isCut && this.#watch.hasFrozen) await this.#verifyOutlets();
    // Settles the cause, so that nothing which happens during the tail changes it.
    this.cut(failure ?? this.#cause);
    const hasLostOutlets = this.#hasLostOutlets || failure === 'output_lost';
    return {
      cause: this.#cause,
      hasLostOutlets,
      hasJustThawed: this.#watch.hasJustThawed,
      soundedMs,
      delayMs,
    };
  }

  #round() {
    this.#cutIfOverdue();
    this.#verifyOutlets();
    this.#events.onRound();
  }

  #cutIfOverdue() {
    const nowMs = this.#clock.uptime();
    if (!this.isOnAir && nowMs >= this.#connectByMs) this.cut(this.#watch.blame('connect_timeout'));
    if (nowMs >= this.#playOutByMs) this.cut(this.#cause);
  }

  async #open(outlet, cue) {
    try {
      const fault = await outlet.open(cue);
      if (fault) this.#events.onFault(outlet.output, fault);
    } catch (error) {
      // An adhan that has moved away is no fault of the outlet's, and this throws for it.
      this.#cue.msLeft();
      this.#lose(outlet, this.#causeOf(error));
    }
  }

  #verifyOutlets() {
    const verify = (outlet) =>
      outlet.verify().catch((error) => this.#lose(outlet, this.#watch.blame(this.#causeOf(error))));
    return Promise.all([...this.#outlets.keys()].map(verify));
  }

  #lose(outlet, cause) {
    if (this.#isCut || !this.#outlets.has(outlet)) return;
    if (this.#outlets.size === 1) {
      this.#hasLostOutlets = true;
      return this.cut(cause);
    }
    this.#outlets.get(outlet).cancel(cause);
    this.#outlets.delete(outlet);
    this.#sound?.dropOutput(outlet.output);
    this.#events.onFault(outlet.output, cause);
    this.#close(outlet);
  }

  #close(outlet) {
    const closing = outlet.close({ hasSounded: this.#hasSounded });
    this.#closings.push(closing.then((fault) => fault && this.#events.onFault(outlet.output, fault)));
  }

  #causeOf(error) {
    if (!(error instanceof Refusal)) this.#logger.error({ err: error }, 'A broadcast failed unexpectedly');
    return Refusal.from(error).code;
  }
}
