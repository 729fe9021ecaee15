import { z } from 'zod';

/** `host:port`, with nothing that could change the meaning of the URL that it goes into. */
export const lanAddress = z
  .string()
  .regex(/^([\w.-]{1,253}|\[[\da-f:.]{2,45}\]):\d{1,5}$/i)
  .refine((address) => Number(address.split(':').pop()) <= 65_535);

const count = z.int().nonnegative();

// A detail that makes no sense is left out, since it is no reason to lose the link.
const greeting = {
  features: z.array(z.string()).optional().catch(undefined),
  lan: lanAddress.optional().catch(undefined),
  name: z.string().trim().min(1).max(255).optional().catch(undefined),
};

export const BODIES = {
  clip: z.object({ text: z.string(), sensitive: z.boolean().optional() }),
  file_start: z.object({ name: z.string(), size: count, mime: z.string(), chunks: count }),
  file_chunk: z.custom<Uint8Array>((body) => body instanceof Uint8Array),
  file_end: z.union([z.object({ cancelled: z.literal(true) }), z.object({ sha256: z.string() })]),
  notif: z.object({ key: z.string(), pkg: z.string(), title: z.string(), text: z.string(), canReply: z.boolean() }),
  notif_remove: z.object({ key: z.string() }),
  reply: z.object({ key: z.string(), reply: z.string() }),
  pair: z.object({ name: z.string().optional(), otp: z.string().optional() }),
  hello: z.object(greeting),
  unpair: z.object({}),
};

export type MessageType = keyof typeof BODIES;
export type Body<Type extends MessageType> = z.infer<(typeof BODIES)[Type]>;

const ack = z.object({
  ok: z.boolean(),
  error: z.string().optional().catch(undefined),
  next: z.int().positive().optional().catch(undefined),
  ...greeting,
});

export type Ack = z.infer<typeof ack>;

export type AckError =
  | 'bad_code'
  | 'too_large'
  | 'no_space'
  | 'unknown_transfer'
  | 'corrupt'
  | 'cancelled'
  | 'gone'
  | 'no_reply_action'
  | 'unsupported'
  | 'failed';

export const OK: Ack = { ok: true };
export const refused = (error: AckError): Ack => ({ ok: false, error });
export const parseAck = (body: unknown): Ack => ack.safeParse(body).data ?? refused('unsupported');

/** An opened envelope. The body of a `file_chunk` is its bytes, whichever form carries it. */
export interface Message {
  id: string;
  type: string;
  seq: number;
  body: unknown;
}
