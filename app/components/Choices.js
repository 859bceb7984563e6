import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_SIZE } from '../constants/layout';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** One of a few short options, side by side: `options` is [{ value, label, icon }]. */
export default function Choices({ label, hideLabel, options, value, onChange, disabled, testID }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {label && !hideLabel ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      <Row wrap gap={SPACE.sm}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const chosenInk = disabled ? colors.onSurfaceVariant : colors.primary;
          const otherInk = disabled ? colors.outline : colors.onSurface;
          const ink = isChosen ? chosenInk : otherInk;
          const icon = isChosen ? 'check' : option.icon;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              testID={testID && `${testID}-${option.value}`}
              disabled={disabled}
              onPress={() => isChosen || onChange(option.value)}
              style={[
                styles.option,
                options.length === 2 && styles.half,
                { borderColor: isChosen ? ink : colors.outlineVariant },
                isChosen && { backgroundColor: disabled ? colors.surfaceVariant : colors.primaryContainer },
              ]}
            >
              {icon ? <Icon name={icon} size={18} color={ink} /> : null}
              <Text variant="label" center color={ink} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  half: { flexBasis: '40%' },
  label: { flexShrink: 1 },
});
