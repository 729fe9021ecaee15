import type { Delivery } from '../../delivery/delivery';
import { carries } from '../../delivery/entry';
import { CLIP_LANE } from '../../delivery/outbox';
import { REASONS } from '../../delivery/reasons';
import type { Incoming } from '../../delivery/receiver';
import type { Transfer } from '../../delivery/transfer';
import type { Clipboard, Platform } from '../../platform';
import { sha256Hex } from '../../protocol/keys';
import { MAX_CLIP_BYTES } from '../../protocol/limits';
import { OK, refused, type Ack, type Body } from '../../protocol/messages';
import { Refusal } from '../../refusal';
import { Signal } from '../../util/signal';
import { firstCharacters } from '../../util/text';

const PREVIEW_LENGTH = 80;
/** Longer than Auto-copy takes from a copy to reading it. */
const READER_DELAY_MS = 1500;

type Clip = Body<'clip'>;

/** Text going both ways, with the size limit and the echo rule. It is the same on both devices. */
export class ClipExchange {
  /** An arrival is about to be put on the clipboard. */
  readonly writing = new Signal();
  /** The clip that both clipboards were last known to hold. */
  private shared: { hash: string; direction: Transfer['direction'] } | null = null;
  /** The last clip that arrived or that the user sent. */
  private handled = { hash: '', at: -Infinity };
  private lastSentId: string | null = null;

  constructor(
    private readonly delivery: Delivery,
    private readonly platform: Pick<Platform, 'crypto' | 'clock'>,
    private readonly clipboard: Pick<Clipboard, 'write'>,
  ) {
    delivery.receiver.handle('clip', (incoming) => delivery.ledger.once(incoming.id, () => this.apply(incoming)));
    delivery.queue.changed.listen((entry) => {
      const { id, kind, state } = entry.transfer;
      if (kind !== 'clipboard' || state !== 'sending' || id === this.lastSentId || !carries('message')(entry)) return;
      this.lastSentId = id;
      this.shared = { hash: sha256Hex(platform.crypto, (entry.cargo.body as Clip).text), direction: 'out' };
    });
  }

  async send({ text, sensitive }: Clip, options: { id?: string; replaceable?: boolean } = {}): Promise<Transfer> {
    const body = sensitive ? { text, sensitive } : { text };
    const shownAs = text.length <= MAX_CLIP_BYTES && this.describe(body);
    if (!shownAs || shownAs.sizeBytes > MAX_CLIP_BYTES) throw new Refusal('too_large', REASONS.clipTooLarge);
    if (!options.replaceable) this.noteHandled(sha256Hex(this.platform.crypto, text));
    return this.delivery.outbox.send({
      type: 'clip',
      body,
      lane: CLIP_LANE,
      shownAs,
      retryable: !sensitive,
      ...options,
    });
  }

  /** Whether Auto-copy has read the peer's own clip, or one that a quick tap has sent already. */
  isOldNews(text: string): boolean {
    const hash = sha256Hex(this.platform.crypto, text);
    if (hash === this.handled.hash && this.platform.clock.elapsed() - this.handled.at < READER_DELAY_MS) return true;
    const nothingSince = this.shared?.direction === 'in' && this.delivery.outbox.pending(CLIP_LANE).length === 0;
    return nothingSince && this.shared?.hash === hash;
  }

  private noteHandled(hash: string): void {
    this.handled = { hash, at: this.platform.clock.elapsed() };
  }

  private describe({ text, sensitive }: Clip): Pick<Transfer, 'kind' | 'sizeBytes' | 'textPreview'> {
    return {
      kind: 'clipboard',
      sizeBytes: this.platform.crypto.toBytes(text, 'utf8').length,
      textPreview: sensitive ? undefined : firstCharacters(text, PREVIEW_LENGTH),
    };
  }

  private async apply({ id, route, body, afterAck }: Incoming<'clip'>): Promise<Ack> {
    const { queue } = this.delivery;
    const fields = { ...this.describe(body), id, route, direction: 'in' } as const;
    const tooLarge = (error: string): Ack => {
      queue.note(fields, { state: 'failed', error });
      return refused('too_large');
    };
    if (fields.sizeBytes > MAX_CLIP_BYTES) return tooLarge(REASONS.clipTooLarge);

    const hash = sha256Hex(this.platform.crypto, body.text);
    if (this.shared?.direction === 'out' && this.shared.hash === hash) return OK;
    this.shared = { hash, direction: 'in' };
    this.noteHandled(hash);
    this.writing.emit();
    if (!(await this.clipboard.write(body.text, body.sensitive ?? false))) return tooLarge(REASONS.clipboardRefused);
    // History waits, so that the record of this id is the very next write.
    afterAck(() => queue.note(fields, { state: 'done' }));
    return OK;
  }
}
