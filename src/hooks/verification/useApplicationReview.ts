import { useQuery, useQueryClient } from '@tanstack/react-query';

import { openApplication } from '@/lib/api/generated';
import { useIsSignedIn } from '@/stores/session';

import { APPLICATION_QUEUE_QUERY_KEY } from './useApplicationQueue';

/** Loading an application opens it, which moves it to "In review" the first time. */
export function useApplicationReview(applicationId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['applicationReview', applicationId],
    enabled: useIsSignedIn(),
    queryFn: async ({ signal }) => {
      const { data } = await openApplication({ path: { applicationId }, signal });
      void queryClient.invalidateQueries({ queryKey: APPLICATION_QUEUE_QUERY_KEY });
      return data;
    },
  });
}
