import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AreaForm } from '@/components/discovery/AreaForm';
import { AreaPrompt } from '@/components/discovery/AreaPrompt';
import { DiscoverHeader } from '@/components/discovery/DiscoverHeader';
import { DiscoverResults } from '@/components/discovery/DiscoverResults';
import { Banner } from '@/components/shared/Banner';
import { Screen } from '@/components/shared/Screen';
import { Sheet } from '@/components/shared/Sheet';
import { useCachedResultsMessage } from '@/hooks/discovery/useCachedResultsMessage';
import { useNearbyVenues } from '@/hooks/discovery/useNearbyVenues';
import { useSearchArea } from '@/hooks/discovery/useSearchArea';
import { useVenueSearch } from '@/hooks/discovery/useVenueSearch';
import { useIsOnline } from '@/hooks/shared/useIsOnline';

export function DiscoverScreen() {
  const { t } = useTranslation('discovery');
  const isOnline = useIsOnline();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const searchArea = useSearchArea();
  const { area, center, isLocating } = searchArea;
  const search = useVenueSearch();
  const query = useNearbyVenues(area, center, search);
  const cachedResultsMessage = useCachedResultsMessage(area, query);

  const openAreaSheet = () => {
    Keyboard.dismiss();
    setIsAreaSheetOpen(true);
  };
  const closeAreaSheet = () => setIsAreaSheetOpen(false);

  return (
    <Screen
      header={<DiscoverHeader area={area} isLocating={isLocating} onAreaPress={openAreaSheet} />}
      offlineMessage={cachedResultsMessage}
    >
      {isOnline && cachedResultsMessage ? <Banner message={cachedResultsMessage} /> : null}
      {area === null && !isLocating ? (
        <AreaPrompt />
      ) : (
        <DiscoverResults
          query={query}
          search={search}
          searchArea={searchArea}
          onChangeArea={openAreaSheet}
        />
      )}
      <Sheet
        isFullHeight
        isOpen={isAreaSheetOpen}
        onClose={closeAreaSheet}
        title={t('area.sheetTitle')}
      >
        <AreaForm onAreaChosen={closeAreaSheet} />
      </Sheet>
    </Screen>
  );
}
