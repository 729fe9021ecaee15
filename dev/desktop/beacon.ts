import { MDNS_SERVICE } from '@hitherly/core/links/macFinder';
import type { NodeMac } from '../mac/nodeMac';
import { advertiseMdns } from '../node/mdns';
import { watchNetwork } from '../node/network';

/** Keeps the Mac findable as its address changes: by mDNS, and by a hello on any link that is still up. */
export function startBeacon(mac: NodeMac, onMove: () => void): () => Promise<void> {
  function advertise(at: string | null): () => Promise<void> {
    const [ip, port] = at?.split(':') ?? [];
    return ip ? advertiseMdns(MDNS_SERVICE, mac.id, ip, Number(port)) : async () => undefined;
  }

  let address = mac.lanAddress();
  let withdraw = advertise(address);

  const stopWatching = watchNetwork().subscribe(() => {
    if (mac.lanAddress() === address) return;
    address = mac.lanAddress();
    void withdraw();
    withdraw = advertise(address);
    mac.links.announce();
    onMove();
  });

  return () => {
    stopWatching();
    return withdraw();
  };
}
