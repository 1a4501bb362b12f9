import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The surface behind a header, which extends under the status bar. */
export function HeaderContainer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="z-10 border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}
