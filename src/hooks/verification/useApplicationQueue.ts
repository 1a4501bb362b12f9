import { useInfiniteQuery } from '@tanstack/react-query';

import type { QueuedApplication } from '@/lib/api/generated';
import { listPendingApplicationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGE_OPTIONS } from '@/lib/pagination';

export function useApplicationQueue(state: QueuedApplication['state']) {
  return useInfiniteQuery({
    ...listPendingApplicationsInfiniteOptions({ query: { state } }),
    ...CURSOR_PAGE_OPTIONS,
  });
}
