import { ScrollView } from 'react-native';

import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import { spacing } from '@/theme/dimensions';

import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  hasTabBar?: boolean;
}

export function ScrollScreen({
  onRefresh,
  hasTabBar,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomPadding = useBottomPadding({ hasTabBar });

  return (
    <Screen {...screenProps}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing[3],
          padding: spacing[4],
          paddingBottom: screenProps.footer ? spacing[6] : bottomPadding,
        }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
