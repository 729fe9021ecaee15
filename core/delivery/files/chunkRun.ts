import type { Session } from '../../links/session';
import type { Stop } from '../../platform';
import { CHUNKS_AHEAD } from '../../protocol/limits';
import type { Ack } from '../../protocol/messages';
import type { SendWindow } from './sendWindow';
import type { SourceReader } from './sourceReader';

const MAX_RESENDS = 3;

export interface ChunkRun {
  id: string;
  firstSeq: number;
  session: Session;
  window: SendWindow;
  reader: SourceReader;
  onChunkAcked(bytes: number): void;
  onAllAcked(): void;
  onRefused(ack: Ack): void;
  onChunkLost(): void;
  onUnreadable(error: unknown): void;
}

/** Sends a file's chunks from `firstSeq` on, over one link. The caller stops it, whichever way it ends. */
export function runChunks(run: ChunkRun): Stop {
  const { id, session, window, reader } = run;
  /** In the order of their numbers: a resend keeps its chunk's place. */
  const unacked = new Map<number, Stop>();
  let nextSeq = run.firstSeq;
  let state: 'idle' | 'preparing' | 'stopped' = 'idle';

  /** One chunk at a time is read ahead, so that it is ready when the window opens. */
  function prepareNext(): void {
    const [oldest = nextSeq] = unacked.keys();
    if (state !== 'idle' || nextSeq > reader.chunks || nextSeq > oldest + CHUNKS_AHEAD) return;
    state = 'preparing';
    reader.chunk(nextSeq).then(
      (bytes) => state !== 'stopped' && offer(nextSeq++, bytes, 0),
      (error: unknown) => state !== 'stopped' && run.onUnreadable(error),
    );
  }

  function offer(seq: number, bytes: Uint8Array, resends: number): void {
    let forget: Stop | undefined;
    const slot = window.claim(bytes.length, resends > 0 ? -1 : reader.chunks - seq, () => {
      forget = session.send({ id, seq, type: 'file_chunk', body: bytes }, { onAck, onLost });
      if (resends > 0) return;
      state = 'idle';
      prepareNext();
    });
    unacked.set(seq, () => {
      forget?.();
      slot.release(false);
    });

    function onAck(ack: Ack): void {
      if (!ack.ok) return run.onRefused(ack);
      slot.release(true);
      unacked.delete(seq);
      run.onChunkAcked(bytes.length);
      if (unacked.size === 0 && nextSeq > reader.chunks) run.onAllAcked();
      else prepareNext();
    }

    function onLost(): void {
      if (resends === MAX_RESENDS) return run.onChunkLost();
      slot.release(false);
      offer(seq, bytes, resends + 1);
    }
  }

  prepareNext();
  return () => {
    state = 'stopped';
    for (const abandon of unacked.values()) abandon();
    unacked.clear();
  };
}
