import type { CopyWatcher } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import native from '@/modules/copy-watcher';

const running = createStore<boolean>(() => native.isRunning());
native.addListener('onRunning', (event) => running.setState(event.running));

export const copyWatcher: CopyWatcher = {
  running,
  onSignal(listener) {
    const subscription = native.addListener('onSignal', listener);
    return () => subscription.remove();
  },
  traits: () => native.traits(),
  disable: () => native.disable(),
};
