import { randomUUID } from 'node:crypto';
import { addDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { within } from '../time/clock.js';

/** An adhan that could not start within this is missed, unless it was waiting for a live broadcast. */
export const LATE_LIMIT_MS = 2 * 60_000;
/** Time to end a recording, start the decoder and note the adhan on disk. Lead-in and warm-up come on top. */
const PREPARE_MS = 2000;
/** A slow disk must not hold up the adhan. */
const CLAIM_WAIT_MS = 1500;
const LONGEST_SLEEP_MS = 10 * 60_000;
const CATCH_UP_DAYS = 30;
const DAY_MS = 24 * 60 * 60_000;

/** A prayer's time is over at the next one's, and Fajr's at sunrise. */
function adhansOf(days) {
  return days.flatMap((day, index) => {
    const nextDay = days[index + 1]?.date === addDays(day.date, 1) ? days[index + 1] : null;
    const nextFajrMs = nextDay ? Date.parse(nextDay.fajr) : Date.parse(day.fajr) + DAY_MS;
    const overMs = [...[day.sunrise, day.asr, day.maghrib, day.isha].map(Date.parse), nextFajrMs];
    return PRAYERS.map((prayer, at) => ({
      date: day.date,
      prayer,
      atMs: Date.parse(day[prayer]),
      overMs: overMs[at],
    }));
  });
}

const isSame = (a, b) => a?.date === b.date && a.prayer === b.prayer;

/** Starts each scheduled adhan on time, or logs why it did not. Call `update` whenever anything changes. */
export class AdhanScheduler {
  #parts;
  #memo = {};
  #waiting = null;
  #startedUptimeMs;
  #timer;

  /** @param parts { store, ledger, timetable, controller, amplifier, time, clock, leadInMs, onChange } */
  constructor(parts) {
    this.#parts = parts;
    this.#startedUptimeMs = parts.clock.uptime();
    parts.controller.on('adhanEnded', (adhan) => {
      if (adhan.cause === 'not_due') parts.ledger.release(adhan);
      else if (adhan.failure) parts.ledger.alert(adhan, 'failed', adhan.failure);
    });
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
    const { clock, time, timetable, onChange } = this.#parts;
    this.stop();
    if (!time.isTrusted) return;
    const nowMs = time.now();
    this.#arm(nowMs);
    const around = timetable.around(nowMs);
    if (around) this.#catchUp(around.today, nowMs);

    const wasWaiting = this.#waiting;
    this.#waiting = null;
    let wakeMs = nowMs + LONGEST_SLEEP_MS;
    for (const adhan of this.#adhans(nowMs)) {
      if (this.#isOpen(adhan))
        wakeMs = Math.min(wakeMs, this.#attend(adhan, nowMs, isSame(wasWaiting, adhan)));
    }
    if (this.#waiting?.prayer !== wasWaiting?.prayer) onChange();
    this.#timer = clock.setTimeout(() => this.update(), wakeMs - nowMs);
  }

  #adhans(nowMs) {
    const around = this.#parts.timetable.around(nowMs);
    if (this.#memo.around !== around) this.#memo = { around, adhans: adhansOf(around?.days ?? []) };
    return this.#memo.adhans;
  }

  #recordingFor(prayer) {
    const { store, timetable } = this.#parts;
    const row = timetable.settings && store.state.config.schedule.find((other) => other.prayer === prayer);
    return row?.autoPlay ? row.recording : null;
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

  /** A missed adhan is open again if its time proves to be still ahead, as when the clock was wrong. */
  #isOpen(adhan) {
    const { store, ledger, time } = this.#parts;
    if (!(adhan.atMs >= store.state.armedSinceMs[adhan.prayer])) return false;
    const outcome = ledger.outcomeOf(adhan);
    if (outcome !== 'missed' || adhan.atMs <= time.now()) return outcome === undefined;
    ledger.release(adhan);
    return true;
  }

  /** Logs the adhans of the days when the hub was off. */
  #catchUp(today, nowMs) {
    const { store, ledger, timetable } = this.#parts;
    const { settledDate } = store.state;
    if (settledDate === today) return;
    const daysOff = settledDate
      ? Math.min(CATCH_UP_DAYS, (Date.parse(today) - Date.parse(settledDate)) / DAY_MS)
      : 0;
    for (const adhan of daysOff > 1 ? adhansOf(timetable.days(addDays(today, -daysOff - 1), daysOff)) : []) {
      if (adhan.overMs < nowMs && this.#isOpen(adhan)) ledger.miss(adhan, 'hub_not_ready');
    }
    store.state.settledDate = today;
    store.save();
  }

  /** Does what one adhan needs now, and returns when to look at it again. */
  #attend(adhan, nowMs, wasWaiting) {
    const { controller, ledger, onChange } = this.#parts;
    const prepareAtMs = adhan.atMs - this.#leadMs();
    if (nowMs < prepareAtMs) return prepareAtMs;

    if (nowMs >= (wasWaiting ? adhan.overMs : adhan.atMs + LATE_LIMIT_MS + 1)) {
      ledger.miss(adhan, wasWaiting ? 'live_ran_over' : 'hub_not_ready');
      onChange();
      return Infinity;
    }

    const plan = controller.current?.plan;
    if (!plan) {
      this.#call(adhan, wasWaiting && nowMs > adhan.atMs);
      return Infinity;
    }

    const isAdhanByHand = plan.kind === 'recording' && plan.recording.category === 'adhan';
    if (plan.kind !== 'live' && plan.kind !== 'adhan' && !isAdhanByHand) {
      controller.cut('gave_way_to_adhan');
      return Infinity; // Its end is a change, which brings us back.
    }
    if (nowMs < adhan.atMs) return adhan.atMs;
    if (isAdhanByHand && controller.hasSounded) {
      ledger.skip(adhan, 'adhan_already_playing');
      return Infinity;
    }
    this.#waiting = adhan;
    return adhan.overMs;
  }

  #leadMs() {
    const { store, amplifier, leadInMs } = this.#parts;
    return PREPARE_MS + (store.state.mode === 'radio' ? leadInMs : amplifier.warmUpMs);
  }

  #call(adhan, isDelayed) {
    const { clock, controller, ledger, time } = this.#parts;
    const { date, prayer, atMs } = adhan;
    const wasDueBeforeStart = time.now() - atMs > clock.uptime() - this.#startedUptimeMs;
    const claimed = within(clock, CLAIM_WAIT_MS, ledger.claim(adhan)).then((isSaved) => {
      // With a disk that takes no writes, the hub may have called this one before it restarted.
      if (isSaved === false && wasDueBeforeStart) controller.cut('hub_disk_failed');
    });

    const msUntilDue = () => {
      if (controller.hasSounded) return 0;
      const nowMs = time.now();
      const latest = this.#recordingFor(prayer) && this.#adhans(nowMs).find((other) => isSame(other, adhan));
      const isDue =
        latest &&
        latest.atMs - nowMs <= this.#leadMs() &&
        nowMs <= (isDelayed ? latest.overMs : latest.atMs + LATE_LIMIT_MS);
      return isDue ? latest.atMs - nowMs : Infinity;
    };

    controller.start({
      id: randomUUID(),
      kind: 'adhan',
      userId: null,
      userName: null,
      recording: this.#recordingFor(prayer),
      adhan: {
        prayer,
        claimed,
        msUntilDue,
        record: { date, prayer, dueMs: atMs, note: isDelayed ? 'delayed' : null },
      },
    });
  }
}
