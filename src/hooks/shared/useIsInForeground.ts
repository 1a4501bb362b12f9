import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToAppState = (listener: () => void) => focusManager.subscribe(listener);

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}
