import type { Clock, Stop } from '../platform';

/**
 * A timer that only ever moves earlier, because arming one crosses into native code on the phone.
 * Its task may therefore run before anything is due, and should set it again.
 */
export class Alarm {
  private dueAt = Infinity;
  private stop: Stop | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void,
  ) {}

  /** `moment` is on the scale of `clock.elapsed()`. */
  ringBy(moment: number): void {
    if (moment >= this.dueAt) return;
    this.cancel();
    this.dueAt = moment;
    this.stop = this.clock.after(Math.max(0, Math.ceil(moment - this.clock.elapsed())), () => {
      this.dueAt = Infinity;
      this.stop = null;
      this.task();
    });
  }

  ringWithin(ms: number): void {
    this.ringBy(this.clock.elapsed() + ms);
  }

  cancel(): void {
    this.stop?.();
    this.stop = null;
    this.dueAt = Infinity;
  }
}
