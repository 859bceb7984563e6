import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLiveHere } from '../redux/liveSlice';
import { callAdhan } from '../utils/adhans';
import { QUERY_KEYS, REFRESH_MS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useHubStatus } from './useHub';
import { useMosque } from './useMosque';
import { useNow } from './useNow';

const followersKey = (mosqueId) => ['followers', mosqueId];

/** A city's list is hundreds of kilobytes, on the link that also carries the voice. */
const callPollMs = (call) => Math.max(3_000, 3 * (call?.mosques.length ?? 0));

/** Whether this user chooses an audience before going live or playing. */
export function useIsCaller() {
  const { mosque, can } = useMosque();
  return mosque.followerCount > 0 && can('central');
}

export function useFollowers(options) {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useQuery({
    queryKey: followersKey(mosqueId),
    queryFn: () => api.listFollowers(mosqueId),
    refetchInterval: useIsFocused() && REFRESH_MS,
    // Yesterday's list would give the wrong hubs and times.
    gcTime: REFRESH_MS,
    ...options,
  });
}

/** Those of `followers` that a call reaches. `to` is 'all' or their ids. */
export function audienceOf(followers, to) {
  if (to === 'all') return followers;
  const ids = new Set(to);
  return followers.filter(({ id }) => ids.has(id));
}

/** `callAdhan` for a call to `to`, and null without one. */
export function useCallAdhan(to) {
  const { mosque } = useMosque();
  // Not refreshed from here: a town's list is large, and the link is needed for the voice.
  const { data } = useFollowers({ enabled: Boolean(to), staleTime: Infinity, refetchInterval: false });
  const nowMs = useNow(60_000);
  return useMemo(
    () => (to && data && callAdhan(mosque, audienceOf(data, to), nowMs)) || null,
    [mosque, data, to, nowMs],
  );
}

export function useCall(broadcastId) {
  const api = useApi();
  const { mosqueId } = useMosque();
  const { hub } = useHubStatus();
  const isLiveHere = useSelector(
    (state) => selectIsLiveHere(state) && state.live.broadcastId === broadcastId,
  );
  // Between a break and its continuing, the server says that the call is over.
  const heldId = hub?.error?.continuable ? hub.error.broadcastId : hub?.broadcast?.id;
  const mayGoOn = isLiveHere || heldId === broadcastId;
  return useQuery({
    queryKey: ['call', mosqueId, broadcastId],
    queryFn: () => api.getCall(mosqueId, broadcastId),
    refetchInterval: ({ state }) => (mayGoOn || state.data?.running !== false) && callPollMs(state.data),
    // An old list must never pass for the present.
    gcTime: 0,
  });
}

/** A mutation over `change(api, mosqueId, argument)`, after which the mosque's links are read again. */
export function useLinkChange(change) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mosqueId } = useMosque();
  const reread = (queryKey) => queryClient.invalidateQueries({ queryKey });
  return useMutation({
    mutationFn: (argument) => change(api, mosqueId, argument),
    onSuccess: () => Promise.all([QUERY_KEYS.mosques, followersKey(mosqueId)].map(reread)),
  });
}
