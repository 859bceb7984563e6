import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

const POLL_MS = 5_000;
const logKey = (mosqueId) => ['log', mosqueId];
const idsOf = ({ entries }) => entries.map(({ id }) => id).join();

/** The log in pages, newest first. */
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
  });

  // A refetch asks for every loaded page, so only the first is polled, and the rest follow when it has changed.
  useQuery({
    queryKey: ['logWatch', mosqueId],
    async queryFn() {
      const newest = idsOf(await api.getLog(mosqueId));
      if (newest !== idsOf(query.data.pages[0])) await query.refetch({ cancelRefetch: false });
      return newest;
    },
    enabled: isFocused && Boolean(query.data),
    refetchInterval: POLL_MS,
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
