import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { isAdhanTime } from '../../core/prayerTimes.js';
import { dismissLive } from '../utils/live/liveSession';
import { useIsCaller } from './useCentral';
import { useHubCommand } from './useHub';
import { useMosque } from './useMosque';

/**
 * `play` plays a recording, then opens Home for its progress and Stop. At a centre it first asks who will hear, and an
 * adhan out of time waits in `held`. `send(recording, { to, skipAdhan })` asks nothing.
 */
export function usePlayRecording() {
  const navigation = useNavigation();
  const store = useStore();
  const { mosque } = useMosque();
  const isCaller = useIsCaller();
  const [held, setHeld] = useState(null);
  const { mutate, reset, variables, isPending, error } = useHubCommand((hubClient, { id, call }) =>
    hubClient.play(id, call),
  );

  const send = useCallback(
    ({ id }, call) => {
      function onSuccess() {
        dismissLive(store);
        if (navigation.isFocused()) navigation.navigate('Sections', { screen: 'Home' }, { pop: true });
      }
      setHeld(null);
      mutate({ id, call }, { onSuccess });
    },
    [mutate, navigation, store],
  );

  const play = useCallback(
    (recording) => {
      if (isCaller) navigation.navigate('Audience', { recordingId: recording.id });
      // An early Maghrib adhan breaks a town's fast.
      else if (recording.category === 'adhan' && !isAdhanTime(mosque, Date.now())) setHeld(recording);
      else send(recording);
    },
    [isCaller, mosque, navigation, send],
  );

  return {
    play,
    send,
    held,
    confirm: () => send(held),
    dismiss: () => setHeld(null),
    reset,
    recordingId: variables?.id,
    isPending,
    error,
  };
}
