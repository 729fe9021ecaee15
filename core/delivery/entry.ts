import type { Transfer } from './transfer';

export interface MessageCargo {
  form: 'message';
  type: string;
  body: unknown;
  /** Messages of one lane go one at a time, in order. */
  lane: string;
  /** A later message of its lane may take its place while it is untried. */
  replaceable: boolean;
  retryable: boolean;
}

export interface UploadCargo {
  form: 'upload';
  uri: string;
  modifiedAt: number | null;
}

export interface DownloadCargo {
  form: 'download';
  chunks: number;
  /** The length of all chunks but the last, once one has shown it. */
  chunkBytes: number | null;
  /** Set just before the draft becomes this file, so that a crash in between cannot make a second one. */
  publishingAs?: string;
}

/** What it takes to carry a transfer out. */
export type Cargo = MessageCargo | UploadCargo | DownloadCargo;

/** A transfer as it is stored, in the queue and then in History. */
export interface Entry<Load extends Cargo | null = Cargo | null> {
  order: number;
  /** Entries with the same row replace each other in History. Null keeps it out of History. */
  row: string | null;
  pairingId: string | null;
  transfer: Transfer;
  /** A finished entry keeps it only while it can be retried. */
  cargo: Load;
}

export const orderInKey = (order: number): string => String(order).padStart(10, '0');

export const carries =
  <Form extends Cargo['form']>(form: Form) =>
  (entry: Entry | undefined): entry is Entry<Extract<Cargo, { form: Form }>> =>
    entry?.cargo?.form === form;
