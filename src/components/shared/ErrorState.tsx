import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
