import type { z } from 'zod';

/** Null for text that is not JSON of this shape. */
export function parseJson<Value>(shape: z.ZodType<Value>, text: string): Value | null {
  try {
    return shape.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}
