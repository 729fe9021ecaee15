import type { Clock, Log, Secrets, Storage, Watchable } from './platform/basics';
import type { Clipboard, Inbox } from './platform/clipboard';
import type { BleLink, Lan, NetworkState, PushChannel, Server } from './platform/connectivity';
import type { CopyWatcher } from './platform/copyWatcher';
import type { Crypto } from './platform/crypto';
import type { Downloads, Sources } from './platform/files';
import type { Presence } from './platform/presence';
import type { Shade } from './platform/shade';

export type * from './platform/basics';
export type * from './platform/clipboard';
export type * from './platform/connectivity';
export type * from './platform/copyWatcher';
export type * from './platform/crypto';
export type * from './platform/files';
export type * from './platform/presence';
export type * from './platform/shade';

/** What a device must supply. An entry point builds one and hands it to `startHitherly`. */
export interface Platform {
  deviceName: string;
  /** The app's own package, whose notifications and toasts are never mirrored or taken for a copy. */
  packageName: string;
  clock: Clock;
  log: Log;
  crypto: Crypto;
  secrets: Secrets;
  storage: Storage;

  screenOn: Watchable<boolean>;
  /** Whether one of the app's own screens is in front. */
  inFront: Watchable<boolean>;
  presence: Presence;

  network: Watchable<NetworkState>;
  lan: Lan;
  ble: BleLink;
  /** Null in a build that was given no server's address. */
  server: Server | null;
  /** Null where nothing but the foreground service wakes the app. */
  push: PushChannel | null;

  clipboard: Clipboard;
  inbox: Inbox;
  copyWatcher: CopyWatcher;
  sources: Sources;
  downloads: Downloads;
  shade: Shade;
}
