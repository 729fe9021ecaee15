import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from '../shell';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function Scanner({ onCode, onFailure }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={onFailure}
    />
  );
}
