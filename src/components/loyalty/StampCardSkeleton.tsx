import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/shared/Skeleton';

export function StampCardSkeleton() {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton className="h-80 rounded-sheet" />
      <Skeleton className="mt-4 h-24 rounded-sheet" />
    </View>
  );
}
