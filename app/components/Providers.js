import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { THEMES } from '../constants/themes';
import { useTranslation } from '../hooks/useTranslation';
import { applyDirection, directionProps } from '../utils/direction';
import DoubleTapGuard from './DoubleTapGuard';
import Icon from './Icon';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function Appearance({ children }) {
  const theme = THEMES[useSelector((state) => state.preferences.theme)] ?? THEMES.green;
  const { language, isRTL } = useTranslation();
  const direction = directionProps(isRTL);
  useLayoutEffect(() => applyDirection(language), [language]);
  return (
    <View {...direction} style={[direction.style, styles.fill, { backgroundColor: theme.colors.background }]}>
      <DoubleTapGuard>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </DoubleTapGuard>
    </View>
  );
}

export default function Providers({ store, queryClient, children }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <Appearance>{children}</Appearance>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
