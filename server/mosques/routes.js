import { Refusal } from '../../core/refusal.js';
import { newMosqueSchema, pairingSchema, settingsSchema } from '../../core/schemas.js';
import { countRows } from '../database/countRows.js';
import { lockRow } from '../database/lockRow.js';
import { route } from '../http/route.js';
import { changeMosque } from '../members/changeMosque.js';
import { joinMosque } from '../members/store.js';
import { newId } from '../secrets.js';
import { requirePrayerTimes, saveSettings } from './settings.js';
import { listMosques, readMosque } from './store.js';

export async function mosqueRoutes(app) {
  const { db, limits } = app;

  async function addMosque(trx, userId, { pairingCode, name, timezone }) {
    await lockRow(trx, 'users', userId);
    if ((await countRows(trx, 'mosques', { created_by: userId })) >= limits.mosquesAddedPerAccount) {
      throw new Refusal('too_many_mosques', { limit: limits.mosquesAddedPerAccount });
    }
    const admin = { mosqueId: newId(), userId, role: 'admin' };
    await trx
      .insertInto('mosques')
      .values({ id: admin.mosqueId, name, timezone, created_by: userId, created_at: app.now() })
      .execute();
    await joinMosque(trx, admin, limits, app.now());
    await app.hubs.claim(trx, pairingCode, admin.mosqueId);
    return readMosque(trx, admin);
  }

  route(app, {
    method: 'GET',
    url: '/mosques',
    summary: "List the caller's mosques",
    access: 'user',
    reply: ['Mosque'],
    handler: ({ session }) => listMosques(db, session.userId),
  });

  route(app, {
    method: 'POST',
    url: '/mosques',
    summary: "Add a mosque with its hub's pairing code, and become its admin",
    access: 'user',
    rates: ['wrongCode', 'wrongCodeAtAddress'],
    body: newMosqueSchema,
    reply: 'Mosque',
    async handler({ session, body }) {
      const mosque = await db.transaction().execute((trx) => addMosque(trx, session.userId, body));
      await app.hubs.hubChanged(mosque.id);
      return mosque;
    },
  });

  route(app, {
    method: 'GET',
    url: '/mosques/:id',
    summary: 'Read a mosque',
    access: 'member',
    reply: 'Mosque',
    handler: ({ member }) => readMosque(db, member),
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/hub',
    summary: 'Pair a replacement hub. The old one is revoked, and all settings stay',
    access: 'admin',
    rates: ['change', 'wrongCode', 'wrongCodeAtAddress'],
    body: pairingSchema,
    reply: 'Mosque',
    async handler(request) {
      const mosque = await changeMosque(request, async (trx, admin) => {
        await app.hubs.claim(trx, request.body.pairingCode, admin.mosqueId);
        return readMosque(trx, admin);
      });
      await app.hubs.hubChanged(mosque.id);
      return mosque;
    },
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/settings',
    summary: 'Save the prayer settings and the auto-play schedule, if `revision` is still the current one',
    access: 'automation',
    rates: ['change'],
    body: settingsSchema,
    reply: 'Mosque',
    async handler(request) {
      requirePrayerTimes(request.body, app.now());
      const mosque = await changeMosque(request, async (trx, member) => {
        await saveSettings(trx, member.mosqueId, request.body);
        return readMosque(trx, member);
      });
      await app.hubs.pushConfig(mosque.id);
      return mosque;
    },
  });
}
