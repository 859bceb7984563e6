import { comingAdhan } from '../../utils/live/comingAdhan';
import { LinkWatch } from '../../utils/live/LinkWatch';
import { meterPosition } from '../../utils/live/meters';
import { SignalWatch } from '../../utils/live/SignalWatch';

function hear(watch, level, ms, sampleRate = 48000) {
  const steps = Array.from({ length: ms / 50 }, () =>
    watch.hear(new Float32Array(sampleRate / 20).fill(level), sampleRate),
  );
  return steps.at(-1).warning;
}

test('one knock is not clipping; a loud voice is, until it has been quieter for a while', () => {
  const watch = new SignalWatch();
  expect(hear(watch, 1, 50)).toBeNull();
  expect(hear(watch, 0.3, 4000)).toBeNull();
  expect(hear(watch, -1, 150)).toBe('clipping');
  expect(hear(watch, 0.3, 2000)).toBe('clipping');
  expect(hear(watch, 0.3, 2000)).toBeNull();
});

test('a long pause in a quiet room is not digital silence', () => {
  expect(hear(new SignalWatch(), 0.0001, 60_000)).toBeNull();
});

test('ten seconds are ten seconds at any sample rate', () => {
  const watch = new SignalWatch();
  expect(hear(watch, 0, 9900, 16000)).toBeNull();
  expect(hear(watch, 0, 100, 16000)).toBe('silence');
});

test('the meter is in decibels, and stays on its scale', () => {
  expect([0, 1e-6, 1, 4].map(meterPosition)).toEqual([0, 0, 1, 1]);
  expect(meterPosition(10 ** (-27 / 20))).toBeCloseTo(0.5);
});

test.each([
  [{}, 'good'],
  [{ roundTripMs: 300, bufferMs: 80 }, 'fair'],
  [{ concealedMs: 60 }, 'fair'],
  [{ bufferMs: 3000 }, 'poor'],
  [{ droppedMs: 400 }, 'poor'],
])('a report of %j grades the link %s, and the grade passes', (fields, quality) => {
  const watch = new LinkWatch();
  const report = { roundTripMs: 40, bufferMs: 20, concealedMs: 0, droppedMs: 0, ...fields };
  watch.takeReport(report);
  expect(watch.quality).toBe(quality);
  watch.advance(5000);
  watch.takeReport({ ...report, roundTripMs: 40, bufferMs: 20 });
  expect(watch.quality).toBe('good');
});

describe('the adhan that a broadcast could run into', () => {
  // Cairo on this day: Maghrib 17:11, Isha 18:30.
  const mosque = (...prayers) => ({
    lat: 30.04,
    lng: 31.24,
    timezone: 'Africa/Cairo',
    calcMethod: 'MWL',
    asrMethod: 'standard',
    highLatitudeRule: 'angle',
    offsets: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    schedule: ['maghrib', 'isha'].map((prayer) => ({ prayer, autoPlay: prayers.includes(prayer) })),
  });
  const at = (time) => Date.parse(`2027-01-06T${time}:00+02:00`);

  test('is the next scheduled one within 90 minutes', () => {
    expect(comingAdhan(mosque('maghrib', 'isha'), at('17:05')).prayer).toBe('maghrib');
    expect(comingAdhan(mosque('isha'), at('17:05')).prayer).toBe('isha');
  });

  test('is none if it is further off, not scheduled, or the mosque has no location', () => {
    expect(comingAdhan(mosque('maghrib'), at('15:30'))).toBeNull();
    expect(comingAdhan(mosque(), at('17:05'))).toBeNull();
    expect(comingAdhan({ ...mosque('maghrib'), lat: null }, at('17:05'))).toBeNull();
  });
});
