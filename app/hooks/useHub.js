import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';
import { createHubClient } from '../../client/hub.js';
import { whyNot } from '../../core/broadcastState.js';
import { pollIntervalMs, STATUS_LIFETIME_MS } from '../utils/hubStatus';
import { QUERY_KEYS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';
import { useOnline } from './useOnline';

// A refusal describes one moment. Left on the screen, "Hub unreachable" would outlive its truth.
const REFUSAL_SHOWN_MS = 20_000;

export function useHubClient() {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useMemo(() => api && mosqueId && createHubClient(api, mosqueId), [api, mosqueId]);
}

function useIsFresh(receivedAtMs) {
  const [, recheck] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(recheck, receivedAtMs + STATUS_LIFETIME_MS - Date.now() + 50);
    return () => clearTimeout(timer);
  }, [receivedAtMs]);
  return Date.now() - receivedAtMs < STATUS_LIFETIME_MS;
}

/**
 * `hub` is null unless the server has just told us; when `hub.online` is false only its `lastSeen` and
 * `hasSettings` hold.
 * `whyNot(command, args)` is the refusal code that disables a control, or null.
 */
export function useHubStatus() {
  const hubClient = useHubClient();
  const { mosqueId, member } = useMosque();
  const isOnline = useOnline();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: QUERY_KEYS.hub(mosqueId),
    queryFn: () => hubClient.getStatus(),
    enabled: Boolean(hubClient),
    staleTime: 500,
    refetchInterval: (query) => pollIntervalMs(query.state.data),
    // Also draws again when a fetch starts, as on waking, when the timer above may not have run.
    notifyOnChangeProps: 'all',
  });
  const isFresh = useIsFresh(dataUpdatedAt);
  const hub = isOnline && isFresh && !error ? data : null;

  function whyNotNow(command, args) {
    const reason = whyNot(command, hub, member, args);
    if (hub || reason !== 'hub_unreachable') return reason;
    return isOnline ? (error?.code ?? 'checking') : 'no_connection';
  }

  const isChecking = !hub && isOnline && !error;
  return {
    hub,
    isChecking,
    lastChannels: data?.channels,
    receivedAtMs: dataUpdatedAt,
    error,
    refetch,
    whyNot: whyNotNow,
  };
}

/** A mutation over `send(hubClient, argument)`. The status changes only to what the hub answers. */
export function useHubCommand(send, options) {
  const hubClient = useHubClient();
  const queryClient = useQueryClient();
  const queryKey = QUERY_KEYS.hub(useMosque().mosqueId);
  const command = useMutation({
    ...options,
    mutationFn: (argument) => send(hubClient, argument),
    async onSuccess(hub) {
      // A poll that left before the command would bring the old state back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, hub);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });

  const { error, reset } = command;
  useEffect(() => {
    const timer = error && setTimeout(reset, REFUSAL_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [error, reset]);
  return command;
}
