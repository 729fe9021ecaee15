/** Every call shares one attempt and its result. Only a call that follows a rejection makes another. */
export function untilItWorks<Result>(attempt: () => Promise<Result>): () => Promise<Result> {
  let current: Promise<Result> | null = null;
  return () =>
    (current ??= attempt().catch((error: unknown) => {
      current = null;
      throw error;
    }));
}
