import { TRANSLATORS } from '../../locales/i18n';
import { formatClock, formatDuration, formatWhen } from '../../utils/format';

test.each([
  [0, '0:00'],
  [-3, '0:00'],
  [59.9, '0:59'],
  [180, '3:00'],
  [3725, '1:02:05'],
])('%d seconds read %s', (seconds, text) => expect(formatDuration(seconds)).toBe(text));

test("clock times are the mosque's, not the phone's", () => {
  expect(formatClock('2027-03-01T17:05:00Z', 'Asia/Riyadh')).toBe('20:05');
});

test("today and yesterday follow the mosque's midnight", () => {
  const nowMs = Date.parse('2027-03-01T21:30:00Z');
  const when = (instant, { t } = TRANSLATORS.en) => formatWhen(t, instant, 'Asia/Riyadh', nowMs);
  expect(when('2027-03-01T21:10:00Z')).toBe('today at 00:10');
  expect(when('2027-03-01T20:50:00Z')).toBe('yesterday at 23:50');
  expect(when('2027-03-03T02:00:00Z')).toBe('tomorrow at 05:00');
  expect(when('2027-02-26T09:00:00Z', TRANSLATORS.ar)).toBe('الجمعة 26 فبراير 2027 الساعة 12:00');
});
