import type { Clock } from '../platform';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The wait after a failure that follows `earlierFailures` others. */
export const backoff = (earlierFailures: number, firstMs: number, longestMs: number): number =>
  Math.min(firstMs * 2 ** earlierFailures, longestMs);

export const pause = (clock: Clock, ms: number): Promise<void> => new Promise((resume) => clock.after(ms, resume));
