import type { Session } from '../../links/session';
import type { Stop } from '../../platform';
import { CHUNK_BYTES } from '../../protocol/limits';
import type { Ack, Body } from '../../protocol/messages';
import { Refusal } from '../../refusal';
import { backoff, MINUTE } from '../../util/time';
import type { Entry, UploadCargo } from '../entry';
import { runErrand } from '../errand';
import type { DeliveryParts } from '../parts';
import { reasonIn, REASONS } from '../reasons';
import { runChunks } from './chunkRun';
import type { SendWindow } from './sendWindow';
import { SourceReader } from './sourceReader';

type Stage =
  | { name: 'announcing' | 'hashing' | 'closing' | 'pausing' | 'over'; stop?: Stop }
  | { name: 'streaming'; stop: Stop; session: Session };

/** One outgoing file: announce it, stream what the peer lacks, close it, and start over after any break. */
export class Upload {
  private readonly reader: SourceReader;
  private stage: Stage = { name: 'pausing' };
  private timesForgotten = 0;

  constructor(
    private readonly parts: DeliveryParts,
    private readonly entry: Entry<UploadCargo>,
    private readonly wantedAt: number,
    private readonly windowOf: (session: Session) => SendWindow,
  ) {
    this.reader = new SourceReader(parts.platform, entry.cargo, entry.transfer.sizeBytes);
    this.announce();
  }

  /** Leaves a link that is no longer the best one. */
  followRoute(): void {
    if (this.stage.name === 'streaming' && this.bestSession() !== this.stage.session) this.announce();
  }

  stop(): void {
    this.enter({ name: 'over' });
  }

  private bestSession(): Session | null {
    return this.parts.router.pick(this.entry.transfer.sizeBytes);
  }

  private enter(stage: Stage): void {
    this.stage.stop?.();
    this.stage = stage;
    if (stage.name !== 'streaming' && stage.name !== 'hashing') this.reader.close();
  }

  private ask<Type extends 'file_start' | 'file_end'>(type: Type, body: Body<Type>, onOk: (ack: Ack) => void): Stop {
    const { router, platform, queue } = this.parts;
    const { id, sizeBytes } = this.entry.transfer;
    return runErrand(router, platform.clock, {
      message: { id, type, body, seq: type === 'file_start' ? 0 : this.reader.chunks + 1 },
      sizeBytes,
      wantedAt: this.wantedAt,
      onRoute: (route) => queue.show(this.entry, route),
      onAck: (ack) => (ack.ok ? onOk(ack) : this.handleRefusal(ack)),
    });
  }

  private announce(): void {
    const { fileName: name = '', mimeType: mime = '', sizeBytes: size } = this.entry.transfer;
    const body = { name, size, mime, chunks: this.reader.chunks };
    this.enter({ name: 'announcing', stop: this.ask('file_start', body, ({ next = 1 }) => this.stream(next)) });
  }

  private stream(firstSeq: number): void {
    const { queue, progress } = this.parts;
    const { id, sizeBytes } = this.entry.transfer;
    const session = this.bestSession();
    progress.begin(id, Math.min((firstSeq - 1) * CHUNK_BYTES, sizeBytes));
    if (firstSeq > this.reader.chunks) return this.close();
    if (!session) return this.announce();

    queue.show(this.entry, session.route);
    const stop = runChunks({
      id,
      firstSeq,
      session,
      window: this.windowOf(session),
      reader: this.reader,
      onChunkAcked: (bytes) => progress.advance(id, bytes),
      onAllAcked: () => this.close(),
      onRefused: (ack) => this.handleRefusal(ack),
      onChunkLost: () => this.fail(REASONS.chunkLost),
      onUnreadable: (error) => this.failToRead(error),
    });
    this.enter({ name: 'streaming', session, stop });
  }

  private close(): void {
    this.enter({ name: 'hashing' });
    const done = (): void => this.parts.queue.finish(this.entry, { state: 'done' });
    this.reader.sha256().then(
      (sha256) => {
        if (this.stage.name === 'hashing')
          this.enter({ name: 'closing', stop: this.ask('file_end', { sha256 }, done) });
      },
      (error: unknown) => this.failToRead(error),
    );
  }

  private handleRefusal(ack: Ack): void {
    const { queue, platform } = this.parts;
    if (ack.error === 'cancelled') return queue.finish(this.entry, { state: 'cancelled', error: reasonIn(ack) });
    if (ack.error !== 'unknown_transfer') return this.fail(reasonIn(ack));
    queue.show(this.entry, null);
    const pauseMs = backoff(this.timesForgotten++, 50, MINUTE);
    this.enter({ name: 'pausing', stop: platform.clock.after(pauseMs, () => this.announce()) });
  }

  private failToRead(error: unknown): void {
    // A changed file is another file: it cannot go on under this one's id.
    if (error instanceof Refusal) this.fail(error.message, false);
    else this.fail(REASONS.unreadable);
  }

  private fail(error: string, canRetry = true): void {
    this.parts.queue.finish(this.entry, { state: 'failed', error, canRetry });
  }
}
