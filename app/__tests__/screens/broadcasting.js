// The broadcasting screens in a real navigator, over a scripted server and a snapshot that the test moves by hand.
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readStatus } from '../../../core/protocol/status.js';
import { PRAYERS } from '../../../core/records.js';
import Providers from '../../components/Providers';
import { MosqueContext } from '../../hooks/useMosque';
import { liveChanged } from '../../redux/liveSlice';
import { createStore } from '../../redux/store';
import ActivityLogScreen from '../../screens/ActivityLogScreen';
import AudienceScreen from '../../screens/AudienceScreen';
import CallScreen from '../../screens/CallScreen';
import HomeScreen from '../../screens/HomeScreen';
import LiveScreen from '../../screens/LiveScreen';
import MosquePickerScreen from '../../screens/MosquePickerScreen';
import { createQueryClient } from '../../utils/queryClient';

jest.mock('../../utils/live/startBroadcast', () => ({ prepareBroadcast() {} }));
jest.mock('../../utils/live/liveSession', () => ({
  ...jest.createMockFromModule('../../utils/live/liveSession'),
  dismissLive: jest.requireActual('../../utils/live/liveSession').dismissLive,
}));

const SCREENS = {
  Sections: HomeScreen,
  Live: LiveScreen,
  Audience: AudienceScreen,
  Call: CallScreen,
  ActivityLog: ActivityLogScreen,
  Picker: MosquePickerScreen,
};
const Stack = createStackNavigator();

export const MOSQUE = {
  id: 'm',
  name: 'Al-Noor',
  role: 'admin',
  perms: [],
  lat: 30.04,
  lng: 31.24,
  timezone: 'Africa/Cairo',
  calcMethod: 'Egypt',
  followerCount: 0,
  schedule: PRAYERS.map((prayer) => ({ prayer, autoPlay: true, recordingId: prayer })),
};

/** A Hub record, with the defaults that the server's own reader gives. */
export const hubWith = ({ online = true, hasSettings = true, lastSeen, ...status } = {}) => ({
  online,
  hasSettings,
  lastSeen,
  ...readStatus({
    mode: 'internet',
    broadcastState: 'idle',
    radioFrequencyMHz: 98.5,
    hardware: { speaker: 'real', radio: 'real', relays: 'none' },
    clockTrusted: true,
    ...status,
  }),
});

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const byId = (testID) => screen.getByTestId(testID);

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

/** `server.replies` is keyed by the path after the mosque's id, and `server.posts` collects `[path, body]`. */
export async function showScreen(route, { hub, mosque, live, replies, params } = {}) {
  const server = { replies: { hub: hubWith(hub), devices: [], recordings: [], ...replies }, posts: [] };
  global.fetch = async (url, { method, body }) => {
    const path = url.match(/\.org\/(?:mosques\/m\/)?(.*?)(\?(mosqueId=m)?)?$/)[1];
    if (method === 'POST') server.posts.push([path, JSON.parse(body)]);
    const reply = await (server.replies[path] ?? server.replies.hub);
    return { status: 200, text: async () => JSON.stringify(reply) };
  };
  const store = createStore({
    preferences: { language: 'en', serverUrl: 'https://mosque.example.org' },
    session: { token: 't', user: { id: 'me' }, mosqueId: MOSQUE.id },
  });
  store.dispatch(liveChanged({ ...live }));
  render(
    <Providers store={store} queryClient={createQueryClient()}>
      <MosqueContext.Provider value={{ ...MOSQUE, ...mosque }}>
        <NavigationContainer>
          <Stack.Navigator initialRouteName={route} screenOptions={{ headerShown: false, animation: 'none' }}>
            {Object.entries(SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} initialParams={params} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </MosqueContext.Provider>
    </Providers>,
  );
  await pass(100);
  return { server, changeLive: (change) => act(async () => store.dispatch(liveChanged(change))) };
}

beforeEach(() => {
  // A Thursday morning in Cairo, hours from any prayer.
  jest.useFakeTimers({ now: Date.parse('2027-01-07T06:00:00Z') });
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});
