import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERMISSIONS } from '../../core/records.js';
import { INVITE_LIFE_MS } from '../limits.js';
import { tally, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limits: { invitesPerMosque: 4, membersPerMosque: 6 } });
const { call } = server;
const invite = (mosque, perms, by = mosque.admin) =>
  call(by, 'POST', '/invites', { mosqueId: mosque.id, perms });
const redeem = async (code, user) =>
  call(user ?? (await server.newUser()), 'POST', '/invites/redeem', { code });
const change = (mosque, by, user, perms, role = 'official') =>
  call(by, 'PUT', `${mosque.path}/members`, { userId: user.id, role, perms });
const remove = (mosque, by, user) => call(by, 'DELETE', `${mosque.path}/members/${user.id}`);

test('an invite grants its permissions, and the hub hears of each change', async () => {
  const mosque = await server.newMosque();
  const user = await server.newUser('Bilal');
  const onHub = async () => (await mosque.hubConfig()).members.find(({ userId }) => userId === user.id);
  const { code } = await ok(invite(mosque, ['play', 'play']));
  const joined = await ok(redeem(code.toLowerCase().replace(/..../, '$& – '), user));
  assert.deepEqual([joined.id, joined.role, joined.perms], [mosque.id, 'official', ['play']]);
  assert.deepEqual(await onHub(), {
    userId: user.id,
    displayName: 'Bilal',
    role: 'official',
    perms: ['play'],
  });

  const promoted = await ok(change(mosque, mosque.admin, user, [], 'admin'));
  assert.deepEqual(promoted.perms, PERMISSIONS);
  assert.deepEqual((await ok(call(user, 'GET', `${mosque.path}/members`)))[1], promoted);
  assert.equal((await onHub()).role, 'admin');

  await ok(remove(mosque, mosque.admin, user));
  assert.equal(await onHub(), undefined);
  assert.equal((await call(user, 'GET', mosque.path)).code, 'not_a_member');
  assert.equal((await redeem(code, user)).code, 'wrong_invite_code');
});

test('an invite works once, however many redeem it at once', async () => {
  const mosque = await server.newMosque();
  const { code } = await ok(invite(mosque, ['live']));
  assert.equal((await redeem(code, mosque.admin)).code, 'already_a_member');
  const users = await times(12, () => server.newUser());
  const replies = await Promise.all(users.map((user) => redeem(code, user)));
  assert.deepEqual(tally(replies), { ok: 1, wrong_invite_code: 11 });
});

test('invites last 7 days, and expired ones make room for more', async () => {
  const mosque = await server.newMosque();
  const replies = await times(5, () => invite(mosque, []));
  assert.deepEqual(tally(replies), { ok: 4, too_many_invites: 1 });
  const [early, late] = replies.filter(({ status }) => status === 200).map(({ body }) => body.code);
  server.skip(INVITE_LIFE_MS - 60_000);
  await ok(redeem(early));
  server.skip(60_000);
  assert.equal((await redeem(late)).code, 'wrong_invite_code');
  assert.deepEqual(tally(await times(4, () => invite(mosque, []))), { ok: 4 });
});

test("an invite ends with its maker's right to grant it, for good", async () => {
  const mosque = await server.newMosque();
  const manager = await mosque.newMember(['manageUsers', 'live', 'play']);
  const codeFor = async (perms) => (await ok(invite(mosque, perms, manager))).code;
  const [live, play, spare] = [await codeFor(['live']), await codeFor(['play']), await codeFor([])];

  await ok(change(mosque, mosque.admin, manager, ['manageUsers', 'play']));
  await ok(change(mosque, mosque.admin, manager, ['manageUsers', 'live', 'play']));
  assert.equal((await redeem(live)).code, 'wrong_invite_code');
  await ok(redeem(play));
  await ok(remove(mosque, mosque.admin, manager));
  assert.equal((await redeem(spare, manager)).code, 'wrong_invite_code');
});

