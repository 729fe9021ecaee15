import type { Frame } from '../platform';
import type { Lane } from '../protocol/packets';
import type { DownReason, Route } from './status';

export interface WireEvents {
  onOpen(): void;
  onFrame(frame: Frame): void;
  /** Part of a frame has arrived. */
  onTrickle(): void;
  /** The far end says that the peer is not there. */
  onVacant(): void;
  onClose(reason: DownReason): void;
}

/** One connection, which carries frames and knows nothing of what they hold. */
export interface Wire {
  /** Calls `onSent` once nothing sent later can overtake the frame. */
  send(frame: Frame, lane: Lane, onSent?: () => void): void;
  close(): void;
}

/** The one contract behind which Wi-Fi, Bluetooth and the relay sit. */
export interface Transport {
  route: Route;
  /** How long connecting and the first answer may take together. */
  handshakeMs: number;
  /** How long a `hello` may go without anything arriving. */
  answerMs: number;
  /** Whether the connection is worth keeping while the peer is not on it. */
  waitsForPeer: boolean;
  dial(events: WireEvents): Wire;
}
