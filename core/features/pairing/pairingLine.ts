import type { Transport, Wire } from '../../links/transport';
import type { Frame, Platform } from '../../platform';
import type { Introduction, Sealer } from '../../protocol/envelope';
import { parseAck, type Ack, type Message } from '../../protocol/messages';
import { Alarm } from '../../util/alarm';

const RESEND_MS = 2000;

/** Carries the two `pair` messages, before there is a pairing that a `hello` could prove. */
export class PairingLine {
  abandoned = false;
  private wire: Wire | null = null;
  private question: { message: Message; thinkingMs: number; answer(ack: Ack | null): void } | null = null;
  private readonly limit: Alarm;
  private readonly resend: Alarm;

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'log'>,
    private readonly transports: () => Transport[],
    private readonly sealer: Sealer,
    private readonly introduction: Introduction,
  ) {
    this.limit = new Alarm(platform.clock, () => this.hangUp());
    this.resend = new Alarm(platform.clock, () => this.send());
  }

  /** Tries the open connection and then each route once. `thinkingMs` is for a Mac that asks its own user first. */
  async ask(message: Message, thinkingMs = 0): Promise<Ack | null> {
    for (const transport of [...(this.wire ? [null] : []), ...this.transports()]) {
      if (this.abandoned) break;
      const ack = await new Promise<Ack | null>((answer) => {
        this.question = { message, thinkingMs, answer };
        if (transport) this.dial(transport);
        else this.begin();
      });
      if (ack) return ack;
    }
    return null;
  }

  abandon(): void {
    this.abandoned = true;
    this.hangUp();
  }

  private dial(transport: Transport): void {
    const ignore = (): void => undefined;
    this.limit.ringWithin(transport.handshakeMs);
    this.wire = transport.dial({
      onOpen: () => this.begin(),
      onFrame: (frame) => this.receive(frame),
      onClose: () => this.hangUp(),
      onTrickle: ignore,
      onVacant: ignore,
    });
  }

  private begin(): void {
    if (this.question?.thinkingMs) {
      this.limit.cancel();
      this.limit.ringWithin(this.question.thinkingMs);
    }
    this.send();
  }

  private send(): void {
    if (this.question) this.wire?.send(this.sealer.seal(this.question.message, this.introduction), 'urgent');
    this.resend.ringWithin(RESEND_MS);
  }

  private receive(frame: Frame): void {
    const opened = this.sealer.open(frame);
    if (opened === 'forged') this.platform.log('auth failed');
    if (typeof opened === 'string' || opened.type !== 'ack') return;
    const asked = this.question?.message;
    if (opened.id === asked?.id && opened.seq === asked.seq) this.settle(parseAck(opened.body));
  }

  private hangUp(): void {
    this.wire?.close();
    this.wire = null;
    this.settle(null);
  }

  private settle(ack: Ack | null): void {
    this.limit.cancel();
    this.resend.cancel();
    this.question?.answer(ack);
    this.question = null;
  }
}
