import { useMemo } from 'react';
import { computeDays, mosqueDate } from '../../../core/prayerTimes.js';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay } from '../../utils/timetableText';
import Notice from '../Notice';

const WARNING_DAYS = 14;

/** The last date that the timetable has before the calculation takes over, if that is near. */
function nearEnd(mosque, today) {
  const days = mosque.timetable ? computeDays(mosque, today, WARNING_DAYS + 2) : [];
  return days.find((day, at) => day.source === 'timetable' && days[at + 1]?.source === 'calculation')?.date;
}

export default function TimetableEndsBanner() {
  const { t } = useTranslation();
  const { mosque } = useMosque();
  const today = mosqueDate(mosque.timezone, useNow(60_000));
  const lastDate = useMemo(() => nearEnd(mosque, today), [mosque, today]);
  if (!lastDate) return null;
  return (
    <Notice
      testID="timetable-ends"
      icon="calendar"
      text={t('timetable.ends', { date: formatDay(t, lastDate) })}
    />
  );
}
