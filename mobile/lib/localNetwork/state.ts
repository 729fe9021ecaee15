import type { NetworkState } from '@hitherly/core';
import type { LocalNetwork, Networks } from '../../modules/lan';
import { subnetsOf } from './path';

/** IPv6 addresses are left out: they come and go all day on one and the same network. */
function identify(network: LocalNetwork): string {
  const ipv4 = subnetsOf(network).flatMap(([address]) => (address.kind() === 'ipv4' ? [address.toString()] : []));
  return [network.handle ?? network.interfaceName, ...ipv4.sort()].join(' ');
}

export function networkStateOf({ locals, internet }: Networks): NetworkState {
  const usable = locals.filter(({ addresses }) => addresses.length > 0);
  return { localId: usable.map(identify).sort().join(', ') || null, internet };
}
