import type { Records } from '../../delivery/records';

const KEY = 'password-hashes';
const KEPT = 8;

/** The hashes of the last sensitive clips sent. A peer may echo one without its mark, even after a restart. */
export class KnownPasswords {
  private constructor(
    private readonly records: Records,
    private hashes: string[],
  ) {}

  static async open(records: Records): Promise<KnownPasswords> {
    return new KnownPasswords(records, (await records.read<string[]>(KEY)) ?? []);
  }

  has(hash: string): boolean {
    return this.hashes.includes(shortened(hash));
  }

  add(hash: string): void {
    this.hashes = [...this.hashes, shortened(hash)].slice(-KEPT);
    void this.records.keep(KEY, this.hashes);
  }
}

/** No more of it is kept than knowing an echo takes. */
const shortened = (hash: string): string => hash.slice(0, 5);
