import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useDiscoverStore } from '@/stores/discover';

import { createDevicePositionOptions } from './useDevicePosition';

type DeviceAreaOutcome = 'located' | 'permissionRefused' | 'positionUnavailable';

/** Switches the search to the device's position. A failure leaves the current area in place. */
export function useChooseDeviceArea(onChosen?: () => void) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const chooseArea = useDiscoverStore((state) => state.chooseArea);

  const { data, isError, isPending, mutate } = useMutation({
    mutationFn: async (): Promise<DeviceAreaOutcome> => {
      if ((await location.requestPermission()) !== 'granted') return 'permissionRefused';
      const position = await queryClient.fetchQuery(createDevicePositionOptions(location));
      return position ? 'located' : 'positionUnavailable';
    },
  });
  const outcome = isError ? 'positionUnavailable' : data;

  function chooseDeviceArea(): void {
    // This callback is skipped after unmounting, so a late position never replaces a typed area.
    mutate(undefined, {
      onSuccess: (result) => {
        if (result !== 'located') return;
        chooseArea(null);
        onChosen?.();
      },
    });
  }

  // The user may grant the permission in the system settings and return.
  const retryIfGranted = useEffectEvent(async () => {
    if ((await location.getPermission()) === 'granted') chooseDeviceArea();
  });
  useEffect(() => {
    if (outcome !== 'permissionRefused') return;
    return focusManager.subscribe((isInForeground) => {
      if (isInForeground) void retryIfGranted();
    });
  }, [outcome]);

  return { outcome, isLocating: isPending, chooseDeviceArea };
}
