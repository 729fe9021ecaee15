import type { Lan, SocketEvents } from '@hitherly/core';
import { lanAddress } from '@hitherly/core/protocol/messages';
import type { default as NativeLan, LocalNetwork } from '../../modules/lan';
import { addressOf, choosePath, socketHostOf } from './path';

type Cause = 'unreachable' | 'not_local';

/** Such a name is looked up by multicast. Any other would be sent to a DNS server, so it is never looked up. */
const MDNS_NAME = /\.local\.?$/i;

function split(address: string): { host: string; port: number } {
  const colon = lanAddress.parse(address).lastIndexOf(':');
  return { host: address.slice(0, colon).replace(/[[\]]/g, ''), port: Number(address.slice(colon + 1)) };
}

export function createLan(native: typeof NativeLan, networks: () => readonly LocalNetwork[]): Lan {
  const sockets = new Map<number, SocketEvents<Cause>>();
  const browses = new Map<number, (txtId: string, address: string) => void>();
  let lastId = 0;

  function close(id: number): void {
    if (sockets.delete(id)) native.close(id);
  }

  function fail(id: number, cause: Cause): void {
    const events = sockets.get(id);
    close(id);
    events?.onClose(cause);
  }

  async function lookUp(host: string): Promise<string[]> {
    const handle = networks().find((network) => network.handle !== null)?.handle;
    return handle && MDNS_NAME.test(host) ? native.lookUp(handle, host) : [host];
  }

  async function open(id: number, address: string): Promise<void> {
    const { host, port } = split(address);
    const path = choosePath(await lookUp(host), networks());
    if (!path) return fail(id, 'not_local');
    const { interfaceName, handle } = path.network;
    if (sockets.has(id)) native.open(id, `ws://${addressOf(path, port)}/`, socketHostOf(path), interfaceName, handle);
  }

  native.addListener('onOpen', ({ id }) => sockets.get(id)?.onOpen());
  native.addListener('onFrame', ({ id, frame }) => sockets.get(id)?.onFrame(frame));
  native.addListener('onClose', ({ id }) => fail(id, 'unreachable'));
  native.addListener('onService', ({ id, encodedTxtId, hosts, port }) => {
    const path = choosePath(hosts, networks());
    if (path) browses.get(id)?.(decodeURIComponent(encodedTxtId), addressOf(path, port));
  });

  return {
    dial(address, events) {
      const id = ++lastId;
      sockets.set(id, events);
      open(id, address).catch(() => fail(id, 'unreachable'));
      return {
        send: (frame) => (typeof frame === 'string' ? native.sendText(id, frame) : native.sendBytes(id, frame)),
        close: () => close(id),
      };
    },

    discover(serviceType, onFound) {
      const id = ++lastId;
      browses.set(id, onFound);
      native.startBrowsing(id, serviceType);
      return () => {
        if (browses.delete(id)) native.stopBrowsing(id);
      };
    },
  };
}
