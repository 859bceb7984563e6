import { useEffect, useState } from 'react';

/** The time in ms, renewed on each whole `stepMs` of the clock. */
export function useNow(stepMs = 1000) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), stepMs - (Date.now() % stepMs) + 1);
    return () => clearTimeout(timer);
  }, [nowMs, stepMs]);
  return nowMs;
}
