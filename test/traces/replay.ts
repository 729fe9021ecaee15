import { createDetector } from '@hitherly/core/features/autoCopy/detector';
import { systemClock } from '@hitherly/dev/device/clock';
import { vi } from 'vitest';
import { OWN_PACKAGE } from './readTraces';

const READER_MS = 200;
const AFTERMATH_MS = 10_000;

/** Plays a trace to a new detector. Returns, for each opening of the reader, whether it found the clip. */
export async function replay({ steps, copyLabel, cutLabel, android }) {
  vi.useFakeTimers();
  const openings = [];
  let writtenAt = -Infinity;
  const detector = createDetector({
    clock: systemClock,
    ownPackage: OWN_PACKAGE,
    traits: () => ({ copyLabel, cutLabel, confirmsCopies: Number(android) >= 13 }),
    read(maxAgeMs) {
      const found = systemClock.elapsed() - writtenAt <= maxAgeMs;
      openings.push(found);
      return new Promise((resolve) => setTimeout(resolve, READER_MS, found));
    },
  });
  for (const { at, ...signal } of steps) {
    setTimeout(() => {
      if (signal.kind === 'write' || signal.kind === 'arrive') writtenAt = systemClock.elapsed();
      else detector.observe(signal.kind === 'windowClosed' ? { ...signal, pkg: '' } : signal);
      if (signal.kind === 'arrive') detector.noteOwnWrite();
    }, at);
  }
  await vi.advanceTimersByTimeAsync(steps.at(-1).at + AFTERMATH_MS);
  vi.useRealTimers();
  return openings;
}
