import type { Route } from '../links/status';
import type { Platform } from '../platform';
import { fingerprint } from '../protocol/keys';
import { Refusal } from '../refusal';
import { Alarm } from '../util/alarm';
import { Signal } from '../util/signal';
import { DAY, HOUR } from '../util/time';
import type { Archive } from './archive';
import { orderInKey, type Cargo, type Entry } from './entry';
import type { Records } from './records';
import { REASONS } from './reasons';
import type { Transfer } from './transfer';

const PREFIX = 'queue.';
const keyOf = ({ order }: Entry): string => PREFIX + orderInKey(order);

export type NewTransfer = Omit<Transfer, 'createdAt' | 'state'>;
export type Ending = Pick<Transfer, 'error' | 'canRetry' | 'localUri' | 'fileName'> & {
  state: 'done' | 'failed' | 'cancelled';
};

export const notPaired = (): Refusal => new Refusal('not_paired', 'Pair with your Mac first.');

/** The unfinished transfers. Each is stored before it is acted on, and moves to the archive when it ends. */
export class Queue {
  readonly changed = new Signal<[Entry]>();
  /** Gets the entry as it was in the queue, cargo included, with the transfer's final state. */
  readonly finished = new Signal<[entry: Entry, stored: Promise<void>]>();
  pairingId: string | null = null;

  private readonly entries = new Map<string, Entry<Cargo>>();
  private readonly expiry: Alarm;
  private lastOrder: number;

  private constructor(
    private readonly platform: Pick<Platform, 'clock' | 'crypto'>,
    private readonly records: Records,
    private readonly archive: Archive,
  ) {
    this.lastOrder = archive.lastOrder;
    this.expiry = new Alarm(platform.clock, () => this.expire());
  }

  static async open(platform: Pick<Platform, 'clock' | 'crypto'>, records: Records, archive: Archive): Promise<Queue> {
    const queue = new Queue(platform, records, archive);
    for (const entry of await records.readMany<Entry<Cargo>>(records.keysAtStart(PREFIX))) {
      if (!entry) continue;
      queue.lastOrder = Math.max(queue.lastOrder, entry.order);
      const hadEnded = entry.row !== null && archive.orderAt(entry.row) >= entry.order;
      if (hadEnded) records.sweep([keyOf(entry)]);
      else queue.entries.set(entry.transfer.id, { ...entry, transfer: { ...entry.transfer, state: 'queued' } });
    }
    return queue;
  }

  /** Ends whatever was meant for another pairing. */
  belongTo(pairingId: string | null): void {
    this.pairingId = pairingId;
    this.expire();
  }

  readonly hasOutgoing = (): boolean => {
    for (const { transfer } of this.entries.values()) if (transfer.direction === 'out') return true;
    return false;
  };

  /** Oldest first. */
  all(): Entry<Cargo>[] {
    return [...this.entries.values()].sort((a, b) => a.order - b.order);
  }

  find(id: string): Entry<Cargo> | undefined {
    return this.entries.get(id);
  }

  holds(entry: Entry): boolean {
    return this.find(entry.transfer.id) === entry;
  }

  /** Whether this id has been taken in before, as far as the queue and History can tell. */
  knows(id: string): boolean {
    return this.entries.has(id) || this.archive.orderAt(fingerprint(this.platform.crypto, id)) > 0;
  }

  /** Gives a transfer its place in the order. `rowName` is as `Entry.row`. */
  draw<Load extends Cargo | null>(fields: NewTransfer, cargo: Load, rowName: string | null = fields.id): Entry<Load> {
    const { clock, crypto } = this.platform;
    return {
      order: ++this.lastOrder,
      row: rowName === null ? null : fingerprint(crypto, rowName),
      pairingId: this.pairingId,
      transfer: { ...fields, state: 'queued', createdAt: clock.now() },
      cargo,
    };
  }

  async add(entry: Entry<Cargo>): Promise<void> {
    if (entry.pairingId === null) throw notPaired();
    await this.records.write(keyOf(entry), entry);
    this.entries.set(entry.transfer.id, entry);
    this.changed.emit(entry);
    this.endIfStale(entry);
  }

  /** Stores the entry's changes. */
  async save(entry: Entry): Promise<void> {
    if (this.holds(entry)) await this.records.write(keyOf(entry), entry);
  }

  /** Shows it as moving on `route`, or with null as waiting. */
  show(entry: Entry, route: Route | null): void {
    const { transfer } = entry;
    const next: Transfer = { ...transfer, state: route ? 'sending' : 'queued', route: route ?? transfer.route };
    if (!this.holds(entry) || (next.state === transfer.state && next.route === transfer.route)) return;
    entry.transfer = next;
    this.changed.emit(entry);
  }

  /** Its record stays until `prerequisite` has been stored too, so a restart before that can still put things right. */
  finish(entry: Entry, ending: Ending, prerequisite?: Promise<void>): void {
    if (!this.holds(entry)) return;
    this.entries.delete(entry.transfer.id);
    void this.record(entry, ending, prerequisite).then(() => this.records.keep(keyOf(entry), null));
  }

  /** For a transfer that was over before it needed the queue. */
  note(fields: NewTransfer, ending: Ending): void {
    void this.record(this.draw(fields, null), ending);
  }

  /** Fails an entry that was drawn and cannot be added. */
  turnAway(entry: Entry, error: string): Transfer {
    void this.record(entry, { state: 'failed', error });
    return entry.transfer;
  }

  /** Timers sleep with the phone, so this also runs whenever a link appears. */
  expire(): void {
    // Newest first, or the end of one would let the next in its lane leave just before its own.
    for (const entry of this.all().reverse()) this.endIfStale(entry);
  }

  private record(entry: Entry, ending: Ending, prerequisite?: Promise<void>): Promise<void> {
    entry.transfer = { ...entry.transfer, ...ending };
    const stored = this.archive.add({ ...entry, cargo: ending.canRetry ? entry.cargo : null }, prerequisite);
    this.changed.emit(entry);
    this.finished.emit(entry, stored);
    return stored;
  }

  private endIfStale(entry: Entry<Cargo>): void {
    const { transfer, cargo } = entry;
    const leftMs = transfer.createdAt + DAY - this.platform.clock.now();
    const canRetry = cargo.form === 'upload' || (cargo.form === 'message' && cargo.retryable);
    if (entry.pairingId !== this.pairingId) this.finish(entry, { state: 'cancelled', error: REASONS.unpaired });
    else if (leftMs <= 0) this.finish(entry, { state: 'failed', error: REASONS.expired, canRetry });
    // The wall clock may be set meanwhile, which no timer notices.
    else this.expiry.ringWithin(Math.min(leftMs, HOUR));
  }
}
