import type { Transfer } from '@hitherly/core';
import type { Side } from '../support/medium';
import type { World } from '../support/world';
import { Dice } from './dice';

/** In every text, file name and file of a run, so that a leak can be searched for. */
export const MARK = 'plaintext-';
export const SIDES = ['phone', 'mac'] as const;
export const otherSide = (side: Side): Side => (side === 'phone' ? 'mac' : 'phone');
export const numberIn = (label: string): number => Number(/\d+/.exec(label)?.[0]);

const SOUND_DISK = { failureChance: 0, writesBeforeCrash: Infinity };

export interface Item {
  kind: 'clip' | 'file' | 'reply';
  from: Side;
  /** The text, or the file's name. Its number gives the order in which items were made. */
  label: string;
  bytes?: Buffer;
  /** Set once the sender has accepted it. */
  id?: string;
  retried?: boolean;
  mustStay?: boolean;
}

/** One run: its world, and what the user did there. */
export class Story {
  readonly dice: Dice;
  readonly items = new Map<string, Item>();
  readonly breaches: string[] = [];
  readonly trace: string[] = [];
  readonly totals: Record<string, number> = {};
  /** The undoing of each fault that is still on. */
  readonly remedies = new Set<() => void>();
  readonly hazards = { phone: { ...SOUND_DISK }, mac: { ...SOUND_DISK } };
  /** How many clips each side had taken at each of its crashes. */
  readonly clipsAtCrash = { phone: new Set<number>(), mac: new Set<number>() };
  /** A fault has lasted, or seemed to last, long enough for a message to reach its 24-hour end. */
  mayHaveExpired = false;
  private made = 0;

  constructor(readonly world: World) {
    this.dice = new Dice(world.random);
  }

  label(): string {
    return `${MARK}${++this.made}`;
  }

  item(kind: Item['kind'], from: Side): Item {
    const item = { kind, from, label: this.label() };
    this.items.set(item.label, item);
    return item;
  }

  async track(item: Item, sending: Promise<Transfer | null>): Promise<void> {
    const transfer = await sending;
    if (transfer?.state !== 'failed') item.id = transfer?.id;
    this.tell(`${item.label} is ${transfer?.id}`);
  }

  count(what: string, amount = 1): void {
    this.totals[what] = (this.totals[what] ?? 0) + amount;
  }

  tell(event: string): void {
    this.trace.push(`${(this.world.clock.elapsed() / 1000).toFixed(3)} ${event}`);
  }

  insist(holds: unknown, breach: string): void {
    if (holds) return;
    this.breaches.push(breach);
    this.tell(`BREACH ${breach}`);
  }
}
