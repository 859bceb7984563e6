import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';

export const FONT_FILES = { Cairo_400Regular, Cairo_700Bold };
export const FONT = { regular: 'Cairo_400Regular', bold: 'Cairo_700Bold' };

// Arabic's marks and descenders are clipped by lines tighter than these.
export const TEXT_VARIANTS = {
  display: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 56, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 38 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 30 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 23 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 21 },
};
