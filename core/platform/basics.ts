export type Stop = () => void;

/** A value that changes. Any zustand store is one, and `useStore` takes one. */
export interface Watchable<Value> {
  getState(): Value;
  getInitialState(): Value;
  subscribe(listener: (value: Value, previous: Value) => void): Stop;
}

export interface Clock {
  /** Wall time in milliseconds. It may jump either way. */
  now(): number;
  /** Milliseconds since any fixed moment. It never jumps back. */
  elapsed(): number;
  /** Runs `task` once, also while no screen is in front. */
  after(ms: number, task: () => void): Stop;
}

/** Takes fixed phrases only: never content, keys, tokens or addresses. */
export type Log = (phrase: string) => void;

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Keys match `[a-z0-9.-]+`. Values are ASCII of up to 9 MB, and each write lands whole or not at all. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}
