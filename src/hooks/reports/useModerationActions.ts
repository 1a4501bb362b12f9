import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  resolveReportMutation,
  restoreHiddenVenueMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

/**
 * An action changes the venue in most lists, and a refusal can mean that another reviewer was first,
 * so either outcome refetches everything.
 */
function useRefetchAll() {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries();
}

export function useResolveReport() {
  return useMutation({ ...resolveReportMutation(), onSettled: useRefetchAll() });
}

export function useRestoreVenue() {
  return useMutation({ ...restoreHiddenVenueMutation(), onSettled: useRefetchAll() });
}
