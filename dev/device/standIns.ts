import type { ClipContent, Clock } from '@hitherly/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createClipboardStandIn, type ClipboardStandIn } from './clipboard';
import { createCopyWatcherStandIn, type CopyWatcherStandIn } from './copyWatcher';
import { createInboxStandIn, type InboxStandIn } from './inbox';
import { createPresenceStandIn, type PresenceStandIn } from './presence';
import { createPushStandIn, type PushStandIn } from './push';
import { createShadeStandIn, type ShadeStandIn } from './shade';

/** The parts of a Platform that stand in for Android itself, and need nothing from where they run. */
export interface PhoneStandIns {
  packageName: string;
  screenOn: StoreApi<boolean>;
  inFront: StoreApi<boolean>;
  presence: PresenceStandIn;
  push: PushStandIn;
  clipboard: ClipboardStandIn;
  inbox: InboxStandIn;
  copyWatcher: CopyWatcherStandIn;
  shade: ShadeStandIn;
  /** The user copies this in another app. */
  copy(content: ClipContent): void;
}

export function createPhoneStandIns(clock: Clock, apps: Parameters<typeof createShadeStandIn>[0]): PhoneStandIns {
  const clipboard = createClipboardStandIn(clock);
  const copyWatcher = createCopyWatcherStandIn();
  clipboard.onWrite(() => copyWatcher.reportClipboardOverlay());
  return {
    packageName: 'app.hitherly',
    screenOn: createStore<boolean>(() => true),
    inFront: createStore<boolean>(() => false),
    presence: createPresenceStandIn(),
    push: createPushStandIn(),
    clipboard,
    inbox: createInboxStandIn(clock),
    copyWatcher,
    shade: createShadeStandIn(apps, () => clock.now()),
    copy(content) {
      clipboard.put(content);
      copyWatcher.reportCopy();
      copyWatcher.reportClipboardOverlay();
    },
  };
}
