import type { Crypto } from '../platform';
import { fingerprint } from '../protocol/keys';
import { OK, refused, type Ack } from '../protocol/messages';
import { Turns } from '../util/turns';
import type { Records } from './records';

const PREFIX = 'applied.';

/** The ids that have had their effect, with the answer that each got, for the life of a pairing. */
export class Ledger {
  private readonly turns = new Turns();
  private readonly unsaved = new Map<string, Ack>();
  private readonly keys: Set<string>;
  private pairingId: string | null = null;

  constructor(
    private readonly records: Records,
    private readonly crypto: Crypto,
  ) {
    this.keys = new Set(records.keysAtStart(PREFIX));
  }

  /** Forgets the ids of any other pairing. */
  belongTo(pairingId: string | null): void {
    this.pairingId = pairingId;
    const stale = [...this.keys].filter((key) => !key.startsWith(`${PREFIX}${pairingId}.`));
    for (const key of stale) this.keys.delete(key);
    this.records.sweep(stale);
  }

  async answerTo(id: string, pairingId = this.pairingId): Promise<Ack | null> {
    const key = this.keyOf(id, pairingId);
    if (!this.keys.has(key)) return null;
    return this.unsaved.get(key) ?? (await this.records.read<Ack>(key)) ?? OK;
  }

  /** Holds at once, and resolves when it is stored. */
  async remember(id: string, ack: Ack, pairingId = this.pairingId): Promise<void> {
    const key = this.keyOf(id, pairingId);
    this.keys.add(key);
    this.unsaved.set(key, ack);
    await this.records.keep(key, ack);
    if (this.unsaved.get(key) === ack) this.unsaved.delete(key);
  }

  /** For an effect that does no harm if a crash right after it makes it happen again. */
  once(id: string, apply: () => Promise<Ack>): Promise<Ack> {
    return this.unlessAnswered(id, async () => {
      const ack = await apply();
      if (ack.ok) void this.remember(id, ack);
      return ack;
    });
  }

  /** For an effect that must never happen twice: after a crash in the middle of it, a repeat is told `failed`. */
  atMostOnce(id: string, apply: () => Promise<Ack>): Promise<Ack> {
    return this.unlessAnswered(id, async () => {
      await this.records.write(this.keyOf(id), refused('failed'));
      this.keys.add(this.keyOf(id));
      const ack = await apply();
      void this.remember(id, ack);
      return ack;
    });
  }

  private unlessAnswered(id: string, apply: () => Promise<Ack>): Promise<Ack> {
    const { pairingId } = this;
    return this.turns.take(id, async () => {
      // Its pairing may have ended while it waited, and the record of its id with that.
      if (pairingId !== this.pairingId) return refused('cancelled');
      const ack = (await this.answerTo(id)) ?? (await apply());
      await this.records.tried();
      return ack;
    });
  }

  private keyOf(id: string, pairingId = this.pairingId): string {
    return `${PREFIX}${pairingId}.${fingerprint(this.crypto, id)}`;
  }
}
