import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../core/refusal.js';
import { deviceSchema } from '../../core/schemas.js';
import { route } from '../http/route.js';
import { changeMosque } from '../members/changeMosque.js';
import { deviceColumns, listDevices } from './store.js';

async function saveDevice(trx, mosqueId, id, wanted) {
  const devices = await listDevices(trx, mosqueId);
  const current = devices.find((device) => device.id === id);
  const columns = deviceColumns(wanted);
  if (wanted.revision !== (current?.revision ?? 0)) {
    // A phone that never heard the answer sends its draft again.
    if (current && isDeepStrictEqual(columns, deviceColumns(current))) return current;
    throw new Refusal('stale_revision');
  }
  if (devices.some((device) => device !== current && device.relayChannel === wanted.relayChannel)) {
    throw new Refusal('channel_taken', { field: 'relayChannel' });
  }
  const revised = { ...columns, revision: wanted.revision + 1 };
  await trx
    .insertInto('devices')
    .values({ mosque_id: mosqueId, id, ...revised })
    .onConflict((conflict) => conflict.columns(['mosque_id', 'id']).doUpdateSet(revised))
    .execute();
  return (await listDevices(trx, mosqueId)).find((device) => device.id === id);
}

export async function deviceRoutes(app) {
  async function withRelayStates(mosqueId, devices) {
    const status = await app.hubs.status(mosqueId);
    return devices.map((device) => ({ ...device, isOn: status.channels[device.relayChannel] ?? null }));
  }

  route(app, {
    method: 'GET',
    url: '/mosques/:id/devices',
    summary: 'List the devices with their rules',
    access: 'member',
    reply: ['Device'],
    handler: async ({ member: { mosqueId } }) =>
      withRelayStates(mosqueId, await listDevices(app.db, mosqueId)),
  });

  route(app, {
    method: 'PUT',
    url: '/mosques/:id/devices/:deviceId',
    summary: 'Add a device under an id of your own with `revision` 0, or change one at its current revision',
    access: 'automation',
    rates: ['change'],
    body: deviceSchema,
    reply: 'Device',
    async handler(request) {
      const { id: mosqueId, deviceId } = request.params;
      const saved = await changeMosque(request, (trx) => saveDevice(trx, mosqueId, deviceId, request.body));
      await app.hubs.pushConfig(mosqueId);
      const [device] = await withRelayStates(mosqueId, [saved]);
      return device;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/devices/:deviceId',
    summary: 'Delete a device and its rules. Deleting it again is no error',
    access: 'automation',
    rates: ['change'],
    async handler(request) {
      const { id: mosqueId, deviceId } = request.params;
      await changeMosque(request, (trx) =>
        trx.deleteFrom('devices').where('mosque_id', '=', mosqueId).where('id', '=', deviceId).execute(),
      );
      await app.hubs.pushConfig(mosqueId);
    },
  });
}
