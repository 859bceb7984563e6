import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { goLive } from '../utils/live/liveSession';
import { prepareBroadcast } from '../utils/live/startBroadcast';
import { useApi } from './useApi';
import { useHubStatus } from './useHub';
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

/** What the hub's status adds to the sender's snapshot: where this broadcast still sounds, and whether it can be heard. */
export function useLiveOutputs({ broadcastId, mode }) {
  const { hub } = useHubStatus();
  const outputs = hub?.online && hub.broadcast?.id === broadcastId ? hub.broadcast?.outputs : null;
  if (!outputs?.length) return { isOnRadio: mode === 'radio', isVolumeOff: false };
  return {
    isOnRadio: outputs.includes('radio'),
    isVolumeOff: outputs.every((output) => hub.volumes[output] === 0),
  };
}
