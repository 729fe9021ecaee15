import { createStore } from 'zustand/vanilla';
import type { Settings } from '../api';
import type { Records } from '../delivery/records';
import type { Watchable } from '../platform';

const KEY = 'settings';

const DEFAULTS: Settings = {
  preferWifi: false,
  autoCopy: false,
  autoCopyConsentAt: null,
  autoCopyStopped: false,
  cloudEnabled: false,
  mirroringEnabled: false,
  setupDismissed: false,
};

export interface SettingsStore {
  state: Watchable<Settings>;
  /**
   * Takes effect at once, since turning something off must never wait for a disk. If it cannot be stored, the call
   * refuses with `not_saved` and the change is stored as soon as that is possible.
   */
  change(changes: Partial<Settings>): Promise<void>;
}

export async function openSettings(records: Records): Promise<SettingsStore> {
  const stored = await records.read<Partial<Settings>>(KEY);
  const state = createStore<Settings>(() => ({ ...DEFAULTS, ...stored }));
  return {
    state,
    async change(changes) {
      state.setState(changes);
      await records.writeOrKeep(KEY, state.getState);
    },
  };
}
