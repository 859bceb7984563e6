// Who may use each route, written apart from the routes' own declarations, and a request that works for them.
import assert from 'node:assert/strict';
import { createSession } from '../../accounts/sessions.js';
import { saveCall } from '../../live/store.js';
import { newId } from '../../secrets.js';
import { upload, wav } from './audio.js';
import { device, settings } from './records.js';
import { ok, toForm } from './server.js';

/** `make(scene)` gives the body, and the path if it is not the template with the scene's ids filled in. */
function row(allowed, make = () => ({}), more = {}) {
  async function prepare(scene) {
    const { template, mosque, recording } = scene;
    const id = template.includes('/recordings/') ? recording.id : mosque.id;
    return { path: template.replace('{id}', id), ...more, ...(await make(scene)) };
  }
  return { allowed, prepare };
}

const sending = (body) => () => ({ body });
const read = ({ server, mosque }, path) => ok(server.call(mosque.admin, 'GET', mosque.path + path));
const timetable = { text: 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha\n15 March,4:39,12:05,15:29,18:03,19:21' };
const wrongCode = { email: 'imam@example.org', code: '22222222', password: 'long enough' };

export const ROUTES = {
  'GET /health': row('anyone'),
  'GET /openapi.json': row('anyone'),
  'POST /auth/register': row('anyone', () => ({
    body: { email: `${newId()}@example.org`, password: 'long enough', displayName: 'Imam' },
  })),
  'POST /auth/login': row('anyone', sending({ email: 'imam@example.org', password: 'wrong' }), {
    refusal: 'wrong_password',
  }),
  'POST /auth/logout': row('any account', async ({ server, caller }) => ({
    as: caller?.id ? { token: await createSession(server.db, caller.id, Date.now()) } : caller,
  })),
  'POST /auth/reset': row('anyone', sending({ email: 'imam@example.org' })),
  'POST /auth/reset/confirm': row('anyone', sending(wrongCode), { refusal: 'wrong_reset_code' }),
  'PUT /account': row('any account', sending({ displayName: 'Imam' })),
  'PUT /account/password': row(
    'any account',
    sending({ currentPassword: 'wrong', password: 'long enough' }),
    { refusal: 'wrong_current_password' },
  ),
  'POST /account/delete': row('any account', sending({ password: 'wrong' }), {
    refusal: 'wrong_current_password',
  }),

  'GET /mosques': row('any account'),
  'POST /mosques': row('any account', async ({ server }) => ({
    body: { pairingCode: (await server.newHub()).pairingCode, name: 'Second', timezone: 'Asia/Riyadh' },
  })),
  'GET /mosques/{id}': row('any member'),
  'PUT /mosques/{id}': row([], sending({ name: 'Al-Nur' })),
  'PUT /mosques/{id}/sound': row(['switchMode'], sending({ levelling: false, speakersInRadioMode: true })),
  'PUT /mosques/{id}/mail-alerts': row([], sending({ on: false })),
  'PUT /mosques/{id}/settings': row(['automation'], async (scene) => ({
    body: settings({
      revision: (await read(scene, '')).revision,
      offsets: { isha: 5 },
      schedule: [{ prayer: 'fajr', autoPlay: true, recordingId: scene.recording.id, volume: 50, waitMin: 2 }],
    }),
  })),
  'POST /mosques/{id}/timetable/preview': row(['automation'], sending(timetable)),
  'PUT /mosques/{id}/timetable': row(['automation'], sending(timetable)),
  'DELETE /mosques/{id}/timetable': row(['automation']),
  'GET /mosques/{id}/log': row('any member'),

  'GET /mosques/{id}/members': row(['manageUsers']),
  'PUT /mosques/{id}/members': row(['manageUsers'], async ({ mosque }) => ({
    body: { userId: (await mosque.newMember(['live'])).id, role: 'official', perms: [] },
  })),
  'DELETE /mosques/{id}/members/{userId}': row(['manageUsers'], async ({ mosque }) => ({
    path: `${mosque.path}/members/${(await mosque.newMember()).id}`,
  })),
  'PATCH /mosques/{id}/members/{userId}': row(['manageUsers'], async ({ mosque }) => ({
    path: `${mosque.path}/members/${(await mosque.newMember(['live'])).id}`,
    body: { role: 'official', grant: ['manageUsers'], withdraw: ['live'] },
  })),
  'POST /invites': row(['manageUsers'], ({ mosque }) => ({ body: { mosqueId: mosque.id, perms: [] } })),
  'GET /mosques/{id}/invites': row(['manageUsers']),
  'DELETE /mosques/{id}/invites/{inviteId}': row(['manageUsers'], ({ mosque }) => ({
    path: `${mosque.path}/invites/gone`,
  })),
  'POST /invites/redeem': row('any account', sending({ code: '22222222' }), { refusal: 'wrong_invite_code' }),

  'POST /mosques/{id}/follow-code': row([], async (scene) => ({
    body: {},
    refusal: (await read(scene, '')).centre && 'follower_cannot_lead',
  })),
  'DELETE /mosques/{id}/follow-code': row([]),
  'POST /mosques/{id}/centre/preview': row([], sending({ code: '22222222' }), {
    refusal: 'wrong_follow_code',
  }),
  'PUT /mosques/{id}/centre': row([], sending({ code: '22222222' }), { refusal: 'wrong_follow_code' }),
  'GET /mosques/{id}/followers': row(['central']),
  'GET /mosques/{id}/calls/{broadcastId}': row(['central'], async ({ server, mosque }) => {
    const mosques = [{ id: 'other', name: 'Al-Nur', state: 'sounded', cause: null, droppedMs: 0 }];
    await saveCall(server.db, { mosqueId: mosque.id, broadcastId: 'call', atMs: Date.now() }, { mosques });
    return { path: `${mosque.path}/calls/call` };
  }),
  'DELETE /mosques/{id}/followers/{followerId}': row(
    [],
    ({ mosque }) => ({ path: `${mosque.path}/followers/gone` }),
    { refusal: 'not_found' },
  ),

  'GET /recordings': row('any member', ({ mosque }) => ({ path: `/recordings?mosqueId=${mosque.id}` })),
  'POST /recordings': row(['editRecordings'], ({ mosque }) => ({
    body: toForm({ file: wav(1), mosqueId: mosque.id, title: 'A', category: 'other' }),
  })),
  'PUT /recordings/{id}': row(['editRecordings'], sending({ title: 'B', trimStartSec: 0, trimEndSec: 1 })),
  'DELETE /recordings/{id}': row(['editRecordings'], async ({ server, mosque, recording }) => {
    const [newest] = await ok(server.call(mosque.admin, 'GET', `/recordings?mosqueId=${mosque.id}`));
    const spare = newest.id === recording.id ? await ok(upload(server, mosque, wav(1))) : newest;
    return { path: `/recordings/${spare.id}` };
  }),
  'GET /recordings/{id}/file': row('any member'),
  'PUT /recordings/{id}/file': row(['editRecordings'], () => ({ body: toForm({ file: wav(2) }) })),
  'GET /hub/recordings/{id}/file': row('the hub'),

  'PUT /mosques/{id}/devices/{deviceId}': row(['automation'], ({ mosque }) => ({
    path: `${mosque.path}/devices/lights`,
    body: device(),
  })),
  'GET /mosques/{id}/devices': row('any member'),
  'DELETE /mosques/{id}/devices/{deviceId}': row(['automation'], ({ mosque }) => ({
    path: `${mosque.path}/devices/lights`,
  })),

  'GET /mosques/{id}/hub': row('any member'),
  'POST /mosques/{id}/hub/play': row(['play'], ({ recording }) => ({ body: { recordingId: recording.id } })),
  'POST /mosques/{id}/hub/test': row(['live', 'play'], sending({ commandId: 'once' })),
  'POST /mosques/{id}/hub/stop': row(['live', 'play', 'manageUsers'], sending({ skipAdhan: false })),
  'POST /mosques/{id}/hub/acknowledge': row(['live', 'play'], sending({})),
  'POST /mosques/{id}/hub/mode': row(['switchMode'], sending({ mode: 'internet' })),
  'POST /mosques/{id}/hub/volume': row(
    ['switchMode', 'live', 'play'],
    sending({ output: 'speaker', percent: 50 }),
  ),
  'POST /mosques/{id}/hub/device': row(['automation'], sending({ channel: 1, on: true })),
  'POST /mosques/{id}/hub/day-table': row(['automation'], sending({ revision: 1, days: [] })),

  // Last, since they end the scene's link, its hub and the mosque itself.
  'DELETE /mosques/{id}/centre': row([]),
  'PUT /mosques/{id}/hub': row([], async ({ server }) => ({
    body: { pairingCode: (await server.newHub()).pairingCode },
  })),
  'DELETE /mosques/{id}': row([]),
};

function typeOf(value) {
  if (value === null) return 'null';
  if (Array.isArray(value)) return 'array';
  return Number.isInteger(value) ? 'integer' : typeof value;
}

function assertMatches(description, schemaOrLink, value, place) {
  const schema = description.components.schemas[schemaOrLink.$ref?.split('/').pop()] ?? schemaOrLink;
  const types = [schema.type].flat().flatMap((type) => (type === 'number' ? [type, 'integer'] : type));
  assert.ok(types.includes(typeOf(value)) && (schema.enum?.includes(value) ?? true), `${place} is ${value}`);
  if (value === null) return;
  if (schema.items) for (const item of value) assertMatches(description, schema.items, item, `${place}[]`);
  for (const name of schema.required ?? []) {
    assertMatches(description, schema.properties[name], value[name], `${place}.${name}`);
  }
}

/** The reply has the status and the shape that OpenAPI gives for `operation`. */
export function assertShape(description, operation, { status, body }) {
  const response = operation.responses[status >= 400 ? 'default' : status];
  assert.ok(response, `Status ${status} is not described`);
  const schema = response.content?.['application/json']?.schema;
  if (schema) assertMatches(description, schema, body, 'reply');
}
