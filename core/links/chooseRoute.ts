import { SMALL_ITEM_BYTES } from '../protocol/limits';
import type { Route } from './status';

export interface Situation {
  wifi: 'up' | 'handshaking' | 'down';
  bluetoothUp: boolean;
  cloudUp: boolean;
  preferWifi: boolean;
  cloudEnabled: boolean;
  sizeBytes: number;
}

/** `wait` means for the end of the Wi-Fi handshake, and `queue` for any link. */
export function chooseRoute(situation: Situation): Route | 'wait' | 'queue' {
  const { wifi, bluetoothUp, cloudUp, preferWifi, cloudEnabled, sizeBytes } = situation;
  if (bluetoothUp && !preferWifi && sizeBytes < SMALL_ITEM_BYTES) return 'bluetooth';
  if (wifi === 'up') return 'wifi';
  if (wifi === 'handshaking') return 'wait';
  if (bluetoothUp) return 'bluetooth';
  return cloudEnabled && cloudUp ? 'cloud' : 'queue';
}
