import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, computeDays } from '../../core/prayerTimes.js';
import { MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { MAX_TIMETABLE_BYTES, MAX_TIMETABLE_DAYS } from '../../core/timetable.js';
import { CAIRO, printedRows } from '../../e2e/support/schedule.js';
import { ok, startTestServer } from './support/server.js';
import { workbook } from './support/workbook.js';

const server = await startTestServer();
const TODAY = new Date().toISOString().slice(0, 10);
const PUBLISHER = { ...CAIRO, offsets: { fajr: 17 } };
const table = (firstDate, count) => printedRows(PUBLISHER, firstDate, count);

async function locatedMosque() {
  const mosque = await server.newMosque();
  const call = (method, route, body) => server.call(mosque.admin, method, mosque.path + route, body);
  const { revision } = await ok(call('GET', ''));
  return { ...mosque, call, saved: await ok(call('PUT', '/settings', { ...CAIRO, revision, schedule: [] })) };
}

test('two years are previewed without saving, then reach the hub in one message, and can be removed', async () => {
  const { call, saved, hubConfig } = await locatedMosque();
  const file = workbook({ Times: table(TODAY, MAX_TIMETABLE_DAYS) }).toString('base64');
  const preview = await ok(call('POST', '/timetable/preview', { file }));
  assert.deepEqual(preview.chosen, { fajr: 1, dhuhr: 2, asr: 3, maghrib: 4, isha: 5 });
  assert.deepEqual([preview.firstDate, preview.lastDate], [TODAY, addDays(TODAY, 730)]);
  assert.deepEqual(preview.largestDifference, { prayer: 'fajr', date: TODAY, minutes: 17 });
  assert.equal((await ok(call('GET', ''))).timetable, null);

  const imported = await ok(call('PUT', '/timetable', { file }));
  const config = await hubConfig();
  assert.deepEqual([imported.revision, imported.timetable], [saved.revision + 1, config.settings.timetable]);
  assert.ok(JSON.stringify(config).length < MAX_MESSAGE_BYTES / 4);
  const fajrs = (settings) => computeDays(settings, TODAY, MAX_TIMETABLE_DAYS).map(({ fajr }) => fajr);
  assert.deepEqual(fajrs(config.settings), fajrs(PUBLISHER));

  await ok(call('PUT', '/settings', { ...CAIRO, revision: imported.revision, schedule: [] }));
  assert.deepEqual((await hubConfig()).settings.timetable, imported.timetable);
  await ok(call('DELETE', '/timetable'));
  assert.equal((await hubConfig()).settings.timetable, null);
});

test('a refused file leaves the timetable as it was, however large it unpacks', async () => {
  const { call } = await locatedMosque();
  const text = table(TODAY, 5).join('\n');
  const { timetable } = await ok(call('PUT', '/timetable', { text }));
  const sheet = (xml) => ({ file: workbook({ Times: xml }).toString('base64') });
  for (const [body, code] of [
    [{}, 'timetable_unreadable'],
    [{ file: workbook({ Times: [] }).subarray(0, 100).toString('base64') }, 'timetable_unreadable'],
    [{ text, columns: { asr: 2 } }, 'timetable_out_of_order'],
    [{ text: table(addDays(TODAY, -40), 30).join('\n') }, 'timetable_over'],
    [{ text: text.padEnd(MAX_TIMETABLE_BYTES + 1) }, 'timetable_too_large'],
    [sheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), 'timetable_too_large'],
    [sheet(' '.repeat(100_000_000)), 'timetable_too_large'],
  ])
    assert.equal((await call('PUT', '/timetable', body)).body.code, code);
  assert.deepEqual((await ok(call('GET', ''))).timetable, timetable);
});
