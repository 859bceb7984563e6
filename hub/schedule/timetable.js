import { addDays, computeDays, mosqueDate } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

/** Another JavaScript engine may round a time that is on the edge of a minute the other way. */
const TABLE_TOLERANCE_MS = 60_000;
/** Every zone's midnight falls on a quarter of an hour. */
const DATE_STEP_MS = 15 * 60_000;

/** The mosque's days: from the phone's table where it reaches, and worked out the same way beyond it. */
export class Timetable {
  #store;
  #memo = {};

  constructor(store) {
    this.#store = store;
  }

  /** Null until the mosque has a location. */
  get settings() {
    const settings = this.#store.state.config?.settings;
    return settings?.lat == null ? null : settings;
  }

  get status() {
    const table = this.#table;
    return table && { revision: table.revision, lastDate: table.days.at(-1)?.date ?? null };
  }

  /** `{ today, days }`, from two days back to two ahead. The same object is returned until the date, settings or table change. */
  around(nowMs) {
    const { settings } = this;
    if (!settings) return null;
    const step = Math.floor(nowMs / DATE_STEP_MS);
    const memo = this.#memo;
    const isSame = memo.settings === settings && memo.table === this.#table;
    if (isSame && memo.step === step) return memo.around;
    const today = mosqueDate(settings.timezone, nowMs);
    const around = isSame && memo.around.today === today ? memo.around : this.#aroundDate(today);
    this.#memo = { settings, table: this.#table, step, around };
    return around;
  }

  days(fromDate, count) {
    const sent = this.#table?.days ?? [];
    return computeDays(this.settings, fromDate, count).map(
      (day) => sent.find(({ date }) => date === day.date) ?? day,
    );
  }

  /** A table can make no adhan early: one that disagrees with the hub's own sums is refused. */
  async accept({ revision, days }) {
    if (!this.settings) throw new Refusal('no_location');
    if (revision !== this.settings.revision) throw new Refusal('stale_revision');
    if (!days.every((day) => this.#agreesWith(day))) throw new Refusal('wrong_day_table');
    this.#store.state.dayTable = { revision, days };
    await this.#store.save();
  }

  #aroundDate(today) {
    return { today, days: this.days(addDays(today, -2), 5) };
  }

  #agreesWith(day) {
    if (Number.isNaN(Date.parse(day.date))) return false;
    const [own] = computeDays(this.settings, day.date, 1);
    return [...PRAYERS, 'sunrise'].every((name) => {
      const laterByMs = Date.parse(day[name]) - Date.parse(own?.[name]);
      return laterByMs >= 0 && laterByMs <= TABLE_TOLERANCE_MS;
    });
  }

  get #table() {
    const { dayTable } = this.#store.state;
    return dayTable && dayTable.revision === this.settings?.revision ? dayTable : null;
  }
}
