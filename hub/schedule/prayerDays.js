import { createHash } from 'node:crypto';
import { COMMAND_SCHEMAS } from '../../core/commandSchemas.js';
import { addDays, computeDays, mosqueDate } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

/** Another JavaScript engine may round a time that is on the edge of a minute the other way. */
const TABLE_TOLERANCE_MS = 60_000;
/** Every zone's midnight falls on a quarter of an hour. */
const DATE_STEP_MS = 15 * 60_000;

const digestOf = (settings) => createHash('sha256').update(JSON.stringify(settings)).digest('hex');

/** The mosque's days: from the phone's day table where it reaches, and worked out the same way beyond it. */
export class PrayerDays {
  #config;
  #sent;
  #memo = {};

  constructor({ store, config }) {
    this.#config = config;
    this.#sent = store.fact('dayTable', null, COMMAND_SCHEMAS.putDayTable);
  }

  /** Null until the mosque has a location. */
  get settings() {
    const settings = this.#config.current?.settings;
    return settings?.lat == null ? null : settings;
  }

  get status() {
    const { table } = this.#known;
    return table && { revision: table.revision, lastDate: table.days.at(-1)?.date ?? null };
  }

  /** `{ today, days }`, from two days back to two ahead. It is the same object until the date, settings or table change. */
  around(nowMs) {
    const known = this.#known;
    if (!known.settings) return null;
    const step = Math.floor(nowMs / DATE_STEP_MS);
    if (known.step === step) return known.around;
    const today = mosqueDate(known.settings.timezone, nowMs);
    if (known.around?.today !== today) known.around = { today, days: this.from(addDays(today, -2), 5) };
    known.step = step;
    return known.around;
  }

  from(firstDate, count) {
    const sent = this.#known.table?.days ?? [];
    return computeDays(this.settings, firstDate, count).map(
      (day) => sent.find(({ date }) => date === day.date) ?? day,
    );
  }

  /** A table can make no adhan early: one that disagrees with the hub's own sums is refused. */
  async accept({ revision, days }) {
    if (!this.settings) throw new Refusal('no_location');
    if (revision !== this.settings.revision) throw new Refusal('stale_revision');
    if (!this.#agreesWith(days)) throw new Refusal('wrong_day_table');
    await this.#sent.set({ revision, days, settingsDigest: digestOf(this.settings) });
  }

  /** What has been worked out from the present settings and table. */
  get #known() {
    const [settings, sent] = [this.settings, this.#sent.value];
    if (this.#memo.settings !== settings || this.#memo.sent !== sent)
      this.#memo = { settings, sent, table: settings && sent && this.#isCurrent(sent) ? sent : null };
    return this.#memo;
  }

  /** A restored server gives out old revisions again, for other settings. The first release stored no digest. */
  #isCurrent({ revision, days, settingsDigest }) {
    const isForThese = settingsDigest
      ? settingsDigest === digestOf(this.settings)
      : revision === this.settings.revision;
    return isForThese && this.#agreesWith(days);
  }

  #agreesWith(days) {
    return days.every((day) => {
      if (Number.isNaN(Date.parse(day.date))) return false;
      const [own] = computeDays(this.settings, day.date, 1);
      return [...PRAYERS, 'sunrise'].every((name) => {
        const laterByMs = Date.parse(day[name]) - Date.parse(own?.[name]);
        return laterByMs >= 0 && laterByMs <= TABLE_TOLERANCE_MS;
      });
    });
  }
}
