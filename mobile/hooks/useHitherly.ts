import type { Hitherly } from '@hitherly/core';
import { useStore } from 'zustand';
import { requiredContext } from './requiredContext';

export const [HitherlyContext, useHitherly] = requiredContext<Hitherly>('The core');

/** A screen outlives the pairing by a frame when it ends, hence the plain word. */
export const useMacName = (): string =>
  useStore(useHitherly().pairing.state, (state) => (state.step === 'unpaired' ? 'Mac' : state.macName));
