import type { Storage } from '@hitherly/core';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { untilItWorks } from './untilItWorks';

export interface TextFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Android cannot read back a row of 2 MB. */
export const LONGEST_ROW = 256 * 1024;

/** Values are ASCII, so none can be mistaken for a pointer. */
const POINTER = '→';

const fileIn = (row: string | null | undefined): string | null =>
  row?.startsWith(POINTER) ? row.slice(POINTER.length) : null;

const newFileFor = (key: string): string => `${key}_${uuid()}`;
const keyOf = (file: string): string => file.slice(0, file.lastIndexOf('_'));

/**
 * Keeps a long value in a new file, and a pointer to it in the row. Writing the row is the one step that makes a
 * change, so a crash at any other leaves only a spare file, which goes with the first write after a restart.
 */
export function createOverflowStorage(rows: Storage, files: TextFiles): Storage {
  const oneAtATime = pLimit(1);

  async function discard(file: string | undefined): Promise<void> {
    if (file) await files.remove(file).catch(() => {});
  }

  const filesByKey = untilItWorks(async () => {
    const names = await files.names();
    const inUse = new Set((await rows.getMany(names.map(keyOf))).map(fileIn));
    await Promise.all(names.filter((name) => !inUse.has(name)).map(discard));
    return new Map(names.filter((name) => inUse.has(name)).map((name) => [keyOf(name), name]));
  });

  async function valueOf(row: string | null): Promise<string | null> {
    const file = fileIn(row);
    return file ? files.read(file) : row;
  }

  async function set(key: string, value: string): Promise<void> {
    const known = await filesByKey();
    const file = value.length > LONGEST_ROW ? newFileFor(key) : null;
    if (file) await files.write(file, value);
    await rows.set(key, file ? POINTER + file : value);
    await discard(known.get(key));
    if (file) known.set(key, file);
    else known.delete(key);
  }

  async function removeMany(keys: readonly string[]): Promise<void> {
    const known = await filesByKey();
    await rows.removeMany(keys);
    for (const key of keys) {
      await discard(known.get(key));
      known.delete(key);
    }
  }

  return {
    keys: () => oneAtATime(() => rows.keys()),
    getMany: (keys) => oneAtATime(async () => Promise.all((await rows.getMany(keys)).map(valueOf))),
    set: (key, value) => oneAtATime(set, key, value),
    removeMany: (keys) => oneAtATime(removeMany, keys),
  };
}
