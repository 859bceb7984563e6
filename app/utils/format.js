import moment from 'moment-timezone';

const twoDigits = (number) => String(number).padStart(2, '0');

// Names come from the app's own translations: moment's Arabic would also change the digits.
const inZone = (instant, timezone) =>
  (timezone ? moment.tz(instant, timezone) : moment(instant)).locale('en');

/** 180 gives "3:00", and 3725 gives "1:02:05". */
export function formatDuration(totalSec) {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = twoDigits(wholeSec % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export const formatCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const formatClock = (instant, timezone) => inZone(instant, timezone).format('HH:mm');

export function formatDate(t, instant, timezone) {
  const date = inZone(instant, timezone);
  return t('time.date', {
    weekday: t('time.weekdays')[date.day()],
    day: date.date(),
    month: t('time.months')[date.month()],
    year: date.year(),
  });
}

/** "today at 14:05", "yesterday at 14:05", or the date and time. */
export function formatWhen(t, instant, timezone, nowMs = Date.now()) {
  const date = inZone(instant, timezone);
  const time = formatClock(instant, timezone);
  const isDaysAway = (days) => date.isSame(inZone(nowMs, timezone).add(days, 'day'), 'day');
  if (isDaysAway(0)) return t('time.todayAt', { time });
  if (isDaysAway(-1)) return t('time.yesterdayAt', { time });
  if (isDaysAway(1)) return t('time.tomorrowAt', { time });
  return t('time.dateAt', { date: formatDate(t, instant, timezone), time });
}
