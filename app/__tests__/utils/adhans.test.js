import { comingAdhan } from '../../utils/adhans';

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
    expect(comingAdhan(mosque('maghrib', 'isha'), [], at('17:05')).prayer).toBe('maghrib');
    expect(comingAdhan(mosque('isha'), [], at('17:05')).prayer).toBe('isha');
  });

  test('is not one that the hub has already called', () => {
    const done = [{ date: '2027-01-06', prayer: 'maghrib' }];
    expect(comingAdhan(mosque('maghrib', 'isha'), done, at('17:05')).prayer).toBe('isha');
  });

  test('is none if it is further off, not scheduled, or the mosque has no location', () => {
    expect(comingAdhan(mosque('maghrib'), [], at('15:30'))).toBeUndefined();
    expect(comingAdhan(mosque(), [], at('17:05'))).toBeUndefined();
    expect(comingAdhan({ ...mosque('maghrib'), lat: null }, [], at('17:05'))).toBeUndefined();
  });
});
