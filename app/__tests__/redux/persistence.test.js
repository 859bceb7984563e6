import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { draftKept } from '../../redux/draftsSlice';
import { restoreStore } from '../../redux/persistence';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { mosqueChosen, sessionExpired, signedIn, signedOut } from '../../redux/sessionSlice';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const imam = { token: 'secret-token', user: { id: 'imam', email: 'imam@example.org' } };
const draft = { id: 'm', kind: 'settings', mosqueId: 'm', values: { lat: 30 } };
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function restartAfter(...actions) {
  const store = await restoreStore(console.error);
  actions.forEach(store.dispatch);
  await new Promise((resolve) => setTimeout(resolve));
  return (await restoreStore(console.error)).getState();
}

const working = [preferencesChanged({ theme: 'light' }), signedIn(imam), mosqueChosen('m'), draftKept(draft)];

beforeEach(() => AsyncStorage.clear());

test('the sign-in, the theme and drafts survive a restart, with the token in the keychain alone', async () => {
  expect(await restartAfter(...working)).toMatchObject({
    preferences: { theme: 'light' },
    session: { ...imam, mosqueId: 'm' },
    drafts: { byId: { m: draft } },
  });
  expect(await everythingStored()).not.toContain(imam.token);
});

test('signing out leaves only the preferences', async () => {
  const state = await restartAfter(...working, signedOut());
  expect(state).toMatchObject({ preferences: { theme: 'light' }, session: { token: null, user: null } });
  expect(await everythingStored()).not.toMatch(/imam|lat/);
  expect(await SecureStore.getItemAsync('mosque-broadcast.token')).toBeNull();
});

test('drafts outlast an expired session for their owner, and for nobody else', async () => {
  const expiry = [...working, sessionExpired(imam.token)];
  expect((await restartAfter(...expiry, signedIn(imam))).drafts.byId).toHaveProperty('m');
  expect(
    (await restartAfter(...expiry, signedIn({ token: 't', user: { id: 'other' } }))).drafts.byId,
  ).toEqual({});
});

test('a late refusal of an older token does not end the new session', async () => {
  expect((await restartAfter(signedIn(imam), sessionExpired('older'))).session.token).toBe(imam.token);
});

test('a token left in the keychain by an uninstalled app is no sign-in', async () => {
  await SecureStore.setItemAsync('mosque-broadcast.token', 'left-over');
  expect((await restartAfter()).session.token).toBeNull();
});

test('version 1 of the stored format opens, and a damaged value does not stop the app', async () => {
  await AsyncStorage.setItem('mosque-broadcast.preferences', '{"version":1,"value":{"language":"ar"}}');
  await AsyncStorage.setItem('mosque-broadcast.drafts', '{"version":1,"val');
  expect(await restartAfter()).toMatchObject({
    preferences: { language: 'ar', theme: 'green' },
    drafts: { byId: {} },
  });
});
