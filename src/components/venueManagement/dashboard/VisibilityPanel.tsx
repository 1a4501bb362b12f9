import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { usePublishVenue } from '@/hooks/venueManagement/useVenueVisibility';
import type { ManagedVenue } from '@/lib/api/generated';

import { CounterButtons } from './CounterButtons';

/** Says why diners cannot see the venue, if so, and offers the main action for its status. */
export function VisibilityPanel({ venue }: { venue: ManagedVenue }) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();
  const publication = usePublishVenue();
  const isDraft = venue.status === 'draft';
  const venueId = venue.id;

  return (
    <View className="gap-2.5 px-4 pb-4">
      {venue.isHiddenByReviewer && (
        <Notice
          tone="error"
          title={t('dashboard.reviewerHiddenTitle')}
          message={t('dashboard.reviewerHiddenMessage')}
        >
          <Text color="onErrorContainer">
            {t('dashboard.reviewerHiddenReason', { reason: venue.reviewerHiddenReason })}
          </Text>
        </Notice>
      )}
      {venue.status !== 'published' && (
        <>
          <Notice
            tone={isDraft ? 'neutral' : 'accent'}
            icon="eye-off-outline"
            message={t(isDraft ? 'dashboard.draftMessage' : 'dashboard.hiddenMessage')}
          />
          {venue.isPublishable ? (
            <Button
              label={t(isDraft ? 'dashboard.publish' : 'dashboard.restore')}
              isLoading={publication.isPending}
              onPress={() => publication.mutate({ path: { venueId } })}
            />
          ) : (
            <Button
              label={t('dashboard.finishDraft')}
              onPress={() => navigation.navigate('VenueEditor', { venueId })}
            />
          )}
        </>
      )}
      {!isDraft && <CounterButtons venueId={venueId} isAvailable={venue.isAvailable} />}
    </View>
  );
}
