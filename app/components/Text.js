import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT, TEXT_VARIANTS } from '../constants/fonts';
import { TONE_ROLES } from '../constants/themes';
import { useTranslation } from '../hooks/useTranslation';
import { textDirection } from '../utils/direction';

/** Starts at the reading edge of the app's language, whichever script the text itself is in. */
export default function Text({ variant = 'body', tone = 'plain', color, bold, center, style, ...props }) {
  const { colors } = useTheme();
  const { isRTL } = useTranslation();
  return (
    <NativeText
      style={[
        TEXT_VARIANTS[variant],
        textDirection(isRTL),
        { color: color ?? colors[TONE_ROLES[tone]] },
        bold && { fontFamily: FONT.bold },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
