import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import { backoff, MINUTE, pause, SECOND } from '../util/time';
import { Turns } from '../util/turns';

const FORMAT_KEY = 'format';
const FORMAT = '1';
const SEALING_KEY = 'storage-key';
const NONCE_BYTES = 12;

export type RecordsPlatform = Pick<Platform, 'storage' | 'secrets' | 'crypto' | 'clock' | 'log'>;

export const notSaved = (): Refusal =>
  new Refusal('not_saved', 'This could not be saved. Free some space on your phone and try again.');

/** Stored JSON values, each sealed under a key that stays in the device's keystore, and written one at a time. */
export class Records {
  private readonly turns = new Turns();
  /** The latest `keep` of each key that has not landed. */
  private readonly owed = new Map<string, symbol>();

  private constructor(
    private readonly platform: RecordsPlatform,
    private readonly sealingKey: Uint8Array,
    private readonly foundKeys: readonly string[],
  ) {}

  static async open(platform: RecordsPlatform): Promise<Records> {
    const { storage, secrets, crypto } = platform;
    const [keys, [format], stored] = await Promise.all([
      storage.keys(),
      storage.getMany([FORMAT_KEY]),
      secrets.get(SEALING_KEY),
    ]);
    if (!format) await storage.set(FORMAT_KEY, FORMAT);
    else if (format !== FORMAT)
      throw new Refusal('newer_format', 'Your data is from a newer Hitherly. Update the app.');
    const sealingKey = stored ?? crypto.toText(crypto.random(32), 'base64');
    if (!stored) await secrets.set(SEALING_KEY, sealingKey);
    return new Records(platform, crypto.toBytes(sealingKey, 'base64'), keys);
  }

  /** Sorted. Later writes do not show here. */
  keysAtStart(prefix: string): string[] {
    return this.foundKeys.filter((key) => key.startsWith(prefix)).sort();
  }

  async read<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readMany<Value>([key]);
    return value ?? null;
  }

  async readMany<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    const sealed = keys.length > 0 ? await this.platform.storage.getMany(keys) : [];
    return keys.map((key, index) => this.unseal<Value>(key, sealed[index]));
  }

  /** One try, which refuses with `not_saved`. Null removes the record. */
  async write(key: string, value: unknown): Promise<void> {
    const { storage, log } = this.platform;
    const sealed = value === null ? null : this.seal(key, value);
    this.owed.delete(key);
    try {
      await this.turns.take(key, () => (sealed === null ? storage.removeMany([key]) : storage.set(key, sealed)));
    } catch {
      log('storage failed');
      throw notSaved();
    }
  }

  /** For what has already happened: tries until the value lands or a later one replaces it. Never rejects. */
  async keep(key: string, value: unknown): Promise<void> {
    const ticket = Symbol(key);
    for (let failures = 0; failures === 0 || this.owed.get(key) === ticket; failures++) {
      const attempt = this.write(key, value);
      this.owed.set(key, ticket);
      try {
        await attempt;
        if (this.owed.get(key) === ticket) this.owed.delete(key);
      } catch {
        await pause(this.platform.clock, backoff(failures, SECOND, 5 * MINUTE));
      }
    }
  }

  /** For a choice that already holds: a failure is refused as by `write`, and then the latest value is kept. */
  async writeOrKeep(key: string, latest: () => unknown): Promise<void> {
    try {
      await this.write(key, latest());
    } catch (error) {
      void this.keep(key, latest());
      throw error;
    }
  }

  /** Waits until every write made so far has been tried once. */
  tried(): Promise<void> {
    return this.turns.drained();
  }

  async erase(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.owed.delete(key);
    await this.tried();
    await this.platform.storage.removeMany(keys);
  }

  /** For records that nothing reads any more. What is left after a failure goes at a later start. */
  sweep(keys: readonly string[]): void {
    if (keys.length > 0) this.erase(keys).catch(() => this.platform.log('storage failed'));
  }

  private seal(key: string, value: unknown): string {
    const { crypto } = this.platform;
    const nonce = crypto.random(NONCE_BYTES);
    const sealed = crypto.encrypt(this.sealingKey, nonce, key, crypto.toBytes(JSON.stringify(value), 'utf8'));
    return crypto.toText(crypto.join([nonce, ...sealed]), 'base64');
  }

  private unseal<Value>(key: string, sealed: string | null | undefined): Value | null {
    if (!sealed) return null;
    const { crypto, log } = this.platform;
    try {
      const bytes = crypto.toBytes(sealed, 'base64');
      const plain = crypto.decrypt(this.sealingKey, bytes.subarray(0, NONCE_BYTES), key, bytes.subarray(NONCE_BYTES));
      return JSON.parse(crypto.toText(plain, 'utf8')) as Value;
    } catch {
      log('a stored record is damaged');
      return null;
    }
  }
}
