import type { Download, HistoryApi, PickedFile, Route, Transfer, Watchable } from '@hitherly/core';

export interface MacNotification {
  key: string;
  pkg: string;
  title: string;
  text: string;
  canReply: boolean;
}

export interface MacState {
  name: string;
  /** Null until a phone has confirmed the pairing. */
  phoneName: string | null;
  /** Set from the moment a phone has scanned the code. */
  checkCode: string | null;
  linksUp: readonly Route[];
  clipboard: string;
  notifications: readonly MacNotification[];
  /** The files received since the start, oldest first. */
  downloads: readonly Download[];
  /** The account that it is signed in to. */
  email: string | null;
}

/** What the user of the Mac stand-in can see and do. */
export interface Mac {
  state: Watchable<MacState>;
  history: HistoryApi;
  /** The text of a new QR code. A negative lifetime gives an expired one. */
  newCode(lifetimeSeconds?: number): string;
  /** Puts the text on the Mac's clipboard, and sends it if a phone is paired. */
  copy(text: string, sensitive?: boolean): Promise<Transfer | null>;
  sendFiles(files: readonly PickedFile[]): Promise<Transfer[]>;
  reply(key: string, text: string): Promise<Transfer>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** With `silently`, the Mac forgets the phone without telling it. */
  unpair(silently?: boolean): Promise<void>;
}
