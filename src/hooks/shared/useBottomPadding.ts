import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_CLEARANCE } from '@/theme/dimensions';

/** Returns the padding that keeps the end of a list clear of the home indicator and the tab bar. */
export function useBottomPadding({ hasTabBar = false }: { hasTabBar?: boolean } = {}): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + spacing[6] + (hasTabBar ? TAB_BAR_CLEARANCE : 0);
}
