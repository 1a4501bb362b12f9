import { useTranslation } from 'react-i18next';

import { Header } from '@/components/shared/Header';
import { SavedVenueForm } from '@/components/venueManagement/editor/SavedVenueForm';
import { VenueForm } from '@/components/venueManagement/editor/VenueForm';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import type { RootScreenProps } from '@/lib/routeParams';
import { VENUE_EDITOR_SECTIONS } from '@/lib/venueForm';

export function VenueEditorScreen({ route }: RootScreenProps<'VenueEditor'>) {
  const { t } = useTranslation('venueManagement');
  const venueId = route.params?.venueId;
  // A deep link can carry any text.
  const section = VENUE_EDITOR_SECTIONS.find((name) => name === route.params?.section);
  const editTitle = t(section ? `editor.sections.${section}` : 'editor.editTitle');
  const title = venueId ? editTitle : t('editor.createTitle');
  const header = <Header title={title} />;

  return (
    <VenueSignInGate title={title} shouldStayMounted>
      {venueId ? (
        <SavedVenueForm key={venueId} header={header} venueId={venueId} section={section} />
      ) : (
        <VenueForm header={header} />
      )}
    </VenueSignInGate>
  );
}
