import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { computeDays } from '../../core/prayerTimes.js';
import { openSite } from '../../e2e/support/operator.js';
import { runCommand } from './runCommand.js';

describe('times', { concurrency: 2 }, () => {
  it('prints the same instants as the app and the hub, from what people type', async () => {
    const typed = [
      '--lat',
      '٣٣٫٩ S',
      '--lng',
      '18,42',
      '--timezone',
      'africa/johannesburg',
      '--method',
      'karachi',
    ];
    const rest = '--asr Hanafi --isha-offset -5 --date 2027/3/1 --days 3 --json'.split(' ');
    const { stdout } = await runCommand(['times', ...typed, ...rest], { TZ: 'Pacific/Kiritimati' });
    const place = { lat: -33.9, lng: 18.42, timezone: 'Africa/Johannesburg' };
    const settings = { ...place, calcMethod: 'Karachi', asrMethod: 'hanafi', offsets: { isha: -5 } };
    assert.deepEqual(JSON.parse(stdout), computeDays(settings, '2027-03-01', 3));
  });

  it('takes the days that a timetable has, without offsets, and says how it was read', async (t) => {
    const file = join((await openSite(t)).dir, 'times.csv');
    await writeFile(file, 'Date,Fajr,Zuhr,Asr,Maghrib,Isha\n28 March,4.12,12.18,3.42,6.38,8.03');
    const flags =
      '--lat 52.48 --lng -1.9 --timezone Europe/London --date 2027-03-28 --days 2 --isha-offset 9';
    const { stdout, stderr } = await runCommand(['times', ...flags.split(' '), '--timetable', file]);
    assert.match(stdout, /03-28 +05:12 +06:52 +13:18 +16:42 +19:38 +21:03 +timetable\n.*calculation\n/);
    assert.match(stderr, /Columns: Fajr 2, Dhuhr 3.*moved by an hour for summer time: 1/s);
  });

  it('marks estimated times and those after midnight', async () => {
    const { stdout } = await runCommand(
      'times --lat 64.15 --lng -21.94 --timezone Atlantic/Reykjavik --date 2027-06-21',
    );
    assert.match(stdout, /^2027-06-21 +02:\d\d\* +02:5\d +13:3\d +18:\d\d +00:0\d\+1 +00:5\d\+1\*$/m);
    assert.match(stdout, /\* estimated/);
  });

  it('prints the days before polar day, then fails with the reason', async () => {
    const { status, stdout, stderr } = await runCommand(
      'times --lat 69.65 --lng 18.96 --timezone Europe/Oslo --date 2027-05-10 --days 30',
    );
    assert.equal(status, 1);
    assert.match(stdout, /2027-05-10/);
    assert.match(stderr, /polar day or night on 2027-05-/);
  });

  for (const [flags, message] of [
    ['--lat 91', /latitude/],
    ['--timezone Cairo', /time zone/],
    ['--date 2027-02-30', /real date/],
    ['--method Jafari', /one of MWL/],
  ]) {
    it(`refuses ${flags}`, async () => {
      const { status, stdout, stderr } = await runCommand(
        `times --lat 30 --lng 31 --timezone Africa/Cairo ${flags}`,
      );
      assert.deepEqual([status, stdout], [1, '']);
      assert.match(stderr, message);
    });
  }
});
