import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Photo } from '@/components/shared/Photo';
import { Text } from '@/components/shared/Text';
import type { VenueSummary } from '@/lib/api/generated';

import { DeleteVenueDialog } from './DeleteVenueDialog';

/** The venues that must be transferred or deleted before their only owner deletes the account. */
export function BlockingVenueList({ venues }: { venues: VenueSummary[] }) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const navigation = useNavigation();
  const [venueToDelete, setVenueToDelete] = useState<VenueSummary | null>(null);
  const closeDialog = () => setVenueToDelete(null);

  return (
    <View className="gap-3">
      {venues.map((venue) => (
        <Card key={venue.id} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Photo photo={venue.coverPhoto} size="thumbnail" className="h-12 w-12 rounded-chip" />
            <Text variant="subheading" numberOfLines={2} className="flex-1">
              {venue.name}
            </Text>
          </View>
          <View className="flex-row gap-3">
            <Button
              label={t('blocking.transfer')}
              aria-label={t('blocking.transferLabel', { name: venue.name })}
              variant="tinted"
              size="small"
              className="flex-1"
              onPress={() => navigation.navigate('VenueTeam', { venueId: venue.id })}
            />
            <Button
              label={t('common:actions.delete')}
              aria-label={t('blocking.deleteLabel', { name: venue.name })}
              variant="destructive"
              size="small"
              className="flex-1"
              onPress={() => setVenueToDelete(venue)}
            />
          </View>
        </Card>
      ))}
      {venueToDelete && (
        <DeleteVenueDialog venue={venueToDelete} onClose={closeDialog} onDeleted={closeDialog} />
      )}
    </View>
  );
}
