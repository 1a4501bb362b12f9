import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { MemberVenue } from '@/lib/api/generated';

import { VenueHero } from './VenueHero';

export function MyVenueCard({ venue }: { venue: MemberVenue }) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();

  return (
    <Card padding="none">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('VenueDashboard', { venueId: venue.id })}
        className="active:opacity-80"
      >
        <VenueHero venue={venue} />
      </Pressable>
      {venue.isAvailable && (
        <Button
          label={t('showStampCode')}
          aria-label={t('list.showStampCodeFor', { name: venue.name })}
          icon="qr-code-outline"
          variant="tinted"
          size="small"
          className="mx-4 mb-4"
          onPress={() => navigation.navigate('StampCode', { venueId: venue.id })}
        />
      )}
    </Card>
  );
}
