import mime from 'mime';
import { CHUNK_BYTES, MAX_FILE_BYTES } from '../../protocol/limits';
import { OK, refused, type Ack, type AckError } from '../../protocol/messages';
import { Alarm } from '../../util/alarm';
import { MINUTE } from '../../util/time';
import { Turns } from '../../util/turns';
import { carries, type DownloadCargo } from '../entry';
import type { DeliveryParts } from '../parts';
import type { NewTransfer } from '../queue';
import { REASONS } from '../reasons';
import type { Incoming } from '../receiver';
import { chunkBytesShownBy, isPossible } from './assembly';
import { Drafts, layoutOf, type Arrival } from './drafts';
import { safeFileName } from './fileName';

/** Longer than a chunk takes on the slowest Bluetooth. */
const STALL_MS = 2 * MINUTE;
const MIME_TYPE = /^[\w.+-]{1,64}\/[\w.+-]{1,128}$/;

/** Answers the three messages of an arriving file. Those of one file take turns. */
export class FileReceiver {
  private readonly turns = new Turns();
  private readonly drafts: Drafts;
  private readonly lastMovedAt = new Map<Arrival, number>();
  private readonly stallCheck: Alarm;

  private constructor(private readonly parts: DeliveryParts) {
    const { receiver, queue, router, platform } = parts;
    this.drafts = new Drafts(parts);
    this.stallCheck = new Alarm(platform.clock, () => this.showStalled());
    receiver.handle('file_start', (incoming) => this.inTurn(incoming.id, () => this.start(incoming)));
    receiver.handle('file_chunk', (incoming) => this.inTurn(incoming.id, () => this.chunk(incoming)));
    receiver.handle('file_end', (incoming) => this.inTurn(incoming.id, () => this.end(incoming)));
    router.changed.listen(() => this.showStalled());
    queue.finished.listen((entry, stored) => {
      if (!carries('download')(entry)) return;
      this.lastMovedAt.delete(entry);
      if (entry.transfer.state === 'done') return;
      void this.turns.take(entry.transfer.id, () => this.drafts.discard(entry, stored));
    });
  }

  static async open(parts: DeliveryParts): Promise<FileReceiver> {
    const receiver = new FileReceiver(parts);
    await receiver.drafts.recover();
    return receiver;
  }

  cancel(id: string): Promise<void> {
    return this.turns.take(id, async () => {
      const arrival = this.find(id);
      if (arrival) this.drafts.conclude(arrival, refused('cancelled'), { state: 'cancelled' });
    });
  }

  private find(id: string): Arrival | undefined {
    const entry = this.parts.queue.find(id);
    return carries('download')(entry) ? entry : undefined;
  }

  private inTurn(id: string, answer: () => Promise<Ack>): Promise<Ack> {
    return this.turns.take(id, async () => {
      try {
        return await answer();
      } catch {
        const isFull = (await this.parts.platform.downloads.freeBytes().catch(() => Infinity)) < CHUNK_BYTES;
        return isFull ? this.fail(id, 'no_space', REASONS.phoneFull) : this.fail(id, 'failed', REASONS.notWritten);
      }
    });
  }

  private fail(id: string, code: AckError, error: string): Ack {
    const arrival = this.find(id);
    if (arrival) this.parts.queue.finish(arrival, { state: 'failed', error });
    return refused(code);
  }

  private async start(incoming: Incoming<'file_start'>): Promise<Ack> {
    const { queue, ledger, progress, platform } = this.parts;
    const { id, body } = incoming;
    const earlier = await ledger.answerTo(id);
    if (earlier) return earlier.ok ? { ...OK, next: body.chunks + 1 } : earlier;

    const arrival = this.find(id) ?? this.draw(incoming);
    if (!queue.holds(arrival)) await queue.add(arrival);
    if (!queue.holds(arrival)) return refused('cancelled');
    const { size, chunks } = layoutOf(arrival);
    if (size > MAX_FILE_BYTES) return this.fail(id, 'too_large', REASONS.fileTooLarge);
    const isSound = isPossible(body) && size === body.size && chunks === body.chunks;
    if (!isSound) return this.fail(id, 'corrupt', REASONS.damaged);

    const { next, writtenBytes, receivedBytes } = await this.drafts.open(arrival);
    if (size - writtenBytes > (await platform.downloads.freeBytes()))
      return this.fail(id, 'no_space', REASONS.phoneFull);
    progress.begin(id, receivedBytes);
    this.showMoving(arrival, incoming);
    return { ...OK, next };
  }

