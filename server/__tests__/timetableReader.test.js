import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import moment from 'moment-timezone';
import { addDays, computeDays } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { seededRandom } from '../../e2e/support/random.js';
import { interpretRows } from '../timetables/interpret.js';
import { readRows } from '../timetables/rows.js';
import { workbook } from './support/workbook.js';

const SAMPLES = new URL('../../../shared/data/timetables/', import.meta.url);
const TODAY = '2027-01-07';

const place = (lat, lng, timezone) => ({ lat, lng, timezone, calcMethod: 'MWL', asrMethod: 'standard' });
const LONDON = place(51.51, -0.13, 'Europe/London');
const JAKARTA = place(-6.2, 106.85, 'Asia/Jakarta');
const PLACES = [
  LONDON,
  JAKARTA,
  place(30.04, 31.24, 'Africa/Cairo'),
  place(59.91, 10.75, 'Europe/Oslo'),
  place(-33.87, 151.21, 'Australia/Sydney'),
  place(41.88, -87.63, 'America/Chicago'),
  place(28.61, 77.21, 'Asia/Kolkata'),
];

/** A publisher's days, which the mosque's own settings do not give. `at(name, format)` is a time as printed. */
function published(settings, firstDate, count) {
  const offsets = { fajr: -4, dhuhr: 4, asr: 2, maghrib: 3, isha: 6 };
  return computeDays({ ...settings, calcMethod: 'ISNA', offsets }, firstDate, count).map((day) => ({
    ...day,
    on: (format) => moment.utc(day.date).format(format),
    at: (name, format = 'HH:mm') => moment.tz(day[name], settings.timezone).format(format),
  }));
}

const HEADER = ['Date', 'Fajr', 'Sunrise', 'Zuhr', 'Asr', 'Maghrib', 'Isha'];
const sixTimes = (day, format) => PRAYERS.toSpliced(1, 0, 'sunrise').map((name) => day.at(name, format));
const plainRows = (days) => [HEADER, ...days.map((day) => [day.date, ...sixTimes(day)])];
const joined = (rows, separator = ',') => rows.map((cells) => cells.join(separator)).join('\n');

async function read(content, settings = LONDON, wanted) {
  return interpretRows(await readRows(Buffer.from(content)), { settings, today: TODAY, wanted });
}

async function assertGives(content, days, settings = LONDON) {
  const result = await read(content, settings);
  const brief = (day) => PRAYERS.map((prayer) => day[prayer]).join(' ');
  const given = computeDays({ ...settings, timetable: result.timetable }, days[0].date, days.length);
  assert.deepEqual(given.map(brief), days.map(brief));
  return result;
}

test('the sample files give their times', { skip: !existsSync(SAMPLES) && 'No ../shared/data' }, async () => {
  const samples = JSON.parse(readFileSync(new URL('expected.json', SAMPLES)));
  for (const [name, { days, refused, ...where }] of Object.entries(samples)) {
    const settings = { ...LONDON, ...where };
    const reading = read(readFileSync(new URL(name, SAMPLES)), settings);
    if (refused) await assert.rejects(reading, { message: refused });
    for (const [date, times] of Object.entries(days ?? {})) {
      const [day] = computeDays({ ...settings, timetable: (await reading).timetable }, date, 1);
      const clocks = PRAYERS.map((prayer) => moment.tz(day[prayer], where.timezone).format('HH:mm'));
      assert.equal(clocks.join(' '), times, `${name} on ${date}`);
    }
  }
});

test('a table gives its times wherever and however it is written', async () => {
  const random = seededRandom(Number(process.env.SEED ?? 1448));
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const named = (locale, month) => (day) =>
    new Date(day.date)
      .toLocaleDateString(locale, { weekday: month, day: 'numeric', month, timeZone: 'UTC' })
      .replace(/[,،]/g, '');
  const formatted = (format) => (day) => day.on(format).split('|');
  const dateStyles = [
    ...['YYYY/M/D', 'DD/MM/YYYY', 'M/D/YY', 'DD.MM.YYYY', 'DD-MMM', 'ddd|MMMM Do', 'M|D', 'D|MMM|YYYY'].map(
      formatted,
    ),
    ...['ar-EG', 'ar-SY', 'tr', 'ru', 'ur'].map((locale) => named(locale, 'long')),
    ...['fr', 'es', 'id', 'nl', 'de'].map((locale) => named(locale, 'short')),
  ];
  for (let run = 0; run < 100; run += 1) {
    const settings = { ...pick(PLACES), asrMethod: pick(['standard', 'hanafi']) };
    const days = published(settings, addDays('2027-01-01', Math.floor(random() * 365)), pick([7, 30]));
    const [dateOf, clock] = [
      pick(dateStyles),
      pick(['HH:mm', 'h:mm', 'h:mm A', 'H.mm', 'HH:mm:ss', 'H[h]mm']),
    ];
    const rows = days.map((day) => [dateOf(day), sixTimes(day, clock)].flat());
    if (random() < 0.5) rows.unshift([...rows[0].slice(0, -6).fill('Day'), ...HEADER.slice(1)]);
    const separator = pick([',', ';', '\t', ' ']);
    if (random() < 0.2) rows.forEach((cells) => cells.reverse());
    const text = `${pick(['', 'Central Mosque, prayer times\n\n'])}${joined(rows, separator)}`;
    await assertGives(text, days, settings).catch((cause) => {
      throw new Error(`${cause.message.slice(0, 300)}\n${settings.timezone}\n${text.slice(0, 400)}`);
    });
  }
});

