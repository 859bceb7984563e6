import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS, REFRESH_MS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

/** Fetched when the screen comes into view, and kept fresh while it stays there. */
export function useRecordings() {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useQuery({
    queryKey: QUERY_KEYS.recordings(mosqueId),
    queryFn: () => api.listRecordings(mosqueId),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}
