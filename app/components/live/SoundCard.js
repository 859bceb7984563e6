import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { jumpToNow } from '../../utils/live/liveSession';
import { METERS } from '../../utils/live/meters';
import { linkCosts } from '../../utils/live/wording';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import Meter from './Meter';

const LINK_LOOKS = {
  unknown: { icon: 'wifi', tone: 'muted' },
  good: { icon: 'wifi', tone: 'success' },
  fair: { icon: 'wifi', tone: 'plain' },
  poor: { icon: 'alert-triangle', tone: 'warning' },
  cut: { icon: 'clock', tone: 'warning' },
};

function Line({ icon, tone, text, testID, children }) {
  return (
    <Row gap={SPACE.sm} style={styles.line}>
      <Icon size={18} name={icon} tone={tone} />
      <Text testID={testID} variant="label" tone={tone} style={styles.words}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

function LinkLine({ live, costs }) {
  const { t } = useTranslation();
  const { phase, outage, behindSec, lostSec } = live;
  const isOnAir = phase === 'onAir';
  const offAirLink = phase === 'reconnecting' ? 'cut' : 'unknown';
  const link = isOnAir ? live.link : offAirLink;
  const state = costs.length > 0 ? costs : [t(`live.link.${link}`, { ...outage })];
  const loss = isOnAir && lostSec > 0 ? [t('live.lostSoFar', { seconds: lostSec })] : [];
  const text = [...state, ...loss].join(' · ');
  return (
    <Line testID="live-link" text={text} {...LINK_LOOKS[costs.length > 0 ? 'poor' : link]}>
      {isOnAir && behindSec > 0 && (
        <Button testID="live-jump" kind="outlined" label={t('live.jump')} onPress={jumpToNow} />
      )}
    </Line>
  );
}

function AudienceLine({ audience, broadcastId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = audience.sounding === audience.total ? 'success' : 'warning';
  return (
    <Touchable testID="live-audience" onPress={() => navigation.navigate('Call', { broadcastId })}>
      <Line icon="share-2" tone={tone} text={t('central.sounding', audience)}>
        <Icon name="chevron-right" tone={tone} />
      </Line>
    </Touchable>
  );
}

/** The voice's way: this microphone, what the hub reports that it really sounds, and the link between them. */
export default function SoundCard({ live }) {
  const { colors } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  const { phase, isOnRadio, lostSec, warnings, broadcastId } = live;
  const costs = phase === 'onAir' ? linkCosts(translator, live) : [];
  const audience = phase === 'onAir' && live.audience;
  return (
    <Card style={styles.card}>
      <View style={styles.meters}>
        <Meter
          testID="meter-microphone"
          meter={METERS.microphone}
          icon="mic"
          label={t('live.meters.microphone')}
          color={warnings.includes('too_loud') ? colors.warning : colors.primary}
        />
        <Meter
          testID="meter-hub"
          meter={METERS.hub}
          icon={isOnRadio ? 'radio' : 'volume-2'}
          label={t(isOnRadio ? 'live.meters.radio' : 'live.meters.hub')}
          color={colors.success}
        />
      </View>
      <View>
        {(!audience || costs.length > 0 || lostSec > 0) && <LinkLine live={live} costs={costs} />}
        {audience && <AudienceLine audience={audience} broadcastId={broadcastId} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  meters: { flexDirection: 'row', gap: SPACE.md },
  line: { minHeight: TOUCH_SIZE },
  words: { flex: 1 },
});
