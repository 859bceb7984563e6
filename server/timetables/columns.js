// Which column is which prayer: the one nearest to the calculated time, with headings to settle close cases.
import { PRAYER_NAMES, PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { mean, minuteNear, sum } from './sunGuide.js';

/** İmsak, sunset and zawal are left out, so that they count only where no such name stands beside them. */
const NAMES = {
  fajr: /\bf[ae]d?[jg]|\bs[ou]bu?h|فجر|صبح/i,
  dhuhr: /(z|dh?)[ou]h[aou]?r|ظهر/i,
  asr: /\bash?a?r|عصر/i,
  maghrib: /magh?r[ie]b|مغرب/i,
  isha: /\b[ie](sh|sy|sj|ch)a|عشاء/i,
};
const CONGREGATION = /[jc][ae]m[aā]\W?[aāht]|i[qk][aā]m|kamet|congreg|[اإ]قام|جماع/i;

// A doubt about a column counts as this many minutes away from the calculation.
const UNNAMED_MIN = 30;
const CONGREGATION_MIN = 120;

const FARTHEST_MIN = 150;
const NEAR_MIN = 10;

function distanceMin({ index }, days, name) {
  const distances = days.map(({ clocksMin, shiftMin, guide }) => {
    const targetMin = guide[name] - shiftMin;
    return Math.abs(minuteNear(clocksMin[index], targetMin) - targetMin);
  });
  return mean(distances.filter(Number.isFinite));
}

/** How far a column is from being this prayer's, or Infinity. `isAfterNoon` is by its place in the table. */
function costMin(prayer, column, days, isAfterNoon) {
  const awayMin = distanceMin(column, days, prayer);
  const clocksMin = days.map((day) => day.clocksMin[column.index]).filter(Number.isFinite);
  const named = PRAYERS.filter((name) => NAMES[name].test(column.heading));
  const isNamed = named.includes(prayer);
  const isCongregation = CONGREGATION.test(column.heading);
  const isRound =
    clocksMin.length >= 5 && clocksMin.every((minute) => minute % 5 === 0) && awayMin > NEAR_MIN;
  // On a 12-hour clock, only its place tells sunrise from Maghrib.
  const isEvening = isAfterNoon || clocksMin.some((minute) => minute >= 13 * 60);

  const isRuledOut =
    awayMin > (isCongregation || (named.length > 0 && !isNamed) ? NEAR_MIN : FARTHEST_MIN) ||
    (prayer === 'fajr' && distanceMin(column, days, 'sunrise') <= NEAR_MIN) ||
    (prayer !== 'dhuhr' && !isNamed && isEvening === (prayer === 'fajr'));
  if (isRuledOut) return Infinity;
  // Between "Asr" and "Hanafi", the madhhab decides and not the name.
  const unnamedMin = isNamed || prayer === 'asr' ? 0 : UNNAMED_MIN;
  return awayMin + unnamedMin + (isCongregation || isRound ? CONGREGATION_MIN : 0);
}

/** The columns that could be this prayer's, best first. */
function ranked(prayer, columns, days, isAfterNoon = () => false) {
  return columns
    .map((column) => ({ index: column.index, costMin: costMin(prayer, column, days, isAfterNoon(column)) }))
    .filter((column) => column.costMin < Infinity)
    .sort((first, second) => first.costMin - second.costMin);
}

/** 1 if the day runs from left to right, or -1 if from right to left, as an Arabic table's may. */
function directionOf(columns, days, noonIndex) {
  const nearestMin = (name, side) => {
    const onSide = columns.filter(({ index }) => (index - noonIndex) * side > 0);
    return Math.min(FARTHEST_MIN, ...onSide.map((column) => distanceMin(column, days, name)));
  };
  const misfitMin = (side) =>
    nearestMin('fajr', -side) + sum(['asr', 'maghrib', 'isha'].map((name) => nearestMin(name, side)));
  return misfitMin(1) <= misfitMin(-1) ? 1 : -1;
}

/** Each prayer's column index, or null where there is none or two are as likely. */
export function chooseColumns(columns, days) {
  const noonIndex = ranked('dhuhr', columns, days)[0]?.index;
  const direction = directionOf(columns, days, noonIndex);
  const isAfterNoon = ({ index }) => (index - noonIndex) * direction > 0;
  const rankings = PRAYERS.map((prayer) => ranked(prayer, columns, days, isAfterNoon));

  const choices = rankings.map(([first, second]) => {
    const isAnotherPrayers = rankings.some(
      ([other]) => other?.index === first?.index && other?.costMin < first?.costMin,
    );
    const isTooClose = second?.costMin - first?.costMin <= NEAR_MIN;
    return !first || isAnotherPrayers || isTooClose ? null : first.index;
  });
  return Object.fromEntries(PRAYERS.map((prayer, at) => [prayer, choices[at]]));
}

export function requireColumns(chosen, columns) {
  const prayer = PRAYERS.find((name) => !columns.some(({ index }) => index === chosen[name]));
  if (prayer)
    throw new Refusal('timetable_unclear_column', { prayers: PRAYER_NAMES[prayer], prayerKeys: [prayer] });
}
