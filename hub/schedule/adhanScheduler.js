import { addDays } from '../../core/prayerTimes.js';
import { MINUTE_MS } from '../time/clock.js';
import { AdhanDuty } from './adhanDuty.js';
import { AdhanLedger } from './adhanLedger.js';
import { adhansOf, keyOf } from './adhanTimes.js';
import { DueAdhan } from './dueAdhan.js';

/** Time to end a recording, start the decoder and note the adhan on disk. Lead-in and warm-up come on top. */
const PREPARE_MS = 2000;
/** The longest that a radio takes to prove dead. */
const RADIO_CHECK_MS = 3000;
const FETCH_AGAIN_MS = 5000;
const LONGEST_SLEEP_MS = 10 * MINUTE_MS;
/** A live call this early still counts, since the times of a district's mosques differ by minutes. */
const EARLY_CALL_MS = 5 * MINUTE_MS;

const isAdhanByHand = (holder) => holder?.kind === 'recording' && holder.category === 'adhan';
const outranksAdhan = (holder) =>
  holder?.kind === 'live' || holder?.kind === 'adhan' || isAdhanByHand(holder);

/** Starts each scheduled adhan on time, or logs why it did not. Call `update` whenever anything changes. */
export class AdhanScheduler {
  #ledger;
  #duty;
  #days;
  #config;
  #mode;
  #controller;
  #amplifier;
  #cache;
  #time;
  #clock;
  #leadInMs;
  #onChange;

  #memo = { adhans: [] };
  /** A DueAdhan for each adhan whose turn has come, by key. */
  #due = new Map();
  #awaitingCall = null;
  #startedUptimeMs;
  #timer;

  /** The adhan whose time has come, and which waits for a broadcast to end. */
  waiting = null;

