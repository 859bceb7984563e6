import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { METERS } from '../../utils/live/meters';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Meter from './Meter';

const LINK_LOOKS = {
  unknown: { icon: 'wifi', tone: 'muted' },
  good: { icon: 'wifi', tone: 'success' },
  fair: { icon: 'wifi', tone: 'plain' },
  poor: { icon: 'alert-triangle', tone: 'warning' },
  stalled: { icon: 'wifi-off', tone: 'warning' },
};

/** The voice's way: this microphone, what the hub reports that it really sounds, and the link between them. */
export default function SoundCard({ mode, link, isClipping }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { icon, tone } = LINK_LOOKS[link];
  return (
    <Card>
      <Meter
        testID="meter-microphone"
        meter={METERS.microphone}
        icon="mic"
        label={t('live.meters.microphone')}
        color={isClipping ? colors.warning : colors.primary}
      />
      <Meter
        testID="meter-hub"
        meter={METERS.hub}
        icon={mode === 'radio' ? 'radio' : 'volume-2'}
        label={t(`live.meters.${mode ?? 'hub'}`)}
        color={colors.success}
      />
      <Row gap={SPACE.sm}>
        <Icon size={16} name={icon} tone={tone} />
        <Text testID="live-link" variant="label" tone={tone} style={styles.link}>
          {t(`live.link.${link}`)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
