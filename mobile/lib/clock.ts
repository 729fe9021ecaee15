import type { Clock } from '@hitherly/core';
import alarm from '../modules/clock';
import { log } from './log';
import { createTimers } from './timers';

export const clock: Clock = {
  now: () => Date.now(),
  elapsed: () => alarm.elapsed(),
  after: createTimers(alarm, () => log('timer failed')),
};
