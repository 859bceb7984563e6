import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Command, InvalidArgumentError } from 'commander';
import { ASR_METHODS, CALC_METHODS, HIGH_LATITUDE_RULES, PRAYER_NAMES, PRAYERS } from '../core/records.js';
import { plainText } from '../core/typed.js';
import { flag, numberBetween } from './options.js';

const COLUMNS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const MAX_DAYS = 3660;
// The end of the Umm al-Qura table that tells Ramadan.
const [FIRST_YEAR, LAST_YEAR] = [1970, 2076];

function choiceFlag(flags, description, choices, fallback) {
  const parse = (text) => {
    const found = choices.find((choice) => choice.toLowerCase() === plainText(text).toLowerCase());
    if (!found) throw new InvalidArgumentError(`Give one of ${choices.join(', ')}.`);
    return found;
  };
  return flag(flags, description).choices(choices).argParser(parse).default(fallback);
}

function parseDate(text) {
  const [, year, month, day] = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(plainText(text)) ?? [];
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  if (exists && year >= FIRST_YEAR && year <= LAST_YEAR) return date.toISOString().slice(0, 10);
  throw new InvalidArgumentError(`Give a real date as YYYY-MM-DD, from ${FIRST_YEAR} to ${LAST_YEAR}.`);
}

async function readSettings(options) {
  const [{ check }, { prayerSettingsSchema }] = await Promise.all([
    import('../core/fields.js'),
    import('../core/schemas.js'),
  ]);
  return check(prayerSettingsSchema, {
    lat: options.lat,
    lng: options.lng,
    timezone: options.timezone,
    calcMethod: options.method,
    asrMethod: options.asr,
    highLatitudeRule: options.highLatitudeRule,
    offsets: Object.fromEntries(PRAYERS.map((prayer) => [prayer, options[`${prayer}Offset`]])),
  });
}

/** Says on standard error how the file was read, as the app does before saving. */
async function importTimetable(file, settings, today) {
  const [{ MAX_TIMETABLE_BYTES }, { readTimetable }] = await Promise.all([
    import('../core/timetable.js'),
    import('../server/timetables/read.js'),
  ]);
  const bytes = await buffer(createReadStream(file, { end: MAX_TIMETABLE_BYTES }));
  const read = await readTimetable(bytes, { settings, today });
  const { prayer, date, minutes } = read.largestDifference;
  const columns = PRAYERS.map((name) => `${PRAYER_NAMES[name]} ${read.chosen[name] + 1}`);
  const lines = [
    `Timetable: ${read.dayCount} days, ${read.firstDate} to ${read.lastDate}${read.isYearly ? ' of every year' : ''}`,
    `Columns: ${columns.join(', ')}`,
    `Largest difference from the calculation: ${minutes} min, ${PRAYER_NAMES[prayer]} on ${date}`,
    read.shiftedDayCount > 0 && `Days moved by an hour for summer time: ${read.shiftedDayCount}`,
  ];
  console.error(lines.filter(Boolean).join('\n'));
  return read.timetable;
}

async function formatTable(days, { timezone, timetable }) {
  const { default: moment } = await import('moment-timezone');
  const cell = (day, name) => {
    const time = moment.tz(day[name], timezone);
    const daysLater = (Date.parse(time.format('YYYY-MM-DD')) - Date.parse(day.date)) / 86_400_000;
    const dayMark = daysLater === 0 ? '' : `${daysLater > 0 ? '+' : ''}${daysLater}`;
    return `${time.format('HH:mm')}${dayMark}${day.estimated.includes(name) ? '*' : ''}`;
  };
  const row = (first, cells) =>
    `${first.padEnd(12)}${cells.map((text) => text.padEnd(9)).join('')}`.trimEnd();

  const cells = days.map((day) => COLUMNS.map((name) => cell(day, name)));
  const hasMark = (pattern) => cells.flat().some((text) => pattern.test(text));
  const headings = COLUMNS.map((name) => PRAYER_NAMES[name] ?? 'Sunrise');
  return [
    row('Date', headings),
    ...days.map((day, index) => row(day.date, [...cells[index], timetable ? day.source : ''])),
    hasMark(/\*/) && '* estimated, as the night is short: see --high-latitude-rule',
    hasMark(/[+-]/) && '+1 falls on the next date, -1 on the one before',
  ]
    .filter(Boolean)
    .join('\n');
}

async function printTimes(options) {
  const { addDays, computeDay, computeDays, mosqueDate } = await import('../core/prayerTimes.js');
  const settings = await readSettings(options);
  const fromDate = options.date ?? mosqueDate(settings.timezone, Date.now());
  if (options.timetable) settings.timetable = await importTimetable(options.timetable, settings, fromDate);
  const days = computeDays(settings, fromDate, options.days);
  if (days.length > 0) {
    const text = options.json ? JSON.stringify(days, null, 2) : await formatTable(days, settings);
    // Written out in full before a refusal below ends the process.
    await new Promise((resolve) => process.stdout.write(`${text}\n`, resolve));
  }

  // The first day that was left out is asked for alone, which fails with the reason.
  const gap = days.findIndex((day, index) => day.date !== addDays(fromDate, index));
  if (days.length < options.days) computeDay(settings, addDays(fromDate, gap < 0 ? days.length : gap));
}

export const timesCommand = new Command('times')
  .description('print prayer times, to compare with a printed timetable')
  .addOption(flag('--lat <degrees>', 'latitude; negative or with S in the south').makeOptionMandatory())
  .addOption(flag('--lng <degrees>', 'longitude; negative or with W in the west').makeOptionMandatory())
  .addOption(flag('--timezone <zone>', "the mosque's time zone, such as Africa/Cairo").makeOptionMandatory())
  .addOption(choiceFlag('--method <method>', 'calculation method', CALC_METHODS, 'MWL'))
  .addOption(choiceFlag('--asr <madhhab>', 'madhhab for Asr', ASR_METHODS, 'standard'))
  .addOption(
    choiceFlag(
      '--high-latitude-rule <rule>',
      'Fajr and Isha where nights are short',
      HIGH_LATITUDE_RULES,
      'angle',
    ),
  )
  .addOption(flag('--date <YYYY-MM-DD>', "the first day (default: the mosque's today)").argParser(parseDate))
  .addOption(
    flag('--days <count>', 'how many days')
      .argParser(numberBetween(1, MAX_DAYS, { whole: true }))
      .default(1),
  )
  .addOption(
    flag('--timetable <file>', "the mosque's own timetable, as CSV or xlsx, for the days that it has"),
  )
  .addOption(flag('--json', 'print JSON, with times as ISO instants'))
  .action(printTimes);

for (const prayer of PRAYERS) {
  const offset = flag(`--${prayer}-offset <minutes>`, `move ${PRAYER_NAMES[prayer]} by -30 to 30 minutes`);
  timesCommand.addOption(offset.argParser(numberBetween(-30, 30, { whole: true })));
}
