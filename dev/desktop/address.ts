import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs, whose networks a phone is not on. */
const VIRTUAL = /^(docker|br-|bridge|virbr|vmnet|vboxnet|vEthernet|u?tun|wg|tailscale)/;

/** The address at which a phone is likeliest to reach this computer. */
export function lanHost(only?: string, interfaces = networkInterfaces()): string | null {
  const candidates = Object.entries(interfaces)
    .filter(([name]) => (only ? name === only : !VIRTUAL.test(name)))
    .flatMap(([, addresses = []]) => addresses.filter(({ family, internal }) => family === 'IPv4' && !internal))
    .map(({ address }) => address);
  return candidates.find((address) => !address.startsWith('169.254.')) ?? candidates[0] ?? null;
}
