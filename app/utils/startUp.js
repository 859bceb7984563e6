import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { AppState } from 'react-native';
import { FONT_FILES } from '../constants/fonts';
import { restoreStore } from '../redux/persistence';
import { createQueryClient, keepForOffline } from './queryClient';
import { deleteLocalFiles } from './recordings/localFile';

function followDevice(queryClient) {
  // NetInfo would otherwise probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => undefined);
  let wasConnected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (!isConnected) onlineManager.setOnline(false);
    queryClient.invalidateQueries();
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

function onChange(store, select, act) {
  let last = select(store.getState());
  store.subscribe(() => {
    if (select(store.getState()) === last) return;
    last = select(store.getState());
    act();
  });
}

/** Everything that the splash screen waits for. */
export async function startUp(reportError) {
  const queryClient = createQueryClient();
  const [store, wipeCache] = await Promise.all([
    restoreStore(reportError),
    keepForOffline(queryClient),
    // The system's font will do if these cannot be fetched.
    loadFonts(FONT_FILES).catch(reportError),
  ]);

  onChange(
    store,
    ({ session }) => session.token,
    () => {
      wipeCache().catch(reportError);
      onlineManager.setOnline(true);
    },
  );
  // A sign-in that has only expired keeps its user, and so its unsaved take.
  const deleteFiles = () => deleteLocalFiles().catch(reportError);
  onChange(store, ({ session }) => session.user?.id, deleteFiles);
  deleteFiles();
  followDevice(queryClient);
  return { store, queryClient };
}
