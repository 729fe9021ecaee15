import type { Watchable } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import power from '../modules/power';

export const screenOn: Watchable<boolean> = createStore<boolean>((set) => {
  power.addListener('onScreen', ({ on }) => set(on));
  return power.isScreenOn();
});
