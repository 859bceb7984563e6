import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { comingAdhan } from '../utils/live/comingAdhan';
import { useMosque } from './useMosque';
import { useNow } from './useNow';

/** The adhan that waits for this broadcast, as `{ prayer, isWaiting }`, or may come to, as `{ prayer, atMs }`. */
export function useLiveAdhan() {
  const { mosque } = useMosque();
  const nowMs = useNow(60_000);
  const coming = useMemo(() => comingAdhan(mosque, nowMs), [mosque, nowMs]);
  const prayer = useSelector((state) => state.live.status.waitingAdhan);
  return prayer ? { prayer, isWaiting: true } : coming;
}
