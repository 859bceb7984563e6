import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createTimetableClient } from '../../client/timetable.js';
import { pickTimetable } from '../utils/pickTimetable';
import { QUERY_KEYS, storeRecord } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

const useClient = () => createTimetableClient(useApi(), useMosque().mosqueId);

function useMosqueChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (saved) => storeRecord(queryClient, QUERY_KEYS.mosques, saved),
  });
}

export function useRemoveTimetable() {
  return useMosqueChange(useClient().remove);
}

/** One import, from choosing a file or pasting rows, through the preview and its columns, to saving. */
export function useTimetableImport() {
  const client = useClient();
  const [source, setSource] = useState(null);
  // A refusal may bring the columns too, so that a wrong choice can be mended.
  const [layout, setLayout] = useState(null);
  const save = useMosqueChange(() => client.save(source));
  const preview = useMutation({
    mutationFn: client.preview,
    onSettled: (data, error) => (data ?? error.params)?.columns && setLayout(data ?? error.params),
  });

  function read(newSource) {
    setSource(newSource);
    save.reset();
    preview.mutate(newSource);
  }

  const pick = useMutation({
    mutationFn: pickTimetable,
    onSuccess: (file) => file !== null && read({ file }),
  });

  return {
    columns: layout?.columns,
    chosen: { ...layout?.chosen, ...source?.columns },
    preview: preview.data,
    isReading: preview.isPending,
    error: save.error ?? pick.error ?? preview.error,
    save,
    pickFile: () => pick.mutate(),
    readText(text) {
      pick.reset();
      read({ text });
    },
    chooseColumn: (prayer, index) => read({ ...source, columns: { ...source.columns, [prayer]: index } }),
  };
}
