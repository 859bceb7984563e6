import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in ms, renewed on each whole `stepMs` of the clock, and on waking since timers stop in the background. */
export function useNow(stepMs = 1000) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    let timer;
    const wait = () => (timer = setTimeout(tick, stepMs - (Date.now() % stepMs)));
    function tick() {
      clearTimeout(timer);
      setNowMs(Date.now());
      wait();
    }
    wait();
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      waking?.remove();
    };
  }, [stepMs]);
  return nowMs;
}
