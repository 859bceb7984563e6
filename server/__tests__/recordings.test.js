import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upload, wav } from './support/audio.js';
import { settings, tally, times } from './support/records.js';
import { ok, startTestServer, toForm } from './support/server.js';

const server = await startTestServer({
  limits: { recordingsPerMosque: 2, recordingBytesPerMosque: 2_000_000 },
});
const { call } = server;
const list = (mosque) => ok(call(mosque.admin, 'GET', `/recordings?mosqueId=${mosque.id}`));
const isStored = async ({ fileKey }) => (await server.storedFiles()).includes(fileKey);

async function mosqueWith(file) {
  const mosque = await server.newMosque();
  const recording = await ok(upload(server, mosque, file));
  const path = `/recordings/${recording.id}`;
  function schedule(prayers, revision = 0, autoPlay = true) {
    const rows = prayers.map((prayer) => ({ prayer, autoPlay, recordingId: recording.id }));
    return call(mosque.admin, 'PUT', `${mosque.path}/settings`, settings({ schedule: rows, revision }));
  }
  const send = (method, part, body, headers) => call(mosque.admin, method, path + part, body, headers);
  return { mosque, recording, schedule, send };
}

test('fields may follow the file, and the library lists the newest first', async () => {
  const { mosque, recording: first } = await mosqueWith(wav(1));
  const fields = {
    file: wav(5),
    trimEndSec: '',
    trimStartSec: '٢',
    category: 'sermon',
    title: ' خطبة\r\nالجمعة ',
  };
  const second = await ok(
    call(mosque.admin, 'POST', '/recordings', toForm({ ...fields, mosqueId: mosque.id })),
  );
  assert.deepEqual([second.title, second.trimStartSec, second.trimEndSec], ['خطبة الجمعة', 2, 5]);
  assert.deepEqual(await list(mosque), [second, first]);
  assert.equal((await mosque.hub.next('prefetch')).recording.sha256, first.sha256);
});

test('the audio is served whole or by range', async () => {
  const file = wav(1);
  const { send } = await mosqueWith(file);
  const whole = await send('GET', '/file');
  assert.deepEqual([whole.body, whole.headers.get('content-type')], [file, 'audio/wav']);
  assert.equal(whole.headers.get('cache-control'), 'private, no-store');
  const part = await send('GET', '/file', undefined, { Range: 'bytes=8-11' });
  assert.deepEqual([part.status, String(part.body)], [206, 'WAVE']);
  assert.equal(part.headers.get('content-range'), `bytes 8-11/${file.length}`);
  const past = await send('GET', '/file', undefined, { Range: 'bytes=99999-' });
  assert.deepEqual([past.status, past.code], [416, 'bad_range']);
});

test('a trim lies within the recording, and a scheduled one reaches the hub', async () => {
  const { mosque, schedule, send } = await mosqueWith(wav(180));
  await ok(schedule(['fajr']));
  const trim = (trimStartSec, trimEndSec) => send('PUT', '', { trimStartSec, trimEndSec });
  assert.equal((await trim(100, 90)).code, 'trim_order');
  assert.equal((await trim(90, 90)).code, 'trim_order');
  assert.equal((await trim(0, 181)).code, 'trim_past_end');
  assert.equal((await trim(0.5, 90)).code, 'bad_seconds');
  for (const body of ['[]', '"Renamed"', '7', 'null', undefined])
    assert.equal((await send('PUT', '', body)).code, 'malformed');
  await ok(trim(10, 170));
  await ok(send('PUT', '', { title: 'Renamed', durationSec: 999, mosqueId: 'other' }));
  const { title, trimStartSec, trimEndSec, durationSec } = (await mosque.hubConfig()).schedule[0].recording;
  assert.deepEqual([title, trimStartSec, trimEndSec, durationSec], ['Renamed', 10, 170, 180]);
});

