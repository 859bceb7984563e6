import { useEffect } from 'react';

/** While `when` is true, the browser asks before the tab is closed or reloaded. */
export function useCloseWarning(when) {
  useEffect(() => {
    if (!when) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);
}
