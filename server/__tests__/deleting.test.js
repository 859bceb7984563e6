// Changing and deleting accounts and mosques.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logEntry } from '../../e2e/support/scriptedPeers.js';
import { newId } from '../secrets.js';
import { upload, wav } from './support/audio.js';
import { device, settings, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer();
const { call } = server;
const password = 'long enough';

async function register() {
  const email = `${newId().toLowerCase()}@example.org`;
  const { token, user } = await ok(
    call(null, 'POST', '/auth/register', { email, password, displayName: 'Bilal' }),
  );
  return { ...user, token };
}

async function join(mosque, user, role) {
  const { code } = await ok(call(mosque.admin, 'POST', '/invites', { mosqueId: mosque.id, perms: [] }));
  await ok(call(user, 'POST', '/invites/redeem', { code }));
  await ok(call(mosque.admin, 'PATCH', `${mosque.path}/members/${user.id}`, { role }));
}

async function wholeDatabase() {
  const tables = await server.db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute())),
  );
}

test("a new name reaches the hub's list of members", async () => {
  const { admin, hubConfig } = await server.newMosque();
  assert.equal(
    (await ok(call(admin, 'PUT', '/account', { displayName: ' الشيخ  يوسف ' }))).displayName,
    'الشيخ يوسف',
  );
  assert.equal((await hubConfig()).members[0].displayName, 'الشيخ يوسف');
});

test('changing the password needs the old one, and ends every other sign-in', async () => {
  const user = await register();
  const signIn = (typed) => call(null, 'POST', '/auth/login', { email: user.email, password: typed });
  const otherPhone = await ok(signIn(password));
  const change = (currentPassword) =>
    call(user, 'PUT', '/account/password', { currentPassword, password: 'another one' });
  assert.equal((await change('a guess')).code, 'wrong_current_password');
  await ok(change(password));
  await ok(call(user, 'GET', '/mosques'));
  assert.equal((await call(otherPhone, 'GET', '/mosques')).code, 'signed_out');
  assert.equal((await signIn(password)).code, 'wrong_password');
  await ok(signIn('another one'));
});

test("a deleted account leaves no name or address, and its mosque's recordings and log stay", async () => {
  const [mosque, user] = [await server.newMosque(), await register()];
  await ok(call(user, 'PUT', '/account', { displayName: 'Zayd the Unique' }));
  await join(mosque, user, 'admin');
  await ok(upload(server, mosque, wav(1), {}, user));
  const invite = await ok(call(user, 'POST', '/invites', { mosqueId: mosque.id, perms: [] }));
  await server.app.storeLog([
    { mosqueId: mosque.id, entries: [{ ...logEntry('a', mosque), userId: user.id }] },
  ]);
  const setRole = (role) => ok(call(user, 'PATCH', `${mosque.path}/members/${mosque.admin.id}`, { role }));
  const leave = (typed) => call(user, 'POST', '/account/delete', { password: typed });

  await setRole('official');
  assert.match((await leave(password)).body.message, /last admin of Test Mosque/);
  await setRole('admin');
  assert.equal((await leave('a guess')).code, 'wrong_current_password');
  await ok(leave(password));

  assert.equal((await call(user, 'GET', '/mosques')).code, 'signed_out');
  assert.doesNotMatch(await wholeDatabase(), new RegExp(`Zayd|${user.email}`));
  assert.equal((await mosque.hubConfig()).members.length, 1);
  assert.equal((await ok(call(mosque.admin, 'GET', `/recordings?mosqueId=${mosque.id}`))).length, 1);
  assert.equal((await ok(call(mosque.admin, 'GET', `${mosque.path}/log`))).entries[0].userName, null);
  const again = await ok(
    call(null, 'POST', '/auth/register', { email: user.email, password, displayName: 'A' }),
  );
  assert.equal((await call(again, 'POST', '/invites/redeem', invite)).code, 'wrong_invite_code');
});

test('a deleted mosque leaves nothing behind, its hub forgets it, and its followers are free', async () => {
  const filesBefore = await server.storedFiles();
  const [mosque, follower] = await times(2, () => server.newMosque());
  const { admin, path } = mosque;
  const recording = await ok(upload(server, mosque, wav(1)));
  const schedule = [{ prayer: 'fajr', autoPlay: true, recordingId: recording.id }];
  await ok(call(admin, 'PUT', `${path}/settings`, settings({ schedule })));
  await ok(call(admin, 'PUT', `${path}/devices/lights`, device()));
  await ok(call(admin, 'POST', '/invites', { mosqueId: mosque.id, perms: [] }));
  await server.app.storeLog([{ mosqueId: mosque.id, entries: [logEntry('a', mosque)] }]);
  await ok(
    call(
      follower.admin,
      'PUT',
      `${follower.path}/centre`,
      await ok(call(admin, 'POST', `${path}/follow-code`, {})),
    ),
  );

  await ok(call(admin, 'DELETE', path));
  await mosque.hub.next('revoked');
  assert.ok(!(await wholeDatabase()).includes(mosque.id));
  assert.deepEqual(await server.storedFiles(), filesBefore);
  assert.equal((await follower.hubConfig()).centre, null);
});
