import type { Stop, Watchable } from '@hitherly/core';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const ignoreChanges = (): Stop => () => {};

/** Like `useStore`, but a screen that is behind another spends nothing on redrawing. */
export function useWhileInFront<Value>(store: Watchable<Value>): Value {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, store.getState);
}
