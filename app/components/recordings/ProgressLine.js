import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import Row from '../Row';
import Text from '../Text';

/** A bar filled to `percent`, under its `label` and a `figure`. */
export default function ProgressLine({ percent, label, figure, testID }) {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={styles.line}>
      <Row>
        <Text variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" tone="accent">
          {figure}
        </Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        style={[styles.track, { backgroundColor: colors.outlineVariant }]}
      >
        <View style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACE.xs },
  label: { flex: 1 },
  track: { height: 6, flexDirection: 'row', borderRadius: RADIUS.round, overflow: 'hidden' },
});
