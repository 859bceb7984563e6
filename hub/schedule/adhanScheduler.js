import { randomUUID } from 'node:crypto';
import { addDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { adhansOf, DAY_MS, keyOf } from './adhanTimes.js';
import { DueAdhan } from './dueAdhan.js';

/** Time to end a recording, start the decoder and note the adhan on disk. Lead-in and warm-up come on top. */
const PREPARE_MS = 2000;
/** The longest that a radio takes to prove dead. */
const RADIO_CHECK_MS = 3000;
const FETCH_AGAIN_MS = 5000;
const LONGEST_SLEEP_MS = 10 * 60_000;
const CATCH_UP_DAYS = 30;

const isAdhanByHand = (plan) => plan?.kind === 'recording' && plan.recording.category === 'adhan';
const outranksAdhan = (plan) => plan?.kind === 'live' || plan?.kind === 'adhan' || isAdhanByHand(plan);

/** Starts each scheduled adhan on time, or logs why it did not. Call `update` whenever anything changes. */
export class AdhanScheduler {
  #parts;
  #memo = { adhans: [] };
  /** A DueAdhan for each adhan whose turn has come, by key. */
  #due = new Map();
  #waiting = null;
  #startedUptimeMs;
  #timer;

  /** @param parts { store, ledger, timetable, controller, amplifier, cache, time, clock, leadInMs, onChange } */
  constructor(parts) {
    this.#parts = parts;
    this.#startedUptimeMs = parts.clock.uptime();
    parts.controller.on('adhanEnded', (ended) => this.#onEnded(ended));
  }

  /** The prayer whose adhan is due and waits for a broadcast to end. */
  get waitingPrayer() {
    return this.#waiting?.prayer ?? null;
  }

  skipWaiting(userId) {
    if (this.#waiting) this.#parts.ledger.skip(this.#waiting, 'called_live', userId);
    this.#waiting = null;
  }

  stop() {
    this.#parts.clock.clearTimeout(this.#timer);
  }

  update() {
    const { clock, time, onChange } = this.#parts;
    this.stop();
    if (!time.isTrusted) return;
    const nowMs = time.now();
    this.#arm(nowMs);
    this.#reconsider(nowMs);
    this.#catchUp(nowMs);

    const waited = this.#waiting;
    this.#waiting = null;
    if (waited) this.#dueFor(waited).heldUntil(nowMs);
    const open = this.#adhans(nowMs).filter((adhan) => this.#isOpen(adhan, nowMs));
    const wakeMs = Math.min(nowMs + LONGEST_SLEEP_MS, ...open.map((adhan) => this.#attend(adhan, nowMs)));
    this.#forgetAllBut([...open, this.#calling]);
    if (this.#waiting?.prayer !== waited?.prayer) onChange();
    this.#timer = clock.setTimeout(() => this.update(), wakeMs - nowMs);
  }

  /** The adhan that is connecting or playing, if any. */
  get #calling() {
    return this.#parts.controller.current?.plan.adhan;
  }

  get #leadMs() {
    const { store, amplifier, leadInMs } = this.#parts;
    if (store.state.mode !== 'radio') return PREPARE_MS + amplifier.warmUpMs;
    return PREPARE_MS + Math.max(leadInMs, RADIO_CHECK_MS + amplifier.warmUpMs);
  }

  #adhans(nowMs) {
    const around = this.#parts.timetable.around(nowMs);
    if (this.#memo.around === around) return this.#memo.adhans;
    const wereAhead = this.#memo.adhans.filter(({ atMs }) => atMs > nowMs).map(keyOf);
    const adhans = adhansOf(around?.days ?? []);
    for (const adhan of adhans) adhan.wasMovedToPast = adhan.atMs < nowMs && wereAhead.includes(keyOf(adhan));
    this.#memo = { around, adhans };
    return adhans;
  }

  #recordingFor(prayer) {
    const { store, timetable } = this.#parts;
    const row = timetable.settings && store.state.config.schedule.find((other) => other.prayer === prayer);
    return row?.autoPlay ? row.recording : null;
  }

  #dueFor(adhan) {
    if (!this.#due.has(keyOf(adhan))) this.#due.set(keyOf(adhan), new DueAdhan());
    return this.#due.get(keyOf(adhan));
  }

  #forgetAllBut(adhans) {
    for (const key of this.#due.keys())
      if (!adhans.some((adhan) => adhan && keyOf(adhan) === key)) this.#due.delete(key);
  }

  #isOpen(adhan, nowMs) {
    const { store, ledger } = this.#parts;
    const armedSinceMs = store.state.armedSinceMs[adhan.prayer];
    const isArmed = armedSinceMs !== undefined && (adhan.atMs >= armedSinceMs || adhan.wasMovedToPast);
    return isArmed && ledger.isOpen(adhan, nowMs);
  }

  /** Switching auto-play on in the afternoon neither calls the morning's adhans nor reports them missed. */
  #arm(nowMs) {
    const { store } = this.#parts;
    const { armedSinceMs } = store.state;
    for (const prayer of PRAYERS) {
      const sinceMs = this.#recordingFor(prayer) ? Math.min(armedSinceMs[prayer] ?? nowMs, nowMs) : undefined;
      if (sinceMs === armedSinceMs[prayer]) continue;
      armedSinceMs[prayer] = sinceMs;
      store.save();
    }
  }

  /** Undoes what a fast clock settled too soon. */
  #reconsider(nowMs) {
    const { controller, ledger } = this.#parts;
    // One that is still connecting finds out by itself that it is no longer due.
    const connectingKey = this.#calling && !controller.hasSounded && keyOf(this.#calling);
    for (const adhan of this.#adhans(nowMs))
      if (adhan.atMs > nowMs && keyOf(adhan) !== connectingKey) ledger.reconsider(adhan, nowMs);
  }

  /** Logs the adhans of the days when the hub was off, up to where the timetable's own days begin. */
  #catchUp(nowMs) {
    const { store, ledger, timetable } = this.#parts;
    const today = timetable.around(nowMs)?.today;
    const settledDate = store.state.settledDate ?? today;
    if (!today || store.state.settledDate === today) return;
    const daysOff = Math.min(CATCH_UP_DAYS, (Date.parse(today) - Date.parse(settledDate)) / DAY_MS);
    const days = daysOff > 1 ? timetable.days(addDays(today, -daysOff - 1), daysOff - 1) : [];
    for (const adhan of adhansOf(days))
      if (this.#isOpen(adhan, nowMs)) ledger.logMissed(adhan, 'hub_not_ready');
    store.state.settledDate = today;
    store.save();
  }

  /** Does what one adhan needs now, and returns when to look at it again. A change always brings us back. */
  #attend(adhan, nowMs) {
    const { cache, controller, ledger, onChange } = this.#parts;
    const prepareAtMs = adhan.atMs - this.#leadMs;
    if (nowMs < prepareAtMs) {
      this.#due.delete(keyOf(adhan));
      return prepareAtMs;
    }

    // One that a wrong clock had settled is from here on like any other, and may wait or be missed.
    ledger.release(adhan);
    const due = this.#dueFor(adhan);
    if (nowMs >= due.tooLateMs(adhan)) {
      ledger.miss(adhan, adhan.wasMovedToPast ? 'not_due' : due.obstacle);
      onChange();
      return Infinity;
    }
    if (outranksAdhan(controller.current?.plan)) return this.#giveWay(adhan, nowMs);
    if (nowMs < due.notBeforeMs) return due.notBeforeMs;

    const recording = this.#recordingFor(adhan.prayer);
    if (!cache.has(recording)) {
      // The hub stays free meanwhile, so that someone can call it live.
      due.obstacle = 'download_failed';
      cache.fetch(recording).then(onChange, () => {});
      return Math.min(nowMs + FETCH_AGAIN_MS, due.tooLateMs(adhan));
    }
    if (controller.current) controller.cut('gave_way_to_adhan');
    else this.#call(adhan, recording, due);
    return Infinity;
  }

  #giveWay(adhan, nowMs) {
    const { controller, ledger } = this.#parts;
    if (nowMs < adhan.atMs) return adhan.atMs;
    const { plan, status } = controller.current;
    if (isAdhanByHand(plan) && controller.hasSounded && !status.ending) {
      ledger.skip(adhan, 'adhan_already_playing');
      return Infinity;
    }
    this.#waiting = adhan;
    return adhan.overMs;
  }

  #call(adhan, recording, due) {
    const { clock, controller, ledger, time } = this.#parts;
    const { date, prayer, atMs } = adhan;
    const wasDueBeforeStart = time.now() - atMs > clock.uptime() - this.#startedUptimeMs;

    async function commit() {
      // With a disk that takes no writes, the hub may have called this one before it restarted.
      if ((await controller.commitAdhan()) === false && wasDueBeforeStart) controller.cut('hub_disk_failed');
    }

    ledger.claim(adhan);
    controller.start({
      id: randomUUID(),
      kind: 'adhan',
      userId: null,
      userName: null,
      recording,
      adhan: {
        date,
        prayer,
        commit,
        msUntilDue: () => this.#msUntilDue(adhan, due),
        record: { date, prayer, dueMs: atMs, note: due.isDelayed ? 'delayed' : null, isCommitted: false },
      },
    });
  }

  /** By the latest clock and settings. Infinity if they no longer have it due. */
  #msUntilDue(adhan, due) {
    const { controller, time } = this.#parts;
    if (controller.hasSounded) return 0;
    const nowMs = time.now();
    const latest = this.#adhans(nowMs).find((other) => keyOf(other) === keyOf(adhan));
    if (!latest || !this.#recordingFor(adhan.prayer)) return Infinity;
    const isDue = nowMs >= latest.atMs - this.#leadMs && nowMs < due.tooLateMs(latest);
    return isDue ? latest.atMs - nowMs : Infinity;
  }

  #onEnded({ date, prayer, dueMs, hasSounded, cause, failure }) {
    const { ledger, time } = this.#parts;
    const adhan = { date, prayer, atMs: dueMs };
    if (cause === 'not_due') return ledger.release(adhan);
    if (!hasSounded && this.#dueFor(adhan).retryAfter(cause, time.now())) ledger.release(adhan);
    if (failure) ledger.alert(adhan, 'failed', failure);
  }
}
