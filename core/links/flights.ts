import type { Ack, Message } from '../protocol/messages';

/** A message counts as lost only after this long, however soon a later `hello` is acked. */
const LOSS_MS = 2000;

export interface FlightEvents {
  onAck(ack: Ack): void;
  onLost(): void;
}

export interface Flight {
  frameBytes: number;
  /** When its last byte went, and as the how-manieth on this link. Both are infinite until then. */
  sentAt: number;
  place: number;
  /** Null once nobody waits for it. It is still on the link, so it still counts. */
  events: FlightEvents | null;
}

const keyOf = ({ id, seq }: Message): string => `${seq}|${id}`;

/** The messages on one link that have not been acked. */
export class Flights {
  /** How many have gone whole. */
  sent = 0;
  /** The peer has answered a `hello` that was sent behind this many. */
  private overtaken = 0;
  private readonly unacked = new Map<string, Flight>();

  get size(): number {
    return this.unacked.size;
  }

  add(message: Message, frameBytes: number, events: FlightEvents): Flight {
    const flight = { frameBytes, events, sentAt: Infinity, place: Infinity };
    this.unacked.set(keyOf(message), flight);
    return flight;
  }

  markSent(flight: Flight, now: number): void {
    flight.sentAt = now;
    flight.place = ++this.sent;
  }

  markOvertaken(count: number): void {
    this.overtaken = Math.max(this.overtaken, count);
  }

  takeAcked(ack: Message): Flight | undefined {
    const flight = this.unacked.get(keyOf(ack));
    this.unacked.delete(keyOf(ack));
    return flight;
  }

  takeLost(now: number): Flight[] {
    const lost = [...this.unacked].filter(
      ([, { place, sentAt }]) => place <= this.overtaken && sentAt + LOSS_MS <= now,
    );
    for (const [key] of lost) this.unacked.delete(key);
    return lost.map(([, flight]) => flight);
  }

  /** When the first message that a `hello` has overtaken counts as lost. */
  get lossAt(): number {
    return this.oldest(({ place }) => place <= this.overtaken) + LOSS_MS;
  }

  /** When the first of the others may be lost, which only a `hello` can tell. */
  get doubtAt(): number {
    return this.oldest(({ place }) => place > this.overtaken) + LOSS_MS;
  }

  get largestFrameBytes(): number {
    let largest = 0;
    for (const { frameBytes } of this.unacked.values()) largest = Math.max(largest, frameBytes);
    return largest;
  }

  private oldest(counts: (flight: Flight) => boolean): number {
    let oldest = Infinity;
    for (const flight of this.unacked.values()) if (counts(flight)) oldest = Math.min(oldest, flight.sentAt);
    return oldest;
  }
}
