import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { accept, app, live, MOSQUE, settle } from '../live/harness';
import Button from '../../components/Button';
import Providers from '../../components/Providers';
import Screen from '../../components/Screen';
import { useLiveOpener } from '../../hooks/useLiveSession';
import { MosqueContext } from '../../hooks/useMosque';
import LiveScreen from '../../screens/LiveScreen';
import { phone } from '../live/fakePhone';

jest.mock('../../utils/defaultServer', () => ({ defaultServerUrl: () => 'https://mosque.test' }));

const Stack = createStackNavigator();

function Home() {
  const openLive = useLiveOpener();
  return (
    <Screen title="Home">
      <Button label="Go Live" onPress={() => openLive()} />
    </Screen>
  );
}

const during = (work) =>
  act(async () => {
    await work();
    await settle();
  });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await during(() => {});
}

async function openLive() {
  render(
    <Providers {...app}>
      <MosqueContext.Provider value={MOSQUE}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Sections" component={Home} />
            <Stack.Screen name="Live" component={LiveScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </MosqueContext.Provider>
    </Providers>,
  );
  await during(() => {});
  await press('Go Live');
}

test('a refused microphone is explained, with a way to Settings and back on air', async () => {
  phone.permissions.microphone = phone.answers.microphone = 'Denied';
  await openLive();
  expect(screen.getByText(/Going live needs the microphone/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permissions.microphone = 'Granted';
  await press('Try again');
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
  await during(accept);
  expect(screen.getByText('On air')).toBeOnTheScreen();
});

test('Expo Go is told what it needs, and offered no retry', async () => {
  phone.isExpoGo = true;
  await openLive();
  expect(screen.getByText(/needs a development build/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
  await press('Back to Home');
  expect(screen.getByRole('button', { name: 'Go Live' })).toBeOnTheScreen();
});

test('leaving the screen keeps the broadcast, and a failure elsewhere leads back to its cause', async () => {
  await openLive();
  await during(accept);
  await press('Back');
  expect(live().phase).toBe('onAir');
  expect(screen.getByTestId('on-air-bar')).toHaveTextContent(/On air/);

  await during(() => app.sockets[0].onclose());
  expect(screen.getByTestId('on-air-bar')).toHaveTextContent(/Off air\sNo connection/);
  await press(/Off air/);
  expect(app.sockets).toHaveLength(1);
  await press('Go live again');
  await during(accept);
  expect(app.sockets[1].messages[0].acknowledge).toBe(true);
});

test.each([
  ['Stop and play the adhan', false],
  ['Stop and skip it', true],
])('Stop asks about a waiting adhan: %s', async (choice, skipAdhan) => {
  await openLive();
  await during(accept);
  const [socket] = app.sockets;
  await during(() => socket.report({ waitingAdhan: 'maghrib' }));
  expect(screen.getByText('The Maghrib adhan is waiting')).toBeOnTheScreen();

  await press('Stop');
  expect(live().phase).toBe('onAir');
  await press(choice);
  expect(socket.messages.at(-1)).toMatchObject({ type: 'stop', skipAdhan });
});
