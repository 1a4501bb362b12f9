import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { Notice } from '@/components/shared/Notice';
import { useVenueDeletion } from '@/hooks/venueManagement/useVenueDeletion';
import { getErrorMessage } from '@/lib/api/errors';

interface DeleteVenueDialogProps {
  venue: { id: string; name: string };
  onClose: () => void;
  onDeleted: () => void;
}

/** Open while mounted. It offers deletion only after the count of waiting rewards has loaded. */
export function DeleteVenueDialog({ venue, onClose, onDeleted }: DeleteVenueDialogProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const { impactQuery, deletion } = useVenueDeletion(venue.id, onDeleted);
  const rewardCount = impactQuery.data?.waitingRewardCount;
  const error = deletion.error ?? impactQuery.error;

  const confirmDeletion = () => {
    if (rewardCount === undefined) void impactQuery.refetch();
    else deletion.mutate({ path: { venueId: venue.id } });
  };

  return (
    <Dialog
      isOpen
      tone="error"
      icon="trash-outline"
      title={t('deleteDialog.title', { name: venue.name })}
      message={t('deleteDialog.message')}
      confirmLabel={
        rewardCount === undefined ? t('common:actions.retry') : t('deleteDialog.confirm')
      }
      isLoading={impactQuery.isLoading || deletion.isPending}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {impactQuery.isLoading && (
        <Notice tone="neutral" icon="gift-outline" message={t('deleteDialog.checking')} />
      )}
      {rewardCount !== undefined && (
        <Notice
          tone={rewardCount > 0 ? 'accent' : 'neutral'}
          icon="gift-outline"
          message={
            rewardCount > 0
              ? t('deleteDialog.rewards', { count: rewardCount })
              : t('deleteDialog.noRewards')
          }
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
