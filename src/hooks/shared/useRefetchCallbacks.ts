import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { showApiError } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';

export interface RefetchCallbackOptions {
  successMessage?: string;
  showError?: (error: unknown) => void;
}

/**
 * Returns mutation callbacks that keep the mutation pending until `queryKeys` are refetched.
 * A refusal usually means that the data has changed, so an error refetches them too.
 */
export function useRefetchCallbacks(
  queryKeys: QueryKey[],
  { successMessage, showError = showApiError }: RefetchCallbackOptions = {},
) {
  const queryClient = useQueryClient();
  const refetchQueries = () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  return {
    onSuccess: async () => {
      await refetchQueries();
      if (successMessage) showSuccessToast(successMessage);
    },
    onError: (error: unknown) => {
      showError(error);
      void refetchQueries();
    },
  };
}
