import type { Clock } from '../../platform';
import { CHUNK_BYTES, MB } from '../../protocol/limits';
import { Alarm } from '../../util/alarm';
import { RateMeter, type Reading } from './rateMeter';

const MAX_BYTES = 4 * MB;

// A chunk goes early by a timer's tick, a share of the delay, and a multiple of any jitter beyond that tick.
const TICK_MS = 1;
const DELAY_SHARE = 0.03;
const JITTERS = 2;
/** On a link that a chunk leaves sooner than this, enough waits to outlast a garbage collection. */
const PAUSE_MS = 6;

const SEARCHING_GAIN = 2;
const PROBING_GAIN = 1.5;
const CYCLE_ROUNDS = 8;
const DRAINING_ROUND = 1;
const PROBING_ROUND = 5;
/** How much of the delay beyond the bare round trip a draining round takes for a queue of our own making. */
const DRAINED_SHARE = 0.5;

/** One chunk's place, first in line and then in flight. */
export interface Slot {
  /** Call it once, whether the chunk was acked, lost or never sent. */
  release(acked: boolean): void;
}

interface Claim {
  bytes: number;
  rank: number;
  send(): void;
}

/**
 * Decides when the next chunk goes on one link. Each is timed to reach the bottleneck just as the one before it
 * leaves, so the link stays busy and a clip finds little more than one chunk ahead of it.
 *
 * The pace doubles while the link keeps up. After that, one round trip in each cycle sends faster, or a link that has
 * sped up would never show it, and one holds back, or a standing queue would come to pass for the link's own delay.
 */
export class SendWindow {
  private readonly meter = new RateMeter();
  private readonly line = new Set<Claim>();
  private readonly flying = new Map<Claim, Reading>();
  private readonly alarm: Alarm;
  private flyingBytes = 0;
  private lastAckAt = -Infinity;
  private plannedAt = Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly roundTripMs: () => number,
  ) {
    this.alarm = new Alarm(clock, () => this.admit());
  }

  /** Calls `send`, never before returning, when it is this chunk's turn. The lowest rank goes first. */
  claim(bytes: number, rank: number, send: () => void): Slot {
    const claim = { bytes, rank, send };
    this.line.add(claim);
    this.admitSoon();
    return { release: (acked) => this.release(claim, acked) };
  }

  private release(claim: Claim, acked: boolean): void {
    this.line.delete(claim);
    const reading = this.flying.get(claim);
    if (reading) {
      this.flying.delete(claim);
      this.flyingBytes -= claim.bytes;
      if (acked) this.meter.acked(reading, claim.bytes, (this.lastAckAt = this.clock.elapsed()));
    }
    this.admitSoon();
  }

  private admitSoon(): void {
    void Promise.resolve().then(() => this.admit());
  }

  private admit(): void {
    while (this.line.size > 0) {
      const claim = [...this.line].reduce((best, other) => (other.rank < best.rank ? other : best));
      const now = this.clock.elapsed();
      const dueAt = this.dueAt(claim.bytes);
      // Counting from when it was meant to go makes late timers a part of the delay, so they are allowed for.
      const sentAt = Math.min(now, this.plannedAt);
      this.plannedAt = dueAt > now ? dueAt : Infinity;
      if (dueAt > now) return this.alarm.ringBy(dueAt);
      this.line.delete(claim);
      this.flying.set(claim, this.meter.sent(sentAt, this.flying.size === 0));
      this.flyingBytes += claim.bytes;
      claim.send();
    }
    this.plannedAt = Infinity;
  }

  private dueAt(bytes: number): number {
    const total = this.flyingBytes + bytes;
    if (total <= CHUNK_BYTES) return -Infinity;
    const { bytesPerMs, delayMs, jitterMs, steadyRounds } = this.meter;
    const round = steadyRounds % CYCLE_ROUNDS;
    const pace = bytesPerMs * (steadyRounds === 0 ? SEARCHING_GAIN : round === PROBING_ROUND ? PROBING_GAIN : 1);
    const slackMs = JITTERS * Math.max(0, jitterMs - TICK_MS);
    const leadMs = Math.max(TICK_MS, PAUSE_MS - CHUNK_BYTES / bytesPerMs) + DELAY_SHARE * delayMs + slackMs;
    const drainMs = DRAINED_SHARE * Math.max(0, delayMs - this.roundTripMs());
    const horizonMs = delayMs + (round === DRAINING_ROUND ? slackMs / 2 - drainMs : leadMs);
    if (pace === 0 || total > Math.min(MAX_BYTES, pace * horizonMs + 2 * CHUNK_BYTES)) return Infinity;

    // The last ack shows when the link was free for the chunks after it.
    let dueAt = this.lastAckAt - horizonMs;
    for (const [claim, { sentAt }] of this.flying) dueAt = Math.max(dueAt, sentAt - leadMs) + claim.bytes / pace;
    return dueAt;
  }
}
