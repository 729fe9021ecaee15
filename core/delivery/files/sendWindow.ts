import type { Clock } from '../../platform';
import { CHUNK_BYTES, MB } from '../../protocol/limits';
import { Alarm } from '../../util/alarm';
import { RateMeter, type Reading } from './rateMeter';

const MAX_BYTES = 4 * MB;
/** How early the next chunk goes, to cover timers and the time that sealing it takes. */
const LEAD_MS = 2;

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
 */
export class SendWindow {
  private readonly meter = new RateMeter();
  private readonly line = new Set<Claim>();
  private readonly flying = new Map<Claim, Reading>();
  private readonly alarm: Alarm;
  private flyingBytes = 0;
  private lastAckAt = -Infinity;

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
      if (dueAt > now) return this.alarm.ringBy(dueAt);
      this.line.delete(claim);
      this.flying.set(claim, this.meter.sent(now, this.flying.size === 0));
      this.flyingBytes += claim.bytes;
      claim.send();
    }
  }

  private dueAt(bytes: number): number {
    const total = this.flyingBytes + bytes;
    if (total <= CHUNK_BYTES) return -Infinity;
    const pace = this.meter.paceBytesPerMs;
    const roundTripMs = this.roundTripMs();
    if (pace === 0 || total > Math.min(MAX_BYTES, pace * (roundTripMs + LEAD_MS) + 2 * CHUNK_BYTES)) return Infinity;

    // The last ack shows that the link was free for the chunks after it one round trip earlier.
    let freeAt = this.lastAckAt - roundTripMs;
    for (const [claim, { sentAt }] of this.flying) freeAt = Math.max(freeAt, sentAt) + claim.bytes / pace;
    return freeAt - LEAD_MS;
  }
}
