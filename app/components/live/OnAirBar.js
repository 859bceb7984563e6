import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { COLUMN, SPACE, TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { endingOf, stateOf, warningOf } from '../../utils/live/wording';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import Elapsed from './Elapsed';
import { lookOf } from './looks';

/** Stands under the header of every other screen while this device is live, or has just gone off air unasked. */
export default function OnAirBar() {
  const { colors } = useTheme();
  const translator = useTranslation();
  const navigation = useNavigation();
  const live = useSelector((state) => state.live);
  const isInMosque = useSelector((state) => state.session.mosqueId !== null);
  if (live.phase === 'off' || !isInMosque) return null;

  const { t } = translator;
  const state = stateOf(live);
  const { fill, ink, icon = 'mic' } = lookOf(state, colors);
  const detail = state === 'ended' ? endingOf(translator, live) : warningOf(translator, live);

  return (
    <Touchable
      testID="on-air-bar"
      accessibilityHint={t('live.open')}
      onPress={() => navigation.navigate('Live', undefined, { pop: true })}
      style={{ backgroundColor: fill }}
    >
      <Row style={styles.bar}>
        <Icon name={icon} size={20} color={ink} />
        <Text aria-live="assertive" color={ink} style={styles.words}>
          <Text bold color={ink}>
            {t(`live.states.${state}`)}
          </Text>
          {detail ? `\n${detail}` : null}
        </Text>
        {live.phase === 'onAir' && <Elapsed sinceMs={live.onAirAtMs} bold color={ink} />}
        <Icon name="chevron-right" size={20} color={ink} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
