import { clsx } from 'clsx';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const textLines = (
  <>
    <Skeleton className="h-5 w-2/3 rounded-full" />
    <Skeleton className="h-3.5 w-2/5 rounded-full" />
  </>
);

const ITEMS = {
  row: (
    <Card padding="none" className="flex-row items-center gap-3 p-3">
      <Skeleton className="h-[88px] w-[88px] rounded-control" />
      <View className="flex-1 gap-3">{textLines}</View>
    </Card>
  ),
  card: (
    <Card padding="none">
      <Skeleton className="aspect-video rounded-t-card" />
      <View className="gap-3 p-4">{textLines}</View>
    </Card>
  ),
  form: (
    <View className="gap-2 pb-2">
      <Skeleton className="h-4 w-1/3 rounded-full" />
      <Skeleton className="h-[52px] rounded-control" />
    </View>
  ),
};

interface SkeletonListProps {
  variant?: keyof typeof ITEMS;
  count?: number;
  className?: string;
}

export function SkeletonList({ variant = 'row', count = 3, className }: SkeletonListProps) {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={clsx('gap-3', className)}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{ITEMS[variant]}</Fragment>
      ))}
    </View>
  );
}
