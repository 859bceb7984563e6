import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '../constants/layout';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { MosqueContext } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';
import Text from './Text';

/**
 * Its children are drawn at the app's root: a Formik form must be inside it, and navigation hooks outside.
 * `footer` stays in view while they scroll.
 */
export default function Dialog({
  visible,
  title,
  onDismiss,
  dismissable = true,
  footer,
  children,
  testID = 'dialog',
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const maxHeight = (height - keyboardHeight - insets.top - insets.bottom) * 0.9;
  const mosque = useContext(MosqueContext);
  const navigation = useContext(NavigationContext);
  // A browser's Back leaves the screen from under its dialog.
  useEffect(() => {
    if (visible && navigation?.isFocused()) return navigation.addListener('blur', () => onDismiss());
  }, [navigation, onDismiss, visible]);

  if (!visible) return null;
  return (
    <Portal>
      <MosqueContext.Provider value={mosque}>
        <Modal
          visible
          onDismiss={onDismiss}
          dismissable={dismissable}
          dismissableBackButton
          overlayAccessibilityLabel={t('common.dismiss')}
          style={[styles.backdrop, { paddingBottom: keyboardHeight }]}
          contentContainerStyle={styles.frame}
        >
          <View
            role="dialog"
            aria-label={title}
            testID={testID}
            style={[styles.sheet, { backgroundColor: colors.surface, maxHeight }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" aria-level={2} variant="heading" tone="accent">
                {title}
              </Text>
              {children}
            </ScrollView>
            {footer ? (
              <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
            ) : null}
          </View>
        </Modal>
      </MosqueContext.Provider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACE.lg },
  frame: { ...COLUMN, maxWidth: 440, borderRadius: RADIUS.card },
  sheet: { borderRadius: RADIUS.card, overflow: 'hidden' },
  body: { flexGrow: 0 },
  content: { padding: 20, gap: SPACE.md },
  footer: { paddingHorizontal: 20, paddingVertical: SPACE.sm, gap: SPACE.xs, borderTopWidth: 1 },
});
