import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the server answered the last time it was asked. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
