import { backMail, missedAdhanMail, offlineMail } from './alertTexts.js';

const CHECK_EVERY_MS = 30_000;
const OFFLINE_MS = 15 * 60_000;
/** Longer than a hub reports a missed adhan. */
const REMEMBERED_MS = 7 * 24 * 60 * 60_000;
const OFFLINE = 'offline';

/** Mails a mosque's admins once when its hub goes offline, comes back or misses an adhan. */
class Alerts {
  #app;
  /** By hub id. Counted from this server's own first look, so that its own absence alarms nobody. */
  #offlineSinceMs = new Map();

  constructor(app) {
    this.#app = app;
  }

  async check() {
    const { db, redis, now } = this.#app;
    // Without Redis, the other servers' hubs only seem to be offline.
    if (redis && redis.status !== 'ready') return this.#offlineSinceMs.clear();
    const hubs = await this.#pairedHubs();
    const online = await this.#app.hubs.onlineHubs(hubs.map(({ id }) => id));
    const offline = hubs.filter(({ id }) => !online.has(id));
    this.#offlineSinceMs = new Map(offline.map(({ id }) => [id, this.#offlineSinceMs.get(id) ?? now()]));
    const rows = await db.selectFrom('mailed_alerts').selectAll().execute();
    const mailed = new Set(rows.map((row) => `${row.mosque_id} ${row.subject}`));

    for (const { id, mosqueId, name, status } of hubs) {
      const wasMailed = (subject) => mailed.has(`${mosqueId} ${subject}`);
      if (!online.has(id)) {
        if (now() - this.#offlineSinceMs.get(id) >= OFFLINE_MS && !wasMailed(OFFLINE))
          await this.#mailNews(mosqueId, [OFFLINE], offlineMail(name));
        continue;
      }
      if (wasMailed(OFFLINE)) await this.#mailBack(mosqueId, backMail(name));
      const subjectOf = ({ date, prayer }) => `${date} ${prayer}`;
      const missed = (JSON.parse(status)?.adhanAlerts ?? []).filter((alert) => !wasMailed(subjectOf(alert)));
      if (missed.length > 0)
        await this.#mailNews(mosqueId, missed.map(subjectOf), missedAdhanMail(name, missed));
    }
    if (rows.some(({ subject, at }) => subject !== OFFLINE && at < now() - REMEMBERED_MS))
      await db
        .deleteFrom('mailed_alerts')
        .where('subject', '!=', OFFLINE)
        .where('at', '<', now() - REMEMBERED_MS)
        .execute();
  }

  /** A status comes only where it has an alert: reading thousands would hold up live frames. */
  #pairedHubs() {
    return this.#app.db
      .selectFrom('hubs')
      .innerJoin('mosques', 'mosques.id', 'hubs.mosque_id')
      .select(['hubs.id', 'mosque_id as mosqueId', 'name'])
      .select((row) =>
        row.case().when('status', 'like', '%"adhanAlerts":[{%').then(row.ref('status')).end().as('status'),
      )
      .execute();
  }

  // Of several servers, the one that changes the record sends the mail. If it cannot, it changes the record back.
  async #mailNews(mosqueId, subjects, mail) {
    if ((await this.#record(mosqueId, subjects)) && !(await this.#mailAdmins(mosqueId, mail)))
      await this.#forget(mosqueId, subjects);
  }

  async #mailBack(mosqueId, mail) {
    if ((await this.#forget(mosqueId, [OFFLINE])) && !(await this.#mailAdmins(mosqueId, mail)))
      await this.#record(mosqueId, [OFFLINE]);
  }

  async #record(mosqueId, subjects) {
    const { numInsertedOrUpdatedRows } = await this.#app.db
      .insertInto('mailed_alerts')
      .values(subjects.map((subject) => ({ mosque_id: mosqueId, subject, at: this.#app.now() })))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0;
  }

  async #forget(mosqueId, subjects) {
    const { numDeletedRows } = await this.#app.db
      .deleteFrom('mailed_alerts')
      .where('mosque_id', '=', mosqueId)
      .where('subject', 'in', subjects)
      .executeTakeFirst();
    return numDeletedRows > 0;
  }

  /** Resolves to false if it reached none of those who want it, for a reason that may pass. */
  async #mailAdmins(mosqueId, mail) {
    const { db, sendMail, log } = this.#app;
    const admins = await db
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.user_id')
      .select('email')
      .where((row) => row.and({ mosque_id: mosqueId, role: 'admin', mail_alerts: 1 }))
      .execute();
    const results = await Promise.allSettled(admins.map(({ email }) => sendMail(email, mail)));
    const failures = results.map(({ reason }) => reason).filter(Boolean);
    for (const { message } of failures)
      log.error({ reason: message, mosqueId }, 'An alert could not be mailed');
    const isFinal = ({ command, responseCode }) => command === 'RCPT TO' && responseCode >= 500;
    return failures.length < admins.length || failures.every(isFinal);
  }
}

export async function mailAlerts(app, { alertCheckMs = CHECK_EVERY_MS }) {
  if (!app.sendMail) return;
  const alerts = new Alerts(app);
  let checking = null;
  const timer = setInterval(() => {
    checking ??= alerts
      .check()
      .catch((error) => app.log.warn({ reason: error.message }, 'The hubs could not be checked for alerts'))
      .finally(() => (checking = null));
  }, alertCheckMs).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await checking;
  });
}
