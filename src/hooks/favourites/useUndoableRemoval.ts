import { useCallback, useState } from 'react';

import type { VenueSummary } from '@/lib/api/generated';
import { useServices } from '@/services/ServicesContext';
import { usePendingFavouritesStore } from '@/stores/pendingFavourites';

/** Removes favourites and remembers the latest, so that its removal can be undone. */
export function useUndoableRemoval() {
  const { haptics } = useServices();
  const queueChange = usePendingFavouritesStore((state) => state.queueChange);
  const [removedVenue, setRemovedVenue] = useState<VenueSummary | null>(null);

  const confirmRemoval = useCallback(() => setRemovedVenue(null), []);

  function removeFavourite(venue: VenueSummary): void {
    haptics.playHaptic('impact');
    queueChange(venue, false);
    setRemovedVenue(venue);
  }

  function undoRemoval(): void {
    if (removedVenue) queueChange(removedVenue, true);
    setRemovedVenue(null);
  }

  return { removedVenue, removeFavourite, undoRemoval, confirmRemoval };
}
