import { Signal } from '../util/signal';
import { orderInKey, type Cargo, type Entry } from './entry';
import type { Records } from './records';
import type { TransferKind } from './transfer';

const PREFIX = 'history.';
const RETRYABLE = 'retry';
const LOAD_AT_ONCE = 200;

// A key says all that listing needs, so a long History costs nothing until its rows are looked at.
const keyOf = ({ order, row, transfer, cargo }: Entry): string =>
  `${PREFIX}${orderInKey(order)}.${row}.${transfer.kind}.${cargo ? RETRYABLE : 'end'}`;
const field = (key: string, index: number): string => key.split('.')[index] ?? '';
const orderOf = (key: string): number => Number(field(key, 1));
const rowOf = (key: string): string => field(key, 2);
const kindOf = (key: string): TransferKind => field(key, 3) as TransferKind;

/** The finished transfers. */
export class Archive {
  readonly changed = new Signal();
  /** An entry that could have been retried is gone. */
  readonly cargoDropped = new Signal<[Cargo]>();

  /** Oldest first. */
  private readonly keys: string[] = [];
  private readonly keyByRow = new Map<string, string>();
  private readonly keyById = new Map<string, string>();
  private readonly loaded = new Map<string, Entry>();
  private readonly withCargo = new Map<string, Entry<Cargo>>();

  private constructor(private readonly records: Records) {}

  static async open(records: Records): Promise<Archive> {
    const archive = new Archive(records);
    const replaced: string[] = [];
    for (const key of records.keysAtStart(PREFIX).reverse()) {
      const row = rowOf(key);
      if (archive.keyByRow.has(row)) replaced.push(key);
      else archive.keyByRow.set(row, key);
    }
    for (const key of archive.keyByRow.values()) archive.keys.push(key);
    archive.keys.reverse();
    records.sweep(replaced);
    await archive.load(archive.keys.filter((key) => key.endsWith(RETRYABLE)));
    return archive;
  }

  get lastOrder(): number {
    return orderOf(this.keys.at(-1) ?? '');
  }

  /** The order of the entry that holds this row, or 0. */
  orderAt(row: string): number {
    return orderOf(this.keyByRow.get(row) ?? '');
  }

  retryable(): Entry<Cargo>[] {
    return [...this.withCargo.values()];
  }

  /** Among those that have been listed or added. */
  find(id: string): Entry | undefined {
    return this.loaded.get(this.keyById.get(id) ?? '');
  }

  /** Lists it at once, stores it after `prerequisite`, and resolves when it is stored. */
  async add(entry: Entry, prerequisite?: Promise<void>): Promise<void> {
    if (entry.row === null || this.orderAt(entry.row) > entry.order) return;
    const key = keyOf(entry);
    const replaced = this.keyByRow.get(entry.row);
    if (replaced) this.unlist(replaced);
    let index = this.keys.length;
    while (index > 0 && (this.keys[index - 1] ?? '') > key) index--;
    this.keys.splice(index, 0, key);
    this.keyByRow.set(entry.row, key);
    this.hold(key, entry);
    this.changed.emit();
    if (prerequisite) await prerequisite;
    if (this.isListed(key)) await this.records.keep(key, entry);
    if (replaced && replaced !== key) void this.records.keep(replaced, null);
  }

  async newest(kinds: readonly TransferKind[] | null, limit: number): Promise<Entry[]> {
    for (;;) {
      const keys: string[] = [];
      for (let index = this.keys.length - 1; index >= 0 && keys.length < limit; index--) {
        const key = this.keys[index] ?? '';
        if (!kinds || kinds.includes(kindOf(key))) keys.push(key);
      }
      const missing = keys.filter((key) => !this.loaded.has(key));
      if (missing.length === 0) return keys.flatMap((key) => this.loaded.get(key) ?? []);
      await this.load(missing.slice(0, LOAD_AT_ONCE));
    }
  }

  async remove(entry: Entry): Promise<void> {
    await this.erase([keyOf(entry)]);
  }

  async clear(): Promise<void> {
    await this.erase([...this.keys]);
  }

  private async erase(keys: string[]): Promise<void> {
    await this.records.erase(keys);
    const dropped = keys.flatMap((key) => this.loaded.get(key)?.cargo ?? []);
    for (const key of keys.reverse()) this.unlist(key);
    this.changed.emit();
    dropped.forEach((cargo) => this.cargoDropped.emit(cargo));
  }

  private async load(keys: string[]): Promise<void> {
    const entries = await this.records.readMany<Entry>(keys);
    keys.forEach((key, index) => {
      const entry = entries[index];
      if (!entry) this.unlist(key);
      else if (this.isListed(key) && !this.loaded.has(key)) this.hold(key, entry);
    });
  }

  private isListed(key: string): boolean {
    return this.keyByRow.get(rowOf(key)) === key;
  }

  private hold(key: string, entry: Entry): void {
    this.loaded.set(key, entry);
    this.keyById.set(entry.transfer.id, key);
    if (entry.cargo) this.withCargo.set(key, entry as Entry<Cargo>);
  }

  private unlist(key: string): void {
    if (!this.isListed(key)) return;
    this.keys.splice(this.keys.lastIndexOf(key), 1);
    this.keyByRow.delete(rowOf(key));
    this.keyById.delete(this.loaded.get(key)?.transfer.id ?? '');
    this.loaded.delete(key);
    this.withCargo.delete(key);
  }
}
