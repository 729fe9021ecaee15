/** Something the user asked for that cannot be done. Its message is a sentence for them, and `code` is for screens. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Refusal ? error.message : 'Something went wrong. Try again.';
