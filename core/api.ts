import type { Progress, Transfer, TransferKind } from './delivery/transfer';
import type { LinkStatus, Route } from './links/status';
import type { InstalledApp, PickedFile, Watchable } from './platform';

export type PairingState =
  /** `endedBy` names the Mac when it was the one that unpaired. */
  | { step: 'unpaired'; endedBy?: string }
  | { step: 'connecting'; macName: string }
  | { step: 'comparing'; macName: string; checkCode: string }
  /** Confirmed here, and stored. The Mac has yet to agree. */
  | { step: 'pending'; macName: string; checkCode: string }
  | { step: 'paired'; macName: string; checkCode: string; pairedAt: number };

export interface PairingApi {
  state: Watchable<PairingState>;
  /** Checks the QR code's text without touching any link, and returns the Mac's name. Throws `bad_code`. */
  preview(code: string): string;
  /** Runs the handshake up to `comparing`. Refuses with `bad_code`, or `mac_unreachable` (the code is still good). */
  scan(code: string): Promise<void>;
  /** Resolves once the Mac has agreed or the user has cancelled. */
  confirm(): Promise<void>;
  /** Leaves any step before `paired`. */
  cancel(): Promise<void>;
  unpair(): Promise<void>;
}

export interface ConnectionState {
  /** The link that a short clip would take now. */
  current: Route | 'offline';
  links: Record<Route, LinkStatus>;
  /** The `host:port` tried over Wi-Fi. */
  lanAddress: string | null;
  /** Something at the Mac's place keeps taking connections without answering, and no link is up. */
  mayBeForgotten: boolean;
}

export interface ConnectionApi {
  state: Watchable<ConnectionState>;
  retry(): void;
  /** Plain text for a bug report. It holds no content, names, addresses or keys. */
  diagnostics(): string;
}

export interface HistoryPage {
  /** Newest first. */
  transfers: readonly Transfer[];
  hasMore: boolean;
}

export interface HistoryApi {
  /** The last 20 transfers, newest first. */
  recent: Watchable<readonly Transfer[]>;
  /** Goes up when any entry is added, changed or removed, at most ten times a second. Progress does not move it. */
  revision: Watchable<number>;
  /** By transfer id, for files that have begun to move and are not finished. */
  progress: Watchable<Readonly<Record<string, Progress>>>;
  /** Unchanged entries keep their identity from one call to the next. */
  page(kinds: readonly TransferKind[] | null, limit: number): Promise<HistoryPage>;
  /** An unfinished transfer, or a finished one that has been listed or has finished since the start. */
  find(id: string): Transfer | undefined;
  /** These two leave unfinished transfers, and received files, alone. */
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
  cancel(id: string): Promise<void>;
  retry(id: string): Promise<void>;
}

export interface Settings {
  preferWifi: boolean;
  autoCopy: boolean;
  autoCopyConsentAt: number | null;
  /** The system turned Auto-copy off, and the user has not yet answered the banner. */
  autoCopyStopped: boolean;
  cloudEnabled: boolean;
  mirroringEnabled: boolean;
  setupDismissed: boolean;
}

export interface SettingsApi {
  state: Watchable<Settings>;
  change(changes: Partial<Pick<Settings, 'preferWifi' | 'mirroringEnabled' | 'setupDismissed'>>): Promise<void>;
}

/** `awaitingService` follows consent until the service runs. `stopped` means that the system turned it off. */
export type AutoCopyState = 'off' | 'awaitingService' | 'on' | 'stopped';

export interface AutoCopyApi {
  state: Watchable<AutoCopyState>;
  /** Stores the time of consent. The screen then opens the accessibility settings. */
  agree(): Promise<void>;
  /** From any state, so it also gives up waiting and dismisses the banner. */
  turnOff(): Promise<void>;
}

export interface MirroringApi {
  access: Watchable<boolean>;
  /** The label of each enabled app, by its package. */
  enabledApps: Watchable<Readonly<Record<string, string>>>;
  /** Every app but this one. */
  installedApps(): Promise<InstalledApp[]>;
  appIcon(packageName: string): Promise<string | null>;
  setAppEnabled(app: InstalledApp, enabled: boolean): Promise<void>;
}

export type AccountState =
  /** This build has no server. */
  | { step: 'unavailable' }
  /** `expired` means that the server ended the session. */
  | { step: 'signedOut'; expired: boolean }
  | { step: 'signedIn'; email: string };

export interface AccountApi {
  state: Watchable<AccountState>;
  requestCode(email: string): Promise<void>;
  /** Turns cloud sync on. */
  signIn(email: string, code: string): Promise<void>;
  setCloudEnabled(enabled: boolean): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** All that a screen can see and do. A call that cannot be carried out rejects: show `messageOf(error)`. */
export interface Hitherly {
  pairing: PairingApi;
  connection: ConnectionApi;
  history: HistoryApi;
  settings: SettingsApi;
  autoCopy: AutoCopyApi;
  mirroring: MirroringApi;
  account: AccountApi;
  /** Resolves once stored: one transfer for text, or one for each file on the clipboard. */
  sendClipboard(): Promise<Transfer[]>;
  /** Resolves once stored. A file that cannot go comes back failed, with its reason, and the others go on. */
  sendFiles(files: readonly PickedFile[]): Promise<Transfer[]>;
}
