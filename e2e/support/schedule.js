import moment from 'moment-timezone';
import { computeDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';

export const CAIRO = {
  lat: 30.04,
  lng: 31.24,
  timezone: 'Africa/Cairo',
  calcMethod: 'Egypt',
  asrMethod: 'standard',
  highLatitudeRule: 'angle',
  offsets: Object.fromEntries(PRAYERS.map((prayer) => [prayer, 0])),
};

/** A timetable's rows, each its date and five clock times. */
export function printedRows(settings, firstDate, count) {
  const clocks = (day) => PRAYERS.map((prayer) => moment.tz(day[prayer], settings.timezone).format('HH:mm'));
  return computeDays(settings, firstDate, count).map((day) => [day.date, ...clocks(day)]);
}

/** Uploads an adhan, sets it to play for one prayer, and waits until the hub holds the file. */
export async function scheduleAdhan(stack, prayer, bytes, settings = CAIRO) {
  const { api, hub } = stack.admin;
  const recording = await stack.upload(bytes, { title: 'Adhan', category: 'adhan' });
  const { revision } = await api.getMosque(stack.mosque.id);
  const schedule = [{ prayer, autoPlay: true, recordingId: recording.id }];
  const saved = await api.saveSettings(stack.mosque.id, { ...settings, revision, schedule });
  // The hub confirms this only once it has the new settings.
  await hub.putDayTable(saved.revision, []);
  await stack.waitForStatus((status) => status.missingRecordings.length === 0);
}
