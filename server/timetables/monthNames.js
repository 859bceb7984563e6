const LOCALES =
  `en en-GB ar ar-SY ar-DZ ar-MA az bn bs da de es fa fi fr ha hi id it kk ms nb nl pt ru so sq sv sw ta th
  tr ur uz`.split(/\s+/);

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .match(/\p{L}+/gu) ?? [];

/** Each locale's name for `part` of each date, as [name, index of the date]. */
function namesOf(part, dates, options, locales = LOCALES) {
  return locales.flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
    const nameOf = (date) => format.formatToParts(date).find(({ type }) => type === part).value;
    return dates.map((date, index) => [wordsOf(nameOf(date)).join(' '), index]);
  });
}

function monthIndexesByName() {
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2027, month));
  const week = Array.from({ length: 7 }, (_, day) => Date.UTC(2027, 0, day));
  // Hausa's "Sat" is September, and Azeri's "Sen" is Indonesia's Monday.
  const weekdays = new Map(namesOf('weekday', week, { weekday: 'short' }));
  return new Map([
    ...namesOf('month', months, { month: 'short' }).filter(([name]) => !weekdays.has(name)),
    ...namesOf('month', months, { month: 'long' }),
    ...namesOf('month', months, { month: 'long', day: 'numeric' }),
    ...namesOf('month', months, { month: 'short' }, ['en']),
  ]);
}

const MONTH_INDEXES = monthIndexesByName();

/** The months, from 1 to 12, that a text names, in its order. */
export function monthsIn(text) {
  const words = wordsOf(text);
  return words
    .map((word, at) => MONTH_INDEXES.get(`${word} ${words[at + 1]}`) ?? MONTH_INDEXES.get(word))
    .filter((index) => index !== undefined)
    .map((index) => index + 1);
}
