import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERMISSIONS, PRAYERS } from '../../core/records.js';
import { upload, wav } from './support/audio.js';
import { device, settings, tally, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limits: { mosquesAddedPerAccount: 2 } });
const { call } = server;
const save = (mosque, changes) => call(mosque.admin, 'PUT', `${mosque.path}/settings`, settings(changes));

test('a new account pairs a hub, typed loosely, and is the admin of its mosque', async () => {
  const user = await server.newUser();
  assert.deepEqual(await ok(call(user, 'GET', '/mosques')), []);
  const { hub, pairingCode } = await server.newHub();
  const typed = ` ${pairingCode.slice(0, 4)}-${pairingCode.slice(4)} `.toLowerCase();
  const mosque = await ok(call(user, 'POST', '/mosques', { pairingCode: typed, name: '  مسجد   النور ' }));

  assert.deepEqual(
    [mosque.name, mosque.role, mosque.perms, mosque.lat],
    ['مسجد النور', 'admin', PERMISSIONS, null],
  );
  assert.deepEqual(
    mosque.schedule,
    PRAYERS.map((prayer) => ({ prayer, autoPlay: false, recordingId: null, volume: 100, waitMin: 0 })),
  );
  const [{ hub: state, ...listed }] = await ok(call(user, 'GET', '/mosques'));
  assert.deepEqual([listed, state.online, state.troubles, state.clockTrusted], [mosque, true, [], true]);
  assert.equal((await ok(call(user, 'GET', `/mosques/${mosque.id}/hub`))).id, mosque.hubId);
  assert.equal((await hub.next('config')).config.mosqueId, mosque.id);
});

test('a pairing code makes one mosque, however many try it at once', async () => {
  const { pairingCode } = await server.newHub();
  const users = await times(8, () => server.newUser());
  const replies = await Promise.all(
    users.map((user) => call(user, 'POST', '/mosques', { pairingCode, name: 'A' })),
  );
  assert.deepEqual(tally(replies), { ok: 1, wrong_pairing_code: 7 });
  const lists = await Promise.all(users.map((user) => ok(call(user, 'GET', '/mosques'))));
  assert.equal(lists.flat().length, 1);
});

test('an account adds only so many mosques', async () => {
  const user = await server.newUser();
  const hubs = await times(4, () => server.newHub());
  const add = ({ pairingCode }) => call(user, 'POST', '/mosques', { pairingCode, name: 'A' });
  assert.deepEqual(tally(await Promise.all(hubs.map(add))), { ok: 2, too_many_mosques: 2 });
});

test("a code sent again after a lost reply gives the same mosque, and a replaced hub's old code nothing", async () => {
  const [user, first, second] = await Promise.all([server.newUser(), server.newHub(), server.newHub()]);
  const add = () => call(user, 'POST', '/mosques', { pairingCode: first.pairingCode, name: 'A' });
  const mosque = await ok(add());
  assert.deepEqual(await ok(add()), mosque);

  const replace = ({ pairingCode }) => call(user, 'PUT', `/mosques/${mosque.id}/hub`, { pairingCode });
  assert.deepEqual(await ok(replace(second)), await ok(replace(second)));
  assert.deepEqual(tally([await replace(first), await add()]), { wrong_pairing_code: 2 });
  assert.equal((await ok(call(user, 'GET', '/mosques'))).length, 1);
});

test('a replacement hub gets all the settings, and a wrong code leaves the old one', async () => {
  const mosque = await server.newMosque();
  const before = await ok(save(mosque, { offsets: { isha: 5 } }));
  await ok(call(mosque.admin, 'PUT', `${mosque.path}/devices/lights`, device()));
  const replace = (pairingCode) => call(mosque.admin, 'PUT', `${mosque.path}/hub`, { pairingCode });
  assert.equal((await replace('22222222')).code, 'wrong_pairing_code');
  assert.deepEqual(await ok(call(mosque.admin, 'GET', mosque.path)), before);

  const oldConfig = await mosque.hubConfig();
  const { hub, pairingCode } = await server.newHub();
  const replaced = await ok(replace(pairingCode));
  assert.notEqual(replaced.hubId, before.hubId);
  assert.deepEqual({ ...replaced, hubId: before.hubId }, before);
  assert.deepEqual((await hub.next('config')).config, oldConfig);
  await mosque.hub.next('revoked');
});

test('settings are read as people type them, and reach the hub', async () => {
  const mosque = await server.newMosque();
  const typed = { lat: '٣٠٫٠٤٤٤', lng: '31,2357 E', timezone: ' africa/cairo', offsets: { isha: '+٥' } };
  const saved = await ok(save(mosque, typed));
  const expected = {
    revision: 1,
    lat: 30.0444,
    lng: 31.2357,
    timezone: 'Africa/Cairo',
    calcMethod: 'Egypt',
    asrMethod: 'standard',
    highLatitudeRule: 'angle',
    friday: { dhuhr: null, autoPlay: true },
    timetable: null,
    offsets: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 5 },
  };
  assert.deepEqual(saved, { ...saved, ...expected });
  assert.deepEqual((await mosque.hubConfig()).settings, expected);
  assert.deepEqual((await save(mosque, { offsets: { asr: 31 } })).body.params, { field: 'offsets.asr' });
});

test('one of several edits of a revision wins, and sending the winner again is harmless', async () => {
  const mosque = await server.newMosque();
  const replies = await times(6, (index) => save(mosque, { offsets: { fajr: index } }));
  assert.deepEqual(tally(replies), { ok: 1, stale_revision: 5 });
  const winner = replies.find(({ status }) => status === 200).body;
  assert.deepEqual(await ok(save(mosque, { offsets: winner.offsets })), winner);
});

test('settings that give no times on any day are refused, and a polar town is not', async () => {
  const mosque = await server.newMosque();
  assert.equal((await save(mosque, { lat: 90 })).code, 'no_prayer_times');
  await ok(save(mosque, { lat: 69.65, lng: 18.96, timezone: 'Europe/Oslo' }));
});

test("only the mosque's own recordings can be scheduled", async () => {
  const [mosque, other] = await times(2, () => server.newMosque());
  const [own, foreign] = await Promise.all([mosque, other].map((each) => ok(upload(server, each, wav(2)))));
  const schedule = (recordingId) =>
    save(mosque, { schedule: [{ prayer: 'fajr', autoPlay: true, recordingId }] });
  assert.equal((await schedule(foreign.id)).code, 'recording_gone');
  assert.equal((await schedule('deleted')).code, 'recording_gone');
  await ok(schedule(own.id));
  const [fajr, dhuhr] = (await mosque.hubConfig()).schedule;
  assert.deepEqual([fajr.autoPlay, fajr.recording.sha256, dhuhr.recording], [true, own.sha256, null]);
});

test("a program that knows nothing of Friday or an adhan's volume and wait leaves them as they are", async () => {
  const { admin, path } = await server.newMosque();
  const put = (changes) => ok(server.call(admin, 'PUT', `${path}/settings`, settings(changes)));
  const row = { prayer: 'fajr', autoPlay: false, recordingId: null };
  const friday = { dhuhr: '13:15', autoPlay: false };
  await put({ friday, schedule: [{ ...row, volume: '٤٠', waitMin: 3 }] });
  const saved = await put({ revision: 1, schedule: [row] });
  assert.deepEqual([saved.friday, saved.schedule[0]], [friday, { ...row, volume: 40, waitMin: 3 }]);
});
