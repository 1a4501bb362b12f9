import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { WIDE_RADIUS_KM } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

import { LoadMoreButton } from './LoadMoreButton';

export function VenueListFooter({ query }: { query: NearbyVenuesQuery }) {
  const { t } = useTranslation('discovery');
  const isOnline = useIsOnline();
  const radiusKm = useDiscoverStore((state) => state.radiusKm);
  const widenRadius = useDiscoverStore((state) => state.widenRadius);

  if (query.hasNextPage) return <LoadMoreButton query={query} />;

  return (
    <View className="items-center px-4 pt-2">
      <Text color="textMuted" className="text-center">
        {t('results.end', { count: query.data?.length ?? 0, radiusKm })}
      </Text>
      {isOnline && radiusKm < WIDE_RADIUS_KM && (
        <Button
          variant="text"
          size="small"
          label={t('results.widen', { radiusKm: WIDE_RADIUS_KM })}
          onPress={widenRadius}
        />
      )}
    </View>
  );
}
