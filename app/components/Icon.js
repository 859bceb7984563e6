import Feather from '@expo/vector-icons/Feather';
import { useTheme } from 'react-native-paper';
import { TONE_ROLES } from '../constants/themes';
import { useTranslation } from '../hooks/useTranslation';

const POINTS_ALONG_TEXT = /^(arrow|chevron)-(left|right)$|^log-(in|out)$/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** A Feather icon. Name arrows as for English; they turn round in Arabic. */
export default function Icon({ name, size = 22, tone = 'plain', color }) {
  const { colors } = useTheme();
  const { isRTL } = useTranslation();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[TONE_ROLES[tone]]}
      style={isRTL && POINTS_ALONG_TEXT.test(name) && MIRRORED}
    />
  );
}
