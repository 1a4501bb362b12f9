import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/shared/useIsInForeground';
import { openAppSettings } from '@/lib/openUrl';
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
    if (permission === 'blocked') await openAppSettings();
    else setPermission(await camera.requestPermission().catch(() => 'denied' as const));
  }

  return { permission, requestPermission };
}
