import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraService, QrScannerViewProps } from '../types';
import { toPermissionState } from './permissions';

function QrScannerView({ onScan, onError }: QrScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  QrScannerView,
};
