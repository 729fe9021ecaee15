import { expect, it } from 'vitest';
import { simulate } from './run';

it.each(Array.from({ length: 30 }, (_, index) => index + 1))(
  'loses, doubles and leaks nothing with seed %i',
  async (seed) => {
    expect((await simulate(seed)).breaches).toEqual([]);
  },
);

it('repeats a run frame for frame from its seed', async () => {
  const [first, second] = [await simulate(7, true), await simulate(7, true)];
  expect(first.trace.length).toBeGreaterThan(100);
  expect(second.trace).toEqual(first.trace);
});
