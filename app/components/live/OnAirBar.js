import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { COLUMN, SPACE, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { problemText, warningsOf } from '../../utils/live/wording';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import Elapsed from './Elapsed';

/** Stands under the header of every other screen while this device is live, or has just gone off air unasked. */
export default function OnAirBar() {
  const { colors } = useTheme();
  const translator = useTranslation();
  const navigation = useNavigation();
  const { phase, onAirAtMs, status, problem } = useSelector((state) => state.live);
  const isInMosque = useSelector((state) => state.session.mosqueId !== null);
  if (phase === 'off' || !isInMosque) return null;

  const { t } = translator;
  const isOnAir = phase === 'onAir';
  const quietFill = problem ? colors.warningContainer : colors.surfaceVariant;
  const color = isOnAir ? colors.onOnAir : colors.onSurface;
  const warning = isOnAir ? warningsOf(translator, status)[0]?.text : null;
  const detail = problem ? problemText(translator, problem) : warning;

  return (
    <Touchable
      testID="on-air-bar"
      accessibilityHint={t('live.open')}
      onPress={() => navigation.navigate('Live')}
      style={{ backgroundColor: isOnAir ? colors.onAir : quietFill }}
    >
      <Row style={styles.bar}>
        <Icon name={problem ? 'mic-off' : 'mic'} size={20} color={color} />
        <Text aria-live="assertive" color={color} style={styles.words}>
          <Text bold color={color}>
            {t(`live.phases.${phase}`)}
          </Text>
          {detail ? `\n${detail}` : null}
        </Text>
        {isOnAir && <Elapsed sinceMs={onAirAtMs} bold color={color} />}
        <Icon name="chevron-right" size={20} color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
