import { useMutation } from '@tanstack/react-query';

import { deleteAccountMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';
import { i18n } from '@/lib/i18n';
import { showSuccessToast } from '@/lib/toast';
import { useSessionStore } from '@/stores/session';

export function useDeleteAccount() {
  return useMutation({
    ...deleteAccountMutation(),
    onSuccess: () => {
      useSessionStore.getState().endSession();
      showSuccessToast(i18n.t('account:deletion.deleted'));
    },
    onError: showApiError,
  });
}
