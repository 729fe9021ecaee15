import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIB, type RelaySocket } from './wire';

/** The WebSocket under a Socket.IO socket. It exists before anyone has shown a token. */
export type Connection = RelaySocket['conn'];

interface WebSocket extends EventEmitter {
  bufferedAmount: number;
  isPaused: boolean;
  pause(): void;
  resume(): void;
  terminate(): void;
}

/** Enough for a token and a channel. */
const MAX_BYTES_BEFORE_ADMISSION = 4096;

/** An honest peer has at most a file window (7.2 MiB as JSON) and one largest frame under way. */
const MAX_BACKLOG_BYTES = 24 * MIB;
const QUEUED_PACKET_BYTES = 512;

const ACCOUNT_BYTES_PER_MS = (64 * MIB) / 1000;
/** Handling a message, however short, takes about as long as moving this many bytes. */
const MESSAGE_COST_BYTES = 8192;
const BURST_MS = 250;

const webSocketOf = ({ request }: Connection): WebSocket =>
  (request as IncomingMessage & { websocket: WebSocket }).websocket;

/**
 * Frees the connection at once, even if its peer reads nothing. A client takes this for a lost link and dials
 * again, which is how one whose token was revoked comes to hear `unauthorized`.
 */
export function hangUp(connection: Connection): void {
  connection.close(true);
  webSocketOf(connection).terminate();
}

/** Keeps a stranger from filling memory with large frames. Returns the function that lifts the limit. */
export function limitStranger(connection: Connection): () => void {
  const { socket } = connection.request;
  let received = 0;
  const count = ({ length }: Buffer): void => {
    received += length;
    if (received > MAX_BYTES_BEFORE_ADMISSION) hangUp(connection);
  };
  socket.on('data', count);
  return () => socket.off('data', count);
}

/** Hangs up on a receiver that has stopped reading. Its peer keeps whatever is not acked, so nothing is lost. */
export function limitBacklog(connection: Connection): void {
  const webSocket = webSocketOf(connection);
  let queued = 0;
  connection.on('packetCreate', ({ data }: { data?: string | Buffer }) => {
    queued += (data?.length ?? 0) + QUEUED_PACKET_BYTES;
    if (queued + webSocket.bufferedAmount > MAX_BACKLOG_BYTES) hangUp(connection);
  });
  connection.on('drain', () => (queued = 0));
}

/**
 * Holds a sender to an equal share of its account's rate. One that is too fast is not cut off: it is just not
 * read for a while, so TCP slows it down and the excess waits on its own machine.
 */
export function pace(connection: Connection, socketsOfAccount: () => number): void {
  const webSocket = webSocketOf(connection);
  let paidUntil = 0;
  const charge = ({ length }: Buffer): void => {
    const now = performance.now();
    const costMs = ((length + MESSAGE_COST_BYTES) * socketsOfAccount()) / ACCOUNT_BYTES_PER_MS;
    paidUntil = Math.max(paidUntil, now - BURST_MS) + costMs;
    if (paidUntil > now && !webSocket.isPaused) {
      webSocket.pause();
      resumeWhenPaid();
    }
  };
  const resumeWhenPaid = (): void => {
    const owedMs = paidUntil - performance.now();
    if (owedMs > 0) void sleep(owedMs, undefined, { ref: false }).then(resumeWhenPaid);
    else webSocket.resume();
  };
  for (const event of ['message', 'ping', 'pong']) webSocket.on(event, charge);
}
