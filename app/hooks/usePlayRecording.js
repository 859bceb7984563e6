import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { isAdhanTime } from '../../core/prayerTimes.js';
import { useHubCommand } from './useHub';
import { useMosque } from './useMosque';

/** Plays a recording to the mosque, then opens Home for its progress and Stop. An adhan out of time waits in `held`. */
export function usePlayRecording() {
  const navigation = useNavigation();
  const { mosque } = useMosque();
  const [held, setHeld] = useState(null);
  const { mutate, reset, variables, isPending, error } = useHubCommand((hubClient, id) => hubClient.play(id));

  const send = useCallback(
    ({ id }) => {
      setHeld(null);
      mutate(id, { onSuccess: () => navigation.isFocused() && navigation.navigate('Home') });
    },
    [mutate, navigation],
  );

  const play = useCallback(
    (recording) => {
      // An early Maghrib adhan breaks a town's fast.
      if (recording.category === 'adhan' && !isAdhanTime(mosque, Date.now())) setHeld(recording);
      else send(recording);
    },
    [mosque, send],
  );

  const confirm = () => send(held);
  return {
    play,
    held,
    confirm,
    dismiss: () => setHeld(null),
    reset,
    recordingId: variables,
    isPending,
    error,
  };
}
