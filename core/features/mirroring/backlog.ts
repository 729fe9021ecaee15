import type { Platform } from '../../platform';
import { backoff, MINUTE, pause, SECOND } from '../../util/time';

type Change = () => Promise<void>;

/** Makes the latest change of each key, one at a time, and lets all else that is waiting run in between. */
export class Backlog {
  private readonly changes = new Map<string, Change>();
  private working = false;

  constructor(private readonly platform: Pick<Platform, 'clock' | 'log'>) {}

  put(key: string, change: Change): void {
    this.changes.set(key, change);
    if (!this.working) void this.work();
  }

  has(key: string): boolean {
    return this.changes.has(key);
  }

  private async work(): Promise<void> {
    const { clock, log } = this.platform;
    this.working = true;
    let failures = 0;
    // A Map's iterator also visits what is added on the way.
    for (const [key, change] of this.changes) {
      this.changes.delete(key);
      let pauseMs = 0;
      try {
        await change();
        failures = 0;
      } catch {
        log('could not queue a notification');
        if (!this.changes.has(key)) this.changes.set(key, change);
        pauseMs = backoff(failures++, SECOND, MINUTE);
      }
      if (this.changes.size > 0) await pause(clock, pauseMs);
    }
    this.working = false;
  }
}