  constructor({
    store,
    outbox,
    days,
    config,
    mode,
    controller,
    amplifier,
    cache,
    time,
    clock,
    leadInMs,
    onChange,
  }) {
    this.#ledger = new AdhanLedger({ store, outbox, time, clock });
    this.#duty = new AdhanDuty({ store, clock });
    this.#days = days;
    this.#config = config;
    this.#mode = mode;
    this.#controller = controller;
    this.#amplifier = amplifier;
    this.#cache = cache;
    this.#time = time;
    this.#clock = clock;
    this.#leadInMs = leadInMs;
    this.#onChange = onChange;
    this.#startedUptimeMs = clock.uptime();
    controller.on('adhanEnded', (ended) => this.#onEnded(ended));
    controller.on('calledLive', (adhan, userId) => {
      if (this.#isOpen(adhan, time.now())) this.#ledger.skip(adhan, 'called_live', userId);
    });
  }

  get status() {
    const { around, adhans } = this.#memo;
    const nowMs = this.#time.now();
    const done = adhans.filter(
      (adhan) => adhan.date >= addDays(around.today, -1) && !this.#ledger.isOpen(adhan, nowMs),
    );
    return {
      waitingAdhan: this.waiting?.prayer ?? null,
      awaitingCall: this.#awaitingCall?.prayer ?? null,
      adhanAlerts: this.#ledger.alerts,
      adhansDone: done.map(({ date, prayer }) => ({ date, prayer })),
    };
  }

  /** The adhan that a live call for this prayer would stand for now, or null. */
  currentAdhan(prayer) {
    const nowMs = this.#time.now();
    const isCurrent = ({ atMs, overMs }) => atMs - EARLY_CALL_MS <= nowMs && nowMs < overMs;
    return this.#memo.adhans.find((adhan) => adhan.prayer === prayer && isCurrent(adhan)) ?? null;
  }

  forgetMosque() {
    this.#duty.forgetMosque();
    this.#ledger.forgetAlerts();
  }

  stop() {
    this.#clock.clearTimeout(this.#timer);
  }

  update() {
    this.stop();
    if (!this.#time.isTrusted) return;
    const nowMs = this.#time.now();
    this.#duty.followClock(nowMs);
    this.#duty.followSwitches(this.#days.settings && this.#config.current, nowMs);
    this.#reconsider(nowMs);
    this.#catchUp(nowMs);

    const [waited, awaited] = [this.waiting, this.#awaitingCall];
    this.waiting = this.#awaitingCall = null;
    if (waited) this.#dueFor(waited).heldUntil(nowMs);
    const open = this.#adhans(nowMs).filter((adhan) => adhan.row && this.#isOpen(adhan, nowMs));
    const wakesMs = open.map((adhan) => this.#attend(adhan, nowMs) - nowMs);
    this.#forgetAllBut([...open, this.#calling]);
    if (this.waiting !== waited || this.#awaitingCall !== awaited) this.#onChange();
    const sleepMs = Math.min(this.#duty.doubtLeftMs || LONGEST_SLEEP_MS, ...wakesMs);
    this.#timer = this.#clock.setTimeout(() => this.update(), sleepMs);
  }

  /** The adhan that is connecting or playing, if any. */
  get #calling() {
    return this.#controller.holder?.adhan;
  }

  get #leadMs() {
    const { warmUpMs } = this.#amplifier;
    if (this.#mode.current !== 'radio') return PREPARE_MS + warmUpMs;
    return PREPARE_MS + Math.max(this.#leadInMs, RADIO_CHECK_MS + warmUpMs);
  }

  #adhans(nowMs) {
    const [around, config] = [this.#days.around(nowMs), this.#config.current];
    if (this.#memo.around === around && this.#memo.config === config) return this.#memo.adhans;
    const adhans = around ? adhansOf(around.days, config) : [];
    for (const before of this.#memo.adhans.filter((adhan) => this.#isOpen(adhan, nowMs))) {
      const moved = adhans.find((adhan) => keyOf(adhan) === keyOf(before) && adhan.startMs < before.startMs);
      if (!moved) continue;
      this.#duty.extendTo(moved);
      this.#dueFor(moved).obstacle = 'not_due';
    }
    this.#memo = { around, config, adhans };
    return adhans;
  }

  #dueFor(adhan) {
    if (!this.#due.has(keyOf(adhan)))
      this.#due.set(keyOf(adhan), new DueAdhan(this.#ledger.heldUntilMs(adhan)));
    return this.#due.get(keyOf(adhan));
  }

  #forgetAllBut(adhans) {
    for (const key of this.#due.keys())
      if (!adhans.some((adhan) => adhan && keyOf(adhan) === key)) this.#due.delete(key);
  }

  #isOpen(adhan, nowMs) {
    const hasWaited = this.#ledger.heldUntilMs(adhan) > adhan.atMs;
    return (hasWaited || this.#duty.covers(adhan)) && this.#ledger.isOpen(adhan, nowMs);
  }

  /** Undoes what a fast clock settled too soon. */
  #reconsider(nowMs) {
    // One that is still connecting finds out by itself that it is no longer due.
    const connectingKey = this.#calling && !this.#controller.holder.hasSounded && keyOf(this.#calling);
    const ahead = this.#adhans(nowMs).filter((adhan) => adhan.atMs > nowMs && keyOf(adhan) !== connectingKey);
    for (const adhan of ahead) {
      this.#ledger.reopenIfMissed(adhan);
      if (this.#duty.doubtLeftMs === 0) this.#ledger.reportIfEarly(adhan, nowMs);
    }
  }

  /** Logs the adhans of the days when the hub was off, up to where the days around now begin. */
  #catchUp(nowMs) {
    const today = this.#days.around(nowMs)?.today;
    const daysOff = today ? this.#duty.settle(today) : 0;
    if (daysOff <= 1) return;
    const days = this.#days.from(addDays(today, -daysOff - 1), daysOff - 1);
    for (const adhan of adhansOf(days, this.#config.current))
      if (this.#isOpen(adhan, nowMs)) this.#ledger.logMissed(adhan, 'hub_not_ready');
  }

  /** Does what one adhan needs now, and returns when to look at it again. A change always brings us back. */
  #attend(adhan, nowMs) {
    const prepareAtMs = adhan.startMs - this.#leadMs;
    const turnMs = Math.min(adhan.atMs, prepareAtMs);
    if (nowMs < turnMs) {
      this.#due.delete(keyOf(adhan));
      return turnMs;
    }

    // One that a wrong clock had settled is from here on like any other, and may wait or be missed.
    this.#ledger.release(adhan);
    const due = this.#dueFor(adhan);
    if (nowMs >= due.tooLateMs(adhan)) return this.#giveUp(adhan, due);
    if (outranksAdhan(this.#controller.holder)) return this.#giveWay(adhan, nowMs);
    if (nowMs < prepareAtMs) {
      this.#awaitingCall = adhan;
      return prepareAtMs;
    }
    if (nowMs < due.notBeforeMs) return due.notBeforeMs;

    if (!this.#cache.has(adhan.row.recording)) {
      // The hub stays free meanwhile, so that someone can call it live.
      due.obstacle = 'download_failed';
      this.#cache.fetch(adhan.row.recording).then(this.#onChange, () => {});
      return Math.min(nowMs + FETCH_AGAIN_MS, due.tooLateMs(adhan));
    }
    if (this.#controller.holder) this.#controller.cut('gave_way_to_adhan');
    else this.#call(adhan, due);
    return Infinity;
  }

  #giveUp(adhan, due) {
    if (this.#duty.doubtLeftMs > 0) return Infinity;
    const { holder } = this.#controller;
    if (holder?.calledPrayer === adhan.prayer) this.#ledger.skip(adhan, 'called_live', holder.userId);
    else this.#ledger.miss(adhan, due.obstacle);
    this.#onChange();
    return Infinity;
  }

  #giveWay(adhan, nowMs) {
    if (nowMs < adhan.atMs) return adhan.atMs;
    const { holder } = this.#controller;
    if (isAdhanByHand(holder) && holder.hasSounded && !holder.isEnding) {
      this.#ledger.skip(adhan, 'adhan_already_playing');
      this.#onChange();
      return Infinity;
    }
    this.waiting = adhan;
    return Math.min(adhan.overMs, this.#ledger.hold(adhan, nowMs));
  }

  #call(adhan, due) {
    const controller = this.#controller;
    const { date, prayer, startMs, row } = adhan;
    const wasDueBeforeStart = this.#time.now() - startMs > this.#clock.uptime() - this.#startedUptimeMs;

    async function commit() {
      // With a disk that takes no writes, the hub may have called this one before it restarted.
      if ((await controller.commitAdhan()) === false && wasDueBeforeStart) controller.cut('hub_disk_failed');
    }

    this.#ledger.claim(adhan);
    controller.callAdhan({
      recording: row.recording,
      volume: row.volume,
      adhan: {
        date,
        prayer,
        commit,
        msUntilDue: () => this.#msUntilDue(adhan, due),
        record: {
          date,
          prayer,
          dueMs: startMs,
          note: due.isDelayed(adhan) ? 'delayed' : null,
          isCommitted: false,
        },
      },
    });
  }

  /** By the latest clock and settings. Infinity if they no longer have it due. */
  #msUntilDue(adhan, due) {
    if (this.#controller.holder?.hasSounded) return 0;
    const nowMs = this.#time.now();
    const latest = this.#adhans(nowMs).find((other) => keyOf(other) === keyOf(adhan));
    if (!latest?.row) return Infinity;
    const isDue = nowMs >= latest.startMs - this.#leadMs && nowMs < due.tooLateMs(latest);
    return isDue ? latest.startMs - nowMs : Infinity;
  }

  #onEnded({ date, prayer, dueMs, hasSounded, cause, failure }) {
    const adhan = { date, prayer, atMs: dueMs };
    if (cause === 'not_due') return this.#ledger.release(adhan);
    if (!hasSounded && this.#dueFor(adhan).retryAfter(cause, this.#time.now())) this.#ledger.release(adhan);
    if (failure) this.#ledger.alert(adhan, 'failed', failure);
  }
}
