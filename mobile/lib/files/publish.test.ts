import { expect, it } from 'vitest';
import { publishUnderFreeName } from './publish';

const crowded = (name, own = []) => ({
  isTaken: async (candidate) => own.includes(candidate),
  publishAs: async (candidate) => (candidate === name ? null : candidate),
});

it('reports the name that MediaStore gave', async () => {
  const publisher = { isTaken: async () => false, publishAs: async () => 'a (1).pdf' };
  expect(await publishUnderFreeName(publisher, 'a.pdf')).toBe('a (1).pdf');
});

it('counts on from where MediaStore gave up', async () => {
  expect(await publishUnderFreeName(crowded('a.pdf'), 'a.pdf')).toBe('a (32).pdf');
  expect(await publishUnderFreeName(crowded('a.pdf', ['a (32).pdf', 'a (33).pdf']), 'a.pdf')).toBe('a (34).pdf');
  expect(await publishUnderFreeName(crowded('README'), 'README')).toBe('README (32)');
});

it('gives up when MediaStore takes no name at all', async () => {
  const publisher = { isTaken: async () => false, publishAs: async () => null };
  await expect(publishUnderFreeName(publisher, 'a.pdf')).rejects.toThrow('none of the names');
});
