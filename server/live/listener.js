import { FRAME_MS } from '../../core/audioFormat.js';
import { KEPT_SOUND_MS } from '../../core/protocol/sockets.js';
import { Refusal } from '../../core/refusal.js';
import { LinkGauge } from './linkGauge.js';

/** A hub reports five times a second, and a follower once. */
const STALLED_AFTER_MS = { own: 1500, follower: 3000 };
/** What has been written can no longer be jumped over, so a slow link is given no more than this to carry. */
const MAX_UNCONFIRMED_FRAMES = KEPT_SOUND_MS / FRAME_MS / 2;
/** A hub that refuses to continue for one of these did not fail. */
const ORDINARY_ENDS = ['stopped', 'time_limit', 'nobody_spoke'];

/** One hub's part in a broadcast: its link, its state as roll.js names them, and how far it has got in the frames. */
export class Listener {
  state = 'away';
  #audience;
  #turn;
  #broadcastId;
  #isOwn;
  #link = null;
  /**
   * What the hub has said while its answer to goLive is awaited. Anyone can name another's broadcast, so nothing is
   * passed either way until the hub has accepted this sign-in.
   */
  #early = null;
  #isAccepted = false;
  #isAbandoned = false;
  /** The latest of each type that the hub has not been given yet. */
  #orders = new Map();
  #lastWord = null;
  #hasSaidLastWord = false;
  #mode = null;
  #droppedMs = 0;
  #gauge = new LinkGauge();
  #stallTimer = null;
  /** The next frame to send, or null while the hub takes none. */
  #next = null;
  #confirmed = 0;
  #isNumbered = false;

  constructor(hubId, audience, turn) {
    this.hubId = hubId;
    this.#audience = audience;
    this.#turn = turn;
  }

