import mime from 'mime';
import type { Session } from '../../links/session';
import type { PickedFile, Stop } from '../../platform';
import { CHUNK_BYTES, MAX_FILE_BYTES, SMALL_ITEM_BYTES } from '../../protocol/limits';
import { carries, type Entry, type UploadCargo } from '../entry';
import { runErrand } from '../errand';
import type { DeliveryParts } from '../parts';
import { notPaired, type NewTransfer } from '../queue';
import { REASONS } from '../reasons';
import type { Transfer } from '../transfer';
import { SendWindow } from './sendWindow';
import { Upload } from './upload';

/** A small file spends most of its time waiting for acks, so many have to overlap to fill a fast link. */
const FILES_AT_ONCE = 48;
const FILES_AT_ONCE_ON_BLUETOOTH = 4;
const BEFORE_THIS_START = -Infinity;

/** Takes files into the queue, and keeps a number of them moving. */
export class FileSender {
  /** With the `wantedAt` of each. */
  private readonly waiting = new Map<Entry<UploadCargo>, number>();
  private readonly moving = new Map<Entry, Upload>();
  private readonly windows = new WeakMap<Session, SendWindow>();
  private readonly callOffs = new Set<Stop>();

  constructor(private readonly parts: DeliveryParts) {
    const { queue, router } = parts;
    for (const entry of queue.all().filter(carries('upload'))) this.waiting.set(entry, BEFORE_THIS_START);
    queue.finished.listen((entry) => carries('upload')(entry) && this.drop(entry));
    router.changed.listen(() => {
      for (const upload of [...this.moving.values()]) upload.followRoute();
      this.dispatch();
    });
  }

  /** Resolves once all are stored. The first ones are on their way by then. */
  async send(files: readonly (PickedFile & { id?: string })[]): Promise<Transfer[]> {
    if (this.parts.queue.pairingId === null) throw notPaired();
    const wantedAt = this.parts.router.want();
    const transfers: Transfer[] = [];
    for (const file of files) transfers.push(await this.accept(file, file.id ?? this.parts.ids.next(), wantedAt));
    return transfers;
  }

  async enqueue(entry: Entry<UploadCargo>, wantedAt = this.parts.router.want()): Promise<Transfer> {
    await this.parts.queue.add(entry);
    if (this.parts.queue.holds(entry)) this.waiting.set(entry, wantedAt);
    this.dispatch();
    return entry.transfer;
  }

  /** The peer that was to be told of cancelled files is no longer the paired one. */
  stopCallingOff(): void {
    for (const stop of this.callOffs) stop();
    this.callOffs.clear();
  }

  private async accept({ uri, name, mimeType }: PickedFile, id: string, wantedAt: number): Promise<Transfer> {
    const { queue, platform } = this.parts;
    const facts = await platform.sources.inspect(uri).catch(() => null);
    const fields: NewTransfer = {
      id,
      kind: 'file',
      direction: 'out',
      route: null,
      sizeBytes: facts?.size ?? 0,
      fileName: name,
      mimeType: mimeType || mime.getType(name) || 'application/octet-stream',
    };
    const entry = queue.draw<UploadCargo>(fields, { form: 'upload', uri, modifiedAt: facts?.modifiedAt ?? null });
    if (!facts) return queue.turnAway(entry, REASONS.unreadable);
    if (facts.size > MAX_FILE_BYTES) return queue.turnAway(entry, REASONS.fileTooLarge);
    return this.enqueue(entry, wantedAt).catch(() => queue.turnAway(entry, REASONS.phoneFull));
  }

  private dispatch(): void {
    // Small and large files may have different routes, so a wait for one kind must not hold up the other.
    const held = { small: false, large: false };
    for (const [entry, wantedAt] of this.waiting) {
      const size = entry.transfer.sizeBytes < SMALL_ITEM_BYTES ? 'small' : 'large';
      if (this.moving.size >= FILES_AT_ONCE) return;
      if (held[size]) continue;
      held[size] = !this.hasRoom(this.parts.router.pick(entry.transfer.sizeBytes, wantedAt));
      if (held[size]) continue;
      this.waiting.delete(entry);
      this.moving.set(entry, new Upload(this.parts, entry, wantedAt, (link) => this.windowOf(link)));
    }
  }

  private hasRoom(session: Session | null): boolean {
    if (session?.route !== 'bluetooth') return session !== null;
    const onBluetooth = [...this.moving.keys()].filter(({ transfer }) => transfer.route === 'bluetooth');
    return onBluetooth.length < FILES_AT_ONCE_ON_BLUETOOTH;
  }

  private windowOf(session: Session): SendWindow {
    const window = this.windows.get(session) ?? new SendWindow(this.parts.platform.clock, () => session.roundTripMs);
    this.windows.set(session, window);
    return window;
  }

  private drop(entry: Entry<UploadCargo>): void {
    const mayHaveLeft = this.moving.has(entry) || this.waiting.get(entry) === BEFORE_THIS_START;
    this.waiting.delete(entry);
    this.moving.get(entry)?.stop();
    this.moving.delete(entry);
    const { state, canRetry } = entry.transfer;
    const isGivenUp = state !== 'done' && !canRetry;
    if (mayHaveLeft && isGivenUp && entry.pairingId === this.parts.queue.pairingId) this.callOff(entry);
    this.dispatch();
  }

  /** Lets the peer delete its part now. If a restart comes first, it does so after 24 hours. */
  private callOff({ transfer: { id, sizeBytes } }: Entry): void {
    const stop = runErrand(this.parts.router, this.parts.platform.clock, {
      message: { id, type: 'file_end', seq: Math.ceil(sizeBytes / CHUNK_BYTES) + 1, body: { cancelled: true } },
      sizeBytes,
      wantedAt: -Infinity,
      onAck: () => this.callOffs.delete(stop),
    });
    this.callOffs.add(stop);
  }
}