test('manageUsers grants no more than its holder has, and never touches an admin', async () => {
  const mosque = await server.newMosque();
  await mosque.newMember([], 'admin');
  const manager = await mosque.newMember(['manageUsers', 'play']);
  const imam = await mosque.newMember(['live']);
  const replies = await Promise.all([
    invite(mosque, ['live'], manager),
    change(mosque, manager, manager, ['manageUsers', 'live']),
    change(mosque, manager, imam, ['automation']),
    change(mosque, manager, imam, [], 'admin'),
    change(mosque, manager, mosque.admin, []),
    remove(mosque, manager, mosque.admin),
  ]);
  assert.deepEqual(tally(replies), { not_permitted: 6 });
  assert.deepEqual((await ok(change(mosque, manager, imam, ['play', 'live']))).perms, ['live', 'play']);
  assert.equal((await change(mosque, manager, await server.newUser(), [])).code, 'not_found');
});

test('anyone may leave but the last admin', async () => {
  const mosque = await server.newMosque();
  const listener = await mosque.newMember();
  await ok(remove(mosque, listener, listener));
  const { status, code } = await remove(mosque, mosque.admin, mosque.admin);
  assert.deepEqual([status, code], [409, 'last_admin']);
  assert.equal((await change(mosque, mosque.admin, mosque.admin, PERMISSIONS)).code, 'last_admin');
});

test('one admin stays when all of them leave, step down or remove each other at once', async () => {
  const moves = [
    (mosque, self) => remove(mosque, self, self),
    (mosque, self) => change(mosque, self, self, []),
    (mosque, self, next) => remove(mosque, self, next),
    (mosque, self, next) => change(mosque, self, next, []),
  ];
  for (const move of [...moves, ...moves]) {
    const mosque = await server.newMosque();
    const admins = [mosque.admin, await mosque.newMember([], 'admin')];
    const replies = await times(2, (index) => move(mosque, admins[index], admins[1 - index]));
    assert.equal(tally(replies).ok, 1);
    assert.equal((await mosque.hubConfig()).members.filter(({ role }) => role === 'admin').length, 1);
  }
});

test('a full mosque refuses a newcomer and keeps the invite', async () => {
  const mosque = await server.newMosque();
  const [leaver] = await times(5, () => mosque.newMember());
  const { code } = await ok(invite(mosque, []));
  assert.equal((await redeem(code)).code, 'too_many_members');
  await ok(remove(mosque, leaver, leaver));
  await ok(redeem(code));
});

test("one admin's tick leaves another's change alone, and a spell as admin changes no permission", async () => {
  const mosque = await server.newMosque();
  const user = await mosque.newMember(['live', 'play']);
  const patch = (body) => ok(call(mosque.admin, 'PATCH', `${mosque.path}/members/${user.id}`, body));
  await Promise.all([patch({ withdraw: ['live'] }), patch({ grant: ['automation'] })]);
  assert.deepEqual((await patch({ role: 'admin' })).perms, PERMISSIONS);
  assert.deepEqual((await patch({ role: 'official' })).perms, ['play', 'automation']);
});

test('open invites are listed without their codes and can be withdrawn, and joining twice is no error', async () => {
  const [mosque, other] = await times(2, () => server.newMosque());
  const [{ code, id, expiresAt }, used] = [await ok(invite(mosque, ['live'])), await ok(invite(mosque, []))];
  const user = await server.newUser();
  assert.deepEqual(await ok(redeem(used.code, user)), await ok(redeem(used.code, user)));
  const withdraw = ({ admin, path }, inviteId) => call(admin, 'DELETE', `${path}/invites/${inviteId}`);
  assert.equal((await withdraw(mosque, used.id)).code, 'invite_used');
  await withdraw(other, id);
  assert.deepEqual(await ok(call(mosque.admin, 'GET', `${mosque.path}/invites`)), [
    { id, perms: ['live'], expiresAt, createdByName: 'Admin' },
  ]);
  await ok(withdraw(mosque, id));
  assert.equal((await redeem(code)).code, 'wrong_invite_code');
});
