import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/layout';
import { directionProps } from '../../utils/direction';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

const SEGMENT_GAPS = Array.from({ length: 13 }, (_, index) => index);
const UNMIRRORED = directionProps(false);

/** One of utils/live/meters.js as a segmented bar. The gaps are drawn over a single moving fill. */
export default function Meter({ meter, icon, label, color, testID }) {
  const { colors } = useTheme();
  const fill = useMemo(
    () => ({ backgroundColor: color, transform: [{ scaleX: meter.position }] }),
    [color, meter],
  );
  return (
    <View style={styles.meter}>
      <Row gap={SPACE.xs}>
        <Icon name={icon} size={16} tone="muted" />
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
      </Row>
      <View
        aria-hidden
        {...UNMIRRORED}
        style={[UNMIRRORED.style, styles.track, { backgroundColor: colors.outlineVariant }]}
      >
        <Animated.View testID={testID} style={[styles.fill, fill]} />
        {SEGMENT_GAPS.map((key) => (
          <View key={key} style={[styles.gap, { backgroundColor: colors.surface }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, gap: SPACE.xs, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  track: { height: 14, flexDirection: 'row', justifyContent: 'space-between' },
  fill: { ...StyleSheet.absoluteFillObject, transformOrigin: 'left' },
  gap: { width: 3 },
});
