import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { Refusal } from './refusal';

/** What passes has no space, comma, bracket or line end, so it is always one recipient and never a header. */
const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .transform((address) => address.replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain)))
  .pipe(z.email().max(254));

const code = z
  .string()
  .normalize('NFKC')
  .transform((typed) => typed.replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{6}$/));

export const codeRequest = z.object({ email });
export const verifyRequest = z.object({ email, code });

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0];
  throw new Refusal(field === 'email' || field === 'code' ? `bad_${field}` : 'bad_request');
}
