import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('app');
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}
