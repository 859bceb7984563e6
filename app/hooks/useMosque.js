import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { can } from '../../core/permissions.js';
import { selectIsLiveHere } from '../redux/liveSlice';
import { QUERY_KEYS, REFRESH_MS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useOnline } from './useOnline';

const OFFLINE_RETRY_MS = 5_000;

/** The user's mosques. Refreshing them brings in changed permissions and settings, and finds a lost server again. */
export function useMosques() {
  const api = useApi();
  // A timetable makes the reply large enough to crowd a voice out of a thin link.
  const onlineMs = useSelector(selectIsLiveHere) ? false : REFRESH_MS;
  return useQuery({
    queryKey: QUERY_KEYS.mosques,
    queryFn: () => api.listMosques(),
    enabled: Boolean(api?.token),
    refetchInterval: useOnline() ? onlineMs : OFFLINE_RETRY_MS,
  });
}

/** The open mosque's record. The screens inside a mosque are mounted only while there is one. */
export const MosqueContext = createContext(null);

export function useMosque() {
  const mosque = useContext(MosqueContext);
  const user = useSelector((state) => state.session.user);
  return useMemo(() => {
    const member = mosque && { userId: user?.id, role: mosque.role, perms: mosque.perms };
    return { mosque, mosqueId: mosque?.id, user, member, can: (permission) => can(member, permission) };
  }, [mosque, user]);
}
