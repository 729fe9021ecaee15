import type { Stop, Watchable } from './basics';

export interface PostedNotification {
  key: string;
  pkg: string;
  title: string | null;
  text: string | null;
  canReply: boolean;
  ongoing: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export type ShadeEvent =
  | { kind: 'posted'; notification: PostedNotification }
  | { kind: 'removed'; key: string }
  | { kind: 'connected'; active: PostedNotification[] };

/** The notification listener. */
export interface Shade {
  access: Watchable<boolean>;
  onEvent(listener: (event: ShadeEvent) => void): Stop;
  reply(key: string, text: string): Promise<'posted' | 'gone' | 'no_reply_action'>;
  installedApps(): Promise<InstalledApp[]>;
  /** A URI that an Image can show. */
  appIcon(packageName: string): Promise<string | null>;
}
