import { expect, test, vi } from 'vitest';
import { untilItWorks } from './untilItWorks';

test('callers share an attempt, and only a rejection allows another', async () => {
  const attempt = vi.fn().mockRejectedValueOnce(new Error('not yet')).mockResolvedValue('running');
  const start = untilItWorks(attempt);

  const first = await Promise.allSettled([start(), start()]);
  expect(first.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect([await start(), await start()]).toEqual(['running', 'running']);
  expect(attempt).toHaveBeenCalledTimes(2);
});
