import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { QUERY_KEYS } from '../utils/queryClient';
import { createSaver } from '../utils/recordings/save';
import { isCancellation } from '../utils/recordings/transfer';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

/** Returns a function that changes the cached library ahead of any refresh still on its way. */
export function useLibraryUpdate() {
  const queryClient = useQueryClient();
  const queryKey = QUERY_KEYS.recordings(useMosque().mosqueId);
  return async (change) => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (recordings) => recordings && change(recordings));
  };
}

const withRecording = (recordings, saved) =>
  recordings.some(({ id }) => id === saved.id)
    ? recordings.map((old) => (old.id === saved.id ? saved : old))
    : [saved, ...recordings];

/** `percentSent` is null unless a file is on its way. Leaving the editor cancels the upload. */
export function useSaveRecording(recording, onSaved) {
  const api = useApi();
  const { mosqueId, user } = useMosque();
  const updateLibrary = useLibraryUpdate();
  const [percent, setPercent] = useState(0);
  const running = useRef(null);
  const saveNow = useMemo(
    () => createSaver({ api, mosqueId, userId: user.id, recording }),
    [api, mosqueId, user.id, recording],
  );
  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn({ details, file }) {
      const { signal } = (running.current = new AbortController());
      setPercent(0);
      return saveNow({ details, file, signal, onProgress: (share) => setPercent(Math.floor(share * 100)) });
    },
    async onSuccess(saved) {
      await updateLibrary((recordings) => withRecording(recordings, saved));
      onSaved(saved);
    },
  });
  useEffect(() => () => running.current?.abort(), []);

  return {
    save: mutate,
    reset,
    cancel: () => running.current?.abort(),
    isPending,
    percentSent: isPending && variables.file ? percent : null,
    error: isCancellation(error) ? null : error,
  };
}
