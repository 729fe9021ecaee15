import type { Route } from '../links/status';

export type TransferKind = 'clipboard' | 'file' | 'notification' | 'reply';
export type TransferState = 'queued' | 'sending' | 'done' | 'failed' | 'cancelled';

/** One entry of History. Never changed in place: a change makes a new object. */
export interface Transfer {
  id: string;
  kind: TransferKind;
  direction: 'out' | 'in';
  /** Null until it is first tried, and then the last one used. */
  route: Route | null;
  sizeBytes: number;
  state: TransferState;
  createdAt: number;
  fileName?: string;
  /** Where a received file is in Downloads. */
  localUri?: string;
  mimeType?: string;
  /** The first 80 characters of a clip. A sensitive clip has none. */
  textPreview?: string;
  /** The app behind a notification or a reply. */
  appLabel?: string;
  /** Why it failed or was cancelled, as a sentence for the user. */
  error?: string;
  canRetry?: boolean;
}

export interface Progress {
  doneBytes: number;
  /** Null until enough has moved to tell. */
  bytesPerSecond: number | null;
}

export const isUnfinished = ({ state }: Transfer): boolean => state === 'queued' || state === 'sending';

/** A message that was once put on a link may have arrived, so only a file can be called back after that. */
export const canCancel = (transfer: Transfer): boolean =>
  isUnfinished(transfer) && (transfer.kind === 'file' || (transfer.kind === 'clipboard' && transfer.route === null));
