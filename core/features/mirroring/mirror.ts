import { carries, type Entry, type MessageCargo } from '../../delivery/entry';
import { REASONS } from '../../delivery/reasons';
import type { PostedNotification } from '../../platform';
import { fingerprint } from '../../protocol/keys';
import { Signal } from '../../util/signal';
import type { FeatureContext } from '../context';
import { contentOf } from './content';

const PREFIX = 'mirrored.';
const LANE_PREFIX = 'notification ';
/** The digest of whatever a message that was never acked may have left on the Mac. */
const UNKNOWN = 'unknown';

/**
 * A notification that the Mac may hold. It is stored before its first message is queued, and erased only once its
 * removal has ended, so no crash can leave the Mac with one that the phone has forgotten.
 */
interface Reflection {
  pairingId: string | null;
  key: string;
  pkg: string;
  /** The digest of what the Mac shows. Null while nothing has reached it. */
  shown: string | null;
  showsProgress: boolean;
}

const laneOf = (key: string): string => LANE_PREFIX + key;
const keyIn = ({ cargo }: Entry<MessageCargo>): string | null =>
  cargo.lane.startsWith(LANE_PREFIX) ? cargo.lane.slice(LANE_PREFIX.length) : null;

/** Knows what the Mac holds, and queues the messages that change it. Takes one `show` or `remove` at a time. */
export class Mirror {
  readonly removalExpired = new Signal<[key: string]>();
  private readonly reflections = new Map<string, Reflection>();
  /** The key whose message will be queued once its record is stored, unless it is called back first. */
  private preparing: string | null = null;

  private constructor(private readonly context: FeatureContext) {
    context.queue.finished.listen((entry) => carries('message')(entry) && this.noteEnded(entry));
  }

  static async open(context: FeatureContext): Promise<Mirror> {
    const { records, outbox, queue } = context;
    const stored = await records.readMany<Reflection>(records.keysAtStart(PREFIX));
    const mirror = new Mirror(context);
    for (const reflection of stored) {
      if (!reflection) continue;
      if (outbox.pending(laneOf(reflection.key)).length === 0) reflection.shown ??= UNKNOWN;
      mirror.reflections.set(reflection.key, reflection);
    }
    // A crash can bring back a message that had been withdrawn.
    for (const key of queue.all().filter(carries('message')).map(keyIn)) {
      if (key !== null && !mirror.reflections.has(key)) mirror.withdraw(key);
    }
    return mirror;
  }

  all(): Pick<Reflection, 'key' | 'pkg'>[] {
    return [...this.reflections.values()];
  }

  /** Whether it is on the Mac or on its way there, with no removal behind it. */
  has(key: string): boolean {
    return this.reflections.has(key) && this.lastQueued(key)?.type !== 'notif_remove';
  }

  /** The app behind a notification that may have reached the Mac. */
  sourceOf(key: string): string | null {
    const reflection = this.reflections.get(key);
    const tried = this.context.outbox.pending(laneOf(key)).some(({ transfer }) => transfer.route !== null);
    return reflection && (reflection.shown !== null || tried) ? reflection.pkg : null;
  }

  async show(notification: PostedNotification, appLabel: string): Promise<void> {
    const { outbox, records, queue, platform } = this.context;
    const { key, pkg, showsProgress, chat } = notification;
    const body = contentOf(notification);
    if (!body) return this.remove(key);

    const known = this.reflections.get(key);
    const expected = known ? this.expected(known) : null;
    const isNoNews = chat?.fromUser || (showsProgress && known?.showsProgress);
    if (expected === this.digest(body) || (expected !== null && isNoNews)) return;

    const reflection = known ?? { pairingId: queue.pairingId, key, pkg, shown: null, showsProgress };
    this.reflections.set(key, reflection);
    this.preparing = key;
    await records.write(this.recordKey(key), { ...reflection, showsProgress });
    if (this.preparing !== key) return;
    this.withdraw(key);
    const sizeBytes = platform.crypto.toBytes(body.title + body.text, 'utf8').length;
    const shownAs = { kind: 'notification', sizeBytes, appLabel } as const;
    await outbox.send({ type: 'notif', body, lane: laneOf(key), rowName: laneOf(key), shownAs });
    reflection.showsProgress = showsProgress;
  }

  async remove(key: string): Promise<void> {
    if (!this.has(key)) return;
    this.withdraw(key);
    if (this.sourceOf(key) === null) return this.forget(key);
    const shownAs = { kind: 'notification', sizeBytes: 0 } as const;
    await this.context.outbox.send({ type: 'notif_remove', body: { key }, lane: laneOf(key), rowName: null, shownAs });
  }

  /** Unless a newer message has taken the removal's place. */
  async removeAgain(key: string): Promise<void> {
    if (!this.lastQueued(key)) await this.remove(key);
  }

  /** Calls back, at once and with no trace in History, what has never been on a link. */
  withdraw(key: string): void {
    const { outbox, queue } = this.context;
    if (this.preparing === key) this.preparing = null;
    for (const entry of outbox.untried(laneOf(key)).reverse()) {
      if (!queue.holds(entry)) continue;
      entry.row = null;
      queue.finish(entry, { state: 'cancelled' });
    }
  }

  forgetOtherPairings(): void {
    for (const { key, pairingId } of this.reflections.values()) {
      if (pairingId !== this.context.queue.pairingId) this.forget(key);
    }
  }

  private lastQueued(key: string): MessageCargo | undefined {
    return this.context.outbox.pending(laneOf(key)).at(-1)?.cargo;
  }

  /** The digest of what the Mac will show once all that is queued has arrived. */
  private expected({ key, shown }: Reflection): string | null {
    const last = this.lastQueued(key);
    if (!last) return shown;
    return last.type === 'notif' ? this.digest(last.body) : null;
  }

  private noteEnded(entry: Entry<MessageCargo>): void {
    const { cargo, transfer } = entry;
    const key = keyIn(entry);
    const reflection = key === null ? undefined : this.reflections.get(key);
    if (!reflection || transfer.state === 'cancelled') return;

    // However long the Mac is away, it still shows the notification when it is back.
    if (cargo.type === 'notif_remove' && transfer.error === REASONS.expired)
      return this.removalExpired.emit(reflection.key);
    if (cargo.type === 'notif_remove') reflection.shown = null;
    else if (transfer.route !== null) reflection.shown = transfer.state === 'done' ? this.digest(cargo.body) : UNKNOWN;
    const isOver = reflection.shown === null && !this.lastQueued(reflection.key) && this.preparing !== key;
    if (isOver) this.forget(reflection.key);
    else void this.context.records.keep(this.recordKey(reflection.key), reflection);
  }

  private forget(key: string): void {
    this.withdraw(key);
    this.reflections.delete(key);
    void this.context.records.keep(this.recordKey(key), null);
  }

  private digest(body: unknown): string {
    return fingerprint(this.context.platform.crypto, JSON.stringify(body));
  }

  private recordKey(key: string): string {
    return PREFIX + fingerprint(this.context.platform.crypto, key);
  }
}
