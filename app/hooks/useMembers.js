import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { mosqueChosen } from '../redux/sessionSlice';
import { QUERY_KEYS, REFRESH_MS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

const membersKey = (mosqueId) => ['members', mosqueId];

export function useMembers() {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useQuery({
    queryKey: membersKey(mosqueId),
    queryFn: () => api.listMembers(mosqueId),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}

/** A mutation that takes `{ role, perms }`, or null to remove `target`. The list shows only what the server confirmed. */
export function useMemberChange(target) {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { mosqueId, user } = useMosque();
  const { userId } = target;
  const queryKey = membersKey(mosqueId);
  return useMutation({
    mutationFn: (grant) =>
      grant ? api.saveMember(mosqueId, { userId, ...grant }) : api.removeMember(mosqueId, userId),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (members) =>
        members?.map((old) => (old.userId === userId ? saved : old)).filter(Boolean),
      );
      if (userId !== user.id) return;
      if (!saved) dispatch(mosqueChosen(null));
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.mosques });
    },
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
