const ROUNDS_KEPT = 8;
const GROWTH = 1.2;
const FLAT_ROUNDS_TO_SETTLE = 2;
const SEARCHING_GAIN = 2;
/** Above 1, or a link that has become faster would never show it. */
const SETTLED_GAIN = 1.15;

/** The meter's state when a chunk was sent. */
export interface Reading {
  sentAt: number;
  ackedBytes: number;
  countedFrom: number;
}

/** Measures a link's speed from acks: the best of the last few round trips. */
export class RateMeter {
  /** The best of each round, newest first, in bytes a millisecond. */
  private rounds = [0];
  private roundEndsAfterBytes = 0;
  private flatRounds = 0;
  private ackedBytes = 0;
  private countedFrom = 0;

  /** How fast to send. It is 0 until the first ack. */
  get paceBytesPerMs(): number {
    return Math.max(...this.rounds) * (this.flatRounds < FLAT_ROUNDS_TO_SETTLE ? SEARCHING_GAIN : SETTLED_GAIN);
  }

  sent(now: number, afterIdle: boolean): Reading {
    if (afterIdle) this.countedFrom = now;
    return { sentAt: now, ackedBytes: this.ackedBytes, countedFrom: this.countedFrom };
  }

  acked(reading: Reading, bytes: number, now: number): void {
    this.ackedBytes += bytes;
    this.countedFrom = now;
    const rate = (this.ackedBytes - reading.ackedBytes) / Math.max(now - reading.countedFrom, 0.1);
    const [current = 0, ...earlier] = this.rounds;
    const best = Math.max(current, rate);
    this.rounds = [best, ...earlier];
    if (reading.ackedBytes < this.roundEndsAfterBytes) return;

    this.flatRounds = best > GROWTH * Math.max(0, ...earlier) ? 0 : this.flatRounds + 1;
    this.roundEndsAfterBytes = this.ackedBytes;
    this.rounds = [0, ...this.rounds].slice(0, ROUNDS_KEPT);
  }
}
