import type { Lan } from '@hitherly/core';
import { BlockList, isIP } from 'node:net';
import { localSubnets } from './network';
import { dialWebSocket } from './webSocket';

const familyOf = (ip: string): 'ipv4' | 'ipv6' => (isIP(ip) === 6 ? 'ipv6' : 'ipv4');

function isNeighbour(host: string): boolean {
  const subnets = new BlockList();
  for (const [ip = '', bits] of localSubnets().map((subnet) => subnet.split('/'))) {
    subnets.addSubnet(ip, Number(bits), familyOf(ip));
  }
  return host === 'localhost' || (isIP(host) !== 0 && subnets.check(host, familyOf(host)));
}

/** Dials only within this computer's own subnets. */
export const dialNeighbour: Lan['dial'] = (address, events) => {
  if (isNeighbour(address.replace(/^\[|\]?:\d+$/g, ''))) return dialWebSocket(`ws://${address}/`, events);
  const refusal = setImmediate(() => events.onClose('not_local'));
  return { send: () => undefined, close: () => clearImmediate(refusal) };
};
