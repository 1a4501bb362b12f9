import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useIsInForeground } from '@/hooks/shared/useIsInForeground';
import { useServices } from '@/services/ServicesContext';
import type { CameraService, PermissionState } from '@/services/types';

async function resolvePermission(camera: CameraService): Promise<PermissionState> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

/** Asks on first use, and checks again on return from the system settings. Null while unknown. */
export function useCameraPermission() {
  const { camera } = useServices();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isInForeground)
      resolvePermission(camera).then(setPermission, () => setPermission('denied'));
  }, [camera, isInForeground]);

  async function requestPermission(): Promise<void> {
    if (permission === 'blocked') await Linking.openSettings();
    else setPermission(await camera.requestPermission());
  }

  return { permission, requestPermission };
}
