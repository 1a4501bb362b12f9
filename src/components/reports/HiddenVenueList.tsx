import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Dialog } from '@/components/shared/Dialog';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { Text } from '@/components/shared/Text';
import { useRestoreVenue } from '@/hooks/reports/useModerationActions';
import { useHiddenVenues } from '@/hooks/reports/useModerationLists';
import type { VenueSummary } from '@/lib/api/generated';
import { showApiError } from '@/lib/api/showErrors';
import { formatRelativeTime } from '@/lib/formatters';
import { showSuccessToast } from '@/lib/toast';

import { ModeratedVenueHeader } from './ModeratedVenueHeader';

export function HiddenVenueList() {
  const { t } = useTranslation('reports');
  const query = useHiddenVenues();
  const mutation = useRestoreVenue();
  const [venueToRestore, setVenueToRestore] = useState<VenueSummary | null>(null);

  const restoreVenue = (venueId: string) =>
    mutation.mutate(
      { path: { venueId } },
      {
        onSuccess: () => showSuccessToast(t('hiddenVenues.restored')),
        onError: showApiError,
        onSettled: () => setVenueToRestore(null),
      },
    );

  return (
    <>
      <PagedList
        query={query}
        getKey={({ venue }) => venue.id}
        renderItem={({ venue, postcode, reason, hiddenAt }) => (
          <Card className="gap-3">
            <ModeratedVenueHeader
              venue={venue}
              postcode={postcode}
              timeText={t('hiddenVenues.hiddenAt', { time: formatRelativeTime(hiddenAt) })}
            />
            <Text color="textSecondary">{reason}</Text>
            <Button
              label={t('hiddenVenues.restore')}
              variant="tinted"
              size="small"
              onPress={() => setVenueToRestore(venue)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={t('hiddenVenues.emptyTitle')}
            message={t('hiddenVenues.emptyMessage')}
          />
        }
      />
      {venueToRestore && (
        <Dialog
          isOpen
          icon="eye-outline"
          title={t('hiddenVenues.confirmTitle')}
          message={t('hiddenVenues.confirmMessage', { name: venueToRestore.name })}
          confirmLabel={t('hiddenVenues.confirm')}
          isLoading={mutation.isPending}
          onConfirm={() => restoreVenue(venueToRestore.id)}
          onClose={() => setVenueToRestore(null)}
        />
      )}
    </>
  );
}
