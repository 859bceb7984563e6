import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment-timezone';
import { PRAYERS } from '../core/records.js';
import { autoPlay, CAIRO, recording, SimulatedHub } from '../hub/__tests__/support/simulatedHub.js';
import { readTimetable } from '../server/timetables/read.js';
import { printedRows } from './support/schedule.js';

const LONDON = { ...CAIRO, lat: 51.51, lng: -0.13, timezone: 'Europe/London', calcMethod: 'MWL' };
const PUBLISHER = {
  ...LONDON,
  highLatitudeRule: 'seventh',
  offsets: { fajr: 9, dhuhr: 4, asr: 1, maghrib: 3, isha: -12 },
};

// The year runs outside the test, where the runner does not track each of its promises.
const printed = printedRows(PUBLISHER, '2027-01-01', 334);
const { timetable } = await readTimetable(Buffer.from(printed.join('\n')), {
  settings: LONDON,
  today: '2027-01-01',
});
const hub = await SimulatedHub.start({
  atMs: Date.parse('2027-01-01'),
  settings: { ...LONDON, timetable },
  schedule: autoPlay(PRAYERS, recording('adhan', 'adhan', 1)),
});
hub.break('download');
for (let month = 1; month <= 12; month += 1) {
  await hub.restart();
  await hub.advanceTo(Date.UTC(2027, month));
}

test("with no network, a hub calls a year's adhans at the file's minutes, through both clock changes and past its end", async () => {
  const expected = [...printed, ...printedRows(LONDON, '2027-12-01', 31)];
  assert.deepEqual(
    hub.world.heard.map(({ fromMs }) => moment.tz(fromMs, LONDON.timezone).format('YYYY-MM-DD HH:mm:ss.SSS')),
    expected.flatMap(([date, ...times]) => times.map((time) => `${date} ${time}:00.000`)),
  );
  assert.deepEqual(await hub.summary(), Array(365 * 5).fill('play ok'));
});
