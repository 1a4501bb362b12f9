import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="accent"
      title={t('offline.title')}
      message={t('offline.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
