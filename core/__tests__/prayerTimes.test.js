import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { CalculationMethod, Coordinates, HighLatitudeRule, PrayerTimes } from 'adhan';
import moment from 'moment-timezone';
import {
  computeDay,
  computeDays,
  hasShortNights,
  isAdhanTime,
  mosqueDate,
  nextPrayer,
} from '../prayerTimes.js';
import { PRAYERS } from '../records.js';

const TIMETABLES = new URL('../../../shared/data/times/', import.meta.url);
const PROCESS_ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Asia/Kathmandu',
];

const place = (lat, lng, timezone, calcMethod = 'MWL') => ({ lat, lng, timezone, calcMethod });
const MAKKAH = place(21.427, 39.829, 'Asia/Riyadh', 'Makkah');
const LONDON = place(51.507, -0.128, 'Europe/London');
const REYKJAVIK = place(64.147, -21.942, 'Atlantic/Reykjavik');
const TROMSO = place(69.649, 18.956, 'Europe/Oslo');

const minutesBetween = (from, to) => (new Date(to) - new Date(from)) / 60_000;

describe('published timetables', { skip: !existsSync(TIMETABLES) && 'the timetables are not here' }, () => {
  for (const [file, calcMethod] of [
    ['Makkah-UmmAlQura.json', 'Makkah'],
    ['Ankara-Turkey.json', 'Turkey'],
  ]) {
    it(`${file} is met within 2 minutes under any process zone`, () => {
      const { params, times } = JSON.parse(readFileSync(new URL(file, TIMETABLES)));
      const settings = place(params.latitude, params.longitude, params.timezone, calcMethod);
      for (const zone of PROCESS_ZONES) {
        process.env.TZ = zone;
        for (const { date, ...printed } of times) {
          const day = computeDay(settings, date);
          for (const [name, time] of Object.entries(printed)) {
            const expected = moment.tz(`${date} ${time}`, 'YYYY-MM-DD h:mm A', params.timezone);
            assert.ok(Math.abs(minutesBetween(expected, day[name])) <= 2, `${zone} ${date} ${name}`);
          }
        }
      }
    });
  }
});

it('gives the same year of times under any process zone', () => {
  const years = PROCESS_ZONES.map((zone) => {
    process.env.TZ = zone;
    return computeDays(LONDON, '2027-01-01', 365);
  });
  for (const year of years) assert.deepEqual(year, years[0]);
});

it("keeps to the mosque's date on both sides of the date line", () => {
  for (const settings of [
    place(-13.83, -171.76, 'Pacific/Apia'),
    place(1.87, -157.43, 'Pacific/Kiritimati'),
    place(-16.8, 179.99, 'Pacific/Fiji'),
    place(-16.8, -179.99, 'Pacific/Fiji'),
    place(52.9, 173.2, 'America/Adak'),
  ]) {
    const day = computeDay(settings, '2027-11-03');
    for (const prayer of PRAYERS)
      assert.equal(mosqueDate(settings.timezone, Date.parse(day[prayer])), day.date);
  }
});

it('moves only the prayer that has an offset', () => {
  const plain = computeDay(MAKKAH, '2027-01-06');
  const moved = computeDay({ ...MAKKAH, offsets: { maghrib: 5, fajr: -30 } }, '2027-01-06');
  assert.deepEqual(
    PRAYERS.map((prayer) => minutesBetween(plain[prayer], moved[prayer])),
    [-30, 0, 0, 5, 0],
  );
});

it('holds back an offset that would put times out of order', () => {
  const offsets = { fajr: 30, maghrib: 30, isha: -30 };
  const day = computeDay({ ...REYKJAVIK, highLatitudeRule: 'seventh', offsets }, '2027-06-21');
  assert.deepEqual([minutesBetween(day.fajr, day.sunrise), minutesBetween(day.maghrib, day.isha)], [1, 1]);
});

it('puts the Hanafi Asr later', () => {
  const [standard, hanafi] = ['standard', 'hanafi'].map((asrMethod) =>
    computeDay({ ...MAKKAH, asrMethod }, '2027-01-06'),
  );
  assert.ok(minutesBetween(standard.asr, hanafi.asr) > 30);
});

