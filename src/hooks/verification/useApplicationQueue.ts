import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import { listPendingApplications, type QueuedApplication } from '@/lib/api/generated';

export const APPLICATION_QUEUE_QUERY_KEY = ['applicationQueue'];

export function useApplicationQueue(state: QueuedApplication['state']) {
  return usePagedQuery([...APPLICATION_QUEUE_QUERY_KEY, state], (cursor, signal) =>
    listPendingApplications({ query: { state, cursor }, signal }),
  );
}
