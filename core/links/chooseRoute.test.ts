import { expect, it } from 'vitest';
import { chooseRoute } from './chooseRoute';

// Each row: Wi-Fi, Bluetooth, and the route of a small item by default and in the three other cases.
// "away" is the cloud when that is both on and up, and else the queue.
const TABLE = [
  ['up', true, 'bluetooth', 'wifi'],
  ['up', false, 'wifi', 'wifi'],
  ['handshaking', true, 'bluetooth', 'wait'],
  ['handshaking', false, 'wait', 'wait'],
  ['down', true, 'bluetooth', 'bluetooth'],
  ['down', false, 'away', 'away'],
];

const CLOUD = [
  [true, true, 'cloud'],
  [true, false, 'queue'],
  [false, true, 'queue'],
  [false, false, 'queue'],
];

it.each(TABLE)('with Wi-Fi %s and Bluetooth up: %s, takes %s or %s', (wifi, bluetoothUp, small, other) => {
  for (const [cloudEnabled, cloudUp, away] of CLOUD) {
    const route = (sizeBytes, preferWifi) =>
      chooseRoute({ wifi, bluetoothUp, cloudUp, cloudEnabled, sizeBytes, preferWifi });
    expect([route(65_535, false), route(65_536, false), route(65_535, true), route(65_536, true)]).toEqual(
      [small, other, other, other].map((choice) => (choice === 'away' ? away : choice)),
    );
  }
});
