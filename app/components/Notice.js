import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import Icon from './Icon';
import Text from './Text';

const ICONS = { warning: 'alert-triangle', info: 'info', success: 'check-circle' };

/** An inline message, from `text` or from an `error`. With neither, it draws nothing. Children are its buttons. */
export default function Notice({
  tone = 'warning',
  icon = ICONS[tone],
  title,
  text,
  error,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { refusalText } = useTranslation();
  const message = error ? refusalText(error) : text;
  if (!message && !title) return null;

  const isWarning = tone === 'warning';
  return (
    <View
      role={isWarning ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: isWarning ? colors.warningContainer : colors.surfaceVariant },
      ]}
      {...props}
    >
      <View style={styles.message}>
        <View style={styles.icon}>
          <Icon name={icon} size={20} tone={tone === 'info' ? 'accent' : tone} />
        </View>
        <View style={styles.words}>
          {title ? <Text bold>{title}</Text> : null}
          {message ? <Text>{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.control },
  message: { flexDirection: 'row', gap: SPACE.md },
  icon: { paddingTop: 3 },
  words: { flex: 1 },
});
