import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useDiscoverStore } from '@/stores/discover';

import { createDevicePositionOptions } from './useDevicePosition';

type DeviceAreaOutcome = 'chosen' | 'permissionRefused' | 'positionUnavailable';

/** Switches the search to the device's position. A failure leaves the current area in place. */
export function useChooseDeviceArea(): UseMutationResult<DeviceAreaOutcome, Error, void> {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const chooseArea = useDiscoverStore((state) => state.chooseArea);

  return useMutation({
    mutationFn: async () => {
      if ((await location.requestPermission()) !== 'granted') return 'permissionRefused';
      const position = await queryClient.fetchQuery(createDevicePositionOptions(location));
      if (!position) return 'positionUnavailable';
      chooseArea(null);
      return 'chosen';
    },
  });
}
