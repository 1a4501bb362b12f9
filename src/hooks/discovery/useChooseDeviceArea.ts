import {
  focusManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useDiscoverStore } from '@/stores/discover';

import { createDevicePositionOptions } from './useDevicePosition';

type DeviceAreaOutcome = 'chosen' | 'permissionRefused' | 'positionUnavailable';

/** Switches the search to the device's position. A failure leaves the current area in place. */
export function useChooseDeviceArea(
  onChosen?: () => void,
): UseMutationResult<DeviceAreaOutcome, Error, void> {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const chooseArea = useDiscoverStore((state) => state.chooseArea);

  const mutation = useMutation<DeviceAreaOutcome>({
    mutationFn: async () => {
      if ((await location.requestPermission()) !== 'granted') return 'permissionRefused';
      const position = await queryClient.fetchQuery(createDevicePositionOptions(location));
      if (!position) return 'positionUnavailable';
      chooseArea(null);
      onChosen?.();
      return 'chosen';
    },
  });

  const { data: outcome, mutate } = mutation;
  // The user may grant the permission in the system settings and return.
  useEffect(() => {
    if (outcome !== 'permissionRefused') return;
    return focusManager.subscribe(async (isInForeground) => {
      if (isInForeground && (await location.getPermission()) === 'granted') mutate();
    });
  }, [outcome, location, mutate]);

  return mutation;
}
