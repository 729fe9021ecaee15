import { io } from 'socket.io-client';
import type { Frame, RelayAuth, RelayEvents, Server, Socket } from '../platform';

function toFrame(payload: unknown): Frame {
  if (payload instanceof ArrayBuffer) return new Uint8Array(payload);
  return payload instanceof Uint8Array ? payload : JSON.stringify(payload ?? null);
}

function joinRelay(base: string, auth: RelayAuth, events: RelayEvents): Socket {
  const { origin, pathname } = new URL(`${base}/socket.io`);
  const socket = io(origin, { path: pathname, auth, transports: ['websocket'], forceNew: true, reconnection: false });
  const close = (): void => void socket.off().close();
  const end = (cause: 'unreachable' | 'unauthorized'): void => {
    close();
    events.onClose(cause);
  };

  socket.on('connect', () => events.onOpen());
  socket.on('envelope', (payload: unknown) => events.onFrame(toFrame(payload)));
  socket.on('ack', (result?: { delivered?: boolean }) => {
    if (result?.delivered === false) events.onEmptyRoom();
  });
  socket.on('connect_error', ({ message }) => end(message === 'unauthorized' ? message : 'unreachable'));
  socket.on('disconnect', () => end('unreachable'));

  return {
    send(frame) {
      if (socket.connected) socket.emit('envelope', typeof frame === 'string' ? JSON.parse(frame) : frame);
    },
    close,
  };
}

/** The accounts and relay server at `url`, on any platform that has fetch. Opens nothing until it is used. */
export function connectServer(url: string): Server {
  const base = url.trim().replace(/\/+$/, '');
  return {
    async call({ method, path, sessionToken, body }, signal) {
      const response = await fetch(base + path, {
        method,
        signal,
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        },
        body: body && JSON.stringify(body),
      });
      return {
        status: response.status,
        body: await response.text(),
        retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
      };
    },
    joinRelay: (auth, events) => joinRelay(base, auth, events),
  };
}
