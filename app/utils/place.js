import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import moment from 'moment-timezone';

export const deviceTimezone = () =>
  moment.tz.zone(getCalendars()[0]?.timeZone ?? '')?.name ?? moment.tz.guess() ?? 'UTC';

/** Where the phone is, to about 10 m. Null if the user refuses; rejects if there is no fix. */
export async function devicePlace() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  const round = (degrees) => Number(degrees.toFixed(4));
  return { lat: round(coords.latitude), lng: round(coords.longitude), timezone: deviceTimezone() };
}
