import { z } from 'zod';
import { parseJson } from './json';
import { lanAddress } from './messages';

/** More than the largest QR code holds. */
const MAX_CODE_LENGTH = 8192;

const pairingCode = z.object({
  v: z.literal(1),
  id: z.string().min(1).max(128),
  name: z.string().trim().min(1).max(255),
  pub: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  // A Mac that is on no network has no address to give.
  lan: z.union([lanAddress, z.literal('')]).nullish(),
  otp: z.string().min(1).max(128),
  exp: z.number(),
});

export type PairingCode = z.infer<typeof pairingCode>;

/** Null for a text that is not a pairing code, or has expired by the wall time `now`. */
export function parsePairingCode(text: string, now: number): PairingCode | null {
  const code = text.length <= MAX_CODE_LENGTH ? parseJson(pairingCode, text.trim()) : null;
  return code && now <= code.exp * 1000 ? code : null;
}
