import { useEffect, useMemo, useState } from 'react';

type Outcome<Value> = { state: 'ready'; value: Value } | { state: 'failed'; error: unknown; retry(): void };
export type Loaded<Value> = { state: 'loading' } | Outcome<Value>;

/** Runs `load`, and again whenever it changes. The answer to an earlier run is never shown. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [tries, setTries] = useState(0);
  const run = useMemo(() => ({ load, tries }), [load, tries]);
  const [answer, setAnswer] = useState<{ run: typeof run; outcome: Outcome<Value> }>();

  useEffect(() => {
    let wanted = true;
    const settle = (outcome: Outcome<Value>): void => {
      if (wanted) setAnswer({ run, outcome });
    };
    run.load().then(
      (value) => settle({ state: 'ready', value }),
      (error: unknown) => settle({ state: 'failed', error, retry: () => setTries(run.tries + 1) }),
    );
    return () => {
      wanted = false;
    };
  }, [run]);

  return answer?.run === run ? answer.outcome : { state: 'loading' };
}
