import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/layout';

/** The picture of a switch. Unlike the platform's, it does not move until `value` does, so it can wait for the hub. */
export default function Toggle({ value, disabled, loading }) {
  const { colors } = useTheme();
  const onColor = disabled ? colors.outline : colors.primary;
  const track = value
    ? { backgroundColor: onColor, borderColor: onColor, justifyContent: 'flex-end' }
    : { borderColor: colors.outline };
  const thumbColor = value ? colors.surface : colors.outline;
  return (
    <View aria-hidden style={[styles.track, track, disabled && !loading && styles.disabled]}>
      {loading ? (
        <ActivityIndicator size={20} color={thumbColor} />
      ) : (
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round },
  disabled: { opacity: 0.6 },
});
