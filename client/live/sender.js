import { FRAME_MS } from '../../core/audioFormat.js';
import { CONNECT_TIMEOUT_MS, CONTINUE_MS, STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { KEPT_SOUND_MS, LIVE_PATH, PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { socketUrl } from '../../core/serverAddress.js';
import { AwakeClock } from './awakeClock.js';
import { Reception } from './reception.js';
import { FIRST_SNAPSHOT } from './snapshot.js';
import { Uplink } from './uplink.js';

const CHECK_EVERY_MS = 100;
/** The server's own time-outs name the cause, so they get to come first. */
const GRACE_MS = 6000;
/** How long a Stop that was tapped on air keeps trying to bring the last words through. */
const STOP_PATIENCE_MS = 3000;
const STUCK_MS = 2000;

/** It is no secret, since only the sign-in that began a broadcast can attach to it. Hermes has no `crypto`. */
const newBroadcastId = () =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52]
    .map((n) => Math.floor(n).toString(36))
    .join('');

/**
 * The speaker's side of one live broadcast, for the app and for `live`. Every sound buffer and every message moves it
 * on, because timers stop on a locked phone. Its one timer only covers the times when neither comes.
 *
 * `voice` is a Voice. Without one, the caller brings packets to `send`.
 * `call` has `to`, `skipAdhan`, and `acknowledge` or `errorAt`, as the protocol's `start` does.
 * `onChange(snapshot)` runs at each change of what snapshot.js lists, the last time with the phase `ended`.
 * `onLevels({ microphone, hub })` gets peaks from 0 to 1, and `onReport` the hub's reports as they are.
 */
export class Sender {
  #api;
  #voice;
  #display;
  #uplink;
  #clock = new AwakeClock();
  #reception = new Reception();
  #timer;
  #facts;
  #shown = '';
  #skippedPrayer;
  #phaseAtMs = 0;
  #isMosqueCutOff = false;
  /** While stopping: `{ problem, silentAtMs }`. The time is set once the link is given up. */
  #ending = null;
  #lostMs = 0;
  #settleEnded;

  /** Resolves to the last snapshot. */
  ended = new Promise((resolve) => (this.#settleEnded = resolve));

  constructor({ api, mosqueId, WebSocket = globalThis.WebSocket, voice = null, call = {}, ...display }) {
    const { to = null, skipAdhan = null, errorAt = null, acknowledge = errorAt !== null } = call;
    const broadcastId = newBroadcastId();
    const start = { type: 'start', version: PROTOCOL_VERSION, token: api.token, mosqueId, broadcastId, to };
    this.#api = api;
    this.#voice = voice;
    this.#display = display;
    this.#facts = { ...FIRST_SNAPSHOT, broadcastId, to };
    this.#skippedPrayer = skipAdhan;
    this.#uplink = new Uplink({
      clock: this.#clock,
      openSocket: () => new WebSocket(socketUrl(api.baseUrl, LIVE_PATH)),
      startMessage: () => ({
        ...start,
        skipAdhan: this.#skippedPrayer,
        ...(!this.#hasBeenOnAir && { acknowledge, errorAt }),
      }),
      onMessage: (message) => this.#takeMessage(message),
    });
  }

  /** The hub is left alone until the microphone is open, so a busy or refused one never puts it on air. */
  async start() {
    this.#advance();
    await this.#voice?.open({
      onAsking: () => this.#advance({ isAsking: true }),
      onPacket: (packet) => this.#uplink.send(packet),
      onPeak: (peak) => this.#showLevels(peak),
      onFailure: (cause) => this.#finish({ type: 'interrupted' }, cause),
    });
    if (this.#facts.phase !== 'starting') return;
    this.#uplink.dial();
    this.#timer = setInterval(() => this.#advance(), CHECK_EVERY_MS);
    this.#enter('connecting');
  }

  send(packet) {
    if (this.#hasBeenOnAir) this.#uplink.send(packet);
  }

  /** Plays out what was said. While cut off, it ends there instead. `skipAdhan` drops the adhan that waits. */
  stop({ skipAdhan = false } = {}) {
    this.#finish({ type: 'stop', skipAdhan }, null);
    return this.ended;
  }

  /** The speaker calls this prayer's adhan live. Null takes that back. */
  skip(prayer) {
    this.#skippedPrayer = prayer;
    this.#uplink.say({ type: 'skip', prayer });
    this.#advance();
  }

  mute(isMuted) {
    this.#voice.isMuted = isMuted;
    this.#advance({ isMuted });
  }

  jumpToNow() {
    this.#uplink.jump();
  }

  stillHere() {
    this.#uplink.say({ type: 'stillHere' });
  }

  renew() {
    this.#uplink.say({ type: 'renew' });
  }

  get #hasBeenOnAir() {
    return this.#facts.onAirAtMs !== null;
  }

  /** Whose link is down: phone, mosque, or null. */
  get #cutLink() {
    if (!this.#hasBeenOnAir) return null;
    if (!this.#uplink.isAnswering) return 'phone';
    // After a Stop the server no longer says `broken`.
    const areLastWordsStuck =
      this.#ending && this.#unheardMs > 0 && this.#clock.now() - this.#reception.arrivedAtMs > STUCK_MS;
    return this.#isMosqueCutOff || areLastWordsStuck ? 'mosque' : null;
  }

  get #unheardMs() {
    return (this.#uplink.frameCount - this.#reception.arrived) * FRAME_MS;
  }

  #takeMessage(message) {
    const nowMs = this.#clock.now();
    if (message.type === 'ended') return this.#takeEnded(message);
    if (message.type === 'broken') this.#isMosqueCutOff = true;
    // While the mosque is cut off, reports only show that the server is there.
    if (message.type === 'report' && !this.#isMosqueCutOff) {
      this.#reception.takeReport(message, this.#uplink.frameCount, nowMs);
      this.#lostMs = Math.max(this.#lostMs, message.droppedMs);
      this.#display.onReport?.(message);
    }
    if (message.type === 'onAir') {
      this.#isMosqueCutOff = false;
      this.#reception.arrivedAtMs = nowMs;
      this.#facts.mode = message.mode;
      this.#facts.onAirAtMs ??= Date.now();
      // It may have been ticked after this socket said `start`.
      this.#uplink.say({ type: 'skip', prayer: this.#skippedPrayer });
    }
    this.#advance();
  }

  #takeEnded({ reason, error, stoppedByName = null, droppedMs = 0 }) {
    const cause = this.#api.refusalFrom(error ?? { code: reason });
    if (!this.#ending || stoppedByName) return this.#end(cause, { stoppedByName, droppedMs });
    if (reason === 'cannot_continue' || (!error && this.#cutLink)) return this.#endCutOff();
    this.#end(this.#ending.problem ?? (error && this.#hasBeenOnAir ? cause : null), { droppedMs });
  }

  async #finish(lastWord, problem) {
    if (this.#ending || this.#facts.phase === 'ended') return;
    if (!this.#uplink.hasReachedServer) return this.#end(problem);
    const cutLink = this.#cutLink;
    this.#ending = { problem: problem ?? (cutLink && new Refusal('stopped_cut_off')), silentAtMs: null };
    // One that has failed is closed at the end, so that the phone can still alert its speaker.
    const lastPacket = problem ? null : this.#voice?.close();
    if (cutLink) this.jumpToNow();
    else if (lastPacket) {
      this.#enter('stopping');
      await lastPacket;
    }
    // A microphone that failed before anything sounded is no error of the hub's.
    this.#uplink.finish(this.#hasBeenOnAir ? lastWord : { type: 'stop' });
    if (cutLink === 'phone') this.#giveUpLink();
    this.#enter('stopping');
  }

  /** The speaker is told that it has ended only once all that the hub may hold must have played. */
  #giveUpLink() {
    this.#ending.silentAtMs = this.#reception.surelySilentAtMs(this.#uplink.progress, this.#clock.now());
    this.#uplink.close();
  }

  #endCutOff() {
    const cause = this.#ending.problem ?? (this.#unheardMs > 0 ? new Refusal('stopped_cut_off') : null);
    this.#end(cause, { wasCutOff: true });
  }

  #end(cause, { stoppedByName = null, droppedMs = 0, wasCutOff = this.#cutLink !== null } = {}) {
    this.#lostMs = Math.max(droppedMs, this.#lostMs + (cause && wasCutOff ? this.#unheardMs : 0));
    Object.assign(this.#facts, { phase: 'ended', problem: cause?.toJSON() ?? null, stoppedByName });
    clearInterval(this.#timer);
    this.#uplink.close();
    // In this order, because Android lets an app vibrate from the background only while its microphone service runs.
    this.#settleEnded(this.#show());
    this.#voice?.close();
  }

  #enter(phase) {
    this.#phaseAtMs = this.#clock.now();
    this.#advance({ phase, isAsking: false });
  }

  #advance(changes) {
    if (this.#facts.phase === 'ended') return;
    Object.assign(this.#facts, changes);
    const nowMs = this.#clock.now();
    if (this.#ending) this.#checkStopping(nowMs);
    else if (this.#hasBeenOnAir) this.#checkOnAir(nowMs);
    else if (this.#facts.phase === 'connecting' && nowMs - this.#phaseAtMs > CONNECT_TIMEOUT_MS + GRACE_MS)
      this.#end(new Refusal('no_connection'));
    if (this.#facts.phase !== 'ended') this.#show();
  }

  #checkOnAir(nowMs) {
    const cutLink = this.#cutLink;
    // While the server answers, it may still continue by itself, so the end is for it to tell.
    const patienceMs = CONTINUE_MS + (cutLink === 'mosque' ? CONNECT_TIMEOUT_MS + GRACE_MS : 0);
    if (cutLink && nowMs - this.#reception.arrivedAtMs > patienceMs)
      return this.#end(new Refusal(cutLink === 'mosque' ? 'server_lost' : 'no_connection'));
    this.#facts.phase = cutLink ? 'reconnecting' : 'onAir';
    this.#uplink.tend();
    if (!this.#voice) return;
    this.#voice.bitrate = this.#uplink.bitrate;
    this.#voice.check(nowMs);
    // Just ahead of the hub, which would not know what to blame.
    if (this.#voice.stalledMs > STALL_TIMEOUT_MS - 1000)
      this.#finish({ type: 'interrupted' }, new Refusal('microphone_lost'));
  }

  #checkStopping(nowMs) {
    const { silentAtMs } = this.#ending;
    if (silentAtMs !== null) return nowMs >= silentAtMs ? this.#endCutOff() : undefined;
    const waitedMs = nowMs - Math.max(this.#phaseAtMs, this.#reception.arrivedAtMs);
    if (waitedMs > (this.#uplink.isAnswering ? CONTINUE_MS + GRACE_MS : STOP_PATIENCE_MS)) this.#giveUpLink();
    else this.#uplink.tend();
  }

  #showLevels(microphone) {
    this.#advance();
    const isSounding = this.#facts.phase === 'onAir';
    this.#display.onLevels?.({ microphone, hub: isSounding ? this.#reception.report.level : 0 });
  }

  #show() {
    const nowMs = this.#clock.now();
    const { skippedAdhan, warnings } = this.#reception.report;
    const prayer = this.#skippedPrayer;
    const snapshot = {
      ...this.#facts,
      ...this.#reception.describe(nowMs),
      outage: this.#describeOutage(nowMs),
      kbps: this.#uplink.bitrate / 1000,
      lostSec: Math.ceil(this.#lostMs / 1000),
      warnings: [this.#voice?.warning, ...warnings].filter(Boolean),
      skip: prayer && { prayer, isConfirmed: prayer === skippedAdhan },
    };
    const text = JSON.stringify(snapshot);
    if (text !== this.#shown) {
      this.#shown = text;
      this.#display.onChange?.(snapshot);
    }
    return snapshot;
  }

  #describeOutage(nowMs) {
    const link = this.#cutLink;
    if (!link || this.#facts.phase === 'ended') return null;
    return {
      link,
      keptSec: Math.round(Math.min(this.#unheardMs, KEPT_SOUND_MS) / 1000),
      isLosing: this.#unheardMs > KEPT_SOUND_MS,
      givesUpInSec: Math.max(0, Math.ceil((this.#reception.arrivedAtMs + CONTINUE_MS - nowMs) / 1000)),
    };
  }
}
