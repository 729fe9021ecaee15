import type { Socket, SocketEvents } from '@hitherly/core';
import { MAX_FRAME_BYTES } from '@hitherly/core/protocol/limits';
import { WebSocket } from 'ws';

export const SOCKET_OPTIONS = { maxPayload: MAX_FRAME_BYTES, perMessageDeflate: false };

/** Takes a socket that is connecting, or one that a server has just accepted. */
export function attachWebSocket(socket: WebSocket, events: SocketEvents<'unreachable'>): Socket {
  let closed = false;
  const open = (): void => void (closed || events.onOpen());
  if (socket.readyState === WebSocket.OPEN) queueMicrotask(open);
  socket.on('open', open);
  socket.on('message', (data: Buffer, isBinary) => closed || events.onFrame(isBinary ? data : data.toString()));
  socket.on('close', () => closed || events.onClose('unreachable'));
  socket.on('error', () => socket.terminate());
  return {
    send: (frame) => socket.send(frame),
    close() {
      closed = true;
      socket.terminate();
    },
  };
}

export const dialWebSocket = (url: string, events: SocketEvents<'unreachable'>): Socket =>
  attachWebSocket(new WebSocket(url, SOCKET_OPTIONS), events);
