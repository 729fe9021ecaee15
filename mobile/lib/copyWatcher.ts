import type { CopySignal, CopyWatcher } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import native from '../modules/copy-watcher';

const running = createStore<boolean>(() => native.isRunning());
native.addListener('onRunning', (event) => running.setState(event.running));

export const copyWatcher: CopyWatcher = {
  running,
  onSignal(listener) {
    const subscription = native.addListener('onSignal', ({ json }) => listener(JSON.parse(json) as CopySignal));
    return () => subscription.remove();
  },
  traits: () => native.traits(),
  disable: () => native.disable(),
};
