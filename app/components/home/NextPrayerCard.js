import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { usePrayerTimes } from '../../hooks/usePrayerTimes';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock, formatDuration } from '../../utils/format';
import Button from '../Button';
import Fact from '../Fact';
import Notice from '../Notice';
import Ornament from '../Ornament';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

function Countdown({ atMs }) {
  const { colors } = useTheme();
  const remainingSec = Math.ceil((atMs - useNow()) / 1000);
  return (
    <Text testID="countdown" role="timer" variant="display" color={colors.onHeader} style={styles.countdown}>
      {formatDuration(remainingSec)}
    </Text>
  );
}

function NoTimes({ refusal, onOpen }) {
  const { t } = useTranslation();
  const { mosque, can } = useMosque();
  if (mosque.lat !== null) return <Notice error={refusal} />;
  return (
    <Notice
      testID="location-needed"
      tone="info"
      icon="map-pin"
      text={t(can('automation') ? 'home.locationNeeded' : 'home.locationNotSet')}
    >
      {can('automation') && <Button kind="outlined" label={t('home.setLocation')} onPress={onOpen} />}
    </Notice>
  );
}

export default function NextPrayerCard() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mosque } = useMosque();
  const { next, refusal } = usePrayerTimes(mosque);
  const openSchedule = () => navigation.navigate('Schedule');
  if (!next) return <NoTimes refusal={refusal} onOpen={openSchedule} />;

  const isAutomatic = mosque.schedule.some(({ prayer, autoPlay }) => prayer === next.prayer && autoPlay);
  return (
    <Touchable testID="next-prayer" onPress={openSchedule}>
      <Ornament style={styles.card}>
        <Row wrap style={styles.spread}>
          <View>
            <Text variant="caption" color={colors.onHeader}>
              {t('home.nextPrayer')}
            </Text>
            <Text variant="title" color={colors.onOnAir}>
              {t(`prayers.${next.prayer}`)} {formatClock(next.atMs, mosque.timezone)}
            </Text>
          </View>
          <Countdown atMs={next.atMs} />
        </Row>
        <Fact icon={isAutomatic ? 'volume-2' : 'volume-x'} color={colors.onHeader}>
          {t(isAutomatic ? 'home.adhanAutomatic' : 'home.adhanManual')}
        </Fact>
      </Ornament>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.xs, borderRadius: RADIUS.card },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  countdown: { fontSize: 32, lineHeight: 48 },
});
