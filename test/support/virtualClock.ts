import type { Clock, Stop } from '@hitherly/core';
import { setImmediate as promisesSettled } from 'node:timers/promises';

const START = Date.UTC(2027, 0, 4, 9);

interface Timer {
  at: number;
  task: () => void;
}

/** Time that moves only when a test moves it, so hours take milliseconds and every run is the same. */
export class VirtualClock implements Clock {
  private time = 0;
  private wallOffset = START;
  /** Latest first. */
  private readonly timers: Timer[] = [];

  readonly now = (): number => Math.floor(this.time + this.wallOffset);
  readonly elapsed = (): number => this.time;

  readonly after = (ms: number, task: () => void): Stop => this.at(this.time + ms, task);

  at(moment: number, task: () => void): Stop {
    const timer = { at: Math.max(moment, this.time), task };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  /** Sets the wall clock, which no timer notices. */
  jump(ms: number): void {
    this.wallOffset += ms;
  }

  async advance(ms: number): Promise<void> {
    await this.runWhile(() => true, ms);
  }

  async until(holds: () => unknown, limitMs = 60_000): Promise<void> {
    await this.runWhile(() => !holds(), limitMs);
    if (!holds()) throw new Error(`Not within ${limitMs} ms of virtual time: ${holds}`);
  }

  /** Lets time pass until the promise settles. */
  async finish<Result>(promise: Promise<Result>, limitMs?: number): Promise<Result> {
    let settled = false;
    const note = () => (settled = true);
    promise.then(note, note);
    await this.until(() => settled, limitMs);
    return promise;
  }

  private async runWhile(goesOn: () => boolean, ms: number): Promise<void> {
    const end = this.time + ms;
    for (await promisesSettled(); goesOn(); await promisesSettled()) {
      const timer = this.timers.at(-1);
      if (!timer || timer.at > end) {
        this.time = end;
        return;
      }
      this.timers.pop();
      this.time = timer.at;
      timer.task();
    }
  }
}
