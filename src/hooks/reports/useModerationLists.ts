import { useInfiniteQuery } from '@tanstack/react-query';

import {
  listHiddenVenuesInfiniteOptions,
  listOpenReportsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGE_OPTIONS } from '@/lib/pagination';

export function useOpenReports() {
  return useInfiniteQuery({ ...listOpenReportsInfiniteOptions(), ...CURSOR_PAGE_OPTIONS });
}

export function useHiddenVenues() {
  return useInfiniteQuery({ ...listHiddenVenuesInfiniteOptions(), ...CURSOR_PAGE_OPTIONS });
}