it("delays Makkah's Isha on the dates of Ramadan's fasts, as the Umm al-Qura table for 1448 does", () => {
  const published = { '02-07': '19:44', '02-08': '20:15', '03-08': '20:28', '03-09': '19:58' };
  for (const [date, time] of Object.entries(published)) {
    const { isha } = computeDay(MAKKAH, `2027-${date}`);
    assert.ok(Math.abs(minutesBetween(isha, `2027-${date}T${time}+03:00`)) <= 1, `${date}: ${isha}`);
  }
});

it("leaves moment's language as it was", () => {
  assert.equal(moment.utc(0).format('D MMMM YYYY'), '1 January 1970');
});

describe('short summer nights', () => {
  const londonOn = (date, highLatitudeRule) => computeDay({ ...LONDON, highLatitudeRule }, date);

  it('need a ruling in London and the far south, but not in Ankara', () => {
    const needs = [51.5, -54.8, 89, 39.9, 0, null].map((lat) => hasShortNights({ ...LONDON, lat }));
    assert.deepEqual(needs, [true, true, true, false, false, false]);
  });

  it('do not make a ruling apply elsewhere', () => {
    const ankara = place(39.94, 32.82, 'Europe/Istanbul', 'Turkey');
    assert.deepEqual(computeDay({ ...ankara, highLatitudeRule: 'seventh' }, '2027-06-21').estimated, []);
  });

  it("are estimated as the adhan library's angle and seventh rules do, all year", () => {
    const rules = { angle: HighLatitudeRule.TwilightAngle, seventh: HighLatitudeRule.SeventhOfTheNight };
    for (const [ruling, highLatitudeRule] of Object.entries(rules)) {
      const parameters = Object.assign(CalculationMethod.MuslimWorldLeague(), { highLatitudeRule });
      for (const day of computeDays({ ...LONDON, highLatitudeRule: ruling }, '2027-01-01', 365)) {
        const times = new PrayerTimes(
          new Coordinates(LONDON.lat, LONDON.lng),
          new Date(`${day.date}T12:00`),
          parameters,
        );
        for (const prayer of PRAYERS)
          assert.ok(Math.abs(minutesBetween(times[prayer], day[prayer])) <= 1, day.date);
      }
    }
  });

  it('keep a true dawn under the twilight ruling, and mark what is estimated', () => {
    assert.deepEqual(londonOn('2027-05-15', 'twilight').estimated, []);
    assert.deepEqual(londonOn('2027-05-15', 'angle').estimated, ['fajr', 'isha']);
    assert.deepEqual(londonOn('2027-06-21', 'twilight'), londonOn('2027-06-21', 'angle'));
    assert.deepEqual(londonOn('2027-01-15', 'angle').estimated, []);
  });
});

it('refuses polar day and night, a missing location, and leaves such days out of a table', () => {
  for (const date of ['2027-06-21', '2027-12-21']) {
    assert.throws(() => computeDay(TROMSO, date), { code: 'no_prayer_times', message: new RegExp(date) });
  }
  assert.throws(() => computeDay({ ...TROMSO, lat: null }, '2027-03-21'), { code: 'no_location' });
  assert.equal(computeDays(TROMSO, '2027-05-10', 30).at(-1).date.slice(0, 7), '2027-05');
  assert.equal(nextPrayer(TROMSO, Date.parse('2027-06-21')), null);
});

it("finds yesterday's Isha after midnight", () => {
  const next = nextPrayer(REYKJAVIK, Date.parse('2027-06-22T00:30Z'));
  assert.deepEqual([next.prayer, next.date], ['isha', '2027-06-21']);
});

it('takes an adhan as on time from its prayer until 15 minutes after', () => {
  const maghribMs = Date.parse(computeDay(MAKKAH, '2027-02-20').maghrib);
  const answers = [-1, 0, 900_000, 900_001].map((afterMs) => isAdhanTime(MAKKAH, maghribMs + afterMs));
  assert.deepEqual(answers, [false, true, true, false]);
  assert.equal(isAdhanTime({ ...MAKKAH, lat: null }, 0), true);
});
