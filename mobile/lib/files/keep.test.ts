import { expect, it, vi } from 'vitest';
import { keepReadable, MOST_GRANTS } from './keep';

const photo = (number, size = 1000) => ({ uri: `content://photos/${number}`, name: `${number}.jpg`, size });

const keeperHolding = (held) => ({
  keptGrants: async () => held,
  keepGrant: vi.fn(async () => {}),
  keepCopy: vi.fn(async (uri) => `file:///outgoing/${uri.split('/').pop()}`),
});
const earlierGrants = (length) => Array.from({ length }, (_, number) => `content://earlier/${number}`);

it('keeps 500 photos without copying any', async () => {
  const keeper = keeperHolding([]);
  const photos = Array.from({ length: 500 }, (_, number) => photo(number));
  expect(await keepReadable(keeper, photos)).toEqual(photos.map(({ uri, name }) => ({ uri, name, mimeType: null })));
  expect(keeper.keepGrant).toHaveBeenCalledTimes(500);
  expect(keeper.keepCopy).not.toHaveBeenCalled();
});

it("copies the smallest files rather than push out an earlier file's grant, and keeps their order", async () => {
  const keeper = keeperHolding(earlierGrants(MOST_GRANTS - 1));
  const kept = await keepReadable(keeper, [photo(1, 10), photo(2, 9000), photo(3, 20)]);
  expect(kept.map(({ uri }) => uri)).toEqual(['file:///outgoing/1', 'content://photos/2', 'file:///outgoing/3']);
  expect(keeper.keepGrant).toHaveBeenCalledOnce();
});

it('needs no room for a file whose grant it already has', async () => {
  const keeper = keeperHolding([...earlierGrants(MOST_GRANTS - 1), photo(1).uri]);
  expect(await keepReadable(keeper, [photo(1)])).toMatchObject([{ uri: photo(1).uri }]);
});

it('copies a file that has no lasting grant, and hands on one that cannot be copied either', async () => {
  const keeper = keeperHolding([]);
  keeper.keepGrant.mockRejectedValue(new Error('not persistable'));
  keeper.keepCopy.mockRejectedValueOnce(new Error('disk full'));
  const kept = await keepReadable(keeper, [photo(1), photo(2)]);
  expect(kept.map(({ uri }) => uri)).toEqual(['content://photos/1', 'file:///outgoing/2']);
});

it('hands on a file over 2 GB uncopied, for the core to refuse', async () => {
  const keeper = keeperHolding(earlierGrants(MOST_GRANTS));
  expect(await keepReadable(keeper, [photo(1, 2 ** 31 + 1)])).toMatchObject([{ uri: photo(1).uri }]);
  expect(keeper.keepCopy).not.toHaveBeenCalled();
});
