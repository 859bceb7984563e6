import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { computeDays } from '../../core/prayerTimes.js';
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
