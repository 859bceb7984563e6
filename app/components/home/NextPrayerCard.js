import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { isJumuah } from '../../../core/prayerTimes.js';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHubStatus } from '../../hooks/useHub';
import { useMosque } from '../../hooks/useMosque';
import { useNow } from '../../hooks/useNow';
import { usePrayerTimes } from '../../hooks/usePrayerTimes';
import { useTranslation } from '../../hooks/useTranslation';
import { adhanOutlook } from '../../utils/adhans';
import { formatClock, formatDuration } from '../../utils/format';
import Button from '../Button';
import Fact from '../Fact';
import Notice from '../Notice';
import Ornament from '../Ornament';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const OUTLOOK_ICONS = {
  automatic: 'volume-2',
  afterWait: 'volume-2',
  manual: 'volume-x',
  done: 'volume-x',
  unchecked: 'help-circle',
};

function Countdown({ atMs }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const remainingSec = Math.ceil((atMs - useNow()) / 1000);
  return (
    <View style={styles.countdown}>
      <Text variant="caption" color={colors.onHeader}>
        {t('home.timeLeft')}
      </Text>
      <Text testID="countdown" role="timer" variant="title" color={colors.onHeader} style={styles.digits}>
        {formatDuration(remainingSec)}
      </Text>
    </View>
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
  const { hub } = useHubStatus();
  const { next, refusal } = usePrayerTimes(mosque);
  const openSchedule = () => navigation.navigate('Schedule');
  if (!next) return <NoTimes refusal={refusal} onOpen={openSchedule} />;

  const outlook = adhanOutlook(mosque, hub, next);
  const name = t(isJumuah(next) ? 'home.jumuah' : `prayers.${next.prayer}`);
  return (
    <Touchable testID="next-prayer" onPress={openSchedule}>
      <Ornament style={styles.card}>
        <Row wrap style={styles.spread}>
          <View>
            <Text variant="caption" color={colors.onHeader}>
              {t('home.nextPrayer')}
            </Text>
            <Text variant="title" color={colors.onOnAir}>
              {name} {formatClock(next.atMs, mosque.timezone)}
            </Text>
          </View>
          <Countdown atMs={next.atMs} />
        </Row>
        <Fact
          testID="adhan-outlook"
          icon={OUTLOOK_ICONS[outlook] ?? 'alert-triangle'}
          color={colors.onHeader}
        >
          {t(`home.adhan.${outlook}`)}
        </Fact>
      </Ornament>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.xs, borderRadius: RADIUS.card },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  countdown: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
});
