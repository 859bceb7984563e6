import assert from 'node:assert/strict';
import { it } from 'node:test';
import { check } from '../fields.js';
import { computeDay } from '../prayerTimes.js';
import { fridaySchema } from '../timetable.js';

const OSLO = { lat: 59.91, lng: 10.75, timezone: 'Europe/Oslo', calcMethod: 'MWL' };

it("reads Friday's time as people type it", () => {
  const read = (dhuhr) => check(fridaySchema, { dhuhr }).dhuhr;
  assert.deepEqual(['1:15', ' 13.15', '١:١٥ م', '1:15 PM', '12:45', ''].map(read), [
    ...Array(4).fill('13:15'),
    '12:45',
    null,
  ]);
  for (const typed of ['noon', '13:75', '8:30', '23:00'])
    assert.throws(() => read(typed), { code: 'bad_friday_time' });
});

it("keeps Friday's time on the mosque's clock, on Fridays when it comes before Asr", () => {
  const dhuhr = (date, friday = { dhuhr: '14:00' }) => computeDay({ ...OSLO, friday }, date).dhuhr;
  assert.deepEqual(
    [dhuhr('2027-03-26'), dhuhr('2027-04-02')],
    ['2027-03-26T13:00:00.000Z', '2027-04-02T12:00:00.000Z'],
  );
  for (const date of ['2027-03-27', '2027-12-17']) assert.equal(dhuhr(date), dhuhr(date, null));
});

it('calculates a day whose imported Maghrib would be early at a new location', () => {
  const timetable = { '03-15': [200, 690, 860, 1040, 1160] };
  const sourceAt = (lng) => computeDay({ ...OSLO, lng, timetable }, '2027-03-15').source;
  assert.deepEqual([sourceAt(10.75), sourceAt(5.32)], ['timetable', 'calculation']);
});
