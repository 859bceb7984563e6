import { object } from 'yup';
import { flag } from '../../core/fields.js';
import { Refusal } from '../../core/refusal.js';
import {
  mosqueNameSchema,
  newMosqueSchema,
  pairingSchema,
  settingsSchema,
  soundSchema,
} from '../../core/schemas.js';
import { countRows } from '../database/countRows.js';
import { lockRow } from '../database/lockRow.js';
import { route } from '../http/route.js';
import { mosquePairedBy } from '../hubs/store.js';
import { changeMosque } from '../members/changeMosque.js';
import { findMember, joinMosque, updateMember } from '../members/store.js';
import { sweepLooseFiles } from '../recordings/looseFiles.js';
import { newId } from '../secrets.js';
import { deleteMosque } from './deleteMosque.js';
import { requirePrayerTimes, saveSettings } from './settings.js';
import { listMosques, readMosque, readSettings, updateMosque } from './store.js';

/** As `changeMosque`, and resolves to the Mosque after the change. */
function editMosque(request, change) {
  return changeMosque(request, async (trx, member) => {
    await change(trx, member);
    return readMosque(request.server, member, trx);
  });
}

function hubSummary({ online, lastSeen, broadcastState, troubles, adhanAlerts, clockTrusted }) {
  return { online, lastSeen, broadcastState, troubles, adhanAlerts, clockTrusted };
}

export async function mosqueRoutes(app) {
  const { db, limits } = app;

  async function addMosque(trx, userId, { pairingCode, name, timezone }) {
    await lockRow(trx, 'users', userId);
    const addedId = await mosquePairedBy(trx, pairingCode);
    const member = addedId && (await findMember(trx, addedId, userId));
    if (member) return readMosque(app, member, trx);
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
    return readMosque(app, admin, trx);
  }

  route(app, {
    method: 'GET',
    url: '/mosques',
    summary: "List the caller's mosques, each with its hub's state",
    access: 'user',
    reply: ['ListedMosque'],
    async handler({ session }) {
      const mosques = await listMosques(app, session);
      const hubs = await app.hubs.statuses(mosques.map(({ id }) => id));
      return mosques.map((mosque) => ({ ...mosque, hub: hubSummary(hubs.get(mosque.id)) }));
    },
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
    handler: ({ member }) => readMosque(app, member),
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id',
    summary: 'Rename a mosque',
    access: 'admin',
    rates: ['change'],
    body: mosqueNameSchema,
    reply: 'Mosque',
    handler: (request) =>
      editMosque(request, (trx, { mosqueId }) => updateMosque(trx, mosqueId, request.body)),
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id',
    summary: 'Delete a mosque with its recordings and log, for good. Its hub forgets it',
    access: 'admin',
    rates: ['change'],
    async handler(request) {
      const { mosqueId } = request.member;
      const { centreId, followerIds } = await changeMosque(request, (trx) => deleteMosque(trx, mosqueId));
      await app.hubs.hubChanged(mosqueId);
      await app.live.accessChanged({ mosqueId });
      if (centreId) await app.live.accessChanged({ mosqueId: centreId });
      for (const followerId of followerIds) await app.hubs.pushConfig(followerId);
      await sweepLooseFiles(db, app.recordingsDir, app.now());
    },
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
      const mosque = await editMosque(request, (trx, { mosqueId }) =>
        app.hubs.claim(trx, request.body.pairingCode, mosqueId),
      );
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
      const mosque = await editMosque(request, (trx, { mosqueId }) =>
        saveSettings(trx, mosqueId, request.body),
      );
      await app.hubs.pushConfig(mosque.id);
      return mosque;
    },
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/sound',
    summary:
      'Switch levelling, or the speakers in radio mode, on or off. A field that is left out keeps its value',
    access: 'switchMode',
    rates: ['change'],
    body: soundSchema.partial(),
    reply: 'Mosque',
    async handler(request) {
      const mosque = await editMosque(request, async (trx, { mosqueId }) => {
        const { sound } = await readSettings(trx, mosqueId);
        await updateMosque(trx, mosqueId, { sound: JSON.stringify({ ...sound, ...request.body }) });
      });
      await app.hubs.pushConfig(mosque.id);
      return mosque;
    },
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/mail-alerts',
    summary: "Switch one's own mails about this mosque's hub on or off",
    access: 'admin',
    rates: ['change'],
    body: object({ on: flag() }),
    reply: 'Mosque',
    handler: (request) =>
      editMosque(request, (trx, admin) => updateMember(trx, admin, { mail_alerts: Number(request.body.on) })),
  });
}
