import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_SIZE } from '../constants/layout';
import { feelTap } from '../utils/haptics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A longer label wraps on a small phone in the largest type. */
const LONGEST_TITLE = 20;

function paint(colors, kind, disabled) {
  if (disabled) return { fill: kind === 'text' ? undefined : colors.surfaceVariant, ink: colors.outline };
  return {
    filled: { fill: colors.primary, ink: colors.onPrimary },
    outlined: { edge: colors.outline, ink: colors.primary },
    text: { ink: colors.primary },
    warning: { edge: colors.warning, ink: colors.warning },
    onRed: { fill: colors.onOnAir, ink: colors.onAir },
    onAir: { fill: colors.onAir, ink: colors.onOnAir },
  }[kind];
}

/** Paper's own button cuts a long label short and misplaces its icon in Arabic. */
export default function Button({
  label,
  icon,
  kind = 'filled',
  large,
  loading,
  disabled,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill = 'transparent', edge = 'transparent', ink } = paint(colors, kind, disabled && !loading);
  const iconSize = large ? 30 : 20;
  const largeType = label.length > LONGEST_TITLE ? 'heading' : 'title';

  function press() {
    if (large) feelTap();
    onPress();
  }

  return (
    <Touchable
      aria-busy={Boolean(loading)}
      disabled={disabled || loading}
      onPress={press}
      style={[styles.button, large && styles.large, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden size={iconSize} color={ink} />}
      {!loading && icon ? <Icon name={icon} size={iconSize} color={ink} /> : null}
      <Text variant={large ? largeType : 'body'} bold center color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { minHeight: 80, gap: SPACE.md, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});
