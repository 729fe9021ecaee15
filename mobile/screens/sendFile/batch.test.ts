import { describe, expect, it } from 'vitest';
import { batchInWords, isSlowOverBluetooth } from './batch';

describe('a batch of files', () => {
  it.each([
    [['done'], '1 file sent'],
    [['done', 'sending'], '1 of 2 files sent'],
    [['done', 'failed', 'cancelled'], '1 of 3 files sent, 1 failed, 1 cancelled'],
  ])('sums up %j as "%s"', (states, words) => {
    expect(
      batchInWords(
        states.map((state) => ({ state })),
        0,
      ),
    ).toBe(words);
  });

  it('counts the files that are yet to be stored', () => {
    expect(batchInWords([{ state: 'done' }], 499)).toBe('1 of 500 files sent');
  });

  const moving = { id: 'a', state: 'sending', route: 'bluetooth', sizeBytes: 1_000_000 };
  const waiting = { id: 'b', state: 'queued', route: null, sizeBytes: 3_000_000 };
  const progress = { a: { doneBytes: 0, bytesPerSecond: 20_000 } };

  it('suggests Wi-Fi once minutes are left, counting the files that wait', () => {
    expect(isSlowOverBluetooth([moving], progress)).toBe(false);
    expect(isSlowOverBluetooth([moving, waiting], progress)).toBe(true);
  });

  it('suggests nothing on another route', () => {
    expect(isSlowOverBluetooth([{ ...moving, route: 'cloud' }, waiting], progress)).toBe(false);
  });

  it('goes by the usual speed until one is known', () => {
    expect(isSlowOverBluetooth([moving], {})).toBe(false);
    expect(isSlowOverBluetooth([moving, waiting], {})).toBe(true);
  });
});
