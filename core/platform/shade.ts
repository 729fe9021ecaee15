import type { Stop, Watchable } from './basics';

/** The latest message of a chat app's notification. */
export interface ChatMessage {
  /** The name of a group chat. */
  conversation: string | null;
  sender: string | null;
  text: string | null;
  /** Apps add the user's own reply to the notification that it answers. */
  fromUser: boolean;
}

export interface PostedNotification {
  key: string;
  pkg: string;
  /** The wall time of its latest update. */
  postedAt: number;
  title: string | null;
  text: string | null;
  chat: ChatMessage | null;
  canReply: boolean;
  ongoing: boolean;
  groupSummary: boolean;
  localOnly: boolean;
  showsProgress: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export type ShadeEvent =
  | { kind: 'posted'; notification: PostedNotification }
  | { kind: 'removed'; key: string }
  /** Anything may have changed while the listener was away. */
  | { kind: 'connected' };

/** `failed` means that the app has withdrawn its reply action. */
export type ReplyOutcome = 'posted' | 'gone' | 'no_reply_action' | 'failed';

/** The notification listener. */
export interface Shade {
  access: Watchable<boolean>;
  /** What is in the shade now, or null while the listener is not connected. */
  active(): Promise<PostedNotification[] | null>;
  onEvent(listener: (event: ShadeEvent) => void): Stop;
  reply(key: string, text: string): Promise<ReplyOutcome>;
  installedApps(): Promise<InstalledApp[]>;
  /** A URI that an Image can show. */
  appIcon(packageName: string): Promise<string | null>;
}
