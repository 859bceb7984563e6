import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLiveHere } from '../redux/liveSlice';
import { playPreview } from '../utils/recordings/preview';
import { useApi } from './useApi';

/**
 * Plays one thing at a time on this device, until the screen is left. `play` takes `{ recording }` or a local
 * `{ file }`, with `startSec` and `endSec`. `preview` is null, or `{ id, positionSec, percentLoaded, error }`,
 * where `positionSec` is null until it sounds.
 */
export function usePreview() {
  const api = useApi();
  const isLiveHere = useSelector(selectIsLiveHere);
  const isAllowed = useIsFocused() && !isLiveHere;
  const [preview, setPreview] = useState(null);
  const running = useRef(null);

  const stop = useCallback(() => {
    running.current?.abort();
    setPreview(null);
  }, []);

  const play = useCallback(
    async ({ recording, file, startSec, endSec }) => {
      stop();
      if (!isAllowed) return;
      const { signal } = (running.current = new AbortController());
      const id = recording?.id;
      const show = (name, value) =>
        signal.aborted || setPreview((old) => (old?.[name] === value ? old : { ...old, [name]: value }));
      setPreview({ id, positionSec: null });
      try {
        const onProgress = (share) => show('percentLoaded', Math.floor(share * 100));
        const onPosition = (seconds) => show('positionSec', Math.floor(seconds));
        await playPreview(api, { recording, file, startSec, endSec, onProgress, onPosition, signal });
        if (!signal.aborted) stop();
      } catch (error) {
        if (!signal.aborted) setPreview({ id, error });
      }
    },
    [api, isAllowed, stop],
  );

  useEffect(() => (isAllowed ? stop : undefined), [isAllowed, stop]);

  return { preview, play, stop, isLiveHere };
}
