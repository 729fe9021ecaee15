const NEVER = () => new Promise<never>(() => undefined);

const hasMethods = (value: unknown): value is object =>
  typeof value === 'object' &&
  value !== null &&
  Object.getPrototypeOf(value) === Object.prototype &&
  Object.values(value).some((member) => typeof member === 'function');

/** One run of a process. After `end`, nothing that it does has an effect and nothing reaches it, as after a crash. */
export class Life {
  alive = true;
  private readonly leftovers = new Set<() => unknown>();

  end(): void {
    this.alive = false;
    for (const cleanUp of this.leftovers) cleanUp();
    this.leftovers.clear();
  }

  /** Ties a plain object of functions to this life, with all that is passed to or returned from them. */
  bind<Part extends object>(part: Part): Part {
    const members = Object.entries(part).map(([name, member]) => {
      if (name === 'getState') return [name, member];
      if (typeof member !== 'function') return [name, hasMethods(member) ? this.bind(member) : member];
      // Looked up on each call, so that a test can replace a method of a running device.
      return [name, (...args: unknown[]) => this.call(part[name as keyof Part] as () => unknown, args)];
    });
    return Object.fromEntries(members);
  }

  private call(method: (...args: unknown[]) => unknown, args: unknown[]): unknown {
    // What is left of the turn in which it died still runs, and may use the result as a promise, a stop or a socket.
    if (!this.alive) return Object.assign(() => undefined, { then: NEVER, catch: NEVER, send() {}, close() {} });
    const result = method(...args.map((arg) => this.guard(arg)));
    if (!(result instanceof Promise)) return this.adopt(result);
    return result.then(
      (value) => (this.alive ? this.adopt(value) : NEVER()),
      (error) => (this.alive ? Promise.reject(error) : NEVER()),
    );
  }

  private guard(arg: unknown): unknown {
    if (typeof arg === 'function') return (...args: unknown[]) => this.alive && arg(...args);
    return hasMethods(arg) ? this.bind(arg) : arg;
  }

  private adopt(result: unknown): unknown {
    if (typeof result === 'function') this.leftovers.add(() => result());
    if (!hasMethods(result)) return result;
    if ('close' in result) this.leftovers.add(result.close as () => unknown);
    return this.bind(result);
  }
}
