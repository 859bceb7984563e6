import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPasswords } from '../accounts/passwords.js';
import { SESSION_IDLE_MS } from '../limits.js';
import { tally, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limits: { sessionsPerAccount: 2 } });
const { call } = server;
const password = 'correct horse';
const register = (email, changes) =>
  call(null, 'POST', '/auth/register', { email, password, displayName: 'Bilal', ...changes });
const signIn = (email, typed = password) => call(null, 'POST', '/auth/login', { email, password: typed });
const codeFor = async (session) => (await call(session, 'GET', '/mosques')).code;

test('an account signs in however its e-mail is typed and its password is encoded', async () => {
  const { user } = await ok(register(' Bilal@Example.org ', { password: 'أذان الفجر'.normalize('NFC') }));
  assert.deepEqual(user, { id: user.id, email: 'bilal@example.org', displayName: 'Bilal' });
  const session = await ok(signIn('\u200fBILAL@example.org', 'أذان الفجر'.normalize('NFD')));
  assert.deepEqual(session.user, user);
  assert.deepEqual(await ok(call(session, 'GET', '/mosques')), []);
});

test('a wrong password and an unknown address get the same refusal', async () => {
  await ok(register('known@example.org'));
  const [known, unknown] = [await signIn('known@example.org', 'wrong'), await signIn('unknown@example.org')];
  assert.deepEqual([known.status, known.code], [401, 'wrong_password']);
  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
});

test('an address has one account, also when registered twice at once', async () => {
  assert.deepEqual(tally(await times(2, () => register('twice@example.org'))), { ok: 1, email_taken: 1 });
});

test('a bad field is named', async () => {
  assert.deepEqual((await register('short@example.org', { password: 'short' })).body, {
    code: 'bad_password',
    message: 'Use a password of 8 to 200 characters',
    params: { field: 'password' },
  });
  assert.equal((await register('no address')).code, 'bad_email');
});

test('signing out ends that token only', async () => {
  const first = await ok(register('out@example.org'));
  const second = await ok(signIn('out@example.org'));
  assert.equal((await call(first, 'POST', '/auth/logout', {})).status, 204);
  assert.deepEqual([await codeFor(first), await codeFor(second)], ['signed_out', undefined]);
});

test('past the limit of sessions, the least recently used one ends', async () => {
  const sessions = [await ok(register('many@example.org'))];
  while (sessions.length < 3) sessions.push(await ok(signIn('many@example.org')));
  assert.deepEqual(await Promise.all(sessions.map(codeFor)), ['signed_out', undefined, undefined]);
});

test('a session in use lasts, and a forgotten one ends', async () => {
  const [used, forgotten] = await times(2, () => server.newUser());
  server.skip(SESSION_IDLE_MS * 0.75);
  await codeFor(used);
  server.skip(SESSION_IDLE_MS * 0.75);
  assert.deepEqual([await codeFor(used), await codeFor(forgotten)], [undefined, 'signed_out']);
});

test('no password, token or code is in the database or the log', async () => {
  const session = await ok(register('secret@example.org'));
  const { hub, pairingCode } = await server.newHub();
  const unused = await server.newHub();
  const mosque = await ok(call(session, 'POST', '/mosques', { pairingCode, name: 'A' }));
  const invite = await ok(call(session, 'POST', '/invites', { mosqueId: mosque.id, perms: [] }));
  await call(session, 'POST', '/auth/login', `{"password": "${password}"`);

  const tables = await server.db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute()));
  const kept = JSON.stringify([rows, server.logLines]);
  assert.ok(kept.includes('secret@example.org'));
  for (const secret of [password, session.token, hub.secret, pairingCode, unused.pairingCode, invite.code]) {
    assert.ok(!kept.includes(secret), secret);
  }
});

test('password checks take turns, and too many waiting are refused', async () => {
  const passwords = createPasswords({ maxWaiting: 1 });
  const outcomes = await times(4, () => passwords.matches(password).catch((error) => error.code));
  assert.deepEqual(outcomes, [false, false, false, 'server_busy']);
  assert.equal(await passwords.matches(password), false);
});
