import { expect, test } from 'vitest';
import { createOverflowStorage, LONGEST_ROW } from './overflowStorage';

const long = (letter) => letter.repeat(LONGEST_ROW + 1);

/** Rows and files in memory, which fail for good once `writesLeft` is used up, as if the process had died. */
function createDisk() {
  const rows = new Map();
  const files = new Map();
  const write = (change) => async (first, second) => {
    if (disk.writesLeft-- <= 0) throw new Error('crashed');
    change(first, second);
  };
  const disk = {
    rows,
    files,
    writesLeft: Infinity,
    open: () =>
      createOverflowStorage(
        {
          keys: async () => [...rows.keys()],
          getMany: async (keys) => keys.map((key) => rows.get(key) ?? null),
          set: write((key, value) => rows.set(key, value)),
          removeMany: write((keys) => keys.forEach((key) => rows.delete(key))),
        },
        {
          names: async () => [...files.keys()],
          read: async (name) => files.get(name) ?? null,
          write: write((name, text) => files.set(name, text)),
          remove: write((name) => files.delete(name)),
        },
      ),
  };
  return disk;
}

test('a 9 MB value comes back after a restart, and no row is too long to read', async () => {
  const disk = createDisk();
  const values = { empty: '', fits: 'f'.repeat(LONGEST_ROW), huge: 'h'.repeat(9 * 2 ** 20) };
  const storage = disk.open();
  for (const [key, value] of Object.entries(values)) await storage.set(key, value);

  expect(await disk.open().keys()).toEqual(Object.keys(values));
  expect(await disk.open().getMany([...Object.keys(values), 'absent'])).toEqual([...Object.values(values), null]);
  expect([...disk.rows.values()].every((row) => row.length <= LONGEST_ROW)).toBe(true);
  expect(disk.files.size).toBe(1);
});

test('replacing or removing a long value frees its file, also after a restart', async () => {
  const disk = createDisk();
  await disk.open().set('replaced', long('a'));
  await disk.open().set('removed', long('b'));
  const storage = disk.open();
  await storage.set('replaced', long('c'));
  await storage.set('replaced', 'short');
  await storage.removeMany(['removed']);
  expect(disk.files.size).toBe(0);
});

test('calls take effect in the order they were made, long or short', async () => {
  const storage = createDisk().open();
  void storage.set('key', long('a'));
  void storage.set('key', 'short');
  expect(await storage.getMany(['key'])).toEqual(['short']);
});

const VALUES = { nothing: null, short: 's', long: long('a'), 'another long': long('b') };

test.each([
  ['nothing', 'long'],
  ['short', 'long'],
  ['long', 'another long'],
  ['long', 'short'],
  ['long', 'nothing'],
])('a crash at any step from %s to %s leaves one of the two, and no spare file', async (from, to) => {
  const put = (storage, value) => (value === null ? storage.removeMany(['key']) : storage.set('key', value));

  for (const writesLeft of [0, 1, 2, 3]) {
    const disk = createDisk();
    await put(disk.open(), VALUES[from]);
    disk.writesLeft = writesLeft;
    const expected = await put(disk.open(), VALUES[to]).then(
      () => to,
      () => from,
    );

    disk.writesLeft = Infinity;
    const restarted = disk.open();
    await restarted.set('other', 'o');
    expect(await restarted.getMany(['key'])).toEqual([VALUES[expected]]);
    expect(disk.files.size).toBe(expected.endsWith('long') ? 1 : 0);
  }
});
