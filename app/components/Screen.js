import { useIsFocused, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../constants/layout';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import Header from './Header';
import OnAirBar from './live/OnAirBar';
import OfflineBanner from './OfflineBanner';

/** The padded column of a screen. Give it to a list as `contentContainerStyle`. */
export const SCREEN_CONTENT = { ...COLUMN, flexGrow: 1, padding: SPACE.lg, gap: SPACE.md };

/** The frame of every screen. `footer` stays in view; `scroll={false}` is for a screen that brings its own list. */
export default function Screen({ title, action, isFirst, footer, scroll = true, testID, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const route = useRoute();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  // Live says for itself that it is on air, and whose link is down.
  const hasBanners = isFocused && route.name !== 'Live';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android reports a closed keyboard as covering the height of the system's bars (react-native#52596).
      enabled={Platform.OS !== 'android' || isKeyboardOpen}
      testID={testID}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <Header title={title} action={action} isFirst={isFirst} />
      {hasBanners && <OfflineBanner />}
      {hasBanners && <OnAirBar />}
      {scroll ? (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={SCREEN_CONTENT}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.footerEdge, { borderColor: colors.outlineVariant }]}
          contentContainerStyle={styles.footer}
        >
          {footer}
        </ScrollView>
      ) : null}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footerEdge: { flexGrow: 0, maxHeight: '70%', borderTopWidth: 1 },
  footer: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
});
