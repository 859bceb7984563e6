import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { isJumuah, playsAutomatically } from '../../../core/prayerTimes.js';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePrayerTimes } from '../../hooks/usePrayerTimes';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock, formatDate } from '../../utils/format';
import Card from '../Card';
import Fact from '../Fact';
import HubCopy from '../HubCopy';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';

const ICONS = {
  fajr: 'star',
  sunrise: 'sunrise',
  dhuhr: 'sun',
  asr: 'cloud',
  maghrib: 'sunset',
  isha: 'moon',
};

function TimeRow({ name, day, settings, isNext }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const adhan = { date: day.date, prayer: name };
  const isAutomatic = playsAutomatically(settings, adhan);
  const notes = [
    isAutomatic && t('schedule.automatic'),
    day.estimated.includes(name) && t('schedule.estimated'),
  ];
  const plainTone = name === 'sunrise' ? 'muted' : 'plain';
  const tone = isNext ? 'accent' : plainTone;
  return (
    <Row
      accessible
      testID={`today-${name}`}
      style={[styles.row, isNext && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={ICONS[name]} size={20} tone={isNext ? 'accent' : 'muted'} />
      <Text bold={isNext} tone={tone}>
        {t(`prayers.${isJumuah(adhan) ? 'jumuah' : name}`)}
      </Text>
      <Text variant="caption" tone="muted" style={styles.notes}>
        {notes.filter(Boolean).join(' · ')}
      </Text>
      <Text testID={`time-${name}`} variant="heading" tone={tone}>
        {formatClock(day[name], settings.timezone)}
      </Text>
    </Row>
  );
}

/** Today's times from `settings`, which are a preview while they differ from the saved ones. */
export default function TodayCard({ settings, isPreview }) {
  const { t } = useTranslation();
  const { day, next, refusal, nowMs } = usePrayerTimes(settings);
  if (settings.lat === null) return <Notice tone="info" icon="map-pin" text={t('home.locationNotSet')} />;
  return (
    <Card title={formatDate(t, nowMs, settings.timezone)}>
      <Notice error={refusal} />
      {day && (
        <View style={styles.rows}>
          {Object.keys(ICONS).map((name) => (
            <TimeRow
              key={name}
              name={name}
              day={day}
              settings={settings}
              isNext={next?.date === day.date && next.prayer === name}
            />
          ))}
        </View>
      )}
      {day && (
        <Fact testID="times-source" icon="calendar">
          {t(`timetable.sources.${day.source}`)}
        </Fact>
      )}
      {isPreview ? (
        <Fact icon="eye" tone="warning">
          {t('schedule.preview')}
        </Fact>
      ) : (
        <HubCopy />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.sm },
  row: { minHeight: 44, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  notes: { flex: 1 },
});
