import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ScannerView from '../modules/scanner';
import type { ScannerProps } from '../shell';

export function Scanner({ onCode, onFailure }: ScannerProps): ReactElement {
  return (
    <ScannerView
      style={StyleSheet.absoluteFill}
      onCode={({ nativeEvent }) => onCode(nativeEvent.text)}
      onFailure={() => onFailure()}
    />
  );
}
