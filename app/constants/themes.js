// Paper's Babel plugin does not know MD3DarkTheme, and importing it would bundle every component.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { FONT } from './fonts';

// Red means on air and nothing else, so warnings and errors are amber.
// Like a traffic light's, these colours are the same in every theme.
const SIGNALS = { onAir: '#C9252D', onOnAir: '#FFFFFF', offAir: '#FFB020', onOffAir: '#1F1A08' };

const PALETTES = {
  green: {
    background: '#062E27',
    surface: '#0C3F35',
    surfaceVariant: '#144E42',
    onSurface: '#F7F1E1',
    onSurfaceVariant: '#B3CDC0',
    outline: '#6B9989',
    outlineVariant: '#1D5A4C',
    primary: '#EBC878',
    onPrimary: '#1F1A08',
    primaryContainer: '#2F5538',
    success: '#8FE0B4',
    warning: '#FFBE78',
    warningContainer: '#43351A',
    onAirText: '#FFA6A0',
    headerTop: '#10594A',
    headerBottom: '#093A31',
    onHeader: '#F3D896',
  },
  dark: {
    background: '#101312',
    surface: '#1C211F',
    surfaceVariant: '#292F2C',
    onSurface: '#F2EEE3',
    onSurfaceVariant: '#AFB7B1',
    outline: '#79827C',
    outlineVariant: '#313835',
    primary: '#E6C372',
    onPrimary: '#1F1A08',
    primaryContainer: '#3A3522',
    success: '#86D9AB',
    warning: '#FFBE78',
    warningContainer: '#3B2A14',
    onAirText: '#FF9A94',
    headerTop: '#2A302D',
    headerBottom: '#171B19',
    onHeader: '#EFD28B',
  },
  light: {
    background: '#F6F2E7',
    surface: '#FFFFFF',
    surfaceVariant: '#EFEADB',
    onSurface: '#15261F',
    onSurfaceVariant: '#4F6159',
    outline: '#7A8981',
    outlineVariant: '#E0D9C5',
    primary: '#0B5A49',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCEDE3',
    success: '#14683F',
    warning: '#854700',
    warningContainer: '#FCE9C8',
    onAirText: '#B01E26',
    headerTop: '#126452',
    headerBottom: '#0A4538',
    onHeader: '#F8E3AC',
  },
};

const fonts = configureFonts({
  config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function toPaperTheme(palette, { dark }) {
  const raised = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.surface]));
  return {
    ...DefaultTheme,
    dark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      ...SIGNALS,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.onSurface,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onSurface,
      error: palette.warning,
      onError: palette.background,
      errorContainer: palette.warningContainer,
      onErrorContainer: palette.onSurface,
      inverseSurface: palette.onSurface,
      inverseOnSurface: palette.background,
      inversePrimary: palette.background,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      backdrop: 'rgba(0, 0, 0, 0.6)',
      elevation: { level0: 'transparent', ...raised },
    },
  };
}

export const THEMES = {
  green: toPaperTheme(PALETTES.green, { dark: true }),
  dark: toPaperTheme(PALETTES.dark, { dark: true }),
  light: toPaperTheme(PALETTES.light, { dark: false }),
};

/** The colour role behind each `tone` of Text and Icon. */
export const TONE_ROLES = {
  plain: 'onSurface',
  muted: 'onSurfaceVariant',
  accent: 'primary',
  success: 'success',
  warning: 'warning',
  onAir: 'onAirText',
};
