import type { Downloads, PickedFile, ReadableFile, Sources } from '@hitherly/core';
import fs from 'node:fs';
import { basename, join, resolve } from 'node:path';

export const fileAt = (path: string): PickedFile => ({ uri: resolve(path), name: basename(path), mimeType: null });

const readable = (descriptor: number): ReadableFile => ({
  async read(offset, length) {
    const bytes = Buffer.allocUnsafe(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  },
  close: async () => fs.closeSync(descriptor),
});

/** A file's `uri` is its path. It is the user's own file, so there is nothing to release. */
export const pathSources: Sources = {
  async inspect(path) {
    fs.accessSync(path, fs.constants.R_OK);
    const stats = fs.statSync(path);
    if (!stats.isFile()) throw new Error('Not a file');
    return { size: stats.size, modifiedAt: stats.mtimeMs };
  },
  open: async (path) => readable(fs.openSync(path, 'r')),
  release: async () => undefined,
};

/** Both folders must be on one disk, so that publishing is a rename. */
export function folderDownloads(folder: string, draftFolder: string): Downloads {
  for (const path of [folder, draftFolder]) fs.mkdirSync(path, { recursive: true });
  return {
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(draftFolder);
      return bavail * bsize;
    },
    async openDraft(draftId) {
      const descriptor = fs.openSync(join(draftFolder, draftId), fs.constants.O_RDWR | fs.constants.O_CREAT);
      return {
        ...readable(descriptor),
        size: fs.fstatSync(descriptor).size,
        async write(offset, bytes) {
          if (fs.writeSync(descriptor, bytes, 0, bytes.length, offset) < bytes.length) throw new Error('Short write');
        },
      };
    },
    draftIds: async () => fs.readdirSync(draftFolder),
    discardDraft: async (draftId) => fs.rmSync(join(draftFolder, draftId), { force: true }),
    find: async (name) => (fs.existsSync(join(folder, name)) ? { name, uri: join(folder, name) } : null),
    async publish(draftId, name) {
      const uri = join(folder, name);
      if (fs.existsSync(uri)) throw new Error('The name was taken meanwhile');
      fs.mkdirSync(folder, { recursive: true });
      fs.renameSync(join(draftFolder, draftId), uri);
      return { name, uri };
    },
  };
}
