import Slider from '@react-native-community/slider';
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_SIZE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { directionProps } from '../../utils/direction';
import { formatDuration } from '../../utils/format';
import Row from '../Row';
import Text from '../Text';

const UNMIRRORED = directionProps(false);

/** The slider of the form's field `name`. Its track is coloured on the side that is kept. */
export default function TrimHandle({ name, label, seconds, durationSec, keeps, limits, disabled }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [, , { setValue }] = useField(name);
  const [kept, cut] = [colors.primary, colors.outline];
  return (
    <View>
      <Row style={styles.spread}>
        <Text variant="label" tone="muted">
          {t(label)}
        </Text>
        <Text testID={`place-${name}`} bold>
          {formatDuration(seconds)}
        </Text>
      </Row>
      <View {...UNMIRRORED}>
        <Slider
          testID={`handle-${name}`}
          aria-label={t(label)}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={seconds}
          step={1}
          maximumValue={durationSec}
          value={seconds}
          disabled={disabled}
          onValueChange={(value) => setValue(Math.round(value))}
          thumbSize={28}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={keeps === 'before' ? kept : cut}
          maximumTrackTintColor={keeps === 'before' ? cut : kept}
          style={styles.slider}
          {...limits}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  slider: { height: TOUCH_SIZE },
});
