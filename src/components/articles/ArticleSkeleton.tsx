import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/shared/Skeleton';

export function ArticleSkeleton() {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-4 p-1">
      <Skeleton className="h-9 w-1/3 rounded-chip" />
      <Skeleton className="mb-4 h-16 rounded-control" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-4 w-2/3 rounded-full" />
    </View>
  );
}
