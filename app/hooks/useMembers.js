import { useIsFocused } from '@react-navigation/native';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { mosqueLeft } from '../redux/sessionSlice';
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

/**
 * `send` takes `{ role }`, `{ grant }` or `{ withdraw }`, or null to remove `target`. It names only what was touched, so
 * it undoes nobody else's change, and several may be `pending` at once. The list shows what the server confirmed.
 */
export function useMemberChange({ userId }) {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { mosqueId, user } = useMosque();
  const [error, setError] = useState(null);
  const queryKey = membersKey(mosqueId);
  const mutationKey = [...queryKey, userId];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (change) =>
      change ? api.changeMember(mosqueId, userId, change) : api.removeMember(mosqueId, userId),
    onMutate: () => setError(null),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (members) =>
        members?.map((old) => (old.userId === userId ? saved : old)).filter(Boolean),
      );
      if (userId !== user.id) return;
      if (!saved) dispatch(mosqueLeft(mosqueId));
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.mosques });
    },
    onError: (refusal) => setError(refusal),
    // Replies may overtake each other.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const pending = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return { send: mutate, pending, error, forgetError: () => setError(null) };
}
