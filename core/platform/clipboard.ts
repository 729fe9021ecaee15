import type { Stop } from './basics';
import type { PickedFile } from './files';

export type ClipContent =
  | { kind: 'text'; text: string; sensitive: boolean }
  | { kind: 'files'; files: PickedFile[] }
  | { kind: 'empty' }
  | { kind: 'unreadable' };

export interface Clipboard {
  /** Reads while one of the app's screens has the focus. */
  read(): Promise<ClipContent>;
  /**
   * Reads through the invisible reader. A clip that is marked sensitive, or was copied before the wall time
   * `notBefore`, is left unread and counts as empty.
   */
  readFresh(notBefore: number): Promise<ClipContent>;
  /** Works in the background. Returns false when the system will not take a text this large. */
  write(text: string, sensitive: boolean): Promise<boolean>;
}

/** What the tile, the notice, a share or the selection menu left for the core, which may not have been running. */
export interface InboxItem {
  id: string;
  createdAt: number;
  content: ClipContent;
}

export interface Inbox {
  /** Oldest first. */
  list(): Promise<InboxItem[]>;
  /** Leaves the item's files: the core releases each when its transfer ends. */
  remove(id: string): Promise<void>;
  onItem(listener: () => void): Stop;
}
