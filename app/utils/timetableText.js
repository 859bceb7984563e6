/** A timetable's 'YYYY-MM-DD', or its 'MM-DD' of every year, in words. */
export function formatDay(t, date) {
  const [day, month, year] = date.split('-').reverse().map(Number);
  return [day, t('time.months')[month - 1], year].filter(Boolean).join(' ');
}

export function formatSpan(t, { firstDate, lastDate, dayCount, isYearly }) {
  const params = {
    first: formatDay(t, firstDate),
    last: formatDay(t, lastDate),
    days: t('timetable.days', { count: dayCount }),
  };
  return t(isYearly ? 'timetable.yearlySpan' : 'timetable.span', params);
}
