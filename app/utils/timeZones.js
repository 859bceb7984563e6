import zoneAt from '@photostructure/tz-lookup';
import ZONE_PLACES from '@vvo/tzdb/raw-time-zones.json';
import moment from 'moment-timezone';
import ARABIC_PLACES from '../locales/ar/zonePlaces.json';
import { deviceTimezone } from './place';

// What people look for beyond a zone's country and its four largest cities.
const OTHER_NAMES = {
  'Africa/Lagos': 'Abuja',
  'America/New_York': 'USA Washington',
  'Asia/Dubai': 'UAE',
  'Asia/Hebron': 'Palestine Ramallah',
  'Asia/Karachi': 'Islamabad Rawalpindi',
  'Asia/Kolkata': 'New Delhi',
  'Asia/Riyadh': 'Mecca Medina Dammam KSA',
  'Europe/Istanbul': 'Türkiye',
  'Europe/London': 'UK Britain England',
};

const PLACES = new Map(
  ZONE_PLACES.map(({ name, countryName, mainCities }) => [name, `${countryName}: ${mainCities.join(', ')}`]),
);

function zoneOption(name, language) {
  const places = { en: PLACES.get(name), ar: ARABIC_PLACES[name] };
  return {
    value: name,
    label: name.replaceAll('_', ' '),
    hint: places[language] ?? places.en,
    keywords: [places.en, places.ar, OTHER_NAMES[name]].join('|'),
  };
}

/** For a Select. The mosque's zone and the phone's come first. The fixed "Etc" zones have reversed signs and no summer time. */
export function zoneOptions(current, language) {
  const zones = moment.tz.names().filter((name) => name.includes('/') && !name.startsWith('Etc/'));
  return [...new Set([current, deviceTimezone(), ...zones])].map((name) => zoneOption(name, language));
}

/** The zone at the coordinates, if its clocks ever differ from the chosen zone's. Near a border it may be wrong. */
export function likelierZone({ lat, lng, timezone }, nowMs) {
  const likely = moment.tz.zone(zoneAt(lat, lng));
  const isAtSea = likely?.name.startsWith('Etc/');
  if (!likely || isAtSea) return null;
  const seasons = [0, 3, 6, 9].map((months) => moment(nowMs).add(months, 'months').valueOf());
  return seasons.some((atMs) => likely.utcOffset(atMs) !== moment.tz.zone(timezone).utcOffset(atMs))
    ? likely.name
    : null;
}
