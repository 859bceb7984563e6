import { useEffect } from 'react';
import { useDayTable } from '../hooks/useDayTable';
import { useDraftSender } from '../hooks/useDrafts';
import { useMosque } from '../hooks/useMosque';
import { setCrashMosque } from '../utils/crashReports';

function DayTableSender() {
  useDayTable();
  return null;
}

/** What runs whichever screen is open. It draws nothing, so its updates redraw nothing. */
export default function BackgroundWork() {
  const { mosqueId } = useMosque();
  useDraftSender();
  useEffect(() => {
    setCrashMosque(mosqueId ?? null);
  }, [mosqueId]);
  return mosqueId ? <DayTableSender /> : null;
}
