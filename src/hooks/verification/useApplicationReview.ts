import { useQuery, useQueryClient } from '@tanstack/react-query';

import { openApplication } from '@/lib/api/generated';
import { listPendingApplicationsInfiniteQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

/** Loading an application opens it, which moves it to "In review" the first time. */
export function useApplicationReview(applicationId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['applicationReview', applicationId],
    enabled: useIsSignedIn(),
    queryFn: async ({ signal }) => {
      const { data } = await openApplication({ path: { applicationId }, signal });
      void queryClient.invalidateQueries({ queryKey: listPendingApplicationsInfiniteQueryKey() });
      return data;
    },
  });
}
