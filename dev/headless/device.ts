import type { Platform } from '@hitherly/core';
import { createSimulatedRadio } from '../device/radio';
import { createPhoneStandIns, type PhoneStandIns } from '../device/standIns';
import { deviceAt, type HomeOptions } from '../node/home';
import { dialNeighbour } from '../node/lan';
import { browseMdns } from '../node/mdns';
import { watchNetwork } from '../node/network';
import { dialWebSocket } from '../node/webSocket';

export type HeadlessDevice = Platform & PhoneStandIns;

export function createHeadlessDevice(options: HomeOptions & { bluetoothUrl?: string; mdns?: boolean }): HeadlessDevice {
  const { bluetoothUrl = '' } = options;
  const device = deviceAt(options);
  const ble = createSimulatedRadio((events) => dialWebSocket(bluetoothUrl, events));
  ble.setRadio(bluetoothUrl ? 'ready' : 'off');
  return {
    ...device,
    ...createPhoneStandIns(device.clock, []),
    deviceName: 'Headless phone',
    network: watchNetwork(),
    // Multicast leaves this computer, so it is used only when asked for.
    lan: { dial: dialNeighbour, discover: options.mdns ? browseMdns : () => () => undefined },
    ble,
  };
}
