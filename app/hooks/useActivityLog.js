import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

const POLL_MS = 5_000;
const logKey = (mosqueId) => ['log', mosqueId];

/** The log in pages, newest first. A refresh fetches every loaded page, so only a lone first page is polled. */
export function useActivityLog() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mosqueId } = useMosque();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: logKey(mosqueId),
    queryFn: ({ pageParam }) => api.getLog(mosqueId, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    enabled: isFocused,
    refetchInterval: ({ state }) => !(state.data?.pages.length > 1) && POLL_MS,
  });

  const dropOlderPages = useCallback(() => {
    queryClient.setQueryData(
      logKey(mosqueId),
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
  }, [queryClient, mosqueId]);
  useEffect(() => (isFocused ? dropOlderPages : undefined), [isFocused, dropOlderPages]);

  function refresh() {
    dropOlderPages();
    return query.refetch();
  }

  return { query, refresh };
}
