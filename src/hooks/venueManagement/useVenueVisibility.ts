import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ManagedVenue } from '@/lib/api/generated';
import {
  hideVenueMutation,
  publishVenueMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';
import { i18n } from '@/lib/i18n';
import { showSuccessToast } from '@/lib/toast';

import { useRefreshVenues } from './useRefreshVenues';

export function showPublishedToast(venue: ManagedVenue): void {
  const descriptionKey = venue.isHiddenByReviewer ? 'reviewerHiddenMessage' : 'publishedMessage';
  showSuccessToast(
    i18n.t('venueManagement:dashboard.published'),
    i18n.t(`venueManagement:dashboard.${descriptionKey}`),
  );
}

export function usePublishVenue() {
  const refreshVenues = useRefreshVenues();
  return useMutation({
    ...publishVenueMutation(),
    onSuccess: async (venue) => {
      await refreshVenues(venue);
      showPublishedToast(venue);
    },
    onError: showApiError,
  });
}

export function useHideVenue() {
  const { t } = useTranslation('venueManagement');
  const refreshVenues = useRefreshVenues();
  return useMutation({
    ...hideVenueMutation(),
    onSuccess: async (venue) => {
      await refreshVenues(venue);
      showSuccessToast(t('dashboard.hidden'));
    },
    onError: showApiError,
  });
}
