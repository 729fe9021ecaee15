import { startHitherly, type Hitherly } from '@hitherly/core';
import { systemClock } from '../device/clock';
import type { PresenceStandIn } from '../device/presence';
import type { ShadeStandIn } from '../device/shade';
import { createPhoneStandIns } from '../device/standIns';
import type { Wiring } from '../launcher/contract';
import { APPS } from './apps';
import { createBrowserClipboard, type BrowserClipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { browserCrypto } from './crypto';
import { openDownloads, type BrowserDownloads } from './downloads';
import { browserSources, holdFiles } from './sources';
import { browserSecrets, browserStorage } from './storage';
import { createSystem, select, type System, type SystemSettings } from './system';

/** The real core, and the stand-ins for all that surrounds it on a phone. */
export interface BrowserPhone {
  core: Hitherly;
  system: System;
  clipboard: BrowserClipboard;
  presence: PresenceStandIn;
  shade: ShadeStandIn;
  downloads: BrowserDownloads;
  /** What the tile and the persistent notice do. */
  openReader(): Promise<void>;
  /** What the share target and the selection menu do. */
  shareText(text: string): void;
  shareFiles(files: readonly File[]): Promise<void>;
}

export async function bootPhone(): Promise<BrowserPhone> {
  const wiring = (await (await fetch('/desk/wiring')).json()) as Wiring;
  const system = createSystem();
  const standIns = createPhoneStandIns(systemClock, Object.values(APPS));
  const { copyWatcher, inbox, presence, shade } = standIns;
  const clipboard = createBrowserClipboard(standIns);
  const downloads = await openDownloads();

  function bindServices({ accessibility, notificationAccess }: SystemSettings): void {
    copyWatcher.setRunning(accessibility);
    shade.setAccess(notificationAccess);
  }
  bindServices(system.settings.getState());
  system.settings.subscribe(bindServices);
  // The app can switch its own Accessibility Service off.
  copyWatcher.running.subscribe((accessibility) => system.settings.setState({ accessibility }));

  const core = await startHitherly({
    ...standIns,
    deviceName: 'Browser phone',
    clock: systemClock,
    log: console.info,
    crypto: browserCrypto,
    secrets: browserSecrets,
    storage: browserStorage,
    screenOn: select(system.display, ({ on }) => on),
    inFront: select(system.display, ({ on, stack }) => on && stack.length === 0),
    ...createConnectivity(system.settings, wiring),
    clipboard,
    sources: browserSources,
    downloads,
  });

  return {
    core,
    system,
    clipboard,
    presence,
    shade,
    downloads,
    openReader: async () => inbox.leave(await clipboard.read()),
    shareText: (text) => inbox.leave({ kind: 'text', text, sensitive: false }),
    async shareFiles(files) {
      if (files.length > 0) inbox.leave({ kind: 'files', files: await holdFiles(files) });
    },
  };
}
