// What stays on a phone, as docs/personal-data.md promises it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import fs from 'node:fs';
import path from 'node:path';
import { draftKept } from '../../redux/draftsSlice';
import { sessionExpired, signedIn, signedOut } from '../../redux/sessionSlice';
import { QUERY_KEYS } from '../../utils/queryClient';
import { startUp } from '../../utils/startUp';

jest.mock('expo-file-system', () => require('./recordings/phoneFiles'));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const USER = { id: 'yusuf', email: 'yusuf@example.org', displayName: 'Imam Yusuf' };
const FACTS = ['secret-token', USER.email, 'Hall fans', 'Friday sermon', 'take.m4a'];

function recordTake() {
  fs.mkdirSync(path.join(Paths.cache, 'Audio'), { recursive: true });
  fs.writeFileSync(path.join(Paths.cache, 'Audio/take.m4a'), '');
}

async function factsOnPhone() {
  await jest.advanceTimersByTimeAsync(5_000);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const everything = [stored, ...SecureStore.items, fs.readdirSync(Paths.cache, { recursive: true })].join();
  return FACTS.filter((fact) => everything.includes(fact));
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => fs.rmSync(Paths.cache, { recursive: true }));

test('an expired sign-in leaves the unsent work, and signing out leaves nothing', async () => {
  const onError = jest.fn();
  recordTake();
  const { store, queryClient } = await startUp(onError);
  expect(await factsOnPhone()).toEqual([]);

  function signInAndWork() {
    store.dispatch(signedIn({ token: 'secret-token', user: USER }));
    store.dispatch(draftKept({ id: 'fans', values: { name: 'Hall fans' } }));
    queryClient.setQueryData(QUERY_KEYS.recordings('m'), [{ title: 'Friday sermon' }]);
    recordTake();
  }
  signInAndWork();
  expect(await factsOnPhone()).toEqual(FACTS);
  store.dispatch(sessionExpired('secret-token'));
  expect(await factsOnPhone()).toEqual([USER.email, 'Hall fans', 'take.m4a']);

  signInAndWork();
  store.dispatch(signedOut());
  expect(await factsOnPhone()).toEqual([]);
  expect(onError).not.toHaveBeenCalled();
});
