import type { PairingState } from '../api';
import type { Delivery } from '../delivery/delivery';
import type { Platform, Watchable } from '../platform';
import type { SettingsStore } from './settings';

/** What a feature works with. It sends through `outbox`, receives through `receiver`, and knows nothing of links. */
export interface FeatureContext extends Delivery {
  platform: Platform;
  settings: SettingsStore;
  pairing: Watchable<PairingState>;
}
