/** A file that the user picked, shared or copied. Its `uri` stays readable, across restarts, until it is released. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string | null;
}

export interface FileFacts {
  size: number;
  /** Null where the file's provider does not tell. */
  modifiedAt: number | null;
}

/** The core makes one call at a time on each open file. */
export interface ReadableFile {
  /** Returns fewer bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface Sources {
  /** Rejects when the file is gone or may not be read. */
  inspect(uri: string): Promise<FileFacts>;
  open(uri: string): Promise<ReadableFile>;
  /** Drops the grant or the temporary copy. Never touches the user's own file. */
  release(uri: string): Promise<void>;
}

/** An arriving file, which no other app can see yet. */
export interface Draft extends ReadableFile {
  /** Its length when it was opened. */
  size: number;
  write(offset: number, bytes: Uint8Array): Promise<void>;
}

export interface Download {
  uri: string;
  name: string;
}

/** Draft ids are hex chosen by the core. */
export interface Downloads {
  freeBytes(): Promise<number>;
  /** Creates it empty unless it is already there. */
  openDraft(draftId: string, mimeType: string): Promise<Draft>;
  draftIds(): Promise<string[]>;
  /** Does nothing if there is no such draft. */
  discardDraft(draftId: string): Promise<void>;
  /** The visible file with exactly this name, among those that the app can see. */
  find(name: string): Promise<Download | null>;
  /** Turns a closed draft into a visible file in one step. It never replaces one, so the name may still change. */
  publish(draftId: string, name: string): Promise<Download>;
}
