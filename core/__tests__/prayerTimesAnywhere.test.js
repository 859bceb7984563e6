import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { addDays, computeDay, computeDays, mosqueDate, nextPrayer } from '../prayerTimes.js';
import { HORIZON_DEG, sunAltitudeDeg } from '../prayerTimesSun.js';
import { ASR_METHODS, CALC_METHODS, HIGH_LATITUDE_RULES, PRAYERS } from '../records.js';

const MINUTE_MS = 60_000;
const NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const ZONES = moment.tz.names();

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((n) => n / 1000);
const anyDate = fc.noBias(fc.nat(3652)).map((days) => addDays('2026-01-01', days));
const anyOffsets = fc.record(
  Object.fromEntries(PRAYERS.map((name) => [name, fc.integer({ min: -30, max: 30 })])),
);

/** Within two and a half hours of its zone's meridian, as real places are. */
function longitudeIn(timezone, driftDeg) {
  const meridianDeg = moment.tz('2027-01-01', timezone).utcOffset() / 4;
  return ((meridianDeg + driftDeg + 540) % 360) - 180;
}

const anySettings = (lat, overrides) =>
  fc
    .record({
      lat,
      driftDeg: between(-37, 37),
      timezone: fc.constantFrom(...ZONES),
      calcMethod: fc.constantFrom(...CALC_METHODS),
      asrMethod: fc.constantFrom(...ASR_METHODS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
      offsets: anyOffsets,
    })
    .map(({ driftDeg, ...rest }) => ({ ...rest, lng: longitudeIn(rest.timezone, driftDeg), ...overrides }));

const holds = (numRuns, ...parts) => fc.assert(fc.property(...parts), { seed: 1448, numRuns });

it('gives times in order across days, anywhere, and refuses only near the poles', () => {
  holds(4000, anySettings(between(-90, 90)), anyDate, (settings, date) => {
    const days = computeDays(settings, date, 3);
    if (Math.abs(settings.lat) <= 65) assert.equal(days.length, 3);
    if (days[0]?.date !== date) assert.throws(() => computeDay(settings, date), { code: 'no_prayer_times' });

    const times = days.flatMap((day) => NAMES.map((name) => Date.parse(day[name])));
    assert.ok(
      times.every((atMs, index) => atMs % MINUTE_MS === 0 && (index === 0 || times[index - 1] < atMs)),
    );
    for (const day of days) assert.equal(mosqueDate(settings.timezone, Date.parse(day.dhuhr)), day.date);
  });
});

it('never calls Maghrib before the sun has set, nor long after', () => {
  const settings = anySettings(between(-80, 80), { offsets: {}, calcMethod: 'MWL' });
  holds(3000, settings, anyDate, (place, date) => {
    for (const day of computeDays(place, date, 1)) {
      const altitudeAfter = (seconds) => sunAltitudeDeg(place, Date.parse(day.maghrib) + seconds * 1000);
      // The sun's position is known to a hundredth of a degree.
      assert.ok(altitudeAfter(0) < HORIZON_DEG + 0.01);
      assert.ok(
        altitudeAfter(-120) > HORIZON_DEG || Date.parse(day.maghrib) - Date.parse(day.asr) <= MINUTE_MS,
      );
    }
  });
});

it('puts every unmarked Fajr at the true dawn, also on nights that barely get dark', () => {
  const settings = anySettings(between(48, 65), {
    offsets: {},
    calcMethod: 'MWL',
    highLatitudeRule: 'twilight',
  });
  holds(60, settings, (place) => {
    for (const day of computeDays(place, '2027-03-15', 200)) {
      if (day.estimated.includes('fajr')) continue;
      assert.ok(Math.abs(sunAltitudeDeg(place, Date.parse(day.fajr)) + 18) < 0.2, day.date);
    }
  });
});

it('keeps each prayer about 24 hours after the last across every clock change of a year', () => {
  const [fromMs, toMs] = [Date.parse('2027-01-01'), Date.parse('2028-01-01')];
  let changeCount = 0;
  for (const timezone of ZONES) {
    const settings = { lat: 30, lng: longitudeIn(timezone, 0), timezone, calcMethod: 'MWL' };
    for (const changeMs of moment.tz.zone(timezone).untils.filter((atMs) => atMs > fromMs && atMs < toMs)) {
      changeCount += 1;
      const days = computeDays(settings, addDays(mosqueDate(timezone, changeMs), -1), 3);
      for (const prayer of PRAYERS) {
        const [before, during, after] = days.map((day) => Date.parse(day[prayer]) / MINUTE_MS);
        assert.ok(Math.abs(during - before - 1440) <= 3 && Math.abs(after - during - 1440) <= 3, timezone);
      }
    }
  }
  assert.ok(changeCount > 100);
});

it('walks through every prayer once when asked for the next', () => {
  holds(150, anySettings(between(-65, 65)), anyDate, (settings, date) => {
    const expected = computeDays(settings, date, 2).flatMap((day) =>
      PRAYERS.map((prayer) => ({ prayer, date: day.date, atMs: Date.parse(day[prayer]) })),
    );
    expected
      .slice(1)
      .forEach((next, index) => assert.deepEqual(nextPrayer(settings, expected[index].atMs), next));
  });
});

it("delays Makkah's Isha on the dates that the platform's own Umm al-Qura calendar calls Ramadan", () => {
  const hijriMonth = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    month: 'numeric',
    timeZone: 'UTC',
  });
  const makkah = { lat: 21.427, lng: 39.829, timezone: 'Asia/Riyadh', calcMethod: 'Makkah' };
  // Further ahead, published Umm al-Qura tables differ from one another by a day here and there.
  for (const day of computeDays(makkah, '2020-01-01', 3653)) {
    const isRamadan = hijriMonth.format(Date.parse(day.date)) === '9';
    assert.equal(
      (Date.parse(day.isha) - Date.parse(day.maghrib)) / MINUTE_MS,
      isRamadan ? 120 : 90,
      day.date,
    );
  }
});
