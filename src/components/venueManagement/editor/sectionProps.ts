import type { Control } from 'react-hook-form';

import type { VenueFormValues } from '@/lib/venueForm';

export interface SectionProps {
  control: Control<VenueFormValues>;
}
