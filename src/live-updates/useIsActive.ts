import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsOffline } from '@/api/connection';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const getIsFocused = (): boolean => focusManager.isFocused();

/** Whether the app is in the foreground and online. An effect that depends on it runs again after each gap. */
export function useIsActive(): boolean {
  const isFocused = useSyncExternalStore(subscribeToFocus, getIsFocused);
  const isOffline = useIsOffline();
  return isFocused && !isOffline;
}
