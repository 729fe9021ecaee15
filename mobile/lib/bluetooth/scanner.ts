import type { Clock } from '@hitherly/core';
import { Alarm } from '@hitherly/core/util/alarm';

const MOST_STARTS = 5;
/** Android's 30 s, and a margin because it notes each start a little later than we do. */
const WINDOW_MS = 31_000;

export interface ScanControl {
  start(service: string): void;
  stop(): void;
}

/**
 * Android ignores an app's sixth scan in 30 s, and does not say so. The fifth is therefore left running until another
 * may start, so that whoever wants one meanwhile need not wait.
 */
export class Scanner {
  private readonly alarm: Alarm;
  private starts: number[] = [];
  private wanted: string | null = null;
  private running: string | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly control: ScanControl,
  ) {
    this.alarm = new Alarm(clock, () => this.settle());
  }

  want(service: string | null): void {
    this.wanted = service;
    this.settle();
  }

  /** The system has ended the scan, and nobody waits for it any more. */
  reset(): void {
    this.running = null;
    this.want(null);
  }

  private settle(): void {
    if (this.wanted === this.running) return this.alarm.cancel();
    const now = this.clock.elapsed();
    this.starts = this.starts.filter((moment) => now - moment < WINDOW_MS);
    if (this.starts.length >= MOST_STARTS) return this.alarm.ringBy(Math.min(...this.starts) + WINDOW_MS);

    this.running = this.wanted;
    if (this.wanted === null) return this.control.stop();
    this.starts.push(now);
    this.control.start(this.wanted);
  }
}
