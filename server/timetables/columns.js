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

// Each doubt about a column counts as this many minutes away from the calculation.
const UNNAMED_MIN = 30;
const WRONG_SIDE_OF_NOON_MIN = 25;
const CONGREGATION_MIN = 120;

const FARTHEST_MIN = 150;
const TOO_CLOSE_TO_CALL_MIN = 10;
const SUNRISE_MIN = 15;

function distanceMin({ index }, days, name) {
  const distances = days.map(({ clocksMin, shiftMin, guide }) => {
    const targetMin = guide[name] - shiftMin;
    return Math.abs(minuteNear(clocksMin[index], targetMin) - targetMin);
  });
  return mean(distances.filter(Number.isFinite));
}

function isCongregation({ index, heading }, days) {
  const isRound = days.length >= 5 && days.every(({ clocksMin }) => !(clocksMin[index] % 5));
  return (
    CONGREGATION.test(heading) || (isRound && distanceMin({ index }, days, 'dhuhr') > TOO_CLOSE_TO_CALL_MIN)
  );
}

/** The columns that could be this prayer's, best first. `isAfternoon` tells by a column's place in the table. */
function ranked(prayer, columns, days, isAfternoon) {
  const isPossible = (column) =>
    distanceMin(column, days, prayer) <= FARTHEST_MIN &&
    !(prayer === 'fajr' && distanceMin(column, days, 'sunrise') <= SUNRISE_MIN);
  const costMin = (column) =>
    distanceMin(column, days, prayer) +
    (NAMES[prayer].test(column.heading) ? 0 : UNNAMED_MIN) +
    (isCongregation(column, days) ? CONGREGATION_MIN : 0) +
    (prayer !== 'dhuhr' && isAfternoon(column) === (prayer === 'fajr') ? WRONG_SIDE_OF_NOON_MIN : 0);
  return columns
    .filter(isPossible)
    .map((column) => ({ index: column.index, costMin: costMin(column) }))
    .sort((first, second) => first.costMin - second.costMin);
}

/** Each prayer's column index, or null where there is none or two are as likely. */
export function chooseColumns(columns, days) {
  const noonIndex = ranked('dhuhr', columns, days)[0]?.index;
  // An Arabic table may run from right to left.
  const [forwards, backwards] = [1, -1].map((direction) =>
    PRAYERS.map((prayer) =>
      ranked(prayer, columns, days, ({ index }) => (index - noonIndex) * direction > 0),
    ),
  );
  const totalMin = (rankings) => sum(rankings.map(([first]) => first?.costMin ?? 0));
  const rankings = totalMin(forwards) <= totalMin(backwards) ? forwards : backwards;

  const choices = rankings.map(([first, second]) => {
    const isAnotherPrayers = rankings.some(
      ([other]) => other?.index === first?.index && other?.costMin < first?.costMin,
    );
    const isTooClose = second?.costMin - first?.costMin <= TOO_CLOSE_TO_CALL_MIN;
    return !first || isAnotherPrayers || isTooClose ? null : first.index;
  });
  return Object.fromEntries(PRAYERS.map((prayer, at) => [prayer, choices[at]]));
}

export function requireColumns(chosen, columns) {
  const prayer = PRAYERS.find((name) => !columns.some(({ index }) => index === chosen[name]));
  if (prayer) throw new Refusal('timetable_unclear_column', { prayer: PRAYER_NAMES[prayer] });
}
