import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { DEVICE_AREA, type SearchArea } from '@/lib/venueSearch';
import type { Coordinates } from '@/services/types';
import { useDiscoverStore } from '@/stores/discover';

import { useDevicePosition } from './useDevicePosition';
import { useHomeArea } from './useHomeArea';

export interface ResolvedSearchArea {
  /** Null when no area is known. The screen then shows the prompt, unless `isLocating`. */
  area: SearchArea | null;
  /** Null when only cached results can be shown for `area`. */
  center: Coordinates | null;
  isLocating: boolean;
  refreshPosition: () => Promise<unknown>;
}

/** Resolves the search area, in order: the chosen area, the device's position, the home postcode. */
export function useSearchArea(): ResolvedSearchArea {
  const isOnline = useIsOnline();
  const chosenArea = useDiscoverStore((state) => state.chosenArea);
  const lastLoadedArea = useDiscoverStore((state) => state.lastLoadedArea);

  const positionQuery = useDevicePosition(chosenArea === null);
  const position = positionQuery.data ?? null;
  const home = useHomeArea(chosenArea === null && position === null);
  const refreshPosition = async () => (chosenArea ? undefined : positionQuery.refetch());

  if (chosenArea)
    return { area: chosenArea, center: chosenArea, isLocating: false, refreshPosition };

  const isLocating = position === null && (positionQuery.isPending || home.isLoading);
  if (isLocating || (!isOnline && lastLoadedArea)) {
    return { area: lastLoadedArea, center: null, isLocating, refreshPosition };
  }
  if (position) return { area: DEVICE_AREA, center: position, isLocating, refreshPosition };
  return { area: home.area, center: home.area, isLocating, refreshPosition };
}