test('a scheduled recording is not deleted, and the refusal names its prayers', async () => {
  const { mosque, recording, schedule, send } = await mosqueWith(wav(1));
  await ok(schedule(['isha', 'fajr']));
  const { status, body } = await send('DELETE', '');
  assert.deepEqual([status, body.message], [409, 'This recording is scheduled for Fajr, Isha']);
  assert.deepEqual(body.params.prayerKeys, ['fajr', 'isha']);
  assert.equal((await ok(schedule(['fajr'], 1, false))).schedule[0].recordingId, recording.id);
  await ok(send('DELETE', ''));
  assert.equal((await ok(schedule(['fajr'], 2, false))).schedule[0].recordingId, null);
  assert.deepEqual([await list(mosque), await isStored(recording)], [[], false]);
  assert.equal((await send('GET', '/file')).code, 'not_found');
});

test('silence is named at upload, and never becomes an automatic adhan', async () => {
  const { mosque, recording, schedule, send } = await mosqueWith(wav(6).fill(128, 44 + 3 * 8000));
  assert.equal(recording.isSilent, false);
  assert.equal((await ok(send('PUT', '', { trimStartSec: 4 }))).isSilent, true);
  assert.equal((await schedule(['fajr'])).code, 'silent_adhan');
  await ok(send('PUT', '', { trimStartSec: 0 }));
  await ok(schedule(['fajr']));
  assert.equal((await mosque.hubConfig()).schedule[0].recording.gainDb, recording.gainDb);

  const silence = wav(1).fill(128, 44);
  assert.equal((await send('PUT', '', { trimStartSec: 4 })).code, 'silent_adhan');
  assert.equal((await send('PUT', '/file', toForm({ file: silence }))).code, 'silent_adhan');
  assert.equal((await ok(upload(server, mosque, silence))).isSilent, true);
});

test('of scheduling and deleting at once, exactly one happens', async () => {
  for (const { schedule, send } of await times(3, () => mosqueWith(wav(1)))) {
    const replies = await Promise.all([schedule(['fajr']), send('DELETE', '')]);
    assert.deepEqual(replies.map(({ status }) => status === 409).sort(), [false, true]);
  }
});

test('new audio resets the trim and tells the hub, and a failed replace changes nothing', async () => {
  const { mosque, schedule, send } = await mosqueWith(wav(9));
  await ok(schedule(['fajr']));
  const old = await ok(send('PUT', '', { trimStartSec: 5 }));
  const files = await server.storedFiles();
  assert.equal((await send('PUT', '/file', toForm({ file: Buffer.from('junk') }))).code, 'file_not_audio');
  assert.equal((await send('PUT', '/file', toForm({ file: wav(3), category: 'song' }))).code, 'bad_choice');
  assert.deepEqual([await list(mosque), await server.storedFiles()], [[old], files]);
  assert.deepEqual(await ok(send('GET', '/file')), wav(9));

  const fresh = await ok(send('PUT', '/file', toForm({ file: wav(3), category: 'other' })));
  assert.deepEqual([fresh.id, fresh.title, fresh.category], [old.id, old.title, 'other']);
  assert.deepEqual([fresh.durationSec, fresh.trimStartSec, fresh.trimEndSec], [3, 0, 3]);
  assert.deepEqual([await ok(send('GET', '/file')), await isStored(old)], [wav(3), false]);
  assert.equal((await mosque.hubConfig()).schedule[0].recording.sha256, fresh.sha256);
});

test('replacing twice at once leaves one file, the one on record', async () => {
  const { mosque, send } = await mosqueWith(wav(1));
  const fileCount = (await server.storedFiles()).length;
  await times(2, (index) => ok(send('PUT', '/file', toForm({ file: wav(2 + index) }))));
  const [{ durationSec }] = await list(mosque);
  assert.deepEqual(await ok(send('GET', '/file')), wav(durationSec));
  assert.equal((await server.storedFiles()).length, fileCount);
});

test("a mosque's library is bounded in bytes and in count", async () => {
  const { mosque, send } = await mosqueWith(wav(200));
  assert.equal((await upload(server, mosque, wav(100))).code, 'storage_full');
  await ok(send('PUT', '/file', toForm({ file: wav(210) })));
  assert.deepEqual(tally(await times(3, () => upload(server, mosque, wav(1)))), {
    ok: 1,
    too_many_recordings: 2,
  });
});
