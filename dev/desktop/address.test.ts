import { expect, it } from 'vitest';
import { lanHost } from './address';

const ipv4 = (address, internal = false) => ({ address, family: 'IPv4', internal });
const offline = { lo: [ipv4('127.0.0.1', true)], docker0: [ipv4('172.17.0.1')], utun3: [ipv4('10.8.0.2')] };
const online = {
  ...offline,
  en5: [ipv4('169.254.7.7')],
  en0: [{ address: 'fe80::1', family: 'IPv6', internal: false }, ipv4('192.168.1.20')],
};

it('passes over loopback, containers, VPNs and self-assigned addresses', () => {
  expect(lanHost(undefined, online)).toBe('192.168.1.20');
  expect(lanHost(undefined, offline)).toBeNull();
});

it('takes the interface that it is told to', () => {
  expect(lanHost('docker0', online)).toBe('172.17.0.1');
});