  private draw({ id, route, body }: Incoming<'file_start'>): Arrival {
    const fileName = safeFileName(body.name);
    const mimeType = mime.getType(fileName) ?? (MIME_TYPE.test(body.mime) ? body.mime : 'application/octet-stream');
    const fields: NewTransfer = { id, kind: 'file', direction: 'in', route, sizeBytes: body.size, fileName, mimeType };
    const chunkBytes = body.chunks === 1 ? body.size : null;
    return this.parts.queue.draw<DownloadCargo>(fields, { form: 'download', chunks: body.chunks, chunkBytes });
  }

  private async chunk(incoming: Incoming<'file_chunk'>): Promise<Ack> {
    const { queue, ledger, progress } = this.parts;
    const { id, seq, body } = incoming;
    const arrival = this.find(id);
    const assembly = arrival && this.drafts.assemblyOf(arrival);
    if (!assembly) return (await ledger.answerTo(id)) ?? refused('unknown_transfer');

    const { cargo } = arrival;
    const chunkBytes = chunkBytesShownBy(layoutOf(arrival), seq, body.length);
    if (!chunkBytes || chunkBytes !== (cargo.chunkBytes ?? chunkBytes))
      return this.fail(id, 'corrupt', REASONS.damaged);
    if (cargo.chunkBytes === null) {
      cargo.chunkBytes = chunkBytes;
      await queue.save(arrival);
    }
    const outcome = await assembly.add(seq, body);
    if (outcome === 'added') {
      progress.advance(id, body.length);
      this.showMoving(arrival, incoming);
    }
    return outcome === 'too_early' ? refused('unknown_transfer') : OK;
  }

  private async end({ id, body }: Incoming<'file_end'>): Promise<Ack> {
    const { ledger } = this.parts;
    const arrival = this.find(id);
    if ('cancelled' in body) {
      const cancelled = refused('cancelled');
      if (arrival) this.drafts.conclude(arrival, cancelled, { state: 'cancelled', error: REASONS.cancelledByMac });
      // Its `file_start` may still be on the way, over a slower link.
      else if (!(await ledger.answerTo(id))) void ledger.remember(id, cancelled);
      return OK;
    }
    const assembly = arrival && this.drafts.assemblyOf(arrival);
    if (!assembly) return (await ledger.answerTo(id)) ?? refused('unknown_transfer');
    const isWhole = assembly.writtenBytes === arrival.transfer.sizeBytes;
    if (!isWhole || assembly.sha256() !== body.sha256.toLowerCase()) return this.fail(id, 'corrupt', REASONS.damaged);
    await this.drafts.publish(arrival);
    return OK;
  }

  private showMoving(arrival: Arrival, { route }: Pick<Incoming<'file_chunk'>, 'route'>): void {
    const { queue, platform } = this.parts;
    queue.show(arrival, route);
    this.lastMovedAt.set(arrival, platform.clock.elapsed());
    this.stallCheck.ringWithin(STALL_MS);
  }

  /** A file that has stopped coming is shown as waiting, which also lets the phone sleep. */
  private showStalled(): void {
    const { queue, router, platform } = this.parts;
    for (const [arrival, movedAt] of this.lastMovedAt) {
      const { route } = arrival.transfer;
      if (route && router.isUp(route) && platform.clock.elapsed() < movedAt + STALL_MS) {
        this.stallCheck.ringBy(movedAt + STALL_MS);
      } else {
        this.lastMovedAt.delete(arrival);
        queue.show(arrival, null);
      }
    }
  }
}
