import type { PickedFile, Sources } from '@hitherly/core';
import { createStore, del, get, set } from 'idb-keyval';

const held = createStore('sources', 'files');

export const readBlob = async (blob: Blob, offset: number, length: number): Promise<Uint8Array> =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

/** Keeps the files readable across a reload, as a persisted grant does on Android. */
export const holdFiles = (files: readonly File[]): Promise<PickedFile[]> =>
  Promise.all(
    files.map(async (file) => {
      const uri = `source:${crypto.randomUUID()}`;
      await set(uri, file, held);
      return { uri, name: file.name, mimeType: file.type || null };
    }),
  );

async function heldFile(uri: string): Promise<File> {
  const file = await get<File>(uri, held);
  if (!file) throw new Error('The file has been released');
  return file;
}

export const browserSources: Sources = {
  async inspect(uri) {
    const { size, lastModified } = await heldFile(uri);
    return { size, modifiedAt: lastModified };
  },
  async open(uri) {
    const file = await heldFile(uri);
    return { read: (offset, length) => readBlob(file, offset, length), close: async () => {} };
  },
  release: (uri) => del(uri, held),
};

/** Shows the browser's file picker. Empty when the user backs out. */
export function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}
