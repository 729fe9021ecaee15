import type { Crypto, Draft, Sha256 } from '../../platform';
import { CHUNK_BYTES, CHUNKS_AHEAD } from '../../protocol/limits';

export interface Layout {
  size: number;
  chunks: number;
}

/** Whether `size` bytes can be cut into that many chunks of at most 256 KB. */
export const isPossible = ({ size, chunks }: Layout): boolean => chunks <= size && size <= chunks * CHUNK_BYTES;

/** The length of all chunks but the last, as any one chunk shows it. Null if no such cut has this chunk. */
export function chunkBytesShownBy({ size, chunks }: Layout, seq: number, length: number): number | null {
  const chunkBytes = seq < chunks || chunks === 1 ? length : (size - length) / (chunks - 1);
  const lastBytes = size - (chunks - 1) * chunkBytes;
  const fits = [chunkBytes, lastBytes].every((bytes) => Number.isInteger(bytes) && bytes > 0 && bytes <= CHUNK_BYTES);
  return seq >= 1 && seq <= chunks && fits ? chunkBytes : null;
}

/**
 * Writes an arriving file from front to back. A chunk that comes early waits in memory, so the draft's length
 * alone says where to resume, and no record is written for each chunk.
 */
export class Assembly {
  private readonly early = new Map<number, Uint8Array>();

  private constructor(
    private readonly draft: Draft,
    private readonly hash: Sha256,
    /** The first chunk that is not in the draft. */
    public next: number,
    public writtenBytes: number,
  ) {}

  static async resume(crypto: Crypto, draft: Draft, layout: Layout, chunkBytes: number | null): Promise<Assembly> {
    const hash = crypto.sha256();
    if (chunkBytes === null) return new Assembly(draft, hash, 1, 0);
    const isWhole = draft.size >= layout.size;
    const whole = isWhole ? layout.chunks : Math.min(Math.floor(draft.size / chunkBytes), layout.chunks - 1);
    const keptBytes = isWhole ? layout.size : whole * chunkBytes;
    for (let offset = 0; offset < keptBytes; offset += CHUNK_BYTES) {
      hash.update(await draft.read(offset, Math.min(CHUNK_BYTES, keptBytes - offset)));
    }
    return new Assembly(draft, hash, whole + 1, keptBytes);
  }

  async add(seq: number, bytes: Uint8Array): Promise<'added' | 'repeat' | 'too_early'> {
    if (seq < this.next || this.early.has(seq)) return 'repeat';
    if (seq > this.next + CHUNKS_AHEAD) return 'too_early';
    this.early.set(seq, bytes);
    for (let due = this.early.get(this.next); due; due = this.early.get(this.next)) {
      await this.draft.write(this.writtenBytes, due);
      this.hash.update(due);
      this.writtenBytes += due.length;
      this.early.delete(this.next++);
    }
    return 'added';
  }

  get receivedBytes(): number {
    return [...this.early.values()].reduce((sum, { length }) => sum + length, this.writtenBytes);
  }

  sha256(): string {
    return this.hash.hex();
  }

  close(): Promise<void> {
    return this.draft.close();
  }
}
