import { v7 } from 'uuid';
import type { Clock, Crypto } from '../platform';

export const PHONE_PREFIX = 'p-';

/** Makes one device's message ids. Each holds the time at which its item was made. */
export class Ids {
  private made = 0;

  constructor(
    private readonly prefix: string,
    private readonly crypto: Crypto,
    private readonly clock: Clock,
  ) {}

  next(): string {
    return this.prefix + v7({ msecs: this.clock.now(), seq: this.made++, random: this.crypto.random(16) });
  }

  /** The same id for the same origin, so that an item taken up again after a crash is known as a repeat. */
  derived(origin: string, createdAt: number): string {
    const random = this.crypto.hkdfSha256(this.crypto.toBytes(origin, 'utf8'), this.prefix, 'message-id', 16);
    return this.prefix + v7({ msecs: createdAt, random });
  }

  isOwn(id: string): boolean {
    return id.startsWith(this.prefix);
  }
}
