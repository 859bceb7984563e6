// Every route, tried by every kind of caller.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERMISSIONS } from '../../core/records.js';
import { upload, wav } from './support/audio.js';
import { assertShape, ROUTES } from './support/routes.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limitScale: 10 });
const mosque = await server.newMosque();
const description = await ok(server.call(null, 'GET', '/openapi.json'));
const recording = await ok(upload(server, mosque, wav(2)));

const members = { listener: await mosque.newMember(), admin: mosque.admin };
for (const permission of PERMISSIONS) members[permission] = await mosque.newMember([permission]);
const other = await server.newMosque();
const outsiders = { stranger: await server.newUser(), "another mosque's admin": other.admin };
const anonymous = {
  nobody: null,
  'a made-up token': { token: 'made-up' },
  'the hub': { token: mosque.hub.secret },
};
const CALLERS = { ...anonymous, ...outsiders, ...members };

function expectedRefusal(allowed, caller) {
  if (allowed === 'anyone') return null;
  if (allowed === 'the hub') return caller === 'the hub' ? null : 'signed_out';
  if (caller in anonymous) return 'signed_out';
  if (allowed === 'any account') return null;
  if (caller in outsiders) return 'not_a_member';
  return allowed === 'any member' || caller === 'admin' || allowed.includes(caller) ? null : 'not_permitted';
}

test('the table has every route, and every route declares its access', () => {
  const described = Object.entries(description.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(Object.keys(ROUTES).sort(), described.sort());
  // Besides those there are only the two sockets. The web app's wildcard is not printed.
  const all = server.app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  assert.equal(all.length, described.length + 2);
});

for (const [name, { allowed, prepare, refusal }] of Object.entries(ROUTES)) {
  test(name, async () => {
    const [method, template] = name.split(' ');
    for (const [callerName, caller] of Object.entries(CALLERS)) {
      const expected = expectedRefusal(allowed, callerName);
      const { path, body, as = caller } = await prepare({ server, mosque, recording, caller, template });
      const reply = await server.call(as, method, path, body);
      const outcome = reply.status < 300 ? null : reply.code;
      assert.equal(outcome, expected ?? refusal ?? null, `as ${callerName}: ${JSON.stringify(reply.body)}`);
      assertShape(description, description.paths[template][method.toLowerCase()], reply);
    }
  });
}

test("another mosque's recording can be neither played nor fetched by its hub", async () => {
  const play = await server.call(other.admin, 'POST', `${other.path}/hub/play`, {
    recordingId: recording.id,
  });
  const file = await server.call({ token: other.hub.secret }, 'GET', `/hub/recordings/${recording.id}/file`);
  assert.deepEqual([play.code, file.code], ['not_found', 'not_found']);
});
