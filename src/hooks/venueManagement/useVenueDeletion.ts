import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteVenueMutation,
  getVenueDeletionImpactOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showSuccessToast } from '@/lib/toast';

import { useRefreshVenues } from './useRefreshVenues';

export function useVenueDeletion(venueId: string, onDeleted: () => void) {
  const { t } = useTranslation('venueManagement');
  const refreshVenues = useRefreshVenues();
  // Never cached: the owner confirms against the current count of waiting rewards.
  const impactQuery = useQuery({
    ...getVenueDeletionImpactOptions({ path: { venueId } }),
    gcTime: 0,
    networkMode: 'always',
  });
  const deletion = useMutation({
    ...deleteVenueMutation(),
    onSuccess: () => {
      onDeleted();
      showSuccessToast(t('deleteDialog.deleted'));
      void refreshVenues();
    },
  });
  return { impactQuery, deletion };
}
