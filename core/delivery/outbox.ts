import type { Stop } from '../platform';
import type { Ack, Body, MessageType } from '../protocol/messages';
import { Alarm } from '../util/alarm';
import { SECOND } from '../util/time';
import { carries, type Entry, type MessageCargo } from './entry';
import { runErrand } from './errand';
import type { DeliveryParts } from './parts';
import { reasonIn, REASONS } from './reasons';
import type { Transfer } from './transfer';

/** Other lanes than the clipboard's that may be busy at once. A clip waits behind no more than these. */
const BUSY_LANES = 8;
export const CLIP_LANE = 'clip';

export interface Outgoing<Type extends MessageType> {
  type: Type;
  body: Body<Type>;
  /** Messages of one lane go one at a time, in order. */
  lane: string;
  shownAs: Pick<Transfer, 'kind' | 'sizeBytes' | 'textPreview' | 'appLabel'>;
  id?: string;
  /** Messages with the same row name share one entry of History, and those with null have none. */
  rowName?: string | null;
  /** It takes the place of the untried replaceable messages in its lane. */
  replaceable?: boolean;
  retryable?: boolean;
}

interface Parcel {
  entry: Entry<MessageCargo>;
  wantedAt: number;
  stage: 'storing' | 'waiting' | 'leaving';
  stop?: Stop;
}

/** Sends every item that is one message: clips, notifications and replies. */
export class Outbox {
  private readonly lanes = new Map<string, Parcel[]>();
  private readonly storageRetry: Alarm;

  constructor(private readonly parts: DeliveryParts) {
    const { queue, router, platform } = parts;
    this.storageRetry = new Alarm(platform.clock, () => this.dispatch());
    for (const entry of queue.all().filter(carries('message'))) this.line(entry, -Infinity, 'waiting');
    router.changed.listen(() => this.dispatch());
    queue.finished.listen((entry) => carries('message')(entry) && this.drop(entry));
  }

  /** Resolves once the message is stored. Its place in the lane is fixed by the order of the calls. */
  send<Type extends MessageType>(outgoing: Outgoing<Type>): Promise<Transfer> {
    const { type, body, lane, replaceable = false, retryable = false, id = this.parts.ids.next() } = outgoing;
    const cargo: MessageCargo = { form: 'message', type, body, lane, replaceable, retryable };
    const fields = { ...outgoing.shownAs, id, direction: 'out', route: null } as const;
    return this.enqueue(this.parts.queue.draw(fields, cargo, outgoing.rowName));
  }

  async enqueue(entry: Entry<MessageCargo>): Promise<Transfer> {
    const { queue, router } = this.parts;
    const { lane, replaceable } = entry.cargo;
    const parcel = this.line(entry, router.want(), 'storing');
    // One that can leave at once is stored as tried, which saves it a second write.
    const session = this.heads().includes(parcel) && router.pick(entry.transfer.sizeBytes, parcel.wantedAt);
    if (session) entry.transfer = { ...entry.transfer, route: session.route };
    try {
      await queue.add(entry);
    } catch (error) {
      this.drop(entry);
      throw error;
    }
    parcel.stage = 'waiting';
    for (const older of replaceable ? this.untried(lane) : []) {
      if (older.cargo.replaceable && older.order < entry.order) {
        queue.finish(older, { state: 'cancelled', error: lane === CLIP_LANE ? REASONS.replaced : undefined });
      }
    }
    this.dispatch();
    return entry.transfer;
  }

  /** The lane's unfinished messages, oldest first, those from before a restart included. */
  pending(lane: string): Entry<MessageCargo>[] {
    return (this.lanes.get(lane) ?? []).map(({ entry }) => entry);
  }

  /** Those that have never been on a link. Only they can be withdrawn, by finishing them in the queue. */
  untried(lane: string): Entry<MessageCargo>[] {
    return this.pending(lane).filter(({ transfer }) => transfer.route === null);
  }

  private line(entry: Entry<MessageCargo>, wantedAt: number, stage: Parcel['stage']): Parcel {
    const parcel = { entry, wantedAt, stage };
    this.lanes.set(entry.cargo.lane, [...(this.lanes.get(entry.cargo.lane) ?? []), parcel]);
    return parcel;
  }

  private drop(entry: Entry<MessageCargo>): void {
    const lane = this.lanes.get(entry.cargo.lane) ?? [];
    lane.find((parcel) => parcel.entry === entry)?.stop?.();
    const rest = lane.filter((parcel) => parcel.entry !== entry);
    // A lane that has had its turn goes to the back.
    if (lane[0]?.entry === entry) this.lanes.delete(entry.cargo.lane);
    if (rest.length > 0) this.lanes.set(entry.cargo.lane, rest);
    this.dispatch();
  }

  /** The messages whose turn it is. */
  private heads(): Parcel[] {
    const heads: Parcel[] = [];
    for (const [name, [head]] of this.lanes) {
      if (name !== CLIP_LANE && head && heads.push(head) === BUSY_LANES) break;
    }
    return [...(this.lanes.get(CLIP_LANE) ?? []).slice(0, 1), ...heads];
  }

  private dispatch(): void {
    for (const parcel of this.heads()) if (parcel.stage === 'waiting') void this.launch(parcel);
  }

  private async launch(parcel: Parcel): Promise<void> {
    const { queue, router, platform } = this.parts;
    const { entry, wantedAt } = parcel;
    const untried = entry.transfer;
    const { id, sizeBytes } = untried;
    const session = router.pick(sizeBytes, wantedAt);
    if (!session) return;
    parcel.stage = 'leaving';

    // After a crash it must be known to have been tried, or it could be withdrawn although it had arrived.
    if (untried.route === null) {
      queue.show(entry, session.route);
      try {
        await queue.save(entry);
      } catch {
        queue.show(entry, null);
        if (queue.holds(entry)) entry.transfer = untried;
        parcel.stage = 'waiting';
        return this.storageRetry.ringWithin(5 * SECOND);
      }
    }
    if (!queue.holds(entry)) return;
    parcel.stop = runErrand(router, platform.clock, {
      message: { id, type: entry.cargo.type, seq: 0, body: entry.cargo.body },
      sizeBytes,
      wantedAt,
      onRoute: (route) => queue.show(entry, route),
      onAck: (ack) => this.settle(entry, ack),
    });
  }

  private settle(entry: Entry<MessageCargo>, ack: Ack): void {
    const failure = { state: 'failed', error: reasonIn(ack), canRetry: entry.cargo.retryable } as const;
    this.parts.queue.finish(entry, ack.ok ? { state: 'done' } : failure);
  }
}
