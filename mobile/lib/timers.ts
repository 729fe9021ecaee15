import type { Clock } from '@hitherly/core';

/** One alarm, where each request replaces the last. It may ring early, late or more than once. */
export interface Alarm {
  elapsed(): number;
  wakeAt(elapsed: number): void;
  addListener(event: 'onWake', listener: () => void): unknown;
}

interface Timer {
  due: number;
  task(): void;
}

/**
 * Any number of timers on one alarm. Most are cancelled long before they are due, so cancelling leaves the alarm
 * alone, and a new timer touches it only to bring it forward.
 */
export function createTimers(alarm: Alarm, onError: (error: unknown) => void): Clock['after'] {
  const timers = new Set<Timer>();
  let armedFor = Infinity;

  function arm(due: number): void {
    if (due >= armedFor) return;
    armedFor = due;
    alarm.wakeAt(due);
  }

  function run(timer: Timer): void {
    // An earlier task of the same wake may have cancelled it.
    if (!timers.delete(timer)) return;
    try {
      timer.task();
    } catch (error) {
      onError(error);
    }
  }

  alarm.addListener('onWake', () => {
    const now = alarm.elapsed();
    const ready = [...timers].filter(({ due }) => due <= now);
    ready.sort((one, other) => one.due - other.due).forEach(run);
    armedFor = Infinity;
    arm([...timers].reduce((earliest, { due }) => Math.min(earliest, due), Infinity));
  });

  return (ms, task) => {
    const timer: Timer = { due: alarm.elapsed() + Math.max(0, Math.ceil(ms)), task };
    timers.add(timer);
    arm(timer.due);
    return () => void timers.delete(timer);
  };
}
