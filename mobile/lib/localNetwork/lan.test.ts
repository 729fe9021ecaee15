import { EventEmitter } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createLan } from './lan';

const home = { handle: '101', interfaceName: 'wlan0', addresses: ['192.168.1.7/24', 'fe80::7/64', '2001:db8:1::7/64'] };
const campus = { handle: '102', interfaceName: 'wlan0', addresses: ['198.51.100.7/24'] };
const hotspot = { handle: null, interfaceName: 'ap0', addresses: ['fe80::1%ap0/64', '192.168.43.1/24'] };

function setUp(networks) {
  const native = new EventEmitter();
  for (const name of ['lookUp', 'open', 'sendText', 'sendBytes', 'close', 'startBrowsing', 'stopBrowsing']) {
    native[name] = vi.fn();
  }
  const events = { onOpen: vi.fn(), onFrame: vi.fn(), onClose: vi.fn() };
  return { native, events, lan: createLan(native, () => networks) };
}

describe('dialling', () => {
  it.each([
    ['the same subnet', '192.168.1.20:47830', [home], '192.168.1.20', home],
    ['a private address behind the router', '10.2.0.9:47830', [hotspot, home], '10.2.0.9', home],
    ['a link-local address', '169.254.3.4:47830', [home], '169.254.3.4', home],
    ['a public address on the same subnet', '198.51.100.20:47830', [campus], '198.51.100.20', campus],
    ['a Mac on the hotspot, unbound', '192.168.43.9:47830', [home, hotspot], '192.168.43.9', hotspot],
    ['IPv6 on the same subnet', '[2001:db8:1::20]:47830', [home], '2001:db8:1::20', home],
    ['link-local IPv6, with its interface', '[fe80::20]:47830', [home], 'fe80::20%wlan0', home],
  ])('reaches %s', async (_, address, networks, ip, { interfaceName, handle }) => {
    const { native, events, lan } = setUp(networks);
    lan.dial(address, events);
    await settle();
    expect(native.open).toHaveBeenCalledExactlyOnceWith(1, `ws://${address}/`, ip, interfaceName, handle);
  });

  it.each([
    ['a public address', '203.0.113.9:80', [home, campus]],
    ['a public address wrapped in IPv6', '[::ffff:203.0.113.9]:80', [home]],
    ['public IPv6', '[2001:db8:2::20]:80', [home]],
    ["a carrier's or a VPN's address", '100.64.0.9:80', [home]],
    ['the phone itself', '127.0.0.1:80', [home]],
    ['an address that reads as private only in octal', '012.0.0.1:80', [home]],
    ['a name that needs a DNS server', 'mac.example:80', [home]],
    ['a private address beyond the hotspot', '192.168.1.20:80', [hotspot]],
    ['anything with no local network', '192.168.1.20:80', []],
  ])('refuses %s, undialled', async (_, address, networks) => {
    const { native, events, lan } = setUp(networks);
    lan.dial(address, events);
    expect(events.onClose).not.toHaveBeenCalled();
    await settle();
    expect(events.onClose).toHaveBeenCalledExactlyOnceWith('not_local');
    expect(native.open).not.toHaveBeenCalled();
    expect(native.lookUp).not.toHaveBeenCalled();
  });

  it('holds the addresses of a .local name to the same rule', async () => {
    const { native, events, lan } = setUp([home]);
    native.lookUp.mockResolvedValueOnce(['203.0.113.9', '192.168.1.20']);
    native.lookUp.mockResolvedValueOnce(['203.0.113.9']);
    native.lookUp.mockRejectedValueOnce(new Error('unknown host'));
    for (let dial = 0; dial < 3; dial++) {
      lan.dial('Studio-Mac.LOCAL:47830', events);
      await settle();
    }
    expect(native.open.mock.calls).toEqual([[1, 'ws://192.168.1.20:47830/', '192.168.1.20', 'wlan0', '101']]);
    expect(events.onClose.mock.calls).toEqual([['not_local'], ['unreachable']]);
  });

  it('opens nothing and says nothing when it is closed during the look-up', async () => {
    const { native, events, lan } = setUp([home]);
    native.lookUp.mockResolvedValue(['192.168.1.20']);
    lan.dial('mac.local:47830', events).close();
    await settle();
    expect(native.open).not.toHaveBeenCalled();
    expect(events.onClose).not.toHaveBeenCalled();
  });

  it('reports one close, frees the socket, and passes on no frame after it', async () => {
    const { native, events, lan } = setUp([home]);
    lan.dial('192.168.1.20:47830', events);
    await settle();
    native.emit('onOpen', { id: 1 });
    native.emit('onFrame', { id: 1, frame: '{"first":1}' });
    native.emit('onClose', { id: 1 });
    native.emit('onFrame', { id: 1, frame: '{"late":1}' });
    native.emit('onClose', { id: 1 });
    expect(events.onFrame.mock.calls).toEqual([['{"first":1}']]);
    expect(events.onClose.mock.calls).toEqual([['unreachable']]);
    expect(native.close.mock.calls).toEqual([[1]]);
  });
});

describe('discovery', () => {
  it("reports a service's best local address, until it is stopped", () => {
    const { native, lan } = setUp([home]);
    const onFound = vi.fn();
    const announce = (hosts) => native.emit('onService', { id: 1, encodedTxtId: 'mac%20%C3%A9', hosts, port: 47830 });
    const stop = lan.discover('_hitherly._tcp', onFound);
    announce(['fe80::20%wlan0', '172.17.0.1', '192.168.1.20']);
    announce(['fe80::20%wlan0']);
    announce(['203.0.113.9']);
    stop();
    announce(['192.168.1.21']);
    expect(onFound.mock.calls).toEqual([
      ['mac é', '192.168.1.20:47830'],
      ['mac é', '[fe80::20]:47830'],
    ]);
    expect(native.stopBrowsing).toHaveBeenCalledExactlyOnceWith(1);
  });
});