test("a wall calendar: day numbers under each month's title, Hijri days, Jama'ah with ditto marks, and notes", async () => {
  const days = published(LONDON, '2027-01-01', 365);
  const rows = days.flatMap((day, at) => {
    const isFirst = day.on('D') === '1';
    const jamaah = (name) =>
      isFirst ? moment(day.at(name), 'HH:mm').add(20, 'minutes').format('h:mm') : '"';
    const top = [
      ["Jumu'ah", '1:15', '2:00'],
      [day.on('[Timetable for] MMMM YYYY')],
      ['', '', 'Beginning times', '', '', '', '', '', 'Jamaat', ''],
      ['Date', 'Rajab', ...HEADER.slice(1), 'Fajr', 'Isha'],
    ];
    const row = [day.on('D'), ((at + 22) % 30) + 1, ...sixTimes(day, 'h:mm'), jamaah('fajr'), jamaah('isha')];
    return isFirst ? [...top, row] : [row];
  });
  const { isYearly, shiftedDayCount } = await assertGives(joined(rows, '\t'), days);
  assert.deepEqual([isYearly, shiftedDayCount], [false, 0]);
});

test('a Ramadan card runs across two months, and a winter one into the new year', async () => {
  for (const [title, firstDate] of [
    ['Ramadan 1448: February / March 2027', '2027-02-08'],
    ['December 2027 to January 2028', '2027-12-15'],
  ]) {
    const days = published(LONDON, firstDate, 29);
    const rows = days.map((day, at) => [at + 1, day.on('D'), ...sixTimes(day, 'h.mm')]);
    await assertGives(joined([[title], ['Ramadan', ...HEADER], ...rows]), days);
  }
});

test('a workbook with a sheet for each month, and times typed as numbers such as 6.3', async () => {
  const days = published(LONDON, '2027-02-01', 59);
  const sheet = (month) => [
    HEADER,
    ...days
      .filter((day) => day.on('MMM') === month)
      .map((day) => [day.on('D'), ...sixTimes(day, 'h.mm')].map(Number)),
  ];
  await assertGives(
    workbook({ Notes: [['Printed by the committee']], Feb: sheet('Feb'), Mar: sheet('Mar') }),
    days,
  );
});

test("a table without a year or summer time serves every year, with 28 February's row for the 29th", async () => {
  const days = published({ ...LONDON, timezone: 'UTC' }, '2027-01-01', 365);
  const text = joined(days.map((day) => [day.on('D MMM'), ...sixTimes(day)]));
  const { timetable, isYearly, shiftedDayCount } = await assertGives(text, days);
  assert.deepEqual([isYearly, shiftedDayCount], [true, 217]);
  const dhuhrOn = (date) => days.find((day) => day.date === `2027-${date}`).dhuhr.slice(10);
  for (const { date, dhuhr, source } of computeDays({ ...LONDON, timetable }, '2028-02-27', 35))
    assert.deepEqual([dhuhr, source], [date + dhuhrOn(date.slice(5).replace('02-29', '02-28')), 'timetable']);
});

test('two columns that are as likely are left for the user to choose', async () => {
  const days = published(JAKARTA, '2027-02-08', 10);
  const imsak = (day) => moment(day.at('fajr'), 'HH:mm').subtract(10, 'minutes').format('HH:mm');
  const text = joined(days.map((day) => [day.date, imsak(day), ...sixTimes(day)]));
  const { code, params } = await read(text, JAKARTA).catch((refusal) => refusal);
  assert.deepEqual(
    [code, params.chosen],
    ['timetable_unclear_column', { fajr: null, dhuhr: 4, asr: 5, maghrib: 6, isha: 7 }],
  );
  assert.equal((await read(text, JAKARTA, { fajr: 2 })).chosen.fajr, 2);
  await assertGives(`Tanggal,Imsak,Subuh,Terbit,Dzuhur,Ashar,Maghrib,Isya\n${text}`, days, JAKARTA);
});

test('a fault refuses the whole table, and names its row', async () => {
  const rows = plainRows(published(LONDON, '2027-03-01', 10));
  const withCell = (column, text) => rows.with(4, rows[4].with(column, text));
  for (const [faulty, code, row] of [
    [withCell(5, '17:30'), 'timetable_early_maghrib', 5],
    [withCell(4, '18:10'), 'timetable_out_of_order', 5],
    [withCell(1, '07:10'), 'timetable_late_fajr', 5],
    [withCell(6, ''), 'timetable_bad_time', 5],
    [withCell(0, '2027-02-30'), 'timetable_bad_date', 5],
    [withCell(0, '2027-03-03'), 'timetable_date_twice', 5],
    [rows.with(10, rows[10].slice(0, 4)), 'timetable_bad_time', 11],
    [rows.map((cells, at) => cells.with(0, at)), 'timetable_no_dates'],
    [rows.map((cells) => cells.slice(0, -1)), 'timetable_unclear_column'],
    [
      rows.with(0, HEADER.with(6, 'Isha iqama')).map((cells, at) => (at ? cells.with(6, '20:00') : cells)),
      'timetable_unclear_column',
    ],
    [plainRows(published({ ...LONDON, lng: -8 }, '2027-03-01', 10)), 'timetable_wrong_place'],
    [plainRows(published(LONDON, '2027-01-01', 732)), 'timetable_too_large'],
    [[HEADER], 'timetable_unreadable'],
  ]) {
    const refusal = await read(joined(faulty)).catch((error) => error);
    assert.deepEqual([refusal.code, refusal.params?.row], [code, row]);
  }
  const [day] = published(JAKARTA, '2027-06-07', 1);
  await assert.rejects(read(joined([['07/06/2027', ...sixTimes(day)]]), JAKARTA), {
    code: 'timetable_unclear_date',
  });
});
