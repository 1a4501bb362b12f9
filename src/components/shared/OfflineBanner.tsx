import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/shared/useIsOnline';

import { Banner } from './Banner';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner message={message ?? t('offline.banner')} />;
}
