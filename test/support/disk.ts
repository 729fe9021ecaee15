import type { Downloads, PickedFile, ReadableFile, Secrets, Sources, Storage } from '@hitherly/core';
import { secretsIn } from '@hitherly/dev/node/storage';

const readable = (content: () => Uint8Array): ReadableFile => ({
  read: async (offset, length) => content().subarray(offset, offset + length),
  close: async () => undefined,
});

/** All that a device keeps through a restart, in memory. */
export class Disk {
  readonly records = new Map<string, string>();
  readonly keystore = new Map<string, string>();
  readonly userFiles = new Map<string, { bytes: Uint8Array; size: number; modifiedAt: number }>();
  readonly released = new Set<string>();
  readonly drafts = new Map<string, Uint8Array>();
  readonly downloaded = new Map<string, Buffer>();
  /** For arriving files. */
  freeBytes = Number.MAX_SAFE_INTEGER;
  /** Runs before each change. It may throw to fail the change, or crash the device, which the change outlives. */
  beforeWrite: (target: 'record' | 'secret' | 'file') => void = () => undefined;

  readonly storage = this.storageIn(this.records, 'record');
  readonly secrets: Secrets = secretsIn(this.storageIn(this.keystore, 'secret'));

  readonly sources: Sources = {
    inspect: async (uri) => {
      const { size, modifiedAt } = this.userFile(uri);
      return { size, modifiedAt };
    },
    open: async (uri) => readable(() => this.userFile(uri).bytes),
    release: async (uri) => void this.released.add(uri),
  };

  readonly downloads: Downloads = {
    freeBytes: async () => this.freeBytes,
    draftIds: async () => [...this.drafts.keys()],
    find: async (name) => (this.downloaded.has(name) ? { name, uri: `downloads:${name}` } : null),
    openDraft: async (id) => {
      this.beforeWrite('file');
      const content = () => this.drafts.get(id) ?? new Uint8Array(0);
      this.drafts.set(id, content());
      const write = async (offset: number, bytes: Uint8Array) => {
        this.beforeWrite('file');
        if (bytes.length > this.freeBytes) throw new Error('No space left');
        this.freeBytes -= bytes.length;
        this.drafts.set(
          id,
          Buffer.concat([content().subarray(0, offset), bytes, content().subarray(offset + bytes.length)]),
        );
      };
      return { ...readable(content), size: content().length, write };
    },
    discardDraft: async (id) => {
      this.beforeWrite('file');
      this.drafts.delete(id);
    },
    publish: async (id, name) => {
      this.beforeWrite('file');
      const bytes = this.drafts.get(id);
      if (!bytes || this.downloaded.has(name)) throw new Error('No such draft, or the name is taken');
      this.downloaded.set(name, Buffer.from(bytes));
      this.drafts.delete(id);
      return { name, uri: `downloads:${name}` };
    },
  };

  private filesMade = 0;

  /** Makes a file of the user's. `size` may claim more than `bytes` holds, for a file that is never read. */
  file(name: string, bytes: Uint8Array, size = bytes.length): PickedFile {
    const uri = `file:${++this.filesMade}`;
    this.userFiles.set(uri, { bytes, size, modifiedAt: 1 });
    return { uri, name, mimeType: null };
  }

  private userFile(uri: string) {
    const file = this.userFiles.get(uri);
    if (!file || this.released.has(uri)) throw new Error('No such file');
    return file;
  }

  private storageIn(values: Map<string, string>, target: 'record' | 'secret'): Storage {
    return {
      keys: async () => [...values.keys()],
      getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
      set: async (key, value) => {
        this.beforeWrite(target);
        values.set(key, value);
      },
      removeMany: async (keys) => {
        this.beforeWrite(target);
        for (const key of keys) values.delete(key);
      },
    };
  }
}