  async join(link, { key, userId, ownHubId, audience, centre, ...args }, { expiresAtMs, lastWord }) {
    this.#broadcastId = args.broadcastId;
    this.#isOwn = this.hubId === ownHubId;
    if (lastWord) this.finish(lastWord);
    if (this.#early) return;
    if (this.#link && this.state !== 'away')
      return this.#become(this.state, { cause: this.state === 'stalled' ? 'server_lost' : null });
    this.#use(link);
    this.#early = [];
    try {
      const role = this.#isOwn ? { audience } : { centre };
      await link.command({
        name: 'goLive',
        userId,
        deadlineMs: link.uptimeAt(expiresAtMs),
        args: { ...args, ...role },
      });
      this.#accepted();
    } catch (error) {
      this.#refused(Refusal.from(error));
    }
  }

  /**
   * Sends what is new if `arrivedCount` more frames would take it past `batch`, or sooner to fall into its turn. The
   * first message is always full, so that all hubs begin together and with enough to last until the next.
   */
  feed(batch, arrivedCount) {
    if (this.#next === null) return;
    const size = Math.max(batch, this.#gauge.batch);
    const { total } = this.#audience.kept;
    const turns = Math.max(1, Math.floor(size / arrivedCount));
    const isItsTurn = (Math.floor(total / arrivedCount) + this.#turn) % turns === 0;
    if (total + arrivedCount > this.#next + size || (isItsTurn && this.#isNumbered))
      this.#sendFrames(MAX_UNCONFIRMED_FRAMES);
  }

  flushBatch() {
    if (this.#next !== null && this.#isNumbered) this.#sendFrames(MAX_UNCONFIRMED_FRAMES);
  }

  order(order) {
    this.#orders.set(order.type, order);
    this.#giveOrders();
  }

  /** `lastWord` is liveStop, which follows the frames that the hub still lacks, or liveLost. */
  finish(lastWord) {
    this.#lastWord ??= lastWord;
    if (this.#next !== null || !this.#mayCatchUp) this.#sayLastWord();
  }

  /** No relay is left to hear how it ends. */
  abandon(cause) {
    this.#isAbandoned = true;
    this.finish({ type: 'liveLost', cause });
    if (!this.#early) this.#use(null);
  }

  /** A hub that is late or cut off at Stop still plays the rest, unless the sender has jumped over it. */
  get #mayCatchUp() {
    const { first, total } = this.#audience.kept;
    return this.#lastWord.type === 'liveStop' && !this.#isAbandoned && total > first;
  }

  #accepted() {
    const early = this.#early;
    this.#early = null;
    this.#isAccepted = true;
    this.#become('connecting');
    this.#giveOrders();
    for (const message of early) this.#fromHub(message);
    if (this.#lastWord) this.finish(this.#lastWord);
    if (this.#isAbandoned || (!this.#link && this.state !== 'ended')) this.#linkLost();
  }

  #refused(refusal) {
    const { code: cause, params } = refusal;
    this.#early = null;
    this.#use(null);
    if (cause === 'hub_unreachable')
      return this.#become('away', { cause: this.#isAccepted ? 'server_lost' : cause });
    const error = ORDINARY_ENDS.includes(cause) ? null : refusal.toJSON();
    this.#end(cause, error, params.stoppedByName?.toString());
  }

  #fromHub = (message) => {
    if (message.broadcastId !== this.#broadcastId) return;
    if (this.#early) return void (message.type === 'report' || this.#early.push(message));
    const { type, reason, cause = reason, error, stoppedByName } = message;
    if (type === 'onAir') return this.#takeOnAir(message);
    if (type === 'report') return this.#takeReport(message);
    this.#stopFeeding();
    if (type === 'broken') return this.#become('away', { cause });
    this.#droppedMs = message.droppedMs;
    this.#end(cause, error, stoppedByName);
  };

  #end(cause, error, stoppedByName) {
    const isWhole =
      this.#mode !== null && !error && (this.#isOwn || (this.#lastWord !== null && !stoppedByName));
    this.#use(null);
    this.#become('ended', { cause, error, stoppedByName, isWhole });
  }

  #takeOnAir({ mode, received }) {
    const { first, total } = this.#audience.kept;
    this.#mode = mode;
    // A follower that has missed more than is kept joins at the present.
    this.#next = this.#confirmed = received ?? (this.#isOwn || first === 0 ? 0 : total);
    this.#isNumbered = false;
    this.#stallTimer ??= setTimeout(this.#checkForStall, STALLED_AFTER_MS[this.#isOwn ? 'own' : 'follower']);
    this.#become('sounding');
    // Otherwise the frames wait for the next ones, which show that the sender is still there.
    if (this.#lastWord) this.#sayLastWord();
  }

  #takeReport(report) {
    if (this.#stallTimer === null) return;
    const isNews = this.state === 'stalled' || report.droppedMs !== this.#droppedMs;
    this.#stallTimer.refresh();
    this.#droppedMs = report.droppedMs;
    if (this.#next !== null) this.#gauge.measure(this.#next, report.received);
    this.#confirmed = Math.max(this.#confirmed, report.received);
    if (isNews) this.#become('sounding');
    this.#audience.noteReport(this, report);
  }

  #checkForStall = () => {
    const isOwedReport = this.#next > this.#confirmed || this.#hasSaidLastWord;
    if (isOwedReport) this.#become('stalled', { cause: 'server_lost' });
    else this.#stallTimer.refresh();
  };

  #sendFrames(maxUnconfirmed) {
    const { kept } = this.#audience;
    if (this.#next === this.#confirmed) this.#stallTimer.refresh();
    while (Math.max(this.#next, kept.first) < kept.total && this.#next - this.#confirmed < maxUnconfirmed) {
      if (!this.#isNumbered || this.#next < kept.first) {
        const skipped = Math.max(0, kept.first - this.#next);
        this.#next += skipped;
        this.#confirmed += skipped;
        this.#isNumbered = true;
        this.#say({ type: 'liveFrom', sequence: this.#next });
      }
      const { bytes, end } = this.#audience.messageFrom(this.#next);
      this.#next = end;
      this.#link.send(bytes);
      // A hub that has stopped reading is dropped by that very write.
      if (!this.#link) return;
    }
  }

  #giveOrders() {
    if (!this.#link || !this.#isAccepted || this.#early) return;
    for (const order of this.#orders.values()) this.#say(order);
    this.#orders.clear();
  }

  #sayLastWord() {
    if (!this.#link || !this.#isAccepted || this.#early || this.#hasSaidLastWord) return;
    if (this.#next !== null && this.#lastWord.type === 'liveStop') this.#sendFrames(Infinity);
    this.#next = null;
    this.#hasSaidLastWord = true;
    this.#giveOrders();
    this.#say(this.#lastWord);
  }

  #say(message) {
    this.#link?.send({ ...message, broadcastId: this.#broadcastId });
  }

  #linkLost = () => {
    this.#use(null);
    if (!this.#early) this.#become('away', { cause: 'server_lost' });
  };

  #use(link) {
    if (link === this.#link && link) return;
    this.#link?.off('live', this.#fromHub).off('lost', this.#linkLost);
    this.#link = link?.on('live', this.#fromHub).on('lost', this.#linkLost) ?? null;
    this.#hasSaidLastWord = false;
    this.#stopFeeding();
  }

  #stopFeeding() {
    clearTimeout(this.#stallTimer);
    this.#next = this.#stallTimer = null;
  }

  #become(state, { cause = null, error = null, stoppedByName = null, isWhole = false } = {}) {
    this.state = state;
    const progress = { mode: this.#mode, received: this.#confirmed, droppedMs: this.#droppedMs };
    this.#audience.noteChange({
      hubId: this.hubId,
      state,
      cause,
      error,
      stoppedByName,
      isWhole,
      ...progress,
    });
  }
}
