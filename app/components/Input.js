import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { allowSecondTap } from '../utils/doubleTap';
import { FieldError } from './Fact';
import Text from './Text';

/**
 * A text box with its label above and its error or hint below: Paper's floating label misbehaves in Arabic.
 * `ltr` is for what reads left to right in any language, such as addresses, codes and numbers.
 */
export default function Input({ label, hint, errorText, ltr, trailing, style, ...props }) {
  const { colors } = useTheme();
  const { isRTL } = useTranslation();
  const direction = { textAlign: isRTL ? 'right' : 'left', writingDirection: isRTL && !ltr ? 'rtl' : 'ltr' };
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={styles.line}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          aria-invalid={Boolean(errorText)}
          error={Boolean(errorText)}
          placeholderTextColor={colors.outline}
          outlineStyle={styles.outline}
          contentStyle={direction}
          style={[styles.input, props.multiline && styles.tall]}
          // A double tap selects a word.
          onPressIn={allowSecondTap}
          {...(ltr && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {trailing}
      </View>
      {errorText ? <FieldError>{errorText}</FieldError> : null}
      {hint && !errorText ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: { flex: 1, minWidth: 0, height: 52 },
  tall: { height: 120 },
  outline: { borderRadius: RADIUS.control },
});
