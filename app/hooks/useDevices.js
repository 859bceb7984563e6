import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS, REFRESH_MS } from '../utils/queryClient';
import { useApi } from './useApi';
import { useHubCommand, useHubStatus } from './useHub';
import { useMosque } from './useMosque';
import { useTranslation } from './useTranslation';

export function useDevices() {
  const api = useApi();
  const { mosqueId } = useMosque();
  return useQuery({
    queryKey: QUERY_KEYS.devices(mosqueId),
    queryFn: () => api.listDevices(mosqueId),
    refetchInterval: REFRESH_MS,
  });
}

/** One device's manual switch, which moves only when the hub confirms. */
export function useDeviceSwitch(device) {
  const { t } = useTranslation();
  const { hub, lastChannels, whyNot } = useHubStatus();
  const command = useHubCommand((hubClient, on) => hubClient.setDevice(device.relayChannel, on));
  const reported = lastChannels?.[device.relayChannel];
  const isKnown = Boolean(hub?.online) && reported !== undefined;
  const isOn = reported ?? Boolean(device.isOn);
  const reason = whyNot('setDevice');
  return {
    isOn,
    isKnown,
    stateText: t(isKnown ? `automation.${isOn ? 'on' : 'off'}` : 'automation.unknown'),
    // The hub may be back since the last poll, so the tap is tried, and answered either way.
    isDisabled: Boolean(reason) && reason !== 'hub_unreachable',
    isSwitching: command.isPending,
    error: command.error,
    toggle: () => command.mutate(!isOn),
  };
}
