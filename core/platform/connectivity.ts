import type { Stop, Watchable } from './basics';

export type Frame = string | Uint8Array;

/** No event fires during the call that opens a socket, after `onClose`, or after the core has closed it. */
export interface SocketEvents<Cause extends string> {
  onOpen(): void;
  onFrame(frame: Frame): void;
  onClose(cause: Cause): void;
}

export interface Socket {
  send(frame: Frame): void;
  /** Ends it at once, while it is still connecting too. */
  close(): void;
}

/** Every change of state counts as "the network changed", so report only real ones. */
export interface NetworkState {
  /** Differs from one local network to the next (Wi-Fi, Ethernet, the phone's hotspot). Null when none is up. */
  localId: string | null;
  internet: boolean;
}

export interface Lan {
  /** Opens a WebSocket to `ws://<address>/`. An address beyond the local network closes as `not_local`, undialled. */
  dial(address: string, events: SocketEvents<'unreachable' | 'not_local'>): Socket;
  /** Browses mDNS, and reports each service with its TXT `id` and its `host:port`. */
  discover(serviceType: string, onFound: (id: string, address: string) => void): Stop;
}

export type RadioState = 'ready' | 'off' | 'denied';

export interface BleTarget {
  service: string;
  writeCharacteristic: string;
  notifyCharacteristic: string;
}

/** The rules of `SocketEvents` hold here too. */
export interface BleEvents {
  /** Notifications are on and the MTU is agreed. */
  onOpen(mtu: number): void;
  onPacket(packet: Uint8Array): void;
  onClose(): void;
}

export interface BleConnection {
  /** Settles when the radio has taken them all, in order. The core makes one call at a time. */
  write(packets: readonly Uint8Array[]): Promise<void>;
  /** Also ends a scan that has found nothing. */
  close(): void;
}

export interface BleLink {
  radio: Watchable<RadioState>;
  /** Scans for the service until it is found or the core gives up, then connects. */
  connect(target: BleTarget, events: BleEvents): BleConnection;
}

export interface RelayAuth {
  sessionToken: string;
  relayChannel: string;
}

export interface RelayEvents extends SocketEvents<'unreachable' | 'unauthorized'> {
  /** The server had nobody to pass a frame to. */
  onEmptyRoom(): void;
}

export interface ServerCall {
  method: 'POST' | 'DELETE';
  path: string;
  sessionToken?: string;
  body?: object;
}

export interface ServerAnswer {
  status: number;
  body: string;
  retryAfterSeconds: number | null;
}

export interface Server {
  /** Rejects when no answer comes, or when `signal` aborts. */
  call(call: ServerCall, signal: AbortSignal): Promise<ServerAnswer>;
  /** One connection, never reopened by itself: the core's clock drives the backoff. */
  joinRelay(auth: RelayAuth, events: RelayEvents): Socket;
}

export interface PushChannel {
  register(): Promise<void>;
  onWake(handler: () => void): Stop;
}
