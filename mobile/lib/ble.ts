import type { BleLink } from '@hitherly/core';
import Bluetooth from '../modules/bluetooth';
import { createBleLink } from './bluetooth/link';
import { clock } from './clock';

export const ble: BleLink = createBleLink(Bluetooth, clock);
