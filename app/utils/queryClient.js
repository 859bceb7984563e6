import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, notifyManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { parseCache, STORAGE_VERSION, storageKey } from './storage';

export const QUERY_KEYS = {
  mosques: ['mosques'],
  hub: (mosqueId) => ['hub', mosqueId],
  recordings: (mosqueId) => ['recordings', mosqueId],
  devices: (mosqueId) => ['devices', mosqueId],
  invites: (mosqueId) => ['invites', mosqueId],
};

/** How soon another user's change to a mosque shows on a phone that stays open. */
export const REFRESH_MS = 15_000;

// The hub's status is not among these: an old one must never pass for the present.
const KEPT_FOR_OFFLINE = ['mosques', 'recordings', 'devices'];

export function createQueryClient() {
  // "Online" means that the server answers. A phone can have Wi-Fi without that, and a laptop the reverse.
  function noteFailure({ code }, { queryKey }) {
    if (code === 'no_connection') onlineManager.setOnline(false);
    if (code === 'not_a_member' && queryKey[0] !== 'mosques')
      client.invalidateQueries({ queryKey: QUERY_KEYS.mosques });
  }
  // Were the answer that proved the connection fetched again, one failing route would start an endless round.
  const refetchOnReconnect = ({ state }) => Date.now() - state.dataUpdatedAt > 2_000;
  const client = new QueryClient({
    queryCache: new QueryCache({ onSuccess: () => onlineManager.setOnline(true), onError: noteFailure }),
    mutationCache: new MutationCache({
      onError(error) {
        if (['no_connection', 'not_permitted', 'not_a_member'].includes(error.code)) {
          client.invalidateQueries({ queryKey: QUERY_KEYS.mosques });
        }
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect, retry: false, gcTime: Infinity },
      // In any other mode, a command given offline would wait and run later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return client;
}

/** Fills the cache from the phone's storage and keeps that up to date. Returns a function that wipes both. */
export async function keepForOffline(queryClient) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKey('cache'),
    deserialize: parseCache,
  });
  const options = { queryClient, persister, buster: String(STORAGE_VERSION) };
  // The library throws a damaged cache away before it rejects, and the server fills it again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        KEPT_FOR_OFFLINE.includes(queryKey[0]) && state.data !== undefined,
    },
  });
  return () => {
    queryClient.clear();
    return persister.removeClient();
  };
}

/** Puts a record that the server just confirmed into its cached list, ahead of any refresh still on its way. */
export async function storeRecord(queryClient, queryKey, record) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (records = []) =>
    records.some(({ id }) => id === record.id)
      ? records.map((old) => (old.id === record.id ? { ...old, ...record } : old))
      : [...records, record],
  );
  queryClient.invalidateQueries({ queryKey });
  // Screens hear of it a tick later. A draft dropped before then would let the old record flash up.
  await new Promise((resolve) => notifyManager.schedule(resolve));
}
