export type Weighted<Value> = Record<string, [weight: number, value: Value]>;

export class Dice {
  constructor(private readonly random: () => number) {}

  chance(probability: number): boolean {
    return this.random() < probability;
  }

  pick<Value>(values: readonly Value[]): Value {
    return values[Math.floor(this.random() * values.length)]!;
  }

  /** Each order of magnitude is as likely as the next. */
  scale(least: number, most: number): number {
    return Math.floor(least * (most / least) ** this.random());
  }

  weighted<Value>(table: Weighted<Value>): [name: string, value: Value] {
    const entries = Object.entries(table);
    let draw = this.random() * entries.reduce((sum, [, [weight]]) => sum + weight, 0);
    const [name, [, value]] = entries.find(([, [weight]]) => (draw -= weight) < 0)!;
    return [name, value];
  }
}
