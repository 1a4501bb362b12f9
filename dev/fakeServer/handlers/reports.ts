import type { ReportVenueData, ReportVenueResponse } from '@/lib/api/generated';

import type { HandlerContext } from '../router';

export function registerReportsHandlers({ router, state }: HandlerContext) {
  router.addRoute<ReportVenueData, ReportVenueResponse>(
    'POST',
    '/v1/venues/{venueId}/reports',
    ({ path }) => {
      state.getVenue(path.venueId);
    },
  );
}
