import type { Download, Downloads, Draft, Watchable } from '@hitherly/core';
import { createStore as createDatabase, get, keys, promisifyRequest, set } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';
import { readBlob } from './sources';

/** One write to a draft, kept under the key `[draftId, offset]` so that no write copies the earlier ones. */
interface Piece {
  offset: number;
  blob: Blob;
}

const pieces = createDatabase('drafts', 'pieces');
const folder = createDatabase('downloads', 'files');
const SCHEME = 'download:';

const downloadNamed = (name: string): Download => ({ uri: SCHEME + name, name });
const piecesOf = (draftId: string): IDBKeyRange => IDBKeyRange.bound([draftId, 0], [draftId, Infinity]);

const writePiece = (draftId: string, piece: Piece): Promise<void> => set([draftId, piece.offset], piece, pieces);

const discardDraft = (draftId: string): Promise<void> =>
  pieces('readwrite', (store) => promisifyRequest(store.delete(piecesOf(draftId))));

async function assemble(draftId: string): Promise<Blob> {
  const written = await pieces('readonly', (store) => promisifyRequest<Piece[]>(store.getAll(piecesOf(draftId))));
  const parts: BlobPart[] = [];
  let end = 0;
  for (const { offset, blob } of written) {
    parts.push(new ArrayBuffer(Math.max(0, offset - end)), blob.slice(Math.max(0, end - offset)));
    end = Math.max(end, offset + blob.size);
  }
  return new Blob(parts);
}

async function openDraft(draftId: string): Promise<Draft> {
  let whole: Blob | null = await assemble(draftId);
  if (whole.size === 0) await writePiece(draftId, { offset: 0, blob: whole });
  return {
    size: whole.size,
    read: async (offset, length) => readBlob((whole ??= await assemble(draftId)), offset, length),
    write(offset, bytes) {
      whole = null;
      return writePiece(draftId, { offset, blob: new Blob([bytes.slice()]) });
    },
    close: async () => {},
  };
}

export interface BrowserDownloads extends Downloads {
  files: Watchable<readonly Download[]>;
  /** Hands the file to the browser to save. Shown in a tab, an HTML file would run as the page itself. */
  open(uri: string): Promise<boolean>;
}

export async function openDownloads(): Promise<BrowserDownloads> {
  const list = async (): Promise<Download[]> => (await keys<string>(folder)).map(downloadNamed);
  const atStart = await list();
  const files = createStore<readonly Download[]>(() => atStart);

  return {
    files,
    openDraft,
    discardDraft,
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    draftIds: async () => [...new Set((await keys<[string, number]>(pieces)).map(([draftId]) => draftId))],
    find: async (name) => files.getState().find((file) => file.name === name) ?? null,
    async publish(draftId, name) {
      const blob = await assemble(draftId);
      await folder('readwrite', (store) => {
        store.add(blob, name);
        return promisifyRequest(store.transaction);
      });
      await discardDraft(draftId);
      files.setState(await list(), true);
      return downloadNamed(name);
    },
    async open(uri) {
      const name = uri.slice(SCHEME.length);
      const blob = await get<Blob>(name, folder);
      if (!blob) return false;
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  };
}
