/** Runs tasks that share a key one after another, and the rest side by side. */
export class Turns {
  private readonly tails = new Map<string, Promise<void>>();

  take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.tails.get(key) ?? Promise.resolve()).then(task);
    const leave = (): void => {
      if (this.tails.get(key) === tail) this.tails.delete(key);
    };
    const tail = result.then(leave, leave);
    this.tails.set(key, tail);
    return result;
  }

  /** Waits for the tasks taken so far, however they end. */
  async drained(): Promise<void> {
    await Promise.all([...this.tails.values()]);
  }
}
