import type { ReactNode } from 'react';

import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { useManagedVenue } from '@/hooks/venueManagement/useManagedVenue';
import type { VenueEditorSection } from '@/lib/routeParams';

import { VenueForm } from './VenueForm';

interface SavedVenueFormProps {
  header: ReactNode;
  venueId: string;
  section?: VenueEditorSection;
}

/** Loads the venue, then shows its form. */
export function SavedVenueForm({ header, venueId, section }: SavedVenueFormProps) {
  const query = useManagedVenue(venueId);
  if (query.data) return <VenueForm header={header} venue={query.data} section={section} />;

  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={<SkeletonList variant="form" />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
