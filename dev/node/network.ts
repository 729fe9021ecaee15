import type { NetworkState, Watchable } from '@hitherly/core';
import { networkInterfaces } from 'node:os';
import { setInterval } from 'node:timers';
import { createStore } from 'zustand/vanilla';

const POLL_MS = 100;

/** Each as `address/prefix length`. Loopback is among them, since the Mac stand-in may be there. */
export const localSubnets = (): string[] =>
  Object.values(networkInterfaces()).flatMap((addresses = []) => addresses.flatMap(({ cidr }) => cidr ?? []));

/** Android reports a change of network. Node does not, so this looks for one. */
export function watchNetwork(): Watchable<NetworkState> {
  const look = (): string =>
    localSubnets()
      .filter((subnet) => !subnet.includes(':'))
      .join();
  const network = createStore<NetworkState>(() => ({ localId: look(), internet: true }));
  setInterval(() => {
    const localId = look();
    if (localId !== network.getState().localId) network.setState({ localId });
  }, POLL_MS).unref();
  return network;
}
