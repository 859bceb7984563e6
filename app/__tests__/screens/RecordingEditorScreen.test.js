// What the editor sends from a phone, whose picker, player and uploads differ from a browser's.
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import Providers from '../../components/Providers';
import { MosqueContext } from '../../hooks/useMosque';
import { createStore } from '../../redux/store';
import RecordingEditorScreen from '../../screens/RecordingEditorScreen';
import { createQueryClient } from '../../utils/queryClient';
import { transfer } from '../../utils/recordings/transfer';

jest.mock('../../components/live/OnAirBar', () => () => null);
jest.mock('../../utils/recordings/recorder', () => ({}));
jest.mock('../../utils/recordings/transfer', () => ({
  isCancellation: () => false,
  transfer: jest.fn(async () => ({ status: 413, responseText: '{"code":"file_too_long"}' })),
}));
jest.mock('../../utils/recordings/localFile', () => ({
  readBytes: async (file, from) => Buffer.from('\0\0\0 ftypM4A mp42').subarray(from),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cache/a.m4a', name: 'خطبة.m4a', size: 1e6 }] }),
}));
jest.mock('expo-av', () => ({
  Audio: {
    Sound: {
      createAsync: async () => ({ sound: { unloadAsync() {} }, status: { durationMillis: 525_200 } }),
    },
  },
}));

const Stack = createStackNavigator();
const PATIENCE = { timeout: 20_000 };

test("the file goes last, by its URI, and the phone's estimate of its length is not sent as a trim", async () => {
  global.FormData = PhoneFormData;
  global.fetch = async () => ({ status: 200, text: async () => '[]' });
  const store = createStore({
    preferences: { language: 'en', serverUrl: 'https://mosque.example.org' },
    session: { token: 'secret', user: { id: 'me' } },
  });
  render(
    <Providers store={store} queryClient={createQueryClient()}>
      <MosqueContext.Provider value={{ id: 'm', role: 'admin', perms: [] }}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Editor"
              component={RecordingEditorScreen}
              initialParams={{ category: 'sermon' }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </MosqueContext.Provider>
    </Providers>,
  );
  fireEvent.press(screen.getByTestId('choose-file'));
  fireEvent(await screen.findByTestId('handle-trimStartSec', {}, PATIENCE), 'valueChange', 12);
  await screen.findByText('8:33 of 8:45 will play', {}, PATIENCE);
  fireEvent.press(screen.getByTestId('save'));
  await waitFor(() => screen.getByText('The recording is longer than 3 hours'), PATIENCE);

  const [{ url, headers, body }] = transfer.mock.calls[0];
  expect([url, headers.Authorization]).toEqual(['https://mosque.example.org/recordings', 'Bearer secret']);
  expect(body.getParts().map(({ fieldName, string, uri }) => [fieldName, string ?? uri])).toEqual([
    ['mosqueId', 'm'],
    ['title', 'خطبة'],
    ['category', 'sermon'],
    ['trimStartSec', '12'],
    ['file', 'file:///cache/a.m4a'],
  ]);
});
