import { useEffect } from 'react';
import { View } from 'react-native';

import type { CameraService, PermissionState, QrScannerViewProps } from '@/services/types';

import { CAMERA_PERMISSION_KEY, SCAN_EVENT } from './browserControls';

function QrScannerView({ onScan }: QrScannerViewProps) {
  useEffect(() => {
    const handleScan = (event: Event) => onScan((event as CustomEvent<string>).detail);
    window.addEventListener(SCAN_EVENT, handleScan);
    return () => window.removeEventListener(SCAN_EVENT, handleScan);
  }, [onScan]);

  return <View testID="camera" className="absolute inset-0 bg-black" />;
}

async function getPermission(): Promise<PermissionState> {
  return (localStorage.getItem(CAMERA_PERMISSION_KEY) as PermissionState | null) ?? 'granted';
}

export const browserCamera: CameraService = {
  getPermission,
  requestPermission: getPermission,
  QrScannerView,
};
