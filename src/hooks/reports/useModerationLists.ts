import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import { listHiddenVenues, listOpenReports } from '@/lib/api/generated';

export function useOpenReports() {
  return usePagedQuery(['openReports'], (cursor, signal) =>
    listOpenReports({ query: { cursor }, signal }),
  );
}

export function useHiddenVenues() {
  return usePagedQuery(['hiddenVenues'], (cursor, signal) =>
    listHiddenVenues({ query: { cursor }, signal }),
  );
}
