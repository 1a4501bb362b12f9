import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  connectMetaPageMutation,
  disconnectMetaPageMutation,
  listMetaPagesOptions,
  requestMetaSyncMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';

import { useStoreSocialLinks } from './useSocialLinks';

export function useMetaPages(venueId: string, connectCode: string) {
  return useQuery({
    ...listMetaPagesOptions({ path: { venueId }, query: { connectCode } }),
    // The server lists a login's Pages once, so they cannot change.
    staleTime: Infinity,
  });
}

export function useConnectMetaPage(venueId: string) {
  const { t } = useTranslation('social');
  const storeSocialLinks = useStoreSocialLinks(venueId);
  return useMutation({
    ...connectMetaPageMutation(),
    onSuccess: (settings) => {
      storeSocialLinks(settings);
      showSuccessToast(t('pages.connected'));
    },
    onError: showApiError,
  });
}

export function useDisconnectMetaPage(venueId: string) {
  const { t } = useTranslation('social');
  const storeSocialLinks = useStoreSocialLinks(venueId);
  return useMutation({
    ...disconnectMetaPageMutation(),
    onSuccess: (settings) => {
      storeSocialLinks(settings);
      showSuccessToast(t('disconnect.done'));
    },
    onError: showApiError,
  });
}

export function useRequestMetaSync(venueId: string) {
  const onSuccess = useStoreSocialLinks(venueId);
  return useMutation({ ...requestMetaSyncMutation(), onSuccess, onError: showApiError });
}
