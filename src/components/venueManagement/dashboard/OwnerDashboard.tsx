import { VenueLoyaltySection } from '@/components/loyalty/VenueLoyaltySection';
import { Card } from '@/components/shared/Card';
import { QueryView } from '@/components/shared/QueryView';
import { VerificationStatusCard } from '@/components/verification/VerificationStatusCard';
import { useManagedVenue } from '@/hooks/venueManagement/useManagedVenue';
import type { MemberVenue } from '@/lib/api/generated';

import { VenueHero } from '../VenueHero';
import { ChecklistCard } from './ChecklistCard';
import { ManagementLinks } from './ManagementLinks';
import { RemovalActions } from './RemovalActions';
import { VisibilityPanel } from './VisibilityPanel';

export function OwnerDashboard({ venue }: { venue: MemberVenue }) {
  const query = useManagedVenue(venue.id);

  return (
    <>
      <Card padding="none">
        <VenueHero venue={venue} />
        {query.data && <VisibilityPanel venue={query.data} />}
      </Card>
      <QueryView query={query}>
        {(managedVenue) => (
          <>
            <ChecklistCard venueId={venue.id} checklist={managedVenue.checklist} />
            <VerificationStatusCard venueId={venue.id} />
            <VenueLoyaltySection venueId={venue.id} />
            <ManagementLinks venueId={venue.id} />
            <RemovalActions venue={managedVenue} />
          </>
        )}
      </QueryView>
    </>
  );
}
