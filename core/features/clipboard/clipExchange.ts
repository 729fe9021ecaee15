import type { Delivery } from '../../delivery/delivery';
import { carries } from '../../delivery/entry';
import { CLIP_LANE } from '../../delivery/outbox';
import { REASONS } from '../../delivery/reasons';
import type { Incoming } from '../../delivery/receiver';
import type { Transfer } from '../../delivery/transfer';
import type { Clipboard, Crypto } from '../../platform';
import { sha256Hex } from '../../protocol/keys';
import { MAX_CLIP_BYTES } from '../../protocol/limits';
import { OK, refused, type Ack, type Body } from '../../protocol/messages';
import { Refusal } from '../../refusal';
import { Signal } from '../../util/signal';
import { firstCharacters } from '../../util/text';

const PREVIEW_LENGTH = 80;

type Clip = Body<'clip'>;

/** Text going both ways, with the size limit and the echo rule. It is the same on both devices. */
export class ClipExchange {
  /** An arrival is about to be put on the clipboard. */
  readonly writing = new Signal();
  /** The clip that both clipboards were last known to hold. */
  private shared: { hash: string; direction: Transfer['direction'] } | null = null;
  private lastSentId: string | null = null;

  constructor(
    private readonly delivery: Delivery,
    private readonly crypto: Crypto,
    private readonly clipboard: Pick<Clipboard, 'write'>,
  ) {
    delivery.receiver.handle('clip', (incoming) => delivery.ledger.once(incoming.id, () => this.apply(incoming)));
    delivery.queue.changed.listen((entry) => {
      const { id, kind, state } = entry.transfer;
      if (kind !== 'clipboard' || state !== 'sending' || id === this.lastSentId || !carries('message')(entry)) return;
      this.lastSentId = id;
      this.shared = { hash: sha256Hex(crypto, (entry.cargo.body as Clip).text), direction: 'out' };
    });
  }

  async send({ text, sensitive }: Clip, options: { id?: string; replaceable?: boolean } = {}): Promise<Transfer> {
    const body = sensitive ? { text, sensitive } : { text };
    const shownAs = text.length <= MAX_CLIP_BYTES && this.describe(body);
    if (!shownAs || shownAs.sizeBytes > MAX_CLIP_BYTES) throw new Refusal('too_large', REASONS.clipTooLarge);
    return this.delivery.outbox.send({
      type: 'clip',
      body,
      lane: CLIP_LANE,
      shownAs,
      retryable: !sensitive,
      ...options,
    });
  }

  justArrived(text: string): boolean {
    const isLatest = this.shared?.direction === 'in' && this.delivery.outbox.pending(CLIP_LANE).length === 0;
    return isLatest && this.shared?.hash === sha256Hex(this.crypto, text);
  }

  private describe({ text, sensitive }: Clip): Pick<Transfer, 'kind' | 'sizeBytes' | 'textPreview'> {
    return {
      kind: 'clipboard',
      sizeBytes: this.crypto.toBytes(text, 'utf8').length,
      textPreview: sensitive ? undefined : firstCharacters(text, PREVIEW_LENGTH),
    };
  }

  private async apply({ id, route, body }: Incoming<'clip'>): Promise<Ack> {
    const { queue } = this.delivery;
    const fields = { ...this.describe(body), id, route, direction: 'in' } as const;
    const tooLarge = (error: string): Ack => {
      queue.note(fields, { state: 'failed', error });
      return refused('too_large');
    };
    if (fields.sizeBytes > MAX_CLIP_BYTES) return tooLarge(REASONS.clipTooLarge);

    const hash = sha256Hex(this.crypto, body.text);
    if (this.shared?.direction === 'out' && this.shared.hash === hash) return OK;
    this.shared = { hash, direction: 'in' };
    this.writing.emit();
    if (!(await this.clipboard.write(body.text, body.sensitive ?? false))) return tooLarge(REASONS.clipboardRefused);
    queue.note(fields, { state: 'done' });
    return OK;
  }
}
