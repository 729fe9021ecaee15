/** Longer than the window's cycle, so that one round with a full link and one with an empty queue are always kept. */
const ROUNDS_KEPT = 10;
const SWINGS_KEPT = 16;
const GROWTH = 1.2;

/** The meter's state when a chunk was sent. */
export interface Reading {
  sentAt: number;
  ackedBytes: number;
  countedFrom: number;
  /** How long it took to send the bytes that this chunk's ack will count. They cannot have gone faster than that. */
  sendingMs: number;
}

interface Trip {
  bytes: number;
  /** From its send to its ack. */
  ms: number;
}

/** The acks of one round trip. */
interface Round {
  bytesPerMs: number;
  quickest: Trip;
}

const descending = (values: number[]): number[] => [...values].sort((a, b) => b - a);

/** Learns from acks how fast a link is, how late its acks come, and how much that varies. */
export class RateMeter {
  /** It is 0 until the first ack. */
  bytesPerMs = 0;
  /** From a chunk's leaving the bottleneck until its ack: the round trip, and both sides' work on the chunk. */
  delayMs = 0;
  jitterMs = 0;
  /** Round trips since the speed last grew. */
  steadyRounds = 0;

  /** Newest first. */
  private rounds: Round[] = [];
  private current: Round | null = null;
  private roundEndsAfterBytes = 0;
  private swings: number[] = [];
  private previous: (Trip & { gapMs: number }) | null = null;
  private ackedBytes = 0;
  private countedFrom = 0;
  private sendingFrom = 0;

  sent(now: number, afterIdle: boolean): Reading {
    if (afterIdle) this.countedFrom = this.sendingFrom = now;
    const { ackedBytes, countedFrom } = this;
    return { sentAt: now, ackedBytes, countedFrom, sendingMs: now - this.sendingFrom };
  }

  acked(reading: Reading, bytes: number, now: number): void {
    const trip = { bytes, ms: now - reading.sentAt };
    this.noteSwing(trip, now - this.countedFrom);
    this.ackedBytes += bytes;
    this.countedFrom = now;
    this.sendingFrom = reading.sentAt;
    const spanMs = Math.max(now - reading.countedFrom, reading.sendingMs, 0.1);
    const round = this.noteSpeed(trip, (this.ackedBytes - reading.ackedBytes) / spanMs);
    if (reading.ackedBytes < this.roundEndsAfterBytes) return;

    // What one round sends shows in the acks of two, so growth is counted from the rounds before both.
    const before = Math.max(0, ...this.rounds.slice(2).map(({ bytesPerMs }) => bytesPerMs));
    this.steadyRounds = round.bytesPerMs > GROWTH * before ? 0 : this.steadyRounds + 1;
    this.roundEndsAfterBytes = this.ackedBytes;
    this.current = null;
  }

  private noteSpeed(trip: Trip, bytesPerMs: number): Round {
    const round = (this.current ??= { bytesPerMs, quickest: trip });
    if (round !== this.rounds[0]) this.rounds = [round, ...this.rounds].slice(0, ROUNDS_KEPT);
    round.bytesPerMs = Math.max(round.bytesPerMs, bytesPerMs);

    // Acks that come in a bunch flatter one round, so a speed has to be seen twice to last.
    const [best = 0, second = best] = descending(this.rounds.map(({ bytesPerMs }) => bytesPerMs));
    this.bytesPerMs = this.steadyRounds > 1 ? second : best;

    const delayOf = ({ bytes, ms }: Trip): number => Math.max(0, ms - bytes / this.bytesPerMs);
    if (delayOf(trip) < delayOf(round.quickest)) round.quickest = trip;
    this.delayMs = Math.min(...this.rounds.map(({ quickest }) => delayOf(quickest)));
    return round;
  }

  /** With no queue all trips take as long, and behind one acks are evenly spaced. What fits neither is jitter. */
  private noteSwing(trip: Trip, gapMs: number): void {
    const { previous } = this;
    this.previous = { ...trip, gapMs };
    if (!previous) return;
    const extraMs = (trip.bytes - previous.bytes) / this.bytesPerMs;
    const swing = Math.min(Math.abs(trip.ms - previous.ms - extraMs), Math.abs(gapMs - previous.gapMs - extraMs));
    this.swings = [swing, ...this.swings].slice(0, SWINGS_KEPT);
    this.jitterMs = descending(this.swings)[SWINGS_KEPT / 4] ?? 0;
  }
}
