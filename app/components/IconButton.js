import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE } from '../constants/layout';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
export default function IconButton({ icon, label, filled, color, loading, disabled, onPress, ...props }) {
  const { colors } = useTheme();
  const ink = disabled ? colors.outline : (color ?? (filled ? colors.onPrimary : colors.primary));
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        filled && { backgroundColor: disabled ? colors.surfaceVariant : colors.primary },
      ]}
      {...props}
    >
      {loading ? <ActivityIndicator size={22} color={ink} /> : <Icon name={icon} size={24} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
