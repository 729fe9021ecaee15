import type { Platform, ReadableFile, Sha256 } from '../../platform';
import { CHUNK_BYTES } from '../../protocol/limits';
import { Refusal } from '../../refusal';
import { Turns } from '../../util/turns';
import type { UploadCargo } from '../entry';
import { REASONS } from '../reasons';

const changed = (): Refusal => new Refusal('changed', REASONS.changed);

/** Reads an outgoing file a chunk at a time and hashes it on the way, once, however often chunks are read again. */
export class SourceReader {
  readonly chunks: number;
  private readonly turns = new Turns();
  private readonly hash: Sha256;
  private hashedChunks = 0;
  private digest: string | null = null;
  private file: ReadableFile | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'sources' | 'crypto' | 'log'>,
    private readonly source: UploadCargo,
    private readonly size: number,
  ) {
    this.chunks = Math.ceil(size / CHUNK_BYTES);
    this.hash = platform.crypto.sha256();
  }

  chunk(seq: number): Promise<Uint8Array> {
    return this.inTurn(async () => {
      await this.hashThrough(seq - 1);
      return this.read(seq);
    });
  }

  sha256(): Promise<string> {
    return this.inTurn(async () => {
      if (this.digest) return this.digest;
      await this.hashThrough(this.chunks);
      await this.checkUnchanged();
      return (this.digest = this.hash.hex());
    });
  }

  /** A later read opens it again. */
  close(): void {
    this.inTurn(async () => {
      const { file } = this;
      this.file = null;
      await file?.close();
    }).catch(() => this.platform.log('could not close a file'));
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.turns.take('file', task);
  }

  private async checkUnchanged(): Promise<void> {
    const { size, modifiedAt } = await this.platform.sources.inspect(this.source.uri);
    if (size !== this.size || modifiedAt !== this.source.modifiedAt) throw changed();
  }

  private async hashThrough(seq: number): Promise<void> {
    while (this.hashedChunks < seq) await this.read(this.hashedChunks + 1);
  }

  private async read(seq: number): Promise<Uint8Array> {
    if (!this.file) {
      await this.checkUnchanged();
      this.file = await this.platform.sources.open(this.source.uri);
    }
    const offset = (seq - 1) * CHUNK_BYTES;
    const length = Math.min(CHUNK_BYTES, this.size - offset);
    const bytes = await this.file.read(offset, length);
    if (bytes.length !== length) throw changed();
    if (seq === this.hashedChunks + 1) {
      this.hash.update(bytes);
      this.hashedChunks = seq;
    }
    return bytes;
  }
}
