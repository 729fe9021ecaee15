import type { Lan } from '@hitherly/core';
import { Bonjour, type ServiceConfig } from 'bonjour-service';

/** Multicast is easily lost on Wi-Fi, and the library asks only once. */
const ASK_AGAIN_MS = 1000;

/** `_hitherly._tcp` is `hitherly` to the library. */
const bareType = (serviceType: string): string => serviceType.replace(/^_|\._tcp$/g, '');

export const browseMdns: Lan['discover'] = (serviceType, onFound) => {
  const bonjour = new Bonjour();
  // Of all the addresses that a service lists, the one that its answer came from is known to be on this network.
  const browser = bonjour.find({ type: bareType(serviceType) }, ({ txt, referer, port }) => {
    if (referer && typeof txt?.id === 'string') onFound(txt.id, `${referer.address}:${port}`);
  });
  const asking = setInterval(() => browser.update(), ASK_AGAIN_MS);
  return () => {
    clearInterval(asking);
    bonjour.destroy();
  };
};

/** Announces a service on the network where this computer has the address `ip`. Returns what withdraws it. */
export function advertiseMdns(serviceType: string, id: string, ip: string, port: number): () => Promise<void> {
  // The library passes these on to multicast-dns, although its types do not say so.
  const socket = { interface: ip, bind: '0.0.0.0' } as Partial<ServiceConfig>;
  // An answer cannot be sent once the address has gone, and by default that would throw.
  const bonjour = new Bonjour(socket, () => undefined);
  // A host name for each address, or phones would go on using the old one from their caches.
  const host = `${id}-${ip.replaceAll('.', '-')}.local`;
  bonjour.publish({ name: id, type: bareType(serviceType), host, port, txt: { id }, disableIPv6: true, probe: false });
  return () => new Promise((withdrawn) => bonjour.unpublishAll(() => bonjour.destroy(withdrawn)));
}
