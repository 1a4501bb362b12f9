import { View } from 'react-native';

import { Skeleton } from '@/components/shared/Skeleton';
import { SkeletonList } from '@/components/shared/SkeletonList';

export function VenueProfileSkeleton() {
  return (
    <View className="-m-4">
      <Skeleton className="aspect-video" />
      <View className="gap-3 p-4 pt-6">
        <Skeleton className="h-7 w-3/4 rounded-full" />
        <Skeleton className="mb-3 h-4 w-1/2 rounded-full" />
        <SkeletonList count={2} />
      </View>
    </View>
  );
}
