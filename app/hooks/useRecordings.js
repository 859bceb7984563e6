import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

export function useRecordings() {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useQuery({ queryKey: QUERY_KEYS.recordings(mosqueId), queryFn: () => api.listRecordings(mosqueId) });
}
