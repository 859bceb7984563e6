import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import Screen from '../../components/Screen';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => false, useRoute: () => ({}) }));
jest.mock('react-native-paper', () => ({ useTheme: () => ({ colors: {} }) }));
jest.mock('../../components/Header', () => () => null);
jest.mock('../../components/OfflineBanner', () => () => null);
jest.mock('../../components/live/OnAirBar', () => () => null);

test("Android's keyboard is kept clear of, and leaves no strip when it closes", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<Screen testID="screen" />);
  const frame = () => screen.getByTestId('screen');
  const report = (name, endCoordinates) => act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
  fireEvent(frame(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });

  await report('keyboardDidShow', { screenY: 500, height: 276 });
  expect(frame()).toHaveStyle({ paddingBottom: 300 });
  // The window's height less the system's bars.
  await report('keyboardDidHide', { screenY: 728, height: 0 });
  expect(frame()).toHaveStyle({ paddingBottom: 0 });
});
