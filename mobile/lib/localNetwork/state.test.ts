import { expect, it } from 'vitest';
import { networkStateOf } from './state';

const wifi = { handle: '101', interfaceName: 'wlan0', addresses: ['192.168.1.7/24'] };
const hotspot = { handle: null, interfaceName: 'ap0', addresses: ['192.168.43.1/24'] };
const idOf = (...locals) => networkStateOf({ locals, internet: true }).localId;

it('has no local network until one has an address', () => {
  expect(idOf()).toBeNull();
  expect(idOf({ ...wifi, addresses: [] })).toBeNull();
  expect(idOf({ ...wifi, addresses: ['2001:db8::7/64'] })).not.toBeNull();
});

it('sees no change in a new IPv6 address, or in the order of the networks', () => {
  expect(idOf({ ...wifi, addresses: ['2001:db8::9/64', ...wifi.addresses] })).toBe(idOf(wifi));
  expect(idOf(wifi, hotspot)).toBe(idOf(hotspot, wifi));
});

it('sees a change in another network with the same address, in a new address, and in the hotspot', () => {
  const ids = [
    idOf(wifi),
    idOf({ ...wifi, handle: '102' }),
    idOf({ ...wifi, addresses: ['192.168.1.8/24'] }),
    idOf(hotspot),
    idOf(wifi, hotspot),
  ];
  expect(new Set(ids).size).toBe(ids.length);
});
