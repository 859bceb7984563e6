import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import Text from './Text';
import Touchable from './Touchable';

export default function Card({ title, onPress, style, children, ...props }) {
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
      {...props}
    >
      {title ? (
        <Text role="heading" aria-level={2} variant="heading" tone="accent">
          {title}
        </Text>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
});
