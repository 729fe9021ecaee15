import type { Server, Socket } from 'socket.io';
import { Decoder, Encoder } from 'socket.io-parser';
import { z } from 'zod';
import type { Session } from '../accounts/sessions';

export const MIB = 1024 * 1024;

/** The protocol's largest frame, and room for Socket.IO's wrapping. */
export const MAX_MESSAGE_BYTES = 9 * MIB + 64;

export const relayChannel = z.string().regex(/^[0-9a-f]{32}$/);

/** All that the relay reads of an envelope. An id has up to 128 characters, of up to two code units each. */
const header = z.object({ id: z.string().min(1).max(256), seq: z.int().min(0) });
type Header = z.infer<typeof header>;

/** One session of an account, or without `tokenHash` all of them. */
export type Revoked = Pick<Session, 'userId'> & Partial<Session>;

interface FromDevice {
  envelope(envelope: unknown): void;
}
interface ToDevice extends FromDevice {
  ack(ack: Header & { delivered: boolean }): void;
}
interface BetweenInstances {
  revoked(revoked: Revoked): void;
}
type Member = Session & { room: string };

export type RelayServer = Server<FromDevice, ToDevice, BetweenInstances, Member>;
export type RelaySocket = Socket<FromDevice, ToDevice, BetweenInstances, Member>;

const MAX_JSON_PARTS = 256;

/** An envelope is flat. Megabytes of tiny or nested values would take seconds, and a huge heap, to parse. */
function requireFewParts(json: string): string {
  if (['[', '{', ','].some((mark) => json.split(mark, MAX_JSON_PARTS).length === MAX_JSON_PARTS)) {
    throw new Error('too many parts for an envelope');
  }
  return json;
}

class EnvelopeDecoder extends Decoder {
  constructor() {
    super({ maxAttachments: 1 });
  }

  override add(message: string | Buffer): void {
    super.add(typeof message === 'string' ? requireFewParts(message) : message);
  }
}

/** Socket.IO's own parser, held to what an envelope needs. What it throws closes that one connection. */
export const parser = { Encoder, Decoder: EnvelopeDecoder };

function binaryChunkHeader(frame: Buffer): unknown {
  try {
    return JSON.parse(requireFewParts(frame.toString('utf8', 2, 2 + frame.readUInt16BE())));
  } catch {
    return undefined;
  }
}

/** The id and seq of an envelope in either form, or nothing if it is not one. */
export const readHeader = (envelope: unknown): Header | undefined =>
  header.safeParse(Buffer.isBuffer(envelope) ? binaryChunkHeader(envelope) : envelope).data;
