import ARABIC_PLACES from '../../locales/ar/zonePlaces.json';
import { createSearch } from '../../utils/search';
import { likelierZone, zoneOptions } from '../../utils/timeZones';

const options = zoneOptions('UTC', 'en');
const find = createSearch(options, ({ label, keywords }) => `${label}|${keywords}`);

test.each([
  ['Asia/Riyadh', ['Makkah', 'mecca', 'Jeddah', 'saudi arabia', 'مكه', 'جدة']],
  ['Asia/Karachi', ['Lahore', 'Pakistan', 'باكستان']],
  ['Asia/Kolkata', ['Delhi', 'New Delhi']],
  ['Europe/Istanbul', ['Ankara', 'izmir', 'Türkiye']],
  ['Africa/Cairo', ['القاهرة', 'القاهره', 'الاسكندرية', 'Africa/Cairo']],
])('%s is found by its places', (zone, searches) => {
  for (const typed of searches)
    expect([typed, find(typed).map(({ value }) => value)]).toEqual([typed, [zone]]);
});

test('every zone with Arabic places is listed', () => {
  const listed = options.map(({ value }) => value);
  expect(Object.keys(ARABIC_PLACES).filter((zone) => !listed.includes(zone))).toEqual([]);
});

test('a zone is doubted only if its clocks ever differ from those at the coordinates', () => {
  const doubt = (lat, lng, timezone) => likelierZone({ lat, lng, timezone }, Date.UTC(2027, 0, 7));
  expect(doubt(30.04, 31.24, 'Europe/London')).toBe('Africa/Cairo');
  expect(doubt(51.53, -0.17, 'UTC')).toBe('Europe/London');
  expect(doubt(30.04, 31.24, 'Africa/Cairo')).toBeNull();
  expect(doubt(21.42, 39.83, 'Asia/Kuwait')).toBeNull();
  expect(doubt(0, -30, 'Africa/Dakar')).toBeNull();
});
