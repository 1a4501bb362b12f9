import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({ header, footer, offlineMessage, children }: ScreenProps) {
  return (
    <View className="flex-1 bg-background">
      {header}
      {header ? <OfflineBanner message={offlineMessage} /> : null}
      <View className="flex-1">{children}</View>
      {footer}
    </View>
  );
}
