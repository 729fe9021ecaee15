import type { NetworkState, Watchable } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import NativeLan, { type LocalNetwork } from '../modules/lan';
import { networkStateOf } from './localNetwork/state';

let locals: readonly LocalNetwork[] = [];
const store = createStore<NetworkState>(() => ({ localId: null, internet: false }));

NativeLan.addListener('onNetworks', (networks) => {
  locals = networks.locals;
  const state = networkStateOf(networks);
  if (!shallow(state, store.getState())) store.setState(state);
});
NativeLan.watchNetworks();

export const network: Watchable<NetworkState> = store;
export const localNetworks = (): readonly LocalNetwork[] => locals;
