import ipaddr from 'ipaddr.js';
import type { LocalNetwork } from '../../modules/lan';

type Subnet = ReturnType<typeof ipaddr.parseCIDR>;

export interface LocalPath {
  /** In its one plain form, so that Android cannot read it as another address. */
  ip: string;
  network: LocalNetwork;
  /** On the network's own subnet, and not behind its router. */
  direct: boolean;
}

const LOCAL_RANGES = ['private', 'linkLocal', 'uniqueLocal'];
const NEVER_A_PEER = ['unspecified', 'loopback', 'multicast', 'broadcast'];

const withoutZone = (address: string): string => address.replace(/%[^/]*/, '');

export const subnetsOf = ({ addresses }: LocalNetwork): Subnet[] =>
  addresses.map((address) => ipaddr.parseCIDR(withoutZone(address)));

function pathTo(host: string, networks: readonly LocalNetwork[]): LocalPath | null {
  const text = withoutZone(host);
  if (!ipaddr.IPv4.isValidFourPartDecimal(text) && !ipaddr.IPv6.isValid(text)) return null;
  const ip = ipaddr.process(text);
  if (NEVER_A_PEER.includes(ip.range())) return null;

  const holds = ([own, bits]: Subnet): boolean => own.kind() === ip.kind() && ip.match(own, bits);
  const neighbour = networks.find((network) => subnetsOf(network).some(holds));
  if (neighbour) return { ip: ip.toString(), network: neighbour, direct: true };

  // Beyond the subnet of the phone's own hotspot there is only mobile data.
  const joined = networks.find(({ handle }) => handle !== null);
  return joined && LOCAL_RANGES.includes(ip.range()) ? { ip: ip.toString(), network: joined, direct: false } : null;
}

const isIpv6 = ({ ip }: LocalPath): boolean => ip.includes(':');

/** The best way to any of a host's IP addresses that stays on a local network, or null if there is none. */
export function choosePath(hosts: readonly string[], networks: readonly LocalNetwork[]): LocalPath | null {
  const rank = (path: LocalPath): number => (isIpv6(path) ? 2 : 0) + (path.direct ? 0 : 1);
  const paths = hosts.flatMap((host) => pathTo(host, networks) ?? []);
  return paths.sort((a, b) => rank(a) - rank(b))[0] ?? null;
}

export const addressOf = (path: LocalPath, port: number): string =>
  isIpv6(path) ? `[${path.ip}]:${port}` : `${path.ip}:${port}`;

/** A link-local IPv6 address means nothing to a socket without its interface. */
export const socketHostOf = (path: LocalPath): string =>
  isIpv6(path) && ipaddr.parse(path.ip).range() === 'linkLocal' ? `${path.ip}%${path.network.interfaceName}` : path.ip;
