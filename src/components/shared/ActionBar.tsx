import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/dimensions';
import { useShadows } from '@/theme/shadows';

export function ActionBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const shadows = useShadows();
  return (
    <View
      className="flex-row items-center gap-3 bg-surface px-4 pt-3"
      style={[shadows.bar, { paddingBottom: Math.max(insets.bottom, spacing[4]) }]}
    >
      {children}
    </View>
  );
}
