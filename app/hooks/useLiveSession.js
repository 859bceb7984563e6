import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { goLive } from '../utils/live/liveSession';
import { prepareBroadcast } from '../utils/live/startBroadcast';
import { useApi } from './useApi';
import { useMosque } from './useMosque';

/** Returns `start({ errorAt, to, skipAdhan })`, which goes live in the open mosque unless this device already is. */
export function useGoLive() {
  const store = useStore();
  const queryClient = useQueryClient();
  const api = useApi();
  const { mosque } = useMosque();
  useEffect(prepareBroadcast, []);
  return (options) => goLive({ store, queryClient, api, mosque, ...options });
}

/** As `useGoLive`, and opens the Live screen. */
export function useLiveOpener() {
  const start = useGoLive();
  const navigation = useNavigation();
  return (options) => {
    start(options);
    navigation.navigate('Live');
  };
}
