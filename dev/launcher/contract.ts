import type { Transfer } from '@hitherly/core';
import { z } from 'zod';
import type { MacState } from '../mac/api';
import type { Mail } from '../mailbox';

const codeKind = z.enum(['fresh', 'expired', 'foreign']);
export type CodeKind = z.infer<typeof codeKind>;

/** What the page can ask of the Mac. */
export const macCommand = z.discriminatedUnion('do', [
  z.object({ do: z.literal('showCode'), kind: codeKind }),
  z.object({ do: z.literal('copy'), text: z.string() }),
  z.object({ do: z.literal('cancel'), transfer: z.string() }),
  z.object({ do: z.literal('reply'), key: z.string(), text: z.string() }),
  z.object({ do: z.literal('requestCode'), email: z.string() }),
  z.object({ do: z.literal('signIn'), email: z.string(), code: z.string() }),
  z.object({ do: z.enum(['sleep', 'wake', 'changeAddress', 'signOut', 'unpair']) }),
]);
export type MacCommand = z.infer<typeof macCommand>;

export interface MacView extends MacState {
  asleep: boolean;
  address: string | null;
  downloadsFolder: string;
  /** The QR code on its screen. `serial` changes with the picture. */
  code: { kind: CodeKind; serial: number };
  /** What it has lately sent or is still sending, newest first. */
  sent: readonly Transfer[];
}

/** All that the page shows beside the phone. */
export interface DeskState {
  /** Changes when the page has been rebuilt. */
  build: string;
  mac: MacView;
  /** Newest first. Null when no server runs. */
  mail: readonly Mail[] | null;
}

/** What the browser phone has to know before it starts. */
export interface Wiring {
  bluetoothUrl: string;
  /** Null when no server runs. */
  serverPath: string | null;
}

/** The Mac's mDNS record. A browser cannot browse mDNS, so it asks the launcher. */
export interface Advert {
  id: string;
  address: string;
}
