import type { Watchable } from '@hitherly/core';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** AppState follows React Native's own activity alone, so the invisible reader and share screens do not count. */
export const inFront: Watchable<boolean> = createStore<boolean>((set) => {
  AppState.addEventListener('change', (state) => set(state === 'active'));
  return AppState.currentState === 'active';
});
