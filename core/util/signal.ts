import type { Stop } from '../platform';

export class Signal<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  readonly listen = (listener: (...args: Args) => void): Stop => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (...args: Args): void => {
    for (const listener of [...this.listeners]) if (this.listeners.has(listener)) listener(...args);
  };
}
