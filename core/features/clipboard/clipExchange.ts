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
import { KnownPasswords } from './knownPasswords';

const PREVIEW_LENGTH = 80;
/** Longer than Auto-copy takes from a copy to reading it. */
const READER_DELAY_MS = 1500;
/** Longer than a clip stays fresh enough for Auto-copy to read it. */
const FRESH_MS = 5000;

type Clip = Body<'clip'>;

/** Text going both ways, with the size limit and the echo rule. It is the same on both devices. */
export class ClipExchange {
  /** An arrival is about to be put on the clipboard. */
  readonly writing = new Signal();
  /** The last clip sent, until another arrives. */
  private echo: { hash: string; pairingId: string | null } | null = null;
  /** The last clip that arrived or that the user sent. */
  private handled = { hash: '', until: -Infinity };
  private lastSentId: string | null = null;

  private constructor(
    private readonly delivery: Delivery,
    private readonly platform: Pick<Platform, 'crypto' | 'clock'>,
    private readonly clipboard: Pick<Clipboard, 'write'>,
    private readonly passwords: KnownPasswords,
  ) {
    delivery.receiver.handle('clip', (incoming) => delivery.ledger.once(incoming.id, () => this.apply(incoming)));
    delivery.queue.changed.listen((entry) => {
      const { id, kind, state } = entry.transfer;
      if (kind !== 'clipboard' || state !== 'sending' || id === this.lastSentId || !carries('message')(entry)) return;
      this.lastSentId = id;
      this.echo = { hash: sha256Hex(platform.crypto, (entry.cargo.body as Clip).text), pairingId: entry.pairingId };
    });
  }

  static async open(
    delivery: Delivery,
    platform: Pick<Platform, 'crypto' | 'clock'>,
    clipboard: Pick<Clipboard, 'write'>,
  ): Promise<ClipExchange> {
    return new ClipExchange(delivery, platform, clipboard, await KnownPasswords.open(delivery.records));
  }

  async send({ text, sensitive }: Clip, options: { id?: string; replaceable?: boolean } = {}): Promise<Transfer> {
    const body = sensitive ? { text, sensitive } : { text };
    const shownAs = text.length <= MAX_CLIP_BYTES && this.describe(body);
    if (!shownAs || shownAs.sizeBytes > MAX_CLIP_BYTES) throw new Refusal('too_large', REASONS.clipTooLarge);
    const hash = sha256Hex(this.platform.crypto, text);
    if (sensitive) this.passwords.add(hash);
    if (!options.replaceable) this.noteHandled(hash, READER_DELAY_MS);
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
    const { clock, crypto } = this.platform;
    return clock.elapsed() < this.handled.until && sha256Hex(crypto, text) === this.handled.hash;
  }

  private noteHandled(hash: string, forMs: number): void {
    this.handled = { hash, until: this.platform.clock.elapsed() + forMs };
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
    const { text } = body;
    const hash = sha256Hex(this.platform.crypto, text);
    const sensitive = body.sensitive || this.passwords.has(hash);
    const fields = { ...this.describe({ text, sensitive }), id, route, direction: 'in' } as const;
    const tooLarge = (error: string): Ack => {
      queue.note(fields, { state: 'failed', error });
      return refused('too_large');
    };
    if (fields.sizeBytes > MAX_CLIP_BYTES) return tooLarge(REASONS.clipTooLarge);

    if (this.echo?.hash === hash && this.echo.pairingId === queue.pairingId) return OK;
    this.echo = null;
    this.noteHandled(hash, FRESH_MS);
    this.writing.emit();
    if (!(await this.clipboard.write(text, sensitive))) return tooLarge(REASONS.clipboardRefused);
    // History waits, so that the record of this id is the very next write.
    afterAck(() => queue.note(fields, { state: 'done' }));
    return OK;
  }
}
