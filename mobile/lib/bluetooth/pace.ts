import type { Clock } from '@hitherly/core';
import { Alarm } from '@hitherly/core/util/alarm';

const PERIOD_MS = 2000;
/** Fewer than this, such as a short clip and its ack, are over before a change of priority could take effect. */
const BUSY_PACKETS = 8;

/** Tells when a connection is busy enough to be worth the battery that high priority costs. */
export class Pace {
  private readonly periodEnd: Alarm;
  private packets = 0;
  private busy = false;

  constructor(
    clock: Clock,
    private readonly onChange: (busy: boolean) => void,
  ) {
    this.periodEnd = new Alarm(clock, () => this.endPeriod());
  }

  count(packets: number): void {
    if (this.packets === 0) this.periodEnd.ringWithin(PERIOD_MS);
    this.packets += packets;
    if (this.packets >= BUSY_PACKETS) this.become(true);
  }

  stop(): void {
    this.periodEnd.cancel();
  }

  private endPeriod(): void {
    this.become(this.packets >= BUSY_PACKETS);
    this.packets = 0;
    if (this.busy) this.periodEnd.ringWithin(PERIOD_MS);
  }

  private become(busy: boolean): void {
    if (busy === this.busy) return;
    this.busy = busy;
    this.onChange(busy);
  }
}
