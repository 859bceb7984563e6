// Every route, tried in a centre and in its follower by every kind of caller.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERMISSIONS } from '../../core/records.js';
import { upload, wav } from './support/audio.js';
import { times } from './support/records.js';
import { assertShape, ROUTES } from './support/routes.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limitScale: 10 });
const description = await ok(server.call(null, 'GET', '/openapi.json'));

const [centre, follower, unrelated] = await times(3, async () => {
  const mosque = await server.newMosque();
  const members = { listener: await mosque.newMember() };
  for (const permission of PERMISSIONS) members[permission] = await mosque.newMember([permission]);
  // The admin comes last, and can delete the mosque.
  return {
    mosque,
    members: { ...members, admin: mosque.admin },
    recording: await ok(upload(server, mosque, wav(2))),
  };
});
const followCode = await ok(
  server.call(centre.mosque.admin, 'POST', `${centre.mosque.path}/follow-code`, {}),
);
await ok(server.call(follower.mosque.admin, 'PUT', `${follower.mosque.path}/centre`, followCode));
const stranger = await server.newUser();

/** Each caller's name, the caller, and the refusal that they get from a route that allows `allowed`. */
function callersOf({ mosque, members }, linked, allowed) {
  const anonymous = {
    nobody: null,
    'a made-up token': { token: 'made-up' },
    'the hub': { token: mosque.hub.secret },
  };
  const outsiders = { stranger, "another mosque's admin": unrelated.mosque.admin };
  for (const [role, user] of Object.entries(linked.members)) outsiders[`the linked mosque's ${role}`] = user;

  function expectedRefusal(caller) {
    if (allowed === 'anyone') return null;
    if (allowed === 'the hub') return caller === 'the hub' ? null : 'signed_out';
    if (caller in anonymous) return 'signed_out';
    if (allowed === 'any account') return null;
    if (caller in outsiders) return 'not_a_member';
    return allowed === 'any member' || caller === 'admin' || allowed.includes(caller)
      ? null
      : 'not_permitted';
  }
  // Some routes that are open to anyone hash a password for each caller.
  const callers = { ...anonymous, ...(allowed === 'anyone' ? { stranger } : { ...outsiders, ...members }) };
  return Object.entries(callers).map(([name, caller]) => [name, caller, expectedRefusal(name)]);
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

test("a centre's recording can be neither played by its follower nor fetched by that one's hub", async () => {
  const [{ admin, path, hub }, { id }] = [follower.mosque, centre.recording];
  const play = await server.call(admin, 'POST', `${path}/hub/play`, { recordingId: id });
  const file = await server.call({ token: hub.secret }, 'GET', `/hub/recordings/${id}/file`);
  assert.deepEqual([play.code, file.code], ['not_found', 'not_found']);
});

for (const [name, { allowed, prepare }] of Object.entries(ROUTES)) {
  test(name, async () => {
    const [method, template] = name.split(' ');
    for (const [scene, linked] of [
      [centre, follower],
      [follower, centre],
    ]) {
      for (const [callerName, caller, expected] of callersOf(scene, linked, allowed)) {
        const { path, body, refusal, as = caller } = await prepare({ ...scene, server, caller, template });
        const reply = await server.call(as, method, path, body);
        const outcome = reply.status < 300 ? null : reply.code;
        assert.equal(outcome, expected ?? refusal ?? null, `as ${callerName}: ${JSON.stringify(reply.body)}`);
        assertShape(description, description.paths[template][method.toLowerCase()], reply);
      }
    }
  });
}
