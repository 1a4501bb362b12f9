import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/shared/useIsInForeground';
import { useServices } from '@/services/ServicesContext';
import type { DisplayService } from '@/services/types';

// A device may refuse either call, and the QR code is still usable without it.
function setDisplayMode(display: DisplayService, isBright: boolean): void {
  void Promise.allSettled([display.setKeepAwake(isBright), display.setFullBrightness(isBright)]);
}

/** Keeps the display awake and at full brightness while the calling screen is visible. */
export function useBrightScreen(): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    setDisplayMode(display, true);
    return () => setDisplayMode(display, false);
  }, [display, isFocused, isInForeground]);
}
