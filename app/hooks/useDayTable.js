import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { computeDays, mosqueDate } from '../../core/prayerTimes.js';
import { DAY_TABLE_DAYS } from '../../core/records.js';
import { useHubClient, useHubStatus } from './useHub';
import { useMosque } from './useMosque';
import { useNow } from './useNow';

/** Sends the hub its table of prayer times: on opening, on each new day of the mosque's, and after each change. */
export function useDayTable() {
  const hubClient = useHubClient();
  const { mosque } = useMosque();
  const { whyNot, refetch } = useHubStatus();
  const today = mosqueDate(mosque.timezone, useNow(60_000));
  const days = useMemo(() => computeDays(mosque, today, DAY_TABLE_DAYS), [mosque, today]);
  // A query rather than a command: it is sent once for each key, and again if it failed while the hub was away.
  return useQuery({
    queryKey: ['dayTable', mosque.id, mosque.hubId, mosque.revision, days],
    async queryFn() {
      await hubClient.putDayTable(mosque.revision, days);
      refetch();
      return today;
    },
    enabled: mosque.lat !== null && !whyNot('putDayTable'),
    staleTime: Infinity,
    gcTime: 0,
    retry: 2,
  });
}
