import type { Downloads, Platform } from '@hitherly/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSimulatedRadio } from '../device/radio';
import { createPhoneStandIns, type PhoneStandIns } from '../device/standIns';
import { deviceAt, type HomeOptions } from '../node/home';
import { dialNeighbour } from '../node/lan';
import { browseMdns } from '../node/mdns';
import { watchNetwork } from '../node/network';
import { dialWebSocket } from '../node/webSocket';

export type HeadlessDevice = Platform & PhoneStandIns;

interface DeviceOptions extends HomeOptions {
  bluetoothUrl?: string;
  mdns?: boolean;
  /** Added to each write of an arriving file, for storage as slow as a phone's. */
  writeDelayMs?: number;
}

const withSlowWrites = (downloads: Downloads, delayMs: number): Downloads => ({
  ...downloads,
  async openDraft(draftId, mimeType) {
    const draft = await downloads.openDraft(draftId, mimeType);
    return { ...draft, write: (offset, bytes) => sleep(delayMs).then(() => draft.write(offset, bytes)) };
  },
});

export function createHeadlessDevice(options: DeviceOptions): HeadlessDevice {
  const { bluetoothUrl = '', writeDelayMs } = options;
  const device = deviceAt(options);
  const ble = createSimulatedRadio((events) => dialWebSocket(bluetoothUrl, events));
  ble.setRadio(bluetoothUrl ? 'ready' : 'off');
  return {
    ...device,
    ...createPhoneStandIns(device.clock, []),
    deviceName: 'Headless phone',
    downloads: writeDelayMs ? withSlowWrites(device.downloads, writeDelayMs) : device.downloads,
    network: watchNetwork(),
    // Multicast leaves this computer, so it is used only when asked for.
    lan: { dial: dialNeighbour, discover: options.mdns ? browseMdns : () => () => undefined },
    ble,
  };
}
