import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { Text } from '@/components/shared/Text';
import type { VenueSummary } from '@/lib/api/generated';

interface ModeratedVenueHeaderProps {
  venue: VenueSummary;
  postcode: string | null;
  timeText: string;
}

export function ModeratedVenueHeader({ venue, postcode, timeText }: ModeratedVenueHeaderProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <Photo photo={venue.coverPhoto} size="thumbnail" className="h-14 w-14 rounded-control" />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {[postcode, timeText].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Pressable>
  );
}
