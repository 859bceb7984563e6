import { useMemo } from 'react';
import { comingAdhan } from '../utils/adhans';
import { useCallAdhan } from './useCentral';
import { useHubStatus } from './useHub';
import { useMosque } from './useMosque';
import { useNow } from './useNow';

/**
 * The adhan that the speaker may be calling, as `{ kind, prayer, atMs }`, or null. Its kind is `waiting` for this
 * broadcast, `coming` during it, or `central`, whose time is that of the last mosque in the audience.
 */
export function useLiveAdhan({ to, waitingAdhan }) {
  const { mosque } = useMosque();
  const adhansDone = useHubStatus().hub?.adhansDone;
  const nowMs = useNow(60_000);
  const coming = useMemo(() => comingAdhan(mosque, adhansDone, nowMs), [mosque, adhansDone, nowMs]);
  const central = useCallAdhan(to);
  if (waitingAdhan && waitingAdhan !== central?.prayer) return { kind: 'waiting', prayer: waitingAdhan };
  if (central) return { kind: 'central', ...central };
  return coming && { kind: 'coming', ...coming };
}
