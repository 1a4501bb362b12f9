import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

/** Returns a themed pull-to-refresh control, which background refetches do not activate. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    // An offline refetch stays paused until reconnection, so its promise would not settle.
    const refresh = onlineManager.isOnline() ? onRefresh() : Promise.resolve();
    void refresh.finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
