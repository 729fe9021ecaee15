import type { Secrets, Storage } from '@hitherly/core';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// No key has an underscore.
const UNFINISHED = '_writing';

/** One file for each key. The calls are synchronous because, for small records, a trip to the thread pool costs more. */
export function folderStorage(folder: string): Storage {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(folder, key);
  return {
    keys: async () => readdirSync(folder).filter((name) => name !== UNFINISHED),
    getMany: async (keys) => keys.map(pathOf).map((path) => (existsSync(path) ? readFileSync(path, 'utf8') : null)),
    async set(key, value) {
      writeFileSync(pathOf(UNFINISHED), value, { mode: 0o600 });
      renameSync(pathOf(UNFINISHED), pathOf(key));
    },
    async removeMany(keys) {
      for (const key of keys) rmSync(pathOf(key), { force: true });
    },
  };
}

export const secretsIn = (storage: Storage): Secrets => ({
  get: async (key) => (await storage.getMany([key]))[0] ?? null,
  set: storage.set,
  remove: (key) => storage.removeMany([key]),
});
