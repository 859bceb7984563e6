import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { renewLive, stillHere } from '../../utils/live/liveSession';
import { hintOf, warningOf } from '../../utils/live/wording';
import Button from '../Button';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** The tap that keeps the broadcast from ending by itself, when it is about to. */
function StayButton({ live: { phase, silentEndsInSec, minutesLeft } }) {
  const { t } = useTranslation();
  const isSilent = silentEndsInSec !== null;
  if (phase !== 'onAir' || (!isSilent && minutesLeft === null)) return null;
  return (
    <Button
      testID="live-stay"
      label={t(isSilent ? 'live.stillHere' : 'live.renew')}
      onPress={isSilent ? stillHere : renewLive}
      style={styles.button}
    />
  );
}

/** Live's one sentence. A warning takes the hint's place, so it pushes nothing off the screen. */
export default function Message({ live }) {
  const { colors } = useTheme();
  const translator = useTranslation();
  const { mosque } = useMosque();
  const warning = warningOf(translator, live);
  return (
    <Row gap={SPACE.sm} style={[styles.message, warning && { backgroundColor: colors.warningContainer }]}>
      {warning && <Icon name="alert-triangle" size={20} tone="warning" />}
      <Text
        testID={warning ? 'live-warning' : 'live-hint'}
        aria-live="polite"
        bold={Boolean(warning)}
        center={!warning}
        style={styles.words}
      >
        {warning ?? hintOf(translator, live, mosque.name)}
      </Text>
      <StayButton live={live} />
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 64, padding: SPACE.sm, borderRadius: RADIUS.control },
  words: { flex: 1, lineHeight: 24 },
  button: { maxWidth: '45%' },
});
