import { messageOf } from '@hitherly/core';
import { useState } from 'react';

interface Submit {
  busy: boolean;
  error: string | undefined;
  run(work: () => Promise<void>): Promise<void>;
  clearError(): void;
}

/** One request at a time, with its refusal kept for the field that it concerns. */
export function useSubmit(): Submit {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const clearError = (): void => setError(undefined);

  async function run(work: () => Promise<void>): Promise<void> {
    if (busy) return;
    setBusy(true);
    clearError();
    await work().catch((refusal: unknown) => setError(messageOf(refusal)));
    setBusy(false);
  }

  return { busy, error, run, clearError };
}
