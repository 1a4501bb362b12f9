import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/shared/QueryScreen';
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

  return (
    <QueryScreen header={header} query={query}>
      {(venue) => <VenueForm header={header} venue={venue} section={section} />}
    </QueryScreen>
  );
}
